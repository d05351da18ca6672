import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { MissingTargetScreen } from '@/components/equipment/MissingTargetScreen';
import { TargetSummaryCard } from '@/components/equipment/TargetSummaryCard';
import { TargetWarnings } from '@/components/equipment/TargetWarnings';
import { HistorySection } from '@/components/history/HistorySection';
import { ItemActionBar } from '@/components/items/ItemActionBar';
import { ItemFacts } from '@/components/items/ItemFacts';
import { ItemLinks } from '@/components/items/ItemLinks';
import { RecallCheckNotices } from '@/components/recalls/RecallCheckNotices';
import { FailedChangeNotices } from '@/components/sync/FailedChangeNotices';
import { Deferred, Header, MenuButton, Screen } from '@/components/ui';
import { GarmentCareCard } from '@/components/workwear/GarmentCareCard';
import { useReadyRecord, useRefresh } from '@/hooks/data';
import { useItemMenu } from '@/hooks/items/useItemMenu';
import { getCategoryName } from '@/lib/categories';
import type { RootScreenProps } from '@/navigation/types';

function ItemDetail({ item }: { item: Item }) {
  const { t: translateCatalog } = useTranslation('catalog');
  const { refresh } = useRefresh();
  const openMenu = useItemMenu(item);
  const target = { targetType: 'item', record: item } as const;
  return (
    <Screen
      header={
        <Header
          label={getCategoryName(translateCatalog, item.category)}
          title={item.serial}
          actions={<MenuButton onPress={openMenu} />}
        />
      }
      footer={!item.retiredOn && <ItemActionBar item={item} />}
      onRefresh={refresh}
    >
      <TargetSummaryCard target={target} />
      <TargetWarnings target={target} />
      <RecallCheckNotices item={item} />
      <FailedChangeNotices recordId={item.id} />
      <ItemLinks item={item} />
      <GarmentCareCard item={item} />
      <HistorySection targetId={item.id} />
      <Deferred>
        <ItemFacts item={item} />
      </Deferred>
    </Screen>
  );
}

export function ItemDetailScreen({ route }: RootScreenProps<'ItemDetail'>) {
  const item = useReadyRecord((records) => records.items.get(route.params.itemId));
  return item ? (
    <ItemDetail key={item.id} item={item} />
  ) : (
    <MissingTargetScreen targetType="item" />
  );
}
