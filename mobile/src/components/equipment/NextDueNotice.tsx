import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import type { CalendarDate } from '@/lib/calendarDate';

interface NextDueNoticeProps {
  nextDueOn: CalendarDate;
  /** Shown when `nextDueOn` has passed. */
  overdueMessage: string;
}

/** Previews the due date that a form's values give. */
export function NextDueNotice({ nextDueOn, overdueMessage }: NextDueNoticeProps) {
  const { t } = useTranslation('items');
  const { today, formatDate } = useFormats();
  const date = formatDate(nextDueOn, 'long');
  return nextDueOn < today ? (
    <Notice tone="warning" title={t('form.wasDue', { date })} message={overdueMessage} />
  ) : (
    <Notice icon="calendar-outline" title={t('form.nextDue', { date })} />
  );
}
