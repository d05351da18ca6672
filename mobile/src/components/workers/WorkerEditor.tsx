import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { UnitField } from '@/components/equipment/UnitField';
import { FormScreen } from '@/components/feedback/FormScreen';
import { SwitchField, TextField } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { useWorkerForm } from '@/hooks/workers/useWorkerForm';
import { findItemsByHolder } from '@/lib/lookups';

interface WorkerEditorProps {
  /** Undefined for a new worker. */
  worker: Worker | undefined;
  unitId: string | undefined;
}

export function WorkerEditor({ worker, unitId }: WorkerEditorProps) {
  const { t } = useTranslation(['workers', 'common']);
  const { form, submission } = useWorkerForm(worker, unitId);
  const { control } = form;
  const heldCount = useCompanyView(({ records }) =>
    worker ? findItemsByHolder(records, worker.id).length : 0,
  );
  return (
    <FormScreen title={t(worker ? 'form.editTitle' : 'form.newTitle')} submission={submission}>
      <TextField
        control={control}
        name="fullName"
        label={t('form.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!worker}
      />
      <TextField
        control={control}
        name="employeeCode"
        label={t('form.employeeCode')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <UnitField
        control={control}
        name="unitId"
        label={t('form.unit')}
        hint={heldCount > 0 ? t('form.moveHint', { count: heldCount }) : undefined}
      />
      <SwitchField
        control={control}
        name="active"
        label={t('form.active')}
        hint={t('form.activeHint')}
      />
    </FormScreen>
  );
}
