import type { RootParamList } from '@/navigation/types';

import { expect, t, type Device } from '../../harness';
import type { CaptureOptions } from '../../harness/captureScreen';

/** A route's name and parameters. */
type Route = {
  [Name in keyof RootParamList]: [name: Name, params?: RootParamList[Name]];
}[keyof RootParamList];

/** The keys are the names of the screenshots. */
type RouteTable = Record<string, Route>;

export type RecordIds = Record<
  | 'itemId'
  | 'kitId'
  | 'fallSystemId'
  | 'unitId'
  | 'workerId'
  | 'stockId'
  | 'recallId'
  | 'inspectionId'
  | 'batchId'
  | 'handoverId'
  | 'membershipId',
  string
>;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export const UNKNOWN_IDS: RecordIds = {
  itemId: UNKNOWN_ID,
  kitId: UNKNOWN_ID,
  fallSystemId: UNKNOWN_ID,
  unitId: UNKNOWN_ID,
  workerId: UNKNOWN_ID,
  stockId: UNKNOWN_ID,
  recallId: UNKNOWN_ID,
  inspectionId: UNKNOWN_ID,
  batchId: UNKNOWN_ID,
  handoverId: UNKNOWN_ID,
  membershipId: UNKNOWN_ID,
};

/** The routes that show the company's records as a whole. */
export const OVERVIEW_ROUTES = {
  home: ['Tabs', { screen: 'Home' }],
  items: ['Tabs', { screen: 'Equipment', params: { segment: 'items' } }],
  kits: ['Tabs', { screen: 'Equipment', params: { segment: 'kits' } }],
  systems: ['Tabs', { screen: 'Equipment', params: { segment: 'fallSystems' } }],
  deadlines: ['Tabs', { screen: 'Deadlines' }],
  organization: ['Organization'],
  workers: ['Workers'],
  members: ['Members'],
  workwear: ['Workwear'],
  compliance: ['Compliance'],
  finding: ['ComplianceFinding', { kind: 'noManual' }],
  'rule-set-update': ['RuleSetUpdate'],
  checklists: ['Checklists'],
  recalls: ['Recalls'],
  activity: ['Activity'],
} satisfies RouteTable;

/** The routes that create a record or start a flow. */
export const CREATION_ROUTES = {
  'new-item': ['ItemForm'],
  'new-items': ['BulkRegister'],
  'new-kit': ['KitForm'],
  'new-system': ['FallSystemForm'],
  'new-unit': ['UnitForm'],
  'new-worker': ['WorkerForm'],
  'new-garment': ['AddGarment'],
  'new-delivery': ['ReceiveDelivery'],
  'new-issue': ['IssueWorkwear'],
  'new-handover': ['Handover'],
  'new-batch': ['BatchSetup'],
  'new-recall': ['RecallForm'],
  'new-category': ['ChecklistEditor'],
} satisfies RouteTable;

/** The routes that do not wait for the first pull. */
export const ACCOUNT_ROUTES = {
  more: ['Tabs', { screen: 'More' }],
  'rule-set': ['RuleSet'],
  export: ['Export'],
  import: ['Import'],
  sync: ['Sync'],
  settings: ['Settings'],
  'edit-profile': ['EditProfile'],
  'edit-company': ['EditCompany'],
  'new-invite': ['InviteMember'],
} satisfies RouteTable;

/** The routes that continue a draft or an unsent change, here without one. */
export const DRAFT_ROUTES = {
  batch: ['Batch'],
  'batch-item': ['BatchItem', { itemId: UNKNOWN_ID }],
  'batch-review': ['BatchReview'],
  'inspection-review': ['InspectionReview', { targetId: UNKNOWN_ID }],
  'handover-signature': ['HandoverSignature', { workerId: UNKNOWN_ID }],
  change: ['SyncChange', { mutationId: UNKNOWN_ID }],
  'edit-change': ['EditChange', { mutationId: UNKNOWN_ID }],
  pdf: ['PdfViewer', { path: 'deleted.pdf', name: 'User manual' }],
} satisfies RouteTable;

/** The routes that show or edit one record. */
export function listRecordRoutes(ids: RecordIds) {
  const { itemId, kitId, fallSystemId, unitId, workerId } = ids;
  return {
    item: ['ItemDetail', { itemId }],
    'edit-item': ['ItemForm', { itemId }],
    'record-card': ['RecordCard', { itemId }],
    'bind-tags': ['BindTags', { itemIds: [itemId] }],
    quarantine: ['Quarantine', { targetType: 'item', targetId: itemId }],
    kit: ['KitDetail', { kitId }],
    'edit-kit': ['KitForm', { kitId }],
    system: ['FallSystemDetail', { fallSystemId }],
    'edit-system': ['FallSystemForm', { fallSystemId }],
    unit: ['UnitDetail', { unitId }],
    'unit-items': ['UnitItems', { unitId }],
    'edit-unit': ['UnitForm', { unitId }],
    worker: ['WorkerDetail', { workerId }],
    'edit-worker': ['WorkerForm', { workerId }],
    'worker-workwear': ['WorkwearHistory', { workerId }],
    leaver: ['Leaver', { workerId }],
    handover: ['Handover', { workerId }],
    stock: ['StockDetail', { stockId: ids.stockId }],
    recall: ['RecallDetail', { recallId: ids.recallId }],
    member: ['MemberDetail', { membershipId: ids.membershipId }],
    'signed-inspection': ['InspectionDetail', { inspectionId: ids.inspectionId }],
    'signed-batch': ['BatchDetail', { batchId: ids.batchId }],
    'signed-handover': ['HandoverDetail', { handoverId: ids.handoverId }],
    inspection: ['Inspection', { targetType: 'kit', targetId: kitId }],
  } satisfies RouteTable;
}

/** Replaces the navigation stack with `route`, over the tabs. */
export async function openRoute({ page }: Device, [name, params]: Route): Promise<void> {
  const route = { name, params };
  const routes = name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route];
  await page.waitForFunction(() => window.holdfastNavigation.isReady());
  await page.evaluate((state) => window.holdfastNavigation.resetRoot(state), { routes });
}

export function getLoadingIndicator({ page }: Device) {
  return page.getByRole('progressbar', { name: t('common:loading') });
}

/** Captures each of `routes` as `<directory>/<key>`, once it has stopped loading. */
export async function captureRoutes(
  device: Device,
  directory: string,
  routes: RouteTable,
  options?: CaptureOptions,
): Promise<void> {
  for (const [name, route] of Object.entries(routes)) {
    await openRoute(device, route);
    await expect(getLoadingIndicator(device), name).toHaveCount(0);
    await device.captureScreen(`${directory}/${name}`, options);
  }
}
