import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import type { Mutation } from '@/api/types';
import { isFailedEntry } from '@/sync/outbox/types';
import type { CompanyView } from '@/sync/view/companyView';

import { ignoreVisibleError, rejoinCompany, WEIGHTED_ACTIONS } from './actions';
import {
  checkAppliedOnce,
  checkConvergence,
  checkOutboxDrained,
  checkReplicaPurged,
  checkSafetyReportsAccepted,
  checkSavedWork,
  checkServerRecords,
  checkSignatures,
  checkView,
} from './checks';
import type { ControlledServer } from './controlledServer';
import type { SimulatedPhone } from './simulatedPhone';
import { createWorld, type World } from './world';

const STEP_COUNT = 400;

export interface SimulationResult {
  savedCount: number;
  appliedMutations: Mutation[];
}

async function syncPhones({ network }: World, phones: readonly SimulatedPhone[]): Promise<void> {
  const syncs = phones.map(({ app }) => app.sync());
  await Promise.all([...syncs, network.deliverAllRequests()]);
}

/** A phone whose token has expired is signed out afterwards. */
async function refreshAccounts({ network, phones }: World): Promise<void> {
  const refreshes = phones
    .filter((phone) => phone.isSignedIn())
    .map(({ app }) => app.getActions().refreshAccount().catch(ignoreVisibleError));
  await Promise.all([...refreshes, network.deliverAllRequests()]);
}

async function runSteps(world: World): Promise<void> {
  const { random, members, phones } = world;
  const checkedViews = new WeakSet<CompanyView>();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await random.pickValue(WEIGHTED_ACTIONS)(world, random.pickValue(members));
    await waitForMicrotasks();
    for (const phone of phones) {
      if (phone.isKilled()) await phone.restart();
      const view = phone.findView();
      if (!view || checkedViews.has(view)) continue;
      checkView(world, phone, view);
      checkedViews.add(view);
    }
  }
}

/** Ends every fault, and lets each phone send what it can. */
async function recoverPhones(world: World): Promise<void> {
  await world.network.deliverAllRequests();
  for (const phone of world.phones) {
    phone.isOnline = true;
    await phone.restart();
  }
  await refreshAccounts(world);
  await Promise.all(
    world.phones.filter((phone) => !phone.isSignedIn()).map((phone) => phone.signIn()),
  );
  for (const { app } of world.phones) await app.getEngine().cleanUp();
  await syncPhones(world, world.phones);
  world.phones.forEach(checkOutboxDrained);
}

async function rejoinFormerMembers(world: World): Promise<void> {
  for (const member of world.members) {
    if (member.phone.membership.status === 'active') continue;
    checkReplicaPurged(member.phone);
    await rejoinCompany(world, member);
  }
  await refreshAccounts(world);
}

/** A discard releases the entries that waited for it, which may fail in turn. */
async function discardFailures(world: World, phone: SimulatedPhone): Promise<void> {
  const listFailures = () => phone.app.getEntries().filter(isFailedEntry);
  while (listFailures().length > 0) {
    for (const { mutation } of listFailures()) await phone.discardMutation(mutation);
    await syncPhones(world, [phone]);
  }
}

async function checkOutcome(world: World): Promise<Mutation[]> {
  const { members, phones } = world;
  await syncPhones(world, phones);
  phones.forEach(checkSafetyReportsAccepted);
  for (const member of members) await checkSavedWork(world, member);
  for (const phone of phones) await discardFailures(world, phone);
  await syncPhones(world, phones);

  await checkAppliedOnce(world);
  const serverRecords = await world.fetchRecords();
  const appliedMutations: Mutation[] = [];
  for (const member of members) {
    const mutations = await checkSavedWork(world, member);
    await checkSignatures(member, mutations);
    appliedMutations.push(...mutations);
    checkConvergence(member.phone, serverRecords);
    await member.phone.restart();
    checkConvergence(member.phone, serverRecords);
  }
  checkServerRecords(serverRecords, appliedMutations);
  return appliedMutations;
}

/** Runs five phones of a new company through the random work and faults of `seed`. Rejects if a check fails. */
export async function runSimulation(
  server: ControlledServer,
  seed: number,
): Promise<SimulationResult> {
  const world = await createWorld(server, seed);
  try {
    await syncPhones(world, world.phones);
    await runSteps(world);
    await recoverPhones(world);
    await rejoinFormerMembers(world);
    const appliedMutations = await checkOutcome(world);
    const savedCount = world.phones.reduce((sum, phone) => sum + phone.savedMutations.size, 0);
    return { savedCount, appliedMutations };
  } finally {
    await Promise.all(world.phones.map(({ app }) => app.close()));
  }
}
