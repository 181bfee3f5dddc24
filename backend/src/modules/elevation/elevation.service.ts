import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { findTrailheadElevationM } from '@vadrouille/domain/trails/track-elevation';

import { LOCALITY_COUNT } from '../../geography/commune-index';
import type { GazetteerEntry } from '../../geography/geography-input';
import type { Landform } from '../../geography/names/find-landform';
import type { Neighbor } from '../../geography/point-index';
import { decodeTrack } from '../../geography/track-codec';
import type { Database } from '../../infrastructure/database/database';
import { listNearestLocalities } from '../towns/gazetteer.service';
import { computeMaxEstimateM, isSeaBeach } from './coastal-elevation';
import { createElevationSampler, FINE_RESOLUTION_M } from './elevation-sampler';
import { listLocalityElevations } from './plausible-elevation';
import {
  type ElevationEvidence,
  type PlaceElevation,
  SEA_LEVEL,
  selectPlaceElevation,
  TRAILHEAD_RADIUS_M,
} from './select-place-elevation';

export interface PlaceSite extends Coordinates {
  category: PlaceCategory;
  landform?: Landform;
  /** The encoded track of a hike, which improves an estimate. */
  trackData?: Buffer | null;
}

type LocalityFinder = (site: Coordinates) => Neighbor<GazetteerEntry>[];

function readTrackEvidence(
  site: PlaceSite,
): Pick<ElevationEvidence, 'recordedM' | 'publishedRangeM'> {
  if (!site.trackData) return {};
  const { track, publishedElevationRangeM } = decodeTrack(site.trackData);
  const start = track[0]?.[0];
  const startsAtSite = start && computeDistanceM(site, getCoordinates(start)) <= TRAILHEAD_RADIUS_M;
  return {
    recordedM: startsAtSite ? findTrailheadElevationM(track) : undefined,
    publishedRangeM: publishedElevationRangeM,
  };
}

/** Returns one elevation per site. A site's `elevationM` is the plausible value of its sources. */
export async function resolvePlaceElevations(
  database: Database,
  sites: readonly (PlaceSite & { elevationM: number | null })[],
  findLocalities: LocalityFinder,
): Promise<PlaceElevation[]> {
  const sampler = createElevationSampler(database);
  const fineElevationsM = await sampler.samplePoints(sites, { maxResolutionM: FINE_RESOLUTION_M });
  const coarseElevationsM = await sampler.samplePoints(sites);
  return sites.map((site, index) =>
    selectPlaceElevation({
      category: site.category,
      landform: site.landform,
      fineModelM: fineElevationsM[index] ?? null,
      sourceM: site.elevationM,
      ...readTrackEvidence(site),
      coarseModelM: coarseElevationsM[index] ?? null,
      listLocalities: () => listLocalityElevations(findLocalities(site)),
      isSeaBeach: isSeaBeach(site),
      computeMaxEstimateM: () => computeMaxEstimateM(site),
    }),
  );
}

/** Returns the elevation columns of a place that has no source, such as a submission. */
export async function findPlaceElevation(
  database: Database,
  { lat, lon, category, trackData }: PlaceSite,
): Promise<PlaceElevation> {
  const site = { lat, lon, category, trackData, elevationM: null };
  const localities = await listNearestLocalities(database, site, LOCALITY_COUNT);
  const [elevation] = await resolvePlaceElevations(database, [site], () =>
    localities.map((point) => ({ point, distanceM: computeDistanceM(site, point) })),
  );
  return elevation as PlaceElevation;
}

/** Returns the elevation of a stored place near the sea, if it must differ from that of `site`. */
export async function findCoastalCorrection(
  database: Database,
  site: PlaceSite & PlaceElevation,
): Promise<PlaceElevation | undefined> {
  const { category, elevationM, isElevationEstimated } = site;
  if (isSeaBeach(site)) return elevationM === 0 && !isElevationEstimated ? undefined : SEA_LEVEL;
  if (!isElevationEstimated || elevationM === null) return undefined;
  const isInlandBeachAtSeaLevel = category === 'beach' && elevationM === 0;
  if (!isInlandBeachAtSeaLevel && elevationM <= computeMaxEstimateM(site)) return undefined;
  const elevation = await findPlaceElevation(database, site);
  return elevation.elevationM === elevationM ? undefined : elevation;
}
