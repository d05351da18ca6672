import { DownloadError } from '@/device/DownloadError';
import type { FileStore } from '@/device/types';

import { ApiError } from '../ApiError';
import type { ApiClient } from '../client';

/** A download reports its status without the body, so a 401 may be a proxy's and signs nobody out. */
function toApiError({ status }: DownloadError): ApiError {
  if (status !== 403 && status !== 404) return ApiError.fromNetworkFailure(status);
  return ApiError.fromResponse(status, {
    error: { code: status === 403 ? 'forbidden' : 'notFound' },
  });
}

/** Writes the body of `url`, which may have a query, to `path` in the `FileStore`. */
export async function downloadToFile(
  client: ApiClient,
  fileStore: FileStore,
  url: string,
  path: string,
): Promise<void> {
  try {
    await fileStore.downloadFile({ ...client.describeRequest(url), path });
  } catch (error) {
    throw error instanceof DownloadError ? toApiError(error) : error;
  }
}
