import type { Mutation, MutationByType } from '@/api/types';

import { listInspectionParts } from './inspectionParts';

type OptionalId = string | null | undefined;

function toUniqueIds(ids: readonly OptionalId[]): string[] {
  return [...new Set(ids.flatMap((id) => id ?? []))];
}

function getPayloadIds(mutation: Mutation): OptionalId[] {
  switch (mutation.type) {
    case 'inspection.create':
      return [
        ...listInspectionParts(mutation).flatMap(({ id, targetId }) => [id, targetId]),
        ...(mutation.payload.absentMemberIds ?? []),
      ];
    case 'inspectionBatch.create':
      return mutation.payload.inspectionIds;
    case 'kit.quarantine':
      return mutation.payload.memberIds ?? [];
    case 'fallSystem.quarantine':
    case 'fallSystem.retire':
      return mutation.payload.componentIds ?? [];
    case 'handover.create': {
      const { workerId, itemIds, kitIds, workwear } = mutation.payload;
      return [
        workerId,
        ...itemIds,
        ...kitIds,
        ...workwear.flatMap(({ issueId, stockId }) => [issueId, stockId]),
      ];
    }
    default: {
      const { payload } = mutation;
      return [
        'unitId' in payload ? payload.unitId : undefined,
        'parentId' in payload ? payload.parentId : undefined,
        'workerId' in payload ? payload.workerId : undefined,
        'itemId' in payload ? payload.itemId : undefined,
        'stockId' in payload ? payload.stockId : undefined,
      ];
    }
  }
}

/** Returns the id of every record that `mutation` creates, changes or needs, starting with its `recordId`. */
export function getReferencedIds(mutation: Mutation): string[] {
  return toUniqueIds([mutation.recordId, ...getPayloadIds(mutation)]);
}

function getPayloadFileRefs(mutation: Mutation): OptionalId[] {
  switch (mutation.type) {
    case 'inspection.create': {
      const photoRefs = listInspectionParts(mutation).flatMap(({ photos, results }) => [
        ...photos,
        ...results.flatMap((result) => result.photos ?? []),
      ]);
      return [mutation.payload.signatureRef, mutation.payload.reportRef, ...photoRefs];
    }
    case 'inspectionBatch.create':
      return [mutation.payload.signatureRef, mutation.payload.certificateRef];
    case 'handover.create':
      return [mutation.payload.signatureRef, mutation.payload.receiptRef];
    default: {
      const { payload } = mutation;
      const documents = 'documents' in payload ? (payload.documents ?? []) : [];
      return [
        'photoRef' in payload ? payload.photoRef : undefined,
        ...documents.map(({ fileRef }) => fileRef),
      ];
    }
  }
}

/** Returns every file that `mutation` names. Some may be on the server already, and a report may not exist yet. */
export function getFileRefs(mutation: Mutation): string[] {
  return toUniqueIds(getPayloadFileRefs(mutation));
}

function replaceComponentIds<
  Report extends MutationByType['fallSystem.quarantine' | 'fallSystem.retire'],
>(mutation: Report, componentIds: readonly string[]): Report {
  return { ...mutation, payload: { ...mutation.payload, componentIds: toUniqueIds(componentIds) } };
}

/** Points each reference to item `fromId` at item `toId`. Returns `mutation` itself when it has none. */
export function remapItemId(mutation: Mutation, fromId: string, toId: string): Mutation {
  if (!getReferencedIds(mutation).includes(fromId)) return mutation;
  const remapId = (id: string) => (id === fromId ? toId : id);

  switch (mutation.type) {
    case 'kit.addMember':
    case 'kit.removeMember':
    case 'fallSystem.addComponent':
    case 'fallSystem.removeComponent':
    case 'recall.excludeItem':
      return { ...mutation, payload: { itemId: toId } };
    case 'kit.quarantine': {
      const memberIds = toUniqueIds(mutation.payload.memberIds?.map(remapId) ?? []);
      return { ...mutation, payload: { ...mutation.payload, memberIds } };
    }
    case 'fallSystem.quarantine':
    case 'fallSystem.retire':
      return replaceComponentIds(mutation, mutation.payload.componentIds?.map(remapId) ?? []);
    case 'handover.create':
      return {
        ...mutation,
        payload: {
          ...mutation.payload,
          itemIds: toUniqueIds(mutation.payload.itemIds.map(remapId)),
        },
      };
    case 'inspection.create': {
      const { targetId, members, absentMemberIds } = mutation.payload;
      return {
        ...mutation,
        payload: {
          ...mutation.payload,
          targetId: remapId(targetId),
          members: members?.map((member) => ({ ...member, targetId: remapId(member.targetId) })),
          absentMemberIds: absentMemberIds && toUniqueIds(absentMemberIds.map(remapId)),
        },
      };
    }
    default:
      return { ...mutation, recordId: remapId(mutation.recordId) };
  }
}
