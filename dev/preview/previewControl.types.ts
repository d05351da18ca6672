import type { Barcode, NfcAvailability, NfcScanEnd, Reminder } from '../../mobile/src/device/types';
import type { navigationRef } from '../../mobile/src/navigation/navigationRef';

/** Persisted in localStorage under `holdfast.preview.settings`; any subset may be stored. */
export interface PreviewSettings {
  isOffline: boolean;
  nfcAvailability: NfcAvailability;
  isCameraDenied: boolean;
  areNotificationsDenied: boolean;
  /** An ISO 8601 instant that the app's clock stays at, or null for the real time. */
  fixedTime: string | null;
  /** Null uses the browser's languages. The app reads it at start. */
  languageTag: string | null;
}

interface ExportedFile {
  path: string;
  base64: string;
}

/** Stands in for the user's hands and the phone's system settings in browser tests. */
export interface PreviewControl {
  getSettings(): PreviewSettings;
  updateSettings(changes: Partial<PreviewSettings>): void;
  isScanning(): boolean;
  /** `tapTag`, `failRead` and `endScan` throw if no NFC scan is running. */
  tapTag(tagUid: string): void;
  failRead(outcome: 'randomUid' | 'readFailed'): void;
  endScan(outcome: NfcScanEnd['outcome']): void;
  isScanningBarcodes(): boolean;
  /** Throws if no barcode preview is mounted. */
  scanBarcode(barcode: Barcode): void;
  /** The PDFs opened since the page loaded, oldest first. */
  getOpenedFiles(): Promise<ExportedFile[]>;
  getSharedFiles(): Promise<(ExportedFile & { displayName: string })[]>;
  getSharedTexts(): string[];
  getScheduledReminders(): Reminder[];
  tapReminder(reminderId: string): void;
}

declare global {
  interface Window {
    holdfastPreview: PreviewControl;
    /** Lets screenshots open a route in a state in which no button leads to it. */
    holdfastNavigation: typeof navigationRef;
  }
}
