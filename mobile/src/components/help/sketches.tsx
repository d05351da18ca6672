/** Simplified, inert drawings of the app's parts, from which tutorial illustrations are composed. */
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useStatusChip } from '@/components/status/useStatusChip';
import {
  Card,
  Divider,
  Icon,
  joinClassNames,
  Pictogram,
  ScanPulse,
  StatusChip,
  SurfaceContext,
  Text,
  Thumbnail,
  type IconName,
} from '@/components/ui';
import { colors } from '@/constants/tokens';
import type { StatusLabel } from '@/lib/status';

import type { SymbolProps } from './topicSymbols';

function LightCard({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <SurfaceContext value="light">
      <Card className={className}>{children}</Card>
    </SurfaceContext>
  );
}

function TextLine({ isShort = false }: { isShort?: boolean }) {
  return (
    <View
      className={joinClassNames(
        'h-2.5 rounded-full',
        isShort ? 'w-2/5 bg-border' : 'w-3/4 bg-track',
      )}
    />
  );
}

type RecordSketchProps = SymbolProps & { status?: StatusLabel; depth?: number };

const DEPTH_INDENT = 28;

export function RecordSketch({ status, depth = 0, ...symbol }: RecordSketchProps) {
  const getStatusChip = useStatusChip();
  return (
    <View style={{ marginLeft: depth * DEPTH_INDENT }}>
      <LightCard className="flex-row items-center">
        <Thumbnail size={48} {...symbol} />
        <View className="flex-1 gap-2">
          <TextLine />
          {status ? <StatusChip {...getStatusChip(status)} /> : <TextLine isShort />}
        </View>
      </LightCard>
    </View>
  );
}

export function ButtonSketch({ label, icon }: { label: string; icon: IconName }) {
  return (
    <View className="rounded-card border-2 border-successInverse p-1.5">
      <View className="flex-row items-center gap-3 rounded-control bg-background px-4 py-3">
        <SurfaceContext value="light">
          <Text variant="bodyStrong" className="flex-1">
            {label}
          </Text>
          <Icon name={icon} />
        </SurfaceContext>
      </View>
    </View>
  );
}

interface SymbolsSketchProps {
  symbols: readonly SymbolProps[];
  /** Drawn between the symbols. */
  separator?: IconName;
}

export function SymbolsSketch({ symbols, separator }: SymbolsSketchProps) {
  const size = symbols.length > 2 ? 64 : 92;
  return (
    <View className="flex-row items-center justify-center gap-2.5">
      {symbols.map((symbol, index) => (
        <Fragment key={index}>
          {index > 0 && separator && <Icon name={separator} size={20} color="secondary" />}
          <SurfaceContext value="light">
            <Thumbnail size={size} {...symbol} />
          </SurfaceContext>
        </Fragment>
      ))}
    </View>
  );
}

export function ScanSketch({ pictogram }: { pictogram: string }) {
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Pictogram name={pictogram} size={104} />
      <ScanPulse isActive size={150} />
    </View>
  );
}

const ANSWERS = [
  { key: 'pass', icon: 'checkmark', selectedClassName: 'border-success bg-success' },
  { key: 'fail', icon: 'close', selectedClassName: 'border-danger bg-danger' },
  { key: 'na', icon: 'remove', selectedClassName: 'border-textPrimary bg-textPrimary' },
] as const;

export function AnswerSketch({ answer }: { answer: (typeof ANSWERS)[number]['key'] }) {
  const { t } = useTranslation('inspection');
  return (
    <LightCard>
      <TextLine />
      <View className="flex-row gap-1.5">
        {ANSWERS.map(({ key, icon, selectedClassName }) => (
          <View
            key={key}
            className={joinClassNames(
              'flex-1 items-center rounded-control border py-1.5',
              key === answer ? selectedClassName : 'border-borderControl',
            )}
          >
            <SurfaceContext value={key === answer ? 'inverse' : 'light'}>
              <Icon name={icon} size={18} />
              <Text variant="captionStrong">{t(`answer.${key}`)}</Text>
            </SurfaceContext>
          </View>
        ))}
      </View>
    </LightCard>
  );
}

const SIGNATURE_PATH =
  'M46 12C18 4 14 26 34 32S40 58 18 52M58 50c6-22 12-20 10-2c8-20 14-18 13 0c6-14 12-12 16-2M122 54l8-44c26-2 24 20-4 22c14 10 18 24 32 14s12 6 24 0s14-8 26-10';

export function SignatureSketch() {
  return (
    <LightCard>
      <Svg width="100%" height={64} viewBox="0 0 224 64" fill="none">
        <Path
          d={SIGNATURE_PATH}
          stroke={colors.textPrimary}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Divider />
      <TextLine isShort />
    </LightCard>
  );
}

const CHART_BARS = [
  'h-6 bg-danger',
  'h-12 bg-textPrimary',
  'h-16 bg-track',
  'h-28 bg-track',
  'h-20 bg-track',
  'h-9 bg-track',
];

export function ChartSketch() {
  return (
    <LightCard className="flex-row items-end">
      {CHART_BARS.map((className) => (
        <View key={className} className={joinClassNames('flex-1 rounded-[6px]', className)} />
      ))}
    </LightCard>
  );
}

/** Text boxes that hold sample codes, which read the same in every language. */
export function CodesSketch({ codes }: { codes: readonly string[] }) {
  return (
    <LightCard className="flex-row">
      {codes.map((code) => (
        <View key={code} className="flex-1 rounded-control border border-borderControl py-3">
          <Text variant="heading" className="text-center">
            {code}
          </Text>
        </View>
      ))}
    </LightCard>
  );
}
