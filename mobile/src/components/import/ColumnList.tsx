import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportField } from '@/api/types';
import { Row, RowGroup, SectionLabel, SelectSheet } from '@/components/ui';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { mapColumn } from '@/lib/import/importOptions';

import type { ImportOptionsProps } from './ImportQuestions';

const NO_FIELD = 'none';

/** The file's columns, each with the field that it fills. */
export function ColumnList({ preview, options, disabled, onChange }: ImportOptionsProps) {
  const { t } = useTranslation('transfer');
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { columns, fields, questions } = preview;
  const getHeader = (index: number) =>
    columns[index]?.header || t('import.columns.unnamed', { number: index + 1 });
  const getFieldName = (field: ImportField | null) =>
    t(field ? `import.fields.${field}` : 'import.columns.ignored');
  // The fields that block the import come first.
  const sortedFields = new Set([
    ...questions.missingFields,
    ...questions.ambiguousFields,
    null,
    // Only an exported register has a record type, and its header always matches.
    ...fields.filter((field) => field !== 'recordType'),
  ]);

  return (
    <>
      <SectionLabel
        label={t('import.columns.label', {
          matchedCount: columns.filter(({ field }) => field).length,
          columnCount: columns.length,
        })}
      />
      <RowGroup>
        {columns.map(({ field, sample }, index) => (
          <Row
            key={index}
            title={getHeader(index)}
            subtitle={joinDetails(getFieldName(field), sample)}
            icon={field ? 'checkmark-circle' : 'remove-circle-outline'}
            iconColor={field ? 'success' : 'secondary'}
            disabled={disabled}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </RowGroup>
      {openIndex !== null && (
        <SelectSheet<ImportField | typeof NO_FIELD>
          isOpen
          title={t('import.columns.question', { header: getHeader(openIndex) })}
          options={Array.from(sortedFields, (field) => ({
            value: field ?? NO_FIELD,
            label: getFieldName(field),
          }))}
          value={columns[openIndex]?.field ?? NO_FIELD}
          onSelect={(value) =>
            onChange(mapColumn(options, preview, openIndex, value === NO_FIELD ? null : value))
          }
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
