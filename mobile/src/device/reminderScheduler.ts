import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import { createMutex } from '@/lib/mutex';

import { createPermission } from './permission';
import { selectPendingReminders } from './selectPendingReminders';
import type { Reminder, ReminderScheduler } from './types';

const CHANNEL_ID = 'deadlines';

/** iOS rejects a date that has passed by the time of the call. */
const MIN_LEAD_TIME_MS = 5000;

/** Android 13 shows no permission prompt until a channel exists. A repeat updates its name. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('device:reminderChannel.name'),
    description: i18n.t('device:reminderChannel.description'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function showPermissionPrompt() {
  await createChannel();
  return Notifications.requestPermissionsAsync();
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  // After sign-out, delivered reminders must not show the company to the next user.
  if (reminders.length === 0) return Notifications.dismissAllNotificationsAsync();

  await createChannel();
  const earliestTriggerAt = new Date(Date.now() + MIN_LEAD_TIME_MS);
  const pendingReminders = selectPendingReminders(reminders, earliestTriggerAt);
  for (const { id, title, body, triggerAt, companyId } of pendingReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { companyId } },
      // Without `type`, the notification fires immediately.
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

function subscribeToTaps(listener: (companyId: string) => void) {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would take it for the tap that launched the app.
    Notifications.clearLastNotificationResponse();
    const companyId = response.notification.request.content.data?.companyId;
    if (typeof companyId === 'string') listener(companyId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler nothing shows in the foreground, and Android hides a silent banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const withScheduleLock = createMutex();
  return {
    ...createPermission(Notifications.getPermissionsAsync, showPermissionPrompt),
    replaceReminders: (reminders) => withScheduleLock(() => replaceReminders(reminders)),
    subscribeToTaps,
  };
}
