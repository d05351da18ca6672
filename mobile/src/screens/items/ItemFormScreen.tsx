import { useTranslation } from 'react-i18next';

import { TargetFormGate } from '@/components/equipment/TargetFormGate';
import { ItemEditor } from '@/components/items/ItemEditor';
import { useCompanyView } from '@/hooks/data';
import { useEditedRecord } from '@/hooks/equipment/useEditedRecord';
import { getOnlyUnitId, toItemFormValues } from '@/lib/items/itemForm';
import type { RootScreenProps } from '@/navigation/types';

export function ItemFormScreen({ route, navigation }: RootScreenProps<'ItemForm'>) {
  const { t } = useTranslation('items');
  const { itemId, tagUid, unitId, fallSystemId, prefill, returnsOnSave } = route.params ?? {};
  const units = useCompanyView((view) => view.records.units);
  const systemUnitId = useCompanyView((view) => view.records.fallSystems.get(fallSystemId)?.unitId);
  const item = useEditedRecord((records) => records.items.get(itemId));

  function closeForm(savedItemId: string) {
    if (item || returnsOnSave) navigation.goBack();
    else navigation.replace('ItemDetail', { itemId: savedItemId });
  }

  const initialUnitId = systemUnitId ?? unitId ?? prefill?.unitId ?? getOnlyUnitId(units);
  const source = item ?? { ...prefill, tagUid, unitId: initialUnitId };
  return (
    <TargetFormGate
      title={t(itemId ? 'form.editTitle' : 'form.newTitle')}
      isMissing={itemId !== undefined && !item}
    >
      <ItemEditor
        item={item}
        fallSystemId={fallSystemId}
        defaultValues={toItemFormValues(source)}
        onSaved={closeForm}
      />
    </TargetFormGate>
  );
}
