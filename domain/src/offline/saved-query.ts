import { computeMedian } from '../math/compute-median';
import type { PlaceFilter } from '../places/place-query';
import { LOCATION_MIN_POPULARITY, MAX_INEXACT_BONUS } from '../places/ranking';
import { MATCH_SAMPLE_SIZE } from '../search/name-precedence';
import { splitSearchWords } from '../search/normalize-search-text';
import { buildNameKey } from '../search/query-operands';
import type { Location } from '../search/query-part';
import { type ResolvedQuery, resolveQuery } from '../search/resolve-query';
import { isWithinOneEdit } from '../search/typos';
import { getFilterCategories } from '../trails/hike-filter';
import type { IndexedPlace } from './archive-format';
import { searchIndexedPlaces } from './place-search';
import { createTextMatcher } from './place-text-match';

/** An archive has no population, so a commune counts this many inhabitants for each of its places. */
const POPULATION_PER_PLACE = 500;

interface Gazetteer {
  locations: { nameKey: string; location: Location }[];
  words: string[];
}

const gazetteerCache = new WeakMap<readonly IndexedPlace[], Gazetteer>();

/** A commune is at the median position of its places. */
function listCommunes(places: readonly IndexedPlace[]): Location[] {
  const placesByCommune = new Map<string, IndexedPlace[]>();
  for (const place of places.filter(({ commune }) => commune)) {
    const key = `${place.departmentCode}/${place.commune}`;
    const communePlaces = placesByCommune.get(key) ?? [];
    communePlaces.push(place);
    placesByCommune.set(key, communePlaces);
  }
  return [...placesByCommune.values()].map((communePlaces) => ({
    name: communePlaces[0]!.commune!,
    departmentCode: communePlaces[0]!.departmentCode,
    lon: computeMedian(communePlaces.map(({ lon }) => lon)),
    lat: computeMedian(communePlaces.map(({ lat }) => lat)),
    population: communePlaces.length * POPULATION_PER_PLACE,
  }));
}

function getGazetteer(places: readonly IndexedPlace[]): Gazetteer {
  let gazetteer = gazetteerCache.get(places);
  if (!gazetteer) {
    const sights = places.filter(
      (place) => place.category !== 'trail' && place.popularity >= LOCATION_MIN_POPULARITY,
    );
    gazetteer = {
      locations: [...listCommunes(places), ...sights].map((location) => ({
        nameKey: buildNameKey(splitSearchWords(location.name)),
        location,
      })),
      words: [
        ...new Set(
          places.flatMap(({ name, commune }) => splitSearchWords(`${name} ${commune ?? ''}`)),
        ),
      ].sort(),
    };
    gazetteerCache.set(places, gazetteer);
  }
  return gazetteer;
}

/** Reads `q` as the server does, with the communes of `places` as its towns. */
export async function resolveSavedQuery(
  places: readonly IndexedPlace[],
  { q, ...filter }: PlaceFilter,
  today: string,
): Promise<ResolvedQuery> {
  if (!q?.trim()) return { criteria: {} };
  const placeById = new Map(places.map((place) => [place.id, place]));
  return resolveQuery({
    text: q,
    today,
    category: getFilterCategories(filter),
    source: {
      listMatches: async (criteria) => {
        const getBonus = criteria.words && createTextMatcher(criteria.words);
        return searchIndexedPlaces(places, {}, today, criteria)
          .slice(0, MATCH_SAMPLE_SIZE)
          .map((match) => ({
            ...match,
            isExactName: (getBonus?.(placeById.get(match.id)!) ?? 0) > MAX_INEXACT_BONUS,
          }));
      },
      listLocations: async (nameKeys) =>
        getGazetteer(places)
          .locations.filter(({ nameKey }) =>
            nameKeys.some((key) => `_${nameKey}_`.includes(`_${key}_`)),
          )
          .map(({ location }) => location),
      listSimilarWords: async (words) =>
        getGazetteer(places).words.filter((known) =>
          words.some((word) => isWithinOneEdit(word, known)),
        ),
    },
  });
}
