import type { HoldfastApi } from '@/api/holdfastApi';

import { createApiError } from './errors';

const refuseUnknownImport = () => Promise.reject(createApiError(404, 'notFound'));

/** Only the real server parses spreadsheets. A test supplies answers with `server.intercept`. */
export const importHandlers = {
  createImport: () => Promise.reject(createApiError(422, 'unreadableSpreadsheet')),
  previewImport: refuseUnknownImport,
  commitImport: refuseUnknownImport,
  getImport: refuseUnknownImport,
  downloadFailedRows: refuseUnknownImport,
  downloadImportTemplate: refuseUnknownImport,
} satisfies Partial<HoldfastApi>;
