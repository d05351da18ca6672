import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { Card, Divider, SectionLabel, Text } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { listItemFacts } from '@/lib/items/itemFacts';

export function ItemFacts({ item }: { item: Item }) {
  const { t } = useTranslation(['items', 'catalog']);
  const formats = useFormats();
  const records = useCompanyRecords();
  return (
    <>
      <SectionLabel label={t('detail.facts')} />
      <Card>
        <View className="flex-row flex-wrap gap-y-3.5">
          {listItemFacts(t, formats, records, item).map(({ label, value }) => (
            <View key={label} accessible className="w-1/2 pr-2">
              <Text variant="caption">{label}</Text>
              <Text variant="secondaryStrong">{value}</Text>
            </View>
          ))}
        </View>
        {!!item.notes && (
          <>
            <Divider />
            <View accessible>
              <Text variant="caption">{t('fields.notes')}</Text>
              <Text variant="secondary" color="primary">
                {item.notes}
              </Text>
            </View>
          </>
        )}
      </Card>
    </>
  );
}
