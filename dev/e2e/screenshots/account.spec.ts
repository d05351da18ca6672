import { expect, t, test } from '../harness';
import { matchNameStart, openFromMore, requestSignInCode } from '../steps/account';

const EMAIL = 'sam.rivera@example.com';

async function captureWithText(device, text, name, options = {}) {
  await expect(device.getText(text).first()).toBeVisible();
  await device.captureScreen(name, options);
}

test('sign-in and first run', async ({ backend, openDevice }) => {
  const device = await openDevice(undefined, { isOffline: true });
  await captureWithText(device, t('auth:welcome.title'), 'auth/welcome');

  await requestSignInCode(device, EMAIL);
  await captureWithText(device, t('errors:network'), 'auth/email-unreachable');

  await device.setOffline(false);
  await device.press(t('auth:email.send'));
  const code = await backend.inbox.takeSignInCode(EMAIL);
  await device.fill(t('auth:code.label'), '482');
  await captureWithText(device, t('auth:code.title'), 'auth/code');
  await device.fill(t('auth:code.label'), code === '000000' ? '000001' : '000000');
  await captureWithText(device, t('errors:invalidCode'), 'auth/code-wrong');

  await device.fill(t('auth:code.label'), code);
  await device.fill(t('auth:profile.name'), 'Sam Rivera');
  await device.captureScreen('auth/profile');
  await device.press(t('common:actions.continue'));
  await captureWithText(device, t('auth:chooseCompany.createTitle'), 'auth/choose-company');

  await device.press(matchNameStart(t('auth:joinCompany.title')));
  await device.fill(t('auth:joinCompany.label'), 'ABCD-EFGH-JKMN');
  await device.press(t('auth:joinCompany.submit'));
  await captureWithText(device, t('errors:invalidInviteCode'), 'auth/join-wrong-code');
  await device.press(t('common:actions.close'));

  await device.press(t('auth:createCompany.title'));
  await device.fill(t('auth:company.name'), 'Test Co');
  await device.captureScreen('auth/create-company');
  await device.press(matchNameStart(t('auth:company.country')));
  await device.fill(t('common:actions.search'), 'ital');
  await device.captureScreen('auth/country');
  await device.press(/^Ital/);
  await device.press(t('auth:createCompany.submit'));
  await captureWithText(device, t('home:setup.unit.action'), 'home/first-unit');
});

test('Home of a new company', async ({ company, openDevice }) => {
  const unit = company.addUnit();
  const unsynced = await openDevice(company, { isSynced: false, isOffline: true });
  await captureWithText(unsynced, t('home:firstPull.failedTitle'), 'home/not-loaded');
  await unsynced.setOffline(false);
  await captureWithText(unsynced, t('home:setup.items.action'), 'home/add-items');
  await openFromMore(unsynced, 'Members');
  await captureWithText(unsynced, t('members:alone.title'), 'members/alone');

  company.addItem({ unitId: unit.id });
  const device = await openDevice(company);
  await captureWithText(device, t('home:setup.team.title'), 'home/all-in-date');
});

test('Home, More and Settings', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await captureWithText(device, t('home:summary.danger'), 'home/overview');
  await device.captureScreen('home/overview-full', { fullHeight: true });
  await device.press(matchNameStart(t('home:counts.due', { days: 30 })));
  await captureWithText(device, t('items:list.segments.items'), 'home/due-list');
  await device.press(t('common:tabs.more'));
  await captureWithText(device, t('home:more.Settings.title'), 'home/more', { fullHeight: true });

  await device.press(matchNameStart(t('home:more.Settings.title')));
  await captureWithText(device, t('settings:preferences'), 'settings/main', { fullHeight: true });
  await device.press(matchNameStart(t('settings:reminders.title')));
  await captureWithText(device, t('settings:reminders.label'), 'settings/reminders');
  await device.press(t('common:actions.save'));

  await device.setOffline(true);
  await device.press(matchNameStart(t('settings:company.details')));
  await device.fill(t('settings:company.address'), 'Via al Molo 12\n16126 Genova');
  await device.captureScreen('settings/company');
  await device.press(t('common:actions.save'));
  await device.press(matchNameStart(t('settings:signOut.action')));
  await captureWithText(device, t('settings:signOut.unsentConfirm'), 'settings/sign-out-unsent');

  const inspector = await openDevice(demo.company.withAuthor(demo.inspector));
  await inspector.press(matchNameStart(t('home:switcher.open')));
  await captureWithText(inspector, t('home:switcher.title'), 'home/switcher');
});

test('Members', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openFromMore(device, 'Members');
  await captureWithText(device, demo.manager.user.name, 'members/list');

  await device.press(matchNameStart(demo.manager.user.name));
  await captureWithText(device, t('members:remove.action'), 'members/member');
  await device.press(t('common:actions.back'));

  await device.press(t('members:invite.title'));
  await device.fill(t('members:invite.email'), EMAIL);
  await device.captureScreen('members/invite-form');
  await device.press(t('members:invite.submit'));
  await captureWithText(device, t('members:invite.share'), 'members/invite');
});
