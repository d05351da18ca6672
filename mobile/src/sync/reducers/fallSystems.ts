import type { FallSystem, FallSystemCreatePayload, Item } from '@/api/types';
import { removeRecords, type CompanyRecords } from '@/lib/companyRecords';
import { computeNextDueOn } from '@/lib/dueDate';
import {
  checkFallSystemDates,
  checkInteger,
  checkRequiredText,
  INTERVAL_MONTHS_RANGE,
} from '@/lib/fieldRules';
import { findSystemComponents } from '@/lib/lookups';
import { toFieldRefusal, type Refusal } from '@/lib/refusal';

import { inheritSystemDefects, leaveSystem } from './detach';
import { checkDeletable, UNINSPECTED } from './inspectable';
import {
  checkExists,
  checkUnusedId,
  editRecord,
  getIds,
  insertRecord,
  mergeChanges,
  patchRecords,
  RECORD_NOT_FOUND,
} from './recordWrites';
import { getToday } from './time';
import type { MutationContext, MutationHandlers } from './types';

function checkSystemFields(
  records: CompanyRecords,
  fields: FallSystemCreatePayload,
  context: MutationContext,
): Refusal | undefined {
  return (
    toFieldRefusal({
      name: checkRequiredText(fields.name),
      intervalMonths: checkInteger(fields.intervalMonths, INTERVAL_MONTHS_RANGE),
      ...checkFallSystemDates(fields, getToday(records, context)),
    }) ?? checkExists(records, 'units', fields.unitId)
  );
}

function checkNewComponent(system: FallSystem, item: Item): Refusal | undefined {
  if (system.retiredOn || item.retiredOn) return { code: 'retired' };
  if (item.kitId) return { code: 'itemInKit' };
  return item.holderWorkerId ? { code: 'alreadyAssigned' } : undefined;
}

export const fallSystemHandlers: MutationHandlers<`fallSystem.${'create' | 'update' | 'delete' | 'addComponent' | 'removeComponent'}`> =
  {
    'fallSystem.create': {
      check: (records, { recordId, payload }, context) =>
        checkUnusedId(records, 'fallSystems', recordId) ??
        checkSystemFields(records, payload, context),
      apply: (records, { recordId, payload }, { companyId }) =>
        insertRecord(records, 'fallSystems', {
          ...payload,
          ...UNINSPECTED,
          id: recordId,
          companyId,
          version: 1,
          priorInspectedOn: payload.priorInspectedOn ?? null,
          locationNote: payload.locationNote ?? null,
          photoRef: payload.photoRef ?? null,
          documents: payload.documents ?? [],
          lastInspectedOn: null,
          nextDueOn: computeNextDueOn(payload),
          retiredOn: null,
          openDefects: [],
        }),
    },

    'fallSystem.update': {
      check(records, { recordId, payload }, context) {
        const system = records.fallSystems.get(recordId);
        return system
          ? checkSystemFields(records, mergeChanges(system, payload), context)
          : RECORD_NOT_FOUND;
      },
      apply(records, { recordId, payload }) {
        const system = records.fallSystems.get(recordId);
        if (!system) return records;
        const nextDueOn = computeNextDueOn(mergeChanges(system, payload));
        let updated = editRecord(records, 'fallSystems', recordId, payload);
        updated = patchRecords(updated, 'fallSystems', [recordId], { nextDueOn });
        return patchRecords(updated, 'items', getIds(findSystemComponents(records, recordId)), {
          unitId: payload.unitId,
        });
      },
    },

    'fallSystem.delete': {
      check: (records, { recordId }) => checkDeletable(records.fallSystems.get(recordId)),
      apply(records, mutation, context) {
        const { recordId } = mutation;
        const components = findSystemComponents(records, recordId);
        const updated = components.reduce(
          (current, item) => inheritSystemDefects(current, item, mutation, context),
          records,
        );
        return removeRecords(
          patchRecords(updated, 'items', getIds(components), { systemId: null }),
          'fallSystems',
          [recordId],
        );
      },
    },

    'fallSystem.addComponent': {
      check(records, { recordId, payload }) {
        const system = records.fallSystems.get(recordId);
        const item = records.items.get(payload.itemId);
        if (!system || !item) return RECORD_NOT_FOUND;
        return item.systemId === system.id ? undefined : checkNewComponent(system, item);
      },
      apply(records, mutation, context) {
        const system = records.fallSystems.get(mutation.recordId);
        const item = records.items.get(mutation.payload.itemId);
        if (!system || !item || item.systemId === system.id || checkNewComponent(system, item))
          return records;
        const updated = leaveSystem(
          inheritSystemDefects(records, item, mutation, context),
          item,
          mutation,
          context,
        );
        return patchRecords(updated, 'items', [item.id], {
          systemId: system.id,
          unitId: system.unitId,
        });
      },
    },

    'fallSystem.removeComponent': {
      check: (records, { recordId, payload }) =>
        checkExists(records, 'fallSystems', recordId) ??
        checkExists(records, 'items', payload.itemId),
      apply(records, mutation, context) {
        const item = records.items.get(mutation.payload.itemId);
        return item?.systemId === mutation.recordId
          ? leaveSystem(
              inheritSystemDefects(records, item, mutation, context),
              item,
              mutation,
              context,
            )
          : records;
      },
    },
  };
