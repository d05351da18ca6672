import { createObservableValue, type ObservableValue } from '@/device/observableValue';
import { selectPendingReminders } from '@/device/selectPendingReminders';
import type { Clock, Reminder, ReminderScheduler } from '@/device/types';

import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakeReminderScheduler extends ReminderScheduler, FakePermission {
  scheduledReminders: ObservableValue<Reminder[]>;
  tapReminder(reminderId: string): void;
}

export function createFakeReminderScheduler(clock: Clock): FakeReminderScheduler {
  const scheduledReminders = createObservableValue<Reminder[]>([]);
  const tapListeners = new Set<(companyId: string) => void>();
  return {
    ...createFakePermission(),
    scheduledReminders,
    async replaceReminders(reminders) {
      scheduledReminders.set(selectPendingReminders(reminders, clock.now()));
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapReminder(reminderId) {
      const reminder = scheduledReminders.get().find(({ id }) => id === reminderId);
      if (!reminder) throw new Error(`no reminder is scheduled with id ${reminderId}`);
      tapListeners.forEach((listener) => listener(reminder.companyId));
    },
  };
}
