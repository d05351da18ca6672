import { useTranslation } from 'react-i18next';

import { CompanyFields } from '@/components/company/CompanyFields';
import { ActionBar, Button, Header, Screen, Text } from '@/components/ui';
import { useCreateCompanyForm } from '@/hooks/auth/useCreateCompanyForm';

export function CreateCompanyScreen() {
  const { t } = useTranslation('auth');
  const { control, submit, isSubmitting, errorMessage } = useCreateCompanyForm();
  return (
    <Screen
      header={<Header leading="close" title={t('createCompany.title')} />}
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button
            label={t('createCompany.submit')}
            icon="checkmark"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </ActionBar>
      }
    >
      <Text color="secondary" className="pb-2">
        {t('createCompany.description')}
      </Text>
      <CompanyFields control={control} />
    </Screen>
  );
}
