import fc, { type Arbitrary } from 'fast-check';

import type {
  HandoverSnapshot,
  Mutation,
  MutationPayload,
  MutationType,
  Verdict,
} from '@/api/types';

import {
  buildInspectionMutation,
  buildItemCreatePayload,
  buildMemberInspection,
  buildMutation,
} from './mutations';
import { createTestId } from './records';

/** Few records, so that random mutations often meet on the same ones. */
export interface Scenario {
  /** Valid mutations that create the records in an empty company. */
  setupMutations: Mutation[];
  /** Well-formed, but not always valid for the current state. */
  mutationArbitrary: Arbitrary<Mutation>;
}

export const HANDOVER_SNAPSHOT: HandoverSnapshot = {
  language: 'en',
  company: { name: 'Test Co', address: null, timeZone: 'Europe/Rome' },
  workerName: 'Worker',
  employeeCode: null,
  unitName: null,
  issuerName: 'Issuer',
  statement: 'I have received the items listed.',
  lines: [
    {
      type: 'item',
      name: 'Harness',
      category: null,
      serial: null,
      kitName: null,
      size: null,
      quantity: 1,
      expiresOn: null,
    },
  ],
};

const createIds = (count: number) => Array.from({ length: count }, createTestId);
const pickFrom = <const T>(values: readonly T[]): Arbitrary<T> => fc.constantFrom(...values);
const EMPTY = fc.constant({});
const NEW_ID = fc.constant(null).map(createTestId);

/** Every date is in 2024 or earlier, so the scenario also runs against a server with a real clock. */
export function createScenario(occurredAt = '2024-06-10T09:00:00.000Z'): Scenario {
  const unitIds = createIds(3);
  const workerIds = createIds(2);
  const itemIds = createIds(6);
  const kitIds = createIds(2);
  const systemIds = createIds(2);
  const stockIds = createIds(2);
  const issueIds = createIds(3);
  const recallIds = createIds(2);
  const checklistIds = createIds(2);
  const getUnitId = (index: number) => unitIds[index % unitIds.length] ?? '';
  const buildItemPayload = (serial: string, unitId: string) =>
    buildItemCreatePayload({ unitId, serial, manufacturedOn: '2020-01-01' });

  const setupMutations = [
    ...unitIds.map((id, index) =>
      buildMutation('unit.create', id, { name: `Unit ${index}`, kind: 'site' }, occurredAt),
    ),
    ...workerIds.map((id, index) =>
      buildMutation(
        'worker.create',
        id,
        { unitId: getUnitId(index), fullName: `Worker ${index}` },
        occurredAt,
      ),
    ),
    ...itemIds.map((id, index) =>
      buildMutation(
        'item.create',
        id,
        buildItemPayload(`K-${index}`, getUnitId(index)),
        occurredAt,
      ),
    ),
    ...kitIds.map((id, index) =>
      buildMutation(
        'kit.create',
        id,
        { unitId: getUnitId(index), name: `Kit ${index}` },
        occurredAt,
      ),
    ),
    ...systemIds.map((id, index) =>
      buildMutation(
        'fallSystem.create',
        id,
        {
          unitId: getUnitId(index),
          name: `System ${index}`,
          kind: 'anchorPoint',
          installedOn: '2024-01-31',
          intervalMonths: 12,
        },
        occurredAt,
      ),
    ),
    ...stockIds.map((id, index) =>
      buildMutation(
        'workwearStock.create',
        id,
        { garmentType: 'Shirt', size: `${index}`, quantity: 8 * index },
        occurredAt,
      ),
    ),
  ];

  const unitId = pickFrom(unitIds);
  const workerId = pickFrom(workerIds);
  const itemId = pickFrom(itemIds);
  const kitId = pickFrom(kitIds);
  const systemId = pickFrom(systemIds);
  const stockId = pickFrom(stockIds);
  const quantity = fc.integer({ min: 1, max: 3 });
  const serial = pickFrom(['K-1', 'k-2 ', 'K-8', 'K-9']);
  const tagUid = pickFrom(['04000001', '04000002']);
  const verdict = pickFrom<Verdict>(['fit', 'fit', 'unfit']);
  const doneOn = pickFrom(['2023-01-31T23:30:00.000Z', '2024-06-01T09:00:00.000Z', occurredAt]);
  const quarantineReason = pickFrom(['damage', 'fallArrest']);
  const quarantine = fc.record({ reason: quarantineReason });
  const componentIds = fc.subarray(itemIds, { maxLength: 1 });
  const retirement = fc.record({ reason: pickFrom(['endOfLife']) });
  const service = fc.record({ reason: pickFrom(['wash', 'repair']) });
  const points = pickFrom(['buckles', 'stitching']).map((key) => [{ key, text: null }]);

  const mutate = <Type extends MutationType>(
    type: Type,
    recordId: Arbitrary<string>,
    payload: Arbitrary<MutationPayload<Type>>,
  ): Arbitrary<Mutation> =>
    fc.tuple(recordId, payload).map(([id, value]) => buildMutation(type, id, value, occurredAt));

  const inspect = (
    targetType: 'item' | 'kit' | 'fallSystem',
    targetId: Arbitrary<string>,
  ): Arbitrary<Mutation> =>
    fc
      .record({
        id: targetId,
        doneOn,
        verdict,
        memberVerdict: verdict,
        memberIds: fc.subarray(itemIds, { maxLength: targetType === 'item' ? 0 : 2 }),
        presentCount: pickFrom([1, 2]),
        clearedDefectIds: fc.subarray(recallIds),
        note: pickFrom([null, 'Checked']),
      })
      .map(({ id, verdict: targetVerdict, memberVerdict, memberIds, presentCount, ...fields }) => ({
        ...buildInspectionMutation(id, targetVerdict, {
          ...fields,
          targetType,
          members: memberIds
            .slice(0, presentCount)
            .map((memberId) => buildMemberInspection(memberId, memberVerdict)),
          absentMemberIds: memberIds.slice(presentCount),
        }),
        occurredAt,
      }));

  const linkingMutations = fc.oneof(
    mutate('item.assign', itemId, fc.record({ workerId })),
    mutate('kit.assign', kitId, fc.record({ workerId })),
    mutate('kit.addMember', kitId, fc.record({ itemId })),
    mutate('kit.addMember', kitId, fc.record({ itemId })),
    mutate('fallSystem.addComponent', systemId, fc.record({ itemId })),
    mutate(
      'workwearIssue.create',
      pickFrom(issueIds),
      fc.record({ workerId, stockId, quantity, issuedOn: pickFrom(['2024-06-01']) }),
    ),
  );

  // These make most later mutations invalid, so they are drawn rarely.
  const destructiveMutations = fc.oneof(
    mutate('unit.delete', unitId, EMPTY),
    mutate('worker.delete', workerId, EMPTY),
    mutate('item.delete', itemId, EMPTY),
    mutate('item.retire', itemId, retirement),
    mutate('item.quarantine', itemId, quarantine),
    mutate(
      'item.quarantine',
      itemId,
      fc.record({ reason: pickFrom(['recall']), recallId: pickFrom(recallIds) }),
    ),
    mutate('kit.delete', kitId, EMPTY),
    mutate('kit.quarantine', kitId, quarantine),
    mutate('fallSystem.delete', systemId, EMPTY),
    mutate(
      'fallSystem.retire',
      systemId,
      fc.record({ reason: pickFrom(['endOfLife']), componentIds }),
    ),
    mutate('workwearStock.delete', stockId, EMPTY),
  );

  const otherMutations = fc.oneof(
    mutate('unit.update', unitId, fc.record({ parentId: fc.option(unitId) })),
    mutate(
      'worker.update',
      workerId,
      fc.record({ unitId, active: pickFrom([true, true, false]) }, { requiredKeys: [] }),
    ),
    mutate(
      'item.create',
      NEW_ID,
      fc.tuple(serial, unitId).map(([text, id]) => buildItemPayload(text, id)),
    ),
    mutate('item.update', itemId, fc.record({ unitId })),
    mutate(
      'item.update',
      itemId,
      fc.record(
        {
          serial,
          intervalMonths: pickFrom([1, 12]),
          priorInspectedOn: pickFrom([null, '2024-01-31']),
          expiresOn: pickFrom([null, '2024-05-01', '2019-01-01']),
        },
        { requiredKeys: [] },
      ),
    ),
    mutate('item.return', itemId, EMPTY),
    mutate('item.service', itemId, service),
    mutate('kit.update', kitId, fc.record({ unitId })),
    mutate('kit.return', kitId, EMPTY),
    mutate('kit.removeMember', kitId, fc.record({ itemId })),
    mutate('fallSystem.update', systemId, fc.record({ unitId, intervalMonths: pickFrom([1, 12]) })),
    mutate('fallSystem.removeComponent', systemId, fc.record({ itemId })),
    mutate(
      'fallSystem.quarantine',
      systemId,
      fc.record({ reason: quarantineReason, componentIds }, { requiredKeys: ['reason'] }),
    ),
    mutate('fallSystem.service', systemId, service),
    mutate(
      'tag.bind',
      itemId,
      fc.record({ targetType: pickFrom(['item']), tagUid, rebind: fc.boolean() }),
    ),
    mutate(
      'tag.bind',
      kitId,
      fc.record({ targetType: pickFrom(['kit']), tagUid, rebind: fc.boolean() }),
    ),
    mutate('tag.unbind', itemId, fc.record({ targetType: pickFrom(['item']), tagUid })),
    inspect('item', itemId),
    inspect('kit', kitId),
    inspect('fallSystem', systemId),
    mutate(
      'checklist.create',
      pickFrom(checklistIds),
      fc.record({ category: pickFrom(['helmet', 'rope']), points }),
    ),
    mutate('checklist.update', pickFrom(checklistIds), fc.record({ points })),
    mutate('workwearStock.update', stockId, fc.record({ size: pickFrom(['0', '2']) })),
    mutate(
      'workwearStock.adjust',
      stockId,
      fc.record({ quantityDelta: pickFrom([-2, 0, 2]), reason: pickFrom(['receive', 'correct']) }),
    ),
    mutate('workwearIssue.return', pickFrom(issueIds), fc.record({ quantity })),
    mutate('workwearIssue.dismiss', pickFrom(issueIds), fc.record({ quantity })),
    mutate(
      'recall.create',
      pickFrom(recallIds),
      pickFrom(['K-4', 'K-8']).map((serialFrom) => ({
        manufacturer: 'altura',
        model: 'Summit Pro',
        serialFrom,
        serialTo: 'K-8',
      })),
    ),
    mutate(
      'handover.create',
      NEW_ID,
      fc.record({
        workerId,
        issuedOn: pickFrom(['2024-06-01']),
        itemIds: fc.subarray(itemIds, { maxLength: 1 }),
        kitIds: fc.subarray(kitIds, { maxLength: 1 }),
        workwear: fc.array(fc.record({ issueId: NEW_ID, stockId, quantity }), { maxLength: 2 }),
        signatureRef: NEW_ID,
        receiptRef: NEW_ID,
        snapshot: fc.constant(HANDOVER_SNAPSHOT),
      }),
    ),
  );

  const mutationArbitrary = fc.oneof(
    { arbitrary: destructiveMutations, weight: 1 },
    { arbitrary: linkingMutations, weight: 5 },
    { arbitrary: otherMutations, weight: 10 },
  );
  return { setupMutations, mutationArbitrary };
}
