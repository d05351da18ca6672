import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkwearIssue } from '@/api/types';
import { HandoverDraftNotices } from '@/components/handover/HandoverDraftNotices';
import { ReceiptSection } from '@/components/handover/ReceiptSection';
import { Row, RowGroup, SectionLabel } from '@/components/ui';
import { useCompanyView, useRole } from '@/hooks/data';
import { useWorkerIssues } from '@/hooks/workwear/useWorkerIssues';
import { useFormats } from '@/i18n/useFormats';
import { canReadWorkwear } from '@/lib/permissions';
import { getGarmentLabel, getOutstandingQuantity } from '@/lib/workwear';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { CloseIssueSheet } from './CloseIssueSheet';
import { RejectedWorkwearNotices } from './RejectedWorkwearNotices';

const MAX_ROW_COUNT = 6;

/** What a worker wears now, the link to their whole workwear history, and their receipts. */
export function WorkerWorkwearSection({ workerId }: { workerId: string }) {
  const { t } = useTranslation('workwear');
  const { formatDate, formatNumber } = useFormats();
  const navigation = useRootNavigation();
  const role = useRole();
  const isActive = useCompanyView((view) => view.records.workers.get(workerId)?.active);
  const { allIssues, currentIssues } = useWorkerIssues(workerId);
  const [openIssue, setOpenIssue] = useState<WorkwearIssue>();
  if (!canReadWorkwear(role)) return null;

  const hiddenCount = currentIssues.length - MAX_ROW_COUNT;
  const issueAction = {
    label: t('issue.action'),
    onPress: () => navigation.navigate('IssueWorkwear', { workerId }),
  };
  return (
    <>
      <SectionLabel label={t('title')} action={isActive ? issueAction : undefined} />
      <RejectedWorkwearNotices workerId={workerId} />
      <RowGroup>
        {currentIssues.length === 0 && <Row icon="shirt-outline" title={t('history.noneHeld')} />}
        {currentIssues.slice(0, MAX_ROW_COUNT).map((issue) => (
          <Row
            key={issue.id}
            icon="shirt-outline"
            title={getGarmentLabel(issue)}
            subtitle={t('history.since', { date: formatDate(issue.issuedOn) })}
            value={`× ${formatNumber(getOutstandingQuantity(issue))}`}
            onPress={() => setOpenIssue(issue)}
          />
        ))}
        {allIssues.length > 0 && (
          <Row
            icon="time-outline"
            title={t('history.title')}
            subtitle={hiddenCount > 0 ? t('history.moreHeld', { count: hiddenCount }) : undefined}
            value={formatNumber(allIssues.length)}
            onPress={() => navigation.navigate('WorkwearHistory', { workerId })}
          />
        )}
      </RowGroup>
      <ReceiptSection workerId={workerId} />
      <HandoverDraftNotices workerId={workerId} />
      {openIssue && <CloseIssueSheet issue={openIssue} onClose={() => setOpenIssue(undefined)} />}
    </>
  );
}
