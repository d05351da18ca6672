import type { ExportFormat, ExportKind, Role } from '@/api/types';
import { addCalendarMonths, type CalendarDate } from '@/lib/calendarDate';
import { Rule, toFieldError } from '@/lib/forms/formRules';
import { canReadWorkwear } from '@/lib/permissions';

export type ExportContent = ExportKind | 'auditPack';

export const EXPORT_PERIODS = [
  'all',
  'lastTwelveMonths',
  'thisYear',
  'lastYear',
  'custom',
] as const;

const EXPORT_CONTENTS = ['auditPack', 'register', 'inspections', 'workwear', 'events'] as const;

/** Both dates are included. An undefined one sets no bound. */
interface DateRange {
  fromOn?: CalendarDate;
  toOn?: CalendarDate;
}

export class ExportForm {
  content: ExportContent = 'auditPack';
  format: ExportFormat = 'xlsx';
  unitId: string | null = null;
  period: (typeof EXPORT_PERIODS)[number] = 'all';
  fromOn: CalendarDate | null = null;

  @Rule<ExportForm>((_toOn, form) => toFieldError(isReversed(form) ? 'reversedRange' : undefined))
  toOn: CalendarDate | null = null;
}

export function listExportContents(role: Role): ExportContent[] {
  return EXPORT_CONTENTS.filter((content) => content !== 'workwear' || canReadWorkwear(role));
}

/** The register is always that of today. */
export function hasPeriod(content: ExportContent): boolean {
  return content !== 'register';
}

function isReversed({ content, period, fromOn, toOn }: ExportForm): boolean {
  return hasPeriod(content) && period === 'custom' && !!fromOn && !!toOn && toOn < fromOn;
}

export function getDateRange(form: ExportForm, today: CalendarDate): DateRange {
  if (!hasPeriod(form.content)) return {};
  const year = Number(today.slice(0, 'YYYY'.length));
  switch (form.period) {
    case 'all':
      return {};
    case 'lastTwelveMonths':
      return { fromOn: addCalendarMonths(today, -12), toOn: today };
    case 'thisYear':
      return { fromOn: `${year}-01-01`, toOn: today };
    case 'lastYear':
      return { fromOn: `${year - 1}-01-01`, toOn: `${year - 1}-12-31` };
    case 'custom':
      return { fromOn: form.fromOn ?? undefined, toOn: form.toOn ?? undefined };
  }
}
