import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { List, NoMatchState, useActionMenu } from '@/components/ui';
import { useCompanyView, useRefresh, useRole } from '@/hooks/data';
import { useUnitActions } from '@/hooks/organization/useUnitActions';
import { useUnitTree } from '@/hooks/organization/useUnitTree';
import { canEditUnits } from '@/lib/permissions';

import { Breadcrumbs } from './Breadcrumbs';
import { TreeRow, type OpenUnitMenu } from './TreeRow';

interface UnitTreeProps {
  query: string;
  onReset: () => void;
}

export function UnitTree(props: UnitTreeProps) {
  const { t } = useTranslation('catalog');
  const role = useRole();
  const showMenu = useActionMenu();
  const { listAddActions, listEditActions } = useUnitActions();

  function openMenu(unit: Unit, expandUnit: () => void) {
    void showMenu({
      label: t(`unitKind.${unit.kind}`),
      title: unit.name,
      actions: [...listAddActions(unit, expandUnit), ...listEditActions(unit)],
    });
  }

  return <TreeRows {...props} onOpenMenu={canEditUnits(role) ? openMenu : undefined} />;
}

/** Holds the expansions, so that a change to one keeps `onOpenMenu` and with it the other rows. */
function TreeRows({ query, onReset, onOpenMenu }: UnitTreeProps & { onOpenMenu?: OpenUnitMenu }) {
  const { refresh } = useRefresh();
  const hasAncestors = useCompanyView((view) => view.scope.ancestorUnits.length > 0);
  const { rows, countsByUnit, setExpanded } = useUnitTree(query);
  return (
    <List
      items={rows}
      isSpaced={false}
      visibleRowCount={6}
      scrollResetKey={query}
      getKey={({ unit }) => unit.id}
      header={hasAncestors && <Breadcrumbs />}
      emptyState={<NoMatchState onReset={onReset} />}
      onRefresh={refresh}
      renderItem={(row) => (
        <TreeRow
          {...row}
          counts={countsByUnit.get(row.unit.id)}
          onExpandedChange={setExpanded}
          onOpenMenu={onOpenMenu}
        />
      )}
    />
  );
}
