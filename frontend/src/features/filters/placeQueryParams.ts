import type { Endpoints } from '@vadrouille/domain/api/endpoints';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';

import type { RequestQuery } from '@/services/api/apiClient';

import { DURATION_PARAMS } from './durationOptions';
import { parseRange } from './hikeRanges';
import type { ResolvedSearch } from './resolveSearch';

export type PlaceQueryParams = RequestQuery<Endpoints['searchPlaces']>;

/** Builds the parameters of `GET /places`. The origin is sent only when it changes the result. */
export function buildPlaceQueryParams(search: ResolvedSearch): PlaceQueryParams {
  const { text, categories, regionId, origin, radiusKm, sort } = search;
  const needsOrigin = sort === 'distance' || radiusKm !== null;
  const [length, gain, height] = [search.length, search.gain, search.height].map(parseRange);
  return {
    q: text || undefined,
    category: categories.join(',') || undefined,
    region: regionId ?? undefined,
    near: origin && needsOrigin ? formatPointQuery(origin) : undefined,
    radiusKm: radiusKm ?? undefined,
    favorableWeather: search.favorableWeather ? 'true' : undefined,
    favorableDate: search.dates.join(',') || undefined,
    openDate: search.openDates.join(',') || undefined,
    visit: search.visitFeatures.join(',') || undefined,
    bestMonth: search.bestMonth ?? undefined,
    lesserKnown: search.lesserKnown ? 'true' : undefined,
    withChildren: search.withChildren ? 'true' : undefined,
    difficulty: search.difficulties.join(',') || undefined,
    ...(search.durationId && DURATION_PARAMS[search.durationId]),
    shape: search.shapes.join(',') || undefined,
    highlight: search.highlights.join(',') || undefined,
    minDistanceKm: length?.min,
    maxDistanceKm: length?.max,
    minGainM: gain?.min,
    maxGainM: gain?.max,
    minHighestPointM: height?.min,
    maxHighestPointM: height?.max,
    sort,
  };
}
