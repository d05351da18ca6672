import { randomUUID } from 'node:crypto';

import { createHttpApiFactory, type ApiFactory } from '@/api/holdfastApi';
import type { Mutation, PullResponse, Role } from '@/api/types';
import { DownloadError } from '@/device/DownloadError';
import type { MutationInput } from '@/sync/enqueue';

import { buildServer } from '../../../dev/services/apiServer';
import { startBackend } from '../../../dev/services/backend';
import { createFakeServer } from '../fakeApi';
import { createSessionDevices, startTestPhone } from '../fakeApi/testPhone';
import { createFakeClock } from '../fakeDevices/fakeClock';
import { createFakeFileStore } from '../fakeDevices/fakeFileStore';

export interface ContractServer {
  createApi: ApiFactory;
  takeSignInCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

/** Compiling the server with a cold Go cache takes minutes. */
export const BUILD_TIMEOUT_MS = 600_000;

let serverBuild: Promise<void> | undefined;

export async function startRealServer(): Promise<ContractServer> {
  await (serverBuild ??= buildServer());
  const backend = await startBackend();
  return {
    createApi: createHttpApiFactory(backend.apiUrl),
    takeSignInCode: (email) => backend.inbox.takeSignInCode(email),
    stop: backend.stop,
  };
}

async function startFakeServer(): Promise<ContractServer> {
  const server = createFakeServer({ clock: { now: () => new Date() } });
  return {
    createApi: server.createApi,
    takeSignInCode: async (email) => server.getSignInCode(email),
    stop: async () => undefined,
  };
}

/** The rows of a `describe.each` that runs one suite against both servers. */
export const CONTRACT_SERVERS = [
  ['the fake API', startFakeServer],
  ['the real server', startRealServer],
] as const;

/** An in-memory file store whose downloads go over HTTP. */
export function createDownloadingFileStore() {
  const fileStore = createFakeFileStore();
  fileStore.setDownloadHandler(async ({ url, headers }) => {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new DownloadError(response.status);
    return new Uint8Array(await response.arrayBuffer());
  });
  return fileStore;
}

export function buildMutation(input: MutationInput): Mutation {
  return { ...input, id: randomUUID(), occurredAt: new Date().toISOString() };
}

/** Signs in a new user who has a name and no company. */
export async function createUser(server: ContractServer) {
  const email = `${randomUUID()}@example.com`;
  const fileStore = createDownloadingFileStore();
  let token: string | null = null;
  const api = server.createApi(
    { getToken: () => token, onUnauthorized: () => undefined },
    fileStore,
  );
  await api.requestCode({ email });
  ({ token } = await api.verifyCode({ email, code: await server.takeSignInCode(email) }));
  const { user } = await api.updateMe({ name: 'Sam Rivera' });
  return { api, user, fileStore };
}

/** The app's data layer, signed in as an existing user and in sync. */
export async function startSignedInPhone(server: ContractServer, email: string) {
  const devices = {
    ...createSessionDevices(createFakeClock(new Date().toISOString())),
    fileStore: createDownloadingFileStore(),
  };
  const phone = await startTestPhone(server.createApi, devices);
  await phone.getActions().requestCode(email);
  await phone.getActions().verifyCode(email, await server.takeSignInCode(email));
  await phone.sync();
  return phone;
}

type ContractUser = Awaited<ReturnType<typeof createUser>>;

function bindToCompany(user: ContractUser, companyId: string) {
  const pushMutations = (mutations: Mutation[]) => user.api.pushMutations({ companyId, mutations });
  return {
    ...user,
    pushMutations,
    push: (...inputs: MutationInput[]) => pushMutations(inputs.map(buildMutation)),
    pull: (since?: string): Promise<PullResponse> => user.api.pullChanges(companyId, since),
  };
}

/** Creates a company with one site, and its admin. */
export async function createCompany(server: ContractServer) {
  const companyId = randomUUID();
  const unitId = randomUUID();
  const admin = bindToCompany(await createUser(server), companyId);
  await admin.api.createCompany({
    id: companyId,
    name: 'Test Co',
    country: 'IT',
    timeZone: 'Europe/Rome',
  });
  await admin.push({
    type: 'unit.create',
    recordId: unitId,
    payload: { name: 'Harbour site', kind: 'site' },
  });

  async function addMember(role: Role, branchUnitId?: string) {
    const { inviteCode } = await admin.api.createMembership({
      companyId,
      role,
      unitId: branchUnitId,
    });
    const member = bindToCompany(await createUser(server), companyId);
    const { membership } = await member.api.joinCompany({ inviteCode: inviteCode ?? '' });
    return { ...member, membership };
  }

  return { companyId, unitId, admin, addMember };
}
