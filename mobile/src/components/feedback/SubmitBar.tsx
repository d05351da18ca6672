import type { ReactNode } from 'react';

import { ActionBar, Button, type IconName } from '@/components/ui';

import type { useFormSubmit } from './useAction';

export type Submission = ReturnType<typeof useFormSubmit>;

interface SubmitBarProps {
  label: string;
  icon?: IconName;
  submission: Submission;
  disabled?: boolean;
  caption?: string;
  secondary?: ReactNode;
}

/** The action bar of a form: its submit button, under the message of a failed save. */
export function SubmitBar(props: SubmitBarProps) {
  const { label, icon = 'checkmark', submission, disabled, caption, secondary } = props;
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <ActionBar errorMessage={errorMessage} caption={caption} secondary={secondary}>
      <Button
        label={label}
        icon={icon}
        disabled={disabled}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </ActionBar>
  );
}
