import { ApiError } from '@/api/ApiError';

import { MutationRefusedError } from './enqueue';
import { FileError } from './files/fileTypes';
import { StorageError } from './storage/StorageError';

/** The key in the `errors` translations for anything that the data layer rejects with. */
export function getErrorCode(error: unknown) {
  const isKnown =
    error instanceof ApiError ||
    error instanceof MutationRefusedError ||
    error instanceof StorageError ||
    error instanceof FileError;
  return isKnown ? error.code : 'unknown';
}

export type DataErrorCode = ReturnType<typeof getErrorCode>;
