import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ComplianceSummaryCard } from '@/components/compliance/ComplianceSummaryCard';
import { FindingRows } from '@/components/compliance/FindingRows';
import { RuleSetUpdateNotice } from '@/components/compliance/RuleSetUpdateNotice';
import { UnitShareRow } from '@/components/compliance/UnitShareRow';
import { RoleGate } from '@/components/feedback/RoleGate';
import { EmptyState, Header, List, Row, RowGroup, Screen, SectionLabel } from '@/components/ui';
import { useComplianceScope } from '@/hooks/compliance/useRuleSet';
import { useCompany, useCompanyView, useRefresh } from '@/hooks/data';
import { useLanguage } from '@/i18n/useLanguage';
import { buildComplianceOverview } from '@/lib/compliance/overview';
import { getRuleSetLabel } from '@/lib/compliance/ruleSets';
import { canReadCompliance } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

export function ComplianceScreen({ route, navigation }: RootScreenProps<'Compliance'>) {
  const { t } = useTranslation('compliance');
  const language = useLanguage();
  const company = useCompany();
  const { refresh } = useRefresh();
  const branchUnitId = useCompanyView((view) => view.scope.unitId);
  const unitId = route.params?.unitId ?? branchUnitId ?? undefined;
  const scope = useComplianceScope(unitId);
  const overview = useMemo(() => buildComplianceOverview(scope), [scope]);
  const unit = scope.records.units.get(unitId);
  const isUnitGone = unitId !== undefined && !unit;
  const hasEquipment = overview.totalCount > 0;

  const listHeader = (
    <>
      {hasEquipment && <ComplianceSummaryCard share={overview} />}
      <RuleSetUpdateNotice />
      <RowGroup>
        <Row
          icon="shield-checkmark-outline"
          title={t('ruleSet.title')}
          subtitle={getRuleSetLabel(scope.ruleSet, language)}
          onPress={() => navigation.navigate('RuleSet')}
        />
      </RowGroup>
      {hasEquipment && (
        <>
          <SectionLabel label={t('overview.findings')} />
          <FindingRows counts={overview.findingCounts} unitId={unitId} />
        </>
      )}
      {overview.unitShares.length > 0 && <SectionLabel label={t('overview.byUnit')} />}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="shield-checkmark-outline"
      helpTopic="compliance"
      title={t('overview.empty.title')}
      message={t('overview.empty.message')}
      action={{
        label: t('overview.empty.action'),
        icon: 'arrow-forward',
        onPress: () => navigation.popTo('Tabs', { screen: 'Equipment' }),
      }}
    />
  );

  return (
    <RoleGate title={t('title')} isAllowed={canReadCompliance}>
      {!isUnitGone && (
        <Screen
          layout="list"
          header={
            <Header label={unit?.name ?? company.name} title={t('title')} helpTopic="compliance" />
          }
        >
          <List
            items={overview.unitShares}
            getKey={(share) => share.unit.id}
            renderItem={(share) => (
              <UnitShareRow
                share={share}
                onPress={() => navigation.push('Compliance', { unitId: share.unit.id })}
              />
            )}
            header={listHeader}
            visibleRowCount={1}
            emptyState={!hasEquipment && emptyState}
            onRefresh={refresh}
          />
        </Screen>
      )}
    </RoleGate>
  );
}
