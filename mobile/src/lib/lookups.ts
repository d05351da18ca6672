import type { FallSystem, Handover, Item, Kit, Worker, WorkwearIssue } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { createRecordIndex } from './records';
import {
  compactSerial,
  getModelKey,
  getSerialKey,
  type ModelIdentity,
  type SerialIdentity,
} from './serial';

// Every lookup returns its records in no meaningful order.

const itemsBySerial = createRecordIndex<Item>((item) => compactSerial(item.serial));
const itemsByModel = createRecordIndex<Item>(getModelKey);
const itemsBySystem = createRecordIndex<Item>((item) => item.systemId);
const itemsByHolder = createRecordIndex<Item>((item) => item.holderWorkerId);
const itemsByUnit = createRecordIndex<Item>((item) => item.unitId);
const kitsByHolder = createRecordIndex<Kit>((kit) => kit.holderWorkerId);
const kitsByUnit = createRecordIndex<Kit>((kit) => kit.unitId);
const fallSystemsByUnit = createRecordIndex<FallSystem>((system) => system.unitId);
const workersByUnit = createRecordIndex<Worker>((worker) => worker.unitId);
const issuesByWorker = createRecordIndex<WorkwearIssue>((issue) => issue.workerId);
const issuesByStock = createRecordIndex<WorkwearIssue>((issue) => issue.stockId);
const handoversByWorker = createRecordIndex<Handover>((handover) => handover.workerId);

export const indexSerials = itemsBySerial.indexShard;

/** Exact match, ignoring case and spaces. Different models may share a serial. */
export function findItemsBySerial(records: CompanyRecords, serial: string): readonly Item[] {
  return itemsBySerial.findAll(records.items, compactSerial(serial));
}

/** Returns the item, retired or not and other than `ownId`, that already has `identity`. */
export function findDuplicateItem(
  records: CompanyRecords,
  identity: SerialIdentity,
  ownId?: string,
): Item | undefined {
  const serialKey = getSerialKey(identity);
  return findItemsBySerial(records, identity.serial).find(
    (item) => item.id !== ownId && getSerialKey(item) === serialKey,
  );
}

export function findItemsByModel(
  records: CompanyRecords,
  identity: ModelIdentity,
): readonly Item[] {
  return itemsByModel.findAll(records.items, getModelKey(identity));
}

/** The keys are those of `getModelKey`. */
export function groupItemsByModel(records: CompanyRecords): ReadonlyMap<string, readonly Item[]> {
  return itemsByModel.groupAll(records.items);
}

export function findKitMembers(records: CompanyRecords, kit: Kit): readonly Item[] {
  return kit.memberIds.flatMap((id) => records.items.get(id) ?? []);
}

function groupComponentsBySystem(records: CompanyRecords): ReadonlyMap<string, readonly Item[]> {
  return itemsBySystem.groupAll(records.items);
}

export function findSystemComponents(records: CompanyRecords, systemId: string): readonly Item[] {
  return groupComponentsBySystem(records).get(systemId) ?? [];
}

/** Includes the members of the worker's kits. */
export function findItemsByHolder(records: CompanyRecords, workerId: string): readonly Item[] {
  return itemsByHolder.findAll(records.items, workerId);
}

export function findKitsByHolder(records: CompanyRecords, workerId: string): readonly Kit[] {
  return kitsByHolder.findAll(records.kits, workerId);
}

export function findItemsByUnit(records: CompanyRecords, unitId: string): readonly Item[] {
  return itemsByUnit.findAll(records.items, unitId);
}

export function findKitsByUnit(records: CompanyRecords, unitId: string): readonly Kit[] {
  return kitsByUnit.findAll(records.kits, unitId);
}

export function findFallSystemsByUnit(
  records: CompanyRecords,
  unitId: string,
): readonly FallSystem[] {
  return fallSystemsByUnit.findAll(records.fallSystems, unitId);
}

export function findWorkersByUnit(records: CompanyRecords, unitId: string): readonly Worker[] {
  return workersByUnit.findAll(records.workers, unitId);
}

export function findIssuesByWorker(
  records: CompanyRecords,
  workerId: string,
): readonly WorkwearIssue[] {
  return issuesByWorker.findAll(records.workwearIssues, workerId);
}

export function findIssuesByStock(
  records: CompanyRecords,
  stockId: string,
): readonly WorkwearIssue[] {
  return issuesByStock.findAll(records.workwearIssues, stockId);
}

export function findHandoversByWorker(
  records: CompanyRecords,
  workerId: string,
): readonly Handover[] {
  return handoversByWorker.findAll(records.handovers, workerId);
}
