import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '@/constants/tokens';

// Reanimated skips `withTiming` and `withRepeat` when the system asks for reduced motion.

interface SlideInProps {
  /** Vertical start offset in points; positive values start below the final position. */
  offset: number;
  style?: ViewStyle;
  children: ReactNode;
}

export function SlideIn({ offset, style, children }: SlideInProps) {
  const translateY = useSharedValue(offset);
  useEffect(() => {
    translateY.set(
      withTiming(0, { duration: durationsMs.transition, easing: Easing.out(Easing.cubic) }),
    );
  }, [translateY]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

interface PulseProps {
  minimumOpacity?: number;
  minimumScale?: number;
  children: ReactNode;
}

export function Pulse({ minimumOpacity = 1, minimumScale = 1, children }: PulseProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: durationsMs.pulse }), -1, true));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() * (1 - minimumOpacity),
    transform: [{ scale: 1 - progress.get() * (1 - minimumScale) }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
