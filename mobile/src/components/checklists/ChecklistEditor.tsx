import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/feedback/SubmitBar';
import { Button, Header, Screen, Text, TextField } from '@/components/ui';
import { useChecklistForm } from '@/hooks/checklists/useChecklistForm';

import { PointsField } from './PointsField';

interface ChecklistEditorProps {
  title: string;
  /** Empty for a new category. */
  category: string;
}

export function ChecklistEditor({ title, category }: ChecklistEditorProps) {
  const { t } = useTranslation(['compliance', 'common']);
  const { form, isBuiltIn, submission, deleteChecklist } = useChecklistForm(category);
  return (
    <Screen
      header={<Header leading="close" label={t('editor.label')} title={title} />}
      footer={
        <SubmitBar label={t('common:actions.save')} icon="checkmark" submission={submission} />
      }
    >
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
    </Screen>
  );
}
