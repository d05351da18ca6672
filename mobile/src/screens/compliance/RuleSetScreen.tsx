import { useTranslation } from 'react-i18next';

import { RuleCard } from '@/components/compliance/RuleCard';
import { RuleSetSummary } from '@/components/compliance/RuleSetSummary';
import { RuleSetUpdateNotice } from '@/components/compliance/RuleSetUpdateNotice';
import { Header, Row, RowGroup, Screen, SectionLabel, Text } from '@/components/ui';
import { useRuleSet } from '@/hooks/compliance/useRuleSet';
import { useRefresh } from '@/hooks/data';
import { BUILT_IN_CATEGORIES, getCategoryName } from '@/lib/categories';
import { findProductStandard } from '@/lib/compliance/ruleSets';

export function RuleSetScreen() {
  const { t } = useTranslation('compliance');
  const { t: translateCatalog } = useTranslation('catalog');
  const { refresh } = useRefresh();
  const ruleSet = useRuleSet();
  const standardRows = BUILT_IN_CATEGORIES.flatMap(({ key }) => {
    const standard = findProductStandard(ruleSet, key);
    return standard ? (
      <Row key={key} title={getCategoryName(translateCatalog, key)} value={standard} />
    ) : (
      []
    );
  });
  return (
    <Screen
      header={<Header title={t('ruleSet.title')} helpTopic="compliance" />}
      onRefresh={refresh}
    >
      <RuleSetSummary ruleSet={ruleSet} />
      <RuleSetUpdateNotice />
      <Text variant="caption">{t('ruleSet.disclaimer')}</Text>
      <SectionLabel label={t('ruleSet.rules')} />
      {ruleSet.rules.map((rule, index) => (
        <RuleCard key={index} rule={rule} />
      ))}
      {standardRows.length > 0 && (
        <>
          <SectionLabel label={t('ruleSet.productStandards')} />
          <RowGroup>{standardRows}</RowGroup>
        </>
      )}
    </Screen>
  );
}
