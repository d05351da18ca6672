import { useTranslation } from 'react-i18next';

import { Button, ListSkeleton } from '@/components/ui';
import { useRefresh, useSyncStatus } from '@/hooks/data';

import { CountTiles } from './CountTiles';
import { PromptCard } from './PromptCard';

/** Home until the company's records have arrived on this phone. */
export function FirstPullSection() {
  const { t } = useTranslation(['home', 'common']);
  const { errorCode, isOffline } = useSyncStatus();
  const { refresh, isRefreshing } = useRefresh();
  const hasFailed = isOffline || errorCode !== undefined;
  return (
    <>
      <PromptCard
        title={t(hasFailed ? 'firstPull.failedTitle' : 'firstPull.title')}
        message={t('firstPull.message')}
      >
        {hasFailed && (
          <Button
            label={t('common:actions.retry')}
            icon="refresh"
            isLoading={isRefreshing}
            onPress={refresh}
          />
        )}
      </PromptCard>
      <CountTiles counts={undefined} showsOverdue />
      {!hasFailed && <ListSkeleton rowCount={2} />}
    </>
  );
}
