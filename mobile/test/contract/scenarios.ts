import { randomUUID } from 'node:crypto';

import { buildInspectionCreate, buildItemCreate } from '../fakeApi/testPhone';
import { createCompany, type ContractServer } from './contractServers';

/** Creates a company with one item. `buildCreate` gives the mutation for another. */
export async function setUpItem(server: ContractServer) {
  const company = await createCompany(server);
  const buildCreate = (payload = {}) =>
    buildItemCreate({ unitId: company.unitId, manufacturedOn: '2020-03-01', ...payload });
  const create = buildCreate({ serial: 'K-1' });
  await company.admin.push(create);
  return { ...company, buildCreate, item: { id: create.recordId, version: 1 } };
}

/** Adds to `setUpItem` a manager whose branch does not contain the item. */
export async function setUpManager(server: ContractServer) {
  const context = await setUpItem(server);
  const branchId = randomUUID();
  await context.admin.push({
    type: 'unit.create',
    recordId: branchId,
    payload: { name: 'Dept A', kind: 'department', parentId: context.unitId },
  });
  return { ...context, branchId, manager: await context.addMember('manager', branchId) };
}

/** Dated now, because these servers run on the real clock. */
export function buildInspection(targetId: string, payload = {}) {
  return buildInspectionCreate(targetId, { doneOn: new Date().toISOString(), ...payload });
}
