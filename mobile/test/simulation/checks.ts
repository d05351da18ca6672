import assert from 'node:assert/strict';

import type { ApiError } from '@/api/ApiError';
import type { HistoryEvent, Mutation } from '@/api/types';
import { COLLECTION_NAMES, type CompanyRecords } from '@/lib/companyRecords';
import { findSystemComponents } from '@/lib/lookups';
import { createStatusWindow, summarizeTargetStatus } from '@/lib/status';
import { findTargetById } from '@/lib/targets';
import { compareStrings } from '@/lib/text';
import { isFailedEntry } from '@/sync/outbox/types';
import { listInspectionParts } from '@/sync/reducers/inspectionParts';
import type { CompanyView } from '@/sync/view/companyView';

import { SAFETY_REPORT_PATTERN } from '../fakeApi/lateReports';
import { selectVisibleRecords } from '../fakeApi/scope';
import type { SimulatedPhone } from './simulatedPhone';
import type { Member, World } from './world';

/** Nothing is due on this date, so only a defect or a retirement makes a record unusable. */
const EARLY_WINDOW = createStatusWindow('2000-01-01', 0);

interface DefectReference {
  targetId: string;
  defectId: string;
}

const getReplicaRecords = (view: CompanyView) => view.steps[0]?.recordsBefore ?? view.records;

function listRecords(records: CompanyRecords) {
  return COLLECTION_NAMES.flatMap((name): readonly { id: string }[] =>
    records[name].toArray(),
  ).sort((first, second) => compareStrings(first.id, second.id));
}

function listOpenDefects({ items, fallSystems }: CompanyRecords): DefectReference[] {
  return [...items.toArray(), ...fallSystems.toArray()].flatMap(({ id, openDefects }) =>
    openDefects.map((defect) => ({ targetId: id, defectId: defect.id })),
  );
}

/** The defects that the user reported by saving `mutation`. */
function listReportedDefects(mutation: Mutation): DefectReference[] {
  const toReferences = (targetIds: readonly string[] = [], defectId = mutation.id) =>
    targetIds.map((targetId) => ({ targetId, defectId }));
  switch (mutation.type) {
    case 'item.quarantine':
      return toReferences([mutation.recordId]);
    case 'fallSystem.quarantine':
      return toReferences([mutation.recordId, ...(mutation.payload.componentIds ?? [])]);
    case 'kit.quarantine':
      return toReferences(mutation.payload.memberIds);
    case 'inspection.create':
      return listInspectionParts(mutation)
        .filter(({ targetType, verdict }) => targetType === 'item' && verdict === 'unfit')
        .flatMap(({ targetId, id }) => toReferences([targetId], id))
        .concat(toReferences(mutation.payload.absentMemberIds, mutation.recordId));
    default:
      return [];
  }
}

function isClearedBy(mutation: Mutation, { defectId }: DefectReference): boolean {
  return (
    mutation.type === 'inspection.create' &&
    listInspectionParts(mutation).some(
      ({ verdict, clearedDefectIds }) => verdict === 'fit' && clearedDefectIds.includes(defectId),
    )
  );
}

/** Unless one of `mutations` clears the defect, its record, kit, system and components are all unusable. */
function checkDefectShown(
  records: CompanyRecords,
  defect: DefectReference,
  mutations: readonly Mutation[],
): void {
  if (mutations.some((mutation) => isClearedBy(mutation, defect))) return;
  const item = records.items.get(defect.targetId);
  const componentIds = findSystemComponents(records, defect.targetId).map(({ id }) => id);
  for (const id of [defect.targetId, item?.kitId, item?.systemId, ...componentIds]) {
    const target = id ? findTargetById(records, id) : undefined;
    if (!target) continue;
    const { status } = summarizeTargetStatus(records, target, EARLY_WINDOW);
    assert.ok(
      status === 'outOfService' || status === 'retired',
      `${target.targetType} ${id} has status ${status} despite defect ${defect.defectId} of ${defect.targetId}`,
    );
  }
}

function checkStock({ workwearStocks }: CompanyRecords): void {
  for (const { id, quantity } of workwearStocks.toArray())
    assert.ok(quantity >= 0, `Stock ${id} has quantity ${quantity}`);
}

const listSavedMutations = ({ phones }: World) =>
  phones.flatMap((phone) => [...phone.savedMutations.values()]);

/** What must hold of a phone's screens at every moment. */
export function checkView(world: World, phone: SimulatedPhone, view: CompanyView): void {
  const replica = getReplicaRecords(view);
  assert.deepEqual(
    listRecords(replica).map(({ id }) => id),
    listRecords(selectVisibleRecords(replica, { ...phone.membership, ...view.scope })).map(
      ({ id }) => id,
    ),
    'The replica holds a record outside its scope',
  );
  checkStock(replica);
  checkStock(view.records);

  const unrefusedMutations = view.steps.flatMap((step) => (step.isFailed ? [] : step.mutation));
  for (const defect of listOpenDefects(replica))
    checkDefectShown(view.records, defect, unrefusedMutations);
  const savedMutations = listSavedMutations(world);
  for (const defect of view.steps.flatMap(({ mutation }) => listReportedDefects(mutation)))
    checkDefectShown(view.records, defect, savedMutations);
}

/** After a sync without faults, nothing is left to send unless an earlier entry has failed. */
export function checkOutboxDrained({ app }: SimulatedPhone): void {
  const entry = app.getEntries().find(({ state }) => state !== 'acknowledged');
  assert.ok(!entry || isFailedEntry(entry), `Mutation ${entry?.mutation.id} is still pending`);
}

/** A record that has left a manager's branch refuses no safety report, since a run is shorter than the grace period. */
export function checkSafetyReportsAccepted({ app }: SimulatedPhone): void {
  for (const { mutation, failure } of app.getEntries()) {
    assert.ok(
      failure?.code !== 'forbidden' || !SAFETY_REPORT_PATTERN.test(mutation.type),
      `${mutation.type} ${mutation.id} is refused as forbidden`,
    );
  }
}

/** Every saved mutation is applied, visible on the phone or discarded by its user; nothing else is applied. */
export async function checkSavedWork({ companyId }: World, { phone, api }: Member) {
  const appliedIds = new Set((await api.pullChanges(companyId)).appliedMutationIds);
  const visibleIds = new Set(phone.app.getEntries().map(({ mutation }) => mutation.id));
  for (const { id, type } of phone.savedMutations.values()) {
    const isAccounted =
      appliedIds.has(id) || visibleIds.has(id) || phone.discardedMutationIds.has(id);
    assert.ok(isAccounted, `Saved ${type} ${id} is lost`);
  }
  for (const id of appliedIds) {
    const isSaved = phone.savedMutations.has(id) || phone.idsFromDiscards.has(id);
    assert.ok(isSaved, `Mutation ${id} is applied, but its save failed`);
    assert.ok(!visibleIds.has(id), `Mutation ${id} is applied, but is still in the outbox`);
  }
  return [...phone.savedMutations.values()].filter(({ id }) => appliedIds.has(id));
}

/** The signature of every applied inspection is on the server, or its upload shows as rejected. */
export async function checkSignatures({ phone, api }: Member, mutations: readonly Mutation[]) {
  const { uploadsByRef } = phone.app.getEngine().uploadsStore.getState();
  for (const mutation of mutations) {
    if (mutation.type !== 'inspection.create') continue;
    const { signatureRef } = mutation.payload;
    const upload = uploadsByRef.get(signatureRef);
    if (upload?.state === 'rejected' && upload.failureCode === 'membershipInactive') continue;
    await api.downloadFile(signatureRef, signatureRef).catch((cause: ApiError) => {
      throw new Error(`Signature ${signatureRef} of ${mutation.id} is lost`, { cause });
    });
  }
}

async function fetchEvents({ ownerApi, companyId }: World): Promise<HistoryEvent[]> {
  const events: HistoryEvent[] = [];
  let cursor: string | undefined;
  do {
    const page = await ownerApi.listEvents({ companyId, cursor });
    events.push(...page.events);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return events;
}

/** A mutation that took effect twice has events from two requests. */
export async function checkAppliedOnce(world: World): Promise<void> {
  const receivedAtByMutationId = new Map<string, string>();
  for (const { mutationId, receivedAt } of await fetchEvents(world)) {
    if (!mutationId) continue;
    const otherReceivedAt = receivedAtByMutationId.get(mutationId) ?? receivedAt;
    assert.ok(receivedAt === otherReceivedAt, `Mutation ${mutationId} was applied twice`);
    receivedAtByMutationId.set(mutationId, receivedAt);
  }
}

export function checkServerRecords(records: CompanyRecords, appliedMutations: readonly Mutation[]) {
  checkStock(records);
  for (const defect of appliedMutations.flatMap(listReportedDefects))
    checkDefectShown(records, defect, appliedMutations);
}

/** The phone shows exactly the server's records that its member may read. */
export function checkConvergence(phone: SimulatedPhone, serverRecords: CompanyRecords): void {
  const view = phone.findView();
  assert.ok(view, 'The phone has no replica');
  assert.deepEqual(
    listRecords(view.records),
    listRecords(selectVisibleRecords(serverRecords, phone.membership)),
  );
}

export function checkReplicaPurged({ app }: SimulatedPhone): void {
  const keys = [...app.devices.keyValueStore.entries.keys()];
  assert.deepEqual(
    keys.filter((key) => key.includes('/replica')),
    [],
    'A former member holds records',
  );
}
