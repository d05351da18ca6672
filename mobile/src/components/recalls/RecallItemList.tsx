import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { TargetRow } from '@/components/equipment/TargetRow';
import { SectionList } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { sortRecalledItems, type RecallItems } from '@/lib/recalls/recallSummary';
import { getUnitLabel } from '@/lib/unitTree';

const SECTION_COLORS = {
  unchecked: 'warning',
  affected: 'danger',
  quarantined: 'danger',
  cleared: 'secondary',
} as const;

type SectionKey = keyof RecallItems | 'affected';

const SECTION_KEYS: readonly SectionKey[] = ['affected', 'unchecked', 'quarantined', 'cleared'];

interface RecallItemListProps {
  groups: Partial<Record<SectionKey, Item[]>>;
  header: ReactNode;
  emptyState: ReactNode;
  /** Omitted for rows that are not pressable. */
  onPressItem?: (item: Item) => void;
  onRefresh?: () => Promise<unknown>;
}

/** The items of a recall in sections, each with its holder or else its unit. */
export function RecallItemList({ groups, onPressItem, ...listProps }: RecallItemListProps) {
  const { t } = useTranslation('safety');
  const records = useCompanyRecords();
  const uncheckedIds = useMemo(() => new Set(groups.unchecked?.map(({ id }) => id)), [groups]);
  const sections = useMemo(
    () =>
      SECTION_KEYS.map((key) => {
        const items = sortRecalledItems(groups[key] ?? []);
        const label = joinDetails(t(`recall.sections.${key}`), String(items.length));
        return { key, label, color: SECTION_COLORS[key], items };
      }),
    [groups, t],
  );

  function renderItem(item: Item) {
    const holder = records.workers.get(item.holderWorkerId);
    const location = holder
      ? t('recall.heldBy', { name: holder.fullName })
      : getUnitLabel(records, item.unitId);
    return (
      <TargetRow
        target={{ targetType: 'item', record: item }}
        subtitle={joinDetails(item.serial, location)}
        warning={uncheckedIds.has(item.id) ? t('recall.check.label') : undefined}
        onPress={onPressItem ? () => onPressItem(item) : null}
      />
    );
  }

  return (
    <SectionList
      sections={sections}
      getKey={(item) => item.id}
      renderItem={renderItem}
      {...listProps}
    />
  );
}
