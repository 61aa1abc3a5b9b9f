import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type { DateRange, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { addDaysToDate, getMonthOfDate } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { memoizeByIdentity } from '@/utils/memoize';
import { isNegativeAmount, negateAmount } from '@/utils/money';
import { getRecord } from '@/utils/records';
import { getBaseKind, isUserAssigned } from '../baseCategory';
import { listInflows } from '../patternRows';
import { assessTransfer, type TransferCandidate, type TransferPair } from './transferEvidence';

const TRANSFER_WINDOW_DAYS = 4;

function getTransferWindow(date: IsoDate): DateRange {
  return {
    start: addDaysToDate(date, -TRANSFER_WINDOW_DAYS),
    end: addDaysToDate(date, TRANSFER_WINDOW_DAYS),
  };
}

/** A category that the user chose rules a row out, unless it is a transfer category. */
export function canPair(snapshot: Snapshot, row: Transaction): boolean {
  return (
    getRecord(snapshot.accounts, row.accountId).type !== 'loan' &&
    (!isUserAssigned(row) || getBaseKind(snapshot, row) === 'transfer')
  );
}

/** Lists the partitions that can hold a counterpart of one of `inflows`, oldest first. */
export function listNearbyPartitions(
  { transactionsByMonth }: Snapshot,
  inflows: readonly Transaction[],
): (readonly Transaction[])[] {
  const months = new Set<string>();
  for (const { date } of inflows) {
    const { start, end } = getTransferWindow(date);
    months.add(getMonthOfDate(start)).add(getMonthOfDate(end));
  }
  return [...months].sort().map((month) => transactionsByMonth[month] ?? []);
}

/** Lists those of `sortedRows` that are in another account and within the window around `row`. */
export function listRowsInWindow(
  sortedRows: readonly Transaction[],
  row: Transaction,
): Transaction[] {
  const { start, end } = getTransferWindow(row.date);
  const getDate = ({ date }: { date: IsoDate }): IsoDate => date;
  return sortedRows
    .slice(
      sortedIndexBy(sortedRows, { date: start }, getDate),
      sortedLastIndexBy(sortedRows, { date: end }, getDate),
    )
    .filter(({ accountId }) => accountId !== row.accountId);
}

/** Lists every pairing of equal amounts in one currency. `outflows` are oldest first. */
export function matchEqualAmounts(
  snapshot: Snapshot,
  outflows: readonly Transaction[],
  inflows: readonly Transaction[],
): TransferCandidate[] {
  const outflowsByAmount = groupByKey(outflows, ({ amount }) => amount);
  return inflows.flatMap((inflow) => {
    const equalOutflows = outflowsByAmount.get(negateAmount(inflow.amount));
    if (!equalOutflows) {
      return [];
    }
    return listRowsInWindow(equalOutflows, inflow)
      .filter(({ currency }) => currency === inflow.currency)
      .filter((outflow) => canPair(snapshot, outflow) && canPair(snapshot, inflow))
      .map((outflow) => assessTransfer(snapshot, { outflow, inflow }));
  });
}

/** Matches `inflows` against every outflow of the snapshot. */
export function listEqualAmountCandidates(
  snapshot: Snapshot,
  inflows: readonly Transaction[],
): TransferCandidate[] {
  if (snapshot.accounts.length < 2) {
    return [];
  }
  const outflowAmounts = new Set(inflows.map(({ amount }) => negateAmount(amount)));
  const outflows = listNearbyPartitions(snapshot, inflows).flatMap((partition) =>
    partition.filter(({ amount }) => outflowAmounts.has(amount)),
  );
  return matchEqualAmounts(snapshot, outflows, inflows);
}

const indexDecisions = memoizeByIdentity((decisions: Snapshot['transferDecisions']) =>
  groupByKey(decisions, ({ outflowId }) => outflowId),
);

/** Returns the user's answer to whether `pair` is a transfer, or undefined without one. */
export function findDecision(snapshot: Snapshot, pair: TransferPair): boolean | undefined {
  return indexDecisions(snapshot.transferDecisions)
    .get(pair.outflow.id)
    ?.find(({ inflowId }) => inflowId === pair.inflow.id)?.isTransfer;
}

/** Lists the pairs that the user confirmed, or rejected, whose rows exist and can still pair. */
export function listDecidedPairs(
  snapshot: Snapshot,
  { isTransfer }: { isTransfer: boolean },
): TransferPair[] {
  const decisionsByInflowId = groupByKey(
    snapshot.transferDecisions.filter((decision) => decision.isTransfer === isTransfer),
    ({ inflowId }) => inflowId,
  );
  return listInflows(snapshot.transactionsByMonth)
    .filter((inflow) => decisionsByInflowId.has(inflow.id) && canPair(snapshot, inflow))
    .flatMap((inflow) => {
      const outflowIds = new Set(
        decisionsByInflowId.get(inflow.id)?.map(({ outflowId }) => outflowId),
      );
      return listNearbyPartitions(snapshot, [inflow])
        .flatMap((partition) => listRowsInWindow(partition, inflow))
        .filter(
          (row) => outflowIds.has(row.id) && isNegativeAmount(row.amount) && canPair(snapshot, row),
        )
        .map((outflow) => ({ outflow, inflow }));
    });
}
