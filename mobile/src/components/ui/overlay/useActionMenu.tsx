import { useCallback } from 'react';

import { RowGroup } from '../Card';
import type { IconName } from '../Icon';
import { Row } from '../Row';
import { showDialog, useOverlayStore } from './overlay.store';
import { SheetModal } from './SheetModal';

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuOptions {
  title: string;
  label?: string;
  /** `false` entries are skipped, so that an action can depend on a permission. */
  actions: readonly (MenuAction | false)[];
}

/** Returns a function that opens a menu. The chosen action runs after the menu has closed. */
export function useActionMenu() {
  const store = useOverlayStore();
  return useCallback(
    async ({ actions, ...titleProps }: ActionMenuOptions) => {
      const chosenAction = await showDialog<MenuAction | null>(store, null, (close) => (
        <SheetModal {...titleProps} onClose={() => close(null)}>
          <RowGroup>
            {actions.map(
              (action) =>
                action && (
                  <Row
                    key={action.title}
                    {...action}
                    trailing={null}
                    onPress={() => close(action)}
                  />
                ),
            )}
          </RowGroup>
        </SheetModal>
      ));
      chosenAction?.onPress();
    },
    [store],
  );
}
