import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/components/feedback/useAction';
import { ActionBar, Button, Sheet, Text, TextField, useConfirmDiscard } from '@/components/ui';
import { MAX_NOTE_LENGTH } from '@/lib/fieldRules';
import { createFormResolver } from '@/lib/forms/formRules';
import { ReasonForm } from '@/lib/inspection/reasonForm';

interface ReasonSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  initialReason?: string;
  /** A rejection is shown in the sheet, which stays open. */
  onSubmit: (reason: string) => Promise<unknown> | void;
  onClose: () => void;
}

/** Asks for the reason of a serious decision. Mounting opens it. */
export function ReasonSheet(props: ReasonSheetProps) {
  const { title, message, confirmLabel, initialReason = '', onSubmit, onClose } = props;
  const { t } = useTranslation('inspection');
  const confirmDiscard = useConfirmDiscard();
  const form = useForm<ReasonForm>({
    defaultValues: { reason: initialReason },
    resolver: createFormResolver(ReasonForm),
  });
  const { isDirty } = form.formState;
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async ({ reason }) => {
    await onSubmit(reason.trim());
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={requestClose}
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button variant="danger" label={confirmLabel} isLoading={isSubmitting} onPress={submit} />
        </ActionBar>
      }
    >
      <Text color="secondary">{message}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('reasonLabel')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
