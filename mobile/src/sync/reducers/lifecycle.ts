import type { Defect, MutationByType } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { Refusal } from '@/lib/refusal';

import { openDefect, type EquipmentCollection } from './defects';
import { buildRetiredSystemDefect, leaveKitAndSystem, quarantineFormerComponents } from './detach';
import { confirmRecalledItem } from './recalls';
import { checkExists, patchRecords, RECORD_NOT_FOUND } from './recordWrites';
import { clampToNow, getMutationDate } from './time';
import type { MutationContext, MutationHandlers } from './types';

type QuarantineType = `${'item' | 'fallSystem' | 'kit'}.quarantine`;

function toDefect(
  { id, occurredAt, payload }: MutationByType[QuarantineType],
  context: MutationContext,
): Defect {
  return {
    id,
    kind: payload.reason,
    at: clampToNow(occurredAt, context),
    note: payload.note ?? null,
  };
}

function checkServiceable(
  records: CompanyRecords,
  collection: EquipmentCollection,
  id: string,
): Refusal | undefined {
  const record = records[collection].get(id);
  if (!record) return RECORD_NOT_FOUND;
  return record.retiredOn ? { code: 'retired' } : undefined;
}

export const lifecycleHandlers: MutationHandlers<
  QuarantineType | `${'item' | 'fallSystem'}.${'retire' | 'service'}`
> = {
  'item.retire': {
    check: (records, { recordId }) => checkExists(records, 'items', recordId),
    apply(records, mutation, context) {
      const item = records.items.get(mutation.recordId);
      if (!item || item.retiredOn) return records;
      return patchRecords(leaveKitAndSystem(records, item, mutation, context), 'items', [item.id], {
        retiredOn: getMutationDate(records, mutation, context),
        holderWorkerId: null,
      });
    },
  },

  'fallSystem.retire': {
    check: (records, { recordId }) => checkExists(records, 'fallSystems', recordId),
    apply(records, mutation, context) {
      const system = records.fallSystems.get(mutation.recordId);
      const { componentIds = [] } = mutation.payload;
      const defect = buildRetiredSystemDefect(system, mutation, context);
      const updated = quarantineFormerComponents(records, mutation.recordId, componentIds, defect);
      if (!system || system.retiredOn) return updated;
      return patchRecords(updated, 'fallSystems', [system.id], {
        retiredOn: getMutationDate(records, mutation, context),
      });
    },
  },

  'item.quarantine': {
    check: (records, { recordId }) => checkExists(records, 'items', recordId),
    apply(records, mutation, context) {
      const { recordId, payload } = mutation;
      const updated = openDefect(records, 'items', [recordId], toDefect(mutation, context));
      return confirmRecalledItem(updated, payload.recallId, recordId);
    },
  },

  'fallSystem.quarantine': {
    check: (records, { recordId }) => checkExists(records, 'fallSystems', recordId),
    apply(records, mutation, context) {
      const { recordId, payload } = mutation;
      const defect = toDefect(mutation, context);
      const updated = openDefect(records, 'fallSystems', [recordId], defect);
      return quarantineFormerComponents(updated, recordId, payload.componentIds ?? [], defect);
    },
  },

  // `memberIds` are the members that the user saw. They are quarantined even if they have left the kit since.
  'kit.quarantine': {
    check(records, { recordId, payload }) {
      const hasMembers = payload.memberIds?.length || records.kits.get(recordId)?.memberIds.length;
      return hasMembers ? undefined : { code: 'kitEmpty' };
    },
    apply(records, mutation, context) {
      const { memberIds: seenMemberIds = [] } = mutation.payload;
      const memberIds = records.kits.get(mutation.recordId)?.memberIds ?? [];
      return openDefect(
        records,
        'items',
        [...memberIds, ...seenMemberIds],
        toDefect(mutation, context),
      );
    },
  },

  'item.service': {
    check: (records, { recordId }) => checkServiceable(records, 'items', recordId),
    apply(records, { recordId, payload }) {
      const item = records.items.get(recordId);
      if (!item || payload.reason !== 'wash') return records;
      return patchRecords(records, 'items', [recordId], { washCount: item.washCount + 1 });
    },
  },

  'fallSystem.service': {
    check: (records, { recordId }) => checkServiceable(records, 'fallSystems', recordId),
    // Service is only an event. It never clears a defect.
    apply: (records) => records,
  },
};
