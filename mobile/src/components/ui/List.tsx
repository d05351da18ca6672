import {
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, Keyboard, useWindowDimensions, View } from 'react-native';

import { sizes } from '@/constants/tokens';

import { BottomPaddingContext } from './screenContexts';
import { SectionLabel } from './SectionLabel';
import { ListSkeleton } from './Skeleton';
import type { ForegroundColor } from './surface';
import { usePullToRefresh } from './usePullToRefresh';

/** The window height, in points, that `visibleRowCount` refers to. */
const REFERENCE_HEIGHT = 844;
const DEFAULT_VISIBLE_ROW_COUNT = 9;

/** How many list heights of rows stay mounted: the visible one, and two on each side. */
const WINDOW_SIZE = 5;

/** Few enough that a batch does not delay the next press or keystroke. */
const ROWS_PER_BATCH = 5;

interface ListProps<Item> {
  /** Undefined while loading, which shows a skeleton. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  /** A row that scrolls far away is unmounted, so it must not keep state of its own. */
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Whether rows are separate cards. False stacks them without a gap. */
  isSpaced?: boolean;
  /** How many rows fill a window of 844 points, when taller rows or a header leave room for few. */
  visibleRowCount?: number;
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
  emptyState,
  header,
  footer,
  isSpaced = true,
  visibleRowCount = DEFAULT_VISIBLE_ROW_COUNT,
  onRefresh,
  onEndReached,
  scrollResetKey,
}: ListProps<Item>) {
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshProps = usePullToRefresh(onRefresh);
  const { height } = useWindowDimensions();
  const initialRowCount = Math.round(visibleRowCount * Math.max(height / REFERENCE_HEIGHT, 1));
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  // After a reset, the visible rows are painted before the rows below them are replaced.
  const isResetting = useDeferredValue(scrollResetKey) !== scrollResetKey;
  return (
    <FlatList
      ref={listRef}
      data={isResetting ? items?.slice(0, initialRowCount) : items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListItem item={item} index={index} renderItem={renderItem} isSpaced={isSpaced} />
      )}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3">{footer}</View> : null}
      ListEmptyComponent={<View className="grow">{items ? emptyState : <ListSkeleton />}</View>}
      contentContainerStyle={{
        paddingHorizontal: sizes.gutter,
        paddingBottom,
        flexGrow: items?.length === 0 ? 1 : 0,
      }}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      // Android would detach a clipped row, which closes a sheet that the row has opened.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={isResetting ? undefined : onEndReached}
      {...refreshProps}
    />
  );
}

interface ListItemProps<Item> extends Pick<ListProps<Item>, 'renderItem' | 'isSpaced'> {
  item: Item;
  index: number;
}

function ListItem<Item>({ item, index, renderItem, isSpaced }: ListItemProps<Item>) {
  const row = useMemo(() => renderItem(item, index), [renderItem, item, index]);
  return isSpaced ? <View className="pb-2.5">{row}</View> : row;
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

interface SectionListProps<Item> extends Omit<ListProps<Item>, 'items'> {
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
