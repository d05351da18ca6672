import { useTranslation } from 'react-i18next';

import type { RuleSet } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { ActionBar, Button, useToast } from '@/components/ui';
import { useCompany, useEnqueue } from '@/hooks/data';
import { getRuleSetKey } from '@/lib/compliance/ruleSets';

export function ApplyRuleSetBar({ ruleSet, onApplied }: { ruleSet: RuleSet; onApplied(): void }) {
  const { t } = useTranslation('compliance');
  const { id: recordId, version: baseVersion } = useCompany();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const { runAction, isRunning, errorMessage } = useAction();

  async function applyRuleSet(): Promise<void> {
    const payload = { ruleSetKey: getRuleSetKey(ruleSet) };
    await enqueue({ type: 'company.update', recordId, baseVersion, payload });
    showToast(t('update.applied'));
    onApplied();
  }

  return (
    <ActionBar errorMessage={errorMessage} caption={t('update.keepsEdits')}>
      <Button
        label={t('update.apply')}
        icon="checkmark"
        isLoading={isRunning}
        onPress={() => runAction(applyRuleSet)}
      />
    </ActionBar>
  );
}
