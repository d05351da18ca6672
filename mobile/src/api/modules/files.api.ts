import { DownloadError } from '@/device/DownloadError';
import type { FileStore } from '@/device/types';

import { ApiError } from '../ApiError';
import type { ApiClient } from '../client';
import type { UploadedFile } from '../types';

/** Enough for the largest file at about 300 kbit/s. */
const UPLOAD_TIMEOUT_MS = 600_000;

export interface FileUpload {
  companyId: string;
  fileRef: string;
  /** In the `FileStore`. */
  path: string;
  mimeType: string;
}

/** A download reports its status without the body, so a 401 may be a proxy's and signs nobody out. */
function toApiError({ status }: DownloadError): ApiError {
  if (status !== 403 && status !== 404) return ApiError.fromNetworkFailure(status);
  return ApiError.fromResponse(status, {
    error: { code: status === 403 ? 'forbidden' : 'notFound' },
  });
}

export function createFilesApi(client: ApiClient, fileStore: FileStore) {
  return {
    async uploadFile({ companyId, fileRef, path, mimeType }: FileUpload): Promise<UploadedFile> {
      const form = new FormData();
      form.append('companyId', companyId);
      form.append('id', fileRef);
      await fileStore.appendToForm(form, { fieldName: 'file', path, mimeType });
      return client.requestJson<UploadedFile>('fileRef', {
        method: 'POST',
        url: '/files',
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      });
    },
    /** Writes the response body to `path` in the `FileStore`. */
    async downloadFile(fileRef: string, path: string): Promise<void> {
      try {
        await fileStore.downloadFile({ ...client.describeRequest(`/files/${fileRef}`), path });
      } catch (error) {
        throw error instanceof DownloadError ? toApiError(error) : error;
      }
    },
  };
}
