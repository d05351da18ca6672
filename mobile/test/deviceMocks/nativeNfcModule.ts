import type { TagEvent } from 'react-native-nfc-manager';

/**
 * The native halves of react-native-nfc-manager, modelled on their Swift and Java source. The
 * library's own JavaScript runs on top of them.
 */

type Callback = (error?: string | null, result?: unknown) => void;
type EmitEvent = (eventName: string, payload: unknown) => void;

export const IOS_ERROR_CODES = {
  securityViolation: 2,
  radioDisabled: 6,
  userCancel: 200,
  timeout: 201,
  unexpected: 202,
  systemBusy: 203,
};

const IOS_SHEET_CLOSE_MS = 300;
const eventEmitterMethods = { addListener() {}, removeListeners() {} };

export function createIosNfcModule(emitEvent: EmitEvent) {
  const phone = {
    hasHardware: true,
    isSheetOpen: false,
    alertMessage: '',
    /** Each new session fails with the next of these codes. */
    sessionErrorCodes: [] as number[],
    presentTag,
    closeSheet,
  };
  let technologies: string[] = [];
  let connectedTag: TagEvent | null = null;
  let requestCallback: Callback | null = null;
  let closeCallback: Callback | null = null;

  function presentTag(tag: TagEvent): void {
    if (!requestCallback || !technologies.includes(tag.tech ?? '')) return;
    connectedTag = tag;
    requestCallback(null, tag.tech);
    requestCallback = null;
  }

  function closeSheet(errorCode: number): void {
    const error = `NFCError:${errorCode},Session invalidated`;
    phone.isSheetOpen = false;
    requestCallback?.(error);
    closeCallback?.();
    requestCallback = closeCallback = connectedTag = null;
    emitEvent('NfcManagerSessionClosed', { error });
  }

  const nativeModule = {
    ...eventEmitterMethods,
    isSupported: (technology: string, callback: Callback) =>
      callback(null, phone.hasHardware && technology === ''),
    start: (callback: Callback) =>
      callback(phone.hasHardware ? null : 'Not support in this device'),
    requestTechnology(requested: string[], options: { alertMessage: string }, callback: Callback) {
      if (phone.isSheetOpen) return callback('Duplicated registration');
      phone.isSheetOpen = true;
      phone.alertMessage = options.alertMessage;
      technologies = requested;
      requestCallback = callback;
      const errorCode = phone.sessionErrorCodes.shift();
      if (errorCode) closeSheet(errorCode);
    },
    restartTechnologyRequest(callback: Callback) {
      if (!phone.isSheetOpen) return callback('No active registration');
      requestCallback = callback;
    },
    getTag: (_readNdef: boolean, callback: Callback) =>
      phone.isSheetOpen ? callback(null, connectedTag ?? {}) : callback('No session available'),
    setAlertMessage(message: string, callback: Callback) {
      if (!phone.isSheetOpen) return callback('Not even registered');
      phone.alertMessage = message;
      callback();
    },
    cancelTechnologyRequest(callback: Callback) {
      if (!phone.isSheetOpen) return callback('Not even registered');
      if (closeCallback) return callback('Duplicated registration');
      closeCallback = callback;
      setTimeout(() => closeSheet(IOS_ERROR_CODES.userCancel), IOS_SHEET_CLOSE_MS);
    },
  };
  return { phone, nativeModule };
}

const ANDROID_READER_FLAGS: Record<string, number> = {
  'android.nfc.tech.NfcA': 0x1,
  'android.nfc.tech.NfcV': 0x8,
};

export function createAndroidNfcModule(emitEvent: EmitEvent) {
  const phone = {
    hasHardware: true,
    hasActivity: true,
    isEnabled: true,
    isSettingsPageOpen: false,
    /** 0 while reader mode is off. */
    readerModeFlags: 0,
    presentTag(tag: TagEvent) {
      const isPolled = tag.techTypes?.some(
        (technology) => (ANDROID_READER_FLAGS[technology] ?? 0) & phone.readerModeFlags,
      );
      if (phone.isEnabled && isPolled) emitEvent('NfcManagerDiscoverTag', tag);
    },
    switchNfc(isEnabled: boolean) {
      phone.isEnabled = isEnabled;
      if (isStarted) emitEvent('NfcManagerStateChanged', { state: isEnabled ? 'on' : 'off' });
    },
  };
  let isStarted = false;

  const nativeModule = {
    ...eventEmitterMethods,
    isSupported: (_technology: string, callback: Callback) =>
      callback(phone.hasActivity ? null : 'fail to get current activity', phone.hasHardware),
    start(callback: Callback) {
      isStarted = phone.hasHardware;
      callback(phone.hasHardware ? null : 'no nfc support');
    },
    isEnabled: (callback: Callback) => callback(null, phone.isEnabled),
    goToNfcSetting(callback: Callback) {
      phone.isSettingsPageOpen = true;
      callback(null, true);
    },
    registerTagEvent(
      options: { isReaderModeEnabled: boolean; readerModeFlags: number },
      callback: Callback,
    ) {
      phone.readerModeFlags = options.isReaderModeEnabled ? options.readerModeFlags : 0;
      callback();
    },
    unregisterTagEvent(callback: Callback) {
      phone.readerModeFlags = 0;
      callback();
    },
  };
  return { phone, nativeModule };
}
