import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark, SurfaceContext } from '@/components/ui';

/** The size that the mark has on the native splash screen. */
const MARK_SIZE = 106;

/** Continues the native splash screen while fonts and stored data load. */
export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="flex-1 items-center justify-center bg-surfaceInverse"
    >
      <StatusBar style="light" />
      <SurfaceContext value="inverse">
        <BrandMark size={MARK_SIZE} />
      </SurfaceContext>
    </View>
  );
}
