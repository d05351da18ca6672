import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { Button, Card, Notice, ProgressBar, Text } from '@/components/ui';
import type { Tone } from '@/constants/tokens';
import { getWashState, type WashState } from '@/lib/workwear/washLimit';
import type { CareForm } from '@/lib/workwear/workwearForms';

import { GarmentCareSheet } from './GarmentCareSheet';

const REASONS = ['wash', 'repair'] as const;

const TONES: Record<WashState, Tone> = {
  noLimit: 'neutral',
  withinLimit: 'success',
  nearLimit: 'warning',
  limitReached: 'warning',
  limitExceeded: 'danger',
};

/** The wash count of a tagged garment against its limit. Other items have no such card. */
export function GarmentCareCard({ item }: { item: Item }) {
  const { t } = useTranslation('workwear');
  const [openReason, setOpenReason] = useState<CareForm['reason']>();
  if (item.type !== 'workwear') return null;

  const { washCount, washLimit } = item;
  const state = getWashState(item);
  const countText =
    washLimit === null
      ? t('care.count', { count: washCount })
      : t('care.countOfLimit', { washCount, count: washLimit });
  return (
    <Card outline={state === 'limitExceeded' ? 'danger' : 'hairline'}>
      <View>
        <Text variant="label">{t('care.title')}</Text>
        <Text variant="title">{countText}</Text>
      </View>
      {washLimit !== null && (
        <ProgressBar
          value={washCount}
          maximum={washLimit}
          color={TONES[state]}
          accessibilityLabel={countText}
        />
      )}
      {state === 'nearLimit' && (
        <Notice
          tone="warning"
          message={t('care.nearLimit', { count: (washLimit ?? 0) - washCount })}
        />
      )}
      {state === 'limitReached' && (
        <Notice tone="warning" title={t('care.limitReached')} message={t('care.replace')} />
      )}
      {!item.retiredOn && (
        <View className="flex-row flex-wrap gap-2">
          {REASONS.map((reason) => (
            <Button
              key={reason}
              variant="secondary"
              label={t(`care.${reason}.action`)}
              className="grow"
              onPress={() => setOpenReason(reason)}
            />
          ))}
        </View>
      )}
      {openReason && (
        <GarmentCareSheet
          item={item}
          reason={openReason}
          onClose={() => setOpenReason(undefined)}
        />
      )}
    </Card>
  );
}
