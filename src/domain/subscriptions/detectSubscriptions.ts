import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { getAccountCoverage } from '@/domain/cash-flow/coverage';
import { createFlowClassifier } from '@/domain/cash-flow/flow';
import { listTransactions } from '@/domain/transactions/partitions';
import type { Checkpoint } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Subscription, SubscriptionDecision } from '@/types/subscriptions';
import type { Transaction } from '@/types/transactions';
import { mapInChunks } from '@/utils/chunks';
import { groupByKey } from '@/utils/groupByKey';
import { memoizeByValue } from '@/utils/memoize';
import { isNegativeAmount } from '@/utils/money';
import { findRecord } from '@/utils/records';
import { isMerchantCategory } from './categoryGroups';
import { MIN_CHARGE_COUNT } from './findRuns';
import { findSeries } from './findSeries';
import { getOriginalMerchant } from './getOriginalMerchant';
import { matchDecisions } from './matchDecisions';
import { toSubscription } from './toSubscription';

interface OutflowGroup {
  merchant: string;
  accountId: string;
  /** Oldest first. */
  outflows: Transaction[];
}

function groupOutflows(
  { transactionsByMonth }: Snapshot,
  isIncluded: (transaction: Transaction) => boolean,
): OutflowGroup[] {
  const rows = listTransactions(transactionsByMonth).filter(isIncluded);
  return [...groupByKey(rows, (row) => row.merchant)].flatMap(([merchant, merchantRows]) =>
    [...groupByKey(merchantRows, (row) => row.accountId)].map(([accountId, outflows]) => ({
      merchant,
      accountId,
      outflows,
    })),
  );
}

/** A decision follows its merchant's name, or a rename of most of its transactions. */
function listGroupDecisions(
  { subscriptionDecisions, merchantAliases }: Snapshot,
  { merchant, accountId, outflows }: OutflowGroup,
  decidedIds: ReadonlySet<string>,
): SubscriptionDecision[] {
  if (subscriptionDecisions.length === 0) {
    return [];
  }
  const names = [merchant, getOriginalMerchant(merchantAliases, merchant)];
  const decidedRows = outflows.filter(({ id }) => decidedIds.has(id));
  const hasMostTransactions = ({ transactionIds }: SubscriptionDecision): boolean =>
    decidedRows.filter(({ id }) => transactionIds.includes(id)).length * 2 > transactionIds.length;
  return subscriptionDecisions.filter(
    (decision) =>
      decision.accountId === accountId &&
      (names.includes(decision.merchant) || hasMostTransactions(decision)),
  );
}

function createGroupDetector(snapshot: Snapshot): (group: OutflowGroup) => Subscription[] {
  const classifyFlow = createFlowClassifier(snapshot);
  const getCoverage = memoizeByValue((id: string) => getAccountCoverage(snapshot, id));
  const decidedIds = new Set(
    snapshot.subscriptionDecisions.flatMap(({ transactionIds }) => transactionIds),
  );
  return (group) => {
    const { accountId, outflows } = group;
    const decisions = listGroupDecisions(snapshot, group, decidedIds);
    if (outflows.length < MIN_CHARGE_COUNT && decisions.length === 0) {
      return [];
    }
    const coverage = getCoverage(accountId);
    const eligibleOutflows = outflows.filter(
      (row) => isMerchantCategory(row.categoryId) && classifyFlow(row) === 'spend',
    );
    const detectedSeries = findSeries(eligibleOutflows, coverage);
    return matchDecisions(detectedSeries, decisions, { outflows, eligibleOutflows, coverage }).map(
      (entry) => toSubscription(entry, coverage),
    );
  };
}

/** Sorts `subscriptions`, and keeps the identity of each unchanged record and of the table. */
function toTable(
  subscriptions: readonly Subscription[],
  previousTable: readonly Subscription[],
): readonly Subscription[] {
  const table = sortBy(subscriptions, ['merchant', 'firstDate', 'typicalAmount', 'accountId']).map(
    (subscription) => {
      const previous = findRecord(previousTable, subscription.id);
      return previous && isEqual(previous, subscription) ? previous : subscription;
    },
  );
  return isEqual(table, previousTable) ? previousTable : table;
}

/** Returns the whole subscriptions table, from the transactions and the user's decisions alone. */
export async function detectSubscriptions(
  snapshot: Snapshot,
  checkpoint: Checkpoint,
): Promise<readonly Subscription[]> {
  const groups = groupOutflows(snapshot, (row) => isNegativeAmount(row.amount));
  const subscriptions = await mapInChunks(groups, createGroupDetector(snapshot), checkpoint);
  return toTable(subscriptions.flat(), snapshot.subscriptions);
}

/** Like `detectSubscriptions` when only `merchants` changed. A rename changes both names. */
export function redetectMerchantSubscriptions(
  snapshot: Snapshot,
  merchants: readonly string[],
): readonly Subscription[] {
  const changedMerchants = new Set(merchants);
  const groups = groupOutflows(
    snapshot,
    (row) => changedMerchants.has(row.merchant) && isNegativeAmount(row.amount),
  );
  return toTable(
    [
      ...snapshot.subscriptions.filter(({ merchant }) => !changedMerchants.has(merchant)),
      ...groups.flatMap(createGroupDetector(snapshot)),
    ],
    snapshot.subscriptions,
  );
}
