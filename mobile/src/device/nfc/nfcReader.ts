import { Linking, Platform } from 'react-native';
import NfcManager, { NfcError } from 'react-native-nfc-manager';

import { createMutex } from '@/lib/mutex';

import type {
  AppLifecycle,
  CrashReporter,
  NfcContinuousScanOptions,
  NfcReader,
  NfcScanEnd,
  NfcScanOptions,
  NfcScanResult,
  NfcTagRead,
} from '../types';
import { runAndroidSession } from './androidSession';
import { createAvailabilityMonitor } from './availability';
import { runIosSession } from './iosSession';

type EndOutcome = NfcScanEnd['outcome'];

/** The limit of an iOS session. Android has none of its own. */
const SINGLE_SCAN_TIMEOUT_MS = 60_000;

/** These errors have no message and no code, so only their class tells them apart. */
const OUTCOMES_BY_ERROR_CLASS = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.SystemBusy, 'busy'],
  [NfcError.RadioDisabled, 'disabled'],
  [NfcError.UnsupportedFeature, 'unsupported'],
  [NfcError.Unexpected, 'readFailed'],
  [NfcError.SessionInvalidated, 'readFailed'],
] as const;

export function createNfcReader(
  appLifecycle: AppLifecycle,
  crashReporter: CrashReporter,
): NfcReader {
  const isIos = Platform.OS === 'ios';
  const runSession = isIos ? runIosSession : runAndroidSession;
  const availabilityMonitor = createAvailabilityMonitor(appLifecycle, crashReporter);
  const withReaderLock = createMutex();
  let cancelLatestScan = () => {};

  function classifyError(error: unknown): EndOutcome {
    const match = OUTCOMES_BY_ERROR_CLASS.find(([errorClass]) => error instanceof errorClass);
    if (match) return match[1];
    crashReporter.recordError(
      error instanceof NfcError.SecurityViolation
        ? new Error('the build lacks the NFC Tag Reading entitlement')
        : error,
    );
    return 'readFailed';
  }

  /** `result` settles as soon as the scan ends. The lock is held until the reader has closed. */
  function startScan({ promptMessage, signal, onRead }: NfcContinuousScanOptions) {
    const session = new AbortController();
    let resolveResult: (end: NfcScanEnd) => void;
    const result = new Promise<NfcScanEnd>((resolve) => (resolveResult = resolve));

    const cancelScan = () => endScan('cancelled');
    const unsubscribe = availabilityMonitor.subscribeToAvailability((availability) => {
      if (availability !== 'available') endScan(availability);
    });

    function endScan(outcome: EndOutcome): void {
      unsubscribe();
      signal.removeEventListener('abort', cancelScan);
      session.abort();
      resolveResult({ outcome });
    }

    cancelLatestScan();
    cancelLatestScan = cancelScan;
    signal.addEventListener('abort', cancelScan);
    if (signal.aborted) cancelScan();

    withReaderLock(async () => {
      // With NFC off, Android would accept the request and wait for ever.
      const availability = await availabilityMonitor.getAvailability();
      if (availability !== 'available') endScan(availability);
      if (session.signal.aborted) return;
      await runSession({ promptMessage, signal: session.signal, onRead });
    }).catch((error: unknown) => {
      if (!session.signal.aborted) endScan(classifyError(error));
    });

    return { result, endScan };
  }

  async function scanTag(options: NfcScanOptions): Promise<NfcScanResult> {
    let firstRead: NfcTagRead | undefined;
    const { result, endScan } = startScan({
      ...options,
      onRead(read) {
        firstRead = read;
        endScan('cancelled');
      },
    });
    const timeoutId = setTimeout(() => endScan('timeout'), SINGLE_SCAN_TIMEOUT_MS);
    const scanEnd = await result;
    clearTimeout(timeoutId);
    return firstRead ?? scanEnd;
  }

  return {
    ...availabilityMonitor,
    hasSystemPrompt: isIos,
    scanTag,
    scanTags: (options) => startScan(options).result,
    async openSettings() {
      // iOS has no NFC switch, and the library has no such method there despite its types.
      const isOpen = !isIos && (await NfcManager.goToNfcSetting());
      if (!isOpen) await Linking.openSettings();
    },
  };
}
