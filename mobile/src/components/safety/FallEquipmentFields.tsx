import { useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TargetRow } from '@/components/equipment/TargetRow';
import { EquipmentPickerSheet } from '@/components/scan/EquipmentPickerSheet';
import { Button, SectionLabel, SelectField, Text } from '@/components/ui';
import { WorkerField } from '@/components/workers/WorkerField';
import { useCompanyRecords } from '@/hooks/data';
import {
  isRetired,
  listFallTargets,
  listQuarantinedIds,
  type FallSelection,
} from '@/lib/safety/fallEquipment';
import type { SafetyForm } from '@/lib/safety/safetyForm';
import type { Target } from '@/lib/targets';
import { sortByText } from '@/lib/text';

interface FallEquipmentFieldsProps {
  form: UseFormReturn<SafetyForm>;
  target: Target;
  selection: FallSelection;
}

/** Offers the rest of the worker's equipment and the anchor, all ticked. */
export function FallEquipmentFields({ form, target, selection }: FallEquipmentFieldsProps) {
  const { t } = useTranslation(['safety', 'errors']);
  const records = useCompanyRecords();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { addedIds, excludedIds } = selection;
  const { fallSystems, units } = records;
  const anchorOptions = useMemo(
    () =>
      sortByText(fallSystems.toArray(), (system) => system.name)
        .filter((system) => !system.retiredOn)
        .map(({ id, name, kind, unitId }) => ({
          value: id,
          label: name,
          description: units.get(unitId)?.name,
          pictogram: kind,
        })),
    [fallSystems, units],
  );

  function excludeId(id: string) {
    form.setValue('excludedIds', [...excludedIds, id]);
  }

  function includeIds(ids: string[]) {
    const remainingIds = excludedIds.filter((id) => !ids.includes(id));
    form.setValue('excludedIds', remainingIds);
  }

  function addTargets(targets: Target[]) {
    const ids = targets.flatMap(listQuarantinedIds);
    form.setValue('addedIds', [...addedIds, ...ids]);
    includeIds(ids);
  }

  function renderRow(other: Target) {
    const { id } = other.record;
    const isSelected = !excludedIds.includes(id);
    return (
      <TargetRow
        key={id}
        target={other}
        isSelected={isSelected}
        onPress={() => (isSelected ? excludeId(id) : includeIds([id]))}
      />
    );
  }

  return (
    <>
      <SectionLabel label={t('fall.title')} color="danger" />
      <Text variant="secondary">{t('fall.message')}</Text>
      <WorkerField control={form.control} name="workerId" label={t('fall.worker')} isOptional />
      {target.targetType !== 'fallSystem' && anchorOptions.length > 0 && (
        <SelectField
          control={form.control}
          name="anchorId"
          label={t('fall.anchor')}
          options={anchorOptions}
          isOptional
        />
      )}
      {listFallTargets(records, target, selection).map(renderRow)}
      <Button
        variant="secondary"
        icon="add"
        label={t('fall.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      <EquipmentPickerSheet
        isOpen={isPickerOpen}
        isMultiple
        title={t('fall.add')}
        targetTypes={['item', 'kit', 'fallSystem']}
        getRefusal={(other) => (isRetired(other) ? t('errors:retired') : undefined)}
        onPick={addTargets}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
