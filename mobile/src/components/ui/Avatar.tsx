import { View } from 'react-native';

import { joinClassNames } from './joinClassNames';
import { SurfaceContext } from './surface';
import { Text } from './Text';

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

interface AvatarProps {
  name: string;
  /** `strong` marks the signed-in user. */
  variant?: 'muted' | 'strong';
}

export function Avatar({ name, variant = 'muted' }: AvatarProps) {
  const isStrong = variant === 'strong';
  return (
    <View
      aria-hidden
      className={joinClassNames(
        'h-target w-target items-center justify-center rounded-full',
        isStrong ? 'bg-surfaceInverse' : 'bg-surfaceMuted',
      )}
    >
      <SurfaceContext value={isStrong ? 'inverse' : 'light'}>
        <Text variant="secondaryStrong">{getInitials(name)}</Text>
      </SurfaceContext>
    </View>
  );
}
