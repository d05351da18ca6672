import { addCalendarMonths } from '@/lib/calendarDate';

import { expect, test } from '../harness';
import { openDeadlines } from '../steps/kits';

test('acceptance check 12: a system due in 10 days is listed as due and has a reminder', async ({
  company,
  openDevice,
}) => {
  // Four years before is the same calendar date, also on 29 February.
  company.addFallSystem({
    unitId: company.addUnit().id,
    installedOn: addCalendarMonths(company.getDate(10), -48),
    intervalMonths: 48,
  });
  const device = await openDevice(company);

  await openDeadlines(device);

  await expect(device.getButton(/^Roof lifeline, .*, Due, /)).toBeVisible();
  await expect
    .poll(async () => (await device.getScheduledReminders())[0]?.body)
    .toMatch(/^Roof lifeline is due for inspection on/);
});

test('tapping a reminder closes the open screen and shows Deadlines', async ({
  company,
  openDevice,
}) => {
  company.addItem({ unitId: company.addUnit().id });
  const device = await openDevice(company);
  await expect.poll(() => device.getScheduledReminders()).not.toEqual([]);
  const [reminder] = await device.getScheduledReminders();
  await device.press('Profile and settings');

  await device.tapReminder(reminder.id);

  await expect(device.page.getByRole('heading', { name: 'Deadlines' })).toBeVisible();
});
