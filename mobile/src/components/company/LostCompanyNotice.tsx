import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { LostCompanyContext } from '@/hooks/home/useLostCompany';

/** Says why the app left a company, so that its next item is not registered in another one. */
export function LostCompanyNotice() {
  const { t } = useTranslation('home');
  const company = useContext(LostCompanyContext);
  if (!company) return null;
  return (
    <Notice
      tone="warning"
      title={t('lostCompany.title', { company: company.name })}
      message={t('lostCompany.message')}
    />
  );
}
