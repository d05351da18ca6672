import { useTranslation } from 'react-i18next';

import { TargetRow } from '@/components/equipment/TargetRow';
import { SectionLabel } from '@/components/ui';
import { useCompanyId, useCompanyRecords } from '@/hooks/data';
import { findTargetById, type Target } from '@/lib/targets';
import { useLastScanStore } from '@/store/lastScan.store';

export function LastScanned({ onOpen }: { onOpen: (target: Target) => void }) {
  const { t } = useTranslation('scan');
  const companyId = useCompanyId();
  const records = useCompanyRecords();
  const targetId = useLastScanStore((state) => state.targetIdByCompanyId[companyId]);
  const target = targetId && findTargetById(records, targetId);
  if (!target) return null;
  return (
    <>
      <SectionLabel label={t('lastScanned')} />
      <TargetRow target={target} isCompact onPress={() => onOpen(target)} />
    </>
  );
}
