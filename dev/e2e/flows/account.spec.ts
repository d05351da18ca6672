import { ACCOUNTS, expect, failItem, test } from '../harness';
import {
  completeProfile,
  createCompany,
  joinCompany,
  openFromMore,
  signInThroughScreens,
} from '../steps/account';

const INVITE_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

test('acceptance check 1: a new user who creates "Test Co" is its admin and sees zero counts and the first-unit prompt', async ({
  backend,
  openDevice,
}) => {
  const device = await openDevice();

  await signInThroughScreens(device, backend, 'new@example.com');
  await completeProfile(device, 'Sam Rivera');
  await createCompany(device, 'Test Co');

  await expect(device.getButton('Switch company, Test Co, Admin')).toBeVisible();
  await expect(device.getButton('Overdue, 0')).toBeVisible();
  await expect(device.getButton('Due in 30 days, 0')).toBeVisible();
  await expect(device.getButton('Out of service, 0')).toBeVisible();
  await expect(device.page.getByRole('heading', { name: 'Add your first unit' })).toBeVisible();
});

test('an invited manager joins with the code, sees their branch, and loses it when removed', async ({
  backend,
  company,
  openDevice,
}) => {
  const branch = company.addUnit({ name: 'Dept A' });
  failItem(company, company.addItem({ unitId: branch.id }), 'Cut webbing');
  failItem(company, company.addItem({ unitId: company.addUnit().id }), 'Cut webbing');
  const admin = await openDevice(company);
  await openFromMore(admin, 'Members');
  await admin.press('Invite someone');
  await admin.press(/^Manager/);
  await admin.press(/^Branch/);
  await admin.press(/^Dept A/);
  await admin.fill('Email', 'lee@example.com');
  await admin.press('Create invite');
  await expect(admin.getText('We emailed the code to lee@example.com.')).toBeVisible();
  const inviteCode = await admin.getText(INVITE_CODE_PATTERN).innerText();

  const manager = await openDevice();
  await signInThroughScreens(manager, backend, 'lee@example.com');
  await completeProfile(manager, 'Lee Park');
  await joinCompany(manager, inviteCode.toLowerCase());

  await expect(manager.getButton('Switch company, Test Co, Manager')).toBeVisible();
  await expect(manager.getButton('Out of service, 1')).toBeVisible();

  await admin.restart();
  await openFromMore(admin, 'Members');
  await admin.press('Lee Park, Manager · Dept A');
  await admin.press('Remove from company');
  await admin.press('Remove');
  await expect(admin.getText('Lee Park was removed')).toBeVisible();
  await manager.restart();

  await expect(manager.getText('Set up your company')).toBeVisible();
});

test('an inspector who leaves one client continues in the other', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company.withAuthor(demo.inspector));
  await openFromMore(device, 'Settings');

  await device.press('Leave company');
  await device.press('Leave');

  await device.press(/^Switch company/);
  await expect(device.getButton(/, Inspector, /)).toHaveCount(1);
});

test('an edit of the company that is saved offline reaches the server after a new sign-in', async ({
  backend,
  company,
  openDevice,
}) => {
  const device = await openDevice(company, { isOffline: true });
  await openFromMore(device, 'Settings');
  await device.press(/^Company details/);
  await device.fill('Address', 'Via Roma 1, Genova');
  await device.press('Save');
  await device.press(/^Sign out/);
  await expect(device.getText('1 change has not been sent')).toBeVisible();
  await device.press('Sign out anyway');
  await expect(device.getButton('Sign in with email')).toBeVisible();

  await device.setOffline(false);
  await signInThroughScreens(device, backend, ACCOUNTS.admin.email);

  await expect
    .poll(() => company.getRecord('companies', company.id))
    .toMatchObject({ address: 'Via Roma 1, Genova' });
});
