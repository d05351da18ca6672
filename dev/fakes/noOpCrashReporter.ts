import type { CrashReporter } from '@/device/types';

/** Sends nothing. Errors go to the console, where a developer or a browser test sees them. */
export const noOpCrashReporter: CrashReporter = {
  recordError: (error) => console.error(error),
  setUserId() {},
};
