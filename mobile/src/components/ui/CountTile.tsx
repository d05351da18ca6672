import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tone } from '@/constants/tokens';
import { useFormats } from '@/i18n/useFormats';

import { useCardClassName } from './Card';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { Skeleton } from './Skeleton';
import { Text } from './Text';
import { joinLabelParts, Touchable } from './Touchable';

interface CountTileProps {
  label: string;
  /** Undefined while the count is not known, which is never drawn as 0. */
  count: number | undefined;
  /** Without an icon the tile is compact, so that three fit in a row. */
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** Takes an equal share of a `flex-row` parent. */
export function CountTile({ label, count, icon, tone, onPress }: CountTileProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const className = joinClassNames(
    useCardClassName(),
    'flex-1 py-3.5 pl-3.5',
    icon ? 'pr-3.5' : 'pr-1',
  );
  const countText = count === undefined ? undefined : formatNumber(count);
  const accessibilityLabel = joinLabelParts(label, countText ?? t('loading'));
  const content = (
    <>
      {icon && (
        <View className="mb-2 flex-row items-center justify-between">
          <Icon name={icon} size={24} color={tone} />
          {onPress && <Icon name="arrow-forward" size={18} color="secondary" />}
        </View>
      )}
      {countText === undefined ? (
        <Skeleton className="my-1 h-7 w-12" />
      ) : (
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {countText}
        </Text>
      )}
      <Text variant={icon ? 'secondary' : 'caption'}>{label}</Text>
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={className}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} className={className}>
      {content}
    </View>
  );
}
