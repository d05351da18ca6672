import { ApiError } from '@/api/ApiError';

import { buildItem, createTestId, TEST_USER_ID } from '../../../test/builders';
import { createApiError, createFakeServer, TEST_USER_EMAIL } from '../../../test/fakeApi';
import {
  buildInspectionCreate,
  createSessionDevices,
  setUpSyncedPhone,
  startTestPhone,
} from '../../../test/fakeApi/testPhone';
import { SAMPLE_PNG_BASE64 } from '../../../test/fakeDevices/sampleFiles';

const item = buildItem();
const company = { id: createTestId(), name: 'Second Co', country: 'IT', timeZone: 'Europe/Rome' };
const setUp = () => setUpSyncedPhone({ records: { items: [item] } });

async function setUpNewPhone() {
  const devices = createSessionDevices();
  const server = createFakeServer({ clock: devices.clock });
  return { server, phone: await startTestPhone(server.createApi, devices), ...devices };
}

async function signIn(phone, server, email = TEST_USER_EMAIL) {
  await phone.getActions().requestCode(email);
  await phone.getActions().verifyCode(email, server.getSignInCode(email));
}

describe('signing in', () => {
  it('leads a new user through profile and company to ready', async () => {
    const { phone, server } = await setUpNewPhone();
    expect(phone.getSession().status).toBe('signedOut');

    await signIn(phone, server);
    expect(phone.getSession().status).toBe('profileMissing');
    await phone.getActions().updateProfile({ name: 'Sam' });
    expect(phone.getSession().status).toBe('noCompany');
    await phone.getActions().createCompany(company);

    expect(phone.getSession()).toMatchObject({ status: 'ready', companyId: company.id });
  });

  it('stays signed out after a wrong code', async () => {
    const { phone } = await setUpNewPhone();
    await phone.getActions().requestCode(TEST_USER_EMAIL);

    await expect(phone.getActions().verifyCode(TEST_USER_EMAIL, '000000')).rejects.toMatchObject({
      code: 'invalidCode',
    });

    expect(phone.getSession().status).toBe('signedOut');
  });

  it('accepts the same code again when the connection dropped after it was used', async () => {
    const { phone, server } = await setUpNewPhone();
    await phone.getActions().requestCode(TEST_USER_EMAIL);
    const code = server.getSignInCode(TEST_USER_EMAIL);
    server.intercept('getMe', () => Promise.reject(ApiError.fromNetworkFailure()));
    await expect(phone.getActions().verifyCode(TEST_USER_EMAIL, code)).rejects.toThrow();
    server.intercept('getMe');

    await phone.getActions().verifyCode(TEST_USER_EMAIL, code);

    expect(phone.getSession().status).toBe('profileMissing');
  });

  it('keeps the token out of the key-value store', async () => {
    const { secureStore, keyValueStore } = await setUp();

    const { token } = JSON.parse(secureStore.entries.get('session')).value;

    expect([...keyValueStore.entries.values()].join()).not.toContain(token);
  });

  it('gives the crash reporter the user id until sign-out', async () => {
    const { phone, crashReporter } = await setUp();
    expect(crashReporter.getUserId()).toBe(TEST_USER_ID);

    await phone.getActions().signOut();

    expect(crashReporter.getUserId()).toBeNull();
  });
});

describe('starting the app', () => {
  it('opens the selected company offline', async () => {
    const { phone, server } = await setUp();
    await phone.getActions().createCompany(company);
    server.setOffline(true);

    await phone.restart();

    expect(phone.getSession()).toMatchObject({ status: 'ready', companyId: company.id });
  });

  it('drops a token that has outlived an uninstall', async () => {
    const { phone, keyValueStore, secureStore } = await setUp();
    keyValueStore.entries.clear();

    await phone.restart();

    expect(phone.getSession().status).toBe('signedOut');
    expect(secureStore.entries.size).toBe(0);
  });

  it('asks for sign-in and keeps the outbox when the secure store fails', async () => {
    const { phone, server, secureStore } = await setUp();
    await phone.enqueue(buildInspectionCreate(item.id));
    secureStore.failReads();

    await phone.restart();
    await signIn(phone, server);

    expect(phone.getEntries()).toHaveLength(1);
  });

  it('shows a storage error, not an empty outbox, until a failing read succeeds', async () => {
    const { phone, server, keyValueStore } = await setUp();
    await phone.enqueue(buildInspectionCreate(item.id));
    await phone.close();
    keyValueStore.failReads((key) => key.includes('/outbox/'));

    const restartedPhone = await startTestPhone(server.createApi, phone.devices);
    expect(restartedPhone.getSession().status).toBe('storageError');
    keyValueStore.clearFaults();
    await restartedPhone.getActions().restoreSession();

    expect(restartedPhone.getEntries()).toHaveLength(1);
  });

  it('keeps the intact entries when the user discards a damaged one', async () => {
    const { phone, keyValueStore } = await setUp();
    await phone.enqueue(buildInspectionCreate(item.id));
    const [intact] = await phone.enqueue(buildInspectionCreate(item.id));
    keyValueStore.entries.set(`user/${TEST_USER_ID}/outbox/1`, '{"version":1,"val');
    await phone.restart();
    expect(phone.getSession()).toEqual({ status: 'storageError', damagedEntryCount: 1 });

    await phone.getActions().discardDamagedEntries();

    expect(phone.getEntries().map(({ mutation }) => mutation.id)).toEqual([intact.id]);
  });

  it('uploads a file whose upload entry is damaged', async () => {
    const { phone, server, keyValueStore } = await setUp();
    const { fileRef } = await phone.getEngine().files.importFile({ base64: SAMPLE_PNG_BASE64 });
    await phone.enqueue(buildInspectionCreate(item.id, { signatureRef: fileRef }));
    keyValueStore.entries.set(`user/${TEST_USER_ID}/uploads/${fileRef}`, '{"version":1,"val');

    await phone.restart();
    await phone.getEngine().cleanUp();
    await phone.sync();

    expect(server.getFile(fileRef)).toBeDefined();
  });

  it('leaves an outbox of a later release untouched', async () => {
    const { phone, keyValueStore } = await setUp();
    const key = `user/${TEST_USER_ID}/outbox/1`;
    keyValueStore.entries.set(key, '{"version":2,"value":{}}');

    await phone.restart();

    expect(phone.getSession()).toEqual({ status: 'storageError', damagedEntryCount: 0 });
    expect(keyValueStore.entries.has(key)).toBe(true);
  });
});

describe('refreshing the account', () => {
  it.each([
    [23, false],
    [24, true],
  ])('after %i hours replaces the token: %s', async (hourCount, isReplaced) => {
    const { phone, clock, secureStore } = await setUp();
    const storedToken = secureStore.entries.get('session');
    clock.advanceTime(hourCount * 60 * 60 * 1000);

    await phone.getActions().refreshAccount();

    expect(secureStore.entries.get('session') !== storedToken).toBe(isReplaced);
  });

  it('ignores an answer that a new company has overtaken', async () => {
    const { phone, server } = await setUp();
    server.intercept('getMe', async (respond) => {
      const me = await respond();
      await phone.getActions().createCompany(company);
      return { ...me, user: { ...me.user, firm: 'Changed' } };
    });

    await phone.getActions().refreshAccount();

    expect(phone.getSession().memberships).toHaveLength(2);
  });
});

describe('a 401', () => {
  it('asks for sign-in', async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(buildInspectionCreate(item.id));
    server.revokeSessions();

    await phone.sync();

    expect(phone.getSession()).toEqual({ status: 'signedOut', expiredEmail: TEST_USER_EMAIL });
  });

  it('keeps the outbox, and sends it after the next sign-in', async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(buildInspectionCreate(item.id));
    server.revokeSessions();
    await phone.sync();

    await signIn(phone, server);
    await phone.sync();

    expect(server.listInspections()).toHaveLength(1);
  });
});

describe('signing out', () => {
  it('works offline and lasts across a restart', async () => {
    const { phone, server } = await setUp();
    server.setOffline(true);

    await phone.getActions().signOut();
    await phone.restart();

    expect(phone.getSession()).toEqual({ status: 'signedOut', expiredEmail: null });
  });

  it('revokes the session on the server', async () => {
    const { phone, server, secureStore, fileStore } = await setUp();
    const { token } = JSON.parse(secureStore.entries.get('session')).value;

    await phone.getActions().signOut();

    const api = server.createApi({ getToken: () => token, onUnauthorized() {} }, fileStore);
    await expect(api.getMe()).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it('removes the records and the reminders', async () => {
    const { phone, keyValueStore, reminderScheduler } = await setUp();
    reminderScheduler.reminders = [{ id: 'due' }];

    await phone.getActions().signOut();

    expect([...keyValueStore.entries.values()].join()).not.toContain(item.serial);
    expect(reminderScheduler.reminders).toEqual([]);
  });

  it('neither shows nor sends unsent work to the next user', async () => {
    const { phone, server } = await setUp();
    server.seedMember({ email: 'giulia@example.com', role: 'admin' });
    await phone.enqueue(buildInspectionCreate(item.id));
    await phone.getActions().signOut();

    await signIn(phone, server, 'giulia@example.com');
    await phone.sync();

    expect(phone.getEntries()).toEqual([]);
    expect(server.listInspections()).toEqual([]);
  });

  it("sends unsent work and its files at its author's next sign-in", async () => {
    const { phone, server } = await setUp();
    const { fileRef } = await phone.getEngine().files.importFile({ base64: SAMPLE_PNG_BASE64 });
    await phone.enqueue(buildInspectionCreate(item.id, { signatureRef: fileRef }));
    await phone.getActions().signOut();

    await signIn(phone, server);
    await phone.sync();

    expect(server.listInspections()).toMatchObject([{ inspectorUserId: TEST_USER_ID }]);
    expect(server.getFile(fileRef)).toBeDefined();
  });

  it('keeps a late answer from writing after the next sign-in', async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(buildInspectionCreate(item.id));
    server.intercept('pushMutations', async (_respond, { mutations }) => {
      await phone.getActions().signOut();
      await signIn(phone, server);
      throw createApiError(422, 'validationFailed', { mutationId: mutations[0].id });
    });

    await phone.sync();
    await phone.restart();

    expect(phone.getEntries()).toMatchObject([{ state: 'pending' }]);
  });
});

describe('deleting the account', () => {
  it("erases the user's data from the phone", async () => {
    const { phone, server, keyValueStore, fileStore } = await setUp();
    server.seedMember({ role: 'admin' });
    await phone.getEngine().files.importFile({ base64: SAMPLE_PNG_BASE64 });
    await phone.enqueue(buildInspectionCreate(item.id));

    await phone.getActions().deleteAccount();

    expect([...keyValueStore.entries.keys()]).toEqual(['installMarker']);
    expect(fileStore.files.size).toBe(0);
  });

  it('changes nothing when the server refuses the last admin', async () => {
    const { phone, server } = await setUp();
    server.seedMember({ role: 'inspector' });

    await expect(phone.getActions().deleteAccount()).rejects.toMatchObject({ code: 'lastAdmin' });

    expect(phone.getSession().status).toBe('ready');
  });
});
