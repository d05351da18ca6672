import { setHours } from 'date-fns';

import type { Company } from '@/api/types';
import { MAX_PENDING_REMINDER_COUNT } from '@/device/selectPendingReminders';

import {
  addCalendarDays,
  getCalendarDateInZone,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../calendarDate';
import type { CompanyRecords } from '../companyRecords';
import { buildCalendar, groupByDueDate } from '../deadlines/calendar';
import { isDatedDeadline, type Deadline } from '../deadlines/deadlines';
import { groupBy } from '../groupBy';
import { compareStrings } from '../text';

/** In the phone's zone, so that a reminder never arrives at night. */
const REMINDER_HOUR = 8;

/** The day of the advance reminder for one due date, and how many deadlines it covers. */
interface AdvanceNotice {
  remindOn: CalendarDate;
  deadlineCount: number;
}

/** Advance reminders, delivered or pending, by `<companyId>/<dueOn>`. Stored between rebuilds. */
export type ReminderLog = Record<string, AdvanceNotice>;

export interface ReminderCompany {
  company: Company;
  records: CompanyRecords;
}

/** One company's notification of one day. */
export interface PlannedReminder {
  company: Company;
  remindOn: CalendarDate;
  triggerAt: Date;
  /** In date order. */
  deadlines: Deadline[];
}

interface ReminderOptions {
  reminderDays: number;
  now: Date;
  /** The log of the previous plan. */
  log: ReminderLog;
}

/** A reminder for the deadlines of one due date. */
interface Mention {
  remindOn: CalendarDate;
  deadlines: Deadline[];
}

function getTriggerAt(remindOn: CalendarDate): Date {
  return setHours(parseCalendarDate(remindOn), REMINDER_HOUR);
}

/** The first day whose reminder is still to come. */
function getNextRemindOn(now: Date): CalendarDate {
  const phoneDate = toCalendarDate(now);
  return now < getTriggerAt(phoneDate) ? phoneDate : addCalendarDays(phoneDate, 1);
}

/** In date order, without the dates that are too late to get one of the pending notifications. */
function listDueDates(
  { company, records }: ReminderCompany,
  now: Date,
  windowEndsOn: CalendarDate,
): [CalendarDate, Deadline[]][] {
  const groups: [CalendarDate, Deadline[]][] = [];
  let laterDateCount = 0;
  for (const section of buildCalendar(records, getCalendarDateInZone(now, company.timeZone))) {
    for (const [dueOn, deadlines] of groupByDueDate(section.deadlines.filter(isDatedDeadline))) {
      if (dueOn > windowEndsOn) laterDateCount += 1;
      if (laterDateCount > MAX_PENDING_REMINDER_COUNT) return groups;
      groups.push([dueOn, deadlines]);
    }
  }
  return groups;
}

function planCompanyReminders(
  source: ReminderCompany,
  { reminderDays, now, log }: ReminderOptions,
) {
  const { company } = source;
  const nextRemindOn = getNextRemindOn(now);
  const windowEndsOn = addCalendarDays(nextRemindOn, reminderDays);
  const mentions: Mention[] = [];
  const notices: [string, AdvanceNotice][] = [];

  function getAdvanceDay(dueOn: CalendarDate, count: number, previous?: AdvanceNotice) {
    if (dueOn >= windowEndsOn) return addCalendarDays(dueOn, -reminderDays);
    const isDelivered =
      previous && previous.remindOn < nextRemindOn && previous.deadlineCount >= count;
    return isDelivered ? previous.remindOn : nextRemindOn;
  }

  for (const [dueOn, deadlines] of listDueDates(source, now, windowEndsOn)) {
    const key = `${company.id}/${dueOn}`;
    const advanceDay = getAdvanceDay(dueOn, deadlines.length, log[key]);
    notices.push([key, { remindOn: advanceDay, deadlineCount: deadlines.length }]);
    for (const remindOn of new Set([advanceDay, dueOn])) {
      if (remindOn >= nextRemindOn) mentions.push({ remindOn, deadlines });
    }
  }

  const reminders = [...groupBy(mentions, ({ remindOn }) => remindOn)].map(
    ([remindOn, dayMentions]): PlannedReminder => ({
      company,
      remindOn,
      triggerAt: getTriggerAt(remindOn),
      deadlines: dayMentions.flatMap(({ deadlines }) => deadlines),
    }),
  );
  return { reminders, notices };
}

/**
 * Each deadline is mentioned `reminderDays` ahead and on its date, in at most one notification per
 * company and day. One that missed its advance day is mentioned next morning, once: the returned
 * `log` tells the next plan what was delivered. A deadline without a date gets no reminder.
 */
export function planReminders(
  companies: readonly ReminderCompany[],
  options: ReminderOptions,
): { reminders: PlannedReminder[]; log: ReminderLog } {
  const plans = companies.map((source) => planCompanyReminders(source, options));
  const reminders = plans
    .flatMap((plan) => plan.reminders)
    .sort((first, second) => compareStrings(first.remindOn, second.remindOn));
  // A notice that the limit cuts off is not logged, or it would later count as delivered.
  const firstDroppedOn = reminders[MAX_PENDING_REMINDER_COUNT]?.remindOn;
  const notices = plans
    .flatMap((plan) => plan.notices)
    .filter(([, { remindOn }]) => !firstDroppedOn || remindOn < firstDroppedOn);
  return {
    reminders: reminders.slice(0, MAX_PENDING_REMINDER_COUNT),
    log: Object.fromEntries(notices),
  };
}
