import { formatTransactionsCsv } from '@/domain/backup/formatTransactionsCsv';
import { BackupError } from '@/storage/backup/BackupError';
import {
  decryptBackupFile,
  encryptBackupFile,
  validateBackupHeader,
} from '@/storage/backup/backupFile';
import {
  decodeBackupPayload,
  encodeBackupPayload,
  type Backup,
} from '@/storage/backup/backupPayload';
import { validateReferences } from '@/storage/backup/validateReferences';
import type { ServiceContext } from '@/types/dependencies';
import type { SharedFile } from '@/types/files';
import { createYieldingCheckpoint } from '@/utils/createYieldingCheckpoint';
import { toIsoDate } from '@/utils/dates';

/** About 500,000 transactions. */
const MAX_BACKUP_SIZE_BYTES = 200 * 1024 * 1024;

type ExportContext = Pick<ServiceContext, 'store' | 'shareFile' | 'clock'>;

export interface EncryptedBackup {
  fileName: string;
  fileBytes: Uint8Array;
}

export interface OpenBackupInput {
  fileBytes: Uint8Array;
  key: Uint8Array;
}

async function shareUnlessErased(
  { store, shareFile }: ExportContext,
  file: SharedFile,
): Promise<void> {
  // An erased store rejects every commit, so an export that was in flight writes no file.
  await store.commit(() => ({}));
  await shareFile(file);
}

export async function shareBackup(
  context: ExportContext & Pick<ServiceContext, 'cipher'>,
  key: Uint8Array,
): Promise<void> {
  const now = context.clock.getCurrentTime();
  const backup = { createdAt: now.toISOString(), snapshot: context.store.getSnapshot() };
  const payload = await encodeBackupPayload(backup, createYieldingCheckpoint());
  await shareUnlessErased(context, {
    name: `pocketfold-backup-${toIsoDate(now)}.pocketfold`,
    mimeType: 'application/octet-stream',
    contents: await encryptBackupFile(context.cipher, payload, key),
  });
}

export async function shareTransactionsCsv(context: ExportContext): Promise<void> {
  await shareUnlessErased(context, {
    name: `pocketfold-transactions-${toIsoDate(context.clock.getCurrentTime())}.csv`,
    mimeType: 'text/csv',
    contents: await formatTransactionsCsv(context.store.getSnapshot(), createYieldingCheckpoint()),
  });
}

/** Resolves to null when the user cancels. The picked file's cached copy is always deleted. */
export async function pickBackup({
  documentPicker,
}: Pick<ServiceContext, 'documentPicker'>): Promise<EncryptedBackup | null> {
  const file = await documentPicker.pickBackup();
  if (!file) {
    return null;
  }
  try {
    if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      throw new BackupError('too-large', `sizeBytes is ${file.sizeBytes}`);
    }
    const fileBytes = await file.readBytes();
    validateBackupHeader(fileBytes);
    return { fileName: file.name, fileBytes };
  } finally {
    await file.release();
  }
}

/** Decrypts and validates a picked backup. Changes nothing. */
export async function openBackup(
  { cipher }: Pick<ServiceContext, 'cipher'>,
  { fileBytes, key }: OpenBackupInput,
): Promise<Backup> {
  const checkpoint = createYieldingCheckpoint();
  const payload = await decryptBackupFile(cipher, fileBytes, key);
  const backup = await decodeBackupPayload(payload, checkpoint);
  await validateReferences(backup.snapshot, checkpoint);
  return backup;
}

/** Replaces every table in one commit. */
export function restoreBackup(
  { store }: Pick<ServiceContext, 'store'>,
  { snapshot }: Backup,
): Promise<void> {
  return store.commit(({ settings }) => {
    // `modelAvailable` describes this phone, which first records it after onboarding.
    const { modelAvailable } = settings.onboarded ? settings : snapshot.settings;
    return { ...snapshot, settings: { ...snapshot.settings, onboarded: true, modelAvailable } };
  });
}
