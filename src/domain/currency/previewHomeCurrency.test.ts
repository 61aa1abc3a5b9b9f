import { buildItem, buildNetWorthSnapshot, buildRate } from '@test/support/netWorthBuilders';
import { previewHomeCurrency } from './previewHomeCurrency';

function buildSnapshotWithBuffer() {
  return buildNetWorthSnapshot({
    settings: { bufferAmount: '200.00' },
    items: [buildItem()],
    fxRates: [buildRate()],
  });
}

it('converts the buffer at the derived rate', () => {
  expect(previewHomeCurrency(buildSnapshotWithBuffer(), 'EUR').convertedBuffer).toBe('235.29');
});

it('proposes no buffer without a rate', () => {
  expect(previewHomeCurrency(buildSnapshotWithBuffer(), 'JPY').convertedBuffer).toBeNull();
});

it('names the currencies that will have no rate', () => {
  expect(previewHomeCurrency(buildSnapshotWithBuffer(), 'JPY').missingCurrencies).toEqual(['GBP']);
});
