import { useTranslation } from 'react-i18next';

import type { WorkwearStock } from '@/api/types';
import { IncompleteHistoryNotice } from '@/components/history/IncompleteHistoryNotice';
import { FailedChangeNotices } from '@/components/sync/FailedChangeNotices';
import { List, ListSkeleton, SectionLabel, Spinner, Text } from '@/components/ui';
import { useRefresh, useSyncStatus } from '@/hooks/data';
import { useStockMovements } from '@/hooks/workwear/useStockMovements';

import { MovementRow } from './MovementRow';
import { StockSummaryCard } from './StockSummaryCard';

export function MovementList({ stock }: { stock: WorkwearStock }) {
  const { t } = useTranslation('workwear');
  const { refresh } = useRefresh();
  const { isOffline } = useSyncStatus();
  const { movements, isLoaded, isLoadingMore, error, loadMore, retry } = useStockMovements(
    stock.id,
  );

  function renderFooter() {
    if (isOffline || error) return <IncompleteHistoryNotice error={error} onRetry={retry} />;
    if (!isLoaded) return <ListSkeleton rowCount={3} />;
    return isLoadingMore && <Spinner />;
  }

  return (
    <List
      items={movements}
      getKey={(movement) => movement.id}
      renderItem={(movement) => <MovementRow movement={movement} />}
      header={
        <>
          <StockSummaryCard stock={stock} />
          <FailedChangeNotices recordId={stock.id} />
          <SectionLabel label={t('detail.movements')} />
        </>
      }
      emptyState={isLoaded && <Text variant="secondary">{t('detail.noMovements')}</Text>}
      footer={renderFooter()}
      onRefresh={refresh}
      onEndReached={loadMore}
    />
  );
}
