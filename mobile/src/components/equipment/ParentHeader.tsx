import { useTranslation } from 'react-i18next';

import { Header, MenuButton, useActionMenu } from '@/components/ui';
import { useTargetMenuActions } from '@/hooks/equipment/useTargetMenuActions';
import { useTagActions } from '@/hooks/scan/useTagActions';
import type { ParentTarget } from '@/lib/equipment/parts';

interface ParentHeaderProps {
  parent: ParentTarget;
  onEdit: () => void;
}

/** The header of a kit's or system's detail screen, with the menu of its less frequent actions. */
export function ParentHeader({ parent, onEdit }: ParentHeaderProps) {
  const { t } = useTranslation(['common', 'catalog']);
  const showMenu = useActionMenu();
  const getTagActions = useTagActions();
  const menuActions = useTargetMenuActions(parent);
  const titleProps = {
    label: t(`catalog:targetType.${parent.targetType}`),
    title: parent.record.name,
  };

  function openMenu() {
    void showMenu({
      ...titleProps,
      actions: [
        { title: t('actions.edit'), icon: 'create-outline', onPress: onEdit },
        ...getTagActions(parent),
        ...menuActions,
      ],
    });
  }

  return <Header {...titleProps} actions={<MenuButton onPress={openMenu} />} />;
}
