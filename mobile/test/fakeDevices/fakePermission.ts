import type { Permission, PermissionStatus } from '@/device/types';

export interface FakePermission extends Permission {
  /** `promptResult` is the status after the user answers the system prompt. */
  setPermission(status: PermissionStatus, promptResult?: PermissionStatus): void;
}

export function createFakePermission(): FakePermission {
  let currentStatus: PermissionStatus = 'granted';
  let statusAfterPrompt: PermissionStatus = 'granted';
  return {
    getPermission: async () => currentStatus,
    async requestPermission() {
      if (currentStatus === 'requestable') currentStatus = statusAfterPrompt;
      return currentStatus;
    },
    setPermission(status, promptResult = 'granted') {
      currentStatus = status;
      statusAfterPrompt = promptResult;
    },
  };
}
