import { useTranslation } from 'react-i18next';

import { StepIntro } from '@/components/auth/StepIntro';
import { ActionBar, Button, Header, Screen, TextField } from '@/components/ui';
import { useJoinCompanyForm } from '@/hooks/auth/useJoinCompanyForm';

export function JoinCompanyScreen() {
  const { t } = useTranslation('auth');
  const { control, submit, isSubmitting, errorMessage } = useJoinCompanyForm();
  return (
    <Screen
      header={<Header leading="close" title={t('joinCompany.title')} />}
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button
            label={t('joinCompany.submit')}
            icon="arrow-forward"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </ActionBar>
      }
    >
      <StepIntro title={t('joinCompany.heading')} message={t('joinCompany.message')} />
      <TextField
        control={control}
        name="inviteCode"
        label={t('joinCompany.label')}
        placeholder={t('joinCompany.placeholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
