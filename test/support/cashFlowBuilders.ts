import { listTransactions } from '@/domain/transactions/partitions';
import { buildAccount, buildSnapshot, buildStatement, buildTransaction } from './builders';

const ACCOUNTS = [
  buildAccount(),
  buildAccount({
    id: 'card',
    name: 'Amex Card',
    type: 'credit_card',
    bankId: 'amex',
    bankName: 'American Express',
  }),
  buildAccount({
    id: 'savings',
    name: 'Marcus Savings',
    type: 'savings',
    bankId: 'marcus',
    bankName: 'Marcus by Goldman Sachs',
    lastFourDigits: '5678',
  }),
  buildAccount({ id: 'loan', name: 'Car Loan', type: 'loan', bankId: null, bankName: null }),
  buildAccount({ id: 'euro', name: 'Euro Account', currency: 'EUR', bankId: null, bankName: null }),
];

export const EURO_RATE = {
  currency: 'EUR',
  baseCurrency: 'GBP',
  perHome: '0.85',
  asOf: '2026-11-01',
};

/** A snapshot with one account of each type, in which only the current account has a statement. */
export function buildHousehold(transactions, tables = {}) {
  return buildSnapshot({ accounts: ACCOUNTS, transactions, ...tables });
}

export function buildPeriod(periodStart, periodEnd, overrides = {}) {
  const id = `${overrides.accountId ?? 'current'}-${periodStart}`;
  return buildStatement({ id, periodStart, periodEnd, ...overrides });
}

/** An outflow that no keyword matched. */
export function buildOutflow(overrides = {}) {
  return buildTransaction({
    merchant: 'Ref 81',
    amount: '-200.00',
    categoryId: 'uncategorized',
    categorySource: 'default',
    ...overrides,
  });
}

/** An inflow that no keyword matched. */
export function buildInflow(overrides = {}) {
  return buildTransaction({
    merchant: 'Ref 92',
    amount: '200.00',
    categoryId: 'other-income',
    categorySource: 'default',
    ...overrides,
  });
}

/** `monthDays` lists dates of 2026: `'10-23 11-25'`. */
export function buildPay(monthDays, overrides = {}) {
  return monthDays.split(' ').map((monthDay) =>
    buildInflow({
      date: `2026-${monthDay}`,
      merchant: 'Northwind',
      amount: '3000.00',
      ...overrides,
    }),
  );
}

/** Returns the version of `transaction` that `snapshot` holds. */
export function findRow(snapshot, transaction) {
  return listTransactions(snapshot.transactionsByMonth).find(({ id }) => id === transaction.id);
}
