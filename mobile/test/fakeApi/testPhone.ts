import { randomUUID } from 'node:crypto';

import type { ApiFactory } from '@/api/holdfastApi';
import type { Item, MutationPayload } from '@/api/types';
import { createModalStack } from '@/device/modalStack';
import type { Reminder } from '@/device/types';
import { isSignedIn } from '@/store/session.store';
import type { MutationInput } from '@/sync/enqueue';
import { createSessionManager } from '@/sync/session/sessionManager';

import { TEST_COMPANY_ID, TEST_NOW, TEST_UNIT_ID } from '../builders';
import { createFakeAppLifecycle } from '../fakeDevices/fakeAppLifecycle';
import { createFakeClock } from '../fakeDevices/fakeClock';
import { createFakeConnectivity } from '../fakeDevices/fakeConnectivity';
import { createFakeCrashReporter } from '../fakeDevices/fakeCrashReporter';
import { createFakeFileStore } from '../fakeDevices/fakeFileStore';
import { createFakeKeyValueStore } from '../fakeDevices/fakeKeyValueStore';
import { createFakeSecureStore } from '../fakeDevices/fakeSecureStore';
import { createFakeUuidGenerator } from '../fakeDevices/fakeUuidGenerator';
import { createFakeServer, TEST_USER_EMAIL } from './fakeServer';
import { seedTestCompany, signInPhone, type CompanySeed } from './signedInPhone';

/** The devices that the data layer needs. None of them imports React Native. */
export function createSessionDevices(clock = createFakeClock(TEST_NOW)) {
  const reminderScheduler = {
    reminders: [] as Reminder[],
    async replaceReminders(reminders: Reminder[]) {
      reminderScheduler.reminders = reminders;
    },
  };
  return {
    clock,
    reminderScheduler,
    appLifecycle: createFakeAppLifecycle(),
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    fileStore: createFakeFileStore(),
    keyValueStore: createFakeKeyValueStore(),
    modalStack: createModalStack(),
    secureStore: createFakeSecureStore(),
    uuidGenerator: createFakeUuidGenerator(),
  };
}

/** The app's data layer without screens. Unless asked, it syncs only when the test calls `sync`. */
export async function startTestPhone(
  createApi: ApiFactory,
  devices = createSessionDevices(),
  { shouldSyncAutomatically = false } = {},
) {
  const createManager = () => createSessionManager({ createApi, devices, shouldSyncAutomatically });
  let manager = createManager();
  await manager.actions.restoreSession();

  function getSignedInSession() {
    const session = manager.store.getState();
    if (!isSignedIn(session)) throw new Error(`status must be signed in, got ${session.status}`);
    return session;
  }
  const getEngine = () => getSignedInSession().services.engine;
  const getCompanyId = () => getSignedInSession().companyId ?? TEST_COMPANY_ID;
  const getView = () => getEngine().views.getView(getCompanyId());

  return {
    devices,
    getEngine,
    getView,
    getSession: () => manager.store.getState(),
    getActions: () => manager.actions,
    getItem: (itemId: string) => getView().records.items.get(itemId),
    getEntries: () => getEngine().outboxStore.getState().entries,
    getStatus: () => getEngine().statusStore.getState(),
    enqueue: (...inputs: MutationInput[]) =>
      getEngine().writer.enqueueMutations(getCompanyId(), inputs),
    async sync() {
      const engine = getEngine();
      await engine.syncRecords();
      await engine.syncFiles();
    },
    close: () => manager.close(),
    /** Drops everything in memory, ends the storage faults and starts the app again. */
    async restart() {
      await manager.close();
      devices.keyValueStore.clearFaults();
      manager = createManager();
      await manager.actions.restoreSession();
    },
  };
}

/** A server with the test company, and a phone of the test user that is in sync with it. */
export async function setUpSyncedPhone(
  seed: CompanySeed & { pageSize?: number; shouldSyncAutomatically?: boolean } = {},
) {
  const devices = createSessionDevices();
  const server = createFakeServer({ clock: devices.clock, pageSize: seed.pageSize });
  seedTestCompany(server, seed);
  await signInPhone(server, devices, TEST_USER_EMAIL);
  server.requests.length = 0;
  return { server, phone: await startTestPhone(server.createApi, devices, seed), ...devices };
}

export function buildItemCreate(payload: Partial<MutationPayload<'item.create'>> = {}) {
  const recordId = randomUUID();
  return {
    type: 'item.create',
    recordId,
    payload: {
      unitId: TEST_UNIT_ID,
      type: 'ppe',
      category: 'fullBodyHarness',
      manufacturer: 'Altura',
      model: 'Summit Pro',
      serial: recordId,
      manufacturedOn: '2026-03-01',
      intervalMonths: 12,
      ...payload,
    },
  } satisfies MutationInput;
}

export function buildItemUpdate(
  { id, version }: Pick<Item, 'id' | 'version'>,
  payload: MutationPayload<'item.update'>,
): MutationInput {
  return { type: 'item.update', recordId: id, baseVersion: version, payload };
}

export function buildInspectionCreate(
  targetId: string,
  payload: Partial<MutationPayload<'inspection.create'>> = {},
) {
  return {
    type: 'inspection.create',
    recordId: randomUUID(),
    payload: {
      targetType: 'item',
      targetId,
      doneOn: TEST_NOW,
      results: [{ key: 'webbing', text: 'Webbing', outcome: 'pass' }],
      verdict: 'fit',
      clearedDefectIds: [],
      photos: [],
      signatureRef: randomUUID(),
      reportRef: randomUUID(),
      ...payload,
    },
  } satisfies MutationInput;
}
