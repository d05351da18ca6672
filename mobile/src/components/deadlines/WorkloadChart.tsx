import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { joinClassNames, Text, Touchable } from '@/components/ui';
import { sizes } from '@/constants/tokens';
import { useFormats } from '@/i18n/useFormats';
import type { PeriodCount } from '@/lib/deadlines/calendar';
import { getMonthPeriod, OVERDUE_PERIOD, type DeadlinePeriod } from '@/lib/deadlines/deadlines';
import { getPeriodName, getPeriodShortName } from '@/lib/deadlines/deadlineText';

const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 8;
const EMPTY_BAR_HEIGHT = 3;
const CHART_PADDING = 10;
/** The cut bar shows that the chart scrolls. */
const VISIBLE_BAR_COUNT = 6.5;

function getBarHeight(count: number, maxCount: number): number {
  if (count === 0) return EMPTY_BAR_HEIGHT;
  return MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * (count / maxCount);
}

function getBarClassName({ period, count }: PeriodCount, emphasizedPeriod: DeadlinePeriod): string {
  if (count === 0) return 'bg-border';
  if (period === OVERDUE_PERIOD) return 'bg-danger';
  return period === emphasizedPeriod ? 'bg-surfaceInverse' : 'bg-track';
}

interface WorkloadChartProps {
  bars: readonly PeriodCount[];
  selectedPeriod: DeadlinePeriod | undefined;
  /** Pressing the selected bar again reports undefined. */
  onSelect: (period: DeadlinePeriod | undefined) => void;
}

export function WorkloadChart({ bars, selectedPeriod, onSelect }: WorkloadChartProps) {
  const { t } = useTranslation('deadlines');
  const formats = useFormats();
  const { width } = useWindowDimensions();
  const columnWidth = (width - 2 * sizes.gutter - CHART_PADDING) / VISIBLE_BAR_COUNT;
  const maxCount = Math.max(...bars.map(({ count }) => count));
  const emphasizedPeriod = selectedPeriod ?? getMonthPeriod(formats.today);
  // The bars beyond the screen's edge follow the first frame.
  const barCount = useDeferredValue(bars.length, Math.ceil(VISIBLE_BAR_COUNT));

  function renderBar(bar: PeriodCount) {
    const { period, count } = bar;
    const isSelected = period === selectedPeriod;
    return (
      <Touchable
        key={period}
        accessibilityState={{ selected: isSelected }}
        accessibilityLabel={t('chart.bar', { period: getPeriodName(t, formats, period), count })}
        className={joinClassNames('justify-end rounded-control', isSelected && 'bg-surfaceMuted')}
        onPress={() => onSelect(isSelected ? undefined : period)}
      >
        <View className="items-center gap-1 px-1 py-2" style={{ minWidth: columnWidth }}>
          <Text variant="captionStrong" color={count > 0 ? 'primary' : 'secondary'}>
            {formats.formatNumber(count)}
          </Text>
          <View
            className={joinClassNames('self-stretch', getBarClassName(bar, emphasizedPeriod))}
            style={{ height: getBarHeight(count, maxCount), borderRadius: MIN_BAR_HEIGHT }}
          />
          <Text variant={isSelected ? 'captionStrong' : 'caption'}>
            {getPeriodShortName(t, formats, period)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ padding: CHART_PADDING }}
      >
        {bars.slice(0, barCount).map(renderBar)}
      </ScrollView>
    </View>
  );
}
