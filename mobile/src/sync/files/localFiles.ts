import { ApiError } from '@/api/ApiError';
import type { HoldfastApi } from '@/api/holdfastApi';
import { getFileName } from '@/device/filePaths';
import type { FileStore, UuidGenerator } from '@/device/types';

import { StorageError } from '../storage/StorageError';
import {
  detectFileType,
  FileError,
  findFileTypeByExtension,
  MAX_FILE_BYTES,
  SIGNATURE_BYTE_COUNT,
  type FileType,
} from './fileTypes';

export interface LocalFile {
  fileRef: string;
  /** In the `FileStore`. Never store it in a draft or a mutation: store `fileRef`. */
  path: string;
  mimeType: FileType['mimeType'];
  /** The company that it was downloaded from; null for a file made on this phone. */
  sourceCompanyId: string | null;
}

export type FileSource = { uri: string; sizeBytes?: number } | { base64: string };

interface ImportOptions {
  /** The kind of content to accept; by default JPEG, PNG and PDF. */
  kind?: 'image' | 'pdf';
  /** By default a new one. */
  fileRef?: string;
}

export interface LocalFiles {
  findFile(fileRef: string): LocalFile | undefined;
  /** Copies into the document directory. Rejects with a `FileError` or a `StorageError`. */
  importFile(source: FileSource, options?: ImportOptions): Promise<LocalFile>;
  /** Downloads the file unless it is on the phone. Rejects with an `ApiError` or a `StorageError`. */
  fetchFile(companyId: string, fileRef: string): Promise<LocalFile>;
  /** Keeps the files until the app restarts, since a screen may hold them in memory only. */
  pinFiles(fileRefs: Iterable<string>): void;
  deleteUnreferencedFiles(isReferenced: (fileRef: string) => boolean): Promise<void>;
  deleteDownloads(companyId: string): Promise<void>;
}

interface LocalFilesOptions {
  userId: string;
  api: HoldfastApi;
  fileStore: FileStore;
  uuidGenerator: UuidGenerator;
}

/** Names are `<fileRef>.<extension>`, or `<fileRef>.<sourceCompanyId>.<extension>` for a download. */
function parseFilePath(path: string): LocalFile[] {
  const [fileRef, ...rest] = getFileName(path).split('.');
  const fileType = findFileTypeByExtension(rest.pop());
  if (!fileRef || !fileType) return [];
  return [{ fileRef, path, mimeType: fileType.mimeType, sourceCompanyId: rest[0] ?? null }];
}

export function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new FileError(
      'fileTooLarge',
      `sizeBytes must be at most ${MAX_FILE_BYTES}, got ${sizeBytes}`,
    );
  }
}

/** Emptied at each start of the user's session. */
export function getTemporaryDirectory(userId: string): string {
  return `${userId}/incoming`;
}

export async function openLocalFiles({
  userId,
  api,
  fileStore,
  uuidGenerator,
}: LocalFilesOptions): Promise<LocalFiles> {
  const filesDirectory = `${userId}/files`;
  const temporaryDirectory = getTemporaryDirectory(userId);
  await fileStore.deleteDirectory(temporaryDirectory);
  const storedFiles = (await fileStore.listFiles(filesDirectory)).flatMap(parseFilePath);
  const filesByRef = new Map(storedFiles.map((file) => [file.fileRef, file]));
  const pinnedRefs = new Set<string>();
  const runningDownloads = new Map<string, Promise<LocalFile>>();

  /** The content decides the extension, so `writeContent` fills a temporary file that is checked first. */
  async function addFile(
    identity: Pick<LocalFile, 'fileRef' | 'sourceCompanyId'>,
    writeContent: (path: string) => Promise<void>,
    kind?: ImportOptions['kind'],
  ): Promise<LocalFile> {
    const temporaryPath = `${temporaryDirectory}/${uuidGenerator.createUuid()}`;
    try {
      await writeContent(temporaryPath);
      assertSizeWithinLimit(await fileStore.getSizeBytes(temporaryPath));
      const fileType = detectFileType(
        await fileStore.readLeadingBytes(temporaryPath, SIGNATURE_BYTE_COUNT),
      );
      if (!fileType || (kind && !fileType.mimeType.includes(kind))) {
        throw new FileError(
          'unsupportedFileType',
          `Content must be ${kind ?? 'JPEG, PNG or PDF'}, got ${fileType?.mimeType ?? 'an unknown type'}`,
        );
      }
      const name = [identity.fileRef, identity.sourceCompanyId, fileType.extension]
        .filter(Boolean)
        .join('.');
      const file = { ...identity, path: `${filesDirectory}/${name}`, mimeType: fileType.mimeType };
      await fileStore.importFile(fileStore.getUri(temporaryPath), file.path);
      filesByRef.set(file.fileRef, file);
      return file;
    } catch (error) {
      if (error instanceof FileError || error instanceof ApiError) throw error;
      throw new StorageError('storageWrite', 'Writing a file failed', error);
    } finally {
      await fileStore.deleteFile(temporaryPath);
    }
  }

  async function downloadFile(companyId: string, fileRef: string): Promise<LocalFile> {
    try {
      return await addFile({ fileRef, sourceCompanyId: companyId }, (path) =>
        api.downloadFile(fileRef, path),
      );
    } catch (error) {
      // The server stores no other content, so this is the page of a proxy or a Wi-Fi sign-in.
      throw error instanceof FileError ? ApiError.fromNetworkFailure() : error;
    } finally {
      runningDownloads.delete(fileRef);
    }
  }

  async function deleteFiles(shouldDelete: (file: LocalFile) => boolean): Promise<void> {
    for (const file of [...filesByRef.values()]) {
      if (!shouldDelete(file)) continue;
      filesByRef.delete(file.fileRef);
      await fileStore.deleteFile(file.path);
    }
  }

  return {
    findFile: (fileRef) => filesByRef.get(fileRef),
    async importFile(source, { kind, fileRef = uuidGenerator.createUuid() } = {}) {
      if ('uri' in source) assertSizeWithinLimit(source.sizeBytes ?? 0);
      pinnedRefs.add(fileRef);
      const writeContent = (path: string) =>
        'uri' in source
          ? fileStore.importFile(source.uri, path)
          : fileStore.writeBase64(path, source.base64);
      return addFile({ fileRef, sourceCompanyId: null }, writeContent, kind);
    },
    async fetchFile(companyId, fileRef) {
      pinnedRefs.add(fileRef);
      const file = filesByRef.get(fileRef);
      if (file) return file;
      const download = runningDownloads.get(fileRef) ?? downloadFile(companyId, fileRef);
      runningDownloads.set(fileRef, download);
      return download;
    },
    pinFiles(fileRefs) {
      for (const fileRef of fileRefs) pinnedRefs.add(fileRef);
    },
    deleteUnreferencedFiles: (isReferenced) =>
      deleteFiles(({ fileRef }) => !pinnedRefs.has(fileRef) && !isReferenced(fileRef)),
    deleteDownloads: (companyId) => deleteFiles((file) => file.sourceCompanyId === companyId),
  };
}
