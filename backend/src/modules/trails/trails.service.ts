import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Page } from '@vadrouille/domain/http/pagination';
import { locateOnTrack } from '@vadrouille/domain/trails/locate-on-track';
import { measureTrack, type Track } from '@vadrouille/domain/trails/track';
import { hasUsableElevation } from '@vadrouille/domain/trails/track-elevation';
import type { Trail, TrailPlace } from '@vadrouille/domain/trails/trail';
import type { TrailAmenities } from '@vadrouille/domain/trails/trail-amenities';
import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import { type GpxExport, writeGpx } from '@vadrouille/domain/trails/write-gpx';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';
import type { WeatherReport } from '@vadrouille/domain/weather/weather';

import { decodeTrack } from '../../geography/track-codec';
import { NotFoundError } from '../../http/http-error';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { convertSummaryRow } from '../places/place-page';
import { findPublishedPlace } from '../places/places.service';
import type { PlaceRow, PlaceSummaryRow } from '../places/places.sql';
import { getPointWeather } from '../weather/weather.service';
import { findLongRoute } from './long-routes.service';
import { memoizeByTrack } from './track-cache';
import { findTrackAmenities } from './trail-discovery.service';
import { createTrailReply, removeElevations } from '@vadrouille/domain/trails/create-trail-reply';
import { findTrackData, listPlacesNearTrack } from './trails.repository';

export { findTrackData } from './trails.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

const computeTrailReply = memoizeByTrack((source, placeId: string) =>
  createTrailReply(placeId, source),
);

const findHighestPoint = memoizeByTrack((source, _input: void) => {
  const { highestPoint, isApproximate } = computeTrailStatistics(source.track, source);
  return { highestPoint, isApproximate };
});

function computeDistancesKm(track: Track, positions: readonly Coordinates[]): number[] {
  const segments = measureTrack(track);
  return positions.map(
    (position) => Math.round(locateOnTrack(segments, position).distanceM / 10) / 100,
  );
}

const computeTrackDistancesKm = memoizeByTrack(({ track }, positions: Coordinates[]) =>
  computeDistancesKm(track, positions),
);

function sortAlongTrack(rows: readonly PlaceSummaryRow[], distancesKm: number[]): TrailPlace[] {
  return rows
    .map((row, index) => ({ ...convertSummaryRow(row), trackDistanceKm: distancesKm[index]! }))
    .sort((left, right) => left.trackDistanceKm - right.trackDistanceKm);
}

const createGpxFile = memoizeByTrack(({ track, isDemo }, metadata: Omit<GpxExport, 'track'>) => {
  const exportedTrack = hasUsableElevation(track) ? track : removeElevations(track);
  return Buffer.from(writeGpx({ ...metadata, track: exportedTrack, isDemo }));
});

async function loadPublishedTrail(
  { database }: Pick<Dependencies, 'database'>,
  placeId: string,
): Promise<{ place: PlaceRow; trackData: Buffer }> {
  const place = await findPublishedPlace(database, placeId);
  const trackData = place?.category === 'trail' && (await findTrackData(database, place.id));
  if (!trackData) throw new NotFoundError('trail', placeId);
  return { place, trackData };
}

export async function getTrail(
  dependencies: Pick<Dependencies, 'database'>,
  placeId: string,
): Promise<Trail> {
  const { place, trackData } = await loadPublishedTrail(dependencies, placeId);
  const longRoute = await findLongRoute(dependencies.database, place.id);
  return { ...computeTrailReply(trackData, place.id), longRoute };
}

/** Ignores the status of the place: return the result only to a moderator. */
export async function getTrailForModeration(
  { database }: Dependencies,
  placeId: string,
): Promise<Trail> {
  const trackData = await findTrackData(database, placeId);
  if (!trackData) throw new NotFoundError('trail', placeId);
  return computeTrailReply(trackData, placeId);
}

export async function getHighestPointWeather(
  dependencies: Dependencies,
  placeId: string,
): Promise<WeatherReport> {
  const { trackData } = await loadPublishedTrail(dependencies, placeId);
  const { highestPoint, isApproximate } = findHighestPoint(trackData);
  if (!highestPoint) throw new NotFoundError('highestPoint of trail', placeId);
  const report = await getPointWeather(dependencies, highestPoint);
  return { ...report, isElevationEstimated: isApproximate };
}

export async function listTrailPlaces(
  dependencies: Dependencies,
  placeId: string,
): Promise<Page<TrailPlace>> {
  const { database, clock } = dependencies;
  const { place, trackData } = await loadPublishedTrail(dependencies, placeId);
  const rows = await listPlacesNearTrack(
    database,
    { placeId: place.id },
    getParisDate(clock.getNow()),
  );
  const distancesKm = computeTrackDistancesKm(
    trackData,
    rows.map(({ lon, lat }) => ({ lon, lat })),
  );
  return { items: sortAlongTrack(rows, distancesKm), nextCursor: null };
}

/** Like `listTrailPlaces`, for a track that is not stored. */
export async function listTrackPlaces(
  { database, clock }: Dependencies,
  track: Track,
): Promise<TrailPlace[]> {
  const source = { track: removeElevations(track) };
  const rows = await listPlacesNearTrack(database, source, getParisDate(clock.getNow()));
  return sortAlongTrack(rows, computeDistancesKm(track, rows));
}

export async function getTrailAmenities(
  dependencies: Dependencies,
  placeId: string,
): Promise<TrailAmenities> {
  const { trackData } = await loadPublishedTrail(dependencies, placeId);
  return findTrackAmenities(dependencies.database, decodeTrack(trackData).track);
}

export async function exportTrailGpx(dependencies: Dependencies, placeId: string): Promise<Buffer> {
  const { place, trackData } = await loadPublishedTrail(dependencies, placeId);
  return createGpxFile(trackData, {
    name: place.name,
    description: place.descriptionFr ?? place.descriptionEn,
    attribution: place.credits.map(({ attribution }) => attribution).join('; '),
  });
}
