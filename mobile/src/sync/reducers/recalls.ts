import type { Recall } from '@/api/types';
import { putRecords, removeRecords, type CompanyRecords } from '@/lib/companyRecords';
import { checkRecallFields, findRecalledItems } from '@/lib/recall';
import { toFieldRefusal } from '@/lib/refusal';

import { openDefect } from './defects';
import { checkExists, checkUnusedId, getIds, insertRecord } from './recordWrites';
import { clampToNow } from './time';
import type { MutationHandlers } from './types';

/** Records that a manual check found the item affected. */
export function confirmRecalledItem(
  records: CompanyRecords,
  recallId: string | undefined,
  itemId: string,
): CompanyRecords {
  const recall = records.recalls.get(recallId);
  if (!recall || recall.confirmedItemIds?.includes(itemId)) return records;
  const confirmedItemIds = [...(recall.confirmedItemIds ?? []), itemId];
  return putRecords(records, 'recalls', [{ ...recall, confirmedItemIds }]);
}

export const recallHandlers: MutationHandlers<
  'recall.create' | 'recall.excludeItem' | 'recall.delete'
> = {
  'recall.create': {
    check: (records, { recordId, payload }) =>
      toFieldRefusal(checkRecallFields(payload)) ?? checkUnusedId(records, 'recalls', recordId),
    apply(records, { recordId, occurredAt, payload }, context) {
      if (records.recalls.has(recordId)) return records;
      const recall: Recall = {
        ...payload,
        id: recordId,
        companyId: context.companyId,
        createdAt: clampToNow(occurredAt, context),
        serialFrom: payload.serialFrom ?? null,
        serialTo: payload.serialTo ?? null,
        manufacturedFrom: payload.manufacturedFrom ?? null,
        manufacturedTo: payload.manufacturedTo ?? null,
        note: payload.note ?? null,
        excludedItemIds: [],
        confirmedItemIds: [],
      };
      const affectedIds = getIds(findRecalledItems(records, recall).affected);
      return openDefect(insertRecord(records, 'recalls', recall), 'items', affectedIds, {
        id: recall.id,
        kind: 'recall',
        at: recall.createdAt,
        note: recall.note,
      });
    },
  },

  'recall.excludeItem': {
    check: (records, { recordId, payload }) =>
      checkExists(records, 'recalls', recordId) ?? checkExists(records, 'items', payload.itemId),
    apply(records, { recordId, payload: { itemId } }) {
      const recall = records.recalls.get(recordId);
      if (!recall || recall.excludedItemIds.includes(itemId)) return records;
      return putRecords(records, 'recalls', [
        { ...recall, excludedItemIds: [...recall.excludedItemIds, itemId] },
      ]);
    },
  },

  // The defects stay open: only an inspection returns equipment to service.
  'recall.delete': {
    check: () => undefined,
    apply: (records, { recordId }) => removeRecords(records, 'recalls', [recordId]),
  },
};
