import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, LargeHeader, SegmentedControl, useActionMenu } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { EQUIPMENT_SEGMENTS, type EquipmentSegment } from '@/hooks/items/useEquipmentFilters';
import { useRootNavigation } from '@/navigation/useRootNavigation';

interface EquipmentHeaderProps {
  segment: EquipmentSegment;
  onSegmentChange: (segment: EquipmentSegment) => void;
  /** The unit that new equipment starts in. */
  unitId: string | undefined;
  /** Undefined when there is nothing to select. */
  onStartSelection: (() => void) | undefined;
}

/** Memoized, so that a keystroke in the search below does not render it again. */
export const EquipmentHeader = memo(function EquipmentHeader({
  segment,
  onSegmentChange,
  unitId,
  onStartSelection,
}: EquipmentHeaderProps) {
  const { t } = useTranslation(['items', 'common', 'transfer']);
  const navigation = useRootNavigation();
  const showMenu = useActionMenu();
  const companyName = useCompanyView((view) => view.company.name);

  function openAddMenu() {
    void showMenu({
      title: t('add.title'),
      actions: [
        {
          title: t('add.item'),
          subtitle: t('add.itemHint'),
          icon: 'cube-outline',
          onPress: () => navigation.navigate('ItemForm', { unitId }),
        },
        {
          title: t('add.many'),
          subtitle: t('add.manyHint'),
          icon: 'copy-outline',
          onPress: () => navigation.navigate('BulkRegister', { unitId }),
        },
        {
          title: t('transfer:import.link.action'),
          subtitle: t('transfer:import.link.hint'),
          icon: 'document-attach-outline',
          onPress: () => navigation.navigate('Import', { kind: 'items' }),
        },
        {
          title: t('add.kit'),
          subtitle: t('add.kitHint'),
          icon: 'briefcase-outline',
          onPress: () => navigation.navigate('KitForm', { unitId }),
        },
        {
          title: t('add.fallSystem'),
          subtitle: t('add.fallSystemHint'),
          icon: 'git-commit-outline',
          onPress: () => navigation.navigate('FallSystemForm', { unitId }),
        },
      ],
    });
  }

  return (
    <>
      <LargeHeader
        label={companyName}
        title={t('common:tabs.equipment')}
        helpTopic={segment === 'fallSystems' ? 'systems' : segment}
        actions={
          <>
            {onStartSelection && (
              <IconButton
                icon="checkbox-outline"
                accessibilityLabel={t('selection.start')}
                onPress={onStartSelection}
              />
            )}
            <IconButton
              variant="primary"
              icon="add"
              accessibilityLabel={t('add.title')}
              onPress={openAddMenu}
            />
          </>
        }
      />
      <SegmentedControl
        accessibilityLabel={t('common:tabs.equipment')}
        options={EQUIPMENT_SEGMENTS.map((value) => ({
          value,
          label: t(`list.segments.${value}`),
        }))}
        value={segment}
        onChange={onSegmentChange}
      />
    </>
  );
});
