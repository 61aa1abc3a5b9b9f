import { buildSnapshot } from '@test/support/builders';
import { buildRate } from '@test/support/netWorthBuilders';
import { convertToHome } from './convertToHome';
import { getHomeRates } from './homeRates';

function buildTables(homeCurrency, ...extraRates) {
  const usdRate = buildRate({ currency: 'USD', perHome: '0.68', asOf: '2026-09-01' });
  return buildSnapshot({
    settings: { homeCurrency },
    fxRates: [buildRate(), usdRate, ...extraRates],
  });
}

it('keeps an amount in the home currency', () => {
  expect(convertToHome(buildSnapshot(), '12.34', 'GBP').toFixed()).toBe('12.34');
});

it('multiplies by home units per foreign unit', () => {
  expect(convertToHome(buildTables('GBP'), '10000.00', 'EUR').toFixed()).toBe('8500');
});

it('returns null for a currency without a rate', () => {
  expect(convertToHome(buildTables('GBP'), '1.00', 'JPY')).toBeNull();
});

it('inverts a rate whose currency became the home currency', () => {
  expect(convertToHome(buildTables('EUR'), '8500.00', 'GBP').toFixed(2)).toBe('10000.00');
});

it('derives a cross rate through the previous home currency', () => {
  expect(convertToHome(buildTables('EUR'), '100.00', 'USD').toFixed(2)).toBe('80.00');
});

it('dates a cross rate by its oldest input', () => {
  expect(getHomeRates(buildTables('EUR')).get('USD').asOf).toBe('2026-09-01');
});

it('prefers an entered rate to a cross rate', () => {
  const directRate = buildRate({ currency: 'USD', baseCurrency: 'EUR', perHome: '0.90' });

  expect(convertToHome(buildTables('EUR', directRate), '100.00', 'USD').toFixed()).toBe('90');
});

it('never applies a rate to another base currency', () => {
  expect(convertToHome(buildTables('JPY'), '1.00', 'EUR')).toBeNull();
});
