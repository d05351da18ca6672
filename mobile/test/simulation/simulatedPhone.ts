import type { Membership, Mutation } from '@/api/types';
import { isSignedIn } from '@/store/session.store';
import { isReportOnParent } from '@/sync/outbox/discardedCreate';

import type { ContractServer } from '../contract/contractServers';
import { createSessionDevices, startTestPhone } from '../fakeApi/testPhone';
import { createFakeClock } from '../fakeDevices/fakeClock';
import type { Network } from './network';
import type { Random } from './random';

interface SimulatedPhoneOptions {
  server: ContractServer;
  network: Network;
  random: Random;
  email: string;
  membership: Membership;
}

export type SimulatedPhone = Awaited<ReturnType<typeof startSimulatedPhone>>;

/** A member's phone, with a record of what its user was told and chose. */
export async function startSimulatedPhone(options: SimulatedPhoneOptions) {
  const { server, network, random, email, membership } = options;
  let isDiscarding = false;
  function createUuid(): string {
    const uuid = random.createUuid();
    if (isDiscarding) phone.idsFromDiscards.add(uuid);
    return uuid;
  }
  const devices = {
    ...createSessionDevices(createFakeClock(new Date().toISOString())),
    uuidGenerator: { createUuid },
  };
  const { keyValueStore } = devices;
  let isSigningIn = false;
  let killWriteCount = Infinity;
  const isKilled = () => keyValueStore.writtenKeys.length >= killWriteCount;
  const createApi = network.createApiFactory(() => {
    if (isSigningIn) return 'direct';
    return phone.isOnline && !isKilled() ? 'held' : 'down';
  });
  const app = await startTestPhone(createApi, devices);

  const phone = {
    app,
    email,
    membership,
    isOnline: true,
    /** By id, each mutation for which the app said "Saved", as last edited. */
    savedMutations: new Map<string, Mutation>(),
    discardedMutationIds: new Set<string>(),
    /** Every id that a discard generated. A kill can store its mutations without the app learning of it. */
    idsFromDiscards: new Set<string>(),
    isKilled,
    isSignedIn: () => isSignedIn(app.getSession()),
    /** Undefined while the phone is signed out or has no copy of the company. */
    findView() {
      const view = phone.isSignedIn()
        ? app.getEngine().views.findView(membership.companyId)
        : undefined;
      return view?.status === 'ready' ? view : undefined;
    },
    async signIn(): Promise<void> {
      await app.getActions().requestCode(email);
      const code = await server.takeSignInCode(email);
      isSigningIn = true;
      await app.getActions().verifyCode(email, code);
      isSigningIn = false;
    },
    /** Discarding a kit or system replaces each report on it with new mutations, which count as saved. */
    async discardMutation({ id, type, recordId }: Mutation): Promise<void> {
      phone.discardedMutationIds.add(id);
      for (const { mutation } of type.endsWith('.create') ? app.getEntries() : []) {
        if (isReportOnParent(mutation, recordId)) phone.discardedMutationIds.add(mutation.id);
      }
      isDiscarding = true;
      try {
        await app.getEngine().resolutions.discardMutation(id);
      } finally {
        isDiscarding = false;
      }
      for (const { mutation } of app.getEntries()) {
        if (phone.idsFromDiscards.has(mutation.id)) phone.savedMutations.set(mutation.id, mutation);
      }
    },
    /** The app dies after `writeCount` more storage writes, and then neither writes nor sends. */
    killAfterWrites(writeCount: number): void {
      killWriteCount = keyValueStore.writtenKeys.length + writeCount;
      keyValueStore.killAfterWrites(writeCount);
    },
    async restart(): Promise<void> {
      phone.killAfterWrites(0);
      await app.restart();
      killWriteCount = Infinity;
    },
  };
  await phone.signIn();
  return phone;
}
