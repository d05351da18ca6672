import type { FallSystem, Item, Mutation } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { RecordTable } from '@/lib/records';

import { applyMutation, type MutationContext } from '../reducers';

/** Later pending work may refer to these records, so they stay visible until the user decides. */
const VISIBLE_CREATE_PATTERN = /^(unit|worker|item|fallSystem|kit)\.create$/;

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

function mergeWorseTable<Equipment extends Item | FallSystem>(
  current: RecordTable<Equipment>,
  attempted: RecordTable<Equipment>,
): RecordTable<Equipment> {
  const mergedRecords: Equipment[] = [];
  attempted.shards.forEach((shard, shardIndex) => {
    if (shard === current.shards[shardIndex]) return;
    shard.forEach((attemptedRecord) => {
      const currentRecord = current.get(attemptedRecord.id);
      if (currentRecord && currentRecord !== attemptedRecord) {
        mergedRecords.push(mergeWorseFacts(currentRecord, attemptedRecord));
      }
    });
  });
  return current.setMany(mergedRecords);
}

/** Of a mutation that the server refused, applies only what makes a status worse. */
export function applyFailedMutation(
  records: CompanyRecords,
  mutation: Mutation,
  context: MutationContext,
): CompanyRecords {
  const attempted = applyMutation(records, mutation, context);
  if (VISIBLE_CREATE_PATTERN.test(mutation.type)) return attempted;
  return {
    ...records,
    items: mergeWorseTable(records.items, attempted.items),
    fallSystems: mergeWorseTable(records.fallSystems, attempted.fallSystems),
  };
}
