import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { groupByKey } from '@/utils/groupByKey';
import { isNegativeAmount } from '@/utils/money';
import { getRecord } from '@/utils/records';
import { listInflows } from '../patternRows';
import {
  canPair,
  findDecision,
  listDecidedPairs,
  listEqualAmountCandidates,
  matchEqualAmounts,
} from './transferCandidates';
import type { TransferCandidate, TransferPair } from './transferEvidence';

/** Describes `row` by its content, because IDs and row order depend on the order of imports. */
function getContentKey(snapshot: Snapshot, row: Transaction): string {
  const { type, bankId, lastFourDigits, name } = getRecord(snapshot.accounts, row.accountId);
  return [row.description, row.amount, type, bankId, lastFourDigits, name].join('\n');
}

/** Money that arrives after it leaves sorts first. Date order then pairs the most rows. */
function getSortKey(snapshot: Snapshot, { outflow, inflow }: TransferPair): string {
  return [
    Number(inflow.date < outflow.date),
    outflow.date,
    inflow.date,
    getContentKey(snapshot, outflow),
    getContentKey(snapshot, inflow),
  ].join('\n');
}

function rankCandidates(
  snapshot: Snapshot,
  candidates: readonly TransferCandidate[],
): TransferCandidate[] {
  return orderBy(
    candidates,
    [
      ({ score }) => score,
      ({ recognizedRowCount }) => recognizedRowCount,
      (candidate) => getSortKey(snapshot, candidate),
    ],
    ['desc', 'asc', 'asc'],
  );
}

/** Selects the best candidates such that no row is in two of them. */
export function selectDisjointPairs(
  snapshot: Snapshot,
  candidates: readonly TransferCandidate[],
): TransferPair[] {
  const byOutflow = groupByKey(candidates, ({ outflow }) => outflow.id);
  const byInflow = groupByKey(candidates, ({ inflow }) => inflow.id);
  // Ranking is the slow step, and most candidates have no conflict.
  const [pairs, conflictingCandidates] = partition(
    candidates,
    ({ outflow, inflow }) =>
      byOutflow.get(outflow.id)?.length === 1 && byInflow.get(inflow.id)?.length === 1,
  );
  const usedRows = new Set<Transaction>();
  for (const candidate of rankCandidates(snapshot, conflictingCandidates)) {
    if (!usedRows.has(candidate.outflow) && !usedRows.has(candidate.inflow)) {
      usedRows.add(candidate.outflow).add(candidate.inflow);
      pairs.push(candidate);
    }
  }
  return pairs;
}

/** Finds every transfer from the rows and the user's decisions, ignoring the current pairs. */
export function pairTransfers(snapshot: Snapshot): TransferPair[] {
  const inflows = listInflows(snapshot.transactionsByMonth);
  const confirmedPairs = listDecidedPairs(snapshot, { isTransfer: true });
  const confirmedRows = new Set(confirmedPairs.flatMap(({ outflow, inflow }) => [outflow, inflow]));
  const candidates = listEqualAmountCandidates(snapshot, inflows).filter(
    ({ outflow, inflow, isSupported }) =>
      isSupported && !confirmedRows.has(outflow) && !confirmedRows.has(inflow),
  );
  // A rejected pair takes part in the selection, or its rows would pair with their neighbours.
  const detectedPairs = selectDisjointPairs(snapshot, candidates).filter(
    (pair) => findDecision(snapshot, pair) !== false,
  );
  return [...confirmedPairs, ...detectedPairs];
}

/** False when no category of any of `rows`, which are oldest first, has a bearing on a pair. */
export function canAffectTransfers(snapshot: Snapshot, rows: readonly Transaction[]): boolean {
  const decidedIds = new Set(
    snapshot.transferDecisions.flatMap(({ outflowId, inflowId }) => [outflowId, inflowId]),
  );
  if (rows.some(({ id, transferCounterpart }) => transferCounterpart || decidedIds.has(id))) {
    return true;
  }
  const [outflows, inflows] = partition(
    rows.filter((row) => canPair(snapshot, row)),
    ({ amount }) => isNegativeAmount(amount),
  );
  const allInflows = outflows.length > 0 ? listInflows(snapshot.transactionsByMonth) : [];
  return [
    ...matchEqualAmounts(snapshot, outflows, allInflows),
    ...listEqualAmountCandidates(snapshot, inflows),
  ].some(({ isSupported }) => isSupported);
}
