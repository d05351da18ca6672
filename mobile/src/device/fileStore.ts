import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { DownloadError } from './DownloadError';
import { getFileName } from './filePaths';
import { createScratchDirectory } from './scratchFiles';
import type { DownloadRequest, FileStore } from './types';

/** The library reports the HTTP status only in the message. */
const DOWNLOAD_STATUS_PATTERN = /HTTP (\d{3})/;

/** React Native's FormData streams a file from such a part. The DOM types do not know it. */
interface NativeFormData {
  append(fieldName: string, part: { uri: string; name: string; type: string } | Blob): void;
}

function assertRelativePath(path: string): void {
  if (path.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`path must be inside the document directory, got "${path}"`);
  }
}

function getFile(path: string): File {
  assertRelativePath(path);
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  assertRelativePath(path);
  return new Directory(Paths.document, path);
}

export function getExistingFile(path: string): File {
  const file = getFile(path);
  if (!file.exists) throw new Error(`file does not exist: ${path}`);
  return file;
}

async function replaceFile(target: File, source: File): Promise<void> {
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
}

/** No write of the library is atomic, so `writeContent` fills a scratch file that is then renamed. */
async function writeAtomically(path: string, writeContent: (file: File) => unknown) {
  const target = getFile(path);
  const scratchDirectory = createScratchDirectory();
  try {
    const scratchFile = new File(scratchDirectory, 'content');
    await writeContent(scratchFile);
    await replaceFile(target, scratchFile);
  } finally {
    scratchDirectory.delete();
  }
}

/** A task waits 60 s for the server. `File.downloadFileAsync` waits 10 s on Android, too little for an export. */
async function runDownloadTask({ url, headers }: DownloadRequest, file: File): Promise<void> {
  // A background session on iOS waits for a connection instead of failing without one.
  const task = File.createDownloadTask(url, file, { headers, sessionType: 'foreground' });
  try {
    await task.downloadAsync();
  } finally {
    task.release();
  }
}

async function downloadFile(request: DownloadRequest): Promise<void> {
  try {
    await writeAtomically(request.path, (file) => runDownloadTask(request, file));
  } catch (cause) {
    const status = DOWNLOAD_STATUS_PATTERN.exec(String(cause))?.[1];
    throw new DownloadError(status ? Number(status) : null, { cause });
  }
}

export const fileStore: FileStore = {
  importFile: (sourceUri, path) => writeAtomically(path, (file) => new File(sourceUri).copy(file)),
  writeBase64: (path, base64) =>
    writeAtomically(path, (file) => file.write(base64, { encoding: 'base64' })),
  moveFile: async (sourcePath, path) => replaceFile(getFile(path), getExistingFile(sourcePath)),
  downloadFile,
  hasFile: async (path) => getFile(path).exists,
  getSizeBytes: async (path) => getExistingFile(path).size,
  async readLeadingBytes(path, byteCount) {
    const file = getExistingFile(path);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(Math.min(byteCount, file.size));
    } finally {
      handle.close();
    }
  },
  readBase64: async (path) => getExistingFile(path).base64(),
  getUri: (path) => getFile(path).uri,
  async appendToForm(form: NativeFormData, { fieldName, path, mimeType }) {
    // An upload of a missing file would fail like a lost connection, and be retried for ever.
    form.append(fieldName, {
      uri: getExistingFile(path).uri,
      name: getFileName(path),
      type: mimeType,
    });
  },
  async listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (directory.exists) directory.delete();
  },
};
