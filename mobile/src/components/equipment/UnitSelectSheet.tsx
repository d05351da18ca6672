import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { NoUnitState } from '@/components/items/NoUnitState';
import { SelectSheet } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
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
  const { t } = useTranslation('catalog');
  const records = useCompanyRecords();
  const options = useMemo(
    () =>
      flattenUnitTree(records).map(({ unit }) => {
        const ancestors = getUnitPath(records, unit.id).slice(0, -1);
        return {
          value: unit.id,
          label: unit.name,
          description: ancestors.map(({ name }) => name).join(' › ') || t(`unitKind.${unit.kind}`),
          disabled: isUnitDisabled?.(unit),
        };
      }),
    [records, isUnitDisabled, t],
  );
  return <SelectSheet {...sheetProps} options={options} emptyState={<NoUnitState />} />;
}
