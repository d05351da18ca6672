import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StockMovementKind } from '@/api/types';
import { ListRow, Text, Thumbnail, type IconName } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import type { Movement } from '@/lib/workwear/movements';

const ICONS: Record<StockMovementKind, IconName> = {
  receive: 'cube-outline',
  correct: 'calculator-outline',
  issue: 'arrow-forward-outline',
  return: 'arrow-undo-outline',
};

export function MovementRow({ movement }: { movement: Movement }) {
  const { t } = useTranslation(['workwear', 'history']);
  const { formatNumber, formatRecentInstant } = useFormats();
  const { kind, quantityDelta, quantityAfter, workerName, actorName, note, at } = movement;
  return (
    <ListRow
      title={t(`movement.${kind}`, { name: workerName ?? t('history:unknownWorker') })}
      subtitle={formatRecentInstant(at)}
      leading={<Thumbnail icon={ICONS[kind]} size={44} />}
      trailing={
        <View className="items-end">
          <Text variant="heading">
            {`${quantityDelta > 0 ? '+' : '−'}${formatNumber(Math.abs(quantityDelta))}`}
          </Text>
          {quantityAfter !== undefined && (
            <Text variant="caption">
              {t('movement.balance', { quantity: formatNumber(quantityAfter) })}
            </Text>
          )}
        </View>
      }
    >
      {!!actorName && <Text variant="secondary">{actorName}</Text>}
      {!!note && (
        <Text variant="secondary" color="primary">
          {note}
        </Text>
      )}
      {quantityAfter === undefined && (
        <Text variant="captionStrong" color="warning">
          {t('history:syncState.local')}
        </Text>
      )}
    </ListRow>
  );
}
