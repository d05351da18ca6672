import type { DeviceAdapters } from '@/device/types';
import type { Language } from '@/i18n';
import { createMutex } from '@/lib/mutex';
import {
  planReminders,
  type ReminderCompany,
  type ReminderLog,
} from '@/lib/reminders/reminderPlan';
import { toReminder } from '@/lib/reminders/reminderText';
import { createUserStorage } from '@/sync/storage/userStorage';

const FORMAT_VERSION = 1;
const LOG_KEY = 'log';

interface RebuildOptions {
  companies: readonly ReminderCompany[];
  reminderDays: number;
  language: Language;
  /** Once aborted, the rebuild changes nothing: its input is stale, or the user has signed out. */
  signal: AbortSignal;
}

/** Derives the phone's pending notifications from one user's deadlines. */
export function createReminderService(devices: DeviceAdapters, userId: string) {
  const { clock, crashReporter, keyValueStore, reminderScheduler } = devices;
  const storage = createUserStorage(keyValueStore, userId).openNamespace<ReminderLog>(
    'reminders',
    FORMAT_VERSION,
  );
  const runExclusive = createMutex();
  let appliedPlanJson: string | undefined;

  /** An unreadable log costs one repeated reminder, which is better than none. */
  async function readLog(): Promise<ReminderLog> {
    return (await storage.read(LOG_KEY).catch(crashReporter.recordError)) ?? {};
  }

  async function rebuild({ companies, reminderDays, language, signal }: RebuildOptions) {
    const previousLog = await readLog();
    if (signal.aborted) return;
    const plan = planReminders(companies, { reminderDays, now: clock.now(), log: previousLog });
    const reminders = plan.reminders.map((planned) => toReminder(planned, language));
    const planJson = JSON.stringify([reminders, plan.log]);
    if (planJson === appliedPlanJson) return;

    appliedPlanJson = undefined;
    await reminderScheduler.replaceReminders(reminders);
    if (signal.aborted) return;
    await storage.write(LOG_KEY, plan.log);
    appliedPlanJson = planJson;
  }

  return {
    /** Rebuilds run one at a time. Never rejects; the next one repeats a rebuild that failed. */
    rebuildReminders: (options: RebuildOptions): Promise<void> =>
      runExclusive(() => rebuild(options)).catch(crashReporter.recordError),
  };
}
