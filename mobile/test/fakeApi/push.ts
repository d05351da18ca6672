import type { ServerFailure } from '@/api/ApiError';
import type {
  HistoryEvent,
  Mutation,
  PushErrorDetail,
  PushRequest,
  PushResponse,
  StockMovement,
} from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import {
  applyMutation,
  checkMutation,
  getPendingEvents,
  getPendingInspections,
  type MutationContext,
} from '@/sync/reducers';

import {
  addRevision,
  getRecords,
  getRevisions,
  getUser,
  requireMembership,
  type FakeDatabase,
  type FakeRequest,
} from './database';
import { createApiError } from './errors';
import { findReportFromFormerScope, hasEverStored, recoverTarget } from './lateReports';
import { containsRecord, listUnitManagers } from './scope';
import { findVersionedRecord } from './versionedRecords';
import { applyVoid, checkVoid } from './voidInspection';

const MAX_MUTATION_COUNT = 200;
const COMPANY_WIDE_SCOPE = { role: 'inspector', branchUnitId: null } as const;
const STATUS_BY_CODE: Partial<Record<PushErrorDetail['code'], number>> = {
  versionConflict: 409,
  forbidden: 403,
};

function findAppliedMutation(
  database: FakeDatabase,
  context: MutationContext,
  mutationId: string | undefined,
) {
  return getRevisions(database, context.companyId).find(
    ({ mutation }) => mutation && mutation.id === mutationId && mutation.userId === context.userId,
  )?.mutation;
}

/** The items besides its target that the server must know to apply `mutation`. */
function listMemberIds(mutation: Mutation): string[] {
  if (mutation.type === 'kit.quarantine') return mutation.payload.memberIds ?? [];
  if (mutation.type !== 'inspection.create') return [];
  const { members = [], absentMemberIds = [] } = mutation.payload;
  return [...members.map(({ targetId }) => targetId), ...absentMemberIds];
}

function findFailure(
  database: FakeDatabase,
  mutation: Mutation,
  context: MutationContext,
  isConflictForced: boolean,
): ServerFailure | undefined {
  if (mutation.type === 'inspection.void') return checkVoid(database, mutation, context);
  const records = getRecords(database, context.companyId);
  const refusal = checkMutation(records, mutation, context);
  if (refusal?.code === 'forbidden') return refusal;

  const isKnown = (id: string) => hasEverStored(database, context.companyId, id);
  if (!listMemberIds(mutation).every(isKnown)) return { code: 'recordNotFound' };
  if (/\.quarantine$|^fallSystem\.retire$/.test(mutation.type)) {
    if (!isKnown(mutation.recordId)) return { code: 'recordNotFound' };
    if (refusal?.code === 'recordNotFound') return undefined;
  }
  if (mutation.type === 'inspection.create') {
    if (database.inspections.has(mutation.recordId)) return { code: 'duplicateId' };
    if (!containsRecord(records, mutation.payload.targetId)) return { code: 'recordNotFound' };
  }
  const serverRecord = findVersionedRecord(records, mutation);
  const baseVersion =
    mutation.baseVersion ??
    findAppliedMutation(database, context, mutation.baseMutationId)?.recordVersion;
  if (serverRecord && (isConflictForced || baseVersion !== serverRecord.version)) {
    return { code: 'versionConflict', serverRecord };
  }
  if (refusal?.code !== 'duplicateSerial') return refusal;
  return { ...refusal, serverRecord: records.items.get(refusal.relatedRecord?.id) };
}

function getMovementKind(mutation: Mutation, quantityDelta: number): StockMovement['kind'] {
  if (mutation.type === 'workwearStock.adjust') return mutation.payload.reason;
  if (mutation.type === 'workwearStock.create') return 'receive';
  return quantityDelta < 0 ? 'issue' : 'return';
}

function listStockMovements(
  before: CompanyRecords,
  after: CompanyRecords,
  mutation: Mutation,
  event: HistoryEvent,
): StockMovement[] {
  return after.workwearStocks.toArray().flatMap(({ id: stockId, quantity: quantityAfter }) => {
    const quantityDelta = quantityAfter - (before.workwearStocks.get(stockId)?.quantity ?? 0);
    if (quantityDelta === 0) return [];
    const { detail: note, workerName, actorName, at } = event;
    const kind = getMovementKind(mutation, quantityDelta);
    return {
      id: `${mutation.id}:${stockId}`,
      stockId,
      kind,
      quantityDelta,
      quantityAfter,
      note,
      workerName,
      actorName,
      at,
    };
  });
}

function applyWithHistory(
  database: FakeDatabase,
  mutation: Mutation,
  context: MutationContext,
): CompanyRecords {
  if (mutation.type === 'inspection.void') return applyVoid(database, mutation, context);
  const before = getRecords(database, context.companyId);
  const after = applyMutation(before, mutation, context);
  const events = getPendingEvents(before, mutation, context);
  database.events.push(...events);
  if (events[0])
    database.stockMovements.push(...listStockMovements(before, after, mutation, events[0]));
  for (const inspection of getPendingInspections(before, mutation, context)) {
    database.inspections.set(inspection.id, inspection);
  }
  return after;
}

export function pushMutations(
  { database, now, getUserId }: FakeRequest,
  { companyId, mutations }: PushRequest,
  isConflictForced: boolean,
): PushResponse {
  const user = getUser(database, getUserId());
  const membership = requireMembership(database, user.id, companyId);
  const { role, unitId } = membership;
  if (mutations.length > MAX_MUTATION_COUNT) throw createApiError(422, 'validationFailed');
  const context: MutationContext = {
    companyId,
    userId: user.id,
    userName: user.name ?? user.email,
    role,
    branchUnitId: unitId,
    now,
    unitManagers: listUnitManagers(database, companyId),
  };

  const appliedMutationIds: string[] = [];
  for (const sentMutation of mutations) {
    if (!findAppliedMutation(database, context, sentMutation.id)) {
      const recoveredMutation = recoverTarget(database, companyId, sentMutation);
      const lateReport = findReportFromFormerScope(database, membership, recoveredMutation);
      const mutation = lateReport ?? recoveredMutation;
      const checkContext = lateReport ? { ...context, ...COMPANY_WIDE_SCOPE } : context;
      const failure = findFailure(database, mutation, checkContext, isConflictForced);
      if (failure) {
        const status = STATUS_BY_CODE[failure.code] ?? 422;
        throw createApiError(
          status,
          failure.code,
          { ...failure, mutationId: mutation.id },
          appliedMutationIds,
        );
      }
      const records = applyWithHistory(database, mutation, context);
      const updateType = mutation.type.replace('.create', '.update') as Mutation['type'];
      const recordVersion = findVersionedRecord(records, {
        ...mutation,
        type: updateType,
      })?.version;
      addRevision(database, companyId, {
        records,
        mutation: { id: mutation.id, userId: user.id, recordVersion },
      });
    }
    appliedMutationIds.push(sentMutation.id);
  }
  return { appliedMutationIds };
}
