export type BackupErrorCode =
  'too-large' | 'not-a-backup' | 'newer-format' | 'damaged' | 'wrong-code';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  /** `detail` must not quote the backup's contents. */
  constructor(code: BackupErrorCode, detail: string) {
    super(`Backup error "${code}": ${detail}`);
    this.name = 'BackupError';
    this.code = code;
  }
}
