import { partialMatchKey, type Query, type QueryKey } from '@tanstack/react-query';
import type { Endpoint } from '@vadrouille/domain/api/endpoint';
import type { EndpointName } from '@vadrouille/domain/api/endpoints';

import type { UrlArguments } from './apiClient';

interface KeyOptions {
  /** Separates the data of `useInfiniteQuery` from a single reply. */
  isPaged?: true;
  /** Keeps a render from applying one user's data to the next. */
  userId?: string;
}

/** As a filter, the key matches each query of `endpoint` that has at least these `options`. */
export function getQueryKey<Entry extends Endpoint>(
  { name, access }: Entry,
  options?: Partial<UrlArguments<Entry>> & KeyOptions,
): QueryKey {
  return [{ name, access, ...options }];
}

/** Returns a filter key for each entry. Names keep the entries of lazy screens out of the bundle. */
export function listEndpointKeys(...names: EndpointName[]): QueryKey[] {
  return names.map((name) => [{ name }]);
}

export function matchesAnyKey({ queryKey }: Query, filterKeys: QueryKey[]): boolean {
  return filterKeys.some((filterKey) => partialMatchKey(queryKey, filterKey));
}

export const ACCOUNT_KEY = [{ access: 'account' }];
export const MODERATION_KEY = [{ access: 'moderator' }];

export const PLACE_KEYS = listEndpointKeys(
  'searchPlaces',
  'getPlace',
  'getAreaGuide',
  'getTownGuide',
  'listNearbyPlaces',
  'listTrailPlaces',
  'listDuplicatePlaces',
  'listNewPlaces',
  'listPlacePhotos',
);
export const WEATHER_KEYS = listEndpointKeys(
  'getPlaceWeather',
  'getHighestPointWeather',
  'getWeatherCoverage',
  'getPlanB',
);
export const EXPLORER_CONTENT_KEYS = listEndpointKeys(
  'listExplorerPlaces',
  'listExplorerPhotos',
  'listExplorerReviews',
  'listExplorerWins',
);
