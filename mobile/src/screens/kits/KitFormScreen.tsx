import { useTranslation } from 'react-i18next';

import { TargetFormGate } from '@/components/equipment/TargetFormGate';
import { KitEditor } from '@/components/kits/KitEditor';
import { useCompanyId, useCompanyView, useSyncEngine } from '@/hooks/data';
import { useAddParts } from '@/hooks/equipment/useAddParts';
import { useEditedRecord } from '@/hooks/equipment/useEditedRecord';
import { useOnlyUnitId } from '@/hooks/equipment/useOnlyUnitId';
import { toKitFormValues } from '@/lib/kits/kitForm';
import type { RootScreenProps } from '@/navigation/types';

export function KitFormScreen({ route, navigation }: RootScreenProps<'KitForm'>) {
  const { t } = useTranslation('kits');
  const { kitId, tagUid, unitId, itemIds = [] } = route.params ?? {};
  const companyId = useCompanyId();
  const { views } = useSyncEngine();
  const kit = useEditedRecord((records) => records.kits.get(kitId));
  const itemUnitId = useCompanyView((view) => view.records.items.get(itemIds[0])?.unitId);
  const onlyUnitId = useOnlyUnitId();
  const addParts = useAddParts('kit');
  const title = t(kitId ? 'form.editTitle' : 'form.newTitle');

  function openNewKit(newKitId: string) {
    navigation.replace('KitDetail', { kitId: newKitId });
    const record = views.getView(companyId).records.kits.get(newKitId);
    if (record && itemIds.length > 0) void addParts({ targetType: 'kit', record }, itemIds);
  }

  return (
    <TargetFormGate title={title} isMissing={kitId !== undefined && !kit}>
      <KitEditor
        title={title}
        kit={kit}
        defaultValues={toKitFormValues(
          kit ?? { tagUid, unitId: unitId ?? itemUnitId ?? onlyUnitId },
        )}
        chosenItemCount={itemIds.length}
        onSaved={kit ? () => navigation.goBack() : openNewKit}
      />
    </TargetFormGate>
  );
}
