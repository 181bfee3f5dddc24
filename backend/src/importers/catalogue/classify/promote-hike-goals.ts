import type { PlaceCategory } from '@vadrouille/domain/places/category';

import { createPointIndex } from '../../../geography/point-index';
import type { CatalogueEntry } from '../catalogue-place';

const GOAL_CATEGORIES: readonly PlaceCategory[] = [
  'natural_site',
  'lake',
  'viewpoint',
  'waterfall',
];

/** Metres from the centre of a track, at most. Half the track's length also limits it. */
const GOAL_MAX_DISTANCE_M = 5000;

/** Makes a destination of each summit, lake or viewpoint that a nearby hike is named after. */
export function promoteHikeGoals(entries: readonly CatalogueEntry[]): void {
  const index = createPointIndex(
    entries.flatMap(({ cluster }) =>
      cluster.flatMap(({ name, record: { track } }) =>
        track ? { ...track.center, radiusM: track.lengthM / 2, name: ` ${name.normalized} ` } : [],
      ),
    ),
  );
  for (const { place, cluster } of entries) {
    const [{ name }] = cluster;
    // Without a noun, the name may be that of a hamlet on the way.
    const isGoal = GOAL_CATEGORIES.includes(place.category) && name.kind && !name.isGeneric;
    if (!place.isImportedLandmark || !isGoal) continue;
    const phrase = ` ${name.normalized.replace(/^(?:les? |la |l )/, '')} `;
    place.isImportedLandmark = !index
      .findWithin(place, GOAL_MAX_DISTANCE_M, (hike) => hike.name.includes(phrase))
      .some(({ point, distanceM }) => distanceM <= point.radiusM);
  }
}
