import type { FileStore } from '@/device/types';

import type { ApiClient } from '../client';
import type { UploadedFile } from '../types';
import { downloadToFile } from './download';

/** Enough for the largest file at about 300 kbit/s. */
const UPLOAD_TIMEOUT_MS = 600_000;

interface FileUpload {
  companyId: string;
  fileRef: string;
  /** In the `FileStore`. */
  path: string;
  mimeType: string;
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
    downloadFile: (fileRef: string, path: string) =>
      downloadToFile(client, fileStore, `/files/${fileRef}`, path),
  };
}
