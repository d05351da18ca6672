import type { HoldfastApi } from '@/api/holdfastApi';
import type { FileStore } from '@/device/types';
import { detectFileType, MAX_FILE_BYTES } from '@/sync/files/fileTypes';

import { findMembership, requireMembership, type FakeRequest } from './database';
import { createApiError } from './errors';

export function createFileHandlers({ database, getUserId }: FakeRequest, fileStore: FileStore) {
  return {
    async uploadFile({ companyId, fileRef, path }) {
      requireMembership(database, getUserId(), companyId);
      const content = Buffer.from(await fileStore.readBase64(path), 'base64');
      if (content.length > MAX_FILE_BYTES) throw createApiError(413, 'fileTooLarge');
      if (!detectFileType(content)) throw createApiError(415, 'unsupportedFileType');
      if (!database.files.has(fileRef)) database.files.set(fileRef, { companyId, content });
      return { fileRef };
    },

    async downloadFile(fileRef, path) {
      const file = database.files.get(fileRef);
      if (!file) throw createApiError(404, 'notFound');
      if (!findMembership(database, getUserId(), file.companyId))
        throw createApiError(403, 'forbidden');
      await fileStore.writeBase64(path, file.content.toString('base64'));
    },
  } satisfies Partial<HoldfastApi>;
}
