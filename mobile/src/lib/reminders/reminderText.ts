import type { Reminder } from '@/device/types';
import { i18n, type Language } from '@/i18n';
import { createFormats } from '@/i18n/formats';

import { getCalendarDateInZone, type CalendarDate } from '../calendarDate';
import type { Deadline } from '../deadlines/deadlines';
import { getTargetShortLabel } from '../equipment/targetDisplay';
import { groupBy } from '../groupBy';

import type { PlannedReminder } from './reminderPlan';

function getTiming({ dueOn }: Deadline, today: CalendarDate) {
  if (dueOn === today) return 'today';
  return dueOn < today ? 'overdue' : 'upcoming';
}

/** Words the reminder for the day on which it arrives. A single deadline is named; several are counted. */
export function toReminder(planned: PlannedReminder, language: Language): Reminder {
  const { company, remindOn, triggerAt } = planned;
  const t = i18n.getFixedT(language, 'deadlines');
  const today = getCalendarDateInZone(triggerAt, company.timeZone);
  const formats = createFormats({ language, timeZone: company.timeZone, today });

  const deadlinesByTiming = groupBy(planned.deadlines, (deadline) => getTiming(deadline, today));
  const sentences = [...deadlinesByTiming].flatMap(([timing, deadlines]) => {
    const latest = deadlines.at(-1);
    if (!latest) return [];
    const date = formats.formatShortDate(latest.dueOn);
    return deadlines.length === 1
      ? t(`reminder.${latest.kind}.${timing}`, { name: getTargetShortLabel(latest.target), date })
      : t(`reminder.several.${timing}`, { total: formats.formatNumber(deadlines.length), date });
  });

  return {
    id: `${company.id}/${remindOn}`,
    title: t('reminder.title', { company: company.name }),
    body: sentences.join(' '),
    triggerAt,
    companyId: company.id,
  };
}
