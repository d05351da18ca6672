import { setTimeout as sleep } from 'node:timers/promises';

import type { Mutation, Role } from '@/api/types';
import { findTargetById } from '@/lib/targets';
import type { MutationInput } from '@/sync/enqueue';
import { getErrorCode } from '@/sync/errorCode';
import { isFailedEntry, type FailedEntry } from '@/sync/outbox/types';
import type { CompanyView } from '@/sync/view/companyView';

import { SAMPLE_PNG_BASE64 } from '../fakeDevices/sampleFiles';
import { NETWORK_FAULTS } from './network';
import type { SimulatedPhone } from './simulatedPhone';
import type { Member, World } from './world';

const DAY_MS = 24 * 60 * 60 * 1000;
const ROLES: readonly Role[] = ['admin', 'manager', 'inspector'];

type Action = (world: World, member: Member) => Promise<void> | void;

/** The app shows these errors to its user. Any other error fails the seed. */
export function ignoreVisibleError(error: unknown): undefined {
  if (getErrorCode(error) === 'unknown') throw error;
}

/** Returns nothing for an inspection that no screen could start, since the phone lacks one of its targets. */
async function prepareInputs(world: World, phone: SimulatedPhone, { records }: CompanyView) {
  const input = world.workload.takeInput(records, phone.app.devices.clock.now().toISOString());
  if (input.type !== 'inspection.create') return [input];
  const { payload } = input;
  const memberIds = payload.members?.map(({ targetId }) => targetId) ?? [];
  const targetIds = [payload.targetId, ...memberIds, ...(payload.absentMemberIds ?? [])];
  if (!targetIds.every((id) => findTargetById(records, id))) return [];
  await phone.app
    .getEngine()
    .files.importFile({ base64: SAMPLE_PNG_BASE64 }, { fileRef: payload.signatureRef });
  return [input];
}

const saveWork: Action = async (world, { phone }) => {
  const view = phone.findView();
  if (!view) return;
  const inputs: MutationInput[] = [];
  for (let count = world.random.pickValue([1, 1, 2]); count > 0; count -= 1)
    inputs.push(...(await prepareInputs(world, phone, view)));
  const mutations = await phone.app.enqueue(...inputs).catch(ignoreVisibleError);
  for (const mutation of mutations ?? []) phone.savedMutations.set(mutation.id, mutation);
};

/** Not awaited, so that the sync tasks of all phones overlap. */
const startSync: Action = ({ random }, { phone }) => {
  if (!phone.isSignedIn()) return;
  const engine = phone.app.getEngine();
  void engine.syncRecords();
  if (random.rollPercent(40)) void engine.syncFiles();
  if (random.rollPercent(25)) {
    // What the app does on returning to the foreground.
    Promise.all([phone.app.getActions().refreshAccount(), engine.cleanUp()]).catch(
      ignoreVisibleError,
    );
  }
};

const deliverRequest: Action = async ({ network, random }) => {
  if (network.listRequests().length === 0) return;
  const fault = random.rollPercent(30) ? random.pickValue(NETWORK_FAULTS) : undefined;
  await network.deliverRequest(random.pickValue(network.listRequests()), fault);
};

async function adoptExistingItem(phone: SimulatedPhone, create: Mutation, itemId: string) {
  phone.discardedMutationIds.add(create.id);
  for (const { id, type, recordId } of phone.savedMutations.values()) {
    if (type === 'item.delete' && recordId === create.recordId) phone.discardedMutationIds.add(id);
  }
  await phone.app.getEngine().resolutions.adoptExistingItem(create.id, itemId);
}

function resolveEntry({ random }: World, phone: SimulatedPhone, entry: FailedEntry) {
  const { mutation, failure } = entry;
  const { resolutions } = phone.app.getEngine();
  const existingItem = phone.findView()?.records.items.get(failure?.relatedRecord?.id);
  if (mutation.type === 'item.create' && existingItem && random.rollPercent(70))
    return adoptExistingItem(phone, mutation, existingItem.id);
  if (random.rollPercent(50)) return phone.discardMutation(mutation);
  return failure?.serverRecord
    ? resolutions.keepMine(mutation.id)
    : resolutions.retryMutation(mutation.id);
}

const resolveFailure: Action = async (world, { phone }) => {
  const entries = phone.isSignedIn() ? phone.app.getEntries().filter(isFailedEntry) : [];
  if (entries.length === 0) return;
  await resolveEntry(world, phone, world.random.pickValue(entries)).catch(ignoreVisibleError);
};

const toggleConnection: Action = ({ random }, { phone }) => {
  phone.isOnline = random.rollPercent(70);
};

const setWrongClock: Action = ({ random }, { phone }) => {
  const offsetMs = random.pickValue([-400, -20, -1, 0, 1, 20, 400]) * DAY_MS;
  phone.app.devices.clock.setTime(new Date(Date.now() + offsetMs).toISOString());
};

const killApp: Action = ({ random }, { phone }) => {
  phone.killAfterWrites(random.getInteger(random.pickValue([4, 30])));
};

/** Until the next restart, a batch stores only some of its keys. */
const failSomeWrites: Action = ({ random }, { phone }) => {
  phone.app.devices.keyValueStore.failWrites(() => random.rollPercent(20));
};

const expireToken: Action = ({ server }, { phone }) => {
  const storedToken = phone.app.devices.secureStore.entries.get('session');
  if (storedToken) server.expireToken(JSON.parse(storedToken).value.token);
};

const signOut: Action = async (_world, { phone }) => {
  await phone.app.getActions().signOut();
};

const signIn: Action = async (_world, { phone }) => {
  if (phone.isSignedIn()) return;
  await phone.restart();
  await phone.signIn();
};

const changeAccess: Action = async (world, { phone }) => {
  if (phone.membership.status !== 'active') return;
  const records = await world.fetchRecords();
  const access = world.pickAccess(world.random.pickValue(ROLES), records);
  phone.membership = await world.ownerApi.updateMembership(phone.membership.id, access);
};

const toggleMembership: Action = async ({ ownerApi, companyId }, { phone, api }) => {
  if (phone.membership.status === 'active') {
    await ownerApi.deleteMembership(phone.membership.id);
    phone.membership = { ...phone.membership, status: 'removed' };
  } else {
    await rejoinCompany({ ownerApi, companyId }, { phone, api });
  }
};

export async function rejoinCompany(
  { ownerApi, companyId }: Pick<World, 'ownerApi' | 'companyId'>,
  { phone, api }: Member,
): Promise<void> {
  const { inviteCode } = await ownerApi.createMembership({ companyId, role: 'inspector' });
  ({ membership: phone.membership } = await api.joinCompany({ inviteCode: inviteCode ?? '' }));
}

/** Kills the server with SIGKILL while it handles a request, and starts it again. */
const killServer: Action = async ({ network, random, server }) => {
  const request = network.listRequests()[0];
  const delivery = request && network.deliverRequest(request);
  await sleep(random.getInteger(5));
  await server.killAndRestart();
  await delivery;
};

const ACTION_WEIGHTS: readonly (readonly [Action, number])[] = [
  [saveWork, 340],
  [startSync, 140],
  [deliverRequest, 360],
  [resolveFailure, 50],
  [toggleConnection, 20],
  [setWrongClock, 10],
  [killApp, 30],
  [failSomeWrites, 6],
  [expireToken, 3],
  [signOut, 2],
  [signIn, 40],
  [changeAccess, 10],
  [toggleMembership, 3],
  [killServer, 2],
];

/** Each action as many times as its weight. */
export const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action),
);
