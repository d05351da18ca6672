/** Returns the last segment of a `FileStore` path. */
export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
