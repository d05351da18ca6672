import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FallSystem } from '@/api/types';
import { PartPickerSheet } from '@/components/equipment/PartPickerSheet';
import { Button, useActionMenu } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Adds registered items to the system, or registers a new one in it. */
export function AddComponentButton({ system }: { system: FallSystem }) {
  const { t } = useTranslation('systems');
  const navigation = useRootNavigation();
  const showMenu = useActionMenu();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function registerComponent() {
    navigation.navigate('ItemForm', {
      fallSystemId: system.id,
      unitId: system.unitId,
      prefill: { type: 'fallSystem', intervalMonths: system.intervalMonths },
      returnsOnSave: true,
    });
  }

  function openMenu() {
    void showMenu({
      label: system.name,
      title: t('parts.add'),
      actions: [
        {
          title: t('addComponent.existing'),
          subtitle: t('addComponent.existingHint'),
          icon: 'nfc',
          onPress: () => setIsPickerOpen(true),
        },
        {
          title: t('addComponent.new'),
          subtitle: t('addComponent.newHint'),
          icon: 'add-circle-outline',
          onPress: registerComponent,
        },
      ],
    });
  }

  return (
    <>
      <Button variant="secondary" icon="add" label={t('parts.add')} onPress={openMenu} />
      <PartPickerSheet
        parent={{ targetType: 'fallSystem', record: system }}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
