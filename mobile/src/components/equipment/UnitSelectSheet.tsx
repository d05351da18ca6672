import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { EmptyState, SelectSheet } from '@/components/ui';
import { useCompanyRecords, useRole } from '@/hooks/data';
import { canEditUnits } from '@/lib/permissions';
import { flattenUnitTree, getUnitPath } from '@/lib/unitTree';

interface UnitSelectSheetProps {
  isOpen: boolean;
  title: string;
  value: string | null;
  /** Followed by `onClose`. */
  onSelect: (unitId: string) => void;
  onClose: () => void;
  isUnitDisabled?: (unit: Unit) => boolean;
}

/** Lists the units in tree order, each with the names of the units above it. */
export function UnitSelectSheet(props: UnitSelectSheetProps) {
  return props.isOpen && <OpenUnitSelectSheet {...props} />;
}

function OpenUnitSelectSheet({ isUnitDisabled, ...sheetProps }: UnitSelectSheetProps) {
  const { t } = useTranslation(['items', 'catalog']);
  const records = useCompanyRecords();
  const role = useRole();
  const options = useMemo(
    () =>
      flattenUnitTree(records).map(({ unit }) => {
        const ancestors = getUnitPath(records, unit.id).slice(0, -1);
        return {
          value: unit.id,
          label: unit.name,
          description:
            ancestors.map(({ name }) => name).join(' › ') || t(`catalog:unitKind.${unit.kind}`),
          disabled: isUnitDisabled?.(unit),
        };
      }),
    [records, isUnitDisabled, t],
  );
  return (
    <SelectSheet
      {...sheetProps}
      options={options}
      emptyState={
        <EmptyState
          icon="business-outline"
          title={t('unit.emptyTitle')}
          message={t(canEditUnits(role) ? 'unit.emptyMessage' : 'unit.emptyAskAdmin')}
        />
      }
    />
  );
}
