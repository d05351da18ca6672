import { useState } from 'react';

import type { Tone } from '@/constants/tokens';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { HapticFeedback } from '@/device/types';

const HAPTICS_BY_TONE: Record<Tone, HapticFeedback> = {
  neutral: 'selection',
  success: 'success',
  warning: 'warning',
  danger: 'error',
};

/** The answer to the latest of a series of scans, as the props of a `Notice` and as a vibration. */
export function useScanFeedback() {
  const { haptics } = useDeviceAdapters();
  const [feedback, setFeedback] = useState<{ tone: Tone; message: string; isAnnounced: true }>();

  /** Returns `message`, for the iOS system sheet that covers the notice. */
  function showFeedback(tone: Tone, message: string): string {
    haptics.play(HAPTICS_BY_TONE[tone]);
    setFeedback({ tone, message, isAnnounced: true });
    return message;
  }

  return { feedback, showFeedback, clearFeedback: () => setFeedback(undefined) };
}
