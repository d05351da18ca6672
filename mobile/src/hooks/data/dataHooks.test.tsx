import { act, render, waitFor } from '@testing-library/react-native';

import { DeviceAdaptersContext } from '@/device/DeviceAdaptersContext';
import { SEND_DELAY_MS } from '@/sync/scheduler';

import { buildItem, buildKit, buildWorker, createTestId, TEST_NOW } from '../../../test/builders';
import {
  createFakeServer,
  seedTestCompany,
  signInPhone,
  TEST_USER_EMAIL,
} from '../../../test/fakeApi';
import { buildInspectionCreate, buildItemUpdate } from '../../../test/fakeApi/testPhone';
import { createFakeDeviceAdapters } from '../../../test/fakeDevices';
import { SAMPLE_JPEG_BYTES } from '../../../test/fakeDevices/sampleFiles';
import {
  DataProvider,
  useCompanyView,
  useDraft,
  useEnqueue,
  useEvents,
  useFileUri,
  useInspection,
  useRefresh,
  useSession,
  useSyncStatus,
  useToday,
} from '.';

const kit = buildKit();
const item = buildItem();
const member = buildItem({ kitId: kit.id });
const worker = buildWorker();

async function setUp() {
  const devices = createFakeDeviceAdapters();
  devices.clock.setTime(TEST_NOW);
  const server = createFakeServer({ clock: devices.clock });
  seedTestCompany(server, { records: { items: [item, member], kits: [kit], workers: [worker] } });
  await signInPhone(server, devices, TEST_USER_EMAIL);

  const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  /** Starts the app with one screen that calls `useResult`, and returns the results of its renders. */
  async function startApp(useResult) {
    const app = { results: [], result: undefined, status: undefined, enqueue: undefined };
    const recordResult = (result) =>
      Object.assign(app, { result, results: [...app.results, result] });
    const recordFields = (fields) => Object.assign(app, fields);
    function Screen() {
      recordResult(useResult());
      return null;
    }
    function Writer() {
      recordFields({ enqueue: useEnqueue() });
      return null;
    }
    function Root() {
      const { status } = useSession();
      recordFields({ status });
      return status === 'ready' ? [<Screen key="screen" />, <Writer key="writer" />] : null;
    }
    const { unmount } = render(
      <DeviceAdaptersContext value={devices}>
        <DataProvider createApi={server.createApi}>
          <Root />
        </DataProvider>
      </DeviceAdaptersContext>,
    );
    await advanceTime(10);
    await advanceTime(10);
    async function save(input) {
      await act(() => app.enqueue(input));
      await advanceTime(SEND_DELAY_MS + 10);
    }
    return Object.assign(app, { unmount, save });
  }

  async function setOnline(isOnline) {
    server.setOffline(!isOnline);
    act(() => devices.connectivity.setOnline(isOnline));
    await advanceTime(10);
  }

  return { devices, server, startApp, setOnline, advanceTime };
}

const describeEvents = ({ events }) => events.map(({ kind, syncState }) => `${kind} ${syncState}`);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useCompanyView', () => {
  it('does not render again when another record changes', async () => {
    const { startApp } = await setUp();
    const app = await startApp(() => useCompanyView((view) => view.records.workers.get(worker.id)));
    const renderCount = app.results.length;

    await app.save(buildItemUpdate(item, { notes: 'New' }));

    expect(app.results).toHaveLength(renderCount);
  });

  it('unmounts without an error when the membership ends', async () => {
    const { startApp, server, advanceTime } = await setUp();
    const app = await startApp(() => useCompanyView((view) => view.records));

    server.changeMembership({ status: 'removed' });
    await advanceTime(60_000);

    expect(app.status).toBe('noCompany');
  });
});

describe('useToday', () => {
  it("changes at midnight in the company's time zone", async () => {
    const { startApp, devices, advanceTime } = await setUp();
    devices.clock.setTime('2027-01-10T22:59:30Z');
    const app = await startApp(useToday);
    expect(app.result).toBe('2027-01-10');

    devices.clock.advanceTime(30_000);
    await advanceTime(30_000);

    expect(app.result).toBe('2027-01-11');
  });

  it('changes on foreground after a month in the background', async () => {
    const { startApp, devices, advanceTime } = await setUp();
    const app = await startApp(useToday);
    act(() => devices.appLifecycle.setForeground(false));

    devices.clock.setTime('2027-02-10T09:00:00Z');
    act(() => devices.appLifecycle.setForeground(true));
    await advanceTime();

    expect(app.result).toBe('2027-02-10');
  });
});

describe('useSyncStatus', () => {
  it('counts an offline inspection as waiting until the reconnect (acceptance check 9)', async () => {
    const { startApp, setOnline } = await setUp();
    const app = await startApp(useSyncStatus);
    await setOnline(false);

    await app.save(buildInspectionCreate(item.id));
    expect(app.result).toMatchObject({ waitingCount: 1, isOffline: true });
    await setOnline(true);

    expect(app.result).toMatchObject({ waitingCount: 0, isOffline: false, errorCode: undefined });
  });

  it('counts a conflict as failed', async () => {
    const { startApp, server } = await setUp();
    const app = await startApp(useSyncStatus);
    server.setConflictForced(true);

    await app.save(buildItemUpdate(item, { notes: 'Mine' }));

    expect(app.result).toMatchObject({ waitingCount: 1, failedCount: 1 });
  });
});

it("useRefresh resolves once a colleague's change has arrived", async () => {
  const { startApp, server } = await setUp();
  const app = await startApp(() => ({
    ...useRefresh(),
    notes: useCompanyView((view) => view.records.items.get(item.id).notes),
  }));
  server.applyMutations([buildItemUpdate(item, { notes: 'New' })]);

  await act(() => app.result.refresh());

  expect(app.result).toMatchObject({ notes: 'New', isRefreshing: false });
});

describe('useEvents', () => {
  const useItemEvents = () => useEvents({ targetId: item.id });

  it('shows an offline inspection at once, above the cached events', async () => {
    const { startApp, server, setOnline } = await setUp();
    server.applyMutations([buildItemUpdate(item, { notes: 'New' })]);
    const app = await startApp(useItemEvents);
    await setOnline(false);

    await app.save(buildInspectionCreate(item.id));

    expect(describeEvents(app.result)).toEqual(['inspected local', 'edited synced']);
  });

  it.each([
    ['an inspection', buildInspectionCreate(item.id)],
    ['an assignment', { type: 'item.assign', recordId: item.id, payload: { workerId: worker.id } }],
  ])('shows %s exactly once in every render while it syncs', async (_, input) => {
    const { startApp, setOnline } = await setUp();
    const app = await startApp(useItemEvents);
    await setOnline(false);
    await app.save(input);
    const renderCount = app.results.length;

    await setOnline(true);

    expect(new Set(app.results.slice(renderCount).map(({ events }) => events.length))).toEqual(
      new Set([1]),
    );
    expect(app.result.events[0].syncState).toBe('synced');
  });

  it("shows a kit's offline quarantine on its member", async () => {
    const { startApp, setOnline } = await setUp();
    const app = await startApp(() => useEvents({ targetId: member.id }));
    await setOnline(false);

    await app.save({ type: 'kit.quarantine', recordId: kit.id, payload: { reason: 'fallArrest' } });

    expect(describeEvents(app.result)).toEqual(['quarantined local']);
  });

  it('shows an own synced inspection offline, also if the timeline was never fetched', async () => {
    const { startApp, setOnline } = await setUp();
    const firstRun = await startApp(useToday);
    await firstRun.save(buildInspectionCreate(item.id));
    firstRun.unmount();
    await setOnline(false);

    const app = await startApp(useItemEvents);

    expect(describeEvents(app.result)).toEqual(['inspected synced']);
    expect(app.result.hasServerEvents).toBe(false);
  });

  it('shows fetched events offline after a restart', async () => {
    const { startApp, server, setOnline, advanceTime } = await setUp();
    server.applyMutations([buildItemUpdate(item, { notes: 'New' })]);
    const firstRun = await startApp(useItemEvents);
    await advanceTime(3_000);
    firstRun.unmount();
    await setOnline(false);

    const app = await startApp(useItemEvents);

    expect(describeEvents(app.result)).toEqual(['edited synced']);
  });

  it('appends the next page', async () => {
    const { startApp, server } = await setUp();
    server.applyMutations(Array.from({ length: 51 }, () => buildInspectionCreate(item.id)));
    const app = await startApp(useItemEvents);

    act(() => app.result.loadMore());

    await waitFor(() => expect(app.result.events).toHaveLength(51));
  });
});

it("useInspection returns a member's part of an offline kit inspection", async () => {
  const { startApp, setOnline } = await setUp();
  const part = {
    id: createTestId(),
    targetId: member.id,
    results: [],
    verdict: 'unfit',
    clearedDefectIds: [],
    photos: [],
  };
  await setOnline(false);
  const app = await startApp(() => useInspection(part.id));

  await app.save(
    buildInspectionCreate(kit.id, { targetType: 'kit', verdict: 'unfit', members: [part] }),
  );

  expect(app.result).toMatchObject({
    detail: { inspection: { targetId: member.id }, syncState: 'local' },
    error: null,
  });
});

it('useDraft has the saved value on the first render after a restart', async () => {
  const { startApp } = await setUp();
  const type = { name: 'inspection', version: 1 };
  const firstRun = await startApp(() => useDraft(type, item.id));
  await act(() => firstRun.result.saveDraft({ note: 'Frayed' }));
  firstRun.unmount();

  const app = await startApp(() => useDraft(type, item.id));

  expect(app.results[0].value).toEqual({ note: 'Frayed' });
});

it('useFileUri downloads a photo on reconnect after it failed offline', async () => {
  const { startApp, server, setOnline } = await setUp();
  const fileRef = createTestId();
  server.seedFile(fileRef, SAMPLE_JPEG_BYTES);
  await setOnline(false);
  const app = await startApp(() => useFileUri(fileRef));
  expect(app.result.error).toMatchObject({ code: 'network' });

  await setOnline(true);

  expect(app.result.uri).toContain(SAMPLE_JPEG_BYTES.toString('base64'));
});
