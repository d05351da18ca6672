/** Embeds the Markdown help pages in a module, so that Metro and Jest need no Markdown loader. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from '../services/listFiles';
import { MOBILE_DIRECTORY } from '../services/paths';

const HELP_DIRECTORY = path.join(MOBILE_DIRECTORY, 'src/help');
const PAGES_DIRECTORY = path.join(HELP_DIRECTORY, 'pages');

function readPages(language: string): Record<string, string> {
  return Object.fromEntries(
    listFiles(path.join(PAGES_DIRECTORY, language)).map((filePath) => [
      path.basename(filePath, '.md'),
      readFileSync(filePath, 'utf8'),
    ]),
  );
}

const pagesByLanguage = Object.fromEntries(
  readdirSync(PAGES_DIRECTORY)
    .sort()
    .map((language) => [language, readPages(language)]),
);

writeFileSync(
  path.join(HELP_DIRECTORY, 'pages.gen.ts'),
  `// Generated from pages/ by \`npm run generate:help\`. Do not edit.
export const HELP_PAGES = ${JSON.stringify(pagesByLanguage, null, 2)};
`,
);
