import type {
  InspectionCreatePayload,
  Mutation,
  MutationByType,
  QuarantinePayload,
} from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { listComponentIds } from '@/lib/safety/quarantine';

import { getReferencedIds } from '../reducers';
import { hasOwnFailure } from '../reducers/inspectionParts';

// The server refuses a whole mutation for one id that it does not know. These functions keep the rest of the work
// when the create of that record is discarded.

type CreateUuid = () => string;

/** Removes `recordId` from a list of members, lines or inspections. Returns `mutation` itself when it has none. */
export function omitListedRecord(mutation: Mutation, recordId: string): Mutation {
  if (!getReferencedIds(mutation).includes(recordId)) return mutation;
  const isKept = (id: string) => id !== recordId;

  switch (mutation.type) {
    case 'inspection.create': {
      const { payload } = mutation;
      if (payload.targetId === recordId || mutation.recordId === recordId) return mutation;
      const members = payload.members?.filter(({ targetId }) => isKept(targetId));
      const absentMemberIds = payload.absentMemberIds?.filter(isKept);
      return { ...mutation, payload: { ...payload, members, absentMemberIds } };
    }
    case 'kit.quarantine': {
      const memberIds = mutation.payload.memberIds?.filter(isKept);
      return { ...mutation, payload: { ...mutation.payload, memberIds } };
    }
    case 'inspectionBatch.create': {
      const inspectionIds = mutation.payload.inspectionIds.filter(isKept);
      return { ...mutation, payload: { ...mutation.payload, inspectionIds } };
    }
    case 'handover.create': {
      const itemIds = mutation.payload.itemIds.filter(isKept);
      return { ...mutation, payload: { ...mutation.payload, itemIds } };
    }
    default:
      return mutation;
  }
}

function buildItemQuarantines(
  { occurredAt }: Mutation,
  itemIds: readonly string[],
  payload: QuarantinePayload,
  createUuid: CreateUuid,
): Mutation[] {
  return itemIds.map((recordId) => ({
    id: createUuid(),
    type: 'item.quarantine',
    recordId,
    occurredAt,
    payload,
  }));
}

function listComponentsOfFailedSystem(payload: InspectionCreatePayload): string[] {
  if (payload.targetType !== 'fallSystem' || !hasOwnFailure(payload)) return [];
  return (payload.members ?? []).map(({ targetId }) => targetId);
}

function splitInspection(
  mutation: MutationByType['inspection.create'],
  createUuid: CreateUuid,
): Mutation[] {
  const { occurredAt, payload } = mutation;
  const { doneOn, signatureRef, note, members = [], absentMemberIds = [] } = payload;
  const inspections = members.map(({ id, ...findings }): Mutation => ({
    id: createUuid(),
    type: 'inspection.create',
    recordId: id,
    occurredAt,
    payload: { ...findings, targetType: 'item', doneOn, signatureRef, reportRef: createUuid() },
  }));
  const componentIds = listComponentsOfFailedSystem(payload);
  return [
    ...inspections,
    ...buildItemQuarantines(mutation, absentMemberIds, { reason: 'missing' }, createUuid),
    ...buildItemQuarantines(mutation, componentIds, { reason: 'damage', note }, createUuid),
  ];
}

/** Whether `mutation` inspects, quarantines or retires the kit or system `parentId`. */
export function isReportOnParent(mutation: Mutation, parentId: string): boolean {
  if (mutation.type === 'inspection.create')
    return mutation.payload.targetType !== 'item' && mutation.payload.targetId === parentId;
  return (
    mutation.recordId === parentId && /^(kit|fallSystem)\.(quarantine|retire)$/.test(mutation.type)
  );
}

/**
 * Returns the mutations that say of each member or component what a report on their parent said. A system's
 * report without `componentIds`, as an earlier release stored it, covers its components in `records`.
 */
export function splitByMember(
  records: CompanyRecords,
  mutation: Mutation,
  createUuid: CreateUuid,
): Mutation[] {
  const currentIds = listComponentIds(records, mutation.recordId);
  switch (mutation.type) {
    case 'inspection.create':
      return splitInspection(mutation, createUuid);
    case 'kit.quarantine': {
      const { memberIds = [], ...payload } = mutation.payload;
      return buildItemQuarantines(mutation, memberIds, payload, createUuid);
    }
    case 'fallSystem.quarantine': {
      const { componentIds = currentIds, ...payload } = mutation.payload;
      return buildItemQuarantines(mutation, componentIds, payload, createUuid);
    }
    case 'fallSystem.retire': {
      const { componentIds = currentIds, reason, note } = mutation.payload;
      const quarantineReason = reason === 'endOfLife' || reason === 'other' ? 'damage' : reason;
      const payload = { reason: quarantineReason, note };
      return buildItemQuarantines(mutation, componentIds, payload, createUuid);
    }
    default:
      return [];
  }
}
