import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import {
  citeRule,
  findExceededRule,
  findIntervalRule,
  getDefaultInterval,
  getRuleSetLabel,
  type CategoryInterval,
} from '@/lib/compliance/ruleSets';

import { useRuleSet } from './useRuleSet';

/** What an equipment form needs of the company's rule set. */
export function useIntervalRule() {
  const { t } = useTranslation('compliance');
  const language = useLanguage();
  const ruleSet = useRuleSet();
  const confirm = useConfirm();

  return {
    getIntervalHint(category: string | null): string {
      const rule = findIntervalRule(ruleSet, category);
      return rule
        ? t('interval.hint', { count: rule.maxIntervalMonths, citation: citeRule(t, rule) })
        : t('interval.hintWithoutRule');
    },

    /** The interval after a change of category: the new default, unless the user had chosen another. */
    getIntervalForCategory(current: CategoryInterval, category: string): number | null {
      const isDefault = current.intervalMonths === getDefaultInterval(ruleSet, current.category);
      return isDefault ? getDefaultInterval(ruleSet, category) : current.intervalMonths;
    },

    /** Asks only when `chosen` is past its rule and differs from what is `stored`. */
    async confirmInterval(chosen: CategoryInterval, stored?: CategoryInterval): Promise<boolean> {
      const rule = findExceededRule(ruleSet, chosen);
      const isUnchanged =
        chosen.category === stored?.category && chosen.intervalMonths === stored.intervalMonths;
      if (!rule || isUnchanged) return true;
      return confirm({
        title: t('interval.confirm.title'),
        message: t('interval.confirm.message', {
          count: rule.maxIntervalMonths,
          citation: citeRule(t, rule),
          ruleSet: getRuleSetLabel(ruleSet, language),
        }),
        confirmLabel: t('interval.confirm.keep', { months: chosen.intervalMonths }),
        cancelLabel: t('interval.confirm.change'),
        isDestructive: true,
      });
    },
  };
}
