import type { EventQuery } from '@/api/modules/history.api';
import type {
  HistoryEvent,
  Inspection,
  InspectionBatchDetail,
  InspectionDetail,
  Mutation,
  User,
} from '@/api/types';
import { getCalendarDateInZone } from '@/lib/calendarDate';

import type { OutboxEntry } from '../outbox/types';
import { getPendingEvents, getPendingInspections, getReferencedIds } from '../reducers';
import { buildMutationContext, type CompanyView } from './companyView';

export type SyncState = 'local' | 'synced' | 'conflict' | 'rejected';
export type WithSyncState<Value> = Value & { syncState: SyncState };
export type EventFilter = Omit<EventQuery, 'companyId' | 'cursor'>;

/** The user's own work on one company, which the cached history may not show yet. */
export interface LocalHistorySources {
  user: User;
  view: CompanyView;
  outboxEntries: readonly OutboxEntry[];
  retainedEntries: readonly OutboxEntry[];
}

const SYNC_STATES = {
  pending: 'local',
  acknowledged: 'synced',
  conflict: 'conflict',
  rejected: 'rejected',
} as const;

/** Computed once, since the records before a mutation are gone when the replica shows it. */
const eventsByMutation = new WeakMap<Mutation, readonly HistoryEvent[]>();

function getRecordsBefore(view: CompanyView, mutation: Mutation) {
  return view.steps.find((step) => step.mutation === mutation)?.recordsBefore ?? view.records;
}

function getEvents(
  { user, view }: LocalHistorySources,
  mutation: Mutation,
): readonly HistoryEvent[] {
  const events =
    eventsByMutation.get(mutation) ??
    getPendingEvents(
      getRecordsBefore(view, mutation),
      mutation,
      buildMutationContext(user, view, mutation),
    );
  eventsByMutation.set(mutation, events);
  return events;
}

function getInspections({ user, view }: LocalHistorySources, mutation: Mutation): Inspection[] {
  if (mutation.type !== 'inspection.create') return [];
  return getPendingInspections(
    getRecordsBefore(view, mutation),
    mutation,
    buildMutationContext(user, view, mutation),
  );
}

function listCompanyEntries({
  view,
  outboxEntries,
  retainedEntries,
}: LocalHistorySources): OutboxEntry[] {
  const outboxSequences = new Set(outboxEntries.map((entry) => entry.sequence));
  return [
    ...retainedEntries.filter((entry) => !outboxSequences.has(entry.sequence)),
    ...outboxEntries,
  ].filter((entry) => entry.companyId === view.companyId);
}

export function matchesEventFilter(
  event: HistoryEvent,
  filter: EventFilter,
  timeZone: string,
): boolean {
  const { targetId, workerId, kind, userId, fromOn, toOn } = filter;
  if (targetId && event.targetId !== targetId) return false;
  if (workerId && event.workerId !== workerId && event.targetId !== workerId) return false;
  if ((kind && event.kind !== kind) || (userId && event.userId !== userId)) return false;
  if (!fromOn && !toOn) return true;
  const date = getCalendarDateInZone(event.at, timeZone);
  return date >= (fromOn ?? date) && date <= (toOn ?? date);
}

/** These affect only records that they name, so a timeline can skip them without running a reducer. */
function isSelfContained(mutation: Mutation): boolean {
  return mutation.type === 'item.create' || mutation.type === 'inspection.create';
}

/** Merges the user's own events into the pages fetched so far, newest first and without duplicates. */
export function mergeLocalEvents(
  sources: LocalHistorySources,
  filter: EventFilter,
  fetched: { events: readonly HistoryEvent[]; hasMore: boolean },
): WithSyncState<HistoryEvent>[] {
  const fetchedMutationIds = new Set(fetched.events.map((event) => event.mutationId));
  const oldestFetchedAt = fetched.hasMore ? fetched.events.at(-1)?.at : undefined;
  const { targetId } = filter;
  const namesTarget = (mutation: Mutation) =>
    targetId !== undefined && getReferencedIds(mutation).includes(targetId);
  const retainedEntries = sources.retainedEntries.filter(({ mutation }) => namesTarget(mutation));

  const localEvents = listCompanyEntries({ ...sources, retainedEntries })
    .filter(({ mutation }) => !fetchedMutationIds.has(mutation.id))
    .filter(({ mutation }) => !targetId || !isSelfContained(mutation) || namesTarget(mutation))
    .flatMap(({ mutation, state }) =>
      getEvents(sources, mutation).map((event) => ({ ...event, syncState: SYNC_STATES[state] })),
    )
    .filter((event) => matchesEventFilter(event, filter, sources.view.company.timeZone))
    // A synced event that is older than the fetched pages arrives with a later page.
    .filter(
      (event) =>
        event.syncState !== 'synced' ||
        !oldestFetchedAt ||
        Date.parse(event.at) >= Date.parse(oldestFetchedAt),
    )
    .reverse();
  const fetchedEvents = fetched.events.map((event) => ({ ...event, syncState: 'synced' as const }));
  return [...localEvents, ...fetchedEvents].sort(
    (left, right) => Date.parse(right.at) - Date.parse(left.at),
  );
}

function isCreateOfInspection(mutation: Mutation, inspectionId: string): boolean {
  if (mutation.type !== 'inspection.create') return false;
  return (
    mutation.recordId === inspectionId ||
    (mutation.payload.members ?? []).some(({ id }) => id === inspectionId)
  );
}

export function findLocalInspection(
  sources: LocalHistorySources,
  inspectionId: string,
): WithSyncState<InspectionDetail> | undefined {
  const entry = listCompanyEntries(sources).find(({ mutation }) =>
    isCreateOfInspection(mutation, inspectionId),
  );
  const inspections = entry ? getInspections(sources, entry.mutation) : [];
  const inspection = inspections.find(({ id }) => id === inspectionId);
  if (!entry || !inspection) return undefined;
  const children = inspections.filter(
    ({ parentInspectionId }) => parentInspectionId === inspectionId,
  );
  return { inspection, children, syncState: SYNC_STATES[entry.state] };
}

export function findLocalInspectionBatch(
  sources: LocalHistorySources,
  batchId: string,
): WithSyncState<InspectionBatchDetail> | undefined {
  const entries = listCompanyEntries(sources);
  const entry = entries.find(({ mutation }) => mutation.recordId === batchId);
  const batch = sources.view.records.inspectionBatches.get(batchId);
  if (!entry || !batch) return undefined;
  const inspections = entries
    .filter(
      ({ mutation }) =>
        mutation.type === 'inspection.create' && mutation.payload.batchId === batchId,
    )
    .flatMap(({ mutation }) => getInspections(sources, mutation));
  return { batch, inspections, syncState: SYNC_STATES[entry.state] };
}
