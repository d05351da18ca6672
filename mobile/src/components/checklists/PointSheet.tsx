import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/feedback/FormSheet';
import { useFormSubmit } from '@/components/feedback/useAction';
import { Button, TextField } from '@/components/ui';
import { PointForm } from '@/lib/checklistForm';
import { createFormResolver } from '@/lib/forms/formRules';

interface PointSheetProps {
  /** Undefined for a new point. */
  text: string | undefined;
  onSubmit: (text: string) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PointSheet({ text, onSubmit, onRemove, onClose }: PointSheetProps) {
  const { t } = useTranslation(['compliance', 'common']);
  const form = useForm({
    defaultValues: { text: text ?? '' },
    resolver: createFormResolver(PointForm),
  });
  const submission = useFormSubmit(form, async (values) => onSubmit(values.text));
  const isNew = text === undefined;
  return (
    <FormSheet
      title={t(isNew ? 'editor.addPoint' : 'editor.editPoint')}
      submitLabel={t('common:actions.done')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      secondary={
        !isNew && (
          <Button variant="secondary" label={t('common:actions.remove')} onPress={onRemove} />
        )
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('editor.pointText')}
        hint={t('editor.pointHint')}
        multiline
      />
    </FormSheet>
  );
}
