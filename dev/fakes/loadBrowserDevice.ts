import { createModalStack } from '@/device/modalStack';
import { appendPageRule } from '@/device/pdfPage';
import type { DeviceAdapters } from '@/device/types';

import { createFakeAppLifecycle } from '../../mobile/test/fakeDevices/fakeAppLifecycle';
import { createFakeConnectivity } from '../../mobile/test/fakeDevices/fakeConnectivity';
import { createFakeNfcReader } from '../../mobile/test/fakeDevices/fakeNfcReader';
import { createFakeReminderScheduler } from '../../mobile/test/fakeDevices/fakeReminderScheduler';
import { requestPdf } from '../preview/devServiceClient';
import type { PreviewControl, PreviewSettings } from '../preview/previewControl.types';
import { createTemporaryFile, encodeBase64 } from './blobs';
import { createBrowserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { loadBrowserFileStore } from './browserFileStore';
import { createBrowserPdfViewer, type OpenedFile } from './browserPdfViewer';
import { browserPhotoResizer } from './browserPhotoResizer';
import { browserDocumentPicker, browserImagePicker } from './browserPickers';
import { createBrowserSharing } from './browserSharing';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { browserKeyValueStore, browserSecureStore } from './browserStores';
import { createBrowserClock, createBrowserLocalization } from './browserSystem';
import { failRequestsWhileOffline } from './failRequestsWhileOffline';
import { noOpCrashReporter } from './noOpCrashReporter';
import { loadPreviewSettings } from './previewSettings';

import './fakes.css';

function exportFiles<T extends OpenedFile>(files: T[]) {
  return Promise.all(
    files.map(async ({ blob, ...file }) => ({ ...file, base64: await encodeBase64(blob) })),
  );
}

/** Simulates a phone in the browser: the app's adapters, and the control that operates them. */
export async function loadBrowserDevice() {
  const settings = loadPreviewSettings();
  const clock = createBrowserClock(settings);
  const connectivity = createFakeConnectivity();
  const appLifecycle = createFakeAppLifecycle();
  const nfcReader = createFakeNfcReader();
  const camera = createBrowserCamera();
  const reminderScheduler = createFakeReminderScheduler(clock);
  const fileStore = await loadBrowserFileStore(connectivity);
  const { pdfViewer, openedFiles } = createBrowserPdfViewer(fileStore);
  const { sharing, sharedFiles, sharedTexts } = createBrowserSharing(fileStore);

  function applySettings(newSettings: PreviewSettings): void {
    connectivity.setOnline(!newSettings.isOffline);
    nfcReader.setAvailability(newSettings.nfcAvailability);
    camera.setPermission(newSettings.isCameraDenied ? 'blocked' : 'granted');
    reminderScheduler.setPermission(newSettings.areNotificationsDenied ? 'blocked' : 'granted');
  }

  function updateSettings(changes: Partial<PreviewSettings>): void {
    // A phone's permissions and time change in the system settings, with the app in the background.
    const { isOffline, nfcAvailability, ...systemChanges } = changes;
    appLifecycle.setForeground(Object.keys(systemChanges).length === 0);
    settings.set({ ...settings.get(), ...changes });
    appLifecycle.setForeground(true);
  }

  applySettings(settings.get());
  settings.subscribe(applySettings);
  failRequestsWhileOffline(connectivity);
  document.addEventListener('visibilitychange', () => appLifecycle.setForeground(!document.hidden));

  // Both settings links act as if the user turned the switch on and came back.
  const deviceAdapters: DeviceAdapters = {
    nfcReader: {
      ...nfcReader,
      openSettings: async () => updateSettings({ nfcAvailability: 'available' }),
    },
    appSettings: {
      open: async () => updateSettings({ isCameraDenied: false, areNotificationsDenied: false }),
    },
    camera,
    imagePicker: browserImagePicker,
    photoResizer: browserPhotoResizer,
    documentPicker: browserDocumentPicker,
    fileStore,
    pdfPrinter: {
      printToPdf: async (html) => createTemporaryFile(await requestPdf(appendPageRule(html))),
    },
    pdfViewer,
    sharing,
    SignaturePad: BrowserSignaturePad,
    DatePicker: BrowserDatePicker,
    reminderScheduler,
    secureStore: browserSecureStore,
    keyValueStore: browserKeyValueStore,
    connectivity,
    appLifecycle,
    haptics: { play() {} },
    screenReader: { announce() {} },
    crashReporter: noOpCrashReporter,
    clock,
    uuidGenerator: { createUuid: () => crypto.randomUUID() },
    localization: createBrowserLocalization(settings),
    modalStack: createModalStack(),
    modalDismissalMs: 0,
  };

  const control: PreviewControl = {
    getSettings: settings.get,
    updateSettings,
    isScanning: nfcReader.isScanning.get,
    tapTag: nfcReader.tapTag,
    failRead: nfcReader.failRead,
    endScan: nfcReader.endScan,
    isScanningBarcodes: () => camera.barcodeListener.get() !== null,
    scanBarcode: camera.scanBarcode,
    getOpenedFiles: () => exportFiles(openedFiles),
    getSharedFiles: () => exportFiles(sharedFiles),
    getSharedTexts: () => sharedTexts,
    getScheduledReminders: reminderScheduler.scheduledReminders.get,
    tapReminder: reminderScheduler.tapReminder,
  };

  return { deviceAdapters, control };
}
