import { useTranslation } from 'react-i18next';

import { SegmentBar } from '@/components/ui';
import type { StatusCounts } from '@/lib/statusCounts';

/** The share of each status among the items that are not retired. */
export function StatusShareBar({ counts }: { counts: StatusCounts }) {
  const { t } = useTranslation('home');
  return (
    <SegmentBar
      accessibilityLabel={t('summary.shares', counts)}
      segments={[
        { weight: counts.inService, color: 'success' },
        { weight: counts.due, color: 'warning' },
        { weight: counts.overdue, color: 'danger' },
        { weight: counts.outOfService, color: 'primary' },
      ]}
    />
  );
}
