import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { listAccessibilityViolations } from './accessibility';
import { SCREENSHOT_DIRECTORY, VIEWPORT } from './display';

const MAX_HEIGHT = 2600;

export interface CaptureOptions {
  /** Makes the screen tall enough to show what would otherwise need scrolling. */
  fullHeight?: boolean;
}

/** Returns the path, without extension, of the screenshot `name`, and creates its directory. */
export function prepareScreenshotPath(name: string): string {
  if (!/^[\w-]+(\/[\w-]+)*$/.test(name)) {
    throw new Error(`name must look like "items/list-empty", got "${name}"`);
  }
  const filePath = path.join(SCREENSHOT_DIRECTORY, name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

function getScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** Waits for fonts and images, and then for the frames in which lists measure their rows. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const visibleImages = [...document.images].filter((image) => image.checkVisibility());
    // A lazy image that is scrolled out of view would never be decoded.
    for (const image of visibleImages) image.loading = 'eager';
    await Promise.allSettled(visibleImages.map((image) => image.decode()));
    for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
  });
}

/** The failure is soft, so that one run lists the violations of every screen. */
export async function checkAccessibility(page: Page, screenName: string): Promise<void> {
  await waitForLayout(page);
  const violations = await listAccessibilityViolations(page);
  expect.soft(violations, `accessibility violations on ${screenName}`).toEqual([]);
}

export async function captureScreen(
  page: Page,
  name: string,
  { fullHeight }: CaptureOptions = {},
): Promise<void> {
  await waitForLayout(page);
  if (fullHeight) {
    const height = Math.min(MAX_HEIGHT, VIEWPORT.height + (await getScrollOverflow(page)));
    await page.setViewportSize({ ...VIEWPORT, height });
    await waitForLayout(page);
  }
  await page.screenshot({ path: `${prepareScreenshotPath(name)}.png`, animations: 'disabled' });
  await checkAccessibility(page, name);
  if (fullHeight) await page.setViewportSize(VIEWPORT);
}
