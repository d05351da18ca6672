import { useTranslation } from 'react-i18next';

import type { ImportRow, ImportRowError } from '@/api/types';
import { useStatusChip } from '@/components/status/useStatusChip';
import { ListRow, Text, Thumbnail } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';

export function ErrorRow({ error }: { error: ImportRowError }) {
  const { t } = useTranslation('transfer');
  return (
    <ListRow
      title={joinDetails(t('import.preview.line', { line: error.line }), error.header)}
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
        {joinDetails(t('import.preview.line', { line: row.line }), ...dateTexts)}
      </Text>
    </ListRow>
  );
}
