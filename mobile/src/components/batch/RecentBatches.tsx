import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionLabel } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { getUnitLabel } from '@/lib/unitTree';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** An older batch is reached from the inspection of any of its items. */
const RECENT_BATCH_COUNT = 10;

export function RecentBatches() {
  const { t } = useTranslation('batch');
  const navigation = useRootNavigation();
  const { formatDateTime } = useFormats();
  const records = useCompanyRecords();
  const batches = [...records.inspectionBatches.toArray()]
    .sort((left, right) => Date.parse(right.doneOn) - Date.parse(left.doneOn))
    .slice(0, RECENT_BATCH_COUNT);
  if (batches.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('setup.recent')} />
      <RowGroup>
        {batches.map(({ id, doneOn, unitId, inspectorName, fitCount, unfitCount }) => (
          <Row
            key={id}
            icon="ribbon-outline"
            title={formatDateTime(doneOn)}
            subtitle={joinDetails(getUnitLabel(records, unitId), inspectorName)}
            value={t('itemCount', { count: fitCount + unfitCount })}
            onPress={() => navigation.navigate('BatchDetail', { batchId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
