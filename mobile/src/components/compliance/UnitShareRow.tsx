import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, joinLabelParts, Text, Touchable } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { getInDatePercent, getShareTone, type UnitShare } from '@/lib/compliance/overview';

import { InDateBar } from './InDateBar';

const INDENT_WIDTH = 16;
const MAX_INDENT_DEPTH = 3;

export function UnitShareRow({ share, onPress }: { share: UnitShare; onPress: () => void }) {
  const { t } = useTranslation('compliance');
  const { formatNumber } = useFormats();
  const { unit, depth, inDateCount, totalCount } = share;
  const tone = getShareTone(share);
  const percentText = t('overview.percent', { percent: getInDatePercent(share) });
  const shareText = t('overview.unitShare', {
    inDate: formatNumber(inDateCount),
    total: formatNumber(totalCount),
  });
  return (
    <View style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}>
      <Touchable
        accessibilityLabel={joinLabelParts(unit.name, shareText, percentText)}
        onPress={onPress}
      >
        <Card>
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="bodyStrong" numberOfLines={2}>
                {unit.name}
              </Text>
              <Text variant="secondary">{shareText}</Text>
            </View>
            <Text variant="heading" color={tone}>
              {percentText}
            </Text>
            <Icon name="chevron-forward" size={18} />
          </View>
          <InDateBar share={share} accessibilityLabel={shareText} />
        </Card>
      </Touchable>
    </View>
  );
}
