import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportCounts, ImportKind } from '@/api/types';
import { SummaryCard, SummaryFacts, Text } from '@/components/ui';
import type { Tone } from '@/constants/tokens';
import { useFormats } from '@/i18n/useFormats';

interface CountsCardProps {
  kind: ImportKind;
  counts: ImportCounts;
  label: string;
  /** The words after the number of new rows. */
  headline: string;
  tone?: Tone;
  children?: ReactNode;
}

export function CountsCard({ kind, counts, label, headline, tone, children }: CountsCardProps) {
  const { t } = useTranslation('transfer');
  const { formatNumber } = useFormats();
  const buildFact = (key: Exclude<keyof ImportCounts, 'newCount'>, color?: Tone) => ({
    label: t(`import.counts.${key}`),
    value: formatNumber(counts[key]),
    color: counts[key] > 0 ? color : undefined,
  });

  return (
    <SummaryCard tone={tone}>
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="figure">{formatNumber(counts.newCount)}</Text>
        <Text variant="heading" className="shrink">
          {headline}
        </Text>
      </View>
      {children}
      <SummaryFacts
        facts={[
          buildFact('existingCount'),
          buildFact('failedCount', 'warning'),
          ...(kind === 'items' ? [buildFact('outOfServiceCount', 'danger')] : []),
        ]}
      />
    </SummaryCard>
  );
}
