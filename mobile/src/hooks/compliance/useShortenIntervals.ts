import { useTranslation } from 'react-i18next';

import type { RuleSet } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { useConfirm, useToast } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { getCategoryInterval, type EquipmentTarget } from '@/lib/compliance/findings';
import { findExceededRule } from '@/lib/compliance/ruleSets';
import type { MutationInput } from '@/sync/enqueue';

import { useRuleSet } from './useRuleSet';

/** Each record is one outbox entry, so one press is bounded. */
const MAX_TARGET_COUNT = 500;

function buildMutations(ruleSet: RuleSet, targets: readonly EquipmentTarget[]): MutationInput[] {
  return targets.flatMap((target): MutationInput[] => {
    const rule = findExceededRule(ruleSet, getCategoryInterval(target));
    if (!rule) return [];
    const { id: recordId, version: baseVersion } = target.record;
    const payload = { intervalMonths: rule.maxIntervalMonths };
    return [{ type: `${target.targetType}.update`, recordId, baseVersion, payload }];
  });
}

/** Sets the interval of the first `count` of `targets` to the maximum of its rule, after asking. */
export function useShortenIntervals(targets: readonly EquipmentTarget[]) {
  const { t } = useTranslation('compliance');
  const ruleSet = useRuleSet();
  const enqueue = useEnqueue();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction, isRunning, errorMessage } = useAction();
  const count = Math.min(targets.length, MAX_TARGET_COUNT);

  async function shortenIntervals(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('shorten.title', { count }),
      message: t('shorten.message'),
      confirmLabel: t('shorten.confirm'),
    });
    if (!isConfirmed) return;
    await enqueue(buildMutations(ruleSet, targets.slice(0, count)));
    showToast(t('shorten.done', { count }));
  }

  return { count, shortenIntervals: () => runAction(shortenIntervals), isRunning, errorMessage };
}
