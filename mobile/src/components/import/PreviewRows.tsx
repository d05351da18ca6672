import { useTranslation } from 'react-i18next';

import type { ImportRow, ImportRowError } from '@/api/types';
import { useStatusChip } from '@/components/status/useStatusChip';
import { ListRow, Text, Thumbnail } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';

export function ErrorRow({ error }: { error: ImportRowError }) {
  const { t } = useTranslation('transfer');
  const title = [t('import.preview.line', { line: error.line }), error.header].filter(Boolean);
  return (
    <ListRow
      title={title.join(' · ')}
      subtitle={error.value ? t('import.preview.value', { value: error.value }) : undefined}
      leading={<Thumbnail icon="warning-outline" />}
    >
      <Text variant="secondary" color="warning">
        {error.message}
      </Text>
    </ListRow>
  );
}

/** Spells the dates out, so that a misread day and month is seen before the import. */
export function RecordRow({ row }: { row: ImportRow }) {
  const { t } = useTranslation('transfer');
  const { formatDate, today } = useFormats();
  const getStatusChip = useStatusChip();
  const dateTexts = (['manufacturedOn', 'priorInspectedOn', 'nextDueOn'] as const).flatMap(
    (field) => {
      const date = row[field];
      return date ? [t(`import.preview.${field}`, { date: formatDate(date, 'medium') })] : [];
    },
  );

  function getWarningChip() {
    if (row.isRetired) return getStatusChip('retired');
    if (row.isOutOfService) return getStatusChip('outOfService');
    return row.nextDueOn && row.nextDueOn < today ? getStatusChip('overdue') : undefined;
  }

  return (
    <ListRow title={row.label} status={getWarningChip()}>
      <Text variant="caption">
        {[t('import.preview.line', { line: row.line }), ...dateTexts].join(' · ')}
      </Text>
    </ListRow>
  );
}
