import { createPointIndex } from '../../../geography/point-index';
import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { CatalogueEntry } from '../catalogue-place';
import { selectTrackCandidate } from '../merge/match-tracks';
import { estimatePageviews, PRECISE_TRACK_POINTS } from './score-evidence';

/** Metres: about the size of the area that one park or tourist office publishes. */
const HIKE_AREA_RADIUS_M = 50_000;

/** The n-th hike of an area keeps 1 / n of its points above those of its track. */
function applyAreaDecay(hikes: readonly CataloguePlace[]): void {
  const rankedHikes = hikes
    .toSorted((left, right) => right.notability - left.notability)
    .map((place, rank) => ({ lat: place.lat, lon: place.lon, place, rank }));
  const index = createPointIndex(rankedHikes);
  for (const { place, rank } of rankedHikes) {
    const betterHikes = index.findWithin(place, HIKE_AREA_RADIUS_M, (other) => other.rank < rank);
    const extraPoints = Math.max(0, place.notability - PRECISE_TRACK_POINTS);
    place.notability = PRECISE_TRACK_POINTS + extraPoints / (betterHikes.length + 1);
  }
}

/**
 * Adjusts the notability of the hikes that have no page views: approximate tracks rank below
 * precise ones, and the walks of one well-documented area do not fill the first page.
 */
export function rankHikes(entries: readonly CatalogueEntry[]): void {
  const preciseHikes: CataloguePlace[] = [];
  for (const { place, cluster } of entries) {
    if (!place.trackHash || estimatePageviews(place, cluster) > 0) continue;
    if (selectTrackCandidate(cluster)?.record.track?.isApproximate) {
      place.notability = Math.min(place.notability, PRECISE_TRACK_POINTS - 1);
    } else {
      preciseHikes.push(place);
    }
  }
  applyAreaDecay(preciseHikes);
}
