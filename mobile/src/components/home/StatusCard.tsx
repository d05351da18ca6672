import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusShareBar } from '@/components/status/StatusShareBar';
import {
  Button,
  Icon,
  joinLabelParts,
  StatusChip,
  SummaryCard,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui';
import { useOpenItemList } from '@/hooks/home/useOpenItemList';
import { useFormats } from '@/i18n/useFormats';
import type { Dashboard } from '@/lib/home/dashboard';
import { useRootNavigation } from '@/navigation/useRootNavigation';

const TONE_ICONS: Record<Dashboard['tone'], IconName> = {
  success: 'checkmark-circle',
  warning: 'time',
  danger: 'alert-circle',
};

/** A longer count takes a smaller type size, to leave its caption room on a narrow phone. */
const MAX_FIGURE_COUNT = 999;

export function StatusCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormats();
  const navigation = useRootNavigation();
  const openItemList = useOpenItemList();
  const { counts, itemCount, tone } = dashboard;
  const overdueText = formatNumber(counts.overdue);
  return (
    <SummaryCard tone={tone}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label">
          {t('summary.itemCount', { count: itemCount, total: formatNumber(itemCount) })}
        </Text>
        <StatusChip label={t(`summary.${tone}`)} icon={TONE_ICONS[tone]} tone={tone} />
      </View>
      <Touchable
        accessibilityLabel={joinLabelParts(t('counts.overdue'), overdueText)}
        onPress={() => openItemList('overdue')}
        className="flex-row items-center gap-3"
      >
        <Text
          variant={counts.overdue > MAX_FIGURE_COUNT ? 'verdict' : 'figure'}
          color={counts.overdue > 0 ? 'danger' : 'primary'}
        >
          {overdueText}
        </Text>
        <Text variant="heading" className="flex-1">
          {t('summary.overdue')}
        </Text>
        <Icon name="arrow-forward" size={18} color="secondary" />
      </Touchable>
      <StatusShareBar counts={counts} />
      <Button label={t('scan')} icon="nfc" onPress={() => navigation.navigate('Scan')} />
    </SummaryCard>
  );
}
