import type { DemoLogin, DemoTag } from '../services/devServiceTypes';
import { ACCOUNTS } from './accounts';
import { ApiSession, type ApiEndpoint } from './apiSession';
import { CompanySeeder } from './companySeeder';
import { addDemoItems, addDemoKits, addDemoSystems } from './demoEquipment';
import { addDemoOrganization } from './demoOrganization';
import { addDemoWorkwear } from './demoWorkwear';
import { EquipmentHistory } from './equipmentHistory';
import { PRODUCTS } from './products';

/** A tag that no demo record is bound to. */
export const UNKNOWN_TAG_UID = '04F1E2D3C4B5A6';

const LOGINS: DemoLogin[] = [
  createLogin(ACCOUNTS.admin, 'Admin of Altavia Access'),
  createLogin(ACCOUNTS.manager, 'Manager of the Rope access department'),
  createLogin(ACCOUNTS.inspector, 'Inspector with two client companies'),
];

export type Demo = Awaited<ReturnType<typeof loadDemo>>;

function createLogin({ email, name }: { email: string; name: string }, description: string) {
  return { email, name, description };
}

async function loadMainCompany(admin: ApiSession, manager: ApiSession, inspector: ApiSession) {
  const company = await CompanySeeder.create(admin, { name: 'Altavia Access' });
  const history = new EquipmentHistory(company, inspector);
  const address = 'Via del Lavoro 18, 37135 Verona';
  history.past.enqueueMutation('company.update', company.id, { address }, 1);

  const organization = addDemoOrganization(company);
  await company.addMember(manager, 'manager', organization.units.ropeAccess.id);
  await company.addMember(inspector, 'inspector');
  const inviteCode = await company.createInviteCode({
    role: 'manager',
    unitId: organization.units.turbines.id,
  });

  const records = {
    ...organization,
    ...addDemoItems(history, organization),
    kits: addDemoKits(history, organization),
    systems: addDemoSystems(history, organization),
    ...addDemoWorkwear(history, organization),
  };
  await company.flush();
  return { company, inviteCode, ...records };
}

async function loadSecondCompany(admin: ApiSession, inspector: ApiSession) {
  const company = await CompanySeeder.create(admin, { name: 'Harbour Steelworks' });
  await company.addMember(inspector, 'inspector');

  const history = new EquipmentHistory(company, inspector);
  const yard = history.past.addUnit({ name: 'Genoa yard' });
  const cranes = history.past.addUnit({ name: 'Crane maintenance', parentId: yard.id });
  const worker = history.past.addWorker({ fullName: 'Nadia Costa', unitId: cranes.id });
  const item = history.addHeldItem(PRODUCTS.harness, worker, 75);
  history.addHeldItem(PRODUCTS.energyAbsorber, worker, -8);
  history.addInspectedItem(PRODUCTS.retractable, cranes, -35);
  history.addInspectedItem(PRODUCTS.helmet, yard, 14);
  await company.flush();
  return { company, item };
}

function listTags(
  { items, kits, systems }: Awaited<ReturnType<typeof loadMainCompany>>,
  secondCompanyItem: { tagUid: string },
): DemoTag[] {
  const targetsByLabel = {
    'Harness, in service': items.inService,
    'Lanyard, due soon': items.due,
    'Fall arrester, overdue': items.overdue,
    'Helmet, expired': items.expired,
    'Harness, failed inspection': items.outOfService,
    'Absorber, arrested a fall': items.fallArrest,
    'Ascender, recalled': items.recalled,
    'Rope, retired': items.retired,
    'High-visibility jacket': items.garment,
    'Rope access kit': kits.inService,
    'Roof lifeline': systems.due,
    'Harness of the other client': secondCompanyItem,
    'Unknown tag': { tagUid: UNKNOWN_TAG_UID },
  };
  return Object.entries(targetsByLabel).map(([label, { tagUid }]) => ({ tagUid, label }));
}

/** Creates the two demo companies through the public API, with dates relative to today. */
export async function loadDemo(endpoint: ApiEndpoint) {
  const admin = await ApiSession.signIn(endpoint, ACCOUNTS.admin);
  const manager = await ApiSession.signIn(endpoint, ACCOUNTS.manager);
  const inspector = await ApiSession.signIn(endpoint, ACCOUNTS.inspector);
  const secondAdmin = await ApiSession.signIn(endpoint, ACCOUNTS.secondAdmin);

  const mainCompany = await loadMainCompany(admin, manager, inspector);
  const secondClient = await loadSecondCompany(secondAdmin, inspector);
  const tags = listTags(mainCompany, secondClient.item);
  return { ...mainCompany, secondClient, admin, manager, inspector, logins: LOGINS, tags };
}
