import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { expandBoundingBox } from '@vadrouille/domain/geo/expand-bounding-box';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { mergeCriteria } from '@vadrouille/domain/search/query-criteria';
import { clipTrack } from '@vadrouille/domain/trails/clip-track';
import type { Track } from '@vadrouille/domain/trails/track';
import { listTrackBoxes } from '@vadrouille/domain/trails/track-boxes';
import {
  selectTrailAmenities,
  TRAIL_AMENITY_RADII_M,
  type TrailAmenities,
  TRAILHEAD_RADII_M,
} from '@vadrouille/domain/trails/trail-amenities';
import { getTrailPlaceRadiusM } from '@vadrouille/domain/trails/trail-highlights';
import {
  computeLineToleranceM,
  type TrailLine,
  type TrailLineQuery,
} from '@vadrouille/domain/trails/trail-lines';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';

import { METROPOLITAN_BBOX } from '../../geography/is-in-france';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { createPlaceCriteria } from '../places/place-conditions.sql';
import { convertSummaryRow } from '../places/place-page';
import { getPublishedPlace } from '../places/places.service';
import { readQuery } from '../places/query-reading.service';
import { isNamedAfterLake } from './highlights/hike-name';
import { findLargeLake, SHORE_RADIUS_M } from './highlights/shores';
import { listAmenitiesInBoxes, listHikesInBox, listHikesNear } from './trail-discovery.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

const PLACE_HIKE_MAX_COUNT = 20;

/** A hike that is named after a lake reaches it, although the lake's centre is this far. */
const NAMED_LAKE_RADIUS_M = 1000;

export async function findTrackAmenities(
  database: Database,
  track: Track,
): Promise<TrailAmenities> {
  const [lon, lat] = track[0]![0]!;
  const listAround = (
    radiiM: object,
    listBoxes: (radiusM: number) => BoundingBox[],
  ): Promise<Amenity[]> =>
    listAmenitiesInBoxes(
      database,
      Object.keys(radiiM) as AmenityKind[],
      listBoxes(Math.max(...Object.values(radiiM))),
    );
  const amenityLists = await Promise.all([
    listAround(TRAIL_AMENITY_RADII_M, (radiusM) => listTrackBoxes(track, radiusM)),
    listAround(TRAILHEAD_RADII_M, (radiusM) => [expandBoundingBox([lon, lat, lon, lat], radiusM)]),
  ]);
  return selectTrailAmenities(track, amenityLists.flat());
}

/** Lists the hikes that reach a place. A hike has none. */
export async function listPlaceHikes(
  { database, clock }: Dependencies,
  placeId: string,
): Promise<{ items: PlaceSummary[] }> {
  const place = await getPublishedPlace(database, placeId);
  if (place.category === 'trail') return { items: [] };
  const isLake = place.category === 'lake';
  const shore = isLake ? findLargeLake(place) : undefined;
  const radiusM = shore ? SHORE_RADIUS_M : getTrailPlaceRadiusM(place.category);
  const rows = await listHikesNear(
    database,
    shore ?? { type: 'Point', coordinates: [place.lon, place.lat] },
    isLake ? NAMED_LAKE_RADIUS_M : radiusM,
    getParisDate(clock.getNow()),
  );
  const items = rows
    .filter(({ name, offsetM }) => offsetM <= radiusM || isNamedAfterLake(name, place.name))
    .slice(0, PLACE_HIKE_MAX_COUNT)
    .map((row) => convertSummaryRow(row));
  return { items };
}

/** PostGIS rejects a geography whose edges span half the globe. */
function clipToFrance(bbox: BoundingBox): BoundingBox | undefined {
  const minLon = Math.max(bbox[0], METROPOLITAN_BBOX[0]);
  const minLat = Math.max(bbox[1], METROPOLITAN_BBOX[1]);
  const maxLon = Math.min(bbox[2], METROPOLITAN_BBOX[2]);
  const maxLat = Math.min(bbox[3], METROPOLITAN_BBOX[3]);
  return minLon < maxLon && minLat < maxLat ? [minLon, minLat, maxLon, maxLat] : undefined;
}

export async function listTrailLines(
  { database, clock }: Dependencies,
  { q, bbox: requestedBbox, ...filter }: TrailLineQuery,
): Promise<{ items: TrailLine[] }> {
  const bbox = clipToFrance(requestedBbox);
  if (!bbox) return { items: [] };
  const today = getParisDate(clock.getNow());
  const { criteria } = await readQuery(database, { q, ...filter }, today);
  const rows = await listHikesInBox(
    database,
    createPlaceCriteria(mergeCriteria(filter, criteria), today),
    { bbox, toleranceM: computeLineToleranceM(bbox), today },
  );
  return {
    items: rows.map((row) => ({
      ...convertSummaryRow(row, filter.near),
      line: clipTrack(row.line.coordinates, bbox),
    })),
  };
}
