/** An in-memory expo-file-system that throws wherever its native code does. */

const DOCUMENT_URI = 'file:///documents';

export const disk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  /** The names that Android's document providers report for content URIs. */
  providerNames: new Map<string, string>(),
  /** Makes each write stop after its first byte and throw. */
  isFull: false,
};

export function resetDisk(): void {
  disk.files = new Map();
  disk.directories = new Set([DOCUMENT_URI]);
  disk.providerNames = new Map();
  disk.isFull = false;
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function writeContent(uri: string, content: Buffer): void {
  if (!disk.directories.has(getParentUri(uri))) throw new Error('Destination does not exist');
  disk.files.set(uri, disk.isFull ? content.subarray(0, 1) : content);
  if (disk.isFull) throw new Error('No space left on device');
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory(): Directory {
    return new Directory(getParentUri(this.uri));
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return disk.directories.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    if (this.exists) return;
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    if (!this.parentDirectory.exists) throw new Error('Parent directory does not exist');
    disk.directories.add(this.uri);
  }

  list(): (File | Directory)[] {
    if (!this.exists) throw new Error('Directory does not exist');
    const isChild = (uri: string) => getParentUri(uri) === this.uri;
    return [
      ...[...disk.files.keys()].filter(isChild).map((uri) => new File(uri)),
      ...[...disk.directories].filter(isChild).map((uri) => new Directory(uri)),
    ];
  }

  delete(): void {
    this.list().forEach((entry) => entry.delete());
    disk.directories.delete(this.uri);
  }
}

/** Performs the transfer of every download task. */
export const runDownload = jest.fn();

export class File extends Entry {
  static createDownloadTask = (url: string, file: File, options: object) => ({
    downloadAsync: () => runDownload(url, file, options),
    release() {},
  });
  static pickFileAsync = jest.fn();

  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  get contentUri(): string {
    return this.uri.replace('file://', 'content://provider');
  }

  private readContent(): Buffer {
    const content = disk.files.get(this.uri);
    if (!content) throw new Error('File does not exist');
    return content;
  }

  write(text: string, options?: { encoding: 'base64' }): void {
    writeContent(this.uri, Buffer.from(text, options?.encoding));
  }

  async base64(): Promise<string> {
    return this.readContent().toString('base64');
  }

  open() {
    const content = this.readContent();
    return { readBytes: (count: number) => new Uint8Array(content.subarray(0, count)), close() {} };
  }

  async copy(target: File | Directory): Promise<void> {
    const name = disk.providerNames.get(this.uri) ?? this.name;
    const targetFile = target instanceof Directory ? new File(target, name) : target;
    if (targetFile.exists) throw new Error('Destination already exists');
    writeContent(targetFile.uri, this.readContent());
  }

  async move(target: File, { overwrite = false } = {}): Promise<void> {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    if (!target.parentDirectory.exists) throw new Error('Destination does not exist');
    disk.files.set(target.uri, this.readContent());
    this.delete();
    this.uri = target.uri;
  }

  delete(): void {
    if (!disk.files.delete(this.uri)) throw new Error('File does not exist');
  }
}

export const Paths = { document: new Directory(DOCUMENT_URI) };

export const FileMode = { ReadOnly: 'r' };
