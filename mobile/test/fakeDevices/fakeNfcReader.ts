import { createObservableValue, type ObservableValue } from '@/device/observableValue';
import type {
  NfcAvailability,
  NfcContinuousScanOptions,
  NfcReader,
  NfcScanEnd,
  NfcScanResult,
  NfcTagRead,
} from '@/device/types';

export interface FakeNfcReader extends NfcReader {
  /** True while a scan is waiting for a tag. */
  isScanning: ObservableValue<boolean>;
  setAvailability(availability: NfcAvailability): void;
  /** `tapTag`, `failRead` and `endScan` throw if no scan is running. */
  tapTag(tagUid: string): void;
  failRead(outcome: 'randomUid' | 'readFailed'): void;
  endScan(outcome: NfcScanEnd['outcome']): void;
  getOpenSettingsCallCount(): number;
}

interface Scan {
  onRead(read: NfcTagRead): void;
  end(outcome: NfcScanEnd['outcome']): void;
}

export function createFakeNfcReader({ hasSystemPrompt = false } = {}): FakeNfcReader {
  const availability = createObservableValue<NfcAvailability>('available');
  const isScanning = createObservableValue(false);
  let activeScan: Scan | null = null;
  let openSettingsCallCount = 0;

  function setActiveScan(scan: Scan | null): void {
    activeScan = scan;
    isScanning.set(scan !== null);
  }

  function getActiveScan(): Scan {
    if (!activeScan) throw new Error('no NFC scan is running');
    return activeScan;
  }

  async function scanTags({ signal, onRead }: NfcContinuousScanOptions): Promise<NfcScanEnd> {
    activeScan?.end('cancelled');
    const currentAvailability = availability.get();
    if (signal.aborted) return { outcome: 'cancelled' };
    if (currentAvailability !== 'available') return { outcome: currentAvailability };

    return new Promise((resolve) => {
      const cancelScan = () => endScan('cancelled');
      function endScan(outcome: NfcScanEnd['outcome']): void {
        signal.removeEventListener('abort', cancelScan);
        setActiveScan(null);
        resolve({ outcome });
      }
      signal.addEventListener('abort', cancelScan);
      setActiveScan({ onRead, end: endScan });
    });
  }

  return {
    hasSystemPrompt,
    isScanning,
    getAvailability: async () => availability.get(),
    subscribeToAvailability: availability.subscribe,
    scanTags,
    scanTag: (options) =>
      new Promise<NfcScanResult>((resolve) => {
        const onRead = (read: NfcTagRead) => {
          resolve(read);
          getActiveScan().end('cancelled');
        };
        void scanTags({ ...options, onRead }).then(resolve);
      }),
    async openSettings() {
      openSettingsCallCount += 1;
    },
    setAvailability(newAvailability) {
      if (newAvailability !== 'available') activeScan?.end(newAvailability);
      availability.set(newAvailability);
    },
    tapTag: (tagUid) => getActiveScan().onRead({ outcome: 'tag', tagUid }),
    failRead: (outcome) => getActiveScan().onRead({ outcome }),
    endScan: (outcome) => getActiveScan().end(outcome),
    getOpenSettingsCallCount: () => openSettingsCallCount,
  };
}
