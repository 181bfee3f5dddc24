import type { PlaceSort } from '@vadrouille/domain/places/place-query';
import { selectRelevanceOrder } from '@vadrouille/domain/search/relevance-order';

import type { Database } from '../../infrastructure/database/database';
import { listMixedPlaces } from './nearby-mix.service';
import type { PlaceCriteria } from './place-conditions.sql';
import { listPlacesByRelevance } from './place-relevance.repository';
import { listPlacesByDistance, listPlacesByPopularity } from './place-search.repository';
import {
  isVicinityWeatherQuery,
  listPlacesByWeather,
  listVicinityByWeather,
} from './place-weather-order.repository';
import type { PlaceRange } from './places.repository';
import type { SortedPlaceRow } from './places.sql';
import { listPlacesInCircle } from './query-reading.repository';

export function listSortedPlaces(
  database: Database,
  criteria: PlaceCriteria,
  sort: PlaceSort,
  range: PlaceRange & { today: string },
): Promise<SortedPlaceRow[]> {
  const { words, near, circle } = criteria;
  const relevanceOrder = sort === 'relevance' && selectRelevanceOrder(criteria);
  if (relevanceOrder === 'mix') return listMixedPlaces(database, criteria, range);
  if (relevanceOrder === 'circle' && circle) {
    return listPlacesInCircle(database, criteria, circle, range);
  }
  if (isVicinityWeatherQuery(criteria, sort)) {
    return listVicinityByWeather(database, criteria, sort, range);
  }
  if (sort === 'distance' && near) {
    return listPlacesByDistance(database, { ...criteria, near }, range);
  }
  if (sort === 'relevance' && words) {
    return listPlacesByRelevance(database, { ...criteria, words }, range);
  }
  // Places with the same score are in order of popularity.
  if (sort === 'weather' && !criteria.topScoreDate) {
    return listPlacesByWeather(database, criteria, range);
  }
  return listPlacesByPopularity(database, criteria, range);
}
