import { useTranslation } from 'react-i18next';

import { TargetRow } from '@/components/equipment/TargetRow';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import type { HoldableTarget } from '@/lib/workers/assignable';

interface HeldEquipmentRowProps {
  target: HoldableTarget;
  /** Defaults to opening the record; null makes the row static. */
  onPress?: (() => void) | null;
  isSelected?: boolean;
}

/** A `TargetRow` that leaves out the holder's name, for a list of one worker's equipment. */
export function HeldEquipmentRow(props: HeldEquipmentRowProps) {
  const { t } = useTranslation('workers');
  const { targetType, record } = props.target;
  const subtitle =
    targetType === 'item'
      ? joinDetails(record.serial, record.manufacturer)
      : joinDetails(record.code, t('kitOf', { count: record.memberIds.length }));
  return <TargetRow {...props} subtitle={subtitle} />;
}
