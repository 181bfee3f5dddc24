import { router } from 'expo-router';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, type ListRenderItem } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { IconName } from '@/theme/icons';
import { contentColumn, radii, spacing } from '@/theme/metrics';

interface SavedListProps<Item> {
  items: Item[];
  isHydrated: boolean;
  renderItem: ListRenderItem<Item>;
  emptyState: { icon: IconName; title: string; message: string };
  /** Holds the segment's own main action, which replaces that of the empty state. */
  header?: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

/** The list of one Plan segment. Its empty state leads to Explore. */
export function SavedList<Item extends { id: string }>({
  items,
  isHydrated,
  renderItem,
  emptyState,
  header,
  ref,
}: SavedListProps<Item>): ReactElement {
  const { t } = useTranslation('plan');
  const exploreAction = { label: t('explore'), onPress: (): void => router.navigate('/') };
  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={renderItem}
      // A checklist row renders up to CHECKLIST_ITEM_MAX_COUNT items, so batches are small.
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      contentContainerStyle={styles.content}
      // A desktop scrollbar would shift the content column away from the header.
      showsVerticalScrollIndicator={Platform.OS !== 'web'}
      // A sheet is a React child of its row: by default the list would consume its first tap.
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        isHydrated ? (
          <EmptyState {...emptyState} action={header ? undefined : exploreAction} />
        ) : (
          <Skeleton height={120} radius={radii.lg} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
});
