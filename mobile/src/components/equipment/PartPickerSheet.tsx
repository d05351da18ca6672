import { useTranslation } from 'react-i18next';

import { EquipmentPickerSheet } from '@/components/scan/EquipmentPickerSheet';
import { useCompanyId, useCompanyRecords, useSyncEngine } from '@/hooks/data';
import { useAddParts } from '@/hooks/equipment/useAddParts';
import {
  findCurrentParent,
  PARENT_NAMESPACES,
  toAddPartInput,
  type ParentTarget,
} from '@/lib/equipment/parts';
import { getRefusalMessage } from '@/lib/refusal';
import type { Target } from '@/lib/targets';

interface PartPickerSheetProps {
  parent: ParentTarget;
  isOpen: boolean;
  onClose: () => void;
}

/** Adds items to a kit or system by continuous scan or by search. */
export function PartPickerSheet({ parent, isOpen, onClose }: PartPickerSheetProps) {
  const { t } = useTranslation(PARENT_NAMESPACES[parent.targetType]);
  const { t: translateErrors } = useTranslation('errors');
  const companyId = useCompanyId();
  const records = useCompanyRecords();
  const { writer } = useSyncEngine();
  const addParts = useAddParts(parent.targetType);

  function getRefusal({ targetType, record }: Target): string | undefined {
    if (targetType !== 'item') return undefined;
    if (findCurrentParent(records, parent, record)?.id === parent.record.id)
      return t('parts.alreadyIncluded');
    const refusal = writer.findRefusal(companyId, toAddPartInput(parent, record));
    return refusal && getRefusalMessage(translateErrors, refusal);
  }

  function addTargets(targets: Target[]) {
    const itemIds = targets.map(({ record }) => record.id);
    void addParts(parent, itemIds);
  }

  return (
    <EquipmentPickerSheet
      isOpen={isOpen}
      label={parent.record.name}
      title={t('parts.add')}
      targetTypes={['item']}
      isMultiple
      getRefusal={getRefusal}
      onPick={addTargets}
      onClose={onClose}
    />
  );
}
