import type { CrashReporter } from '@/device/types';

export interface FakeCrashReporter extends CrashReporter {
  recordedErrors: unknown[];
  getUserId(): string | null;
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const recordedErrors: unknown[] = [];
  let currentUserId: string | null = null;
  return {
    recordedErrors,
    recordError: (error) => recordedErrors.push(error),
    getUserId: () => currentUserId,
    setUserId(userId) {
      currentUserId = userId;
    },
  };
}
