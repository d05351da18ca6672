import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStatusChip } from '@/components/status/useStatusChip';
import { ListRow } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useOpenTarget } from '@/hooks/equipment/useOpenTarget';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { useFormats } from '@/i18n/useFormats';
import { getStatusDetail, getTargetName, getTargetSubtitle } from '@/lib/equipment/targetDisplay';
import { summarizeTargetStatus, type StatusWindow } from '@/lib/status';
import type { Target } from '@/lib/targets';

import { TargetThumbnail } from './TargetThumbnail';

interface TargetRowProps {
  target: Target;
  /** Defaults to opening the record. Null makes the row static, so that `trailing` can be a button. */
  onPress?: (() => void) | null;
  onLongPress?: () => void;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  trailing?: ReactNode;
  subtitle?: string;
  /** Puts the status at the right, without its detail. */
  isCompact?: boolean;
  /** Defaults to the user's reminder window. */
  statusWindow?: StatusWindow;
}

/** An item, kit or fall system in a list, with its current status. */
export function TargetRow({
  target,
  onPress,
  subtitle,
  isCompact = false,
  statusWindow,
  ...rowProps
}: TargetRowProps) {
  const { t } = useTranslation('items');
  const formats = useFormats();
  const records = useCompanyRecords();
  const userWindow = useStatusWindow();
  const getStatusChip = useStatusChip();
  const openTarget = useOpenTarget();
  const summary = summarizeTargetStatus(records, target, statusWindow ?? userWindow);
  const openRecord = () => openTarget(target.targetType, target.record.id);
  return (
    <ListRow
      title={getTargetName(target)}
      subtitle={subtitle ?? getTargetSubtitle(t, records, target)}
      leading={<TargetThumbnail target={target} />}
      status={getStatusChip(summary.label)}
      statusDetail={isCompact ? undefined : getStatusDetail(t, formats, target, summary)}
      statusPosition={isCompact ? 'trailing' : 'below'}
      onPress={onPress === null ? undefined : (onPress ?? openRecord)}
      {...rowProps}
    />
  );
}
