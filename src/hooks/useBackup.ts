import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  openBackup,
  pickBackup,
  restoreBackup,
  shareBackup,
  shareTransactionsCsv,
  type EncryptedBackup,
  type OpenBackupInput,
} from '@/services/backup';
import type { Backup } from '@/storage/backup/backupPayload';
import { useDependencies } from './useDependencies';
import { useServiceMutation, type ServiceMutation } from './useService';

/** Generates one key for the lifetime of the calling screen. The key is never stored. */
export function useNewBackupKey(): UseQueryResult<Uint8Array> {
  const { cipher } = useDependencies();
  return useQuery({
    queryKey: ['newBackupKey'],
    queryFn: () => cipher.generateKey(),
    staleTime: Infinity,
  });
}

export function useShareBackup(): ServiceMutation<Uint8Array> {
  return useServiceMutation(shareBackup);
}

export function useShareTransactionsCsv(): ServiceMutation {
  return useServiceMutation(shareTransactionsCsv);
}

export function usePickBackup(): ServiceMutation<void, EncryptedBackup | null> {
  return useServiceMutation(pickBackup, { rendersError: true });
}

export function useOpenBackup(): ServiceMutation<OpenBackupInput, Backup> {
  return useServiceMutation(openBackup, { rendersError: true });
}

export function useRestoreBackup(): ServiceMutation<Backup> {
  return useServiceMutation(restoreBackup);
}
