import { useTranslation } from 'react-i18next';

import { CompanyFields } from '@/components/company/CompanyFields';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { Header, NoPermissionState, Screen, TextField } from '@/components/ui';
import { useRole } from '@/hooks/data';
import { useCompanyForm } from '@/hooks/settings/useCompanyForm';
import { canEditCompany } from '@/lib/permissions';

export function EditCompanyScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { control, submission } = useCompanyForm();
  const header = <Header leading="close" title={t('company.details')} />;
  if (!canEditCompany(useRole())) {
    return (
      <Screen header={header}>
        <NoPermissionState />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<SubmitBar label={t('common:actions.save')} submission={submission} />}
    >
      <CompanyFields control={control} />
      <TextField
        control={control}
        name="address"
        label={t('company.address')}
        hint={t('company.addressHint')}
        autoComplete="street-address"
        multiline
        isOptional
      />
    </Screen>
  );
}
