import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { Screen } from '@/components/ui';
import { useCompanyView, useCompanyViews } from '@/hooks/data';
import type { Scan } from '@/lib/scan/scan';
import { findTargetByTagUid, type Target } from '@/lib/targets';
import type { CompanyView } from '@/sync/view/companyView';

import { BarcodeResult } from './BarcodeResult';
import { OtherCompanyResult } from './OtherCompanyResult';
import { RESULT_PULSE_SIZE, ScanMessage } from './ScanMessage';
import { UnknownTagResult } from './UnknownTagResult';

function findTagInOtherCompany(views: readonly CompanyView[], companyId: string, tagUid: string) {
  for (const { company, records } of views) {
    const target = company.id !== companyId && findTargetByTagUid(records, tagUid);
    if (target) return { company, target };
  }
  return undefined;
}

interface UnresolvedScanResultProps {
  scan: Scan;
  header: ReactNode;
  onOpen: (target: Target) => void;
  onScanAgain: () => void;
}

/** The Scan screen after a scan that identifies no record of the current company. */
export function UnresolvedScanResult({
  scan,
  header,
  onOpen,
  onScanAgain,
}: UnresolvedScanResultProps) {
  const { t } = useTranslation('scan');
  const companyId = useCompanyView((view) => view.companyId);
  const isReady = useCompanyView((view) => view.status === 'ready');
  const views = useCompanyViews();

  function renderScreen(content: ReactNode, layout?: 'list') {
    return (
      <Screen surface="inverse" layout={layout} header={header}>
        {content}
      </Screen>
    );
  }

  if (!isReady) {
    const loadingMessage = (
      <ScanMessage
        isActive
        icon="cloud-download-outline"
        tone="neutral"
        size={RESULT_PULSE_SIZE}
        title={t('loading.title')}
        message={t('loading.message')}
      />
    );
    return renderScreen(<RecordsPendingState skeleton={loadingMessage} />);
  }
  if ('barcode' in scan) {
    return renderScreen(
      <BarcodeResult barcode={scan.barcode} onOpen={onOpen} onScanAgain={onScanAgain} />,
      'list',
    );
  }
  const otherCompanyMatch = findTagInOtherCompany(views, companyId, scan.tagUid);
  return renderScreen(
    otherCompanyMatch ? (
      <OtherCompanyResult {...otherCompanyMatch} onScanAgain={onScanAgain} />
    ) : (
      <UnknownTagResult tagUid={scan.tagUid} onScanAgain={onScanAgain} />
    ),
  );
}
