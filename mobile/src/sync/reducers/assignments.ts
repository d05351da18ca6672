import { checkItemAssignable, checkKitAssignable } from '@/lib/assignment';
import type { CalendarDate } from '@/lib/calendarDate';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { Refusal } from '@/lib/refusal';

import { leaveKit } from './detach';
import { patchRecords, RECORD_NOT_FOUND } from './recordWrites';
import { getMutationDate } from './time';
import type { MutationHandlers } from './types';

export function checkRecipient(records: CompanyRecords, workerId: string): Refusal | undefined {
  const worker = records.workers.get(workerId);
  if (!worker) return RECORD_NOT_FOUND;
  return worker.active ? undefined : { code: 'workerInactive' };
}

export function checkItemAssignment(
  records: CompanyRecords,
  itemId: string,
  workerId: string,
  date: CalendarDate,
): Refusal | undefined {
  const item = records.items.get(itemId);
  if (!item) return RECORD_NOT_FOUND;
  const isHeldByWorker = item.holderWorkerId === workerId;
  return (
    checkRecipient(records, workerId) ??
    (isHeldByWorker ? undefined : checkItemAssignable(item, date))
  );
}

export function checkKitAssignment(
  records: CompanyRecords,
  kitId: string,
  workerId: string,
  date: CalendarDate,
): Refusal | undefined {
  const kit = records.kits.get(kitId);
  if (!kit) return RECORD_NOT_FOUND;
  const isHeldByWorker = kit.holderWorkerId === workerId;
  return (
    checkRecipient(records, workerId) ??
    (isHeldByWorker ? undefined : checkKitAssignable(records, kit, date))
  );
}

export function assignItem(
  records: CompanyRecords,
  itemId: string,
  workerId: string,
): CompanyRecords {
  const item = records.items.get(itemId);
  const worker = records.workers.get(workerId);
  if (!item || !worker || item.retiredOn || item.kitId || item.systemId) return records;
  return patchRecords(records, 'items', [itemId], {
    holderWorkerId: workerId,
    unitId: worker.unitId,
  });
}

function patchKitAndMembers(
  records: CompanyRecords,
  kitId: string,
  changes: { holderWorkerId: string | null; unitId?: string },
): CompanyRecords {
  const memberIds = records.kits.get(kitId)?.memberIds ?? [];
  if (memberIds.length === 0) return records;
  return patchRecords(patchRecords(records, 'kits', [kitId], changes), 'items', memberIds, changes);
}

export function assignKit(
  records: CompanyRecords,
  kitId: string,
  workerId: string,
): CompanyRecords {
  const worker = records.workers.get(workerId);
  return worker
    ? patchKitAndMembers(records, kitId, { holderWorkerId: workerId, unitId: worker.unitId })
    : records;
}

export const assignmentHandlers: MutationHandlers<`${'item' | 'kit'}.${'assign' | 'return'}`> = {
  'item.assign': {
    check: (records, mutation, context) =>
      checkItemAssignment(
        records,
        mutation.recordId,
        mutation.payload.workerId,
        getMutationDate(records, mutation, context),
      ),
    apply: (records, { recordId, payload }) => assignItem(records, recordId, payload.workerId),
  },

  'kit.assign': {
    check: (records, mutation, context) =>
      checkKitAssignment(
        records,
        mutation.recordId,
        mutation.payload.workerId,
        getMutationDate(records, mutation, context),
      ),
    apply: (records, { recordId, payload }) => assignKit(records, recordId, payload.workerId),
  },

  // A return is never refused, even when the record has been deleted.
  'item.return': {
    check: () => undefined,
    apply(records, { recordId }) {
      const item = records.items.get(recordId);
      if (!item?.holderWorkerId) return records;
      // A kit's members have one holder, so a member that is returned alone leaves its kit.
      return patchRecords(leaveKit(records, item), 'items', [recordId], { holderWorkerId: null });
    },
  },

  'kit.return': {
    check: () => undefined,
    apply: (records, { recordId }) =>
      patchKitAndMembers(records, recordId, { holderWorkerId: null }),
  },
};
