import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, toneColors, type Tone } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { SurfaceContext } from './surface';
import { Text } from './Text';

interface TimelineEntryProps {
  title: string;
  subtitle?: string;
  /** An icon, or a step number. */
  marker: IconName | number;
  /** `current` is the near-black marker of the active step. */
  tone?: Tone | 'current';
  /** The last entry has no connecting line. */
  isLast: boolean;
  children?: ReactNode;
}

function getMarkerColor(tone: Tone | 'current'): string {
  if (tone === 'neutral') return colors.surfaceMuted;
  return tone === 'current' ? colors.surfaceInverse : toneColors.light[tone].text;
}

/** One event or step. Entries are stacked without a gap, so that their lines connect. */
export function TimelineEntry({
  title,
  subtitle,
  marker,
  tone = 'neutral',
  isLast,
  children,
}: TimelineEntryProps) {
  return (
    <View className="flex-row gap-3">
      <View className="items-center pt-0.5">
        <View
          className="h-9 w-9 items-center justify-center rounded-full"
          style={{ backgroundColor: getMarkerColor(tone) }}
        >
          <SurfaceContext value={tone === 'neutral' ? 'light' : 'inverse'}>
            {typeof marker === 'number' ? (
              <Text variant="secondaryStrong">{marker}</Text>
            ) : (
              <Icon name={marker} size={18} />
            )}
          </SurfaceContext>
        </View>
        {!isLast && <View className="mt-0.5 w-0.5 flex-1 bg-border" />}
      </View>
      <View className={joinClassNames('flex-1 justify-center', !isLast && 'pb-4')}>
        <Text variant="secondaryStrong">{title}</Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {children}
      </View>
    </View>
  );
}
