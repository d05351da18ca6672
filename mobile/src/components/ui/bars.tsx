import { View } from 'react-native';

import { colors } from '@/constants/tokens';

import { useForegroundColor, useSurface, type ForegroundColor } from './surface';

function useTrackColor(): string {
  return useSurface() === 'light' ? colors.track : colors.surfaceInverseMuted;
}

interface ProgressBarProps {
  value: number;
  maximum: number;
  color?: ForegroundColor;
  accessibilityLabel: string;
}

/** Progress through a task, or a stock level. */
export function ProgressBar({
  value,
  maximum,
  color = 'primary',
  accessibilityLabel,
}: ProgressBarProps) {
  const trackColor = useTrackColor();
  const backgroundColor = useForegroundColor(color);
  const fraction = maximum > 0 ? Math.min(Math.max(value / maximum, 0), 1) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="h-2 overflow-hidden rounded-full"
      style={{ backgroundColor: trackColor }}
    >
      <View className="h-2 rounded-full" style={{ width: `${fraction * 100}%`, backgroundColor }} />
    </View>
  );
}

interface BarSegment {
  /** Relative width, 1 by default. A segment of weight 0 is not drawn. */
  weight?: number;
  /** Without a colour the segment is an empty track. */
  color?: ForegroundColor;
}

interface SegmentBarProps {
  segments: readonly BarSegment[];
  accessibilityLabel: string;
}

/** Shares of a total, or the steps of a flow. */
export function SegmentBar({ segments, accessibilityLabel }: SegmentBarProps) {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} className="flex-row gap-[3px]">
      {segments.map(
        (segment, index) => segment.weight !== 0 && <Segment key={index} {...segment} />,
      )}
    </View>
  );
}

function Segment({ weight = 1, color }: BarSegment) {
  const trackColor = useTrackColor();
  const foregroundColor = useForegroundColor(color ?? 'primary');
  return (
    <View
      className="h-2 min-w-1 rounded-full"
      style={{ flex: weight, backgroundColor: color ? foregroundColor : trackColor }}
    />
  );
}
