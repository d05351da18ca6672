import { useState } from 'react';

import { useErrorMessage } from '@/hooks/data';

/** Follows draft writes, which run without blocking the next answer, and keeps the last one's failure. */
export function useDraftWriteError() {
  const getErrorMessage = useErrorMessage();
  const [writeErrorMessage, setWriteErrorMessage] = useState<string | null>(null);

  function trackWrite(write: Promise<unknown>): void {
    write.then(
      () => setWriteErrorMessage(null),
      (error) => setWriteErrorMessage(getErrorMessage(error)),
    );
  }

  return { trackWrite, writeErrorMessage };
}
