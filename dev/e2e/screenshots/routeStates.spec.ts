import { ACCOUNTS, expect, t, test } from '../harness';
import {
  ACCOUNT_ROUTES,
  captureRoutes,
  CREATION_ROUTES,
  DRAFT_ROUTES,
  getLoadingIndicator,
  listRecordRoutes,
  openRoute,
  OVERVIEW_ROUTES,
  UNKNOWN_IDS,
} from './support/routes';

const RECORD_ROUTES = listRecordRoutes(UNKNOWN_IDS);
const PULLED_ROUTES = { ...OVERVIEW_ROUTES, ...CREATION_ROUTES, ...RECORD_ROUTES };
const ALL_ROUTES = { ...PULLED_ROUTES, ...ACCOUNT_ROUTES };
const ROUTE_NAMES_CLOSED_TO_INSPECTORS = [
  'members',
  'member',
  'new-invite',
  'edit-company',
  'new-unit',
  'checklists',
  'new-category',
  'rule-set-update',
  'new-garment',
  'new-delivery',
  'compliance',
  'finding',
  'workwear',
  'stock',
  'worker-workwear',
  'new-issue',
  'new-worker',
  'new-handover',
  'leaver',
];

async function openInspectorDevice({ company, signIn, openDevice }) {
  const inspector = await signIn(ACCOUNTS.inspector);
  await company.addMember(inspector, 'inspector');
  return openDevice(company.withAuthor(inspector));
}

/** Opens a phone before its first pull, on which `handleRequest` answers every request. */
async function openUnsyncedDevice({ backend, company, openDevice }, handleRequest) {
  const device = await openDevice(company, { isSynced: false, isOffline: true });
  await device.page.route(`${backend.apiUrl}/**`, handleRequest);
  await device.setOffline(false);
  await device.restart();
  return device;
}

test('routes during the first pull', async ({ backend, company, openDevice }) => {
  const device = await openUnsyncedDevice({ backend, company, openDevice }, () => {});
  for (const [name, route] of Object.entries(PULLED_ROUTES)) {
    await openRoute(device, route);
    await expect(getLoadingIndicator(device), name).toBeVisible();
    await device.captureScreen(`loading/${name}`);
  }
});

test('routes after the first pull has failed', async ({ backend, company, openDevice }) => {
  const device = await openUnsyncedDevice({ backend, company, openDevice }, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal', message: 'Test failure' } } }),
  );
  await captureRoutes(device, 'error', { ...PULLED_ROUTES, sync: ACCOUNT_ROUTES.sync });
});

test('routes offline before the first pull', async ({ company, openDevice }) => {
  const device = await openDevice(company, { isSynced: false, isOffline: true });
  await captureRoutes(device, 'offline', ALL_ROUTES);
});

test('routes of an empty company', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  await captureRoutes(device, 'empty', { ...OVERVIEW_ROUTES, ...CREATION_ROUTES });
});

test('routes whose record or draft is gone', async ({ company, openDevice }) => {
  company.addUnit();
  const device = await openDevice(company);
  await captureRoutes(device, 'gone', { ...RECORD_ROUTES, ...DRAFT_ROUTES });
});

test('routes that are closed to an inspector', async ({ company, signIn, openDevice }) => {
  const device = await openInspectorDevice({ company, signIn, openDevice });
  for (const name of ROUTE_NAMES_CLOSED_TO_INSPECTORS) {
    await openRoute(device, ALL_ROUTES[name]);
    await expect(device.getText(t('common:noPermission.title')), name).toBeVisible();
    await device.captureScreen(`no-permission/${name}`);
  }
});

test("an inspector's routes in an empty company", async ({ company, signIn, openDevice }) => {
  const device = await openInspectorDevice({ company, signIn, openDevice });
  const { home, items, organization, workers } = OVERVIEW_ROUTES;
  const { more, settings } = ACCOUNT_ROUTES;
  const routes = { home, items, organization, workers, more, settings };
  await captureRoutes(device, 'empty-inspector', routes);
});
