import { ApiError } from '@/api/ApiError';
import type { AppLifecycle, Connectivity, Unsubscribe } from '@/device/types';
import type { SyncTaskName, SyncStatusStore } from '@/store/syncStatus.store';

import { getErrorCode } from './errorCode';
import { createSyncLoop, type SyncLoop } from './syncLoop';

const POLL_INTERVAL_MS = 60_000;

/** The screen that follows a save is rendered before the request is built and its answer is stored. */
export const SEND_DELAY_MS = 200;

export interface SchedulerTasks extends Record<SyncTaskName | 'prefetch', () => Promise<void>> {
  /** Makes the next pull cover every company. */
  markAllCompaniesStale(): void;
  /** Runs at start, on foreground and on reconnect. */
  resume(): Promise<void>;
}

export interface Scheduler {
  /** Turns on the triggers: writes, foreground, reconnect, the poll and retries. */
  start(): void;
  stop(): void;
  /** Runs the task soon, if the scheduler is started. */
  requestRun(name: SyncTaskName | 'prefetch'): void;
  /** Pushes and uploads soon, if the scheduler is started. */
  requestSend(): void;
  /** Calls `requestSend` after `SEND_DELAY_MS`, or at once in the background, where Android runs no timers. */
  scheduleSend(): void;
  /** Pushes, then pulls every company. Never rejects: failures show in the status store. */
  syncRecords(): Promise<void>;
  /** Uploads, and downloads attached documents. Never rejects. */
  syncFiles(): Promise<void>;
}

interface SchedulerOptions {
  tasks: SchedulerTasks;
  statusStore: SyncStatusStore;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  reportError(error: unknown): void;
}

/** Decides when each task runs. The tasks fail and back off independently. */
export function createScheduler({
  tasks,
  statusStore,
  connectivity,
  appLifecycle,
  reportError,
}: SchedulerOptions): Scheduler {
  let unsubscribes: Unsubscribe[] | undefined;
  let sendTimer: ReturnType<typeof setTimeout> | undefined;

  function createTaskLoop(name: SyncTaskName): SyncLoop {
    return createSyncLoop(async () => {
      const errorCode = await tasks[name]().then(
        () => undefined,
        (error: unknown) => {
          reportError(error);
          if (error instanceof ApiError)
            statusStore.setState({ isOffline: error.kind === 'network' });
          return getErrorCode(error);
        },
      );
      statusStore.setState(({ errorCodes }) => ({
        errorCodes: { ...errorCodes, [name]: errorCode },
      }));
      return errorCode === undefined;
    });
  }

  const loops = {
    push: createTaskLoop('push'),
    upload: createTaskLoop('upload'),
    pull: createTaskLoop('pull'),
    // Every pull asks for it again, so it needs no retries of its own.
    prefetch: createSyncLoop(() =>
      tasks
        .prefetch()
        .catch(reportError)
        .then(() => true),
    ),
  };
  const retryingLoops = [loops.push, loops.upload, loops.pull];

  function cancelSendTimer(): void {
    clearTimeout(sendTimer);
    sendTimer = undefined;
  }

  function requestRun(name: keyof typeof loops): void {
    if (unsubscribes) void loops[name].run();
  }

  function requestSend(): void {
    cancelSendTimer();
    requestRun('push');
    requestRun('upload');
  }

  function resume(): void {
    tasks.markAllCompaniesStale();
    for (const loop of retryingLoops) void loop.run();
    tasks.resume().catch(reportError);
  }

  function poll(): void {
    if (!appLifecycle.isForeground()) return;
    tasks.markAllCompaniesStale();
    for (const loop of retryingLoops) loop.runUnlessBackingOff();
  }

  return {
    start() {
      const pollTimer = setInterval(poll, POLL_INTERVAL_MS);
      unsubscribes = [
        () => clearInterval(pollTimer),
        cancelSendTimer,
        appLifecycle.subscribe((isForeground) => {
          if (isForeground) resume();
          else if (sendTimer !== undefined) requestSend();
        }),
        connectivity.subscribe((isOnline) => {
          statusStore.setState({ isOffline: !isOnline });
          if (isOnline) resume();
        }),
      ];
      for (const loop of retryingLoops) loop.setRetryEnabled(true);
      resume();
    },
    stop() {
      for (const unsubscribe of unsubscribes ?? []) unsubscribe();
      unsubscribes = undefined;
      for (const loop of retryingLoops) loop.setRetryEnabled(false);
    },
    requestRun,
    requestSend,
    scheduleSend() {
      if (!unsubscribes) return;
      if (appLifecycle.isForeground()) sendTimer ??= setTimeout(requestSend, SEND_DELAY_MS);
      else requestSend();
    },
    async syncRecords() {
      await loops.push.run();
      tasks.markAllCompaniesStale();
      await loops.pull.run();
    },
    async syncFiles() {
      await Promise.all([loops.upload.run(), loops.prefetch.run()]);
    },
  };
}
