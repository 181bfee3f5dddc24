import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { createPageSchema, type Page } from '@vadrouille/domain/http/pagination';
import type { z } from 'zod';

import { useApi } from './useApi';

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

interface PagedQueryOptions<Item> {
  params?: object;
  /** Returns false to stop polling. */
  getPollIntervalMs?: (items: Item[]) => number | false;
}

/** Reads a cursor-paginated list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  path: string,
  itemSchema: z.ZodType<Item>,
  { params, getPollIntervalMs }: PagedQueryOptions<Item> = {},
): UseInfiniteQueryResult<Item[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.get(path, createPageSchema(itemSchema), {
        params: { ...params, cursor: pageParam },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    // Other users change these lists, so each visit refetches them.
    staleTime: 0,
    refetchInterval: ({ state }) => state.data && getPollIntervalMs?.(flattenPages(state.data)),
  });
}
