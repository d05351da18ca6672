import { useTranslation } from 'react-i18next';

import type { InspectionDetail } from '@/api/types';
import { TargetWarnings } from '@/components/equipment/TargetWarnings';
import { DetailFallback } from '@/components/inspection/DetailFallback';
import { SignedFindings } from '@/components/inspection/SignedFindings';
import { SyncStateNotice } from '@/components/inspection/SyncStateNotice';
import { VerdictCard } from '@/components/inspection/VerdictCard';
import { VoidAction } from '@/components/inspection/VoidAction';
import { PdfActions } from '@/components/pdf/PdfActions';
import { Deferred, Header, Row, RowGroup, Screen, SummaryFacts } from '@/components/ui';
import { useCompanyRecords, useInspection } from '@/hooks/data';
import { useOpenTarget } from '@/hooks/equipment/useOpenTarget';
import { getReportName, getReportPdf } from '@/hooks/pdf/signedPdfs';
import { useFormats } from '@/i18n/useFormats';
import { getNextDueOn } from '@/lib/report/reportFacts';
import { findTargetById } from '@/lib/targets';
import type { RootScreenProps } from '@/navigation/types';

export function InspectionDetailScreen({ route, navigation }: RootScreenProps<'InspectionDetail'>) {
  const { t } = useTranslation('inspection');
  const { inspectionId, isJustSaved = false } = route.params;
  const openTarget = useOpenTarget();
  const { detail, ...request } = useInspection(inspectionId);
  const { detail: reportDetail } = useInspection(
    detail?.inspection.parentInspectionId ?? inspectionId,
  );
  if (!detail) return <DetailFallback title={t('title')} {...request} />;

  const { inspection, syncState } = detail;
  const { parentInspectionId, batchId } = inspection;
  const { name, model, serial } = inspection.snapshot.target;
  return (
    <Screen
      scrollKey={inspection.void?.at}
      header={
        <Header
          leading={isJustSaved ? 'close' : 'back'}
          label={t(isJustSaved ? 'detail.saved' : 'title')}
          title={model ?? name}
          serial={serial}
        />
      }
      footer={
        reportDetail && (
          <PdfActions
            pdf={getReportPdf(reportDetail)}
            name={getReportName(reportDetail)}
            openLabel={t('detail.openReport')}
            isJustSigned={isJustSaved}
          />
        )
      }
    >
      {inspection.verdict === 'fit' && <CurrentWarnings targetId={inspection.targetId} />}
      <SignedVerdict detail={detail} />
      <SyncStateNotice syncState={syncState} />
      <Deferred>
        <RowGroup>
          {isJustSaved ? (
            <Row
              icon="nfc"
              title={t('detail.scanNext')}
              onPress={() => navigation.replace('Scan')}
            />
          ) : (
            <Row
              icon="cube-outline"
              title={t(`detail.openTarget.${inspection.targetType}`)}
              onPress={() => openTarget(inspection.targetType, inspection.targetId)}
            />
          )}
          {!!parentInspectionId && (
            <Row
              icon="briefcase-outline"
              title={t('detail.openParent')}
              onPress={() =>
                navigation.push('InspectionDetail', { inspectionId: parentInspectionId })
              }
            />
          )}
          {!!batchId && (
            <Row
              icon="layers-outline"
              title={t('detail.openBatch')}
              onPress={() => navigation.navigate('BatchDetail', { batchId })}
            />
          )}
        </RowGroup>
        <SignedFindings detail={detail} />
        <VoidAction inspection={inspection} isSynced={syncState === 'synced'} />
      </Deferred>
    </Screen>
  );
}

/** A fit verdict is of one record on one day. Its system, or a later defect, can still forbid its use. */
function CurrentWarnings({ targetId }: { targetId: string }) {
  const target = findTargetById(useCompanyRecords(), targetId);
  return target && <TargetWarnings target={target} />;
}

function SignedVerdict({ detail }: { detail: InspectionDetail }) {
  const { t } = useTranslation('report');
  const formats = useFormats();
  const { verdict, doneOn, void: voiding } = detail.inspection;
  const nextDueOn = getNextDueOn(detail);
  const facts = [{ label: t('inspectedOn'), value: formats.formatDateTime(doneOn) }];
  if (nextDueOn) facts.push({ label: t('nextDue'), value: formats.formatDate(nextDueOn) });
  return (
    <VerdictCard
      label={t('column.verdict')}
      state={voiding ? 'void' : verdict}
      message={
        voiding
          ? t('voidedBy', { ...voiding, date: formats.formatDateTime(voiding.at) })
          : t(`verdictMessage.${verdict}`)
      }
    >
      <SummaryFacts facts={facts} />
    </VerdictCard>
  );
}
