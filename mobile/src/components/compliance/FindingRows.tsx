import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, joinLabelParts, RowGroup, Text, Touchable } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { FINDING_KINDS, type FindingKind } from '@/lib/compliance/findings';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { FINDING_APPEARANCE } from './findingAppearance';

interface FindingRowsProps {
  counts: Record<FindingKind, number>;
  unitId: string | undefined;
}

export function FindingRows({ counts, unitId }: FindingRowsProps) {
  const { t } = useTranslation('compliance');
  const { formatNumber } = useFormats();
  const navigation = useRootNavigation();
  return (
    <RowGroup>
      {FINDING_KINDS.map((kind) => {
        const { icon, tone } = FINDING_APPEARANCE[kind];
        const title = t(`finding.${kind}.title`);
        const countText = formatNumber(counts[kind]);
        const isClear = counts[kind] === 0;
        return (
          <Touchable
            key={kind}
            accessibilityLabel={joinLabelParts(title, countText)}
            onPress={() => navigation.navigate('ComplianceFinding', { kind, unitId })}
            className="flex-row items-center gap-3 py-3.5"
          >
            <Icon name={isClear ? 'checkmark-circle' : icon} color={isClear ? 'success' : tone} />
            <View className="flex-1">
              <Text variant={isClear ? 'secondary' : 'secondaryStrong'}>{title}</Text>
            </View>
            <Text variant={isClear ? 'secondary' : 'heading'} color={isClear ? 'secondary' : tone}>
              {countText}
            </Text>
            <Icon name="chevron-forward" size={18} />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
