import { useTranslation } from 'react-i18next';

import { CompanyFields } from '@/components/company/CompanyFields';
import { FormScreen } from '@/components/feedback/FormScreen';
import { Text } from '@/components/ui';
import { useCreateCompanyForm } from '@/hooks/auth/useCreateCompanyForm';

export function CreateCompanyScreen() {
  const { t } = useTranslation('auth');
  const { control, submission } = useCreateCompanyForm();
  return (
    <FormScreen
      title={t('createCompany.title')}
      submitLabel={t('createCompany.submit')}
      submission={submission}
    >
      <Text color="secondary" className="pb-2">
        {t('createCompany.description')}
      </Text>
      <CompanyFields control={control} />
    </FormScreen>
  );
}
