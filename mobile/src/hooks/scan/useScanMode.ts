import { useState } from 'react';

import { useNfcAvailability } from './useNfcAvailability';

export const SCAN_MODES = ['nfc', 'camera', 'serial'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

/** Without `initialMode`, it starts on NFC, or on the serial search when the phone has no NFC. */
export function useScanMode(initialMode?: ScanMode) {
  const [chosenMode, setMode] = useState(initialMode);
  const isNfcUnsupported = useNfcAvailability() === 'unsupported';
  const mode: ScanMode = chosenMode ?? (isNfcUnsupported ? 'serial' : 'nfc');
  return { mode, setMode, isNfcUnsupported };
}
