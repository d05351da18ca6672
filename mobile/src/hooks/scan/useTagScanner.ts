import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { NfcScanResult, NfcTagRead } from '@/device/types';

import { useNfcAvailability } from './useNfcAvailability';

/** The latest outcome, or `waiting` before the first. */
export type TagScannerStatus = NfcScanResult['outcome'] | 'waiting';

export interface TagScanner {
  status: TagScannerStatus;
  /** The reader is listening, which it may still be after a failed read. */
  isScanning: boolean;
  restart(): void;
}

interface TagScannerOptions {
  /** Must be false while the user needs the screen, which the iOS system sheet covers. */
  isActive: boolean;
  /** Reads tag after tag, repeats included. Otherwise it stops after one, until it is restarted. */
  isContinuous?: boolean;
  /** The text of the iOS system sheet. A string that `onTag` returns replaces it. */
  promptMessage?: string;
  onTag(tagUid: string): string | void;
}

type ScanState = Omit<TagScanner, 'restart'>;

const INITIAL_STATE: ScanState = { status: 'waiting', isScanning: true };
/** A broken reader fails at once every time, so a single scan does not retry for ever. */
const MAX_READ_ATTEMPTS = 5;

function isRead(result: NfcScanResult): result is NfcTagRead {
  return ['tag', 'randomUid', 'readFailed'].includes(result.outcome);
}

/** Runs the NFC reader while `isActive`, and starts it again when NFC is turned on. */
export function useTagScanner({
  isActive,
  isContinuous = false,
  promptMessage,
  onTag,
}: TagScannerOptions): TagScanner {
  const { t } = useTranslation('scan');
  const { nfcReader, haptics } = useDeviceAdapters();
  const availability = useNfcAvailability();
  const [state, setState] = useState(INITIAL_STATE);
  const [restartCount, setRestartCount] = useState(0);
  const isEnabled = isActive && availability === 'available';

  const getPromptMessage = useEffectEvent(() => promptMessage ?? t('nfc.waiting.title'));
  const handleRead = useEffectEvent((read: NfcTagRead) => {
    setState({ status: read.outcome, isScanning: true });
    if (read.outcome === 'tag') return onTag(read.tagUid);
    haptics.play('error');
    return t(`nfc.${read.outcome}.title`);
  });

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const options = { promptMessage: getPromptMessage(), signal: controller.signal };

    async function scanOneTag(attempt: number): Promise<NfcScanResult> {
      const result = await nfcReader.scanTag(options);
      if (controller.signal.aborted || !isRead(result)) return result;
      handleRead(result);
      // Reopening the system sheet would hide the explanation of the failure.
      const shouldRetry =
        result.outcome !== 'tag' && !nfcReader.hasSystemPrompt && attempt < MAX_READ_ATTEMPTS;
      return shouldRetry ? scanOneTag(attempt + 1) : result;
    }

    const scan = isContinuous
      ? nfcReader.scanTags({ ...options, onRead: (read) => handleRead(read) })
      : scanOneTag(1);
    void scan.then(({ outcome }) => {
      if (!controller.signal.aborted) setState({ status: outcome, isScanning: false });
    });
    return () => {
      controller.abort();
      setState(INITIAL_STATE);
    };
  }, [nfcReader, isEnabled, isContinuous, restartCount]);

  return {
    status: availability && availability !== 'available' ? availability : state.status,
    isScanning: isEnabled && state.isScanning,
    restart: () => setRestartCount((count) => count + 1),
  };
}
