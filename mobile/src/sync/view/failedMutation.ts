import type { FallSystem, Item, Kit, Mutation } from '@/api/types';
import { putRecords, type CompanyRecords } from '@/lib/companyRecords';
import { findDuplicateItem } from '@/lib/lookups';
import type { IdentifiedRecord, RecordTable } from '@/lib/records';

import { applyMutation, type MutationContext } from '../reducers';

/** Later pending work may refer to these records, so they stay visible until the user decides. */
const VISIBLE_CREATE_PATTERN = /^(unit|worker|fallSystem|kit)\.create$/;

function mergeWorseFacts<Equipment extends Item | FallSystem>(
  current: Equipment,
  attempted: Equipment,
): Equipment {
  const addedDefects = attempted.openDefects.filter(
    (defect) => !current.openDefects.some(({ id }) => id === defect.id),
  );
  return {
    ...current,
    openDefects: [...current.openDefects, ...addedDefects],
    nextDueOn: attempted.nextDueOn < current.nextDueOn ? attempted.nextDueOn : current.nextDueOn,
    retiredOn: current.retiredOn ?? attempted.retiredOn,
  };
}

/** A system shows its worst component, so one whose addition was refused still counts. */
function mergeWorseItem(current: Item, attempted: Item): Item {
  return {
    ...mergeWorseFacts(current, attempted),
    washCount: Math.max(current.washCount, attempted.washCount),
    systemId: current.systemId ?? attempted.systemId,
  };
}

/** A kit shows its worst member, so one whose addition was refused still counts. */
function mergeWorseKit(current: Kit, attempted: Kit): Kit {
  return { ...current, memberIds: [...new Set([...current.memberIds, ...attempted.memberIds])] };
}

function mergeChangedRecords<Value extends IdentifiedRecord>(
  current: RecordTable<Value>,
  attempted: RecordTable<Value>,
  merge: (currentRecord: Value, attemptedRecord: Value) => Value,
): RecordTable<Value> {
  const mergedRecords: Value[] = [];
  attempted.shards.forEach((shard, shardIndex) => {
    if (shard === current.shards[shardIndex]) return;
    shard.forEach((attemptedRecord) => {
      const currentRecord = current.get(attemptedRecord.id);
      if (currentRecord && currentRecord !== attemptedRecord) {
        mergedRecords.push(merge(currentRecord, attemptedRecord));
      }
    });
  });
  return current.setMany(mergedRecords);
}

/** An item that was registered twice is one object, so the refused copy shows what is known of the other. */
function mergeDuplicateFacts(records: CompanyRecords, itemId: string): CompanyRecords {
  const item = records.items.get(itemId);
  const duplicate = item && findDuplicateItem(records, item, itemId);
  return duplicate
    ? putRecords(records, 'items', [mergeWorseItem(item, { ...duplicate, systemId: null })])
    : records;
}

/** Of a mutation that the server refused, applies only what makes a status worse. */
export function applyFailedMutation(
  records: CompanyRecords,
  mutation: Mutation,
  context: MutationContext,
): CompanyRecords {
  const attempted = applyMutation(records, mutation, context);
  if (mutation.type === 'item.create') return mergeDuplicateFacts(attempted, mutation.recordId);
  if (VISIBLE_CREATE_PATTERN.test(mutation.type)) return attempted;
  return {
    ...records,
    items: mergeChangedRecords(records.items, attempted.items, mergeWorseItem),
    kits: mergeChangedRecords(records.kits, attempted.kits, mergeWorseKit),
    fallSystems: mergeChangedRecords(records.fallSystems, attempted.fallSystems, mergeWorseFacts),
  };
}
