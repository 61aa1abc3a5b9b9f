import { addTransactions } from '@/domain/transactions/partitions';
import { INITIAL_SNAPSHOT } from '@/storage/tables';

/** The date of every test's clock. */
export const TODAY = '2026-12-02';

const CREATED_AT = '2026-12-01T09:00:00.000Z';

let transactionCount = 0;

export function buildAccount(overrides = {}) {
  return {
    id: 'current',
    name: 'Monzo Current',
    bankId: 'monzo',
    bankName: 'Monzo',
    currency: 'GBP',
    type: 'current',
    lastFourDigits: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildStatement(overrides = {}) {
  return {
    id: 'statement',
    accountId: 'current',
    fileName: 'statement.csv',
    format: 'csv',
    bankId: 'monzo',
    layoutKey: null,
    periodStart: '2026-11-01',
    periodEnd: '2026-11-30',
    hasPrintedPeriod: true,
    closingBalance: null,
    rowCount: 1,
    deletedRowHashes: [],
    importedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTransaction(overrides = {}) {
  transactionCount += 1;
  return {
    id: `transaction-${transactionCount}`,
    accountId: 'current',
    statementIds: ['statement'],
    date: '2026-11-15',
    description: (overrides.merchant ?? 'Tesco').toUpperCase(),
    merchant: 'Tesco',
    amount: '-10.00',
    currency: 'GBP',
    categoryId: 'groceries',
    categorySource: 'keyword',
    excluded: false,
    note: '',
    hash: `hash-${transactionCount}`,
    ...overrides,
  };
}

/** An onboarded GBP user. With `transactions`, the default account and statement exist too. */
export function buildSnapshot({ transactions = [], settings = {}, ...tables } = {}) {
  const hasTransactions = transactions.length > 0;
  return {
    ...INITIAL_SNAPSHOT,
    settings: {
      ...INITIAL_SNAPSHOT.settings,
      homeCurrency: 'GBP',
      onboarded: true,
      modelAvailable: true,
      ...settings,
    },
    accounts: hasTransactions ? [buildAccount()] : [],
    statements: hasTransactions ? [buildStatement({ rowCount: transactions.length })] : [],
    transactionsByMonth: addTransactions({}, transactions),
    ...tables,
  };
}
