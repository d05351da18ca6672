/** Returns `path` without its last segment; `''` is the document directory. */
export function getDirectoryPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}
