import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { UnitField } from '@/components/equipment/UnitField';
import { FormScreen } from '@/components/feedback/FormScreen';
import { Field, FilterChips, TextField } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useUnitForm } from '@/hooks/organization/useUnitForm';
import { isUnitInBranch } from '@/lib/unitTree';

import { UNIT_ICONS } from './unitIcons';

const UNIT_KINDS = ['site', 'department', 'area'] as const;

interface UnitEditorProps {
  /** Undefined for a new unit. */
  unit: Unit | undefined;
  parentId: string | undefined;
}

export function UnitEditor({ unit, parentId }: UnitEditorProps) {
  const { t } = useTranslation(['organization', 'catalog', 'common']);
  const records = useCompanyRecords();
  const parent = records.units.get(parentId);
  const { form, submission } = useUnitForm(unit, parent);
  const { value: kind, onChange: setKind } = useController({
    control: form.control,
    name: 'kind',
  }).field;
  const hasOtherUnits = records.units.size > (unit ? 1 : 0);
  return (
    <FormScreen title={t(unit ? 'form.editTitle' : 'form.newTitle')} submission={submission}>
      <TextField
        control={form.control}
        name="name"
        label={t('form.name')}
        placeholder={t(`form.namePlaceholder.${kind}`)}
        autoCapitalize="sentences"
        autoFocus={!unit}
      />
      <Field label={t('form.kind')} hint={t(`form.kindHint.${kind}`)}>
        <FilterChips
          layout="wrap"
          accessibilityLabel={t('form.kind')}
          options={UNIT_KINDS.map((value) => ({
            value,
            label: t(`catalog:unitKind.${value}`),
            icon: UNIT_ICONS[value],
          }))}
          value={kind}
          onChange={setKind}
        />
      </Field>
      {hasOtherUnits && (
        <UnitField
          control={form.control}
          name="parentId"
          label={t('form.parent')}
          placeholder={t('form.topLevel')}
          hint={unit && t('form.moveHint')}
          isOptional
          isUnitDisabled={unit && (({ id }) => isUnitInBranch(records, id, unit.id))}
        />
      )}
    </FormScreen>
  );
}
