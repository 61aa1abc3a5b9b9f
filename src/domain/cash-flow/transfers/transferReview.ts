import orderBy from 'lodash/orderBy';
import type { Snapshot } from '@/types/store';
import { isNegativeAmount } from '@/utils/money';
import { listPatternRows } from '../patternRows';
import { listDecidedPairs } from './transferCandidates';
import type { TransferPair } from './transferEvidence';
import { listTransferSuggestions } from './transferSuggestions';

export type TransferStatus = 'suggested' | 'paired' | 'rejected';

function listPairedTransfers({ transactionsByMonth }: Snapshot): TransferPair[] {
  const pairedRows = listPatternRows(transactionsByMonth).filter((row) => row.transferCounterpart);
  const rowsByCounterpartId = new Map(pairedRows.map((row) => [row.transferCounterpart?.id, row]));
  return pairedRows
    .filter(({ amount }) => isNegativeAmount(amount))
    .flatMap((outflow) => {
      const inflow = rowsByCounterpartId.get(outflow.id);
      return inflow ? [{ outflow, inflow }] : [];
    });
}

function sortNewestFirst(pairs: readonly TransferPair[]): TransferPair[] {
  return orderBy(pairs, ({ outflow }) => outflow.date, 'desc');
}

export function groupTransfersByStatus(snapshot: Snapshot): Record<TransferStatus, TransferPair[]> {
  const rejectedPairs = listDecidedPairs(snapshot, { isTransfer: false }).filter(
    ({ outflow, inflow }) => !outflow.transferCounterpart && !inflow.transferCounterpart,
  );
  return {
    suggested: sortNewestFirst(listTransferSuggestions(snapshot)),
    paired: sortNewestFirst(listPairedTransfers(snapshot)),
    rejected: sortNewestFirst(rejectedPairs),
  };
}
