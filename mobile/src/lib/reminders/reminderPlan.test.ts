import {
  buildCompany,
  buildCompanyRecords,
  buildDefect,
  buildItem,
  createTestId,
} from '../../../test/builders';
import { addCalendarDays } from '../calendarDate';

import { planReminders } from './reminderPlan';
import { toReminder } from './reminderText';

const PHONE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const buildItemsDueOn = (...dates) => dates.map((nextDueOn) => buildItem({ nextDueOn }));
const listDays = ({ reminders }) => reminders.map(({ remindOn }) => remindOn);

function buildSource(items, companyFields) {
  const company = buildCompany({ name: 'Test Co', timeZone: PHONE_TIME_ZONE, ...companyFields });
  return { company, records: buildCompanyRecords({ items }) };
}

/** `now` is the phone's local time. */
function planFor(items, { now = '2027-01-10T12:00', log = {}, reminderDays = 30 } = {}) {
  return planReminders([buildSource(items)], { now: new Date(now), log, reminderDays });
}

describe('planReminders', () => {
  test('a deadline gets a reminder at 08:00 when its window opens and on its date', () => {
    const { reminders } = planFor(buildItemsDueOn('2027-03-31'));

    expect(reminders.map(({ triggerAt }) => triggerAt)).toEqual([
      new Date('2027-03-01T08:00'),
      new Date('2027-03-31T08:00'),
    ]);
  });

  test('deadlines that share a reminder day share one notification', () => {
    const { reminders } = planFor(buildItemsDueOn('2027-03-31', '2027-03-31', '2027-03-01'));

    const shared = reminders.filter(({ remindOn }) => remindOn === '2027-03-01');
    expect(shared.map(({ deadlines }) => deadlines.length)).toEqual([3]);
  });

  test.each([
    ['2027-01-10T07:00', '2027-01-10'],
    ['2027-01-10T12:00', '2027-01-11'],
  ])('at %s a deadline inside the window gets a reminder on %s', (now, expectedDay) => {
    expect(listDays(planFor(buildItemsDueOn('2027-01-20'), { now }))).toEqual([
      expectedDay,
      '2027-01-20',
    ]);
  });

  test('a rebuild before the first reminder arrives keeps it', () => {
    const items = buildItemsDueOn('2027-01-20');
    const { log } = planFor(items);

    expect(listDays(planFor(items, { log, now: '2027-01-11T07:30' }))).toContain('2027-01-11');
  });

  test('rebuilds after the first reminder arrived do not repeat it', () => {
    const items = buildItemsDueOn('2027-01-20', '2026-12-01');
    const first = planFor(items);
    const second = planFor(items, { log: first.log, now: '2027-01-11T09:00' });
    const third = planFor(items, { log: second.log, now: '2027-01-14T09:00' });

    expect([listDays(second), listDays(third)]).toEqual([['2027-01-20'], ['2027-01-20']]);
  });

  test('a new deadline on a date that was already announced gets a reminder', () => {
    const items = buildItemsDueOn('2027-01-20', '2027-01-20');
    const { log } = planFor(items.slice(0, 1));

    expect(listDays(planFor(items, { log, now: '2027-01-12T09:00' }))).toContain('2027-01-13');
  });

  test('a longer window announces the deadlines that it newly covers', () => {
    const items = buildItemsDueOn('2027-03-01');
    const { log } = planFor(items);

    expect(listDays(planFor(items, { log, reminderDays: 60 }))).toContain('2027-01-11');
  });

  test('equipment that is out of service is not announced as due', () => {
    const item = buildItem({ nextDueOn: '2027-01-20', openDefects: [buildDefect()] });

    expect(planFor([item]).reminders).toEqual([]);
  });

  test('5,000 deadlines in two companies schedule the earliest 60 notifications', () => {
    const dates = Array.from({ length: 2500 }, (_, index) =>
      addCalendarDays('2027-01-01', index % 500),
    );
    const companies = [
      buildSource(buildItemsDueOn(...dates)),
      buildSource(buildItemsDueOn(...dates), { id: createTestId() }),
    ];

    const days = listDays(
      planReminders(companies, { now: new Date('2027-01-10T12:00'), log: {}, reminderDays: 30 }),
    );

    expect([days.length, days[0], days.at(-1)]).toEqual([60, '2027-01-11', '2027-02-09']);
  });

  test('a reminder that the limit cut off is made up for after a long absence', () => {
    const dates = Array.from({ length: 80 }, (_, index) => addCalendarDays('2027-03-01', index));
    const items = buildItemsDueOn(...dates);
    const { log } = planFor(items);

    const [firstReminder] = planFor(items, { log, now: '2027-04-20T12:00' }).reminders;

    expect(firstReminder.deadlines.map(({ dueOn }) => dueOn)).toContain('2027-05-01');
  });
});

describe('toReminder', () => {
  const getFirstBody = (items) => toReminder(planFor(items).reminders[0], 'en').body;

  test('a single deadline is named', () => {
    expect(getFirstBody([buildItem({ serial: 'H-1', nextDueOn: '2027-01-20' })])).toBe(
      'Summit Pro H-1 is due for inspection on 20 Jan.',
    );
  });

  test('a deadline that passes before its reminder arrives reads as overdue', () => {
    expect(getFirstBody([buildItem({ serial: 'H-1', nextDueOn: '2027-01-10' })])).toBe(
      'Summit Pro H-1 is overdue for inspection. Do not use it.',
    );
  });

  test('several deadlines are counted, overdue first', () => {
    const items = buildItemsDueOn('2027-01-20', '2027-02-01', '2026-12-01', '2026-12-02');

    expect(getFirstBody(items)).toBe(
      '2 deadlines have passed. Do not use that equipment. 2 deadlines are coming up by 1 Feb.',
    );
  });
});
