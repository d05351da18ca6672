import { useTranslation } from 'react-i18next';

import type { Handover } from '@/api/types';
import { RoleGate } from '@/components/feedback/RoleGate';
import { ReceiptLines } from '@/components/handover/ReceiptLines';
import { PdfActions } from '@/components/pdf/PdfActions';
import {
  Header,
  Notice,
  Screen,
  SectionLabel,
  StatusChip,
  SummaryCard,
  SummaryFacts,
  Text,
} from '@/components/ui';
import { RejectedWorkwearNotices } from '@/components/workwear/RejectedWorkwearNotices';
import { useCompanyView, useWaitingEntries } from '@/hooks/data';
import { getReceiptPdf } from '@/hooks/pdf/signedPdfs';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { countPieces } from '@/lib/handover/handoverPayload';
import { canReadWorkwear } from '@/lib/permissions';
import { isRejectedWorkwear } from '@/lib/workwear/rejectedWorkwear';
import type { RootScreenProps } from '@/navigation/types';

interface HandoverDetailProps {
  handover: Handover;
  isJustSigned: boolean | undefined;
  isUnsent: boolean;
}

function HandoverDetail({ handover, isJustSigned, isUnsent }: HandoverDetailProps) {
  const { t } = useTranslation('handover');
  const { formatDate } = useFormats();
  const { snapshot, issuedOn } = handover;
  return (
    <Screen
      header={<Header leading={isJustSigned ? 'close' : 'back'} title={t('receipt.title')} />}
      footer={
        <PdfActions
          pdf={getReceiptPdf(handover)}
          name={`${t('receipt.title')} ${snapshot.workerName} ${issuedOn}`}
          openLabel={t('detail.open')}
          isJustSigned={isJustSigned}
        />
      }
    >
      <SummaryCard tone="success">
        <StatusChip label={t('detail.signed')} icon="checkmark-circle" tone="success" />
        <Text variant="title">{snapshot.workerName}</Text>
        <Text variant="secondary">{joinDetails(snapshot.employeeCode, snapshot.unitName)}</Text>
        <SummaryFacts
          facts={[
            { label: t('detail.date'), value: formatDate(issuedOn) },
            { label: t('issuer'), value: snapshot.issuerName },
          ]}
        />
      </SummaryCard>
      {isUnsent && <Notice icon="cloud-upload-outline" message={t('detail.unsent')} />}
      <SectionLabel label={t('pieceCount', { count: countPieces(snapshot.lines) })} />
      <ReceiptLines lines={snapshot.lines} />
    </Screen>
  );
}

export function HandoverDetailScreen({ route }: RootScreenProps<'HandoverDetail'>) {
  const { t } = useTranslation('handover');
  const { handoverId, isJustSigned } = route.params;
  const handover = useCompanyView((view) => view.records.handovers.get(handoverId));
  const entry = useWaitingEntries().find(({ mutation }) => mutation.recordId === handoverId);
  if (entry && isRejectedWorkwear(entry)) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <RejectedWorkwearNotices workerId={entry.mutation.payload.workerId} />
      </Screen>
    );
  }
  return (
    <RoleGate title={t('receipt.title')} isAllowed={canReadWorkwear}>
      {handover && (
        <HandoverDetail handover={handover} isJustSigned={isJustSigned} isUnsent={!!entry} />
      )}
    </RoleGate>
  );
}
