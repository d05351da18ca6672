import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Lists the files under `directory` in a stable order, without entering skipped directories. */
export function listFiles(
  directory: string,
  isSkipped: (entryPath: string) => boolean = () => false,
): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      if (isSkipped(entryPath)) return [];
      return entry.isDirectory() ? listFiles(entryPath, isSkipped) : [entryPath];
    })
    .sort();
}
