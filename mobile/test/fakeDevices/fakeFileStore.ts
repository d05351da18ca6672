import { DownloadError } from '@/device/DownloadError';
import { getFileName } from '@/device/filePaths';
import type { DownloadRequest, FileStore } from '@/device/types';

import { getDirectoryPath } from './getDirectoryPath';
import { createTemporaryFile, readTemporaryFile } from './sampleFiles';

/** Returns the response body, or throws a `DownloadError`. */
type DownloadHandler = (request: DownloadRequest) => Promise<Uint8Array>;

export interface FakeFileStore extends FileStore {
  /** The stored content by path, for seeding and assertions. */
  files: Map<string, Buffer>;
  /** Until a handler is set, every download fails as if offline. */
  setDownloadHandler(handler: DownloadHandler): void;
  failWrites(): void;
  clearFaults(): void;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Buffer>();
  let handleDownload: DownloadHandler = () => Promise.reject(new DownloadError(null));
  let isDiskFull = false;

  function readFile(path: string): Buffer {
    const content = files.get(path);
    if (!content) throw new Error(`file does not exist: ${path}`);
    return content;
  }

  function writeFile(path: string, content: Uint8Array): void {
    if (isDiskFull) throw new Error('no space left on device');
    files.set(path, Buffer.from(content));
  }

  return {
    files,
    importFile: async (sourceUri, path) => writeFile(path, readTemporaryFile(sourceUri)),
    writeBase64: async (path, base64) => writeFile(path, Buffer.from(base64, 'base64')),
    async moveFile(sourcePath, path) {
      files.set(path, readFile(sourcePath));
      files.delete(sourcePath);
    },
    downloadFile: async (request) => writeFile(request.path, await handleDownload(request)),
    hasFile: async (path) => files.has(path),
    getSizeBytes: async (path) => readFile(path).length,
    readLeadingBytes: async (path, byteCount) =>
      new Uint8Array(readFile(path).subarray(0, byteCount)),
    readBase64: async (path) => readFile(path).toString('base64'),
    getUri: (path) => createTemporaryFile(files.get(path) ?? '').uri,
    async appendToForm(form, { fieldName, path, mimeType }) {
      const blob = new Blob([new Uint8Array(readFile(path))], { type: mimeType });
      form.append(fieldName, blob, getFileName(path));
    },
    listFiles: async (directoryPath) =>
      [...files.keys()].filter((path) => getDirectoryPath(path) === directoryPath),
    async deleteFile(path) {
      files.delete(path);
    },
    async deleteDirectory(directoryPath) {
      for (const path of files.keys()) {
        if (path.startsWith(`${directoryPath}/`)) files.delete(path);
      }
    },
    setDownloadHandler(handler) {
      handleDownload = handler;
    },
    failWrites() {
      isDiskFull = true;
    },
    clearFaults() {
      isDiskFull = false;
    },
  };
}
