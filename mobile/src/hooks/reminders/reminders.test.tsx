import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem, createTestId, TEST_USER_ID } from '../../../test/builders';
import { navigateTo, renderApp, restartApp, setOnline } from '../../../test/renderApp';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

const getReminders = ({ devices }) => devices.reminderScheduler.scheduledReminders.get();
const listDays = (environment) => getReminders(environment).map(({ id }) => id.split('/')[1]);
const waitForDays = (environment, expectedDays) =>
  waitFor(() => expect(listDays(environment)).toEqual(expectedDays));

async function renderWithItemDueOn(nextDueOn) {
  const item = buildItem({ nextDueOn });
  const environment = await renderApp({ records: { items: [item] } });
  await waitFor(() => expect(getReminders(environment)).toHaveLength(2));
  return { ...environment, item };
}

async function renderWithSecondCompany() {
  const companyId = createTestId();
  const environment = await renderApp({
    records: { items: [buildItem()] },
    prepare({ server }) {
      const items = [buildItem({ companyId, model: 'Client rope' })];
      server.seedCompany({ items }, { id: companyId, name: 'Zeta Wind' });
      server.seedMember({ id: TEST_USER_ID, companyId, role: 'inspector' });
    },
  });
  await waitFor(() => expect(getReminders(environment)).toHaveLength(4));
  const { id } = getReminders(environment).find((reminder) => reminder.companyId === companyId);
  const tapReminder = () => act(async () => environment.devices.reminderScheduler.tapReminder(id));
  return { ...environment, tapReminder };
}

async function reopenApp({ devices }) {
  await act(async () => devices.appLifecycle.setForeground(false));
  await act(async () => devices.appLifecycle.setForeground(true));
}

test('a change that arrives by sync rebuilds the reminders', async () => {
  const environment = await renderWithItemDueOn('2027-07-01');
  const { server, item } = environment;
  const payload = { intervalMonths: 9 };

  server.applyMutations([{ type: 'item.update', recordId: item.id, baseVersion: 1, payload }]);
  await reopenApp(environment);

  await waitForDays(environment, ['2027-03-02', '2027-04-01']);
});

test('changing the reminder days moves the advance reminder', async () => {
  const environment = await renderWithItemDueOn('2027-03-31');

  await navigateTo('Settings');
  await pressButton(/^Remind me/);
  await selectOption('7');
  await pressButton('Save');

  await waitForDays(environment, ['2027-03-24', '2027-03-31']);
});

test('changing the language rewrites the reminders', async () => {
  const environment = await renderWithItemDueOn('2027-03-31');

  await navigateTo('Settings');
  await pressButton(/^Language/);
  await selectOption('Italiano');

  await waitFor(() => expect(getReminders(environment)[0].title).toMatch(/^Scadenze di/));
});

test('a restart does not repeat the reminder of a deadline inside the window', async () => {
  const environment = await renderWithItemDueOn('2027-01-20');

  environment.devices.clock.setTime('2027-01-13T12:00:00Z');
  await restartApp(environment);

  await waitForDays(environment, ['2027-01-20']);
});

test('allowing notifications in the phone settings schedules reminders on return', async () => {
  const environment = await renderApp({
    records: { items: [buildItem({ nextDueOn: '2027-03-31' })] },
    prepare: ({ devices }) => devices.reminderScheduler.setPermission('blocked'),
  });

  environment.devices.reminderScheduler.setPermission('granted');
  await reopenApp(environment);

  await waitForDays(environment, ['2027-03-01', '2027-03-31']);
});

test('an offline start schedules the reminders of every company', async () => {
  const environment = await renderWithSecondCompany();
  await setOnline(environment, false);
  environment.devices.reminderScheduler.scheduledReminders.set([]);

  await restartApp(environment);

  await waitFor(() => expect(getReminders(environment)).toHaveLength(4));
});

test("tapping another company's reminder opens that company's Deadlines", async () => {
  const { tapReminder } = await renderWithSecondCompany();

  await tapReminder();

  expect(await screen.findByRole('heading', { name: 'Deadlines' })).toBeVisible();
  expect(await screen.findByRole('button', { name: /^Client rope/ })).toBeVisible();
});

test("tapping another company's reminder asks first while a form is open", async () => {
  const { tapReminder } = await renderWithSecondCompany();
  await navigateTo('KitForm');
  await fillField('Name', 'Rescue kit');

  await tapReminder();
  await pressButton('Cancel');

  expect(await screen.findByDisplayValue('Rescue kit')).toBeVisible();
});

test('the tap that launches the app opens Deadlines', async () => {
  await renderApp({
    prepare({ devices, server }) {
      const [company] = server.getRecords().companies.toArray();
      jest
        .spyOn(devices.reminderScheduler, 'subscribeToTaps')
        .mockImplementationOnce((listener) => {
          listener(company.id);
          return () => undefined;
        });
    },
  });

  expect(await screen.findByRole('heading', { name: 'Deadlines' })).toBeVisible();
});

test('signing out cancels the reminders', async () => {
  const environment = await renderWithItemDueOn('2027-03-31');

  await navigateTo('Settings');
  await pressButton('Sign out');
  const confirmButton = screen.getAllByRole('button', { name: 'Sign out' }).at(-1);
  await act(async () => void fireEvent.press(confirmButton));

  await waitForDays(environment, []);
});
