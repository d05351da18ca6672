import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Sheet, Spinner, Thumbnail, Touchable } from '@/components/ui';
import { useErrorMessage, useFileUri } from '@/hooks/data';

const DEFAULT_SIZE = 72;

interface PhotoViewProps {
  fileRef: string;
  accessibilityLabel: string;
  size?: number;
  /** Shown until the photo has loaded. */
  pictogram?: string;
}

/** A thumbnail that opens its photo at full size. */
export function PhotoView({
  fileRef,
  accessibilityLabel,
  size = DEFAULT_SIZE,
  pictogram,
}: PhotoViewProps) {
  const { t } = useTranslation('items');
  const getErrorMessage = useErrorMessage();
  const { uri, error, retry } = useFileUri(fileRef);
  const [isOpen, setIsOpen] = useState(false);
  const symbol = pictogram ? { pictogram } : { icon: 'image-outline' as const };

  function renderPhoto() {
    if (uri) return <Image source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />;
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={retry} />;
    return <Spinner />;
  }

  return (
    <View className="self-start">
      <Touchable accessibilityLabel={accessibilityLabel} onPress={() => setIsOpen(true)}>
        <Thumbnail {...symbol} photoUri={uri} size={size} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={t('photo.label')}
        layout="list"
        onClose={() => setIsOpen(false)}
      >
        <View className="mx-gutter mb-4 flex-1 justify-center">{renderPhoto()}</View>
      </Sheet>
    </View>
  );
}
