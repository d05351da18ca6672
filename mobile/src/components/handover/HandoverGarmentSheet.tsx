import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { FormSheet } from '@/components/feedback/FormSheet';
import { GarmentFields } from '@/components/workwear/GarmentFields';
import { useIssueForm } from '@/hooks/workwear/useIssueForm';
import type { GarmentChoice } from '@/lib/handover/handoverDraft';

interface HandoverGarmentSheetProps {
  worker: Worker;
  lines: readonly GarmentChoice[];
  /** The one of `lines` to edit. Without it the sheet adds a line. */
  editedLine: GarmentChoice | undefined;
  onSave: (choice: GarmentChoice) => void;
  onClose: () => void;
}

export function HandoverGarmentSheet(props: HandoverGarmentSheetProps) {
  const { worker, lines, editedLine, onSave, onClose } = props;
  const { t } = useTranslation(['handover', 'common']);
  const { form, submission } = useIssueForm({
    initialChoice: { ...editedLine, workerId: worker.id },
    reservations: lines.filter(({ stockId }) => stockId !== editedLine?.stockId),
    async save({ stockId, quantity }) {
      onSave({ stockId, quantity });
      onClose();
    },
  });
  return (
    <FormSheet
      label={worker.fullName}
      title={t(editedLine ? 'editWorkwear' : 'addWorkwear')}
      submitLabel={t(editedLine ? 'common:actions.save' : 'common:actions.add')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <GarmentFields form={form} />
    </FormSheet>
  );
}
