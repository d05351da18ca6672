import { useTranslation } from 'react-i18next';

import { Button, EmptyState, SectionList } from '@/components/ui';
import { useRefresh } from '@/hooks/data';
import { useDeadlineList } from '@/hooks/deadlines/useDeadlineList';
import { useFormats } from '@/i18n/useFormats';
import { countWorkload, type CalendarSection } from '@/lib/deadlines/calendar';
import { getDeadlineKey, OVERDUE_PERIOD, type DeadlinePeriod } from '@/lib/deadlines/deadlines';
import { getPeriodName } from '@/lib/deadlines/deadlineText';

import { DeadlineRow } from './DeadlineRow';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { WorkloadChart } from './WorkloadChart';

interface DeadlineListProps {
  calendar: readonly CalendarSection[];
  period: DeadlinePeriod | undefined;
  onPeriodChange: (period: DeadlinePeriod | undefined) => void;
}

/** The workload chart over the deadlines of the selected period, or of all periods. */
export function DeadlineList({ calendar, period, onPeriodChange }: DeadlineListProps) {
  const { t } = useTranslation('deadlines');
  const formats = useFormats();
  const { refresh } = useRefresh();
  const { sections, showNextPage } = useDeadlineList(calendar, period);
  const showAll = { label: t('showAll'), onPress: () => onPeriodChange(undefined) };
  return (
    <SectionList
      sections={sections}
      getKey={getDeadlineKey}
      visibleRowCount={7}
      renderItem={(deadline) => <DeadlineRow deadline={deadline} />}
      onRefresh={refresh}
      onEndReached={showNextPage}
      header={
        <>
          <WorkloadChart
            bars={countWorkload(calendar, formats.today)}
            selectedPeriod={period}
            onSelect={onPeriodChange}
          />
          <ReminderPermissionNotice />
        </>
      }
      footer={!!period && sections.length > 0 && <Button variant="secondary" {...showAll} />}
      emptyState={
        !!period && (
          <EmptyState
            icon="checkmark-done-outline"
            title={
              period === OVERDUE_PERIOD
                ? t('empty.overdueTitle')
                : t('empty.monthTitle', { month: getPeriodName(t, formats, period) })
            }
            message={t('empty.periodMessage')}
            secondaryAction={showAll}
          />
        )
      }
    />
  );
}
