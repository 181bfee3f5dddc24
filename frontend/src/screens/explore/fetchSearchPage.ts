import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { PlacePage } from '@vadrouille/domain/places/place-query';

import type { PlaceQueryParams } from '@/features/filters/placeQueryParams';
import type { ApiClient } from '@/services/api/apiClient';

const MILDEST_PLACE_COUNT = 30;

export interface SearchPage extends PlacePage {
  /** The `q` of the request, to which the ranges of `reading` refer. */
  text?: string;
  /** True when the page comes from the offline regions. */
  isSaved?: boolean;
  /** The month that suits no place of the search, when the page lists its mildest places instead. */
  mildestMonth?: number;
  /** Why the page is empty, when the search has places on other days. */
  emptyCause?: 'weather' | 'marketDay';
}

/** Repeats an empty search without its period, to test whether the period is the cause. */
export async function fetchSearchPage(
  api: ApiClient,
  params: PlaceQueryParams,
  signal: AbortSignal,
): Promise<SearchPage> {
  const fetchPage = async (query: PlaceQueryParams): Promise<SearchPage> => ({
    ...(await api.sendRequest(PLACE_ENDPOINTS.searchPlaces, { query, signal })),
    text: query.q ?? undefined,
  });
  const page = await fetchPage(params);
  if (page.items.length > 0 || params.cursor) return page;

  const { bestMonth, favorableDate, favorableWeather, ...otherParams } = params;
  if (bestMonth) {
    const mildestMonth = Number(bestMonth);
    const mildest = await fetchPage({ ...otherParams, mildestMonth, limit: MILDEST_PLACE_COUNT });
    return mildest.items.length > 0 ? { ...mildest, nextCursor: null, mildestMonth } : page;
  }
  if (!favorableDate && !favorableWeather) return page;
  const { items } = await fetchPage(otherParams);
  if (items.length === 0) return page;
  const isMarketDaySearch = favorableDate && items.every(({ category }) => category === 'market');
  return { ...page, emptyCause: isMarketDaySearch ? 'marketDay' : 'weather' };
}
