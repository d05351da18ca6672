import type { ComponentType, Ref } from 'react';

export type Unsubscribe = () => void;

/** `blocked`: the system shows no prompt, so only the app's settings page can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permission {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `requestable`, and returns the resulting status. */
  requestPermission(): Promise<PermissionStatus>;
}

export type NfcAvailability = 'available' | 'disabled' | 'unsupported';

/** `randomUid`: the UID changes on every read (phones, bank cards), so it identifies nothing. */
export type NfcTagRead =
  { outcome: 'tag'; tagUid: string } | { outcome: 'randomUid' | 'readFailed' };

export interface NfcScanEnd {
  outcome: 'cancelled' | 'timeout' | 'busy' | 'readFailed' | 'disabled' | 'unsupported';
}

export type NfcScanResult = NfcTagRead | NfcScanEnd;

export interface NfcScanOptions {
  /** Shown in the system prompt, where there is one. */
  promptMessage: string;
  /** Aborting ends the scan with `cancelled`. Abort when the screen loses focus. */
  signal: AbortSignal;
}

export interface NfcContinuousScanOptions extends NfcScanOptions {
  /** Called for every read, repeats included. A returned string replaces `promptMessage`. */
  onRead(read: NfcTagRead): string | void;
}

/** A `tagUid` is upper-case hex without separators, and the same on iOS and Android. */
export interface NfcReader {
  /** True on iOS, where a modal system sheet covers the app during a scan. */
  hasSystemPrompt: boolean;
  getAvailability(): Promise<NfcAvailability>;
  subscribeToAvailability(listener: (availability: NfcAvailability) => void): Unsubscribe;
  /** Reads one tag. Never rejects. A new scan cancels the running one. */
  scanTag(options: NfcScanOptions): Promise<NfcScanResult>;
  /** Reads tags until the scan ends; iOS ends it with `timeout` after 60 s. Never rejects. */
  scanTags(options: NfcContinuousScanOptions): Promise<NfcScanEnd>;
  /** Opens the system page that turns NFC on. */
  openSettings(): Promise<void>;
}

/** A file that the system may delete at any time. Keep it with `FileStore.importFile`. */
export interface TemporaryFile {
  uri: string;
}

export interface PhotoPreviewHandle {
  /** Returns the full-size photo; pass it to `PhotoResizer`. Call only after `onReady`. */
  takePhoto(): Promise<TemporaryFile>;
}

interface CameraPreviewProps {
  isTorchOn?: boolean;
  /** The camera could not be started. */
  onError(error: Error): void;
}

export interface PhotoPreviewProps extends CameraPreviewProps {
  ref: Ref<PhotoPreviewHandle>;
  onReady(): void;
}

export interface Barcode {
  format: 'dataMatrix' | 'qr' | 'other';
  text: string;
}

export interface BarcodePreviewProps extends CameraPreviewProps {
  /** Called once for a code, however long it stays in view. */
  onBarcode(barcode: Barcode): void;
}

/** Previews fill their parent. Mount one at a time, with permission, while its screen has focus. */
export interface Camera extends Permission {
  PhotoPreview: ComponentType<PhotoPreviewProps>;
  BarcodePreview: ComponentType<BarcodePreviewProps>;
}

export interface ImagePicker {
  /** Needs no permission. Returns null on cancel; pass the result to `PhotoResizer`. */
  pickImage(): Promise<TemporaryFile | null>;
}

export interface PhotoResizer {
  /** Re-encodes as JPEG with the longer side at most `maxSidePixels`. Never enlarges. */
  resizeToJpeg(sourceUri: string, maxSidePixels: number): Promise<TemporaryFile>;
}

export type DocumentKind = 'pdf' | 'spreadsheet';

export interface PickedDocument extends TemporaryFile {
  displayName: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Returns null on cancel. The type filter is a hint: check the content after the import. */
  pickDocument(kind: DocumentKind): Promise<PickedDocument | null>;
}

interface UploadPart {
  fieldName: string;
  path: string;
  mimeType: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
}

/**
 * A `path` is relative to the document directory, such as `user-id/file-id.jpg`. Persist paths,
 * never URIs: the directory moves when iOS updates the app. A write creates parent directories,
 * replaces an existing file, and never leaves a partial one. Reading a missing file rejects.
 */
export interface FileStore {
  /** Copies the file at `sourceUri` into the store. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Renames a file of the store, which needs no room for a second copy. */
  moveFile(sourcePath: string, path: string): Promise<void>;
  /** Rejects with a `DownloadError`. */
  downloadFile(request: DownloadRequest): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  readLeadingBytes(path: string, byteCount: number): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  /** The URI of an existing file, for an image component or `PhotoResizer`. */
  getUri(path: string): string;
  appendToForm(form: FormData, part: UploadPart): Promise<void>;
  /** The paths of the files directly inside `directoryPath`; empty if it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Recursive. Does nothing if the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
}

export interface PdfPrinter {
  /** Renders A4 and sets the page margins. `html` has no `@page` rule and only `data:` images. */
  printToPdf(html: string): Promise<TemporaryFile>;
}

export interface EmbeddedPdfViewProps {
  path: string;
  onError(error: Error): void;
}

/**
 * iOS shows a PDF inside a screen of the app, and `View` fills its parent. Android hands it to
 * another app, and `openPdf` resolves when the user comes back.
 */
export type PdfViewer =
  | { kind: 'embedded'; View: ComponentType<EmbeddedPdfViewProps> }
  | { kind: 'external'; openPdf(file: Omit<SharedFile, 'mimeType'>): Promise<void> };

export interface SharedFile {
  path: string;
  mimeType: string;
  /** The name that the recipient sees, with its extension. */
  displayName: string;
}

/** Both methods also resolve when the user closes the share sheet. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface SignaturePadHandle {
  /** Returns the PNG without a `data:` prefix, or null if nothing is drawn. */
  readPngBase64(): Promise<string | null>;
  clear(): void;
}

/** The pad fills its parent, which needs a fixed height and must not be inside a scroll view. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  onSignedChange(isSigned: boolean): void;
}

/** Mounting opens the dialog; unmount it in both callbacks. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  maximumDate?: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  /** The company to open when the user taps the notification. */
  companyId: string;
}

export interface ReminderScheduler extends Permission {
  /** Replaces all pending reminders with the 60 earliest future ones. `[]` cancels all. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (companyId: string) => void): Unsubscribe;
}

/** Keys hold only letters, digits, `.`, `-` and `_`. On iOS, values survive an uninstall. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * Every method can reject, and a rejected read does not mean "missing". A value over 1 MB is
 * refused, because some Android phones could not read it. Batches are not atomic on iOS.
 */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** A hint that can be a minute stale; an unknown state counts as online. */
export interface Connectivity {
  isOnline(): boolean;
  /** Reports changes only. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Reports changes only. A system sheet over the app counts as foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface AppSettings {
  /** Opens the system page with the app's permissions. */
  open(): Promise<void>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(feedback: HapticFeedback): void;
}

export interface ScreenReader {
  /** Speaks `text` after any earlier announcement. Does nothing while no screen reader is on. */
  announce(text: string): void;
}

/** Error messages leave the phone unchanged, so they must hold no record contents. */
export interface CrashReporter {
  recordError(error: unknown): void;
  setUserId(userId: string | null): void;
}

export interface Clock {
  now(): Date;
}

export interface UuidGenerator {
  createUuid(): string;
}

export interface Localization {
  /** BCP 47 tags in order of preference, such as `it-IT`. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2. */
  getRegionCode(): string | null;
  /** An IANA name, such as `Europe/Rome`. */
  getTimeZone(): string;
}

/**
 * The native modals that are open. On iOS, dismissing a modal that presents another dismisses only
 * the upper one, so unmounting both in one render leaves the lower one over the app, taking every touch.
 */
export interface ModalStack {
  /** `dismiss` resolves once the system has removed the modal. Returns the function that unregisters it. */
  register(dismiss: () => Promise<void>): () => void;
  /** Dismisses all but the lowest modal, topmost first. Await it before unmounting every screen. */
  dismissStacked(): Promise<void>;
}

/** Everything that needs a phone. The entry point builds it and passes it to `App`. */
export interface DeviceAdapters {
  nfcReader: NfcReader;
  camera: Camera;
  imagePicker: ImagePicker;
  photoResizer: PhotoResizer;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  pdfPrinter: PdfPrinter;
  pdfViewer: PdfViewer;
  sharing: Sharing;
  SignaturePad: ComponentType<SignaturePadProps>;
  DatePicker: ComponentType<DatePickerProps>;
  reminderScheduler: ReminderScheduler;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  appSettings: AppSettings;
  haptics: Haptics;
  screenReader: ScreenReader;
  crashReporter: CrashReporter;
  clock: Clock;
  uuidGenerator: UuidGenerator;
  localization: Localization;
  modalStack: ModalStack;
  /** How long after a modal is unmounted the system can present or dismiss another. */
  modalDismissalMs: number;
}
