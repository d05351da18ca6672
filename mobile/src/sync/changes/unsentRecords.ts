import type {
  Handover,
  InspectionBatchDetail,
  InspectionDetail,
  SyncScope,
  User,
} from '@/api/types';
import { createCompanyRecords } from '@/lib/companyRecords';

import type { OutboxEntry } from '../outbox/types';
import { applyMutation, getPendingInspections } from '../reducers';
import { buildMutationContext } from '../view/companyView';

// Each function rebuilds a signed record from its mutation alone, and returns undefined for any other mutation.

/** Reading a signed record checks no permission, so any scope will do. */
const ANY_SCOPE: SyncScope = {
  role: 'inspector',
  unitId: null,
  ancestorUnits: [],
  unitManagers: [],
};

const NO_RECORDS = createCompanyRecords({});

function buildContext(user: User, { companyId, mutation }: OutboxEntry) {
  return buildMutationContext(user, { companyId, scope: ANY_SCOPE }, mutation);
}

export function buildUnsentInspection(
  user: User,
  entry: OutboxEntry,
): InspectionDetail | undefined {
  const [inspection, ...children] = getPendingInspections(
    NO_RECORDS,
    entry.mutation,
    buildContext(user, entry),
  );
  return inspection && { inspection, children };
}

export function buildUnsentHandover(user: User, entry: OutboxEntry): Handover | undefined {
  const { mutation } = entry;
  if (mutation.type !== 'handover.create') return undefined;
  return applyMutation(NO_RECORDS, mutation, buildContext(user, entry)).handovers.get(
    mutation.recordId,
  );
}

/** Also undefined unless `entries` hold every inspection of the batch, since a certificate is final. */
export function buildUnsentBatch(
  user: User,
  entry: OutboxEntry,
  entries: readonly OutboxEntry[],
): InspectionBatchDetail | undefined {
  const { mutation } = entry;
  if (mutation.type !== 'inspectionBatch.create') return undefined;
  const entriesByRecordId = new Map(
    entries
      .filter((other) => other.mutation.type === 'inspection.create')
      .map((other) => [other.mutation.recordId, other]),
  );
  const inspections = mutation.payload.inspectionIds.flatMap((id) => {
    const inspectionEntry = entriesByRecordId.get(id);
    return (inspectionEntry && buildUnsentInspection(user, inspectionEntry)?.inspection) ?? [];
  });
  if (inspections.length < mutation.payload.inspectionIds.length) return undefined;
  const { inspectionBatches } = applyMutation(NO_RECORDS, mutation, buildContext(user, entry));
  const batch = inspectionBatches.get(mutation.recordId);
  return batch && { batch, inspections };
}
