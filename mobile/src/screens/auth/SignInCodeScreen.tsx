import { useTranslation } from 'react-i18next';

import { CodeField } from '@/components/auth/CodeField';
import { ResendCode } from '@/components/auth/ResendCode';
import { StepIntro } from '@/components/auth/StepIntro';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { Header, Screen } from '@/components/ui';
import { useCodeForm } from '@/hooks/auth/useCodeForm';
import type { RootScreenProps } from '@/navigation/types';

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>) {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const { form, submission } = useCodeForm(email);
  return (
    <Screen
      header={<Header title={t('email.header')} />}
      footer={<SubmitBar label={t('code.verify')} icon="arrow-forward" submission={submission} />}
    >
      <StepIntro title={t('code.title')} message={t('code.message', { email })} />
      <CodeField form={form} onComplete={submission.submit} />
      <ResendCode email={email} onSent={() => form.reset()} />
    </Screen>
  );
}
