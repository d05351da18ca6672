import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useUser } from '@/hooks/data';
import { getTemporaryDirectory } from '@/sync/files/localFiles';

/** Returns a function that gives a new `FileStore` path, whose file lasts until the app starts again. */
export function useTemporaryPath() {
  const { uuidGenerator } = useDeviceAdapters();
  const user = useUser();
  return function createTemporaryPath(extension: string): string {
    return `${getTemporaryDirectory(user.id)}/${uuidGenerator.createUuid()}.${extension}`;
  };
}
