import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/i18n/useFormats';
import { takeDeadlines, type CalendarSection } from '@/lib/deadlines/calendar';
import { isMonthPeriod, type DeadlinePeriod } from '@/lib/deadlines/deadlines';
import { getPeriodName } from '@/lib/deadlines/deadlineText';
import { joinDetails } from '@/lib/equipment/targetDisplay';

const PAGE_SIZE = 100;

/** The list's sections, of one period or of all. They grow by a page as the user scrolls. */
export function useDeadlineList(
  calendar: readonly CalendarSection[],
  selectedPeriod: DeadlinePeriod | undefined,
) {
  const { t } = useTranslation('deadlines');
  const formats = useFormats();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  const sections = useMemo(() => {
    const selectedSections = calendar.filter(
      ({ period }) => !selectedPeriod || period === selectedPeriod,
    );
    return takeDeadlines(selectedSections, rowLimit).map(({ period, count, deadlines }) => ({
      key: period,
      label: joinDetails(getPeriodName(t, formats, period), formats.formatNumber(count)),
      color: isMonthPeriod(period) ? undefined : ('danger' as const),
      items: deadlines,
    }));
  }, [calendar, selectedPeriod, rowLimit, t, formats]);

  function showNextPage() {
    const rowCount = sections.reduce((total, { items }) => total + items.length, 0);
    if (rowCount === rowLimit) setRowLimit(rowLimit + PAGE_SIZE);
  }

  return { sections, showNextPage };
}
