import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/api/ApiError';
import type { HoldfastApi } from '@/api/holdfastApi';
import type { FileStore } from '@/device/types';
import { createMutex } from '@/lib/mutex';

import { runIndependently } from '../runIndependently';
import type { UserStorage } from '../storage/userStorage';
import type { LocalFiles } from './localFiles';

const FORMAT_VERSION = 1;

export interface Upload {
  fileRef: string;
  companyId: string;
  sizeBytes: number;
  /** An `uploaded` or `discarded` entry stays while its file does, so that the file is not queued again. */
  state: 'pending' | 'rejected' | 'uploaded' | 'discarded';
  failureCode?: ApiError['code'] | 'fileMissing';
}

export function isWaitingUpload({ state }: Upload): boolean {
  return state === 'pending' || state === 'rejected';
}

interface UploadsState {
  uploadsByRef: ReadonlyMap<string, Upload>;
}

export interface UploadQueue {
  store: StoreApi<UploadsState>;
  listUploads(): Upload[];
  /** Queues those of `fileRefs` that were made on this phone and were never queued. */
  add(companyId: string, fileRefs: Iterable<string>): Promise<void>;
  /** Queues those of `fileRefs` that are on this phone, also if they were uploaded or rejected. */
  requeue(companyId: string, fileRefs: Iterable<string>): Promise<void>;
  /** Gives up on a rejected upload. */
  discard(fileRef: string): Promise<void>;
  remove(fileRefs: readonly string[]): Promise<void>;
  /** Sends every pending file. Rejects with the first retryable failure. */
  uploadPendingFiles(): Promise<void>;
}

interface UploadQueueOptions {
  storage: UserStorage;
  api: HoldfastApi;
  fileStore: FileStore;
  localFiles: LocalFiles;
  reportError(error: unknown): void;
}

export async function openUploadQueue({
  storage,
  api,
  fileStore,
  localFiles,
  reportError,
}: UploadQueueOptions): Promise<UploadQueue> {
  const uploadStorage = storage.openNamespace<Upload>('uploads', FORMAT_VERSION);
  // The clean-up at start queues the file of a damaged entry again.
  const storedUploads = await uploadStorage.readAllIntact(reportError);
  const store = createStore<UploadsState>(() => ({
    uploadsByRef: new Map(storedUploads.map((upload) => [upload.fileRef, upload])),
  }));
  const runExclusive = createMutex();
  const listUploads = () => [...store.getState().uploadsByRef.values()];

  async function writeUploads(uploads: readonly Upload[]): Promise<void> {
    if (uploads.length === 0) return;
    const pairs = uploads.map((upload) => [upload.fileRef, upload] as const);
    await runExclusive(async () => {
      await uploadStorage.writeMany(pairs);
      store.setState({ uploadsByRef: new Map([...store.getState().uploadsByRef, ...pairs]) });
    });
  }

  async function requeue(companyId: string, fileRefs: Iterable<string>): Promise<void> {
    const uploads: Upload[] = [];
    for (const fileRef of new Set(fileRefs)) {
      const file = localFiles.findFile(fileRef);
      if (!file) continue;
      const sizeBytes = await fileStore.getSizeBytes(file.path);
      uploads.push({ fileRef, companyId, sizeBytes, state: 'pending' });
    }
    await writeUploads(uploads);
  }

  async function sendFile(upload: Upload): Promise<Upload> {
    const { companyId, fileRef } = upload;
    const file = localFiles.findFile(fileRef);
    // The platform reports a missing file as a network error, which would be retried for ever.
    if (!file || !(await fileStore.hasFile(file.path))) {
      return { ...upload, state: 'rejected', failureCode: 'fileMissing' };
    }
    try {
      await api.uploadFile({ companyId, fileRef, path: file.path, mimeType: file.mimeType });
      return { ...upload, state: 'uploaded' };
    } catch (error) {
      if (!(error instanceof ApiError && error.isPermanent)) throw error;
      return { ...upload, state: 'rejected', failureCode: error.code };
    }
  }

  return {
    store,
    listUploads,
    add: (companyId, fileRefs) =>
      requeue(
        companyId,
        [...fileRefs].filter(
          (fileRef) =>
            localFiles.findFile(fileRef)?.sourceCompanyId === null &&
            !store.getState().uploadsByRef.has(fileRef),
        ),
      ),
    requeue,
    async discard(fileRef) {
      const upload = store.getState().uploadsByRef.get(fileRef);
      if (upload?.state === 'rejected') await writeUploads([{ ...upload, state: 'discarded' }]);
    },
    remove: (fileRefs) =>
      runExclusive(async () => {
        if (fileRefs.length === 0) return;
        await uploadStorage.removeMany(fileRefs);
        const uploadsByRef = new Map(store.getState().uploadsByRef);
        for (const fileRef of fileRefs) uploadsByRef.delete(fileRef);
        store.setState({ uploadsByRef });
      }),
    async uploadPendingFiles() {
      // Smallest first, so that one large manual on a weak connection does not hold back signatures.
      const uploads = listUploads()
        .filter((upload) => upload.state === 'pending')
        .sort((left, right) => left.sizeBytes - right.sizeBytes);
      await runIndependently(uploads, async (upload) => writeUploads([await sendFile(upload)]));
    },
  };
}
