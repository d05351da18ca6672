import { useTranslation } from 'react-i18next';

import { StepIntro } from '@/components/auth/StepIntro';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { Header, Screen, TextField } from '@/components/ui';
import { useJoinCompanyForm } from '@/hooks/auth/useJoinCompanyForm';

export function JoinCompanyScreen() {
  const { t } = useTranslation('auth');
  const { control, submission } = useJoinCompanyForm();
  return (
    <Screen
      header={<Header leading="close" title={t('joinCompany.title')} />}
      footer={
        <SubmitBar label={t('joinCompany.submit')} icon="arrow-forward" submission={submission} />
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
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
