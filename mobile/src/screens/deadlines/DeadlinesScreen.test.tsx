import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildCompany,
  buildDefect,
  buildFallSystem,
  buildItem,
  buildUnit,
} from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { findButton, pressButton, selectOption } from '../../../test/userActions';

async function openDeadlines(options) {
  const environment = await renderApp(options);
  await navigateTo('Tabs', { screen: 'Deadlines' });
  return environment;
}

async function reopenAppAt({ devices }, instant) {
  await act(async () => devices.appLifecycle.setForeground(false));
  devices.clock.setTime(instant);
  await act(async () => devices.appLifecycle.setForeground(true));
}

test('acceptance check 12: a system due in 10 days is listed as due and has a reminder', async () => {
  const { devices } = await openDeadlines({
    records: { fallSystems: [buildFallSystem({ nextDueOn: '2027-01-20' })] },
    user: { reminderDays: 30 },
  });

  expect(await findButton(/^Roof lifeline, .*, Due, 20 January 2027$/)).toBeVisible();
  await waitFor(() =>
    expect(devices.reminderScheduler.scheduledReminders.get()[0]?.body).toBe(
      'Roof lifeline is due for inspection on 20 Jan.',
    ),
  );
});

// Auckland is 13 hours ahead of these instants; on the phone in Rome both are around noon.
test.each([
  ['23:30', 'Due', '2027-01-10T10:30:00Z'],
  ['00:30', 'Overdue', '2027-01-10T11:30:00Z'],
])(
  'at %s company time an item due that day is %s on a phone in another zone',
  async (_, status, now) => {
    const environment = await openDeadlines({
      records: {
        companies: [buildCompany({ timeZone: 'Pacific/Auckland' })],
        items: [buildItem({ nextDueOn: '2027-01-10' })],
      },
    });

    await reopenAppAt(environment, now);

    expect(await findButton(new RegExp(`^Summit Pro, .*, ${status}, 10 January`))).toBeVisible();
  },
);

test('an item that is out of service and inside the window does not read as due', async () => {
  const item = buildItem({ nextDueOn: '2027-01-20', openDefects: [buildDefect()] });
  await openDeadlines({ records: { items: [item] } });

  expect(await findButton(/^Summit Pro, .*, Out of service/)).toBeVisible();
  expect(await findButton('January, 0 deadlines')).toBeVisible();
  expect(screen.queryByText('Due')).toBeNull();
});

test('pressing a bar of the chart lists only that month', async () => {
  const items = [
    buildItem({ model: 'January rope', nextDueOn: '2027-01-20' }),
    buildItem({ model: 'March rope', nextDueOn: '2027-03-05' }),
  ];
  await openDeadlines({ records: { items } });

  await pressButton('March, 1 deadline');

  expect(await findButton(/^March rope/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^January rope/ })).toBeNull();
});

test('filtering by a site keeps the equipment of its departments only', async () => {
  const site = buildUnit({ name: 'North yard' });
  const department = buildUnit({ name: 'Riggers', kind: 'department', parentId: site.id });
  const items = [
    buildItem({ model: 'Inside', unitId: department.id }),
    buildItem({ model: 'Outside' }),
  ];
  await openDeadlines({ records: { units: [site, department], items } });

  await pressButton('Filter by unit');
  await selectOption('North yard, Site');

  expect(await findButton(/^Inside/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Outside/ })).toBeNull();
});

test('a company without equipment is told how deadlines appear', async () => {
  await openDeadlines();

  expect(await screen.findByText('No deadlines yet')).toBeVisible();
});

test('the deadlines stay when notifications are denied', async () => {
  await openDeadlines({
    records: { items: [buildItem()] },
    prepare: ({ devices }) => devices.reminderScheduler.setPermission('blocked'),
  });

  expect(await findButton(/^Summit Pro/)).toBeVisible();
  expect(screen.getByText('Notifications are off')).toBeVisible();
});

test('the notice of denied notifications opens the settings', async () => {
  const { devices } = await openDeadlines({
    records: { items: [buildItem()] },
    prepare: ({ devices }) => devices.reminderScheduler.setPermission('blocked'),
  });

  await pressButton('Open settings');

  await waitFor(() => expect(devices.appSettings.open).toHaveBeenCalled());
});

test('the permission is asked only when the user turns reminders on', async () => {
  const { devices } = await openDeadlines({
    records: { items: [buildItem()] },
    prepare: ({ devices }) => devices.reminderScheduler.setPermission('requestable'),
  });
  const { getPermission, scheduledReminders } = devices.reminderScheduler;
  expect(await getPermission()).toBe('requestable');

  await pressButton('Turn on reminders');

  await waitFor(() => expect(scheduledReminders.get()).toHaveLength(2));
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('a date that passed over a year ago shows its year', async () => {
  await openDeadlines({
    records: { items: [buildItem({ serial: 'H-1', nextDueOn: '2025-12-20' })] },
  });

  expect(await screen.findByText('H-1 · 2025')).toBeVisible();
});
