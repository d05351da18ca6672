import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { Screen } from '@/components/ui';
import { useCompanyView, useCompanyViews } from '@/hooks/data';
import { findScannedTarget, type Scan } from '@/lib/scan/scan';
import type { Target } from '@/lib/targets';
import type { CompanyView } from '@/sync/view/companyView';

import { BarcodeResult } from './BarcodeResult';
import { OtherCompanyResult } from './OtherCompanyResult';
import { RESULT_PULSE_SIZE, ScanMessage } from './ScanMessage';
import { UnknownTagResult } from './UnknownTagResult';

function findInOtherCompany(views: readonly CompanyView[], companyId: string, scan: Scan) {
  for (const { company, records } of views) {
    const target = company.id !== companyId && findScannedTarget(records, scan);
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
  const [isMatchDeclined, setIsMatchDeclined] = useState(false);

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
  const isBarcode = 'barcode' in scan;
  const otherCompanyMatch = findInOtherCompany(views, companyId, scan);
  if (otherCompanyMatch && !isMatchDeclined) {
    return renderScreen(
      <OtherCompanyResult
        {...otherCompanyMatch}
        scanKind={isBarcode ? 'code' : 'tag'}
        onDecline={() => setIsMatchDeclined(true)}
        onScanAgain={onScanAgain}
      />,
    );
  }
  if (isBarcode) {
    return renderScreen(
      <BarcodeResult barcode={scan.barcode} onOpen={onOpen} onScanAgain={onScanAgain} />,
      'list',
    );
  }
  return renderScreen(<UnknownTagResult tagUid={scan.tagUid} onScanAgain={onScanAgain} />);
}
