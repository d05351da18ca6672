import * as idb from 'idb-keyval';

import { DownloadError } from '@/device/DownloadError';
import { getFileName } from '@/device/filePaths';
import type { Connectivity, FileStore } from '@/device/types';

import { getDirectoryPath } from '../../mobile/test/fakeDevices/getDirectoryPath';
import { encodeBase64, fetchBlob } from './blobs';
import { fileTable } from './browserStores';

export interface BrowserFileStore extends FileStore {
  getBlob(path: string): Blob;
}

/** Loads a handle to every stored file first, because `getUri` is synchronous. */
export async function loadBrowserFileStore(connectivity: Connectivity): Promise<BrowserFileStore> {
  const blobsByPath = new Map(await idb.entries<string, Blob>(fileTable));
  const urisByBlob = new WeakMap<Blob, string>();
  const missingBlob = new Blob();

  function getBlob(path: string): Blob {
    const blob = blobsByPath.get(path);
    if (!blob) throw new Error(`file does not exist: ${path}`);
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await idb.set(path, blob, fileTable);
    blobsByPath.set(path, blob);
  }

  async function deleteBlobs(paths: string[]): Promise<void> {
    await idb.delMany(paths, fileTable);
    paths.forEach((path) => blobsByPath.delete(path));
  }

  async function importFile(sourceUri: string, path: string): Promise<void> {
    await writeBlob(path, await fetchBlob(sourceUri));
  }

  return {
    getBlob,
    importFile,
    writeBase64: (path, base64) =>
      writeBlob(
        path,
        new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]),
      ),
    async moveFile(sourcePath, path) {
      await Promise.all([writeBlob(path, getBlob(sourcePath)), deleteBlobs([sourcePath])]);
    },
    async downloadFile({ url, headers, path }) {
      if (!connectivity.isOnline()) throw new DownloadError(null);
      const response = await fetch(url, { headers }).catch((cause: unknown) => {
        throw new DownloadError(null, { cause });
      });
      if (!response.ok) throw new DownloadError(response.status);
      await writeBlob(path, await response.blob());
    },
    hasFile: async (path) => blobsByPath.has(path),
    getSizeBytes: async (path) => getBlob(path).size,
    readLeadingBytes: async (path, byteCount) =>
      new Uint8Array(await getBlob(path).slice(0, byteCount).arrayBuffer()),
    readBase64: async (path) => encodeBase64(getBlob(path)),
    getUri(path) {
      const blob = blobsByPath.get(path) ?? missingBlob;
      const uri = urisByBlob.get(blob) ?? URL.createObjectURL(blob);
      urisByBlob.set(blob, uri);
      return uri;
    },
    async appendToForm(form, { fieldName, path, mimeType }) {
      form.append(fieldName, new File([getBlob(path)], getFileName(path), { type: mimeType }));
    },
    listFiles: async (directoryPath) =>
      [...blobsByPath.keys()].filter((path) => getDirectoryPath(path) === directoryPath),
    deleteFile: (path) => deleteBlobs([path]),
    deleteDirectory: (directoryPath) =>
      deleteBlobs([...blobsByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`))),
  };
}
