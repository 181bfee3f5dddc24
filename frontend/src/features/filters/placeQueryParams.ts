import type { Endpoints } from '@vadrouille/domain/api/endpoints';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import { roundPosition } from '@vadrouille/domain/geo/round-position';
import type { PlaceSort } from '@vadrouille/domain/places/place-query';

import type { RequestQuery } from '@/services/api/apiClient';

import { DURATION_PARAMS } from './durationOptions';
import { parseRange } from './hikeRanges';
import type { ResolvedSearch } from './resolveSearch';

export type PlaceQueryParams = RequestQuery<Endpoints['searchPlaces']>;

/** Up to this radius (km), a position rounded to 1 km would visibly move the circle. */
const EXACT_RADIUS_MAX_KM = 10;

/** Returns `near`: absent unless it changes the result, and rounded unless metres matter. */
function formatOrigin(search: ResolvedSearch, sort: PlaceSort): string | undefined {
  const { origin, town, text, radiusKm } = search;
  if (!origin) return undefined;
  const isExact = sort === 'distance' || (radiusKm ?? Infinity) <= EXACT_RADIUS_MAX_KM;
  if (!isExact && !text && sort !== 'relevance' && radiusKm === null) return undefined;
  return formatPointQuery(isExact || town ? origin : roundPosition(origin));
}

/** Builds the parameters of `GET /places`. Without `canMix`, popularity replaces the nearby mix. */
export function buildPlaceQueryParams(
  search: ResolvedSearch,
  { canMix = false } = {},
): PlaceQueryParams {
  const { text, categories, regionId, origin, radiusKm } = search;
  const hasRelevance = text !== '' || (canMix && origin !== null);
  const sort = search.sort === 'relevance' && !hasRelevance ? 'popularity' : search.sort;
  const [length, gain, height] = [search.length, search.gain, search.height].map(parseRange);
  return {
    q: text || undefined,
    category: categories.join(',') || undefined,
    region: regionId ?? undefined,
    near: formatOrigin(search, sort),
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
