import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** A virtualized list renders its last rows in batches, each of which moves its end. */
const END_SCROLL_DURATION_MS = 2000;

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement | null;
  header?: ReactElement;
  /** Lays items out in two columns. It must not change while the list is mounted. */
  isGrid?: boolean;
  /** Set it to the current epoch milliseconds to scroll to the last item. */
  endScrollStartMs?: number;
}

/** Lists the result of `usePagedQuery`, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  isGrid = false,
  endScrollStartMs = 0,
}: PagedListProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } =
    query;

  const listRef = useRef<FlatList<Item>>(null);
  const contentHeightRef = useRef(0);
  const continueEndScroll = useCallback(() => {
    if (Date.now() - endScrollStartMs > END_SCROLL_DURATION_MS) return;
    listRef.current?.scrollToOffset({ offset: contentHeightRef.current, animated: false });
  }, [endScrollStartMs]);
  useEffect(continueEndScroll, [continueEndScroll]);

  function refreshItems(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  function renderFooter(): ReactElement | null {
    if (error && !isFetching) {
      const retryQuery = isFetchNextPageError ? fetchNextPage : refetch;
      return <ErrorState error={error} onRetry={() => void retryQuery()} />;
    }
    if (data && !hasNextPage) return data.length === 0 ? emptyState : null;
    return (
      <SkeletonGroup>
        <Skeleton height={120} radius={radii.lg} />
        <Skeleton height={120} radius={radii.lg} />
      </SkeletonGroup>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) =>
        isGrid ? <View style={styles.gridCell}>{renderItem(item)}</View> : renderItem(item)
      }
      numColumns={isGrid ? 2 : 1}
      columnWrapperStyle={isGrid ? styles.gridRow : undefined}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      refreshing={isRefreshing}
      onRefresh={refreshItems}
      onEndReached={hasNextPage && !isFetching && !error ? () => void fetchNextPage() : undefined}
      onContentSizeChange={(_width, height) => {
        contentHeightRef.current = height;
        continueEndScroll();
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { flexGrow: 1 },
  gridRow: { marginHorizontal: -spacing.md / 2 },
  gridCell: { width: '50%', paddingHorizontal: spacing.md / 2 },
});
