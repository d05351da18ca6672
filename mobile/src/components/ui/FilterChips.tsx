import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import type { Tone } from '@/constants/tokens';
import { useFormats } from '@/i18n/useFormats';

import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { SurfaceContext } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  /** Leave undefined while the count is not known. */
  count?: number;
  icon?: IconName;
  tone?: Tone;
}

interface FilterChipsProps<Value> {
  accessibilityLabel: string;
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `scroll` is one line that runs to the screen's edges. */
  layout?: 'scroll' | 'wrap';
}

export function FilterChips<Value extends string | number | null>({
  accessibilityLabel,
  options,
  value,
  onChange,
  layout = 'scroll',
}: FilterChipsProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const chipCentersRef = useRef(new Map<Value, number>());

  // Another screen may have selected a chip that lies beyond the edge.
  const scrollToSelectedChip = useCallback(() => {
    const center = chipCentersRef.current.get(value);
    if (center === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(center - windowWidth / 2, 0), animated: false });
  }, [value, windowWidth]);
  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  function storeChipCenter(chipValue: Value, { nativeEvent }: LayoutChangeEvent): void {
    chipCentersRef.current.set(chipValue, nativeEvent.layout.x + nativeEvent.layout.width / 2);
    if (chipValue === value) scrollToSelectedChip();
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={joinClassNames('flex-row gap-x-2', layout === 'wrap' ? 'flex-wrap' : 'px-gutter')}
    >
      {options.map((option) => (
        <View
          key={String(option.value)}
          className="max-w-full"
          onLayout={(event) => storeChipCenter(option.value, event)}
        >
          <FilterChip
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );

  if (layout === 'wrap') return chips;
  return (
    <View className="-mx-gutter -my-1">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}

interface FilterChipProps {
  option: FilterOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function FilterChip({
  option: { label, count, icon, tone },
  isSelected,
  onPress,
}: FilterChipProps) {
  const { formatNumber } = useFormats();
  const text = count === undefined ? label : `${label} ${formatNumber(count)}`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={text}
      onPress={onPress}
      className="justify-center py-[3px]"
    >
      <View
        className={joinClassNames(
          'min-h-[42px] flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected
            ? 'border-surfaceInverse bg-surfaceInverse'
            : 'border-borderControl bg-surface',
        )}
      >
        <SurfaceContext value={isSelected ? 'inverse' : 'light'}>
          {icon && <Icon name={icon} size={17} color={tone} />}
          <Text variant="secondaryStrong" className="shrink">
            {text}
          </Text>
        </SurfaceContext>
      </View>
    </Touchable>
  );
}
