import { useTranslation } from 'react-i18next';

import type { RuleSet } from '@/api/types';
import { ApplyRuleSetBar } from '@/components/compliance/ApplyRuleSetBar';
import { RuleSetChangeList } from '@/components/compliance/RuleSetChangeList';
import { RuleSetSummary } from '@/components/compliance/RuleSetSummary';
import { TargetRow } from '@/components/equipment/TargetRow';
import { RoleGate } from '@/components/feedback/RoleGate';
import { EmptyState, Header, List, Notice, Screen, SectionLabel } from '@/components/ui';
import { useAffectedTargets } from '@/hooks/compliance/useAffectedTargets';
import { usePendingRuleSet } from '@/hooks/compliance/useRuleSet';
import { useRole } from '@/hooks/data';
import { countHolders } from '@/lib/compliance/ruleSetChanges';
import { canEditCompany, canReadCompliance } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

function UpdateReview({
  pending,
  onApplied,
}: {
  pending: RuleSet;
  onApplied(isAnyAffected: boolean): void;
}) {
  const { t } = useTranslation('compliance');
  const canApply = canEditCompany(useRole());
  const targets = useAffectedTargets(pending);
  const holderCount = countHolders(targets);
  const isAnyAffected = targets.length > 0;
  return (
    <Screen
      layout="list"
      header={<Header title={t('update.title')} />}
      footer={
        canApply && <ApplyRuleSetBar ruleSet={pending} onApplied={() => onApplied(isAnyAffected)} />
      }
    >
      <List
        items={targets}
        getKey={({ record }) => record.id}
        renderItem={(target) => <TargetRow target={target} />}
        header={
          <>
            <RuleSetSummary ruleSet={pending} />
            {!canApply && <Notice message={t('update.adminOnly')} />}
            <RuleSetChangeList pending={pending} />
            <SectionLabel label={t('update.affected')} />
            {isAnyAffected && (
              <Notice
                tone="warning"
                title={t('update.affectedCount', { count: targets.length })}
                message={
                  holderCount > 0 ? t('update.holderCount', { count: holderCount }) : undefined
                }
              />
            )}
          </>
        }
        emptyState={<Notice tone="success" message={t('update.noneAffected')} />}
      />
    </Screen>
  );
}

export function RuleSetUpdateScreen({ navigation }: RootScreenProps<'RuleSetUpdate'>) {
  const { t } = useTranslation('compliance');
  const pending = usePendingRuleSet();

  function leaveReview(isAnyAffected: boolean): void {
    if (!navigation.isFocused()) return;
    if (isAnyAffected) navigation.replace('ComplianceFinding', { kind: 'longInterval' });
    else navigation.goBack();
  }

  return (
    <RoleGate title={t('update.title')} isAllowed={canReadCompliance}>
      {pending ? (
        <UpdateReview pending={pending} onApplied={leaveReview} />
      ) : (
        <Screen header={<Header title={t('update.title')} />}>
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={t('update.current.title')}
            message={t('update.current.message')}
          />
        </Screen>
      )}
    </RoleGate>
  );
}
