import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { createAppLifecycle } from './appLifecycle';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { AndroidDatePicker, IosDatePicker } from './datePicker';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { keyValueStore } from './keyValueStore';
import { localization } from './localization';
import { createModalStack } from './modalStack';
import { createNfcReader } from './nfc/nfcReader';
import { createPdfPrinter } from './pdfPrinter';
import { createPdfViewer } from './pdfViewer';
import { photoResizer } from './photoResizer';
import { createReminderScheduler } from './reminderScheduler';
import { deleteScratchDirectories } from './scratchFiles';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { screenReader } from './screenReader';
import type { DeviceAdapters } from './types';

/** UIKit ends even an unanimated dismissal later, on the main thread, and an unmounted modal has no event for it. */
const IOS_MODAL_DISMISSAL_MS = 100;

/** Builds the phone's adapters. Call it once, at start: they register process-wide listeners. */
export function createDeviceAdapters(apiBaseUrl: string): DeviceAdapters {
  const crashReporter = createCrashReporter();
  const appLifecycle = createAppLifecycle();

  try {
    deleteScratchDirectories();
  } catch (error) {
    crashReporter.recordError(error);
  }

  return {
    nfcReader: createNfcReader(appLifecycle, crashReporter),
    camera,
    imagePicker,
    photoResizer,
    documentPicker,
    fileStore,
    pdfPrinter: createPdfPrinter(),
    pdfViewer: createPdfViewer(),
    sharing,
    SignaturePad,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    reminderScheduler: createReminderScheduler(),
    secureStore,
    keyValueStore,
    connectivity: createConnectivity(apiBaseUrl, appLifecycle),
    appLifecycle,
    appSettings: { open: () => Linking.openSettings() },
    haptics,
    screenReader,
    crashReporter,
    clock: { now: () => new Date() },
    uuidGenerator: { createUuid: () => randomUUID() },
    localization,
    modalStack: createModalStack(),
    modalDismissalMs: Platform.OS === 'ios' ? IOS_MODAL_DISMISSAL_MS : 0,
  };
}
