import type { FileStore } from '@/device/types';

import type { ApiClient } from '../client';
import type { operations } from '../schema.gen';
import type { ExportKind } from '../types';
import { downloadToFile } from './download';

export type ExportQuery = operations['exportAuditPack']['parameters']['query'];
type TableQuery = operations['exportTable']['parameters']['query'];

function formatQuery(query: Record<string, string | undefined>): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.append(name, value);
  }
  return parameters.toString();
}

/** Each operation writes the response body to `path` in the `FileStore`. */
export function createExportsApi(client: ApiClient, fileStore: FileStore) {
  return {
    exportTable: (kind: ExportKind, query: TableQuery, path: string) =>
      downloadToFile(client, fileStore, `/exports/tables/${kind}?${formatQuery(query)}`, path),
    exportAuditPack: (query: ExportQuery, path: string) =>
      downloadToFile(client, fileStore, `/exports/audit-pack?${formatQuery(query)}`, path),
  };
}
