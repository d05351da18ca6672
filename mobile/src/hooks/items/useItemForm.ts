import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard, useToast } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useIntervalRule } from '@/hooks/compliance/useIntervalRule';
import { useEnqueue, useToday } from '@/hooks/data';
import { useTagBinding } from '@/hooks/scan/useTagBinding';
import { createFormResolver } from '@/lib/forms/formRules';
import { ItemForm, toItemFormValues, toItemPayload } from '@/lib/items/itemForm';
import type { MutationInput } from '@/sync/enqueue';
import { pickChangedFields } from '@/sync/reducers/recordWrites';

import { useSuggestedExpiry } from './useSuggestedExpiry';

export interface ItemFormOptions {
  /** The item as it was when the form opened; undefined for a new one. */
  item: Item | undefined;
  /** The system that a new item becomes a component of. */
  fallSystemId: string | undefined;
  defaultValues: ItemForm;
  onSaved: (itemId: string) => void;
}

function listFieldMutations(
  recordId: string,
  item: Item | undefined,
  values: ItemForm,
): MutationInput[] {
  const payload = toItemPayload(values);
  if (!item) return [{ type: 'item.create', recordId, payload }];
  const changes = pickChangedFields(toItemPayload(toItemFormValues(item)), payload);
  if (Object.keys(changes).length === 0) return [];
  return [{ type: 'item.update', recordId, baseVersion: item.version, payload: changes }];
}

export function useItemForm({ item, fallSystemId, defaultValues, onSaved }: ItemFormOptions) {
  const { t } = useTranslation();
  const { uuidGenerator } = useDeviceAdapters();
  const today = useToday();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const [itemId] = useState(() => item?.id ?? uuidGenerator.createUuid());
  const form = useForm({ defaultValues, resolver: createFormResolver(ItemForm, today) });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const tagBinding = useTagBinding('item', itemId, item?.tagUid ?? null);
  const { confirmInterval } = useIntervalRule();
  useSuggestedExpiry(form);

  const submission = useFormSubmit(form, async (values) => {
    if (!(await confirmInterval(values, item))) return;
    const mutations = [
      ...listFieldMutations(itemId, item, values),
      ...tagBinding.listMutations(values.tagUid),
    ];
    if (fallSystemId)
      mutations.push({
        type: 'fallSystem.addComponent',
        recordId: fallSystemId,
        payload: { itemId },
      });
    if (mutations.length > 0) await enqueue(mutations);
    releaseGuard();
    showToast(t('saved'));
    onSaved(itemId);
  });

  return { form, tagBinding, ...submission };
}
