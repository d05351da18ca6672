import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components/ui';

import { SubmitBar, type Submission } from './SubmitBar';

interface FormScreenProps {
  title: string;
  label?: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  submission: Submission;
  children: ReactNode;
}

/** The frame of a record's form: its header, its fields and Save. */
export function FormScreen({ title, label, submitLabel, submission, children }: FormScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header leading="close" label={label} title={title} />}
      footer={<SubmitBar label={submitLabel ?? t('actions.save')} submission={submission} />}
    >
      {children}
    </Screen>
  );
}
