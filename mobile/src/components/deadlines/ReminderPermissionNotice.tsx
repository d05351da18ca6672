import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { Notice } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useReminderPermission } from '@/hooks/reminders/ReminderProvider';

/** Says that reminders are off, and turns them on. The system prompt appears only from here. */
export function ReminderPermissionNotice() {
  const { t } = useTranslation(['deadlines', 'common']);
  const { appSettings } = useDeviceAdapters();
  const { status, requestPermission } = useReminderPermission();
  const { runAction, errorMessage } = useAction();
  if (status === undefined || status === 'granted') return null;
  const action =
    status === 'requestable'
      ? { label: t('permission.turnOn'), onPress: () => runAction(requestPermission) }
      : { label: t('common:actions.openSettings'), onPress: () => runAction(appSettings.open) };
  return (
    <Notice
      icon="notifications-off-outline"
      title={t(`permission.${status}.title`)}
      message={errorMessage ?? t(`permission.${status}.message`)}
      action={action}
    />
  );
}
