import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Endpoint } from '@vadrouille/domain/api/endpoint';
import type { Page } from '@vadrouille/domain/http/pagination';
import type { z } from 'zod';

import type { OptionsParameter, UntypedRequest, UntypedSender, UrlArguments } from './apiClient';
import { getQueryKey } from './queryKeys';
import { useApi } from './useApi';

export type PagedEndpoint<Item> = Endpoint & { reply: z.ZodType<Page<Item>> };

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

interface PagedQueryOptions<Item> {
  /** Defaults to 0: other users change these lists, so each visit refetches them. */
  staleTime?: number;
  /** Returns false to stop polling. */
  getPollIntervalMs?: (items: Item[]) => number | false;
}

/** Reads a cursor-paginated list. `data` contains the items of every loaded page. */
export function usePagedQuery<Entry extends Endpoint, Item>(
  endpoint: Entry & { reply: z.ZodType<Page<Item>> },
  ...options: OptionsParameter<UrlArguments<Entry> & PagedQueryOptions<NoInfer<Item>>>
): UseInfiniteQueryResult<Item[]>;
export function usePagedQuery(endpoint: Endpoint, options: object = {}): UseInfiniteQueryResult {
  const {
    params,
    query,
    staleTime = 0,
    getPollIntervalMs,
  }: UntypedRequest & PagedQueryOptions<unknown> = options;
  const sendRequest = useApi().sendRequest as UntypedSender;
  return useInfiniteQuery({
    queryKey: getQueryKey(endpoint, { params, query, isPaged: true } as object),
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest(endpoint, { params, query: { ...query, cursor }, signal }) as Promise<
        Page<unknown>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    staleTime,
    refetchInterval: ({ state }) => state.data && getPollIntervalMs?.(flattenPages(state.data)),
  });
}
