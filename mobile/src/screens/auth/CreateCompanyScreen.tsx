import { useTranslation } from 'react-i18next';

import { CompanyFields } from '@/components/company/CompanyFields';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { Header, Screen, Text } from '@/components/ui';
import { useCreateCompanyForm } from '@/hooks/auth/useCreateCompanyForm';

export function CreateCompanyScreen() {
  const { t } = useTranslation('auth');
  const { control, ...submission } = useCreateCompanyForm();
  return (
    <Screen
      header={<Header leading="close" title={t('createCompany.title')} />}
      footer={
        <SubmitBar label={t('createCompany.submit')} icon="checkmark" submission={submission} />
      }
    >
      <Text color="secondary" className="pb-2">
        {t('createCompany.description')}
      </Text>
      <CompanyFields control={control} />
    </Screen>
  );
}
