import { useTranslation } from 'react-i18next';

import { StepIntro } from '@/components/auth/StepIntro';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { Header, Screen, TextField } from '@/components/ui';
import { useEmailForm } from '@/hooks/auth/useEmailForm';

export function SignInEmailScreen() {
  const { t } = useTranslation('auth');
  const { control, submission } = useEmailForm();
  return (
    <Screen
      header={<Header title={t('email.header')} />}
      footer={<SubmitBar label={t('email.send')} icon="arrow-forward" submission={submission} />}
    >
      <StepIntro title={t('email.title')} message={t('email.message')} />
      <TextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
