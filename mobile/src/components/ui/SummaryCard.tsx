import type { ReactNode } from 'react';
import { View } from 'react-native';

import { summarySurfaceColors, toneColors, type Tone } from '@/constants/tokens';

import { Divider } from './Card';
import { joinClassNames } from './joinClassNames';
import { SurfaceContext, type ForegroundColor } from './surface';
import { Text } from './Text';

interface SummaryCardProps {
  /** The worst state among the records that the card summarizes. */
  tone?: Tone;
  className?: string;
  children: ReactNode;
}

/** The near-black card of a screen. Primitives inside it take their inverse colours. */
export function SummaryCard({ tone = 'neutral', className, children }: SummaryCardProps) {
  const circleStyle = { backgroundColor: toneColors.inverse[tone].tint };
  return (
    <View
      className={joinClassNames('gap-3 overflow-hidden rounded-sheet p-5', className)}
      style={{ backgroundColor: summarySurfaceColors[tone] }}
    >
      <View
        className="absolute -right-[164px] -top-[194px] h-[380px] w-[380px] rounded-full opacity-20"
        style={circleStyle}
      />
      <View
        className="absolute -right-[120px] -top-[150px] h-[300px] w-[300px] rounded-full opacity-60"
        style={circleStyle}
      />
      <SurfaceContext value="inverse">{children}</SurfaceContext>
    </View>
  );
}

interface SummaryFact {
  label: string;
  value: string;
  color?: ForegroundColor;
}

/** Up to three labelled values under a divider. They wrap when the text is too wide. */
export function SummaryFacts({ facts }: { facts: readonly SummaryFact[] }) {
  return (
    <View className="gap-3 pt-1">
      <Divider />
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        {facts.map(({ label, value, color }) => (
          <View key={label} accessible className="max-w-full grow gap-0.5">
            <Text variant="label">{label}</Text>
            <Text variant="secondaryStrong" color={color}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
