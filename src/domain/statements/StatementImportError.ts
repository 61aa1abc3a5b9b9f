export type StatementImportErrorCode =
  | 'unsupported-type'
  | 'file-too-large'
  | 'too-many-rows'
  | 'too-many-pages'
  | 'empty-file'
  | 'unreadable-file'
  | 'corrupt-file'
  | 'password-required'
  | 'password-incorrect'
  | 'no-text'
  | 'no-rows'
  | 'only-pending-rows'
  | 'columns-not-found';

/** An expected import failure. Its message holds no text from the statement. */
export class StatementImportError extends Error {
  readonly code: StatementImportErrorCode;

  constructor(code: StatementImportErrorCode, options?: ErrorOptions) {
    super(`Statement import failed with code "${code}"`, options);
    this.name = 'StatementImportError';
    this.code = code;
  }
}

/** Returns null for an unexpected error. */
export function getImportErrorCode(error: unknown): StatementImportErrorCode | null {
  return error instanceof StatementImportError ? error.code : null;
}

export function isPasswordError(error: unknown): boolean {
  const code = getImportErrorCode(error);
  return code === 'password-required' || code === 'password-incorrect';
}
