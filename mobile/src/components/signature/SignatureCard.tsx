import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, Divider, Text } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';

import type { Signature } from './useSignature';

const TALL_WINDOW_HEIGHT = 740;

interface SignatureCardProps {
  signature: Signature;
  /** Who signs, shown under the line. */
  caption: string;
}

/** Never place it in a scroll view, which would take the strokes. */
export function SignatureCard({
  signature: { padRef, isSigned, setIsSigned },
  caption,
}: SignatureCardProps) {
  const { t } = useTranslation(['inspection', 'common']);
  const { SignaturePad } = useDeviceAdapters();
  const { height } = useWindowDimensions();
  // The drawing is lost with the pad.
  useEffect(() => () => setIsSigned(false), [setIsSigned]);
  return (
    <View className="rounded-card border border-borderControl bg-surface px-4 pb-3">
      <View className="flex-row items-center justify-between">
        <Text variant="label">{t('signature.label')}</Text>
        <Button
          variant="plain"
          size="small"
          label={t('common:actions.clear')}
          disabled={!isSigned}
          onPress={() => padRef.current?.clear()}
        />
      </View>
      <View className={height >= TALL_WINDOW_HEIGHT ? 'h-28' : 'h-20'}>
        <SignaturePad
          ref={padRef}
          accessibilityLabel={t('signature.pad')}
          onSignedChange={setIsSigned}
        />
      </View>
      <Divider />
      <Text variant="caption" numberOfLines={2} className="pt-2">
        {caption}
      </Text>
    </View>
  );
}
