import { useTranslation } from 'react-i18next';

import { Avatar, LargeHeader, Touchable } from '@/components/ui';
import { useUser } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { getFirstName } from '@/lib/auth/profileForm';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function HomeHeader({ isFirstRun }: { isFirstRun: boolean }) {
  const { t } = useTranslation('home');
  const { today, formatDate } = useFormats();
  const navigation = useRootNavigation();
  const user = useUser();
  return (
    <LargeHeader
      label={formatDate(today, 'weekdayDayMonth')}
      title={t(isFirstRun ? 'welcome' : 'greeting', { name: getFirstName(user) })}
      actions={
        <Touchable
          accessibilityLabel={t('openSettings')}
          onPress={() => navigation.navigate('Settings')}
        >
          <Avatar name={user.name ?? user.email} variant="strong" />
        </Touchable>
      }
    />
  );
}
