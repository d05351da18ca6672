import { View } from 'react-native';

import { toneColors, type Tone } from '@/constants/tokens';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './SectionLabel';
import { useSurface } from './surface';
import { Text } from './Text';
import { joinLabelParts, Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A button under the text. Use this or `onPress`, not both. */
  action?: Action;
  /** Makes the whole notice a link. */
  onPress?: () => void;
  /** Whether a screen reader speaks the notice when it appears. True by default for `danger`. */
  isAnnounced?: boolean;
}

export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  onPress,
  isAnnounced = tone === 'danger',
}: NoticeProps) {
  const label = joinLabelParts(title, message);
  useAnnouncement(isAnnounced && label);
  const backgroundColor = toneColors[useSurface()][tone].tint;
  const notice = (
    <View
      role={tone === 'danger' && !onPress ? 'alert' : undefined}
      className="flex-row gap-2.5 rounded-control p-3.5"
      style={{ backgroundColor }}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={tone} />
      <View className="flex-1 gap-0.5">
        {!!title && (
          <Text variant="secondaryStrong" color={tone}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        )}
        {action && (
          <Button
            variant="plain"
            size="small"
            icon="arrow-forward"
            className="-mb-3 -mt-1 self-start"
            {...action}
          />
        )}
      </View>
      {onPress && (
        <View className="self-center">
          <Icon name="chevron-forward" size={18} color={tone} />
        </View>
      )}
    </View>
  );

  if (!onPress) return notice;
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()}>
      {notice}
    </Touchable>
  );
}
