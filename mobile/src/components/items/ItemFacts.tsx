import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { FactsCard } from '@/components/equipment/FactsCard';
import { SectionLabel } from '@/components/ui';
import { useDeferredRecords } from '@/hooks/equipment/useDeferredRecords';
import { useFormats } from '@/i18n/useFormats';
import { listItemFacts } from '@/lib/items/itemFacts';

export function ItemFacts({ item }: { item: Item }) {
  const { t } = useTranslation(['items', 'catalog']);
  const formats = useFormats();
  const records = useDeferredRecords();
  if (!records) return null;
  return (
    <>
      <SectionLabel label={t('detail.facts')} />
      <FactsCard
        facts={listItemFacts(t, formats, records, item)}
        note={item.notes ? { label: t('fields.notes'), value: item.notes } : undefined}
      />
    </>
  );
}
