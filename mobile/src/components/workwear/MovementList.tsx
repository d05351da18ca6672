import { useTranslation } from 'react-i18next';

import type { WorkwearStock } from '@/api/types';
import { FailedChangeNotices } from '@/components/sync/FailedChangeNotices';
import { List, ListSkeleton, Notice, SectionLabel, Spinner, Text } from '@/components/ui';
import { useErrorMessage, useRefresh, useSyncStatus } from '@/hooks/data';
import { useStockMovements } from '@/hooks/workwear/useStockMovements';

import { MovementRow } from './MovementRow';
import { StockSummaryCard } from './StockSummaryCard';

export function MovementList({ stock }: { stock: WorkwearStock }) {
  const { t } = useTranslation(['workwear', 'history', 'common']);
  const getErrorMessage = useErrorMessage();
  const { refresh } = useRefresh();
  const { isOffline } = useSyncStatus();
  const { movements, isLoaded, isLoadingMore, error, loadMore, retry } = useStockMovements(
    stock.id,
  );

  function renderFooter() {
    if (isOffline) return <Notice icon="cloud-offline-outline" message={t('history:offline')} />;
    if (!isLoaded && !error) return <ListSkeleton rowCount={3} />;
    if (!error) return isLoadingMore && <Spinner />;
    return (
      <Notice
        tone="warning"
        title={t('history:loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common:actions.retry'), onPress: retry }}
      />
    );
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
