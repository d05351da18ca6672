import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InspectionRule, RuleForce } from '@/api/types';
import { Card, Divider, StatusChip, Text, type IconName } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import { listCategoryNames } from '@/lib/categories';

const FORCE_ICONS: Record<RuleForce, IconName> = {
  law: 'library-outline',
  standard: 'book-outline',
  guidance: 'bulb-outline',
};

function RuleFact({ label, value }: { label: string; value: string | undefined }) {
  if (!value) return null;
  return (
    <View accessible className="gap-0.5">
      <Text variant="label">{label}</Text>
      <Text variant="secondary" color="primary">
        {value}
      </Text>
    </View>
  );
}

export function RuleCard({ rule }: { rule: InspectionRule }) {
  const { t } = useTranslation('compliance');
  const { t: translateCatalog } = useTranslation('catalog');
  const language = useLanguage();
  const { source, edition, force, maxIntervalMonths, defaultIntervalMonths } = rule;
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="bodyStrong">{source}</Text>
          {!!edition && <Text variant="secondary">{t('rule.edition', { edition })}</Text>}
        </View>
        <StatusChip label={t(`force.${force}`)} icon={FORCE_ICONS[force]} tone="neutral" />
      </View>
      {maxIntervalMonths !== null && (
        <View>
          <Text variant="heading">{t('rule.maximum', { count: maxIntervalMonths })}</Text>
          {defaultIntervalMonths !== null && (
            <Text variant="secondary">{t('rule.default', { count: defaultIntervalMonths })}</Text>
          )}
        </View>
      )}
      {rule.note && <Text variant="secondary">{rule.note[language]}</Text>}
      <Divider />
      <RuleFact label={t('rule.inspector')} value={rule.inspector?.[language]} />
      <RuleFact
        label={t('rule.categories')}
        value={listCategoryNames(translateCatalog, rule.categories)}
      />
    </Card>
  );
}
