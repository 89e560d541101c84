import { spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../hooks/useRefreshControl.tsx';
import { hasErrorCode } from '../services/request-error.ts';
import { LoadMoreButton } from './LoadMoreButton.tsx';
import { QueryView, type QueryState } from './QueryView.tsx';
import { ScreenFrame, type FrameProps } from './ScreenFrame.tsx';

const CELL_PADDING = spacing.md / 2;

interface PagedQueryState<Item> extends QueryState<{ items: Item[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export interface ListScreenProps<Item> extends FrameProps {
  query: PagedQueryState<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  getItemKey: (item: Item) => string;
  empty: ReactNode;
  /** Scrolls above the items, for example filters. */
  header?: ReactNode;
  columnCount?: number;
}

/** A screen with a virtualized list that loads the next page near its end. */
export function ListScreen<Item>({
  query,
  renderItem,
  getItemKey,
  empty,
  header,
  columnCount = 1,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  const items = hasErrorCode(query.error, 'NOT_FOUND') ? [] : query.data?.items;
  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.error;

  return (
    <ScreenFrame {...frameProps}>
      {(contentStyle, tabHeader) => (
        <FlatList
          // FlatList cannot change numColumns while mounted.
          key={columnCount}
          tabIndex={0}
          data={items}
          numColumns={columnCount}
          keyExtractor={getItemKey}
          renderItem={({ item, index }) => (
            <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              {renderItem(item, index)}
            </View>
          )}
          initialNumToRender={6}
          windowSize={7}
          onEndReached={() => canLoadNextPage && query.fetchNextPage()}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ ...contentStyle, paddingHorizontal: spacing.lg - CELL_PADDING }}
          ListHeaderComponent={
            <View style={styles.header}>
              {tabHeader}
              {header}
              <QueryView query={query}>{(data) => data.items.length === 0 && empty}</QueryView>
            </View>
          }
          ListFooterComponent={query.hasNextPage ? <LoadMoreButton query={query} /> : null}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: CELL_PADDING,
    paddingBottom: spacing.lg - CELL_PADDING,
  },
  cell: { padding: CELL_PADDING },
});
