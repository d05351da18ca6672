import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { Button, Notice, Text, useToast } from '@/components/ui';
import { useCountdown } from '@/hooks/auth/useCountdown';
import { useRequestCode } from '@/hooks/auth/useRequestCode';

/** A new code voids the previous one, so that one first gets time to arrive. */
const RESEND_DELAY_SECONDS = 30;

export function ResendCode({ email, onSent }: { email: string; onSent: () => void }) {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const showToast = useToast();
  const { runAction, isRunning, errorMessage } = useAction();
  const { remainingSeconds, isFinished, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function resendCode(): Promise<void> {
    await requestCode(email);
    restartCountdown();
    showToast(t('code.resent'));
    onSent();
  }

  if (!isFinished)
    return <Text variant="secondary">{t('code.resendDelay', { seconds: remainingSeconds })}</Text>;
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="refresh"
        label={t('code.resend')}
        isLoading={isRunning}
        onPress={() => runAction(resendCode)}
        className="self-start"
      />
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}
