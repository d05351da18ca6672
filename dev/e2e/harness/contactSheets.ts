import { existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../services/chromium';
import { listFiles } from '../../services/listFiles';
import { SCREENSHOT_DIRECTORY, VIEWPORT } from './display';

const SHEET_DIRECTORY = `${SCREENSHOT_DIRECTORY}-sheets`;
const COLUMN_COUNT = 4;
const SCREENS_PER_SHEET = 8;

function renderSheet(filePaths: string[]): string {
  const figures = filePaths.map(
    (filePath) => `<figure>
      <figcaption>${path.relative(SCREENSHOT_DIRECTORY, filePath)}</figcaption>
      <img src="data:image/png;base64,${readFileSync(filePath, 'base64')}">
    </figure>`,
  );
  const columnCount = Math.min(COLUMN_COUNT, figures.length);
  return `<style>
    body { display: inline-grid; grid-template-columns: repeat(${columnCount}, ${VIEWPORT.width}px);
      gap: 12px; margin: 0; padding: 12px; background: #555; color: #fff; font: 15px sans-serif; }
    figure { margin: 0; }
    img { width: 100%; margin-top: 4px; }
  </style>${figures.join('')}`;
}

/** Tiles the screenshots written after `startTime`, in order of capture, and prints the paths. */
export async function writeContactSheets(startTime: Date): Promise<void> {
  if (!existsSync(SCREENSHOT_DIRECTORY)) return;
  const filePaths = listFiles(SCREENSHOT_DIRECTORY)
    .map((filePath) => ({ filePath, modifiedAt: statSync(filePath).mtimeMs }))
    .filter(({ modifiedAt }) => modifiedAt >= startTime.getTime())
    .sort((first, second) => first.modifiedAt - second.modifiedAt)
    .map(({ filePath }) => filePath);
  if (filePaths.length === 0) return;

  rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (let sheetNumber = 1; filePaths.length > 0; sheetNumber += 1) {
      const sheetPath = path.join(SHEET_DIRECTORY, `sheet-${sheetNumber}.png`);
      await page.setContent(renderSheet(filePaths.splice(0, SCREENS_PER_SHEET)));
      await page.locator('body').screenshot({ path: sheetPath });
      console.log(`Contact sheet: ${sheetPath}`);
    }
  } finally {
    await browser.close();
  }
}
