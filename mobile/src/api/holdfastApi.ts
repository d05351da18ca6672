import type { FileStore } from '@/device/types';

import { createApiClient, type Credentials } from './client';
import { createAuthApi } from './modules/auth.api';
import { createCompaniesApi } from './modules/companies.api';
import { createExportsApi } from './modules/exports.api';
import { createFilesApi } from './modules/files.api';
import { createHistoryApi } from './modules/history.api';
import { createImportsApi } from './modules/imports.api';
import { createMeApi } from './modules/me.api';
import { createSyncApi } from './modules/sync.api';
import { createTagsApi } from './modules/tags.api';

function createHttpApi(baseUrl: string, credentials: Credentials, fileStore: FileStore) {
  const client = createApiClient(baseUrl, credentials);
  return {
    ...createAuthApi(client),
    ...createMeApi(client),
    ...createCompaniesApi(client),
    ...createSyncApi(client),
    ...createFilesApi(client, fileStore),
    ...createImportsApi(client, fileStore),
    ...createExportsApi(client, fileStore),
    ...createHistoryApi(client),
    ...createTagsApi(client),
  };
}

/** One method for each operation of openapi.yaml, under its `operationId`. */
export type HoldfastApi = ReturnType<typeof createHttpApi>;

export type ApiFactory = (credentials: Credentials, fileStore: FileStore) => HoldfastApi;

export function createHttpApiFactory(baseUrl: string): ApiFactory {
  return (credentials, fileStore) => createHttpApi(baseUrl, credentials, fileStore);
}
