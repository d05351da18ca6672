import type { Target } from '@/lib/targets';
import type { Refusal } from '@/lib/refusal';

/** The initial values of the fields that items, kits and fall systems share. */
export const UNINSPECTED = { tagUid: null, lastInspection: null, inspectionCount: 0 };

/** Deleting a record that is already gone is accepted. */
export function checkDeletable(record: Target['record'] | undefined): Refusal | undefined {
  return record && record.inspectionCount > 0 ? { code: 'hasInspections' } : undefined;
}
