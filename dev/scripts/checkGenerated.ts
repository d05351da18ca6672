/** `npm run check:generated`: runs the generators, and fails if that changed a file. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../services/childProcess';
import { listFiles } from '../services/listFiles';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../services/paths';
import { runScript } from './runScript';

function readGeneratedFiles(): Map<string, string> {
  const filePaths = [path.join(MOBILE_DIRECTORY, 'src'), SERVER_DIRECTORY]
    .flatMap((directory) => listFiles(directory))
    .filter((filePath) => /\.gen\.(go|ts)$/.test(filePath));
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

runScript(async () => {
  const previousContents = readGeneratedFiles();
  await runCommand('npm', ['run', '--silent', 'generate'], { cwd: ROOT_DIRECTORY });

  const stalePaths = [...readGeneratedFiles()]
    .filter(([filePath, content]) => previousContents.get(filePath) !== content)
    .map(([filePath]) => path.relative(ROOT_DIRECTORY, filePath));
  if (stalePaths.length > 0) {
    throw new Error(`Out of date, and now regenerated; commit them: ${stalePaths.join(', ')}`);
  }
  console.log('The generated files are up to date.');
});
