/// <reference types="node" />
import { createModalStack } from '@/device/modalStack';
import type {
  AppSettings,
  DeviceAdapters,
  DocumentPicker,
  Haptics,
  ImagePicker,
  PdfPrinter,
  PhotoResizer,
  ScreenReader,
  SharedFile,
  Sharing,
} from '@/device/types';

import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeCamera } from './fakeCamera';
import { createFakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeCrashReporter } from './fakeCrashReporter';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeNfcReader } from './fakeNfcReader';
import { createFakeReminderScheduler } from './fakeReminderScheduler';
import { createFakeSecureStore } from './fakeSecureStore';
import { FakeSignaturePad } from './FakeSignaturePad';
import { createFakeUuidGenerator } from './fakeUuidGenerator';
import { createPickedDocument, createTemporaryFile, SAMPLE_JPEG_BYTES } from './sampleFiles';

/** Stateful adapters are fakes with script methods; stateless ones are Jest mock functions. */
export function createFakeDeviceAdapters() {
  const clock = createFakeClock();
  const samplePhoto = createTemporaryFile(SAMPLE_JPEG_BYTES);
  const imagePicker: ImagePicker = { pickImage: jest.fn(async () => samplePhoto) };
  const photoResizer: PhotoResizer = { resizeToJpeg: jest.fn(async () => samplePhoto) };
  const documentPicker: DocumentPicker = {
    pickDocument: jest.fn(async () => createPickedDocument('manual.pdf')),
  };
  const pdfPrinter: PdfPrinter = {
    printToPdf: jest.fn(async (html) => createTemporaryFile(`%PDF-1.4\n${html}`)),
  };
  const sharing: Sharing = {
    shareFile: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  };
  const appSettings: AppSettings = { open: jest.fn(async () => {}) };
  const haptics: Haptics = { play: jest.fn() };
  const screenReader: ScreenReader = { announce: jest.fn() };

  return {
    nfcReader: createFakeNfcReader(),
    camera: createFakeCamera(),
    imagePicker: jest.mocked(imagePicker),
    photoResizer: jest.mocked(photoResizer),
    documentPicker: jest.mocked(documentPicker),
    fileStore: createFakeFileStore(),
    pdfPrinter: jest.mocked(pdfPrinter),
    pdfViewer: {
      kind: 'external' as const,
      openPdf: jest.fn(async (_file: Omit<SharedFile, 'mimeType'>) => {}),
    },
    sharing: jest.mocked(sharing),
    SignaturePad: FakeSignaturePad,
    DatePicker: FakeDatePicker,
    reminderScheduler: createFakeReminderScheduler(clock),
    secureStore: createFakeSecureStore(),
    keyValueStore: createFakeKeyValueStore(),
    connectivity: createFakeConnectivity(),
    appLifecycle: createFakeAppLifecycle(),
    appSettings: jest.mocked(appSettings),
    haptics: jest.mocked(haptics),
    screenReader: jest.mocked(screenReader),
    crashReporter: createFakeCrashReporter(),
    clock,
    uuidGenerator: createFakeUuidGenerator(),
    localization: {
      getLanguageTags: jest.fn(() => ['en-GB']),
      getRegionCode: jest.fn((): string | null => 'IT'),
      getTimeZone: jest.fn(() => 'Europe/Rome'),
    },
    modalStack: createModalStack(),
    modalDismissalMs: 0,
  } satisfies DeviceAdapters;
}

export type FakeDeviceAdapters = ReturnType<typeof createFakeDeviceAdapters>;
