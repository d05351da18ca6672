import { useTranslation } from 'react-i18next';

import type { RuleSet } from '@/api/types';
import { Notice, Row, RowGroup, SectionLabel } from '@/components/ui';
import { useRuleSet } from '@/hooks/compliance/useRuleSet';
import { listCategoryNames } from '@/lib/categories';
import { compareRuleSets } from '@/lib/compliance/ruleSetChanges';
import { citeRule } from '@/lib/compliance/ruleSets';

import { RuleCard } from './RuleCard';

/** How `pending` differs from the applied rule set. */
export function RuleSetChangeList({ pending }: { pending: RuleSet }) {
  const { t } = useTranslation('compliance');
  const { t: translateCatalog } = useTranslation('catalog');
  const changes = compareRuleSets(useRuleSet(), pending);
  const formatMonths = (count: number | undefined) =>
    count === undefined ? t('update.none') : t('update.months', { count });

  const rows = [
    ...changes.maxIntervals.map(({ categories, before, after }) => (
      <Row
        key={`interval/${categories.join()}`}
        icon="calendar-outline"
        title={t('update.maxInterval', { from: formatMonths(before), to: formatMonths(after) })}
        subtitle={listCategoryNames(translateCatalog, categories)}
      />
    )),
    ...changes.productStandards.map(({ categories, before, after }) => (
      <Row
        key={`standard/${categories.join()}`}
        icon="book-outline"
        title={t('update.productStandard', {
          from: before ?? t('update.none'),
          to: after ?? t('update.none'),
        })}
        subtitle={listCategoryNames(translateCatalog, categories)}
      />
    )),
    ...changes.removedRules.map((rule, index) => (
      <Row
        key={`removed/${index}`}
        icon="remove-circle-outline"
        title={t('update.removedRule', { citation: citeRule(t, rule) })}
      />
    )),
  ];
  return (
    <>
      <SectionLabel label={t('update.changes')} />
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
      {changes.revisedRules.map((rule, index) => (
        <RuleCard key={index} rule={rule} />
      ))}
      {rows.length + changes.revisedRules.length === 0 && (
        <Notice message={t('update.noChanges')} />
      )}
    </>
  );
}
