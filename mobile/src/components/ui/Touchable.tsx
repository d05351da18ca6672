import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { joinClassNames } from './joinClassNames';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  accessibilityLabel: string;
  children: ReactNode;
}

/** The base of every control: a labelled 48-point target with pressed and disabled states. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  className,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      className={joinClassNames(
        'min-h-target min-w-target active:opacity-70',
        pressableProps.disabled === true && !pressableProps['aria-busy'] && 'opacity-40',
        className,
      )}
      {...pressableProps}
    />
  );
}

/** Joins the visible texts of a control into one screen-reader label. */
export function joinLabelParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
