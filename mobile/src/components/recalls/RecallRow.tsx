import { useTranslation } from 'react-i18next';

import type { Recall } from '@/api/types';
import { DateTile, ListRow, type StatusChipProps } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { describeRecallRanges, groupRecallItems } from '@/lib/recalls/recallSummary';
import { getModelName } from '@/lib/targets';

export function RecallRow({ recall, onPress }: { recall: Recall; onPress: () => void }) {
  const { t } = useTranslation('safety');
  const formats = useFormats();
  const { quarantined, unchecked } = groupRecallItems(useCompanyRecords(), recall);
  const uncheckedText = t('recall.status.unchecked', { count: unchecked.length });

  function getStatus(): StatusChipProps {
    const count = quarantined.length;
    if (count > 0)
      return { tone: 'danger', icon: 'ban', label: t('recall.status.quarantined', { count }) };
    if (unchecked.length > 0) return { tone: 'warning', icon: 'search', label: uncheckedText };
    return { tone: 'success', icon: 'checkmark-circle', label: t('recall.status.none') };
  }

  return (
    <ListRow
      title={getModelName(recall)}
      subtitle={describeRecallRanges(t, formats, recall)}
      leading={<DateTile date={formats.getInstantDate(recall.createdAt)} />}
      status={getStatus()}
      statusDetail={quarantined.length > 0 && unchecked.length > 0 ? uncheckedText : undefined}
      onPress={onPress}
    />
  );
}
