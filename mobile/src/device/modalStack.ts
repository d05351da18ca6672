import { createMutex } from '@/lib/mutex';

import type { ModalStack } from './types';

export function createModalStack(): ModalStack {
  const runExclusive = createMutex();
  let dismissFunctions: (() => Promise<void>)[] = [];

  return {
    register(dismiss) {
      dismissFunctions.push(dismiss);
      return () => {
        dismissFunctions = dismissFunctions.filter((other) => other !== dismiss);
      };
    },
    dismissStacked: () =>
      runExclusive(async () => {
        while (dismissFunctions.length > 1) await dismissFunctions.pop()?.();
      }),
  };
}
