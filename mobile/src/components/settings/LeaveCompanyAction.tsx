import { useTranslation } from 'react-i18next';

import { useLeaveCompany } from '@/hooks/settings/useLeaveCompany';

import { DestructiveAction } from './DestructiveAction';

export function LeaveCompanyAction() {
  const { t } = useTranslation('settings');
  const { confirmLeave, ...state } = useLeaveCompany();
  return (
    <DestructiveAction
      icon="exit-outline"
      title={t('leave.action')}
      onPress={confirmLeave}
      {...state}
    />
  );
}
