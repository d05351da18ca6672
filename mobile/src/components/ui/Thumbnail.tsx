import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '@/i18n/useFormats';

import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { Pictogram } from './Pictogram';
import { useSurface } from './surface';
import { Text } from './Text';

const DEFAULT_SIZE = 56;

function Tile({ size, children }: { size: number; children: ReactNode }) {
  return (
    <View
      aria-hidden
      className={joinClassNames(
        'items-center justify-center overflow-hidden rounded-control',
        useSurface() === 'light' ? 'bg-surfaceMuted' : 'bg-surfaceInverseMuted',
      )}
      style={{ minWidth: size, minHeight: size }}
    >
      {children}
    </View>
  );
}

type ThumbnailProps = ({ icon: IconName } | { pictogram: string }) & {
  /** Covers the symbol once it has loaded. */
  photoUri?: string | null;
  size?: number;
};

export function Thumbnail(props: ThumbnailProps) {
  const { photoUri, size = DEFAULT_SIZE } = props;
  return (
    <Tile size={size}>
      {'icon' in props ? (
        <Icon name={props.icon} size={size * 0.46} />
      ) : (
        <Pictogram name={props.pictogram} size={size * 0.64} />
      )}
      {!!photoUri && <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />}
    </Tile>
  );
}

/** The day and month of `date` (`YYYY-MM-DD`). Hidden from screen readers, like a thumbnail. */
export function DateTile({ date }: { date: string }) {
  const { formatDate } = useFormats();
  return (
    <Tile size={DEFAULT_SIZE}>
      <Text variant="heading">{formatDate(date, 'day')}</Text>
      <Text variant="caption">{formatDate(date, 'shortMonth')}</Text>
    </Tile>
  );
}
