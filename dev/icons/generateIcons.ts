/** Draws the app's icons from the brand mark. Run `npx tsx dev/icons/generateIcons.ts`. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { BRAND_MARK } from '../../mobile/src/constants/brandMark';
import { colors } from '../../mobile/src/constants/tokens';
import { getChromiumLaunchOptions } from '../services/chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets/images');

interface IconSpec {
  fileName: string;
  sizePixels: number;
  /** The mark's share of the image's side. */
  markScale: number;
  backgroundColor?: string;
  /** Draws the whole mark in one colour. */
  color?: string;
}

const ICON_SPECS: IconSpec[] = [
  {
    fileName: 'icon.png',
    sizePixels: 1024,
    markScale: 0.74,
    backgroundColor: colors.surfaceInverse,
  },
  // Android's launcher masks keep only the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markScale: 0.52 },
  { fileName: 'splash-icon.png', sizePixels: 1024, markScale: 0.66 },
  { fileName: 'notification-icon.png', sizePixels: 96, markScale: 1, color: colors.surface },
];

function buildIconHtml({ sizePixels, markScale, backgroundColor, color }: IconSpec): string {
  const { bodyPath, checkPath, stroke } = BRAND_MARK;
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backgroundColor ?? 'none'}">
      <svg width="${sizePixels * markScale}" viewBox="0 0 48 48" fill="none" stroke-width="${stroke.strokeWidth}"
        stroke-linecap="${stroke.strokeLinecap}" stroke-linejoin="${stroke.strokeLinejoin}">
        <path d="${bodyPath}" stroke="${color ?? colors.textInverse}" />
        <path d="${checkPath}" stroke="${color ?? colors.successInverse}" />
      </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const spec of ICON_SPECS) {
      await page.setViewportSize({ width: spec.sizePixels, height: spec.sizePixels });
      await page.setContent(buildIconHtml(spec));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, spec.fileName),
        omitBackground: !spec.backgroundColor,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
