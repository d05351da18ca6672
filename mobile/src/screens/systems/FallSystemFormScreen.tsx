import { useTranslation } from 'react-i18next';

import { TargetFormGate } from '@/components/equipment/TargetFormGate';
import { FallSystemEditor } from '@/components/systems/FallSystemEditor';
import { useEditedRecord } from '@/hooks/equipment/useEditedRecord';
import { useOnlyUnitId } from '@/hooks/equipment/useOnlyUnitId';
import { toFallSystemFormValues } from '@/lib/systems/fallSystemForm';
import type { RootScreenProps } from '@/navigation/types';

export function FallSystemFormScreen({ route, navigation }: RootScreenProps<'FallSystemForm'>) {
  const { t } = useTranslation('systems');
  const { fallSystemId, tagUid, unitId } = route.params ?? {};
  const system = useEditedRecord((records) => records.fallSystems.get(fallSystemId));
  const onlyUnitId = useOnlyUnitId();
  const title = t(fallSystemId ? 'form.editTitle' : 'form.newTitle');

  function closeForm(savedId: string) {
    if (system) navigation.goBack();
    else navigation.replace('FallSystemDetail', { fallSystemId: savedId });
  }

  return (
    <TargetFormGate title={title} isMissing={fallSystemId !== undefined && !system}>
      <FallSystemEditor
        title={title}
        system={system}
        defaultValues={toFallSystemFormValues(system ?? { tagUid, unitId: unitId ?? onlyUnitId })}
        onSaved={closeForm}
      />
    </TargetFormGate>
  );
}
