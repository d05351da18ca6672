import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeRow } from '@/components/sync/ChangeRow';
import { SyncSummaryCard } from '@/components/sync/SyncSummaryCard';
import { UploadRow } from '@/components/sync/UploadRow';
import {
  ActionBar,
  Button,
  Header,
  MenuButton,
  Row,
  RowGroup,
  Screen,
  SectionList,
} from '@/components/ui';
import { useRefresh, useWaitingEntries } from '@/hooks/data';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import type { RootScreenProps } from '@/navigation/types';
import { listWaitingChanges, type WaitingChange } from '@/sync/changes/waitingChanges';
import type { Upload } from '@/sync/files/uploadQueue';
import { isFailedEntry } from '@/sync/outbox/types';

type SyncRow = WaitingChange | Upload;

/** Covers all of the user's companies, and works without any. */
export function SyncScreen({ navigation }: RootScreenProps<'Sync'>) {
  const { t } = useTranslation('sync');
  const { refresh, isRefreshing } = useRefresh();
  const { rejectedUploads, rejectedCount, openAllMenu, openUploadMenu, errorMessage } =
    useSyncActions();
  const entries = useWaitingEntries();
  const changes = useMemo(() => listWaitingChanges(entries), [entries]);

  function buildSection(key: 'failed' | 'uploads' | 'waiting', items: readonly SyncRow[]) {
    const label = joinDetails(t(`sections.${key}`), String(items.length));
    return { key, label, items, color: key === 'waiting' ? undefined : ('danger' as const) };
  }

  function renderRow(row: SyncRow) {
    if (!('entry' in row))
      return <UploadRow upload={row} onPress={(title) => openUploadMenu(row, title)} />;
    const mutationId = row.entry.mutation.id;
    return (
      <ChangeRow change={row} onPress={() => navigation.navigate('SyncChange', { mutationId })} />
    );
  }

  return (
    <Screen
      layout="list"
      header={
        <Header
          title={t('title')}
          // The one-word title leaves room for one button.
          helpTopic={rejectedCount > 1 ? undefined : 'sync'}
          actions={rejectedCount > 1 && <MenuButton onPress={openAllMenu} />}
        />
      }
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button label={t('syncNow')} icon="sync" isLoading={isRefreshing} onPress={refresh} />
        </ActionBar>
      }
    >
      <SectionList
        sections={[
          buildSection(
            'failed',
            changes.filter(({ entry }) => isFailedEntry(entry)),
          ),
          buildSection('uploads', rejectedUploads),
          buildSection(
            'waiting',
            changes.filter(({ entry }) => !isFailedEntry(entry)),
          ),
        ]}
        getKey={(row) => ('entry' in row ? row.entry.mutation.id : row.fileRef)}
        renderItem={renderRow}
        header={<SyncSummaryCard />}
        emptyState={
          <RowGroup>
            <Row
              icon="phone-portrait-outline"
              title={t('tips.offline.title')}
              subtitle={t('tips.offline.message')}
            />
            <Row
              icon="sync-outline"
              title={t('tips.automatic.title')}
              subtitle={t('tips.automatic.message')}
            />
          </RowGroup>
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
