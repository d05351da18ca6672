import type { Page } from '@playwright/test';

import { createHttpApiFactory } from '@/api/holdfastApi';
import { isSignedIn } from '@/store/session.store';
import { createSessionManager } from '@/sync/session/sessionManager';

import { createSessionDevices } from '../../../mobile/test/fakeApi/testPhone';
import { createFakeClock } from '../../../mobile/test/fakeDevices/fakeClock';
import type { ApiEndpoint } from '../../demo/apiSession';
import type { PreviewSettings } from '../../preview/previewControl.types';

export interface DeviceStorage {
  secureEntries: [string, string][];
  keyValueEntries: [string, string][];
}

export const EMPTY_STORAGE: DeviceStorage = { secureEntries: [], keyValueEntries: [] };

/**
 * Signs in with the app's own data layer, in Node, and returns what it stored. So the harness
 * depends on none of the app's storage formats.
 */
export async function createSignedInStorage(
  { apiUrl, inbox }: ApiEndpoint,
  { email, companyId, isSynced }: { email: string; companyId?: string; isSynced: boolean },
): Promise<DeviceStorage> {
  const devices = createSessionDevices(createFakeClock(new Date().toISOString()));
  const { store, actions, close } = createSessionManager({
    createApi: createHttpApiFactory(apiUrl),
    devices,
    shouldSyncAutomatically: false,
  });
  await actions.restoreSession();
  await actions.requestCode(email);
  await actions.verifyCode(email, await inbox.takeSignInCode(email));
  if (companyId) await actions.switchCompany(companyId);

  const session = store.getState();
  if (isSynced && isSignedIn(session)) {
    const { engine } = session.services;
    await engine.syncRecords();
    const [errorCode] = Object.values(engine.statusStore.getState().errorCodes).filter(Boolean);
    if (errorCode) throw new Error(`The first sync for ${email} failed with ${errorCode}`);
  }
  await close();
  return {
    secureEntries: [...devices.secureStore.entries],
    keyValueEntries: [...devices.keyValueStore.entries],
  };
}

/** Writes to the stores that `dev/fakes/browserStores.ts` reads, before the app first starts. */
export async function installStorage(
  page: Page,
  previewUrl: string,
  storage: DeviceStorage,
  settings: Partial<PreviewSettings>,
): Promise<void> {
  // Any page of the preview's origin that does not start the app would do.
  await page.goto(`${previewUrl}/dev/config`);
  await page.evaluate(
    async ({ secureEntries, keyValueEntries, settingsJson }) => {
      localStorage.setItem('holdfast.preview.settings', settingsJson);
      for (const [key, value] of secureEntries) {
        localStorage.setItem(`holdfast.secure.${key}`, value);
      }
      await new Promise((resolve, reject) => {
        const request = indexedDB.open('holdfast-key-values');
        request.onupgradeneeded = () => {
          const table = request.result.createObjectStore('entries');
          for (const [key, value] of keyValueEntries) table.put(value, key);
        };
        request.onsuccess = () => resolve(request.result.close());
        request.onerror = () => reject(request.error);
      });
    },
    { ...storage, settingsJson: JSON.stringify(settings) },
  );
}
