import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useOpenTarget } from '@/hooks/equipment/useOpenTarget';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { useFormats } from '@/i18n/useFormats';
import type { ParentTarget } from '@/lib/equipment/parts';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import { summarizeTargetStatus } from '@/lib/status';

/** Names the part that makes a kit or system due. `TargetWarnings` covers the worse states. */
export function DuePartNotice({ parent }: { parent: ParentTarget }) {
  const { t } = useTranslation('deadlines');
  const { formatRelativeDay } = useFormats();
  const openTarget = useOpenTarget();
  const { status, cause } = summarizeTargetStatus(useCompanyRecords(), parent, useStatusWindow());
  if (status !== 'due' || cause?.targetType !== 'item') return null;
  const { id, nextDueOn, expiresOn } = cause.record;
  return (
    <Notice
      tone="warning"
      icon="time"
      title={t(nextDueOn === expiresOn ? 'duePart.expiry' : 'duePart.inspection', {
        name: getTargetShortLabel(cause),
        when: formatRelativeDay(nextDueOn),
      })}
      onPress={() => openTarget('item', id)}
    />
  );
}
