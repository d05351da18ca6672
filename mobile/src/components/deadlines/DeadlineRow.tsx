import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetRow } from '@/components/equipment/TargetRow';
import { useStatusChip } from '@/components/status/useStatusChip';
import { DateTile, joinLabelParts, ListRow } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { useOpenTarget } from '@/hooks/equipment/useOpenTarget';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { useFormats } from '@/i18n/useFormats';
import { isDatedDeadline, type Deadline } from '@/lib/deadlines/deadlines';
import { getDeadlineSubtitle } from '@/lib/deadlines/deadlineText';
import { getTargetName } from '@/lib/equipment/targetDisplay';
import { summarizeTargetStatus } from '@/lib/status';
import { findTargetById } from '@/lib/targets';

/** A longer status label, at the right, would squeeze the name on a narrow phone. */
const MAX_TRAILING_LABEL_LENGTH = 12;

function DatedRow({ deadline }: { deadline: Deadline }) {
  const { t } = useTranslation('deadlines');
  const formats = useFormats();
  const statusWindow = useStatusWindow();
  const getStatusChip = useStatusChip();
  const openTarget = useOpenTarget();
  const { target, dueOn } = deadline;
  const title = getTargetName(target);
  const subtitle = useCompanyView(({ records }) =>
    getDeadlineSubtitle(t, formats, records, deadline),
  );
  const statusLabel = useCompanyView(({ records }) => {
    // The calendar is deferred, so `target` can be the record as it was before a change.
    const currentTarget = findTargetById(records, target.record.id) ?? target;
    return summarizeTargetStatus(records, currentTarget, statusWindow).label;
  });
  const chip = getStatusChip(statusLabel);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<DateTile date={dueOn} />}
      status={chip}
      statusPosition={chip.label.length > MAX_TRAILING_LABEL_LENGTH ? 'below' : 'trailing'}
      accessibilityLabel={joinLabelParts(
        title,
        subtitle,
        chip.label,
        formats.formatDate(dueOn, 'long'),
      )}
      onPress={() => openTarget(target.targetType, target.record.id)}
    />
  );
}

/** Equipment that no date stopped shows why, and no date that could read as "good until". */
export const DeadlineRow = memo(function DeadlineRow({ deadline }: { deadline: Deadline }) {
  return isDatedDeadline(deadline) ? (
    <DatedRow deadline={deadline} />
  ) : (
    <TargetRow target={deadline.target} />
  );
});
