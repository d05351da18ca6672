import fc from 'fast-check';

import type { Mutation, MutationByType } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { listComponentIds } from '@/lib/safety/quarantine';
import { findTargetById } from '@/lib/targets';
import type { MutationInput } from '@/sync/enqueue';
import { remapItemId } from '@/sync/reducers';

import { buildMutation } from '../builders';
import { createScenario } from '../builders/mutationArbitrary';
import { findVersionedRecord } from '../fakeApi/versionedRecords';
import type { Random } from './random';

const SAMPLE_COUNT = 600;
const TEST_ID_PATTERN = /00000000-0000-4000-8000-\d{12}/g;

/** Test ids count up within a process, so they would depend on the seeds that ran before. */
function replaceTestIds<Value>(value: Value, random: Random): Value {
  const uuidsByTestId = new Map<string, string>();
  return JSON.parse(
    JSON.stringify(value).replace(TEST_ID_PATTERN, (testId) => {
      const uuid = uuidsByTestId.get(testId) ?? random.createUuid();
      uuidsByTestId.set(testId, uuid);
      return uuid;
    }),
  );
}

export type Workload = ReturnType<typeof createWorkload>;

/** The random mutations of `createScenario`, adapted to what a phone shows, and the types that it lacks. */
export function createWorkload(seed: number, random: Random) {
  const scenario = createScenario();
  const { setupMutations, samples } = replaceTestIds(
    {
      setupMutations: scenario.setupMutations,
      samples: fc.sample(scenario.mutationArbitrary, {
        seed,
        numRuns: SAMPLE_COUNT,
        unbiased: true,
      }),
    },
    random,
  );

  function pickRecordId(table: { toArray(): readonly { id: string }[] }): string {
    const ids = table.toArray().map(({ id }) => id);
    return ids.length > 0 ? random.pickValue(ids) : random.createUuid();
  }

  function buildExtraMutation(records: CompanyRecords, now: string): Mutation {
    const { createUuid } = random;
    const name = `Name ${random.getInteger(1000)}`;
    const itemId = pickRecordId(records.items);
    const kitId = pickRecordId(records.kits);
    const systemId = pickRecordId(records.fallSystems);
    const mutations: Mutation[] = [
      { ...random.pickValue(setupMutations), recordId: createUuid() },
      buildMutation('company.update', pickRecordId(records.companies), { name }),
      buildMutation('checklist.delete', pickRecordId(records.checklists), {}),
      buildMutation('recall.delete', pickRecordId(records.recalls), {}),
      buildMutation('recall.excludeItem', pickRecordId(records.recalls), { itemId }),
      buildMutation('item.quarantine', itemId, { reason: 'fallArrest' }),
      buildMutation('kit.quarantine', kitId, {
        reason: 'damage',
        memberIds: records.kits.get(kitId)?.memberIds,
      }),
      buildMutation('fallSystem.quarantine', systemId, { reason: 'fallArrest' }),
    ];
    const inspectionId = records.items.get(itemId)?.lastInspection?.id;
    if (inspectionId) {
      mutations.push(
        buildMutation('inspection.void', inspectionId, { reason: 'Wrong item' }),
        buildMutation('inspectionBatch.create', createUuid(), {
          doneOn: now,
          inspectionIds: [inspectionId],
          signatureRef: createUuid(),
          certificateRef: createUuid(),
        }),
      );
    }
    return random.pickValue(mutations);
  }

  /** Like the inspection screen, lists only the defects that the phone shows. */
  function adaptInspection(
    { payload, ...mutation }: MutationByType['inspection.create'],
    records: CompanyRecords,
    now: string,
  ): Mutation {
    function listClearedDefects(targetId: string) {
      const record = findTargetById(records, targetId)?.record;
      const defects = record && 'openDefects' in record ? record.openDefects : [];
      return { clearedDefectIds: defects.map(({ id }) => id), note: 'Checked' };
    }
    const members = payload.members?.map((member) => ({
      ...member,
      ...listClearedDefects(member.targetId),
    }));
    return {
      ...mutation,
      payload: { ...payload, ...listClearedDefects(payload.targetId), members, doneOn: now },
    };
  }

  function takeMutation(records: CompanyRecords, now: string): Mutation {
    const sample = random.rollPercent(20) ? undefined : samples.pop();
    if (!sample) return buildExtraMutation(records, now);
    // This gives work to the items that the phones have created.
    const mutation = remapItemId(sample, pickRecordId(records.items), pickRecordId(records.items));
    return mutation.type === 'inspection.create'
      ? adaptInspection(mutation, records, now)
      : mutation;
  }

  /** Like the safety screens, names the components that the phone shows. */
  function getPayload({ type, recordId, payload }: Mutation, records: CompanyRecords) {
    return type === 'fallSystem.quarantine' || type === 'fallSystem.retire'
      ? { ...payload, componentIds: listComponentIds(records, recordId) }
      : payload;
  }

  return {
    setupMutations,
    /** The next input for a phone that shows `records` and whose clock reads `now`. Rules may refuse it. */
    takeInput(records: CompanyRecords, now: string): MutationInput {
      const mutation = takeMutation(records, now);
      const { type, recordId } = mutation;
      const payload = getPayload(mutation, records);
      const baseVersion = findVersionedRecord(records, { type, recordId })?.version;
      // Destructuring separates `type` from `payload`; both come from one mutation.
      return { type, recordId, payload, baseVersion } as MutationInput;
    },
  };
}
