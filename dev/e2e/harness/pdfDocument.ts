import { execFileSync } from 'node:child_process';

import { findExecutable } from '../../services/childProcess';
import { prepareScreenshotPath } from './captureScreen';

function runPoppler(tool: 'pdftotext' | 'pdftoppm', args: string[], bytes: Buffer): string {
  if (!findExecutable(tool)) {
    throw new Error(`"${tool}" is not on PATH. Install Poppler (Debian: poppler-utils).`);
  }
  return execFileSync(tool, args, { input: bytes, encoding: 'utf8' });
}

export class PdfDocument {
  /** The text of all pages, with each run of white space as one space. */
  readonly text: string;
  readonly pageCount: number;

  constructor(private readonly bytes: Buffer) {
    // Content order keeps a table cell's wrapped lines together. A form feed ends each page.
    const output = runPoppler('pdftotext', ['-raw', '-', '-'], bytes);
    this.text = output.replace(/\s+/g, ' ').trim();
    this.pageCount = output.split('\f').length - 1;
  }

  /** Writes the first pages among the screenshots, as `<name>-1.png` and so on. */
  capturePages(name: string, maxPageCount = 3): void {
    const args = ['-png', '-r', '110', '-l', String(maxPageCount)];
    runPoppler('pdftoppm', [...args, '-', prepareScreenshotPath(name)], this.bytes);
  }
}
