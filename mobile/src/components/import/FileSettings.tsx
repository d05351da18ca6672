import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportField } from '@/api/types';
import { UnitSelectSheet } from '@/components/equipment/UnitSelectSheet';
import { Row, RowGroup, SectionLabel, SelectSheet } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { getCategoryName } from '@/lib/categories';
import { listCategoryKeys } from '@/lib/checklists';
import { selectSheet } from '@/lib/import/importOptions';
import { getUnitLabel } from '@/lib/unitTree';

import type { ImportOptionsProps } from './ImportQuestions';

type Picker = 'sheet' | 'unit' | 'category';

/** The options that apply to the whole file, and the answers given so far. */
export function FileSettings({ preview, options, disabled, onChange }: ImportOptionsProps) {
  const { t } = useTranslation('transfer');
  const { t: translateCatalog } = useTranslation('catalog');
  const records = useCompanyRecords();
  const [openPicker, setOpenPicker] = useState<Picker | null>(null);
  const closePicker = () => setOpenPicker(null);
  const { defaultUnitId, defaultCategory, encoding, dateOrder } = options;

  function renderDefaultRow(field: ImportField & Picker, valueText: string | undefined) {
    const isMissing = preview.questions.missingFields.includes(field);
    const hasColumn = preview.columns.some((column) => column.field === field);
    const emptyText = t(isMissing ? 'import.settings.choose' : 'import.settings.none');
    return (
      <Row
        title={t(`import.fields.${field}`)}
        subtitle={t(hasColumn ? 'import.settings.forEmptyCells' : 'import.settings.forAllRows')}
        icon={isMissing ? 'alert-circle' : field === 'unit' ? 'business-outline' : 'cube-outline'}
        iconColor={isMissing ? 'warning' : undefined}
        value={valueText ?? emptyText}
        disabled={disabled}
        onPress={() => setOpenPicker(field)}
      />
    );
  }

  const unitRow = renderDefaultRow('unit', getUnitLabel(records, defaultUnitId));
  const categoryRow =
    preview.fields.includes('category') &&
    renderDefaultRow(
      'category',
      defaultCategory && getCategoryName(translateCatalog, defaultCategory),
    );

  return (
    <>
      <SectionLabel label={t('import.settings.label')} />
      <RowGroup>
        {preview.sheetNames.length > 1 && (
          <Row
            title={t('import.settings.sheet')}
            subtitle={t('import.settings.sheetHint', { count: preview.sheetNames.length })}
            icon="albums-outline"
            value={preview.sheetName}
            disabled={disabled}
            onPress={() => setOpenPicker('sheet')}
          />
        )}
        {unitRow}
        {categoryRow}
        {encoding && (
          <Row
            title={t('import.encoding.label')}
            icon="language-outline"
            value={t(`import.encoding.${encoding}`)}
            disabled={disabled}
            onPress={() => onChange({ ...options, encoding: undefined })}
          />
        )}
        {dateOrder && (
          <Row
            title={t('import.dateOrder.label')}
            icon="calendar-outline"
            value={t(`import.dateOrder.${dateOrder}`)}
            disabled={disabled}
            onPress={() => onChange({ ...options, dateOrder: undefined })}
          />
        )}
      </RowGroup>
      <SelectSheet
        isOpen={openPicker === 'sheet'}
        title={t('import.settings.sheet')}
        options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
        value={preview.sheetName}
        onSelect={(name) => onChange(selectSheet(options, name))}
        onClose={closePicker}
      />
      <UnitSelectSheet
        isOpen={openPicker === 'unit'}
        title={t('import.fields.unit')}
        value={defaultUnitId ?? null}
        onSelect={(unitId) => onChange({ ...options, defaultUnitId: unitId })}
        onClose={closePicker}
      />
      <SelectSheet
        isOpen={openPicker === 'category'}
        title={t('import.fields.category')}
        options={listCategoryKeys(records).map((key) => ({
          value: key,
          label: getCategoryName(translateCatalog, key),
          pictogram: key,
        }))}
        value={defaultCategory ?? null}
        onSelect={(category) => onChange({ ...options, defaultCategory: category })}
        onClose={closePicker}
      />
    </>
  );
}
