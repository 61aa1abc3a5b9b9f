import { formatRecoveryCode } from '@/domain/backup/recoveryCode';
import { shareBackup } from '@/services/backup';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { createTestContext } from './createTestContext';

/** Backs up `snapshot` without committing it, so it may hold records that a commit refuses. */
export async function createBackupFile(snapshot) {
  const shareFile = jest.fn();
  const context = await createTestContext({ shareFile });
  const key = await context.cipher.generateKey();
  await shareBackup({ ...context, store: { ...context.store, getSnapshot: () => snapshot } }, key);
  const [{ name, contents }] = shareFile.mock.lastCall;
  return {
    file: createMemoryFile(name, contents),
    bytes: contents,
    key,
    code: formatRecoveryCode(key),
  };
}
