export type StorageErrorCode = 'storageRead' | 'storageWrite' | 'storageValueTooLarge';

/** The phone's storage failed. `code` is a key of the `errors` translations. */
export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'StorageError';
    this.code = code;
  }
}
