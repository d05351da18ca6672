import type { ClassConstructor } from 'class-transformer';
import { useState } from 'react';
import { useForm, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TargetType } from '@/api/types';
import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useEnqueue, useToday } from '@/hooks/data';
import { useTagBinding } from '@/hooks/scan/useTagBinding';
import { createFormResolver } from '@/lib/forms/formRules';
import type { MutationInput } from '@/sync/enqueue';
import { pickChangedFields } from '@/sync/reducers/recordWrites';

interface TargetFormOptions<Form, Payload> {
  targetType: TargetType;
  /** The record as it was when the form opened; undefined for a new one. */
  record: { id: string; version: number; tagUid: string | null } | undefined;
  formClass: ClassConstructor<Form>;
  defaultValues: Form & DefaultValues<Form>;
  toPayload: (values: Form) => Payload;
  buildCreate: (input: { recordId: string; payload: Payload }) => MutationInput | MutationInput[];
  /** Its `payload` holds only the fields that the user changed. */
  buildUpdate: (input: {
    recordId: string;
    baseVersion: number;
    payload: Partial<Payload>;
  }) => MutationInput;
  /** Runs after validation; false keeps the form open and saves nothing. */
  confirmSave?: (values: Form) => Promise<boolean>;
  onSaved: (recordId: string) => void;
}

/** The state of an equipment form. The fields and the tag are saved together or not at all. */
export function useTargetForm<Form extends { tagUid: string | null }, Payload extends object>(
  options: TargetFormOptions<Form, Payload>,
) {
  const { targetType, record, formClass, defaultValues, toPayload, onSaved } = options;
  const { t } = useTranslation();
  const { uuidGenerator } = useDeviceAdapters();
  const today = useToday();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const [recordId] = useState(() => record?.id ?? uuidGenerator.createUuid());
  const tagBinding = useTagBinding(targetType, recordId, record?.tagUid ?? null);
  const form = useForm<Form>({ defaultValues, resolver: createFormResolver(formClass, today) });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  function listFieldMutations(payload: Payload): MutationInput[] {
    if (!record) return [options.buildCreate({ recordId, payload })].flat();
    const changes = pickChangedFields(toPayload(defaultValues), payload);
    if (Object.keys(changes).length === 0) return [];
    return [options.buildUpdate({ recordId, baseVersion: record.version, payload: changes })];
  }

  const submission = useFormSubmit(form, async (values) => {
    if (options.confirmSave && !(await options.confirmSave(values))) return;
    const mutations = [
      ...listFieldMutations(toPayload(values)),
      ...tagBinding.listMutations(values.tagUid),
    ];
    if (mutations.length > 0) await enqueue(mutations);
    releaseGuard();
    showToast(t('saved'));
    onSaved(recordId);
  });

  return { form, tagBinding, submission };
}
