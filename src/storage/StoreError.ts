export type StoreErrorCode =
  'unreadable' | 'newer-format' | 'write-failed' | 'erase-incomplete' | 'closed';

export class StoreError extends Error {
  readonly code: StoreErrorCode;

  constructor(code: StoreErrorCode, options?: ErrorOptions) {
    super(`Store operation failed with code "${code}"`, options);
    this.name = 'StoreError';
    this.code = code;
  }
}
