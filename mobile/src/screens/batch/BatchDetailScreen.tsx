import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchResultCard } from '@/components/batch/BatchResultCard';
import { DetailFallback } from '@/components/inspection/DetailFallback';
import { InspectionRow } from '@/components/inspection/InspectionRow';
import { SyncStateNotice } from '@/components/inspection/SyncStateNotice';
import { PdfActions } from '@/components/pdf/PdfActions';
import { Header, Screen, SectionList } from '@/components/ui';
import { useInspectionBatch } from '@/hooks/data';
import { getCertificatePdf } from '@/hooks/pdf/signedPdfs';
import { useFormats } from '@/i18n/useFormats';
import { groupBatchInspections } from '@/lib/report/batchCertificate';
import type { RootScreenProps } from '@/navigation/types';

export function BatchDetailScreen({ route }: RootScreenProps<'BatchDetail'>) {
  const { t } = useTranslation(['batch', 'inspection']);
  const { batchId, isJustSaved = false } = route.params;
  const formats = useFormats();
  const { detail, ...request } = useInspectionBatch(batchId);
  const groups = useMemo(() => groupBatchInspections(detail?.inspections ?? []), [detail]);
  if (!detail) return <DetailFallback title={t('title')} {...request} />;

  const { batch, syncState } = detail;
  return (
    <Screen
      layout="list"
      header={
        <Header
          leading={isJustSaved ? 'close' : 'back'}
          label={batch.inspectorName}
          title={t(isJustSaved ? 'detail.saved' : 'title')}
        />
      }
      footer={
        <PdfActions
          pdf={getCertificatePdf(detail)}
          name={t('detail.fileName', { date: formats.getInstantDate(batch.doneOn) })}
          openLabel={t('detail.openCertificate')}
          isJustSigned={isJustSaved}
        />
      }
    >
      <SectionList
        sections={[
          {
            key: 'unfit',
            label: t('inspection:state.unfit'),
            color: 'danger',
            items: groups.unfit,
          },
          { key: 'void', label: t('inspection:state.void'), items: groups.void },
          { key: 'fit', label: t('inspection:state.fit'), items: groups.fit },
        ]}
        getKey={({ id }) => id}
        renderItem={(inspection) => <InspectionRow inspection={inspection} />}
        emptyState={null}
        header={
          <>
            <BatchResultCard
              fitCount={groups.fit.length}
              unfitCount={groups.unfit.length}
              extraFact={{ label: t('detail.signed'), value: formats.formatDateTime(batch.doneOn) }}
            />
            <SyncStateNotice syncState={syncState} />
          </>
        }
      />
    </Screen>
  );
}
