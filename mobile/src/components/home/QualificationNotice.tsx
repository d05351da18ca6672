import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useUser } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { countDaysBetween } from '@/lib/calendarDate';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Shows from the user's reminder days before the qualification expires. */
export function QualificationNotice() {
  const { t } = useTranslation('home');
  const { today, formatDate } = useFormats();
  const navigation = useRootNavigation();
  const { qualificationExpiresOn: expiresOn, reminderDays } = useUser();
  if (!expiresOn || countDaysBetween(today, expiresOn) > reminderDays) return null;
  const isExpired = today > expiresOn;
  return (
    <Notice
      tone={isExpired ? 'danger' : 'warning'}
      icon="ribbon-outline"
      title={t(isExpired ? 'qualification.expired' : 'qualification.expiring', {
        date: formatDate(expiresOn, 'medium'),
      })}
      message={t('qualification.message')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}
