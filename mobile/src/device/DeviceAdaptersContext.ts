import { createContext, useContext } from 'react';

import type { DeviceAdapters } from './types';

export const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export function useDeviceAdapters(): DeviceAdapters {
  const deviceAdapters = useContext(DeviceAdaptersContext);
  if (!deviceAdapters) {
    throw new Error('useDeviceAdapters must be called inside DeviceAdaptersContext');
  }
  return deviceAdapters;
}
