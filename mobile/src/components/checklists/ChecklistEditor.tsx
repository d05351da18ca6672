import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/feedback/FormScreen';
import { Button, Text, TextField } from '@/components/ui';
import { useChecklistForm } from '@/hooks/checklists/useChecklistForm';

import { PointsField } from './PointsField';

interface ChecklistEditorProps {
  title: string;
  /** Empty for a new category. */
  category: string;
}

export function ChecklistEditor({ title, category }: ChecklistEditorProps) {
  const { t } = useTranslation('compliance');
  const { form, isBuiltIn, submission, deleteChecklist } = useChecklistForm(category);
  return (
    <FormScreen label={t('editor.label')} title={title} submission={submission}>
      {!category && (
        <TextField
          control={form.control}
          name="category"
          label={t('editor.name')}
          hint={t('editor.nameHint')}
        />
      )}
      <PointsField control={form.control} category={category} />
      {deleteChecklist && (
        <Button
          variant="secondary"
          icon={isBuiltIn ? 'refresh' : 'trash-outline'}
          label={t(isBuiltIn ? 'editor.restore.action' : 'editor.delete.action')}
          onPress={deleteChecklist}
        />
      )}
      <Text variant="caption">{t('editor.keepsReports')}</Text>
    </FormScreen>
  );
}
