import type { Checklist } from '@vadrouille/domain/checklists/checklist';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { ChecklistCard } from '@/features/checklists/ChecklistCard';
import { checklistsStore, moveChecklistToFront } from '@/features/checklists/checklistsStore';

import { SavedList } from './SavedList';

/** The route parameter `checklist` brings that checklist to the top, and is then cleared. */
export function ChecklistsSegment(): ReactElement {
  const { t } = useTranslation('checklists');
  const { checklist: requestedId } = useLocalSearchParams<{ checklist?: string }>();
  const listRef = useRef<FlatList<Checklist>>(null);
  const checklists = checklistsStore.useStore((state) => state.checklists);
  const isHydrated = checklistsStore.useIsHydrated();

  useFocusEffect(
    useCallback(() => {
      if (!requestedId) return;
      moveChecklistToFront(requestedId);
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
      router.setParams({ checklist: undefined });
    }, [requestedId]),
  );

  return (
    <SavedList
      ref={listRef}
      items={checklists}
      isHydrated={isHydrated}
      renderItem={({ item }) => <ChecklistCard checklist={item} />}
      emptyState={{ icon: 'checklist', title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
