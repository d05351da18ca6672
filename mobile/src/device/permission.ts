import type { Permission, PermissionStatus } from './types';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

/** Ignores `status`: a fresh Android install can report `denied` and still show the prompt. */
function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export function createPermission(
  getResponse: () => Promise<PermissionResponse>,
  showPrompt: () => Promise<PermissionResponse>,
): Permission {
  const getPermission = async () => toPermissionStatus(await getResponse());
  return {
    getPermission,
    async requestPermission() {
      const status = await getPermission();
      return status === 'requestable' ? toPermissionStatus(await showPrompt()) : status;
    },
  };
}
