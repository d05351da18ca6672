import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/**
 * Inside the document directory, because a move is an atomic rename only there: Android may
 * refuse a rename out of the cache directory, and the library then copies.
 */
const SCRATCH_DIRECTORY_NAME = '.scratch';

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a new, empty directory that lasts until the next app start. */
export function createScratchDirectory(): Directory {
  const directory = new Directory(Paths.document, SCRATCH_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

export function deleteScratchDirectories(): void {
  const directory = new Directory(Paths.document, SCRATCH_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Display names hold users' text, such as a serial with a slash. */
function toSafeFileName(displayName: string): string {
  const extension = /\.[a-z0-9]{1,5}$/i.exec(displayName)?.[0] ?? '';
  const baseName = displayName
    .slice(0, displayName.length - extension.length)
    .replace(/[^\p{L}\p{M}\p{N} ()+,._-]/gu, '_')
    .replace(/^\.+|^$/, '_');
  return [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}

/** Viewers and share targets show a file's name, and tell its type by the extension. */
export async function copyWithDisplayName(source: File, displayName: string): Promise<File> {
  const copy = new File(createScratchDirectory(), toSafeFileName(displayName));
  await source.copy(copy);
  return copy;
}

export function copyAsPdf(source: File, displayName: string): Promise<File> {
  return copyWithDisplayName(source, `${displayName.replace(/\.pdf$/i, '')}.pdf`);
}
