import type * as Crashlytics from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './types';

/** Returns null in a build without Firebase files, where importing the package throws. */
function loadCrashlytics() {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import cannot be caught
    const api: typeof Crashlytics = require('@react-native-firebase/crashlytics');
    // The first call installs the handlers for uncaught errors and unhandled rejections.
    return { api, instance: api.getCrashlytics() };
  } catch {
    return null;
  }
}

/** Call it while the entry module loads: later, Metro reports a throwing `require` as fatal. */
export function createCrashReporter(): CrashReporter {
  const crashlytics = loadCrashlytics();
  return {
    recordError(error) {
      // Crashlytics ignores other values, and their content could be a record.
      const report = error instanceof Error ? error : new Error(`thrown ${typeof error}`);
      if (crashlytics) crashlytics.api.recordError(crashlytics.instance, report);
      else console.warn(report);
    },
    setUserId(userId) {
      void crashlytics?.api.setUserId(crashlytics.instance, userId ?? '');
    },
  };
}
