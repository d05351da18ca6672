import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useStatusChip } from '@/components/status/useStatusChip';
import { ListRow, type StatusChipProps } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { useOpenTarget } from '@/hooks/equipment/useOpenTarget';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { useFormats } from '@/i18n/useFormats';
import { getStatusDetail, getTargetName, getTargetSubtitle } from '@/lib/equipment/targetDisplay';
import { summarizeTargetStatus, type StatusWindow } from '@/lib/status';
import { findTargetById, type Target } from '@/lib/targets';
import type { CompanyView } from '@/sync/view/companyView';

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
  /** Replaces the status and its detail while the equipment would otherwise show as usable. */
  warning?: string;
  /** A fact that matters where the row is shown. It follows the status and never replaces it. */
  badge?: StatusChipProps;
  /** Puts the status at the right, without its detail. */
  isCompact?: boolean;
  /** Defaults to the user's reminder window. */
  statusWindow?: StatusWindow;
}

/** Compared by value, so that a change to an unrelated record does not render every row again. */
function useRowTexts(listedTarget: Target, statusWindow: StatusWindow | undefined) {
  const { t } = useTranslation('items');
  const formats = useFormats();
  const userWindow = useStatusWindow();
  return useCompanyView(
    useShallow(({ records }: CompanyView) => {
      // A deferred list can still hold the record as it was before a change.
      const target = findTargetById(records, listedTarget.record.id) ?? listedTarget;
      const summary = summarizeTargetStatus(records, target, statusWindow ?? userWindow);
      return {
        subtitle: getTargetSubtitle(t, records, target),
        statusLabel: summary.label,
        statusDetail: getStatusDetail(t, formats, target, summary),
      };
    }),
  );
}

/** An item, kit or fall system in a list, with its current status. */
export function TargetRow({
  target,
  onPress,
  subtitle,
  warning,
  isCompact = false,
  statusWindow,
  ...rowProps
}: TargetRowProps) {
  const texts = useRowTexts(target, statusWindow);
  const getStatusChip = useStatusChip();
  const openTarget = useOpenTarget();
  const openRecord = () => openTarget(target.targetType, target.record.id);
  const isUsable = texts.statusLabel === 'inService' || texts.statusLabel === 'due';
  const warningChip =
    warning && isUsable
      ? ({ label: warning, icon: 'warning', tone: 'warning' } as const)
      : undefined;
  return (
    <ListRow
      title={getTargetName(target)}
      subtitle={subtitle ?? texts.subtitle}
      leading={<TargetThumbnail target={target} />}
      status={warningChip ?? getStatusChip(texts.statusLabel)}
      statusDetail={isCompact || warningChip ? undefined : texts.statusDetail}
      statusPosition={isCompact ? 'trailing' : 'below'}
      onPress={onPress === null ? undefined : (onPress ?? openRecord)}
      {...rowProps}
    />
  );
}
