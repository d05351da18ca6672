import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import type { Item } from '@/api/types';
import { TargetRow } from '@/components/equipment/TargetRow';
import { List, NoMatchState, SegmentedControl, Text } from '@/components/ui';
import type { Batch } from '@/hooks/batch/useBatch';
import { useCompanyRecords } from '@/hooks/data';
import { useTagBadge } from '@/hooks/scan/useTagBadge';
import type { AssessedEntry } from '@/lib/batch/batchEntries';
import { searchItems } from '@/lib/itemSearch';
import { isBlank } from '@/lib/text';

import { BatchEntryRow } from './BatchEntryRow';

interface BatchRowProps {
  item: Item;
  /** Undefined for an item that is not in the batch. */
  entry: AssessedEntry | undefined;
  isBindingTag: boolean;
  onPick: (item: Item) => void;
}

const BatchRow = memo(function BatchRow({ item, entry, isBindingTag, onPick }: BatchRowProps) {
  const getTagBadge = useTagBadge(isBindingTag);
  const badge = getTagBadge(item);
  const pickItem = () => onPick(item);
  if (entry) return <BatchEntryRow entry={entry} badge={badge} onPress={pickItem} />;
  return (
    <TargetRow
      isCompact
      target={{ targetType: 'item', record: item }}
      badge={badge}
      onPress={pickItem}
    />
  );
});

interface BatchListProps {
  batch: Batch;
  query: string;
  /** Items to choose between, listed in place of the batch's own. */
  candidates: readonly Item[] | undefined;
  /** Scrolls with the batch's own items. */
  header: ReactNode;
  /** Whether a pick binds an unknown tag to the item. */
  isBindingTag: boolean;
  onPick: (item: Item) => void;
}

/** The items that are not found yet or are in the batch, or else the matches of a search or code. */
export function BatchList({
  batch,
  query,
  candidates,
  header,
  isBindingTag,
  onPick,
}: BatchListProps) {
  const { t } = useTranslation('batch');
  const records = useCompanyRecords();
  const [chosenSegment, setChosenSegment] = useState<'notFound' | 'inspected'>('notFound');
  const { entries, notFoundItems, scope } = batch;
  const hasScope = scope.kind !== 'none';
  const segment = hasScope ? chosenSegment : 'inspected';
  const batchItems = segment === 'notFound' ? notFoundItems : entries.map(({ item }) => item);

  const matches = useMemo(() => searchItems(records, query), [records, query]);
  const choices = isBlank(query) ? candidates : matches;

  const pickItem = useLatestCallback(onPick);

  const overview = (
    <>
      {header}
      {hasScope && (
        <SegmentedControl
          accessibilityLabel={t('title')}
          options={[
            { value: 'notFound', label: t('list.notFound', { total: notFoundItems.length }) },
            { value: 'inspected', label: t('list.inspected', { total: entries.length }) },
          ]}
          value={segment}
          onChange={setChosenSegment}
        />
      )}
    </>
  );

  return (
    <List
      items={choices ?? batchItems}
      getKey={({ id }) => id}
      scrollResetKey={query}
      renderItem={(item) => (
        <BatchRow
          item={item}
          entry={entries.find((entry) => entry.item.id === item.id)}
          isBindingTag={isBindingTag}
          onPick={pickItem}
        />
      )}
      header={!choices && overview}
      emptyState={
        choices ? (
          <NoMatchState />
        ) : (
          <Text variant="secondary" className="px-4 py-8 text-center">
            {t(`list.empty.${segment}`)}
          </Text>
        )
      }
    />
  );
}
