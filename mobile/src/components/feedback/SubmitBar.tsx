import { ActionBar, Button, type IconName } from '@/components/ui';

import type { useFormSubmit } from './useAction';

interface SubmitBarProps {
  label: string;
  icon: IconName;
  submission: ReturnType<typeof useFormSubmit>;
}

/** The action bar of a form: its submit button, under the message of a failed save. */
export function SubmitBar({ label, icon, submission }: SubmitBarProps) {
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <ActionBar errorMessage={errorMessage}>
      <Button label={label} icon={icon} isLoading={isSubmitting} onPress={submit} />
    </ActionBar>
  );
}
