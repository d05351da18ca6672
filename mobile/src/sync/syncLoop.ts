const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Capped exponential backoff; `jitter` (0 to 1) picks a point in the upper half of the range. */
export function computeRetryDelayMs(failureCount: number, jitter: number): number {
  const upperBoundMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (upperBoundMs * (1 + jitter)) / 2;
}

export interface SyncLoop {
  /** Resolves, and never rejects, after a run that began after this call has ended. */
  run(): Promise<void>;
  /** Like `run`, but does nothing while a retry is scheduled. */
  runUnlessBackingOff(): void;
  /** While enabled, a failed run schedules a retry. */
  setRetryEnabled(isEnabled: boolean): void;
}

/** Runs `task` one at a time; calls made during a run share one further run. `task` returns false on failure. */
export function createSyncLoop(task: () => Promise<boolean>): SyncLoop {
  let currentRun: Promise<void> = Promise.resolve();
  let nextRun: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRetryEnabled = false;
  let failureCount = 0;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  async function executeTask(): Promise<void> {
    nextRun = undefined;
    cancelRetry();
    failureCount = (await task()) ? 0 : failureCount + 1;
    if (failureCount > 0 && isRetryEnabled) {
      retryTimer = setTimeout(run, computeRetryDelayMs(failureCount, Math.random()));
    }
  }

  function run(): Promise<void> {
    nextRun ??= currentRun.then(executeTask);
    currentRun = nextRun;
    return nextRun;
  }

  return {
    run,
    runUnlessBackingOff() {
      if (retryTimer === undefined) void run();
    },
    setRetryEnabled(isEnabled) {
      isRetryEnabled = isEnabled;
      if (!isEnabled) cancelRetry();
    },
  };
}
