import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HelpTopic } from '@/help/topics';

import { HelpIconButton } from './helpLinks';
import { IconButton } from './IconButton';
import { Text, type TextVariant } from './Text';

/** A longer label would be truncated on two lines too, so it takes only one. */
const MAX_TWO_LINE_LABEL_LENGTH = 40;

interface TitleProps {
  /** The small upper-case line above the title. */
  label?: string;
  title: string;
  /** Follows the title and stays whole, while a long title is truncated to one line. */
  serial?: string | null;
}

export function Title({ label, title, serial, variant }: TitleProps & { variant: TextVariant }) {
  return (
    <View className="flex-1">
      {!!label && (
        <Text variant="label" numberOfLines={label.length > MAX_TWO_LINE_LABEL_LENGTH ? 1 : 2}>
          {label}
        </Text>
      )}
      {serial ? (
        <View
          accessible
          role="heading"
          aria-label={`${title} ${serial}`}
          className="flex-row flex-wrap gap-x-1.5"
        >
          <Text variant={variant} numberOfLines={1} className="shrink">
            {title}
          </Text>
          <Text variant={variant} numberOfLines={2} className="shrink">
            {serial}
          </Text>
        </View>
      ) : (
        <Text variant={variant} role="heading" numberOfLines={3}>
          {title}
        </Text>
      )}
    </View>
  );
}

interface LargeHeaderProps extends TitleProps {
  /** One or two icon buttons. */
  actions?: ReactNode;
  /** Adds a button that opens the topic's tutorial. */
  helpTopic?: HelpTopic;
}

/** The header of a tab, or of a screen with nothing to go back to. */
export function LargeHeader({ actions, helpTopic, ...titleProps }: LargeHeaderProps) {
  return (
    <View className="flex-row items-center gap-2">
      <Title variant="display" {...titleProps} />
      {helpTopic && <HelpIconButton topic={helpTopic} />}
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

export function Header({
  leading = 'back',
  onLeadingPress,
  actions,
  helpTopic,
  ...titleProps
}: HeaderProps) {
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
      {helpTopic && <HelpIconButton topic={helpTopic} />}
      {actions && <View className="flex-row gap-2">{actions}</View>}
    </View>
  );
}
