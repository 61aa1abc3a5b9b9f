import type { TransferPair } from '@/domain/cash-flow/transfers/transferEvidence';
import type { TransferStatus } from '@/domain/cash-flow/transfers/transferReview';

export interface TransferEntry {
  pair: TransferPair;
  status: TransferStatus;
  /** The position of `pair` among the `sectionSize` pairs with the same status. */
  sectionIndex: number;
  sectionSize: number;
}

const SECTION_ORDER: readonly TransferStatus[] = ['suggested', 'paired', 'rejected'];

export function listTransferEntries(
  pairsByStatus: Record<TransferStatus, TransferPair[]>,
): TransferEntry[] {
  return SECTION_ORDER.flatMap((status) =>
    pairsByStatus[status].map((pair, sectionIndex, pairs) => ({
      pair,
      status,
      sectionIndex,
      sectionSize: pairs.length,
    })),
  );
}
