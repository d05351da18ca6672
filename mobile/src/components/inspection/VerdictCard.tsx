import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, SummaryCard, Text } from '@/components/ui';

import { VERDICT_APPEARANCES, type VerdictState } from './verdictAppearance';

interface VerdictCardProps {
  label: string;
  state: VerdictState;
  message: string;
  children?: ReactNode;
}

export function VerdictCard({ label, state, message, children }: VerdictCardProps) {
  const { t } = useTranslation('inspection');
  const { icon, tone } = VERDICT_APPEARANCES[state];
  return (
    <SummaryCard tone={tone}>
      <View className="gap-1">
        <Text variant="label">{label}</Text>
        <View className="flex-row items-center gap-2">
          <Icon name={state === 'unfit' ? 'ban' : icon} size={34} color={tone} />
          <Text
            variant="verdict"
            color={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            className="flex-1"
          >
            {t(`state.${state}`)}
          </Text>
        </View>
        <Text variant="secondary">{message}</Text>
      </View>
      {children}
    </SummaryCard>
  );
}
