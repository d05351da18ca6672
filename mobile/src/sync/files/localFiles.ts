import { ApiError } from '@/api/ApiError';
import type { HoldfastApi } from '@/api/holdfastApi';
import { getFileName } from '@/device/filePaths';
import type { FileStore, UuidGenerator } from '@/device/types';

import { StorageError } from '../storage/StorageError';
import { decodeLeadingBytes, getDecodedSizeBytes } from './base64';
import {
  FileError,
  findFileTypeByExtension,
  MAX_FILE_BYTES,
  requireFileType,
  SIGNATURE_BYTE_COUNT,
  type FileKind,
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

type FileIdentity = Pick<LocalFile, 'fileRef' | 'sourceCompanyId'>;

export type FileSource = { uri: string; sizeBytes?: number } | { base64: string };

interface ImportOptions {
  /** The kind of content to accept; by default JPEG, PNG and PDF. */
  kind?: FileKind;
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

function throwWriteError(error: unknown): never {
  if (error instanceof FileError || error instanceof ApiError || error instanceof StorageError)
    throw error;
  throw new StorageError('storageWrite', 'Writing a file failed', error);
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

  async function registerFile(
    identity: FileIdentity,
    { extension, mimeType }: FileType,
    writeFile: (path: string) => Promise<void>,
  ): Promise<LocalFile> {
    const name = [identity.fileRef, identity.sourceCompanyId, extension].filter(Boolean).join('.');
    const file = { ...identity, path: `${filesDirectory}/${name}`, mimeType };
    await writeFile(file.path).catch(throwWriteError);
    filesByRef.set(file.fileRef, file);
    return file;
  }

  /** The content decides the extension, so `writeContent` fills a temporary file that is checked first. */
  async function addFile(
    identity: FileIdentity,
    writeContent: (path: string) => Promise<void>,
    kind?: FileKind,
  ): Promise<LocalFile> {
    const temporaryPath = `${temporaryDirectory}/${uuidGenerator.createUuid()}`;
    try {
      await writeContent(temporaryPath);
      assertSizeWithinLimit(await fileStore.getSizeBytes(temporaryPath));
      const leadingBytes = await fileStore.readLeadingBytes(temporaryPath, SIGNATURE_BYTE_COUNT);
      return await registerFile(identity, requireFileType(leadingBytes, kind), (path) =>
        fileStore.moveFile(temporaryPath, path),
      );
    } catch (error) {
      await fileStore.deleteFile(temporaryPath);
      throwWriteError(error);
    }
  }

  function addBase64File(identity: FileIdentity, base64: string, kind?: FileKind) {
    assertSizeWithinLimit(getDecodedSizeBytes(base64));
    const leadingBytes = decodeLeadingBytes(base64, SIGNATURE_BYTE_COUNT);
    return registerFile(identity, requireFileType(leadingBytes, kind), (path) =>
      fileStore.writeBase64(path, base64),
    );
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
      const identity = { fileRef, sourceCompanyId: null };
      pinnedRefs.add(fileRef);
      if ('base64' in source) return addBase64File(identity, source.base64, kind);
      assertSizeWithinLimit(source.sizeBytes ?? 0);
      return addFile(identity, (path) => fileStore.importFile(source.uri, path), kind);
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
