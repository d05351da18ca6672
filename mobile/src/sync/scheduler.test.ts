import { buildItem } from '../../test/builders';
import { createApiError } from '../../test/fakeApi';
import {
  buildInspectionCreate,
  buildItemUpdate,
  setUpSyncedPhone,
} from '../../test/fakeApi/testPhone';
import { SEND_DELAY_MS } from './scheduler';
import { computeRetryDelayMs } from './syncLoop';

const item = buildItem();
const finishRunningWork = () => jest.advanceTimersByTimeAsync(0);
const finishSend = () => jest.advanceTimersByTimeAsync(SEND_DELAY_MS);
const countRequests = (server, name) =>
  server.requests.filter(({ operation }) => operation === name).length;

async function setUp() {
  const context = await setUpSyncedPhone({
    records: { items: [item] },
    shouldSyncAutomatically: true,
  });
  await finishRunningWork();
  context.server.requests.length = 0;
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('pushes and pulls after a write', async () => {
  const { phone, server } = await setUp();

  await phone.enqueue(buildInspectionCreate(item.id));
  await finishSend();

  expect(server.listInspections()).toHaveLength(1);
  expect(phone.getEntries()).toEqual([]);
});

it('does not delay a push for the saves that follow it', async () => {
  const { phone, server } = await setUp();
  await phone.enqueue(buildInspectionCreate(item.id));
  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS - 1);

  await phone.enqueue(buildInspectionCreate(item.id));
  await jest.advanceTimersByTimeAsync(1);

  expect(server.listInspections()).toHaveLength(2);
});

it('pushes a waiting save at once when the app goes to the background', async () => {
  const { phone, server, appLifecycle } = await setUp();
  await phone.enqueue(buildInspectionCreate(item.id));
  await finishRunningWork();

  appLifecycle.setForeground(false);
  await finishRunningWork();

  expect(server.listInspections()).toHaveLength(1);
});

it('pushes a save at once that ends in the background', async () => {
  const { phone, server, appLifecycle } = await setUp();
  appLifecycle.setForeground(false);

  await phone.enqueue(buildInspectionCreate(item.id));
  await finishRunningWork();

  expect(server.listInspections()).toHaveLength(1);
});

it('pushes on reconnect without waiting for the backoff', async () => {
  const { phone, server, connectivity } = await setUp();
  server.setOffline(true);
  connectivity.setOnline(false);
  await phone.enqueue(buildInspectionCreate(item.id));
  await jest.advanceTimersByTimeAsync(3_600_000);

  server.setOffline(false);
  connectivity.setOnline(true);
  await finishRunningWork();

  expect(server.listInspections()).toHaveLength(1);
});

it('is offline from a request without an answer until a retry succeeds', async () => {
  const { phone, server } = await setUp();
  server.setOffline(true);
  await phone.enqueue(buildInspectionCreate(item.id));
  await finishSend();
  expect(phone.getStatus().isOffline).toBe(true);

  server.setOffline(false);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(phone.getStatus().isOffline).toBe(false);
});

it('pulls on a poll', async () => {
  const { phone, server } = await setUp();
  server.applyMutations([buildItemUpdate(item, { notes: 'New' })]);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.getItem(item.id).notes).toBe('New');
});

it('does not poll in the background', async () => {
  const { server, appLifecycle } = await setUp();
  appLifecycle.setForeground(false);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(server.requests).toEqual([]);
});

it('pulls once on foreground', async () => {
  const { server, appLifecycle } = await setUp();
  appLifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(600_000);

  appLifecycle.setForeground(true);
  await finishRunningWork();

  expect(countRequests(server, 'pullChanges')).toBe(1);
});

it('backs off to a few attempts in ten minutes while the server fails', async () => {
  const { phone, server } = await setUp();
  server.intercept('pushMutations', () => Promise.reject(createApiError(503, 'internal')));

  await phone.enqueue(buildInspectionCreate(item.id));
  await jest.advanceTimersByTimeAsync(600_000);

  expect(countRequests(server, 'pushMutations')).toBeGreaterThanOrEqual(9);
  expect(countRequests(server, 'pushMutations')).toBeLessThanOrEqual(11);
});

it('runs one push at a time', async () => {
  const { phone, server } = await setUp();
  server.intercept('pushMutations', () => new Promise(() => {}));

  await phone.enqueue(buildInspectionCreate(item.id));
  await finishSend();
  await phone.enqueue(buildInspectionCreate(item.id));
  await jest.advanceTimersByTimeAsync(120_000);

  expect(countRequests(server, 'pushMutations')).toBe(1);
});

it('replays by itself after a restore', async () => {
  const { phone, server } = await setUp();
  const backup = server.createBackup();
  await phone.enqueue(buildInspectionCreate(item.id));
  await finishSend();

  server.restoreBackup(backup);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.listInspections()).toHaveLength(1);
});

it('sends nothing after sign-out', async () => {
  const { phone, server } = await setUp();
  server.setOffline(true);
  await phone.enqueue(buildInspectionCreate(item.id));
  await phone.getActions().signOut();
  await finishRunningWork();
  server.requests.length = 0;

  await jest.advanceTimersByTimeAsync(600_000);

  expect(server.requests).toEqual([]);
});

it.each([
  [1, 0, 1_000],
  [1, 1, 2_000],
  [4, 1, 16_000],
  [5_000, 1, 300_000],
])('after %i failures with jitter %i waits %i ms', (failureCount, jitter, expectedDelayMs) => {
  expect(computeRetryDelayMs(failureCount, jitter)).toBe(expectedDelayMs);
});
