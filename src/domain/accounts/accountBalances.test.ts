import { buildAccount, buildSnapshot, buildStatement } from '@test/support/builders';
import { calculateTotalBalance, findLatestBalance } from './accountBalances';

function buildTwoCurrencySnapshot(fxRates) {
  return buildSnapshot({
    accounts: [buildAccount(), buildAccount({ id: 'euro', currency: 'EUR' })],
    statements: [
      buildStatement({ closingBalance: '-20.00' }),
      buildStatement({ accountId: 'euro', closingBalance: '100.00' }),
    ],
    fxRates,
  });
}

it('takes the balance of the latest period that has one', () => {
  const statements = [
    buildStatement({ periodEnd: '2026-10-31', closingBalance: '2.00' }),
    buildStatement({ periodEnd: '2026-11-30', closingBalance: null }),
    buildStatement({ periodEnd: '2026-09-30', closingBalance: '1.00' }),
  ];

  expect(findLatestBalance({ statements }, 'current')).toEqual({
    amount: '2.00',
    date: '2026-10-31',
  });
});

it('adds the balances in the home currency', () => {
  const rate = { currency: 'EUR', baseCurrency: 'GBP', perHome: '0.85', asOf: '2026-12-01' };

  expect(calculateTotalBalance(buildTwoCurrencySnapshot([rate])).amount.toFixed(2)).toBe('65.00');
});

it('names the currency of a balance that has no rate', () => {
  expect(calculateTotalBalance(buildTwoCurrencySnapshot([])).missingCurrencies).toEqual(['EUR']);
});
