import { useButtonAppearance, type ButtonVariant } from './buttonAppearance';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { Spinner } from './Spinner';
import { SurfaceContext } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const appearance = useButtonAppearance(variant);
  const isLarge = size === 'large';
  const smallClassName = variant === 'plain' ? 'gap-2' : 'gap-2 rounded-full px-4';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={joinClassNames(
        'flex-row items-center border',
        variant !== 'secondary' && 'border-transparent',
        isLarge ? 'gap-3 rounded-control px-5 py-[15px]' : smallClassName,
        isLarge && icon ? 'justify-between' : 'justify-center',
        appearance.className,
        className,
      )}
    >
      <SurfaceContext value={appearance.contentSurface}>
        <Text
          variant={isLarge ? 'bodyStrong' : 'secondaryStrong'}
          className={joinClassNames('shrink', isLarge && 'min-h-6', !icon && 'text-center')}
        >
          {label}
        </Text>
        {isLoading ? <Spinner /> : icon && <Icon name={icon} size={isLarge ? 22 : 18} />}
      </SurfaceContext>
    </Touchable>
  );
}
