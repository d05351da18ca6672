import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { List, NoMatchState, useActionMenu } from '@/components/ui';
import { useCompanyView, useRefresh, useRole } from '@/hooks/data';
import { useUnitActions } from '@/hooks/organization/useUnitActions';
import { useUnitTree } from '@/hooks/organization/useUnitTree';
import { canEditUnits } from '@/lib/permissions';

import { Breadcrumbs } from './Breadcrumbs';
import { TreeRow } from './TreeRow';

export function UnitTree({ query, onReset }: { query: string; onReset: () => void }) {
  const { t } = useTranslation('catalog');
  const role = useRole();
  const { refresh } = useRefresh();
  const showMenu = useActionMenu();
  const hasAncestors = useCompanyView((view) => view.scope.ancestorUnits.length > 0);
  const { rows, countsByUnit, setExpanded } = useUnitTree(query);
  const { listAddActions, listEditActions } = useUnitActions();

  function openMenu(unit: Unit) {
    // A sub-unit that is added from the menu must be visible afterwards.
    const expandUnit = () => setExpanded(unit.id, true);
    void showMenu({
      label: t(`unitKind.${unit.kind}`),
      title: unit.name,
      actions: [...listAddActions(unit, expandUnit), ...listEditActions(unit)],
    });
  }

  return (
    <List
      items={rows}
      isSpaced={false}
      visibleRowCount={6}
      getKey={({ unit }) => unit.id}
      header={hasAncestors && <Breadcrumbs />}
      emptyState={<NoMatchState onReset={onReset} />}
      onRefresh={refresh}
      renderItem={(row) => (
        <TreeRow
          row={row}
          counts={countsByUnit.get(row.unit.id)}
          onExpandedChange={(isExpanded) => setExpanded(row.unit.id, isExpanded)}
          onOpenMenu={canEditUnits(role) ? () => openMenu(row.unit) : undefined}
        />
      )}
    />
  );
}
