import type { FileStore } from '@/device/types';

import type { ApiClient } from '../client';
import type { ImportKind, ImportOptions, ImportPreview, ImportProgress, Language } from '../types';
import { downloadToFile } from './download';

/** Enough to upload the largest file at about 300 kbit/s, and to store its rows. */
const IMPORT_TIMEOUT_MS = 600_000;

interface ImportUpload {
  companyId: string;
  kind: ImportKind;
  /** In the `FileStore`. */
  path: string;
  options: ImportOptions;
}

export function createImportsApi(client: ApiClient, fileStore: FileStore) {
  return {
    async createImport({ companyId, kind, path, options }: ImportUpload): Promise<ImportPreview> {
      const form = new FormData();
      form.append('companyId', companyId);
      form.append('kind', kind);
      form.append('options', JSON.stringify(options));
      // The server tells the format from the content.
      const mimeType = 'application/octet-stream';
      await fileStore.appendToForm(form, { fieldName: 'file', path, mimeType });
      return client.requestJson<ImportPreview>('questions', {
        method: 'POST',
        url: '/imports',
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: IMPORT_TIMEOUT_MS,
      });
    },
    previewImport: (id: string, options: ImportOptions) =>
      client.requestJson<ImportPreview>('questions', {
        method: 'PATCH',
        url: `/imports/${id}`,
        data: options,
        timeout: IMPORT_TIMEOUT_MS,
      }),
    commitImport: (id: string) =>
      client.requestJson<ImportProgress>('counts', {
        method: 'POST',
        url: `/imports/${id}/commit`,
        timeout: IMPORT_TIMEOUT_MS,
      }),
    getImport: (id: string) =>
      client.requestJson<ImportProgress>('counts', { url: `/imports/${id}` }),
    downloadFailedRows: (id: string, path: string) =>
      downloadToFile(client, fileStore, `/imports/${id}/failed-rows`, path),
    downloadImportTemplate: (kind: ImportKind, language: Language, path: string) =>
      downloadToFile(client, fileStore, `/import-template?kind=${kind}&language=${language}`, path),
  };
}
