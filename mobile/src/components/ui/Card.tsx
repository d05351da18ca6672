import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from './joinClassNames';
import { useSurface } from './surface';

type CardOutline = 'hairline' | 'control' | 'selected' | 'danger';

const OUTLINE_CLASS_NAMES: Record<CardOutline, string> = {
  hairline: 'border-border',
  control: 'border-borderControl',
  selected: 'border-textPrimary',
  danger: 'border-danger',
};

export function useCardClassName(outline: CardOutline = 'hairline'): string {
  return useSurface() === 'light'
    ? `rounded-card border bg-surface ${OUTLINE_CLASS_NAMES[outline]}`
    : 'rounded-card border border-borderInverse bg-surfaceInverseRaised';
}

interface CardProps {
  outline?: CardOutline;
  className?: string;
  children: ReactNode;
}

export function Card({ outline, className, children }: CardProps) {
  return (
    <View className={joinClassNames(useCardClassName(outline), 'gap-3 p-4', className)}>
      {children}
    </View>
  );
}

export function Divider() {
  return <View className={useSurface() === 'light' ? 'h-px bg-border' : 'h-px bg-borderInverse'} />;
}

/** A card of rows with a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className={joinClassNames(useCardClassName(), 'px-4')}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
