import { convertToHome } from '@/domain/currency/convertToHome';
import type { IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { memoizeByIdentity } from '@/utils/memoize';
import { getAbsoluteAmount, isNegativeAmount } from '@/utils/money';
import { listInflows } from '../patternRows';
import { selectDisjointPairs } from './pairTransfers';
import {
  canPair,
  findDecision,
  listEqualAmountCandidates,
  listNearbyPartitions,
  listRowsInWindow,
} from './transferCandidates';
import {
  assessTransfer,
  isRecognized,
  type TransferCandidate,
  type TransferPair,
} from './transferEvidence';

/** Allows for the bank's margin, and for the drift of a manually entered rate. */
const EXCHANGE_TOLERANCE = 0.06;

/** Lists the pairings of one of `inflows` with an outflow of similar value in another currency. */
function listExchangeCandidates(
  snapshot: Snapshot,
  inflows: readonly Transaction[],
): TransferCandidate[] {
  if (new Set(snapshot.accounts.map(({ currency }) => currency)).size < 2) {
    return [];
  }
  const canBeExchange = (row: Transaction): boolean =>
    !isRecognized(snapshot, row) && canPair(snapshot, row);
  const getHomeValue = memoizeByIdentity(({ amount, currency }: Transaction) =>
    convertToHome(snapshot, getAbsoluteAmount(amount), currency),
  );
  const exchangeInflows = inflows.filter(canBeExchange);
  const outflows = listNearbyPartitions(snapshot, exchangeInflows).flatMap((partition) =>
    partition.filter((row) => isNegativeAmount(row.amount) && canBeExchange(row)),
  );
  return exchangeInflows.flatMap((inflow) => {
    const minValue = getHomeValue(inflow)?.times(1 - EXCHANGE_TOLERANCE);
    const maxValue = getHomeValue(inflow)?.times(1 + EXCHANGE_TOLERANCE);
    return listRowsInWindow(outflows, inflow)
      .filter(({ currency }) => currency !== inflow.currency)
      .flatMap((outflow) => {
        const value = getHomeValue(outflow);
        if (value && minValue && maxValue) {
          const isSimilar = value.gte(minValue) && value.lte(maxValue);
          return isSimilar ? [assessTransfer(snapshot, { outflow, inflow })] : [];
        }
        // Without a rate the amounts say nothing, so both descriptions have to.
        const candidate = assessTransfer(snapshot, { outflow, inflow });
        return candidate.supportingRowCount === 2 ? [candidate] : [];
      });
  });
}

/** Lists the possible transfers that arrive in `months`, or in any month, for the user to decide. */
export function listTransferSuggestions(
  snapshot: Snapshot,
  months?: readonly IsoMonth[],
): TransferPair[] {
  const inflows = listInflows(snapshot.transactionsByMonth, months).filter(
    ({ transferCounterpart }) => !transferCounterpart,
  );
  const candidates = [
    ...listEqualAmountCandidates(snapshot, inflows),
    ...listExchangeCandidates(snapshot, inflows),
  ].filter(
    (candidate) =>
      !candidate.outflow.transferCounterpart &&
      candidate.recognizedRowCount < 2 &&
      findDecision(snapshot, candidate) !== false,
  );
  return selectDisjointPairs(snapshot, candidates);
}
