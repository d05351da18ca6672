import type { FallSystem, HistoryEvent, Inspection, Item, MutationByType } from '@/api/types';
import { getCalendarDateInZone } from '@/lib/calendarDate';
import { putRecords, type CompanyRecords } from '@/lib/companyRecords';
import { findQualificationIssue } from '@/lib/compliance/qualification';
import { computeNextDueOn } from '@/lib/dueDate';
import { canVoidInspection } from '@/lib/permissions';
import type { Refusal } from '@/lib/refusal';
import { findTargetById } from '@/lib/targets';
import type { MutationContext } from '@/sync/reducers';

import { getCompany, getRecords, requireValue, type FakeDatabase } from './database';

type VoidMutation = MutationByType['inspection.void'];

/** The reducers leave voiding to the server, because it needs the history. */
export function checkVoid(
  database: FakeDatabase,
  { recordId }: VoidMutation,
  context: MutationContext,
): Refusal | undefined {
  const inspection = database.inspections.get(recordId);
  if (!inspection) return { code: 'recordNotFound' };
  if (inspection.void) return { code: 'alreadyVoid' };
  if (inspection.parentInspectionId) return { code: 'childInspection' };
  return canVoidInspection(context.role, context.userId, { ...inspection, isVoid: false })
    ? undefined
    : { code: 'forbidden' };
}

function recomputeTarget(
  database: FakeDatabase,
  records: CompanyRecords,
  voided: Inspection,
): CompanyRecords {
  const lastInspection =
    database.events
      .filter((event) => event.targetId === voided.targetId && event.kind === 'inspected')
      .flatMap(({ inspection, at }) => (inspection ? { ...inspection, doneOn: at } : []))
      .filter(({ id }) => !database.inspections.get(id)?.void)
      .map((summary) => {
        const { snapshot } = requireValue(
          database.inspections.get(summary.id),
          `inspection ${summary.id}`,
        );
        return { ...summary, qualificationIssue: findQualificationIssue(snapshot, summary.doneOn) };
      })
      .sort((left, right) => Date.parse(left.doneOn) - Date.parse(right.doneOn))
      .at(-1) ?? null;
  const { timeZone } = getCompany(database, voided.companyId);
  const lastInspectedOn = lastInspection && getCalendarDateInZone(lastInspection.doneOn, timeZone);
  const recompute = <Equipment extends Item | FallSystem>(record: Equipment): Equipment => ({
    ...record,
    lastInspection,
    lastInspectedOn,
    nextDueOn: computeNextDueOn({
      ...record,
      lastInspectedOn,
      createdOn: 'createdOn' in record ? record.createdOn : record.installedOn,
    }),
    openDefects: [...record.openDefects, ...voided.snapshot.clearedDefects],
  });

  const target = findTargetById(records, voided.targetId);
  if (target?.targetType === 'item')
    return putRecords(records, 'items', [recompute(target.record)]);
  if (target?.targetType === 'fallSystem')
    return putRecords(records, 'fallSystems', [recompute(target.record)]);
  return target ? putRecords(records, 'kits', [{ ...target.record, lastInspection }]) : records;
}

/** Writes the voids and their events, and returns the company's records after them. */
export function applyVoid(
  database: FakeDatabase,
  mutation: VoidMutation,
  context: MutationContext,
): CompanyRecords {
  const { userId, userName: actorName, now } = context;
  const { reason } = mutation.payload;
  const inspections = [...database.inspections.values()].filter(
    ({ id, parentInspectionId }) =>
      id === mutation.recordId || parentInspectionId === mutation.recordId,
  );
  let records = getRecords(database, context.companyId);
  for (const inspection of inspections) {
    database.inspections.set(inspection.id, {
      ...inspection,
      void: { reason, at: now, userId, actorName },
    });
    const voidEvents = database.events
      .filter((event) => event.inspection?.id === inspection.id)
      .map((event): HistoryEvent => ({
        ...event,
        id: `${mutation.id}:${inspection.id}`,
        mutationId: mutation.id,
        kind: 'voided',
        userId,
        actorName,
        at: now,
        receivedAt: now,
        detail: reason,
      }));
    database.events.push(...voidEvents);
    records = recomputeTarget(database, records, inspection);
  }
  return records;
}
