import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FINDING_APPEARANCE } from '@/components/compliance/findingAppearance';
import { ShortenIntervalsBar } from '@/components/compliance/ShortenIntervalsBar';
import { TargetRow } from '@/components/equipment/TargetRow';
import { RoleGate } from '@/components/feedback/RoleGate';
import {
  EmptyState,
  Header,
  List,
  NoMatchState,
  Notice,
  Screen,
  SearchField,
} from '@/components/ui';
import { useComplianceScope } from '@/hooks/compliance/useRuleSet';
import { useRefresh } from '@/hooks/data';
import { listFindingTargets } from '@/lib/compliance/findings';
import { getFindingSubtitle } from '@/lib/compliance/findingText';
import { canReadCompliance } from '@/lib/permissions';
import { getTargetLabel } from '@/lib/targets';
import { filterByQuery } from '@/lib/textSearch';
import type { RootScreenProps } from '@/navigation/types';

export function ComplianceFindingScreen({ route }: RootScreenProps<'ComplianceFinding'>) {
  const { kind, unitId } = route.params;
  const { t } = useTranslation('compliance');
  const { refresh } = useRefresh();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const scope = useComplianceScope(unitId);
  const targets = useMemo(() => listFindingTargets(scope, kind), [scope, kind]);
  const matches = useMemo(
    () => filterByQuery(targets, deferredQuery, (target) => [getTargetLabel(target)]),
    [targets, deferredQuery],
  );
  const title = t(`finding.${kind}.title`);
  const isClear = targets.length === 0;

  return (
    <RoleGate kind="list" title={title} isAllowed={canReadCompliance}>
      <Screen
        layout="list"
        header={
          <>
            <Header label={scope.records.units.get(unitId)?.name ?? t('title')} title={title} />
            {!isClear && (
              <SearchField placeholder={t('list.search')} value={query} onChangeText={setQuery} />
            )}
          </>
        }
        footer={
          kind === 'longInterval' && matches.length > 0 && <ShortenIntervalsBar targets={matches} />
        }
      >
        <List
          items={matches}
          getKey={({ record }) => record.id}
          renderItem={(target) => (
            <TargetRow
              target={target}
              subtitle={getFindingSubtitle(t, scope.ruleSet, kind, target)}
            />
          )}
          header={
            matches.length > 0 && (
              <Notice {...FINDING_APPEARANCE[kind]} message={t(`finding.${kind}.advice`)} />
            )
          }
          emptyState={
            isClear ? (
              <EmptyState
                icon="checkmark-circle-outline"
                tone="success"
                title={t('list.clear.title')}
                message={t('list.clear.message')}
              />
            ) : (
              <NoMatchState onReset={() => setQuery('')} />
            )
          }
          onRefresh={refresh}
          scrollResetKey={deferredQuery}
        />
      </Screen>
    </RoleGate>
  );
}
