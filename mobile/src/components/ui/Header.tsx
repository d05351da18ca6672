import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text, type TextVariant } from './Text';

interface TitleProps {
  /** The small upper-case line above the title. */
  label?: string;
  title: string;
}

export function Title({ label, title, variant }: TitleProps & { variant: TextVariant }) {
  return (
    <View className="flex-1">
      {!!label && (
        <Text variant="label" numberOfLines={2}>
          {label}
        </Text>
      )}
      <Text variant={variant} role="heading" numberOfLines={2}>
        {title}
      </Text>
    </View>
  );
}

interface LargeHeaderProps extends TitleProps {
  /** One or two icon buttons. */
  actions?: ReactNode;
}

/** The header of a tab, or of a screen with nothing to go back to. */
export function LargeHeader({ actions, ...titleProps }: LargeHeaderProps) {
  return (
    <View className="flex-row items-center gap-2">
      <Title variant="display" {...titleProps} />
      {actions}
    </View>
  );
}

interface HeaderProps extends LargeHeaderProps {
  /** `close` is for forms and flows. */
  leading?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
}

export function Header({ leading = 'back', onLeadingPress, actions, ...titleProps }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={leading === 'back' ? 'arrow-back' : 'close'}
        accessibilityLabel={t(`actions.${leading}`)}
        onPress={onLeadingPress ?? navigation.goBack}
      />
      <Title variant="heading" {...titleProps} />
      {actions && <View className="flex-row gap-2">{actions}</View>}
    </View>
  );
}
