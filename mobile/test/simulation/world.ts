import type { PullResponse, Role, UpdateMembershipRequest } from '@/api/types';
import { createCompanyRecords, type CompanyRecords } from '@/lib/companyRecords';

import { createUser } from '../contract/contractServers';
import type { ControlledServer } from './controlledServer';
import { createNetwork } from './network';
import { createRandom } from './random';
import { startSimulatedPhone } from './simulatedPhone';
import { createWorkload } from './workload';

const INITIAL_ROLES: readonly Role[] = ['admin', 'admin', 'manager', 'manager', 'inspector'];

export type World = Awaited<ReturnType<typeof createWorld>>;

/** A new company with five members' phones, and an owner who changes memberships and reads the server directly. */
export async function createWorld(server: ControlledServer, seed: number) {
  const random = createRandom(seed);
  const network = createNetwork(server.createApi);
  const workload = createWorkload(seed, random);
  const companyId = random.createUuid();
  const { api: ownerApi } = await createUser(server);
  await ownerApi.createCompany({
    id: companyId,
    name: 'Test Co',
    country: 'IT',
    timeZone: 'Europe/Rome',
  });
  await ownerApi.pushMutations({ companyId, mutations: workload.setupMutations });

  async function fetchRecords(): Promise<CompanyRecords> {
    const page: PullResponse = await ownerApi.pullChanges(companyId);
    if (page.hasMore) throw new Error(`Company ${companyId} must fit on one page`);
    return createCompanyRecords(page.records);
  }

  function pickAccess(role: Role, records: CompanyRecords): UpdateMembershipRequest {
    if (role !== 'manager') return { role };
    return { role, unitId: random.pickValue(records.units.toArray()).id };
  }

  async function startMember(access: UpdateMembershipRequest) {
    const { api, user } = await createUser(server);
    const { inviteCode } = await ownerApi.createMembership({ companyId, ...access });
    const { membership } = await api.joinCompany({ inviteCode: inviteCode ?? '' });
    const { email } = user;
    const phone = await startSimulatedPhone({ server, network, random, email, membership });
    return { phone, api };
  }

  const initialRecords = await fetchRecords();
  const members = await Promise.all(
    INITIAL_ROLES.map((role) => startMember(pickAccess(role, initialRecords))),
  );
  const phones = members.map(({ phone }) => phone);

  return {
    server,
    random,
    network,
    workload,
    companyId,
    ownerApi,
    /** `api` is a second session of the phone's user, which no fault affects. */
    members,
    phones,
    fetchRecords,
    pickAccess,
  };
}

export type Member = World['members'][number];
