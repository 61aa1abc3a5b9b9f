import { useMemo } from 'react';
import type { TransferPair } from '@/domain/cash-flow/transfers/transferEvidence';
import {
  groupTransfersByStatus,
  type TransferStatus,
} from '@/domain/cash-flow/transfers/transferReview';
import { decideTransfer, type TransferDecisionInput } from '@/services/transfers';
import { useServiceMutation, type ServiceMutation } from './useService';
import { useSnapshot } from './useStore';

export function useTransfersByStatus(): Record<TransferStatus, TransferPair[]> {
  const snapshot = useSnapshot();
  return useMemo(() => groupTransfersByStatus(snapshot), [snapshot]);
}

export function useDecideTransfer(): ServiceMutation<TransferDecisionInput> {
  return useServiceMutation(decideTransfer);
}
