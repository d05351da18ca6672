import { KitSelectSheet, type KitChoice } from '@/components/kits/KitSelectSheet';
import { showDialog, useOverlayStore } from '@/components/ui/overlay/overlay.store';
import { useCompanyView } from '@/hooks/data';
import { useAddParts } from '@/hooks/equipment/useAddParts';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/**
 * Returns a function that asks which kit the items go in, and adds them. It resolves with true
 * when it has added any, or has handed them to the form of a new kit.
 */
export function useAddToKit() {
  const overlayStore = useOverlayStore();
  const navigation = useRootNavigation();
  const hasKits = useCompanyView((view) => view.records.kits.size > 0);
  const addParts = useAddParts('kit');

  function chooseKit(): Promise<KitChoice> {
    return showDialog<KitChoice>(overlayStore, null, (close) => (
      <KitSelectSheet onAnswer={close} />
    ));
  }

  return async function addToKit(itemIds: readonly string[]): Promise<boolean> {
    const choice = hasKits ? await chooseKit() : 'new';
    if (choice === null) return false;
    if (choice !== 'new') return addParts({ targetType: 'kit', record: choice }, itemIds);
    navigation.navigate('KitForm', { itemIds });
    return true;
  };
}
