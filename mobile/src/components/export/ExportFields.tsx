import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnitField } from '@/components/equipment/UnitField';
import {
  DateField,
  Field,
  FilterChips,
  RadioRow,
  RowGroup,
  SectionLabel,
  SegmentedControl,
  type IconName,
} from '@/components/ui';
import { useRole, useToday } from '@/hooks/data';
import {
  EXPORT_PERIODS,
  hasPeriod,
  listExportContents,
  type ExportContent,
  type ExportForm,
} from '@/lib/export/exportForm';

const ICONS: Record<ExportContent, IconName> = {
  auditPack: 'shield-checkmark-outline',
  register: 'list-outline',
  inspections: 'clipboard-outline',
  workwear: 'shirt-outline',
  events: 'time-outline',
};

const FORMATS = ['xlsx', 'csv'] as const;
const DATE_FIELDS = ['fromOn', 'toOn'] as const;

interface FieldsProps {
  control: Control<ExportForm>;
}

function ContentField({ control }: FieldsProps) {
  const { t } = useTranslation('export');
  const role = useRole();
  const { field } = useController({ control, name: 'content' });
  return (
    <RowGroup>
      {listExportContents(role).map((content) => (
        <RadioRow
          key={content}
          icon={ICONS[content]}
          title={t(`kind.${content}.title`)}
          subtitle={t(`kind.${content}.subtitle`)}
          isChecked={field.value === content}
          onSelect={() => field.onChange(content)}
        />
      ))}
    </RowGroup>
  );
}

function PeriodFields({ control, hint }: FieldsProps & { hint?: string }) {
  const { t } = useTranslation('export');
  const today = useToday();
  const { field } = useController({ control, name: 'period' });
  return (
    <>
      <Field label={t('period.label')} hint={hint}>
        <FilterChips
          layout="wrap"
          accessibilityLabel={t('period.label')}
          options={EXPORT_PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {field.value === 'custom' &&
        DATE_FIELDS.map((name) => (
          <DateField
            key={name}
            control={control}
            name={name}
            label={t(`period.${name}`)}
            maximumDate={today}
            isOptional
          />
        ))}
    </>
  );
}

function FormatField({ control }: FieldsProps) {
  const { t } = useTranslation('export');
  const { field } = useController({ control, name: 'format' });
  return (
    <Field label={t('format.label')}>
      <SegmentedControl
        accessibilityLabel={t('format.label')}
        options={FORMATS.map((value) => ({ value, label: t(`format.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function ExportFields({ control }: FieldsProps) {
  const { t } = useTranslation('export');
  const content = useWatch({ control, name: 'content' });
  const isAuditPack = content === 'auditPack';
  return (
    <>
      <SectionLabel label={t('content')} />
      <ContentField control={control} />
      <UnitField
        control={control}
        name="unitId"
        placeholder={t('allUnits')}
        hint={t('unitHint')}
        isOptional
      />
      {hasPeriod(content) && (
        <PeriodFields
          control={control}
          hint={isAuditPack ? t('period.auditPackHint') : undefined}
        />
      )}
      {!isAuditPack && <FormatField control={control} />}
    </>
  );
}
