import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/components/ui';
import { useShortenIntervals } from '@/hooks/compliance/useShortenIntervals';
import type { EquipmentTarget } from '@/lib/compliance/findings';

export function ShortenIntervalsBar({ targets }: { targets: readonly EquipmentTarget[] }) {
  const { t } = useTranslation('compliance');
  const { count, shortenIntervals, isRunning, errorMessage } = useShortenIntervals(targets);
  return (
    <ActionBar
      errorMessage={errorMessage}
      caption={count < targets.length ? t('shorten.limited', { limit: count }) : undefined}
    >
      <Button
        label={t('shorten.action', { count })}
        icon="contract-outline"
        isLoading={isRunning}
        onPress={shortenIntervals}
      />
    </ActionBar>
  );
}
