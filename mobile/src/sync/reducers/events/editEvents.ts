import type { EventChange, Mutation } from '@/api/types';
import { COLLECTION_NAMES } from '@/lib/companyRecords';

import { pickChangedFields } from '../recordWrites';
import {
  describeWorker,
  findLabel,
  listRecordChanges,
  type EventDraft,
  type Transition,
} from './recordChanges';

function formatValue(transition: Transition, field: string, value: unknown): string | null {
  if (value === null || value === undefined) return null;
  if (field === 'unitId' || field === 'parentId')
    return findLabel(transition, 'units', String(value));
  if (!Array.isArray(value)) return String(value);
  return field === 'documents'
    ? value.map(({ name }) => name).join(', ') || null
    : String(value.length);
}

function listFieldChanges(
  transition: Transition,
  previous: Record<string, unknown>,
  payload: Record<string, unknown>,
): EventChange[] {
  return Object.entries(pickChangedFields(previous, payload)).map(([field, value]) => ({
    field,
    oldValue: formatValue(transition, field, previous[field]),
    newValue: formatValue(transition, field, value),
  }));
}

/** Returns the `created`, `edited` and `deleted` events of the record that `mutation` names. */
export function listEditEvents(transition: Transition, mutation: Mutation): EventDraft[] {
  // The creation of a workwear issue is an `issued` event instead.
  return COLLECTION_NAMES.filter((collection) => collection !== 'workwearIssues')
    .flatMap((collection) => listRecordChanges(transition, collection))
    .filter(({ target }) => target.targetId === mutation.recordId)
    .flatMap(({ target, previous, current }): EventDraft[] => {
      if (!current) return [{ ...target, kind: 'deleted' }];
      if (!previous) {
        const worker = 'workerId' in current ? describeWorker(transition, current.workerId) : {};
        return [{ ...target, ...worker, kind: 'created' }];
      }
      if (!mutation.type.endsWith('.update')) return [];
      return [
        {
          ...target,
          kind: 'edited',
          changes: listFieldChanges(transition, previous, mutation.payload),
        },
      ];
    });
}
