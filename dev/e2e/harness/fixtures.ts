import { writeFile } from 'node:fs/promises';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { ACCOUNTS } from '../../demo/accounts';
import { ApiSession, type Account } from '../../demo/apiSession';
import { CompanySeeder } from '../../demo/companySeeder';
import { loadDemo, type Demo } from '../../demo/loadDemo';
import type { PreviewSettings } from '../../preview/previewControl.types';
import { startBackend, type Backend } from '../../services/backend';
import { startDevService } from '../../services/devService';
import { printPdf } from '../../services/printPdf';
import { Device } from './device';
import { createSignedInStorage, EMPTY_STORAGE, installStorage } from './deviceStorage';
import { TEXT_SCALE } from './display';
import { PREVIEW_DIRECTORY } from './exportPreview';
import { installTextScale } from './textScale';

interface DeviceOptions extends Partial<PreviewSettings> {
  /** False starts a signed-in app before its first pull. */
  isSynced?: boolean;
  /** The phone's text size setting, such as 1.3. Defaults to SCREEN_TEXT_SCALE. */
  textScale?: number;
}

interface Fixtures {
  /** The data that the server starts with a copy of. Undefined gives an empty database. */
  templateDirectory: string | undefined;
  /** This test's own server, and the address of its preview. */
  backend: Backend & { previewUrl: string };
  /** Signs in through the API, which creates the account at its first use. */
  signIn: (account: Account) => Promise<ApiSession>;
  /** "Test Co", empty, with its admin as `company.author`. Use either this or `demo` in a test. */
  company: CompanySeeder;
  /** The demo companies of `npm run dev`. */
  demo: Demo;
  /**
   * Starts the app on a new phone: signed out, or signed in and synced. A company is flushed first
   * and opens as its author, so `company.withAuthor(manager)` gives the manager's phone.
   */
  openDevice: (user?: ApiSession | CompanySeeder, options?: DeviceOptions) => Promise<Device>;
}

async function resolveLogin(user: ApiSession | CompanySeeder) {
  if (user instanceof ApiSession) return { email: user.user.email };
  await user.flush();
  return { email: user.author.user.email, companyId: user.id };
}

function collectPageErrors(page: Page, errors: string[]): void {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs every refused or failed request, which the app handles.
    const isRequestLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestLog) errors.push(message.text());
  });
}

export const test = baseTest.extend<Fixtures>({
  templateDirectory: undefined,

  backend: async ({ browser, templateDirectory }, provide, testInfo) => {
    const devService = await startDevService({
      port: 0,
      previewDirectory: PREVIEW_DIRECTORY,
      getConfig: () => ({ apiUrl: backend.apiUrl, logins: [], tags: [] }),
      listMessages: () => backend.inbox.listMessages(),
      printPdf: (html) => printPdf(browser, html),
    });
    const backend: Backend = await startBackend([devService.url], templateDirectory);

    await provide({ ...backend, previewUrl: devService.url });

    await Promise.all([devService.stop(), backend.stop()]);
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), backend.serverLog.join('\n'));
    }
  },

  signIn: ({ backend }, provide) => provide((account) => ApiSession.signIn(backend, account)),

  company: async ({ signIn }, provide) => {
    await provide(await CompanySeeder.create(await signIn(ACCOUNTS.admin), { name: 'Test Co' }));
  },

  demo: async ({ backend }, provide) => provide(await loadDemo(backend)),

  openDevice: async ({ backend, browser }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, { isSynced = true, textScale = TEXT_SCALE, ...settings } = {}) => {
      const storage = user
        ? await createSignedInStorage(backend, { ...(await resolveLogin(user)), isSynced })
        : EMPTY_STORAGE;
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await installStorage(page, backend.previewUrl, storage, settings);
      await installTextScale(page, textScale);
      collectPageErrors(page, pageErrors);
      // Screenshots show a phone's status bar and safe area insets.
      const query = testInfo.project.name === 'screenshots' ? '?systemBars=on' : '';
      return Device.open(page, backend.previewUrl + query);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors and console.error calls in the app').toEqual([]);
  },
});
