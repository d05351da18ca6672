import type {
  Checklist,
  Company,
  Defect,
  FallSystem,
  InspectionSummary,
  Item,
  Kit,
  Recall,
  SyncRecords,
  Unit,
  Worker,
  WorkwearIssue,
  WorkwearStock,
} from '@/api/types';
import { createCompanyRecords, type CompanyRecords } from '@/lib/companyRecords';
import { getRuleSetKey } from '@/lib/compliance/ruleSets';

import { buildRuleSet } from './ruleSets';

let sequenceNumber = 0;

/** Returns a UUID that is unique in the test file and sorts in creation order. */
export function createTestId(): string {
  sequenceNumber += 1;
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export const TEST_COMPANY_ID = createTestId();
export const TEST_UNIT_ID = createTestId();
export const TEST_USER_ID = createTestId();
export const TEST_USER_NAME = 'Sam Rivera';

/** Default records are in service at this time. */
export const TEST_NOW = '2027-01-10T09:00:00.000Z';
export const TEST_TODAY = '2027-01-10';

const buildIdentity = () => ({ id: createTestId(), companyId: TEST_COMPANY_ID, version: 1 });

/** Applies the first of `ruleSets`. */
export function buildCompany(overrides: Partial<Company> = {}): Company {
  const ruleSet = overrides.ruleSets?.[0] ?? buildRuleSet();
  return {
    id: TEST_COMPANY_ID,
    version: 1,
    name: 'Test Co',
    country: 'IT',
    timeZone: 'Europe/Rome',
    address: null,
    createdAt: '2026-01-01T09:00:00.000Z',
    ruleSetKey: getRuleSetKey(ruleSet),
    ruleSets: [ruleSet],
    ...overrides,
  };
}

export function buildUnit(overrides: Partial<Unit> = {}): Unit {
  return { ...buildIdentity(), parentId: null, name: 'Harbour site', kind: 'site', ...overrides };
}

export function buildWorker(overrides: Partial<Worker> = {}): Worker {
  return {
    ...buildIdentity(),
    unitId: TEST_UNIT_ID,
    fullName: 'Marta Conti',
    employeeCode: null,
    active: true,
    ...overrides,
  };
}

/** `nextDueOn` is not derived from the other overrides: set it to choose the status. */
export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    ...buildIdentity(),
    unitId: TEST_UNIT_ID,
    type: 'ppe',
    category: 'fullBodyHarness',
    manufacturer: 'Altura',
    model: 'Summit Pro',
    serial: `H-${String(sequenceNumber).padStart(5, '0')}`,
    manufacturerContact: null,
    batchNumber: null,
    manufacturedOn: '2026-03-01',
    purchasedOn: null,
    firstUseOn: '2026-07-01',
    priorInspectedOn: null,
    intervalMonths: 12,
    serviceLifeYears: null,
    expiresOn: null,
    washLimit: null,
    notes: null,
    photoRef: null,
    documents: [],
    createdOn: '2026-07-01',
    washCount: 0,
    holderWorkerId: null,
    kitId: null,
    systemId: null,
    tagUid: null,
    lastInspection: null,
    inspectionCount: 0,
    lastInspectedOn: null,
    nextDueOn: '2027-07-01',
    retiredOn: null,
    openDefects: [],
    ...overrides,
  };
}

export function buildFallSystem(overrides: Partial<FallSystem> = {}): FallSystem {
  return {
    ...buildIdentity(),
    unitId: TEST_UNIT_ID,
    name: 'Roof lifeline',
    kind: 'horizontalLifeline',
    installedOn: '2026-07-01',
    priorInspectedOn: null,
    intervalMonths: 12,
    locationNote: null,
    photoRef: null,
    documents: [],
    tagUid: null,
    lastInspection: null,
    inspectionCount: 0,
    lastInspectedOn: null,
    nextDueOn: '2027-07-01',
    retiredOn: null,
    openDefects: [],
    ...overrides,
  };
}

/** Give members a `kitId`; `buildCompanyRecords` derives `memberIds`. */
export function buildKit(overrides: Partial<Kit> = {}): Kit {
  return {
    ...buildIdentity(),
    unitId: TEST_UNIT_ID,
    name: 'Rope kit 04',
    code: null,
    photoRef: null,
    holderWorkerId: null,
    memberIds: [],
    tagUid: null,
    lastInspection: null,
    inspectionCount: 0,
    ...overrides,
  };
}

export function buildDefect(overrides: Partial<Defect> = {}): Defect {
  return {
    id: createTestId(),
    kind: 'damage',
    at: '2027-01-05T09:00:00.000Z',
    note: null,
    ...overrides,
  };
}

export function buildInspectionSummary(
  overrides: Partial<InspectionSummary> = {},
): InspectionSummary {
  return {
    id: createTestId(),
    parentInspectionId: null,
    doneOn: '2026-07-01T09:00:00.000Z',
    verdict: 'fit',
    inspectorUserId: TEST_USER_ID,
    inspectorName: TEST_USER_NAME,
    reportRef: createTestId(),
    isVoid: false,
    ...overrides,
  };
}

export function buildChecklist(overrides: Partial<Checklist> = {}): Checklist {
  return {
    ...buildIdentity(),
    category: 'fullBodyHarness',
    points: [{ key: 'stitching', text: null }],
    ...overrides,
  };
}

export function buildWorkwearStock(overrides: Partial<WorkwearStock> = {}): WorkwearStock {
  return {
    ...buildIdentity(),
    garmentType: 'Shirt',
    size: 'M',
    lowStockLevel: null,
    quantity: 5,
    ...overrides,
  };
}

export function buildWorkwearIssue(
  worker: Worker,
  stock: WorkwearStock,
  overrides: Partial<WorkwearIssue> = {},
): WorkwearIssue {
  return {
    id: createTestId(),
    companyId: TEST_COMPANY_ID,
    workerId: worker.id,
    stockId: stock.id,
    garmentType: stock.garmentType,
    size: stock.size,
    quantity: 1,
    returnedQuantity: 0,
    dismissedQuantity: 0,
    issuedOn: '2027-01-05',
    returnedOn: null,
    state: 'issued',
    handoverId: null,
    ...overrides,
  };
}

export function buildRecall(overrides: Partial<Recall> = {}): Recall {
  return {
    id: createTestId(),
    companyId: TEST_COMPANY_ID,
    createdAt: '2027-01-05T09:00:00.000Z',
    manufacturer: 'Altura',
    model: 'Summit Pro',
    serialFrom: null,
    serialTo: null,
    manufacturedFrom: null,
    manufacturedTo: null,
    note: null,
    excludedItemIds: [],
    ...overrides,
  };
}

/** Adds the default company and the unit `TEST_UNIT_ID`, and derives each kit's `memberIds`. */
export function buildCompanyRecords(records: Partial<SyncRecords> = {}): CompanyRecords {
  const { units = [], items = [], kits = [] } = records;
  const getMemberIds = (kit: Kit) =>
    items
      .filter((item) => item.kitId === kit.id)
      .map((item) => item.id)
      .sort();
  return createCompanyRecords({
    companies: [buildCompany()],
    ...records,
    units: [buildUnit({ id: TEST_UNIT_ID }), ...units],
    kits: kits.map((kit) => ({ ...kit, memberIds: getMemberIds(kit) })),
  });
}
