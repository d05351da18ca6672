import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useCompanyRecords, useEnqueue } from '@/hooks/data';
import { createFormResolver } from '@/lib/forms/formRules';
import {
  isEmployeeCodeInUse,
  toWorkerFields,
  toWorkerFormValues,
  WorkerForm,
} from '@/lib/workers/workerForm';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { pickChangedFields } from '@/sync/reducers/recordWrites';

import { useConfirmDeactivation } from './useConfirmDeactivation';

/** Edits `worker` as it was when the form opened, or without one adds a worker to `unitId`. */
export function useWorkerForm(worker: Worker | undefined, unitId: string | undefined) {
  const { t } = useTranslation('workers');
  const { uuidGenerator } = useDeviceAdapters();
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const confirmDeactivation = useConfirmDeactivation({ offersLeaver: false });
  const [newWorkerId] = useState(() => uuidGenerator.createUuid());
  const form = useForm({
    defaultValues: toWorkerFormValues(worker ?? { unitId }),
    resolver: createFormResolver(WorkerForm),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  async function createWorker(values: WorkerForm) {
    const payload = toWorkerFields(values);
    await enqueue({ type: 'worker.create', recordId: newWorkerId, payload });
    releaseGuard();
    showToast(t('form.added'));
    navigation.replace('WorkerDetail', { workerId: newWorkerId });
  }

  async function updateWorker(original: Worker, values: WorkerForm) {
    const payload = pickChangedFields(original, toWorkerFields(values));
    if (payload.active === false && (await confirmDeactivation(original)) !== 'deactivate') return;
    if (Object.keys(payload).length > 0) {
      const { id, version } = original;
      await enqueue({ type: 'worker.update', recordId: id, baseVersion: version, payload });
    }
    releaseGuard();
    showToast(t('form.saved'));
    navigation.goBack();
  }

  const submission = useFormSubmit(form, async (values) => {
    // Two offline phones can save the same code, and those workers must stay editable.
    const isCodeChanged = values.employeeCode !== worker?.employeeCode;
    if (
      isCodeChanged &&
      isEmployeeCodeInUse(records, worker?.id ?? newWorkerId, values.employeeCode)
    ) {
      form.setError('employeeCode', { message: 'workers:form.codeInUse' }, { shouldFocus: true });
      return;
    }
    await (worker ? updateWorker(worker, values) : createWorker(values));
  });

  return { form, submission };
}
