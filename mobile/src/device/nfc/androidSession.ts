import NfcManager, { NfcAdapter, NfcEvents } from 'react-native-nfc-manager';

import type { NfcContinuousScanOptions } from '../types';
import { parseTag } from './parseTag';

const READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

/** Without reader mode, Android hands a tag that is still near the phone to another app. */
const RELEASE_DELAY_MS = 1500;

let releaseTimeoutId: ReturnType<typeof setTimeout> | undefined;

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}

/**
 * Reads tags until `signal` aborts. The discovery event already holds the UID, so the session
 * never connects to a tag, and the next session can start at once.
 */
export async function runAndroidSession({ signal, onRead }: NfcContinuousScanOptions) {
  clearTimeout(releaseTimeoutId);
  NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag) => {
    if (!signal.aborted) onRead(parseTag(tag));
  });
  try {
    await NfcManager.registerTagEvent(READER_OPTIONS);
    await waitForAbort(signal);
  } finally {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
    releaseTimeoutId = setTimeout(() => void NfcManager.unregisterTagEvent(), RELEASE_DELAY_MS);
  }
}
