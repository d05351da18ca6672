import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

/**
 * The container of a `List` row. A layout event can arrive after the list has shrunk, and the handler
 * that FlashList 2.0.2 bound to the row's former index then throws. So an event goes to the current
 * handler, or to none once the row is gone.
 */
export function ListCell({ onLayout, ...viewProps }: ComponentPropsWithRef<typeof View>) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
