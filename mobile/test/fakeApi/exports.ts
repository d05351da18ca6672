import type { HoldfastApi } from '@/api/holdfastApi';
import type { FileStore } from '@/device/types';

import { requireMembership, type FakeRequest } from './database';

const ZIP_SIGNATURE = 'PK\x03\x04';
const BYTE_ORDER_MARK = '\uFEFF';

/** A file has only the leading bytes of its format. The server's tests cover the content. */
export function createExportHandlers({ database, getUserId }: FakeRequest, fileStore: FileStore) {
  async function writeExport(companyId: string, path: string, content: string): Promise<void> {
    requireMembership(database, getUserId(), companyId);
    await fileStore.writeBase64(path, Buffer.from(content).toString('base64'));
  }

  return {
    exportTable: (_kind, { companyId, format }, path) =>
      writeExport(companyId, path, format === 'csv' ? BYTE_ORDER_MARK : ZIP_SIGNATURE),
    exportAuditPack: ({ companyId }, path) => writeExport(companyId, path, ZIP_SIGNATURE),
  } satisfies Partial<HoldfastApi>;
}
