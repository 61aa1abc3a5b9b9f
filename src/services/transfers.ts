import { recomputeRowPatterns } from '@/domain/patterns/recomputePatterns';
import type { TransferDecision } from '@/types/cashFlow';
import type { ServiceContext } from '@/types/dependencies';

export interface TransferDecisionInput extends Omit<TransferDecision, 'isTransfer'> {
  /** Undefined withdraws the decision. */
  isTransfer: boolean | undefined;
}

/** A row belongs to at most one confirmed transfer. */
function isSuperseded(decision: TransferDecision, input: TransferDecisionInput): boolean {
  const isSameOutflow = decision.outflowId === input.outflowId;
  const isSameInflow = decision.inflowId === input.inflowId;
  return decision.isTransfer && input.isTransfer
    ? isSameOutflow || isSameInflow
    : isSameOutflow && isSameInflow;
}

export function decideTransfer(
  { store }: Pick<ServiceContext, 'store'>,
  input: TransferDecisionInput,
): Promise<void> {
  const { outflowId, inflowId, isTransfer } = input;
  return store.commit((snapshot) => {
    const transferDecisions = snapshot.transferDecisions
      .filter((decision) => !isSuperseded(decision, input))
      .concat(isTransfer === undefined ? [] : [{ outflowId, inflowId, isTransfer }]);
    return recomputeRowPatterns({ ...snapshot, transferDecisions }, []);
  });
}
