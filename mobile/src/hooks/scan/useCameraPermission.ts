import { useEffect, useState } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { PermissionStatus } from '@/device/types';

/** Asks on mount, and checks again on return from the system settings. `status` is undefined meanwhile. */
export function useCameraPermission() {
  const { camera, appLifecycle } = useDeviceAdapters();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    void camera.requestPermission().then(setStatus);
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) void camera.getPermission().then(setStatus);
    });
  }, [camera, appLifecycle]);

  return { status, requestPermission: () => camera.requestPermission().then(setStatus) };
}
