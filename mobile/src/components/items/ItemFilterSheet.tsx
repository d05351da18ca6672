import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemType } from '@/api/types';
import { UnitSelectSheet } from '@/components/equipment/UnitSelectSheet';
import { ActionBar, Button, Field, FilterChips, PickerControl, Sheet } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { ITEM_TYPES } from '@/lib/items/itemForm';
import type { ItemFilters } from '@/lib/items/itemList';
import { getUnitLabel } from '@/lib/unitTree';

const DUE_WINDOW_DAYS = [7, 30, 60, 90];

interface ItemFilterSheetProps {
  filters: ItemFilters;
  matchCount: number;
  onChange: (filters: ItemFilters) => void;
  onClose: () => void;
}

/** Mounting opens it. Each choice applies at once, and the button shows how many items are left. */
export function ItemFilterSheet({ filters, matchCount, onChange, onClose }: ItemFilterSheetProps) {
  const { t } = useTranslation(['items', 'common', 'catalog']);
  const unitName = useCompanyView((view) => getUnitLabel(view.records, filters.unitId));
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  return (
    <Sheet
      isOpen
      title={t('common:actions.filter')}
      onClose={onClose}
      footer={
        <ActionBar
          secondary={
            <Button
              variant="secondary"
              label={t('common:actions.clear')}
              onPress={() => onChange({})}
            />
          }
        >
          <Button
            icon="arrow-forward"
            label={t('filters.show', { count: matchCount })}
            onPress={onClose}
          />
        </ActionBar>
      }
    >
      <Field label={t('fields.type')}>
        <FilterChips<ItemType | null>
          layout="wrap"
          accessibilityLabel={t('fields.type')}
          options={[
            { value: null, label: t('filters.anyType') },
            ...ITEM_TYPES.map((type) => ({ value: type, label: t(`catalog:itemType.${type}`) })),
          ]}
          value={filters.type ?? null}
          onChange={(type) => onChange({ ...filters, type: type ?? undefined })}
        />
      </Field>
      <Field label={t('filters.dueWithin')} hint={t('filters.dueHint')}>
        <FilterChips<number | null>
          layout="wrap"
          accessibilityLabel={t('filters.dueWithin')}
          options={[
            { value: null, label: t('filters.anyTime') },
            ...DUE_WINDOW_DAYS.map((count) => ({ value: count, label: t('dayCount', { count }) })),
          ]}
          value={filters.dueWithinDays ?? null}
          onChange={(days) => onChange({ ...filters, dueWithinDays: days ?? undefined })}
        />
      </Field>
      <Field label={t('fields.unitId')} hint={t('filters.unitHint')}>
        <PickerControl
          label={t('fields.unitId')}
          valueText={unitName}
          placeholder={t('filters.anyUnit')}
          onPress={() => setIsUnitSheetOpen(true)}
          onClear={() => onChange({ ...filters, unitId: undefined })}
        />
      </Field>
      <UnitSelectSheet
        isOpen={isUnitSheetOpen}
        title={t('fields.unitId')}
        value={filters.unitId ?? null}
        onSelect={(unitId) => onChange({ ...filters, unitId })}
        onClose={() => setIsUnitSheetOpen(false)}
      />
    </Sheet>
  );
}
