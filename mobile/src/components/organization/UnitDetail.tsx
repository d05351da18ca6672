import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { TargetRow } from '@/components/equipment/TargetRow';
import { FailedChangeNotices } from '@/components/sync/FailedChangeNotices';
import {
  ActionBar,
  Button,
  Header,
  MenuButton,
  RowGroup,
  Screen,
  SectionLabel,
  useActionMenu,
} from '@/components/ui';
import { useCompanyRecords, useRefresh, useRole } from '@/hooks/data';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { useUnitActions } from '@/hooks/organization/useUnitActions';
import { buildUnitOverview } from '@/lib/organization/unitOverview';
import { canEditUnits } from '@/lib/permissions';
import type { Target } from '@/lib/targets';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { IncrementalRows } from './IncrementalRows';
import { UnitLink } from './UnitLink';
import { UnitManagers } from './UnitManagers';
import { UnitSummary } from './UnitSummary';

function TargetSection({ label, targets }: { label: string; targets: readonly Target[] }) {
  if (targets.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      <IncrementalRows
        values={targets}
        renderRows={(visibleTargets) =>
          visibleTargets.map((target) => <TargetRow key={target.record.id} target={target} />)
        }
      />
    </>
  );
}

export function UnitDetail({ unit }: { unit: Unit }) {
  const { t } = useTranslation(['organization', 'catalog']);
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const role = useRole();
  const statusWindow = useStatusWindow();
  const { refresh } = useRefresh();
  const showMenu = useActionMenu();
  const { listAddActions, listEditActions } = useUnitActions();
  const overview = useMemo(
    () => buildUnitOverview(records, unit.id, statusWindow),
    [records, unit.id, statusWindow],
  );

  const menuButton = canEditUnits(role) && (
    <MenuButton
      onPress={() =>
        showMenu({ title: unit.name, actions: listEditActions(unit, navigation.goBack) })
      }
    />
  );

  const inspectButton = overview.itemCount > 0 && (
    <Button
      variant="secondary"
      label={t('actions.inspect')}
      onPress={() => navigation.navigate('BatchSetup', { unitId: unit.id })}
    />
  );

  return (
    <Screen
      header={
        <Header label={t(`catalog:unitKind.${unit.kind}`)} title={unit.name} actions={menuButton} />
      }
      footer={
        <ActionBar secondary={inspectButton}>
          <Button
            label={t('actions.addToUnit')}
            icon="add"
            onPress={() => showMenu({ title: unit.name, actions: listAddActions(unit) })}
          />
        </ActionBar>
      }
      onRefresh={refresh}
    >
      <FailedChangeNotices recordId={unit.id} />
      <UnitSummary unit={unit} overview={overview} />
      <UnitManagers unitId={unit.id} />
      {overview.childUnits.length > 0 && (
        <>
          <SectionLabel label={t('detail.subUnits')} />
          <IncrementalRows
            values={overview.childUnits}
            renderRows={(childUnits) => (
              <RowGroup>
                {childUnits.map((child) => (
                  <UnitLink
                    key={child.id}
                    unit={child}
                    counts={overview.countsByUnit.get(child.id)}
                    hasChevron
                  />
                ))}
              </RowGroup>
            )}
          />
        </>
      )}
      <TargetSection label={t('detail.fallSystems')} targets={overview.fallSystems} />
      <TargetSection label={t('detail.kits')} targets={overview.kits} />
    </Screen>
  );
}
