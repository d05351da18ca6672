import type { Reminder } from './types';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_PENDING_REMINDER_COUNT = 60;

/** Returns the earliest reminders after `earliestTriggerAt` that the system will keep. */
export function selectPendingReminders(reminders: Reminder[], earliestTriggerAt: Date): Reminder[] {
  return reminders
    .filter((reminder) => reminder.triggerAt > earliestTriggerAt)
    .sort((left, right) => left.triggerAt.getTime() - right.triggerAt.getTime())
    .slice(0, MAX_PENDING_REMINDER_COUNT);
}
