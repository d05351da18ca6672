import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionLabel } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { countPieces } from '@/lib/handover/handoverPayload';
import { findHandoversByWorker } from '@/lib/lookups';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** The handovers that a worker has signed, newest first. */
export function ReceiptSection({ workerId }: { workerId: string }) {
  const { t } = useTranslation('handover');
  const { formatDate } = useFormats();
  const navigation = useRootNavigation();
  const handovers = [...findHandoversByWorker(useCompanyRecords(), workerId)].sort(
    (first, second) => Date.parse(second.signedAt) - Date.parse(first.signedAt),
  );
  if (handovers.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('receipts')} />
      <RowGroup>
        {handovers.map(({ id, issuedOn, snapshot }) => (
          <Row
            key={id}
            icon="document-text-outline"
            title={t('signedOn', { date: formatDate(issuedOn) })}
            subtitle={joinDetails(
              t('pieceCount', { count: countPieces(snapshot.lines) }),
              snapshot.issuerName,
            )}
            onPress={() => navigation.navigate('HandoverDetail', { handoverId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
