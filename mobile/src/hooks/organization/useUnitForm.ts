import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useCompanyRecords, useEnqueue } from '@/hooks/data';
import { createFormResolver } from '@/lib/forms/formRules';
import {
  createUnitFormValues,
  isUnitNameInUse,
  toUnitFields,
  UnitForm,
} from '@/lib/organization/unitForm';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { MutationInput } from '@/sync/enqueue';
import { pickChangedFields } from '@/sync/reducers/recordWrites';

function listMutations(
  recordId: string,
  unit: Unit | undefined,
  values: UnitForm,
): MutationInput[] {
  const fields = toUnitFields(values);
  if (!unit) return [{ type: 'unit.create', recordId, payload: fields }];
  const payload = pickChangedFields(toUnitFields(unit), fields);
  if (Object.keys(payload).length === 0) return [];
  return [{ type: 'unit.update', recordId, baseVersion: unit.version, payload }];
}

/** Edits `unit` as it was when the form opened, or without one adds a unit under `parent`. */
export function useUnitForm(unit: Unit | undefined, parent: Unit | undefined) {
  const { t } = useTranslation('organization');
  const { uuidGenerator } = useDeviceAdapters();
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const [unitId] = useState(() => unit?.id ?? uuidGenerator.createUuid());
  const form = useForm({
    defaultValues: unit ? toUnitFields(unit) : createUnitFormValues(parent),
    resolver: createFormResolver(UnitForm),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async (values) => {
    if (isUnitNameInUse(records, unitId, values)) {
      form.setError('name', { message: 'organization:form.nameInUse' }, { shouldFocus: true });
      return;
    }
    const mutations = listMutations(unitId, unit, values);
    if (mutations.length > 0) await enqueue(mutations);
    releaseGuard();
    showToast(t(unit ? 'form.saved' : 'form.added'));
    navigation.goBack();
  });

  return { form, submission };
}
