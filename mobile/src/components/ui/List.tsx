import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { sizes } from '@/constants/tokens';

import { ListCell } from './ListCell';
import { BottomPaddingContext } from './screenContexts';
import { SectionLabel } from './SectionLabel';
import { ListSkeleton } from './Skeleton';
import type { ForegroundColor } from './surface';
import { TransitionBoundary } from './TransitionBoundary';
import { usePullToRefresh } from './usePullToRefresh';

/** FlashList would otherwise hide rows that a filter or a save inserts above the first one. */
const SCROLL_ANCHORING = { disabled: true };

/** How far beyond the visible area rows are kept ready for scrolling, in points. */
const DRAW_DISTANCE = 250;

interface ListProps<Item> {
  /** Undefined while loading, which shows a skeleton. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must not keep state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Groups rows of one layout for recycling, in a list that mixes layouts. */
  getItemType?: (item: Item) => string;
  emptyState: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Whether rows are separate cards. False stacks them without a gap. */
  isSpaced?: boolean;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  /** A change scrolls to the top, such as after a new search or filter. */
  scrollResetKey?: string;
}

/** A virtualized list for a `Screen` or `Sheet` with the `list` layout. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  getItemType,
  emptyState,
  header,
  footer,
  isSpaced = true,
  onRefresh,
  onEndReached,
  scrollResetKey,
}: ListProps<Item>) {
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop();
  }, [scrollResetKey]);
  // When a list opens or stops being empty, its visible rows are painted before the others mount.
  const drawDistance = useDeferredValue(items?.length ? DRAW_DISTANCE : 0, 0);
  // FlashList updates its layout state while it renders. After a discarded render it would draw rows
  // that `items` does not have.
  return (
    <TransitionBoundary>
      <FlashList
        ref={listRef}
        data={items}
        drawDistance={drawDistance}
        keyExtractor={getKey}
        getItemType={getItemType}
        CellRendererComponent={ListCell}
        renderItem={({ item, index }) => (
          <View className={isSpaced ? 'pb-2.5' : ''}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
        ListFooterComponent={footer ? <View className="gap-3">{footer}</View> : null}
        ListEmptyComponent={<View>{items ? emptyState : <ListSkeleton />}</View>}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={onEndReached}
        {...refreshProps}
      />
    </TransitionBoundary>
  );
}

export interface ListSection<Item> {
  key: string;
  label: string;
  color?: ForegroundColor;
  items: readonly Item[];
}

type SectionRow<Item> =
  | { type: 'header'; section: ListSection<Item> }
  | { type: 'item'; section: ListSection<Item>; item: Item; index: number };

function flattenSections<Item>(sections: readonly ListSection<Item>[]): SectionRow<Item>[] {
  const rows: SectionRow<Item>[] = [];
  for (const section of sections) {
    if (section.items.length > 0) rows.push({ type: 'header', section });
    section.items.forEach((item, index) => rows.push({ type: 'item', section, item, index }));
  }
  return rows;
}

interface SectionListProps<Item> extends Omit<ListProps<Item>, 'items' | 'getItemType'> {
  /** Undefined while loading. Sections without items are not shown. */
  sections: readonly ListSection<Item>[] | undefined;
}

export function SectionList<Item>({
  sections,
  getKey,
  renderItem,
  ...listProps
}: SectionListProps<Item>) {
  const rows = useMemo(() => sections && flattenSections(sections), [sections]);
  return (
    <List
      items={rows}
      getKey={(row) =>
        row.type === 'item' ? `${row.section.key}/${getKey(row.item)}` : row.section.key
      }
      getItemType={(row) => row.type}
      renderItem={(row) =>
        row.type === 'item' ? (
          renderItem(row.item, row.index)
        ) : (
          <SectionLabel label={row.section.label} color={row.section.color} />
        )
      }
      {...listProps}
    />
  );
}
