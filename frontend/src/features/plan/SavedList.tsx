import { router } from 'expo-router';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';

interface SavedListProps<Item> {
  items: Item[];
  isHydrated: boolean;
  renderItem: ListRenderItem<Item>;
  emptyState: { icon: IconName; title: string; message: string };
  ref?: Ref<FlatList<Item>>;
}

/** The list of one Plan segment. Its empty state leads to Explore. */
export function SavedList<Item extends { id: string }>({
  items,
  isHydrated,
  renderItem,
  emptyState,
  ref,
}: SavedListProps<Item>): ReactElement {
  const { t } = useTranslation('plan');
  const exploreAction = { label: t('explore'), onPress: (): void => router.navigate('/') };
  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      // A sheet is a React child of its row: by default the list would consume its first tap.
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        isHydrated ? (
          <EmptyState {...emptyState} action={exploreAction} />
        ) : (
          <Skeleton height={120} radius={radii.lg} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
