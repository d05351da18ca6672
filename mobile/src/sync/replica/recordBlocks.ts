import type { IdentifiedRecord } from '@/lib/records';

import type { Change } from './changeLog';

type JsonObject = Record<string, unknown>;

/** One field of the records in a block. */
interface Column {
  /** The distinct values, in the order of their first use. */
  values: unknown[];
  /** For each record, the index of its value. Absent when there is one value, or one per record. */
  indexes?: number[];
}

/**
 * Consecutive records that have the same fields, stored by column. Each field name and each distinct value is
 * stored once, which takes about a third of the length of the records' own JSON.
 */
interface RecordBlock {
  recordCount: number;
  columns: Record<string, Column>;
}

export type PackedChange = Change | RecordBlock;

function packColumn(records: readonly JsonObject[], fieldName: string): Column {
  const values: unknown[] = [];
  // Two maps, so that the string "[]" does not match an empty array.
  const indexByPrimitive = new Map<unknown, number>();
  const indexByJson = new Map<unknown, number>();
  const indexes = records.map(({ [fieldName]: value }) => {
    const isObject = typeof value === 'object' && value !== null;
    const indexByKey = isObject ? indexByJson : indexByPrimitive;
    const key = isObject ? JSON.stringify(value) : value;
    let index = indexByKey.get(key);
    if (index === undefined) {
      index = values.push(value) - 1;
      indexByKey.set(key, index);
    }
    return index;
  });
  return values.length === 1 || values.length === records.length ? { values } : { values, indexes };
}

function packBlock(records: readonly object[]): RecordBlock {
  const columns: RecordBlock['columns'] = {};
  for (const fieldName of Object.keys(records[0] ?? {}))
    columns[fieldName] = packColumn(records as JsonObject[], fieldName);
  return { recordCount: records.length, columns };
}

function unpackBlock({ recordCount, columns }: RecordBlock): IdentifiedRecord[] {
  const entries = Object.entries(columns);
  const firstRecord = Object.fromEntries(entries.map(([name, { values }]) => [name, values[0]]));
  // Copying a record is much faster than adding its fields one by one.
  const records: JsonObject[] = Array.from({ length: recordCount }, () => ({ ...firstRecord }));
  for (const [fieldName, { values, indexes }] of entries) {
    if (values.length === 1) continue;
    for (let recordIndex = 1; recordIndex < recordCount; recordIndex += 1) {
      const valueIndex = indexes ? indexes[recordIndex]! : recordIndex;
      if (valueIndex > 0) records[recordIndex]![fieldName] = values[valueIndex];
    }
  }
  return records as unknown as IdentifiedRecord[];
}

/** Replaces each run of records that have the same fields by a block. The records must be JSON values. */
export function packChanges(changes: readonly Change[]): PackedChange[] {
  const runs: (string | IdentifiedRecord[])[] = [];
  let runFieldNames = '';
  for (const change of changes) {
    if (typeof change === 'string') {
      runs.push(change);
      continue;
    }
    const run = runs.at(-1);
    const fieldNames = JSON.stringify(Object.keys(change));
    if (Array.isArray(run) && fieldNames === runFieldNames) run.push(change);
    else runs.push([change]);
    runFieldNames = fieldNames;
  }
  return runs.flatMap<PackedChange>((run) =>
    typeof run === 'string' || run.length === 1 ? run : packBlock(run),
  );
}

/** The inverse of `packChanges`. Records of one block share their equal arrays and objects. */
export function unpackChanges(packedChanges: readonly PackedChange[]): Change[] {
  const runs = packedChanges.map((change) =>
    typeof change === 'string' || 'id' in change ? change : unpackBlock(change),
  );
  return ([] as Change[]).concat(...runs);
}
