import { TEST_USER_ID } from '../../test/builders';
import { setUpSyncedPhone } from '../../test/fakeApi/testPhone';

const UNUSED_FILE_PATH = `${TEST_USER_ID}/files/unused.png`;

async function startWithUnusedFile() {
  const { phone, fileStore } = await setUpSyncedPhone({ shouldSyncAutomatically: true });
  await fileStore.writeBase64(UNUSED_FILE_PATH, 'AAAA');
  await phone.restart();
  await jest.advanceTimersByTimeAsync(0);
  return { phone, fileStore };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('cleans up a second after the start, and not during it', async () => {
  const { fileStore } = await startWithUnusedFile();
  expect(await fileStore.hasFile(UNUSED_FILE_PATH)).toBe(true);

  await jest.advanceTimersByTimeAsync(1000);

  expect(await fileStore.hasFile(UNUSED_FILE_PATH)).toBe(false);
});

it('leaves no timer when it is closed before the clean-up', async () => {
  const { phone } = await startWithUnusedFile();

  await phone.close();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
