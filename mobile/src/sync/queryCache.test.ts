import { TEST_COMPANY_ID } from '../../test/builders';
import { setUpSyncedPhone } from '../../test/fakeApi/testPhone';
import { getCompanyQueryKey } from './queryCache';

const getKey = (name) => getCompanyQueryKey(TEST_COMPANY_ID, name);
const readQuery = (phone, name) => phone.getEngine().queryClient.getQueryData(getKey(name));

async function fetchQuery(phone, name, queryFn) {
  await phone
    .getEngine()
    .queryClient.prefetchQuery({ queryKey: getKey(name), queryFn, staleTime: 0 });
  await jest.advanceTimersByTimeAsync(3_000);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores a query however old it is', async () => {
  const { phone } = await setUpSyncedPhone();
  await fetchQuery(phone, 'members', async () => ['Sam']);
  jest.setSystemTime(Date.now() + 365 * 24 * 60 * 60 * 1000);

  await phone.restart();

  expect(readQuery(phone, 'members')).toEqual(['Sam']);
});

it('keeps the data on disk after a failed refetch', async () => {
  const { phone } = await setUpSyncedPhone();
  await fetchQuery(phone, 'members', async () => ['Sam']);
  await fetchQuery(phone, 'members', () => Promise.reject(new Error('offline')));

  await phone.restart();

  expect(readQuery(phone, 'members')).toEqual(['Sam']);
});

it('drops the oldest queries to stay within its size', async () => {
  const { phone } = await setUpSyncedPhone();
  const names = ['first', 'second', 'third'];
  for (const name of names) await fetchQuery(phone, name, async () => 'x'.repeat(100_000));

  await phone.restart();

  expect(names.filter((name) => readQuery(phone, name))).toEqual(['second', 'third']);
});

it('does not let one huge query displace the others', async () => {
  const { phone } = await setUpSyncedPhone();
  await fetchQuery(phone, 'members', async () => ['Sam']);
  await fetchQuery(phone, 'batch', async () => 'x'.repeat(2_000_000));

  await phone.restart();

  expect(readQuery(phone, 'members')).toEqual(['Sam']);
});

it('starts empty when the stored cache is damaged', async () => {
  const { phone, keyValueStore } = await setUpSyncedPhone();
  await fetchQuery(phone, 'members', async () => ['Sam']);
  keyValueStore.entries.set(
    [...keyValueStore.entries.keys()].find((key) => key.includes('/queries/')),
    '{',
  );

  await phone.restart();

  expect(readQuery(phone, 'members')).toBeUndefined();
});

it('leaves no timer when it closes with a save pending', async () => {
  const { phone } = await setUpSyncedPhone();
  for (const name of ['first', 'second']) {
    phone.getEngine().queryClient.setQueryData(getKey(name), ['Sam']);
    await jest.advanceTimersByTimeAsync(100);
  }

  await phone.close();
  await jest.advanceTimersByTimeAsync(1);

  expect(jest.getTimerCount()).toBe(0);
});
