import { useEffect, useState } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { NfcAvailability } from '@/device/types';

/** Undefined until the phone has answered. */
export function useNfcAvailability(): NfcAvailability | undefined {
  const { nfcReader } = useDeviceAdapters();
  const [availability, setAvailability] = useState<NfcAvailability>();
  useEffect(() => {
    void nfcReader.getAvailability().then(setAvailability);
    return nfcReader.subscribeToAvailability(setAvailability);
  }, [nfcReader]);
  return availability;
}
