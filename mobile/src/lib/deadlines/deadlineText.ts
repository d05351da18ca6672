import type { TFunction } from 'i18next';

import type { Formats } from '@/i18n/formats';

import { countDaysBetween } from '../calendarDate';
import type { CompanyRecords } from '../companyRecords';
import { joinDetails } from '../equipment/targetDisplay';
import { getUnitLabel } from '../unitTree';

import {
  isMonthPeriod,
  OUT_OF_SERVICE_PERIOD,
  OVERDUE_PERIOD,
  type Deadline,
  type DeadlinePeriod,
} from './deadlines';

const MAX_YEARLESS_DAY_COUNT = 300;

/** A month's name has its year unless that is the current one. */
export function getPeriodName(
  t: TFunction<'deadlines'>,
  formats: Formats,
  period: DeadlinePeriod,
): string {
  if (period === OVERDUE_PERIOD) return t('period.overdue');
  if (period === OUT_OF_SERVICE_PERIOD) return t('period.outOfService');
  const isCurrentYear = period.slice(0, 4) === formats.today.slice(0, 4);
  return formats.formatDate(`${period}-01`, isCurrentYear ? 'month' : 'monthYear');
}

export function getPeriodShortName(
  t: TFunction<'deadlines'>,
  formats: Formats,
  period: DeadlinePeriod,
): string {
  return isMonthPeriod(period) ? formats.formatDate(`${period}-01`, 'shortMonth') : t('chart.late');
}

/** Which record it is, whether the date is an expiry, and the year when the date tile would mislead. */
export function getDeadlineSubtitle(
  t: TFunction<'deadlines'>,
  formats: Formats,
  records: CompanyRecords,
  { target, kind, dueOn, period }: Deadline,
): string {
  const isDistant = Math.abs(countDaysBetween(formats.today, dueOn)) > MAX_YEARLESS_DAY_COUNT;
  return joinDetails(
    target.targetType === 'item'
      ? target.record.serial
      : getUnitLabel(records, target.record.unitId),
    period !== OVERDUE_PERIOD && kind === 'expiry' && t('expires'),
    isDistant && dueOn.slice(0, 4),
  );
}
