import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { findTrailheadElevationM } from '@vadrouille/domain/trails/track-elevation';

import { LOCALITY_COUNT } from '../../geography/commune-index';
import type { GazetteerEntry } from '../../geography/geography-input';
import type { Neighbor } from '../../geography/point-index';
import type { Database } from '../../infrastructure/database/database';
import { decodeTrack } from '../trails/track-codec';
import {
  createElevationSampler,
  type ElevationSampler,
  FINE_RESOLUTION_M,
} from './elevation-sampler';
import { listNearestLocalities } from './elevation.repository';
import { listLocalityElevations } from './plausible-elevation';
import {
  type ElevationEvidence,
  type PlaceElevation,
  selectPlaceElevation,
  TRAILHEAD_RADIUS_M,
} from './select-place-elevation';

/** A beach is on the sea when a model is at most `SEA_LEVEL_M` at one of these offsets (degrees). */
const SEA_PROBE_OFFSETS = [-0.04, 0, 0.04];
const SEA_LEVEL_M = 2;

export interface PlaceSite extends Coordinates {
  category: PlaceCategory;
  /** The encoded track of a hike, which improves an estimate. */
  trackData?: Buffer | null;
}

type LocalityFinder = (site: Coordinates) => Neighbor<GazetteerEntry>[];

async function findSeaBeaches(
  sampler: ElevationSampler,
  sites: readonly PlaceSite[],
): Promise<Set<PlaceSite>> {
  const probes = sites
    .filter((site) => site.category === 'beach')
    .flatMap((site) => SEA_PROBE_OFFSETS.map((offset) => ({ site, lat: site.lat + offset })))
    .flatMap((row) => SEA_PROBE_OFFSETS.map((offset) => ({ ...row, lon: row.site.lon + offset })));
  const elevationsM = await sampler.samplePoints(probes);
  const seaProbes = probes.filter((_probe, index) => (elevationsM[index] ?? NaN) <= SEA_LEVEL_M);
  return new Set(seaProbes.map((probe) => probe.site));
}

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

/** Returns one elevation per site. A site's `elevationM` is the plausible figure of its sources. */
export async function resolvePlaceElevations(
  database: Database,
  sites: readonly (PlaceSite & { elevationM: number | null })[],
  findLocalities: LocalityFinder,
): Promise<PlaceElevation[]> {
  const sampler = createElevationSampler(database);
  const fineElevationsM = await sampler.samplePoints(sites, { maxResolutionM: FINE_RESOLUTION_M });
  const coarseElevationsM = await sampler.samplePoints(sites);
  const seaBeaches = await findSeaBeaches(sampler, sites);
  return sites.map((site, index) =>
    selectPlaceElevation({
      category: site.category,
      fineModelM: fineElevationsM[index] ?? null,
      sourceM: site.elevationM,
      ...readTrackEvidence(site),
      coarseModelM: coarseElevationsM[index] ?? null,
      listLocalities: () => listLocalityElevations(findLocalities(site)),
      isSeaBeach: seaBeaches.has(site),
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
