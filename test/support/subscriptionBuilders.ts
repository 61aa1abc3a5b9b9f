import times from 'lodash/times';
import { findInsights } from '@/domain/insights/findInsights';
import { redetectMerchantSubscriptions } from '@/domain/subscriptions/detectSubscriptions';
import { listTransactions } from '@/domain/transactions/partitions';
import { addDaysToDate, addMonthsToDate } from '@/utils/dates';
import { buildAccount, buildSnapshot, buildStatement, buildTransaction, TODAY } from './builders';

const ACCOUNTS = [
  buildAccount(),
  buildAccount({ id: 'card', name: 'Amex Card', bankName: 'Amex', type: 'credit_card' }),
  buildAccount({ id: 'savings', name: 'Marcus Savings', bankName: 'Marcus', type: 'savings' }),
  buildAccount({ id: 'euro', name: 'N26 Current', bankName: 'N26', currency: 'EUR' }),
];

/** A Netflix charge of £9.99. */
export function buildCharge(date, overrides = {}) {
  return buildTransaction({
    date,
    merchant: 'Netflix',
    amount: '-9.99',
    categoryId: 'entertainment',
    ...overrides,
  });
}

/** Builds `count` charges, or one for each of `amounts`, a month or `intervalDays` apart. */
export function buildCharges({
  start = '2026-08-03',
  amounts = [],
  count = amounts.length || 4,
  intervalDays = null,
  ...overrides
} = {}) {
  return times(count, (index) =>
    buildCharge(
      intervalDays ? addDaysToDate(start, index * intervalDays) : addMonthsToDate(start, index),
      { ...overrides, ...(amounts[index] && { amount: amounts[index] }) },
    ),
  );
}

/**
 * Builds a snapshot with its subscriptions detected. By default, each account in `transactions`
 * has one statement from the start of 2020 to `periodEnd`.
 */
export function buildDetectedSnapshot(transactions, { periodEnd = '2026-11-30', ...tables } = {}) {
  const records = [...transactions, ...(tables.statements ?? [])];
  const accounts = ACCOUNTS.filter(({ id }) => records.some(({ accountId }) => accountId === id));
  const statements = accounts.map(({ id }) =>
    buildStatement({
      id: id === 'current' ? 'statement' : `${id}-statement`,
      accountId: id,
      periodStart: '2020-01-01',
      periodEnd,
    }),
  );
  const snapshot = buildSnapshot({ transactions, accounts, statements, ...tables });
  const merchants = listTransactions(snapshot.transactionsByMonth).map(({ merchant }) => merchant);
  return { ...snapshot, subscriptions: redetectMerchantSubscriptions(snapshot, merchants) };
}

/** Takes `today` and the options of `buildDetectedSnapshot`. */
export function findInsightsOfKind(kind, transactions, { today = TODAY, ...options } = {}) {
  const insights = findInsights(buildDetectedSnapshot(transactions, options), today);
  return insights.filter((insight) => insight.kind === kind);
}

/** The decision that a service stores about the series of `charges`. */
export function buildDecision(charges, answers) {
  return {
    id: charges[0].id,
    transactionIds: charges.map(({ id }) => id),
    accountId: charges[0].accountId,
    merchant: charges[0].merchant,
    cadence: 'monthly',
    amount: charges[0].amount.slice(1),
    isUsed: null,
    isDismissed: false,
    isMarkedRecurring: false,
    cancelledOn: null,
    activeAsOf: null,
    ...answers,
  };
}

/** Thirty purchases at different merchants, which make the median purchase £10. */
export function buildTypicalPurchases() {
  return times(30, (index) => buildTransaction({ merchant: `Shop ${index}`, amount: '-10.00' }));
}
