import type { CollectionName, EventTargetType, HistoryEvent } from '@/api/types';
import type { CompanyRecords, RecordOf } from '@/lib/companyRecords';
import { getItemLabel, getModelName } from '@/lib/targets';
import { getGarmentLabel } from '@/lib/workwear';

export type EventTarget = Pick<HistoryEvent, 'targetType' | 'targetId' | 'targetLabel'>;
export type EventDraft = EventTarget & Pick<HistoryEvent, 'kind'> & Partial<HistoryEvent>;

/** The records on both sides of one mutation. */
export interface Transition {
  before: CompanyRecords;
  after: CompanyRecords;
}

export interface RecordChange<T> {
  target: EventTarget;
  /** Undefined when the record was created. */
  previous: T | undefined;
  /** Undefined when the record was deleted. */
  current: T | undefined;
}

const DESCRIPTORS: {
  [Name in CollectionName]: {
    targetType: EventTargetType;
    getLabel: (record: RecordOf<Name>) => string;
  };
} = {
  companies: { targetType: 'company', getLabel: ({ name }) => name },
  units: { targetType: 'unit', getLabel: ({ name }) => name },
  workers: { targetType: 'worker', getLabel: ({ fullName }) => fullName },
  items: { targetType: 'item', getLabel: getItemLabel },
  fallSystems: { targetType: 'fallSystem', getLabel: ({ name }) => name },
  kits: { targetType: 'kit', getLabel: ({ name }) => name },
  checklists: { targetType: 'checklist', getLabel: ({ category }) => category },
  workwearStocks: { targetType: 'workwearStock', getLabel: getGarmentLabel },
  workwearIssues: { targetType: 'workwearIssue', getLabel: getGarmentLabel },
  handovers: { targetType: 'handover', getLabel: ({ snapshot }) => snapshot.workerName },
  recalls: { targetType: 'recall', getLabel: getModelName },
  inspectionBatches: {
    targetType: 'inspectionBatch',
    getLabel: ({ inspectorName }) => inspectorName,
  },
};

/** Describes the record as it is after the mutation, or as it was when the mutation deletes it. */
export function findEventTarget<Name extends CollectionName>(
  { before, after }: Transition,
  collection: Name,
  id: string | null | undefined,
): EventTarget | undefined {
  const record = after[collection].get(id) ?? before[collection].get(id);
  const { targetType, getLabel } = DESCRIPTORS[collection];
  return record && { targetType, targetId: record.id, targetLabel: getLabel(record) };
}

export function findLabel(
  transition: Transition,
  collection: CollectionName,
  id: string | null | undefined,
): string | null {
  return findEventTarget(transition, collection, id)?.targetLabel ?? null;
}

export function describeWorker(
  transition: Transition,
  workerId: string,
): Pick<HistoryEvent, 'workerId' | 'workerName'> {
  return { workerId, workerName: findLabel(transition, 'workers', workerId) };
}

export function listRecordChanges<Name extends CollectionName>(
  transition: Transition,
  collection: Name,
): RecordChange<RecordOf<Name>>[] {
  const before = transition.before[collection];
  const after = transition.after[collection];
  return after.getChangedIds(before).flatMap((id) => {
    const target = findEventTarget(transition, collection, id);
    return target ? { target, previous: before.get(id), current: after.get(id) } : [];
  });
}
