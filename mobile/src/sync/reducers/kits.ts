import type { Item, Kit, MutationEnvelope } from '@/api/types';
import { checkItemUsable } from '@/lib/assignment';
import { removeRecords, type CompanyRecords } from '@/lib/companyRecords';
import { checkRequiredText } from '@/lib/fieldRules';
import { canAssignEquipment } from '@/lib/permissions';
import { toFieldRefusal, type Refusal } from '@/lib/refusal';

import { checkRecipient } from './assignments';
import { leaveKit } from './detach';
import { checkDeletable, UNINSPECTED } from './inspectable';
import {
  checkExists,
  checkUnusedId,
  editRecord,
  insertRecord,
  patchRecords,
  RECORD_NOT_FOUND,
} from './recordWrites';
import { getMutationDate } from './time';
import type { MutationContext, MutationHandlers } from './types';

/** A kit's members have one holder, so joining a held kit is an assignment. */
function checkMemberHolder(
  records: CompanyRecords,
  kit: Kit,
  item: Item,
  mutation: MutationEnvelope,
  context: MutationContext,
): Refusal | undefined {
  if (item.holderWorkerId === kit.holderWorkerId || kit.memberIds.length === 0) return undefined;
  if (item.holderWorkerId || !kit.holderWorkerId) return { code: 'holderMismatch' };
  if (!canAssignEquipment(context.role)) return { code: 'forbidden' };
  return (
    checkRecipient(records, kit.holderWorkerId) ??
    checkItemUsable(item, getMutationDate(records, mutation, context))
  );
}

function joinKit(records: CompanyRecords, kit: Kit, item: Item): CompanyRecords {
  // An empty kit follows a held item to its holder; otherwise the item follows the kit.
  const { holderWorkerId, unitId } = kit.memberIds.length === 0 && item.holderWorkerId ? item : kit;
  const memberIds = [...kit.memberIds, item.id].sort();
  const updated = patchRecords(leaveKit(records, item), 'items', [item.id], {
    kitId: kit.id,
    holderWorkerId,
    unitId,
  });
  return patchRecords(updated, 'kits', [kit.id], { memberIds, holderWorkerId, unitId });
}

export const kitHandlers: MutationHandlers<`kit.${'create' | 'update' | 'delete' | 'addMember' | 'removeMember'}`> =
  {
    'kit.create': {
      check: (records, { recordId, payload }) =>
        toFieldRefusal({ name: checkRequiredText(payload.name) }) ??
        checkUnusedId(records, 'kits', recordId) ??
        checkExists(records, 'units', payload.unitId),
      apply: (records, { recordId, payload }, { companyId }) =>
        insertRecord(records, 'kits', {
          ...payload,
          ...UNINSPECTED,
          id: recordId,
          companyId,
          version: 1,
          code: payload.code ?? null,
          photoRef: payload.photoRef ?? null,
          holderWorkerId: null,
          memberIds: [],
        }),
    },

    'kit.update': {
      check(records, { recordId, payload }) {
        const kit = records.kits.get(recordId);
        if (!kit) return RECORD_NOT_FOUND;
        const movesHeldKit = kit.holderWorkerId && payload.unitId && payload.unitId !== kit.unitId;
        return (
          toFieldRefusal({ name: checkRequiredText(payload.name) }) ??
          checkExists(records, 'units', payload.unitId) ??
          (movesHeldKit ? { code: 'unitReadOnly' } : undefined)
        );
      },
      apply(records, { recordId, payload }) {
        const memberIds = records.kits.get(recordId)?.memberIds ?? [];
        return patchRecords(editRecord(records, 'kits', recordId, payload), 'items', memberIds, {
          unitId: payload.unitId,
        });
      },
    },

    'kit.delete': {
      check: (records, { recordId }) => checkDeletable(records.kits.get(recordId)),
      apply(records, { recordId }) {
        const memberIds = records.kits.get(recordId)?.memberIds ?? [];
        return removeRecords(patchRecords(records, 'items', memberIds, { kitId: null }), 'kits', [
          recordId,
        ]);
      },
    },

    'kit.addMember': {
      check(records, mutation, context) {
        const kit = records.kits.get(mutation.recordId);
        const item = records.items.get(mutation.payload.itemId);
        if (!kit || !item) return RECORD_NOT_FOUND;
        if (item.kitId === kit.id) return undefined;
        if (item.retiredOn) return { code: 'retired' };
        if (item.systemId) return { code: 'itemInSystem' };
        return checkMemberHolder(records, kit, item, mutation, context);
      },
      apply(records, { recordId, payload }) {
        const kit = records.kits.get(recordId);
        const item = records.items.get(payload.itemId);
        if (!kit || !item || item.kitId === kit.id || item.retiredOn || item.systemId)
          return records;
        return joinKit(records, kit, item);
      },
    },

    'kit.removeMember': {
      check: (records, { recordId, payload }) =>
        checkExists(records, 'kits', recordId) ?? checkExists(records, 'items', payload.itemId),
      apply(records, { recordId, payload }) {
        const item = records.items.get(payload.itemId);
        return item?.kitId === recordId ? leaveKit(records, item) : records;
      },
    },
  };
