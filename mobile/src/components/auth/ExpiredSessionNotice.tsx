import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useExpiredEmail } from '@/hooks/auth/useExpiredEmail';

export function ExpiredSessionNotice() {
  const { t } = useTranslation('auth');
  const email = useExpiredEmail();
  if (!email) return null;
  return (
    <Notice tone="warning" title={t('expired.title')} message={t('expired.message', { email })} />
  );
}
