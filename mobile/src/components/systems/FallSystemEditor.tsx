import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FallSystem } from '@/api/types';
import { DocumentsField } from '@/components/equipment/DocumentsField';
import { NextDueNotice } from '@/components/equipment/NextDueNotice';
import { PhotoField } from '@/components/equipment/PhotoField';
import { UnitField } from '@/components/equipment/UnitField';
import { FormScreen } from '@/components/feedback/FormScreen';
import { TagField } from '@/components/scan/TagField';
import { DateField, NumberField, SectionLabel, SelectField, TextField } from '@/components/ui';
import { useIntervalRule } from '@/hooks/compliance/useIntervalRule';
import { useToday } from '@/hooks/data';
import { useTargetForm } from '@/hooks/equipment/useTargetForm';
import {
  FALL_SYSTEM_KINDS,
  FallSystemForm,
  toFallSystemPayload,
  previewSystemDueOn,
} from '@/lib/systems/fallSystemForm';

interface ScheduleFieldsProps {
  control: Control<FallSystemForm>;
  system: FallSystem | undefined;
}

function ScheduleFields({ control, system }: ScheduleFieldsProps) {
  const { t } = useTranslation(['systems', 'items']);
  const today = useToday();
  const { getIntervalHint } = useIntervalRule();
  const [kind, installedOn, priorInspectedOn, intervalMonths] = useWatch({
    control,
    name: ['kind', 'installedOn', 'priorInspectedOn', 'intervalMonths'],
  });
  const nextDueOn = previewSystemDueOn({ installedOn, priorInspectedOn, intervalMonths }, system);
  return (
    <>
      <SectionLabel label={t('items:form.sections.inspection')} />
      <DateField
        control={control}
        name="installedOn"
        label={t('form.installedOn')}
        maximumDate={today}
        allowsMonthOnly
      />
      <DateField
        control={control}
        name="priorInspectedOn"
        label={t('items:fields.priorInspectedOn')}
        hint={t('items:form.hints.priorInspectedOn')}
        maximumDate={today}
        isOptional
      />
      <NumberField
        control={control}
        name="intervalMonths"
        label={t('items:form.intervalMonths')}
        hint={getIntervalHint(kind)}
      />
      {!!nextDueOn && !system?.retiredOn && (
        <NextDueNotice nextDueOn={nextDueOn} overdueMessage={t('form.wasDueMessage')} />
      )}
    </>
  );
}

function toCategoryInterval({ kind, intervalMonths }: FallSystemForm) {
  return { category: kind, intervalMonths };
}

interface FallSystemEditorProps {
  title: string;
  /** The system as it was when the form opened; undefined for a new one. */
  system: FallSystem | undefined;
  defaultValues: FallSystemForm;
  onSaved: (fallSystemId: string) => void;
}

export function FallSystemEditor({ title, system, defaultValues, onSaved }: FallSystemEditorProps) {
  const { t } = useTranslation(['systems', 'items', 'catalog']);
  const { confirmInterval, getIntervalForCategory } = useIntervalRule();
  const { form, tagBinding, submission } = useTargetForm({
    targetType: 'fallSystem',
    record: system,
    formClass: FallSystemForm,
    defaultValues,
    toPayload: toFallSystemPayload,
    buildCreate: (input) => ({ type: 'fallSystem.create', ...input }),
    buildUpdate: (input) => ({ type: 'fallSystem.update', ...input }),
    confirmSave: (values) =>
      confirmInterval(toCategoryInterval(values), toCategoryInterval(defaultValues)),
    onSaved,
  });
  const { control, getValues, setValue } = form;
  const shownKind = useWatch({ control, name: 'kind' });

  function applyKindDefaults(kind: string) {
    if (system) return;
    const previous = { category: shownKind, intervalMonths: getValues('intervalMonths') };
    setValue('intervalMonths', getIntervalForCategory(previous, kind), { shouldDirty: true });
  }

  const kindOptions = FALL_SYSTEM_KINDS.map((kind) => ({
    value: kind,
    label: t(`catalog:systemKind.${kind}`),
    pictogram: kind,
  }));
  return (
    <FormScreen title={title} label={system?.name} submission={submission}>
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
      />
      <SelectField
        control={control}
        name="kind"
        label={t('form.kind')}
        hint={t('items:form.hints.category')}
        options={kindOptions}
        onSelect={applyKindDefaults}
      />
      <UnitField control={control} name="unitId" hint={t('form.unitHint')} />
      <TextField
        control={control}
        name="locationNote"
        label={t('location')}
        hint={t('form.locationHint')}
        isOptional
        multiline
      />
      <TagField control={control} name="tagUid" binding={tagBinding} />
      <ScheduleFields control={control} system={system} />
      <SectionLabel label={t('items:form.sections.attachments')} />
      <PhotoField control={control} name="photoRef" />
      <DocumentsField control={control} name="documents" />
    </FormScreen>
  );
}
