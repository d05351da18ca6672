import { useTranslation } from 'react-i18next';

import { UnitField } from '@/components/equipment/UnitField';
import { FormScreen } from '@/components/feedback/FormScreen';
import { DateField, TextField } from '@/components/ui';
import { WorkerField } from '@/components/workers/WorkerField';
import { useChangeForm } from '@/hooks/sync/useChangeForm';
import { useChangeTextContext } from '@/hooks/sync/useChangeTextContext';
import { getFieldLabel } from '@/sync/changes/changeFields';
import { listEditableFields, type EditableField } from '@/sync/changes/changeForm';
import { describeChange } from '@/sync/changes/changeText';
import type { OutboxEntry } from '@/sync/outbox/types';

import { RejectionNotice } from './RejectionNotice';

const MULTILINE_FIELDS = ['note', 'notes', 'locationNote', 'address'];

/** Corrects a rejected change of the current company, and sends it again. */
export function ChangeEditor({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation('sync');
  const context = useChangeTextContext(entry.companyId);
  const { control, submission } = useChangeForm(entry);
  const { title, subject } = describeChange(context, entry);

  function renderField({ kind, name, isOptional }: EditableField) {
    const props = { control, isOptional, label: getFieldLabel(context, name) };
    switch (kind) {
      case 'text':
        return (
          <TextField
            key={name}
            name={name}
            multiline={MULTILINE_FIELDS.includes(name)}
            {...props}
          />
        );
      case 'date':
        return <DateField key={name} name={name} {...props} />;
      case 'unit':
        return <UnitField key={name} name={name} {...props} />;
      case 'worker':
        return <WorkerField key={name} name={name} {...props} />;
    }
  }

  return (
    <FormScreen
      label={title}
      title={subject}
      submitLabel={t('edit.submit')}
      submission={submission}
    >
      {entry.failure && <RejectionNotice companyId={entry.companyId} failure={entry.failure} />}
      {listEditableFields(entry.mutation).map(renderField)}
    </FormScreen>
  );
}
