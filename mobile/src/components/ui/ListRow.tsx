import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useCardClassName } from './Card';
import { Icon } from './Icon';
import { joinClassNames } from './joinClassNames';
import { StatusChip, type StatusChipProps } from './StatusChip';
import { Text } from './Text';
import { joinLabelParts, Touchable } from './Touchable';

/** Window width in points at 100% text size, below which a trailing chip would squeeze the title. */
const MIN_TRAILING_STATUS_WIDTH = 380;

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  status?: StatusChipProps;
  /** Follows the chip, such as "by 6 days". */
  statusDetail?: string;
  statusPosition?: 'below' | 'trailing';
  /** A second chip, under the status. */
  badge?: StatusChipProps;
  /** Not interactive when the row has `onPress`. */
  trailing?: ReactNode;
  /** When defined, the row is a checkbox of a multiple selection. */
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Replaces the label that is built from the row's texts. */
  accessibilityLabel?: string;
  /** Extra content under the texts, such as a level bar. */
  children?: ReactNode;
}

/** One record of a list, as its own card. */
export function ListRow({
  title,
  subtitle,
  leading,
  status,
  statusDetail,
  statusPosition = 'below',
  badge,
  trailing,
  isSelected,
  onPress,
  onLongPress,
  accessibilityLabel = joinLabelParts(title, subtitle, status?.label, statusDetail, badge?.label),
  children,
}: ListRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isStatusTrailing =
    statusPosition === 'trailing' && width / fontScale >= MIN_TRAILING_STATUS_WIDTH;
  const className = joinClassNames(
    useCardClassName(isSelected ? 'selected' : 'hairline'),
    'flex-row items-center gap-3 px-3.5 py-3',
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {status && !isStatusTrailing && (
          <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <StatusChip {...status} />
            {!!statusDetail && <Text variant="caption">{statusDetail}</Text>}
          </View>
        )}
        {badge && (
          <View className="mt-1">
            <StatusChip {...badge} />
          </View>
        )}
        {children}
      </View>
      {status && isStatusTrailing && (
        <View className="max-w-[42%]">
          <StatusChip {...status} />
        </View>
      )}
      {trailing}
      {isSelected !== undefined && <CheckboxIcon isChecked={isSelected} />}
    </>
  );

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={className}
    >
      {content}
    </Touchable>
  );
}

export function CheckboxIcon({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <Icon name="checkbox" size={26} />
  ) : (
    <Icon name="square-outline" size={26} color="secondary" />
  );
}
