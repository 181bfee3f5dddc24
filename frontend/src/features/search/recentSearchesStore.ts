import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { z } from 'zod';

import { createPersistedStore } from '@/services/storage/createPersistedStore';

const MAX_RECENT_SEARCH_COUNT = 10;

const recentSearchSchema = z.object({
  text: z.string(),
  /** The page of a chosen suggestion. Without it, `text` is searched again. */
  path: z.string().optional(),
});
export type RecentSearch = z.infer<typeof recentSearchSchema>;

/** Newest first. */
const recentSearchesStore = createPersistedStore({
  name: 'recentSearches',
  version: 1,
  schema: z.object({ searches: z.array(recentSearchSchema) }),
  initialState: { searches: [] },
});

export function useRecentSearches(): RecentSearch[] {
  return recentSearchesStore.useStore(({ searches }) => searches);
}

export function saveRecentSearch({ text, path }: RecentSearch): void {
  const key = normalizeSearchText(text);
  if (key === '') return;
  recentSearchesStore.update(({ searches }) => {
    const others = searches.filter((search) => normalizeSearchText(search.text) !== key);
    return { searches: [{ text: text.trim(), path }, ...others].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

/** Returns a function that restores the searches. */
export function clearRecentSearches(): () => void {
  const { searches } = recentSearchesStore.getState();
  recentSearchesStore.update(() => ({ searches: [] }));
  return () => [...searches].reverse().forEach(saveRecentSearch);
}
