import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../../services/expoCli';
import { listFiles } from '../../services/listFiles';
import {
  DEV_DIRECTORY,
  MOBILE_DIRECTORY,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
} from '../../services/paths';

export const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

const SOURCE_HASH_FILE = path.join(PREVIEW_DIRECTORY, 'source-hash.txt');

/** Paths, relative to the repository, that cannot affect the preview's bundle. */
const UNBUNDLED_PATH_PATTERNS = [
  /(^|\/)(node_modules|\.[^/]+)$/,
  /^mobile\/(android|ios|dist|coverage)$/,
  /^dev\/(benchmark|demo|e2e|scripts|services)$/,
  /\.(test\.tsx?|tsbuildinfo)$/,
];

function isUnbundled(entryPath: string): boolean {
  const relativePath = path.relative(ROOT_DIRECTORY, entryPath);
  return UNBUNDLED_PATH_PATTERNS.some((pattern) => pattern.test(relativePath));
}

function hashPreviewSources(): string {
  const hash = createHash('sha256');
  for (const filePath of [
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    ...listFiles(MOBILE_DIRECTORY, isUnbundled),
    ...listFiles(DEV_DIRECTORY, isUnbundled),
  ]) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports the preview in production mode, unless the last export has the same sources. */
export async function exportPreview(): Promise<void> {
  const sourceHash = hashPreviewSources();
  if (existsSync(SOURCE_HASH_FILE) && readFileSync(SOURCE_HASH_FILE, 'utf8') === sourceHash) return;

  console.log('Exporting the preview...');
  const outputLines: string[] = [];
  try {
    await runExpo(['export', '--platform=web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY], {
      cwd: DEV_DIRECTORY,
      onOutput: (line) => outputLines.push(line),
    });
  } catch (cause) {
    throw new Error(`The preview export failed:\n${outputLines.join('\n')}`, { cause });
  }
  writeFileSync(SOURCE_HASH_FILE, sourceHash);
}
