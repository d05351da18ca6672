import { expect, t, test } from '../harness';
import { requestSignInCode } from '../steps/account';
import { passRemaining } from '../steps/inspection';
import { editItem } from '../steps/sync';
import { openRoute } from './support/routes';

async function captureState(device, name, text) {
  await expect(device.getText(text).first()).toBeVisible();
  await device.captureScreen(`failures/${name}`);
}

function failRequests(device, urlPattern, status, code) {
  const json = { error: { code, message: 'Test failure' } };
  return device.page.route(urlPattern, (route) => route.fulfill({ status, json }));
}

/** The preview logs each error that the app reports, which would fail the test. */
async function muteErrorLog({ page }) {
  const replaceErrorLog = () => void (console.error = () => {});
  await page.addInitScript(replaceErrorLog);
  await page.evaluate(replaceErrorLog);
}

test('storage that does not answer', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  await device.page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => ({});
  });
  await device.restart();
  await expect(device.page.getByRole('progressbar')).toBeVisible();
  await device.captureScreen('failures/launch');
});

test('storage that cannot be read', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  await muteErrorLog(device);
  await device.page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = function () {
      if (this.transaction.db.name !== 'holdfast-key-values') return getAllKeys.call(this);
      throw new DOMException('Test failure', 'UnknownError');
    };
  });
  await device.restart();
  await captureState(device, 'storage-error', t('common:storageError.title'));
});

test('a damaged outbox entry', async ({ company, openDevice }) => {
  const item = company.addItem({ unitId: company.addUnit().id });
  const device = await openDevice(company, { isOffline: true });
  await muteErrorLog(device);
  await device.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      return put.call(this, key.includes('/outbox/') ? value.slice(0, 20) : value, key);
    };
  });
  await editItem(device, item, { notes: 'Spare for visitors.' });
  await device.restart();
  await captureState(device, 'damaged-entry', t('common:storageError.damagedTitle', { count: 1 }));
});

test('a full disk on the phone', async ({ company, openDevice }) => {
  const item = company.addItem({ unitId: company.addUnit().id });
  const device = await openDevice(company);
  await muteErrorLog(device);
  await openRoute(device, ['UnitForm']);
  await device.fill(t('organization:form.name'), 'North depot');
  await device.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Test failure', 'QuotaExceededError');
    };
  });
  await device.press(t('common:actions.save'));
  await captureState(device, 'phone-full-form', t('errors:storageWrite'));
  await device.press(t('common:actions.close'));
  await device.press(t('common:discard.confirm'));

  await openRoute(device, ['Inspection', { targetType: 'item', targetId: item.id }]);
  await passRemaining(device);
  await expect(device.page.getByRole('alert')).toBeVisible();
  await device.captureScreen('failures/phone-full-inspection');
});

test('a full disk on the server', async ({ backend, company, openDevice }) => {
  const item = company.addItem({ unitId: company.addUnit().id });
  const device = await openDevice(company);
  await failRequests(device, `${backend.apiUrl}/sync/push`, 507, 'storageFull');
  await editItem(device, item, { notes: 'Spare for visitors.' });
  await expect(device.page.getByRole('status')).toBeHidden();
  await captureState(device, 'server-full-banner', new RegExp(t('sync:banner.failing')));
  await openRoute(device, ['Sync']);
  await captureState(device, 'server-full', t('sync:summary.failing.title'));
});

test('an expired session during a mail outage', async ({ backend, company, openDevice }) => {
  const device = await openDevice(company);
  await failRequests(device, `${backend.apiUrl}/**`, 401, 'unauthorized');
  await device.restart();
  await captureState(device, 'session-expired', t('auth:expired.title'));

  await failRequests(device, `${backend.apiUrl}/auth/request-code`, 503, 'mailUnavailable');
  await requestSignInCode(device, company.author.user.email);
  await captureState(device, 'mail-outage', t('errors:mailUnavailable'));
});

test('an invite during a mail outage', async ({ company, openDevice }) => {
  const email = 'sam.rivera@example.com';
  const invite = await company.author.createInvite({
    companyId: company.id,
    role: 'inspector',
    email,
  });
  const device = await openDevice(company);
  await openRoute(device, ['MemberDetail', { membershipId: invite.id, isEmailSent: false }]);
  await captureState(device, 'invite-not-sent', t('members:invite.share'));
});

test('a screen that throws', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  await muteErrorLog(device);
  await openRoute(device, ['ItemDetail', undefined]);
  await captureState(device, 'crash', t('common:crash.title'));
});
