import type { Item } from '@/api/types';
import { useIntervalRule } from '@/hooks/compliance/useIntervalRule';
import { useTargetForm } from '@/hooks/equipment/useTargetForm';
import { ItemForm, toItemPayload } from '@/lib/items/itemForm';
import type { MutationInput } from '@/sync/enqueue';

import { useSuggestedExpiry } from './useSuggestedExpiry';

export interface ItemFormOptions {
  /** The item as it was when the form opened; undefined for a new one. */
  item: Item | undefined;
  /** The system that a new item becomes a component of. */
  fallSystemId: string | undefined;
  defaultValues: ItemForm;
  onSaved: (itemId: string) => void;
}

export function useItemForm({ item, fallSystemId, defaultValues, onSaved }: ItemFormOptions) {
  const { confirmInterval } = useIntervalRule();

  function listComponentMutations(itemId: string): MutationInput[] {
    if (!fallSystemId) return [];
    return [{ type: 'fallSystem.addComponent', recordId: fallSystemId, payload: { itemId } }];
  }

  const targetForm = useTargetForm({
    targetType: 'item',
    record: item,
    formClass: ItemForm,
    defaultValues,
    toPayload: toItemPayload,
    buildCreate: (input) => [
      { type: 'item.create', ...input },
      ...listComponentMutations(input.recordId),
    ],
    buildUpdate: (input) => ({ type: 'item.update', ...input }),
    confirmSave: (values) => confirmInterval(values, item),
    onSaved,
  });
  useSuggestedExpiry(targetForm.form);
  return targetForm;
}
