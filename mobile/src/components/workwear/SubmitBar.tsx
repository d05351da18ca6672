import type { ReactNode } from 'react';

import type { useFormSubmit } from '@/components/feedback/useAction';
import { ActionBar, Button } from '@/components/ui';

export type Submission = ReturnType<typeof useFormSubmit>;

interface SubmitBarProps {
  label: string;
  submission: Submission;
  caption?: string;
  disabled?: boolean;
  secondary?: ReactNode;
}

export function SubmitBar({ label, submission, disabled, ...barProps }: SubmitBarProps) {
  return (
    <ActionBar errorMessage={submission.errorMessage} {...barProps}>
      <Button
        label={label}
        icon="checkmark"
        disabled={disabled}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </ActionBar>
  );
}
