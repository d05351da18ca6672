import type { ReactNode } from 'react';

import { Sheet, useConfirmDiscard } from '@/components/ui';

import { SubmitBar, type Submission } from './SubmitBar';

interface FormSheetProps {
  title: string;
  label?: string;
  submitLabel: string;
  submission: Submission;
  /** Makes closing ask first. */
  hasChanges: boolean;
  secondary?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Mounting opens it. */
export function FormSheet(props: FormSheetProps) {
  const { submitLabel, submission, hasChanges, secondary, onClose, ...sheetProps } = props;
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      footer={<SubmitBar label={submitLabel} submission={submission} secondary={secondary} />}
      {...sheetProps}
    />
  );
}
