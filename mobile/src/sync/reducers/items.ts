import type { Item, ItemCreatePayload, MutationEnvelope } from '@/api/types';
import { isItemUnitReadOnly } from '@/lib/assignment';
import { removeRecords, type CompanyRecords } from '@/lib/companyRecords';
import { computeNextDueOn } from '@/lib/dueDate';
import {
  checkInteger,
  checkItemDates,
  checkRequiredText,
  INTERVAL_MONTHS_RANGE,
} from '@/lib/fieldRules';
import { findDuplicateItem } from '@/lib/lookups';
import { matchRecall } from '@/lib/recall';
import { refuseTarget, toFieldRefusal, type Refusal } from '@/lib/refusal';

import { openDefect } from './defects';
import { leaveKitAndSystem } from './detach';
import { checkDeletable, UNINSPECTED } from './inspectable';
import {
  checkExists,
  checkUnusedId,
  editRecord,
  insertRecord,
  mergeChanges,
  patchRecords,
  RECORD_NOT_FOUND,
} from './recordWrites';
import { clampToNow, getMutationDate, getToday } from './time';
import type { MutationContext, MutationHandlers } from './types';

function checkItemFields(
  records: CompanyRecords,
  itemId: string,
  fields: ItemCreatePayload,
  context: MutationContext,
): Refusal | undefined {
  const refusal = toFieldRefusal({
    category: checkRequiredText(fields.category),
    manufacturer: checkRequiredText(fields.manufacturer),
    model: checkRequiredText(fields.model),
    serial: checkRequiredText(fields.serial),
    intervalMonths: checkInteger(fields.intervalMonths, INTERVAL_MONTHS_RANGE),
    ...checkItemDates(fields, getToday(records, context)),
  });
  if (refusal) return refusal;

  const duplicate = findDuplicateItem(records, fields, itemId);
  if (!duplicate) return undefined;
  return {
    ...refuseTarget('duplicateSerial', { targetType: 'item', record: duplicate }),
    fields: { serial: 'duplicate' },
  };
}

/** A recall that matched `previous` too is skipped, so an edit does not reopen a defect that was cleared. */
function openRecallDefects(
  records: CompanyRecords,
  item: Item,
  previous: Item | undefined,
  mutation: MutationEnvelope,
  context: MutationContext,
): CompanyRecords {
  let updated = records;
  for (const recall of records.recalls.toArray()) {
    const wasAffected = previous && matchRecall(recall, previous) === 'affected';
    if (wasAffected || matchRecall(recall, item) !== 'affected') continue;
    updated = openDefect(updated, 'items', [item.id], {
      id: recall.id,
      kind: 'recall',
      at: clampToNow(mutation.occurredAt, context),
      note: recall.note,
    });
  }
  return updated;
}

export const itemHandlers: MutationHandlers<`item.${'create' | 'update' | 'delete'}`> = {
  'item.create': {
    check: (records, { recordId, payload }, context) =>
      checkUnusedId(records, 'items', recordId) ??
      checkExists(records, 'units', payload.unitId) ??
      checkItemFields(records, recordId, payload, context),
    apply(records, mutation, context) {
      const { recordId, payload } = mutation;
      if (records.items.has(recordId)) return records;
      const createdOn = getMutationDate(records, mutation, context);
      // Spreading the payload here would make registering a range of serials several times slower.
      const item: Item = {
        id: recordId,
        companyId: context.companyId,
        version: 1,
        unitId: payload.unitId,
        type: payload.type,
        category: payload.category,
        manufacturer: payload.manufacturer,
        model: payload.model,
        serial: payload.serial,
        manufacturedOn: payload.manufacturedOn,
        intervalMonths: payload.intervalMonths,
        batchNumber: payload.batchNumber ?? null,
        purchasedOn: payload.purchasedOn ?? null,
        firstUseOn: payload.firstUseOn ?? null,
        priorInspectedOn: payload.priorInspectedOn ?? null,
        serviceLifeYears: payload.serviceLifeYears ?? null,
        expiresOn: payload.expiresOn ?? null,
        washLimit: payload.washLimit ?? null,
        notes: payload.notes ?? null,
        manufacturerContact: payload.manufacturerContact ?? null,
        photoRef: payload.photoRef ?? null,
        documents: payload.documents ?? [],
        createdOn,
        washCount: 0,
        holderWorkerId: null,
        kitId: null,
        systemId: null,
        lastInspectedOn: null,
        nextDueOn: computeNextDueOn({ createdOn, ...payload }),
        retiredOn: null,
        openDefects: [],
        ...UNINSPECTED,
      };
      return openRecallDefects(
        insertRecord(records, 'items', item),
        item,
        undefined,
        mutation,
        context,
      );
    },
  },

  'item.update': {
    check(records, { recordId, payload }, context) {
      const item = records.items.get(recordId);
      if (!item) return RECORD_NOT_FOUND;
      const edited = mergeChanges(item, payload);
      const movesBoundItem = edited.unitId !== item.unitId && isItemUnitReadOnly(item);
      return (
        checkExists(records, 'units', payload.unitId) ??
        (movesBoundItem
          ? { code: 'unitReadOnly' }
          : checkItemFields(records, recordId, edited, context))
      );
    },
    apply(records, mutation, context) {
      const { recordId, payload } = mutation;
      const item = records.items.get(recordId);
      if (!item) return records;
      const edited = mergeChanges(item, payload);
      let updated = editRecord(records, 'items', recordId, payload);
      updated = patchRecords(updated, 'items', [recordId], { nextDueOn: computeNextDueOn(edited) });
      return openRecallDefects(updated, edited, item, mutation, context);
    },
  },

  'item.delete': {
    check: (records, { recordId }) => checkDeletable(records.items.get(recordId)),
    apply(records, mutation, context) {
      const item = records.items.get(mutation.recordId);
      return item
        ? removeRecords(leaveKitAndSystem(records, item, mutation, context), 'items', [item.id])
        : records;
    },
  },
};
