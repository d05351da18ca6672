import { expect, type Locator, type Page } from '@playwright/test';

import type { Barcode, NfcScanEnd, Reminder } from '@/device/types';

import type { PreviewControl, PreviewSettings } from '../../preview/previewControl.types';
import { captureScreen, checkAccessibility, type CaptureOptions } from './captureScreen';
import { t } from './display';
import { PdfDocument } from './pdfDocument';

/** The name of the performance mark that is set at the instant of each tag tap. */
export const TAG_TAP_MARK = 'tag-tap';

const PRESSABLE_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** Points of one stroke, as fractions of the signature pad's width and height. */
const SIGNATURE_STROKE = [
  [0.12, 0.7],
  [0.25, 0.25],
  [0.3, 0.75],
  [0.42, 0.45],
  [0.5, 0.68],
  [0.62, 0.3],
  [0.68, 0.7],
  [0.88, 0.5],
] as const;

/** One phone: the preview in a browser context with storage of its own. */
export class Device {
  private touchCount = 0;

  private constructor(readonly page: Page) {}

  static async open(page: Page, url: string): Promise<Device> {
    const device = new Device(page);
    await page.exposeFunction('reportTouch', () => (device.touchCount += 1));
    await page.addInitScript("addEventListener('pointerdown', () => reportTouch(), true)");
    await page.goto(url);
    await device.waitForStart();
    return device;
  }

  private async waitForStart(): Promise<void> {
    await this.page.waitForFunction(() => 'holdfastPreview' in window);
  }

  /** Kills the app and starts it again. Its storage and the phone's settings stay. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForStart();
  }

  /** Locates visible text. A string matches a whole text; screens under the top one are skipped. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Locates a pressable element. A string matches its whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return PRESSABLE_ROLES.map((role) => this.page.getByRole(role, { name, exact: true })).reduce(
      (union, locator) => union.or(locator),
    );
  }

  getField(label: string | RegExp): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  press(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  fill(label: string | RegExp, value: string): Promise<void> {
    return this.getField(label).fill(value);
  }

  /** Returns how often the screen was touched during `action`. A signature is one touch. */
  async countTouches(action: () => Promise<unknown>): Promise<number> {
    const initialCount = await this.getTouchCount();
    await action();
    return (await this.getTouchCount()) - initialCount;
  }

  private async getTouchCount(): Promise<number> {
    // The page answers in order, so every earlier touch has been reported after this round trip.
    await this.page.evaluate('0');
    return this.touchCount;
  }

  updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    return this.page.evaluate((values) => window.holdfastPreview.updateSettings(values), changes);
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.updateSettings({ isOffline });
  }

  async waitForScan(): Promise<void> {
    await this.page.waitForFunction(() => window.holdfastPreview.isScanning());
  }

  /** Waits until the app scans, then holds the phone to the tag. */
  async tapTag(tagUid: string): Promise<void> {
    await this.waitForScan();
    await this.page.evaluate(
      ({ uid, markName }) => {
        performance.mark(markName);
        window.holdfastPreview.tapTag(uid);
      },
      { uid: tagUid, markName: TAG_TAP_MARK },
    );
  }

  /** Waits until the app scans, then ends the scan without a tag. */
  async endScan(outcome: NfcScanEnd['outcome']): Promise<void> {
    await this.waitForScan();
    await this.page.evaluate((value) => window.holdfastPreview.endScan(value), outcome);
  }

  /** Waits until the app scans, then holds the phone to a tag that cannot be used. */
  async failRead(outcome: Parameters<PreviewControl['failRead']>[0]): Promise<void> {
    await this.waitForScan();
    await this.page.evaluate((value) => window.holdfastPreview.failRead(value), outcome);
  }

  /** Waits until the camera preview is open, then shows it the code. */
  async scanBarcode(barcode: Barcode): Promise<void> {
    await this.page.waitForFunction(() => window.holdfastPreview.isScanningBarcodes());
    await this.page.evaluate((value) => window.holdfastPreview.scanBarcode(value), barcode);
  }

  async drawSignature(): Promise<void> {
    const pad = this.page.getByTestId('signature-pad').filter({ visible: true });
    await pad.hover();
    const box = await pad.boundingBox();
    if (!box) throw new Error('The signature pad closed before the stroke');
    for (const [index, [x, y]] of SIGNATURE_STROKE.entries()) {
      await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 2 });
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  /** Answers the open date picker with `date`, as `YYYY-MM-DD`. */
  async pickDate(date: string): Promise<void> {
    await this.page.getByTestId('date-picker-input').fill(date);
    await this.getButton(t('common:actions.done')).last().click();
  }

  /** Presses the button `name`, and answers the document or image picker that it opens. */
  async pickFile(name: string | RegExp, filePath: string): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(name)]);
    await chooser.setFiles(filePath);
  }

  /** Waits until the app has opened `count` PDFs since it started, and reads the last one. */
  async readOpenedPdf(count = 1): Promise<PdfDocument> {
    const getFiles = () => this.page.evaluate(() => window.holdfastPreview.getOpenedFiles());
    const { base64 } = await waitForLastElement(getFiles, count, 'opened PDFs');
    return new PdfDocument(Buffer.from(base64, 'base64'));
  }

  /** Waits until the app has shared `count` files since it started, and reads the last one. */
  async readSharedFile(count = 1): Promise<{ displayName: string; bytes: Buffer }> {
    const getFiles = () => this.page.evaluate(() => window.holdfastPreview.getSharedFiles());
    const { displayName, base64 } = await waitForLastElement(getFiles, count, 'shared files');
    return { displayName, bytes: Buffer.from(base64, 'base64') };
  }

  getScheduledReminders(): Promise<Reminder[]> {
    return this.page.evaluate(() => window.holdfastPreview.getScheduledReminders());
  }

  tapReminder(reminderId: string): Promise<void> {
    return this.page.evaluate((id) => window.holdfastPreview.tapReminder(id), reminderId);
  }

  /** Fails the test at its end if the screen has a violation. Assert first that the screen is open. */
  checkAccessibility(screenName: string): Promise<void> {
    return checkAccessibility(this.page, screenName);
  }

  /**
   * Writes `<name>.png` among the screenshots, and checks the screen's accessibility.
   * Assert first that the state to show is visible.
   */
  captureScreen(name: string, options?: CaptureOptions): Promise<void> {
    return captureScreen(this.page, name, options);
  }
}

async function waitForLastElement<T>(
  getElements: () => Promise<T[]>,
  minimumCount: number,
  message: string,
): Promise<T> {
  const getCount = async () => (await getElements()).length;
  await expect.poll(getCount, { message }).toBeGreaterThanOrEqual(minimumCount);
  return (await getElements()).at(-1)!;
}
