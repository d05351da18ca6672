import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { NfcAvailability, NfcTagRead } from '@/device/types';

/** `idle`: the reader works but is not scanning; `start` makes it scan. */
export type TagListenerState = 'scanning' | 'idle' | 'disabled' | 'unsupported';

interface TagListenerOptions {
  promptMessage: string;
  /** False waits for `start`, which suits a screen that the system's scan sheet must not cover. */
  isStartedOnMount: boolean;
  onRead(read: NfcTagRead): void;
}

/** Reports every tag read while the screen has focus, until the scan ends or `stop` is called. */
export function useTagListener({ promptMessage, isStartedOnMount, onRead }: TagListenerOptions) {
  const { nfcReader } = useDeviceAdapters();
  const isFocused = useIsFocused();
  const [availability, setAvailability] = useState<NfcAvailability>('available');
  const [isStarted, setIsStarted] = useState(isStartedOnMount);
  const handleRead = useEffectEvent(onRead);
  const isScanning = isStarted && isFocused && availability === 'available';

  useEffect(() => nfcReader.subscribeToAvailability(setAvailability), [nfcReader]);
  useEffect(() => void nfcReader.getAvailability().then(setAvailability), [nfcReader]);

  useEffect(() => {
    if (!isScanning) return;
    const controller = new AbortController();
    const { signal } = controller;
    void nfcReader
      .scanTags({ promptMessage, signal, onRead: (read) => handleRead(read) })
      .then(({ outcome }) => {
        if (signal.aborted) return;
        if (outcome === 'disabled' || outcome === 'unsupported') setAvailability(outcome);
        else setIsStarted(false);
      });
    return () => controller.abort();
  }, [isScanning, nfcReader, promptMessage]);

  const readerState: TagListenerState = isStarted ? 'scanning' : 'idle';
  return {
    state: availability === 'available' ? readerState : availability,
    start: () => setIsStarted(true),
    stop: () => setIsStarted(false),
  };
}
