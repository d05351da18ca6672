import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { BatchEntryRow } from '@/components/batch/BatchEntryRow';
import { BatchProgressCard } from '@/components/batch/BatchProgressCard';
import { ScanProblemNotice } from '@/components/batch/ScanProblemNotice';
import { TargetRow } from '@/components/equipment/TargetRow';
import {
  ActionBar,
  Button,
  Header,
  IconButton,
  List,
  NoMatchState,
  Notice,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useBatch } from '@/hooks/batch/useBatch';
import { useBatchScanning } from '@/hooks/batch/useBatchScanning';
import { useDiscardBatch } from '@/hooks/batch/useDiscardBatch';
import { useCompanyRecords } from '@/hooks/data';
import { getScopeLabel } from '@/lib/batch/batchScope';
import { searchItems } from '@/lib/itemSearch';
import { isBlank } from '@/lib/text';
import type { RootScreenProps } from '@/navigation/types';

type BatchList = 'notFound' | 'inspected';

export function BatchScreen({ navigation }: RootScreenProps<'Batch'>) {
  const { t } = useTranslation('batch');
  const { nfcReader } = useDeviceAdapters();
  const records = useCompanyRecords();
  const batch = useBatch();
  const { reader, problem, ...scanning } = useBatchScanning(batch);
  const discardBatch = useDiscardBatch(batch);
  const [query, setQuery] = useState('');
  const [chosenList, setChosenList] = useState<BatchList>('notFound');
  const { entries, notFoundItems, scope } = batch;

  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchItems(records, deferredQuery), [records, deferredQuery]);
  const isSearching = !isBlank(query);
  const hasScope = scope.kind !== 'none';
  const list = hasScope ? chosenList : 'inspected';
  const listedItems = list === 'notFound' ? notFoundItems : entries.map(({ item }) => item);

  function renderItem(item: Item) {
    const entry = entries.find((candidate) => candidate.item.id === item.id);
    const pickItem = () => {
      setQuery('');
      void scanning.pickItem(item);
    };
    if (entry) return <BatchEntryRow entry={entry} onPress={pickItem} />;
    return <TargetRow isCompact target={{ targetType: 'item', record: item }} onPress={pickItem} />;
  }

  const overview = (
    <>
      <BatchProgressCard batch={batch} readerState={reader.state} />
      {reader.state === 'disabled' && (
        <Notice
          tone="warning"
          icon="nfc"
          title={t('reader.turnOn')}
          onPress={() => void nfcReader.openSettings()}
        />
      )}
      {hasScope && (
        <SegmentedControl
          accessibilityLabel={t('title')}
          options={[
            { value: 'notFound', label: t('list.notFound', { total: notFoundItems.length }) },
            { value: 'inspected', label: t('list.inspected', { total: entries.length }) },
          ]}
          value={list}
          onChange={setChosenList}
        />
      )}
    </>
  );

  return (
    <Screen
      layout="list"
      header={
        <>
          <Header
            leading="close"
            label={hasScope ? getScopeLabel(t, records, scope) : undefined}
            title={t('title')}
            actions={
              <IconButton
                icon="trash-outline"
                accessibilityLabel={t('discard.action')}
                onPress={discardBatch}
              />
            }
          />
          {problem && (
            <ScanProblemNotice
              problem={problem}
              onOpenItem={scanning.openItem}
              onRegister={scanning.registerItem}
              onDismiss={scanning.dismissProblem}
            />
          )}
          <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
        </>
      }
      footer={
        <ActionBar
          secondary={
            reader.state === 'idle' && (
              <Button variant="secondary" label={t('reader.start')} onPress={reader.start} />
            )
          }
        >
          <Button
            label={t('reviewAndSign')}
            icon="arrow-forward"
            disabled={entries.length === 0}
            onPress={() => navigation.navigate('BatchReview')}
          />
        </ActionBar>
      }
    >
      <List
        items={isSearching ? matches : listedItems}
        getKey={({ id }) => id}
        renderItem={renderItem}
        header={!isSearching && overview}
        emptyState={
          isSearching ? (
            <NoMatchState onReset={() => setQuery('')} />
          ) : (
            <Text variant="secondary" className="px-4 py-8 text-center">
              {t(`list.empty.${list}`)}
            </Text>
          )
        }
      />
    </Screen>
  );
}
