import { groupBy } from '@vadrouille/domain/collections/group-by';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { greatest } from 'd3-array';

import type { GazetteerEntry } from './geography-input';
import { createPointIndex, type Neighbor } from './point-index';

export interface CommuneIndex {
  /** Returns the commune, or else the locality, with this name in any spelling near a position. */
  findByName(name: string, near: Coordinates): GazetteerEntry | undefined;
  /** Returns the commune that most probably contains the position. */
  findByPosition(coordinates: Coordinates, departmentCode?: string): GazetteerEntry | undefined;
  /** Returns the few nearest towns and hamlets, nearest first. */
  findLocalities(coordinates: Coordinates): Neighbor<GazetteerEntry>[];
}

/** Metres. A commune of the same name farther away is a homonym; Arles extends 40 km. */
const COMMUNE_MAX_DISTANCE_M = 45_000;

/** Number of nearest localities that determine the commune of a position. */
export const LOCALITY_COUNT = 6;

/** The same, when all the nearest ones are in another department. */
const BORDER_LOCALITY_COUNT = 60;

const COMMUNE_FEATURE_CODE = 'ADM4';

/** Drops the article, which registers move or omit, and the district of Paris, Lyon, Marseille. */
export function computeNameKey(name: string): string {
  return normalizeSearchText(name).replace(/^(?:les?|la|l) | (?:les?|la|l)$| \d.*$/g, '');
}

/** Orders a commune's own row before its localities, and those by population. */
function comparePriority(left: GazetteerEntry, right: GazetteerEntry): number {
  return (
    Number(right.featureCode === COMMUNE_FEATURE_CODE) -
      Number(left.featureCode === COMMUNE_FEATURE_CODE) || right.population - left.population
  );
}

export function createCommuneIndex(gazetteer: readonly GazetteerEntry[]): CommuneIndex {
  const entriesByNameKey = groupBy(gazetteer, ({ name }) => computeNameKey(name));
  const communesByCode = new Map<string | null, GazetteerEntry>();
  for (const entry of gazetteer) {
    const commune = communesByCode.get(entry.communeCode);
    if (entry.communeCode && (!commune || comparePriority(entry, commune) < 0)) {
      communesByCode.set(entry.communeCode, entry);
    }
  }
  const localityIndex = createPointIndex(
    gazetteer.filter(({ communeCode, population }) => communeCode !== null || population > 0),
  );

  function findLocalities(
    coordinates: Coordinates,
    count = LOCALITY_COUNT,
  ): Neighbor<GazetteerEntry>[] {
    return localityIndex
      .findNearest(coordinates, count)
      .filter(({ distanceM }) => distanceM <= COMMUNE_MAX_DISTANCE_M);
  }

  /** Each locality adds to its commune's score a weight of 1 / distance². */
  function selectCommune(
    localities: Neighbor<GazetteerEntry>[],
    departmentCode?: string,
  ): GazetteerEntry | undefined {
    const votes = new Map<GazetteerEntry, number>();
    for (const { point, distanceM } of localities) {
      const commune = communesByCode.get(point.communeCode) ?? point;
      if (departmentCode !== undefined && commune.departmentCode !== departmentCode) continue;
      votes.set(commune, (votes.get(commune) ?? 0) + 1 / (1 + distanceM) ** 2);
    }
    return greatest(votes, ([, weight]) => weight)?.[0];
  }

  return {
    findLocalities,
    findByName(name: string, near: Coordinates): GazetteerEntry | undefined {
      return (entriesByNameKey.get(computeNameKey(name)) ?? [])
        .map((entry) => ({ entry, distanceM: computeDistanceM(near, entry) }))
        .filter(({ distanceM }) => distanceM <= COMMUNE_MAX_DISTANCE_M)
        .sort((left, right) => left.distanceM - right.distanceM)
        .map(({ entry }) => entry)
        .filter((entry, _index, [nearest]) => entry.communeCode === nearest?.communeCode)
        .sort(comparePriority)[0];
    },
    findByPosition(coordinates: Coordinates, departmentCode?: string): GazetteerEntry | undefined {
      return (
        selectCommune(findLocalities(coordinates), departmentCode) ??
        selectCommune(findLocalities(coordinates, BORDER_LOCALITY_COUNT), departmentCode)
      );
    },
  };
}
