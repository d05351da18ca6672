import NfcManager, { NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';

import { sleep } from '../timers';
import type { NfcContinuousScanOptions } from '../types';
import { parseTag } from './parseTag';

/** Never `Ndef`, which a blank tag does not support. */
const TECHNOLOGIES = [NfcTech.NfcA, NfcTech.NfcV, NfcTech.IsoDep];

/** The reader stays busy for a moment after its sheet has closed. */
const BUSY_RETRY_DELAY_MS = 2000;
/** Time to move away from a tag, which polling would otherwise find again at once. */
const POLLING_RESTART_DELAY_MS = 500;

async function waitForFirstTag({ promptMessage, signal }: NfcContinuousScanOptions) {
  const requestTag = () =>
    NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage: promptMessage });
  try {
    await requestTag();
  } catch (error) {
    if (!(error instanceof NfcError.SystemBusy)) throw error;
    await sleep(BUSY_RETRY_DELAY_MS);
    if (!signal.aborted) await requestTag();
  }
}

async function readTags({ signal, onRead }: NfcContinuousScanOptions) {
  // If the sheet closes between two requests, the next call fails with a generic error and only
  // this event has the reason.
  let closeReason: unknown;
  NfcManager.setEventListener(NfcEvents.SessionClosed, (error) => {
    closeReason = error ?? new NfcError.UserCancel();
  });
  try {
    while (!signal.aborted) {
      const tag = await NfcManager.getTag({ readNdef: false });
      if (signal.aborted) return;
      const progressMessage = onRead(parseTag(tag));
      if (signal.aborted) return;
      if (progressMessage) await NfcManager.setAlertMessageIOS(progressMessage);
      await sleep(POLLING_RESTART_DELAY_MS);
      await NfcManager.restartTechnologyRequestIOS();
    }
  } catch (error) {
    throw closeReason ?? error;
  } finally {
    NfcManager.setEventListener(NfcEvents.SessionClosed, null);
  }
}

/** Reads tags until `signal` aborts or iOS ends the session. Settles after the sheet has closed. */
export async function runIosSession(options: NfcContinuousScanOptions) {
  // Only the first cancel call waits for the sheet to close, so that is the one to await.
  let closing: Promise<void> | undefined;
  const closeSession = () => (closing ??= NfcManager.cancelTechnologyRequest());

  options.signal.addEventListener('abort', closeSession);
  try {
    await waitForFirstTag(options);
    await readTags(options);
  } finally {
    options.signal.removeEventListener('abort', closeSession);
    await closeSession();
  }
}
