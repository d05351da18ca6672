import { useTranslation } from 'react-i18next';

import type { RuleSet } from '@/api/types';
import { Notice } from '@/components/ui';
import { useAffectedTargets } from '@/hooks/compliance/useAffectedTargets';
import { usePendingRuleSet } from '@/hooks/compliance/useRuleSet';
import { useCompanyView } from '@/hooks/data';
import { useLanguage } from '@/i18n/useLanguage';
import { getRuleSetLabel } from '@/lib/compliance/ruleSets';
import { canReadCompliance } from '@/lib/permissions';
import { useRootNavigation } from '@/navigation/useRootNavigation';

function PendingNotice({ pending }: { pending: RuleSet }) {
  const { t } = useTranslation('compliance');
  const language = useLanguage();
  const navigation = useRootNavigation();
  const count = useAffectedTargets(pending).length;
  return (
    <Notice
      tone={count > 0 ? 'warning' : 'neutral'}
      icon="shield-half-outline"
      title={t('update.notice', { ruleSet: getRuleSetLabel(pending, language) })}
      message={count > 0 ? t('update.affectedCount', { count }) : t('update.noneAffected')}
      onPress={() => navigation.navigate('RuleSetUpdate')}
    />
  );
}

/** Shows to admins and managers until a newer rule set is applied. */
export function RuleSetUpdateNotice() {
  const pending = usePendingRuleSet();
  const isShown = useCompanyView(
    ({ status, scope }) => status === 'ready' && canReadCompliance(scope.role),
  );
  return pending && isShown ? <PendingNotice pending={pending} /> : null;
}
