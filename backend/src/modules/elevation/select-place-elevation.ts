import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { Landform } from '../../geography/names/find-landform';
import { isPlausibleElevation, type LocalityElevation } from './plausible-elevation';

/** A fine model's elevation is an estimate when it differs more from the source's value. */
const FINE_MODEL_TOLERANCE_M = 10;

/** A model averages each cell, which lowers a sharp summit or a cliff top by up to this height. */
const SUMMIT_MAX_UNDERESTIMATE_M = 200;
const SUMMIT_CATEGORIES = new Set<PlaceCategory>(['natural_site', 'panorama', 'viewpoint']);

/** Distances within which a locality's elevation is used for any place, a headland and a village. */
const LOCALITY_RADIUS_M = 500;
const HEADLAND_RADIUS_M = 2000;
const VILLAGE_RADIUS_M = 3000;

/** A bridge or a gorge is estimated at the lowest of this many nearest localities. */
const VALLEY_LOCALITY_COUNT = 4;

/** Ground is flat when the localities around and the coarse model span at most this height. */
const FLAT_RELIEF_M = 60;

/** Distance within which an elevation is used for the start of a trail. */
export const TRAILHEAD_RADIUS_M = 200;

export interface PlaceElevation {
  /** Null only when neither an elevation model nor a town is stored around the place. */
  elevationM: number | null;
  isElevationEstimated: boolean;
}

export const SEA_LEVEL: PlaceElevation = { elevationM: 0, isElevationEstimated: false };

export interface ElevationEvidence {
  category: PlaceCategory;
  landform?: Landform;
  fineModelM: number | null;
  /** The elevation from the place's sources, if plausible. */
  sourceM: number | null;
  /** The start of a user's track, whose receiver may be tens of metres off. */
  recordedM?: number;
  /** The lowest and highest points that a trail's publisher states. */
  publishedRangeM?: [min: number, max: number];
  coarseModelM: number | null;
  /** Nearest first. Called only for an estimate, since it searches a spatial index. */
  listLocalities(): readonly LocalityElevation[];
  isSeaBeach: boolean;
  /** The upper bound from the distance to the sea. Also called only for an estimate. */
  computeMaxEstimateM(): number;
}

function averageByInverseSquareDistance(localities: readonly LocalityElevation[]): number {
  let sum = 0;
  let weightSum = 0;
  for (const { elevationM, distanceM } of localities) {
    sum += elevationM / distanceM ** 2;
    weightSum += 1 / distanceM ** 2;
  }
  return sum / weightSum;
}

function estimateTerrainM(
  coarseModelM: number | null,
  localities: readonly LocalityElevation[],
): number | null {
  if (localities.length === 0) return coarseModelM;
  if (coarseModelM !== null) {
    const elevationsM = [coarseModelM, ...localities.map((locality) => locality.elevationM)];
    if (Math.max(...elevationsM) - Math.min(...elevationsM) > FLAT_RELIEF_M) return coarseModelM;
  }
  return averageByInverseSquareDistance(localities);
}

function estimateElevationM(evidence: ElevationEvidence): number | null {
  const { category, recordedM, coarseModelM } = evidence;
  const localities = evidence.listLocalities();
  const [nearest] = localities;
  if (recordedM !== undefined && isPlausibleElevation(recordedM, category, localities)) {
    return recordedM;
  }
  if (evidence.landform === 'valley_floor' && nearest) {
    const nearestLocalities = localities.slice(0, VALLEY_LOCALITY_COUNT);
    return Math.min(
      coarseModelM ?? Infinity,
      ...nearestLocalities.map(({ elevationM }) => elevationM),
    );
  }
  // A coarse cell of a headland is mostly sea, whereas the nearest hamlet stands on its plateau.
  if (evidence.landform === 'sea_cliff' && nearest && nearest.distanceM <= HEADLAND_RADIUS_M) {
    return Math.min(
      Math.max(nearest.elevationM, coarseModelM ?? 0),
      evidence.computeMaxEstimateM(),
    );
  }
  const localityRadiusM = category === 'village' ? VILLAGE_RADIUS_M : LOCALITY_RADIUS_M;
  const isInLocality = nearest && nearest.distanceM <= localityRadiusM;
  // A town can stand on a cliff, but its beach cannot.
  if (isInLocality && category !== 'beach') return nearest.elevationM;
  const estimateM = isInLocality ? nearest.elevationM : estimateTerrainM(coarseModelM, localities);
  return estimateM === null ? null : Math.min(estimateM, evidence.computeMaxEstimateM());
}

function isUnderestimatedSummit({
  category,
  landform,
  fineModelM,
  sourceM,
}: ElevationEvidence): boolean {
  if (fineModelM === null || sourceM === null || !SUMMIT_CATEGORIES.has(category)) return false;
  return (
    sourceM > fineModelM &&
    (landform === 'sea_cliff' || sourceM - fineModelM <= SUMMIT_MAX_UNDERESTIMATE_M)
  );
}

/**
 * A sea beach is at 0 m, whatever the cliff above it. Any other place prefers a fine model, except
 * below a surveyed summit, then `sourceM`, then an estimate.
 */
export function selectPlaceElevation(evidence: ElevationEvidence): PlaceElevation {
  const { fineModelM, sourceM, isSeaBeach } = evidence;
  if (isSeaBeach) return SEA_LEVEL;
  if (fineModelM !== null && !isUnderestimatedSummit(evidence)) {
    // Along the shore, a model contains radar noise or the depth of the sea.
    const elevationM = Math.max(0, Math.round(fineModelM));
    const differenceM = Math.abs(elevationM - (sourceM ?? elevationM));
    return { elevationM, isElevationEstimated: differenceM > FINE_MODEL_TOLERANCE_M };
  }
  if (sourceM !== null) return { elevationM: sourceM, isElevationEstimated: false };
  const estimateM = estimateElevationM(evidence);
  const [minM, maxM] = evidence.publishedRangeM ?? [0, Infinity];
  return {
    elevationM:
      estimateM === null ? null : Math.max(0, minM, Math.min(maxM, Math.round(estimateM))),
    isElevationEstimated: estimateM !== null,
  };
}
