import type { CollectionName } from '@/api/types';
import { putRecords, type CompanyRecords, type RecordOf } from '@/lib/companyRecords';
import type { Refusal } from '@/lib/refusal';

export type VersionedCollection = {
  [Name in CollectionName]: RecordOf<Name> extends { version: number } ? Name : never;
}[CollectionName];

export const RECORD_NOT_FOUND: Refusal = { code: 'recordNotFound' };

/** An absent `id` is an optional reference that is not set, and passes. */
export function checkExists(
  records: CompanyRecords,
  collection: CollectionName,
  id: string | null | undefined,
): Refusal | undefined {
  return id && !records[collection].has(id) ? RECORD_NOT_FOUND : undefined;
}

export function checkUnusedId(
  records: CompanyRecords,
  collection: CollectionName,
  id: string,
): Refusal | undefined {
  return records[collection].has(id) ? { code: 'duplicateId' } : undefined;
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function isJsonEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) return first === second;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isJsonEqual(first[key], second[key]))
  );
}

/** Returns the entries of `changes` that differ from `record`. Undefined means "not sent", as it does in JSON. */
export function pickChangedFields<T extends object>(record: T, changes: Partial<T>): Partial<T> {
  const changedFields: Partial<T> = {};
  for (const field in changes) {
    const value = changes[field];
    if (value !== undefined && !isJsonEqual(value, record[field])) changedFields[field] = value;
  }
  return changedFields;
}

/** Returns `record` itself when `changes` changes nothing. */
export function mergeChanges<T extends object>(record: T, changes: Partial<T>): T {
  const changedFields = pickChangedFields(record, changes);
  return Object.keys(changedFields).length > 0 ? { ...record, ...changedFields } : record;
}

/** Keeps the existing record when the id is taken. */
export function insertRecord<Name extends CollectionName>(
  records: CompanyRecords,
  collection: Name,
  record: RecordOf<Name>,
): CompanyRecords {
  return records[collection].has(record.id) ? records : putRecords(records, collection, [record]);
}

/** Changes the records that exist among `ids` without raising their version. */
export function patchRecords<Name extends CollectionName>(
  records: CompanyRecords,
  collection: Name,
  ids: readonly string[],
  changes: Partial<RecordOf<Name>>,
): CompanyRecords {
  const changedRecords = ids.flatMap((id) => {
    const record = records[collection].get(id);
    const merged = record && mergeChanges(record, changes);
    return merged && merged !== record ? [merged] : [];
  });
  return putRecords(records, collection, changedRecords);
}

/** Applies an `update` payload, raising the version when it changes something. */
export function editRecord<Name extends VersionedCollection>(
  records: CompanyRecords,
  collection: Name,
  id: string,
  changes: Partial<RecordOf<Name>>,
): CompanyRecords {
  const record = records[collection].get(id);
  if (!record) return records;
  const edited = mergeChanges(record, changes);
  return edited === record
    ? records
    : putRecords(records, collection, [{ ...edited, version: record.version + 1 }]);
}

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
