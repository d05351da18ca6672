import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { ItemEditor } from '@/components/items/ItemEditor';
import { NoUnitState } from '@/components/items/NoUnitState';
import { DetailSkeleton, Header, NotFoundState, Screen } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { getOnlyUnitId, toItemFormValues } from '@/lib/items/itemForm';
import type { RootScreenProps } from '@/navigation/types';

export function ItemFormScreen({ route, navigation }: RootScreenProps<'ItemForm'>) {
  const { t } = useTranslation('items');
  const { itemId, tagUid, unitId, fallSystemId, prefill, returnsOnSave } = route.params ?? {};
  const isReady = useCompanyView((view) => view.status === 'ready');
  const units = useCompanyView((view) => view.records.units);
  const systemUnitId = useCompanyView((view) => view.records.fallSystems.get(fallSystemId)?.unitId);
  const currentItem = useCompanyView((view) => view.records.items.get(itemId));
  // A sync must neither replace what is being typed nor change the version that the edit is based on.
  const [item, setItem] = useState(currentItem);
  if (!item && currentItem) setItem(currentItem);

  function renderState(state: ReactNode) {
    const title = t(itemId ? 'form.editTitle' : 'form.newTitle');
    return <Screen header={<Header leading="close" title={title} />}>{state}</Screen>;
  }

  function closeForm(savedItemId: string) {
    if (item || returnsOnSave) navigation.goBack();
    else navigation.replace('ItemDetail', { itemId: savedItemId });
  }

  if (!isReady) return renderState(<RecordsPendingState skeleton={<DetailSkeleton />} />);
  if (itemId && !item) return renderState(<NotFoundState />);
  if (units.size === 0) return renderState(<NoUnitState />);

  const initialUnitId = systemUnitId ?? unitId ?? prefill?.unitId ?? getOnlyUnitId(units);
  const source = item ?? { ...prefill, tagUid, unitId: initialUnitId };
  return (
    <ItemEditor
      item={item}
      fallSystemId={fallSystemId}
      defaultValues={toItemFormValues(source)}
      onSaved={closeForm}
    />
  );
}
