import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement | null;
  header?: ReactElement;
  /** Lays items out in two columns. It must not change while the list is mounted. */
  isGrid?: boolean;
}

/** Lists the result of `usePagedQuery`, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  isGrid = false,
}: PagedListProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } =
    query;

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
