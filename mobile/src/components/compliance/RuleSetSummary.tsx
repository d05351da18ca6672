import { useTranslation } from 'react-i18next';

import type { RuleSet } from '@/api/types';
import { Notice, SummaryCard, SummaryFacts, Text } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { useLanguage } from '@/i18n/useLanguage';
import { isGeneralRuleSet } from '@/lib/compliance/ruleSets';

export function RuleSetSummary({ ruleSet }: { ruleSet: RuleSet }) {
  const { t } = useTranslation('compliance');
  const { formatDate } = useFormats();
  const language = useLanguage();
  return (
    <>
      <SummaryCard>
        <Text variant="display">{ruleSet.name[language]}</Text>
        <Text variant="secondary">{ruleSet.summary[language]}</Text>
        <SummaryFacts
          facts={[
            { label: t('ruleSet.version'), value: String(ruleSet.version) },
            { label: t('ruleSet.reviewedOn'), value: formatDate(ruleSet.reviewedOn) },
          ]}
        />
      </SummaryCard>
      {isGeneralRuleSet(ruleSet) && (
        <Notice
          tone="warning"
          title={t('ruleSet.general.title')}
          message={t('ruleSet.general.message')}
        />
      )}
    </>
  );
}
