import { View } from 'react-native';

import { useButtonAppearance, type ButtonVariant } from './buttonAppearance';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { SurfaceContext } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Shown in the corner when above zero, such as the number of active filters. */
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  onPress,
  variant = 'secondary',
  badgeCount = 0,
  ...touchableProps
}: IconButtonProps) {
  const appearance = useButtonAppearance(variant);
  return (
    <Touchable
      accessibilityValue={badgeCount > 0 ? { text: String(badgeCount) } : undefined}
      onPress={() => onPress()}
      className={joinClassNames(
        'items-center justify-center rounded-control',
        appearance.className,
      )}
      {...touchableProps}
    >
      <SurfaceContext value={appearance.contentSurface}>
        <Icon name={icon} />
      </SurfaceContext>
      {badgeCount > 0 && (
        <View className="absolute -right-1.5 -top-1.5 min-w-5 items-center rounded-full bg-surfaceInverse px-1 py-px">
          <SurfaceContext value="inverse">
            <Text variant="captionStrong">{badgeCount}</Text>
          </SurfaceContext>
        </View>
      )}
    </Touchable>
  );
}
