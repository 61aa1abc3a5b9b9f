import { calculateMonthlyTotals } from '@/domain/cash-flow/totals';
import { calculateNetWorth } from '@/domain/net-worth/calculateNetWorth';
import { buildTransaction } from '@test/support/builders';
import { createTestContext } from '@test/support/createTestContext';
import { buildItem, buildNetWorthSnapshot, buildRate } from '@test/support/netWorthBuilders';
import { saveExchangeRate } from './exchangeRates';
import { updateSettings } from './settings';

function createContext() {
  const currencies = ['GBP', 'EUR', 'USD'];
  const snapshot = buildNetWorthSnapshot({
    items: currencies.map((currency) =>
      buildItem({ name: currency, currency, values: { '2026-11-01': '12345678.91' } }),
    ),
    transactions: currencies.map((currency) => buildTransaction({ currency, amount: '-33.33' })),
    fxRates: [buildRate(), buildRate({ currency: 'USD', perHome: '0.7913' })],
  });
  return createTestContext({ snapshot });
}

function changeHomeCurrency(context, homeCurrency) {
  return updateSettings(context, { homeCurrency, bufferAmount: '0.00' });
}

function getTotals({ store }) {
  const snapshot = store.getSnapshot();
  return {
    netWorth: calculateNetWorth(snapshot).total.toFixed(),
    spend: calculateMonthlyTotals(snapshot, '2026-11').spend.toFixed(),
  };
}

describe.each(['EUR', 'USD', 'JPY'])('changing the home currency to %s and back', (currency) => {
  it('loses no rate', async () => {
    const context = await createContext();
    const { fxRates } = context.store.getSnapshot();

    await changeHomeCurrency(context, currency);
    await changeHomeCurrency(context, 'GBP');

    expect(context.store.getSnapshot().fxRates).toEqual(fxRates);
  });

  it('changes no total', async () => {
    const context = await createContext();
    const originalTotals = getTotals(context);

    await changeHomeCurrency(context, currency);
    expect(getTotals(context)).not.toEqual(originalTotals);
    await changeHomeCurrency(context, 'GBP');

    expect(getTotals(context)).toEqual(originalTotals);
  });
});

it('derives every rate from one rate to a new home currency', async () => {
  const context = await createContext();
  await changeHomeCurrency(context, 'JPY');

  await saveExchangeRate(context, buildRate({ baseCurrency: 'JPY', perHome: '160.00' }));

  expect(calculateNetWorth(context.store.getSnapshot()).missingCurrencies).toEqual([]);
});

it('keeps the original totals after a rate is entered for another home currency', async () => {
  const context = await createContext();
  const originalTotals = getTotals(context);

  await changeHomeCurrency(context, 'USD');
  await saveExchangeRate(context, buildRate({ baseCurrency: 'USD', perHome: '1.50' }));
  await changeHomeCurrency(context, 'GBP');

  expect(getTotals(context)).toEqual(originalTotals);
});
