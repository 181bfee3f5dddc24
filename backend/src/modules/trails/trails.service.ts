import type { Page } from '@vadrouille/domain/http/pagination';
import { locateOnTrack } from '@vadrouille/domain/trails/locate-on-track';
import { measureTrack } from '@vadrouille/domain/trails/track';
import { hasUsableElevation } from '@vadrouille/domain/trails/track-elevation';
import type { Trail, TrailPlace } from '@vadrouille/domain/trails/trail';
import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import { writeGpx } from '@vadrouille/domain/trails/write-gpx';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';
import type { WeatherReport } from '@vadrouille/domain/weather/weather';

import { NotFoundError } from '../../http/http-error';
import type { ServerDependencies } from '../../server-dependencies';
import { convertSummaryRow } from '../places/place-page';
import { findPublishedPlace, type PlaceRow } from '../places/places.repository';
import { getPointWeather } from '../weather/weather.service';
import { type AttributedTrack, decodeTrack } from './track-codec';
import { createTrailReply, removeElevations } from './trail-reply';
import { findTrackData, listPlacesNearTrack } from './trails.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

async function loadPublishedTrail(
  { database }: Pick<Dependencies, 'database'>,
  placeId: string,
): Promise<{ place: PlaceRow; source: AttributedTrack }> {
  const place = await findPublishedPlace(database, placeId);
  const trackData = place?.category === 'trail' && (await findTrackData(database, place.id));
  if (!trackData) throw new NotFoundError('trail', placeId);
  return { place, source: decodeTrack(trackData) };
}

export async function getTrail(
  dependencies: Pick<Dependencies, 'database'>,
  placeId: string,
): Promise<Trail> {
  const { place, source } = await loadPublishedTrail(dependencies, placeId);
  return createTrailReply(place.id, source);
}

/** Ignores the status of the place: give the result only to a moderator. */
export async function getTrailForModeration(
  { database }: Dependencies,
  placeId: string,
): Promise<Trail> {
  const trackData = await findTrackData(database, placeId);
  if (!trackData) throw new NotFoundError('trail', placeId);
  return createTrailReply(placeId, decodeTrack(trackData));
}

export async function getHighestPointWeather(
  dependencies: Dependencies,
  placeId: string,
): Promise<WeatherReport> {
  const { source } = await loadPublishedTrail(dependencies, placeId);
  const { highestPoint, isApproximate } = computeTrailStatistics(source.track, source);
  if (!highestPoint) throw new NotFoundError('highestPoint of trail', placeId);
  const report = await getPointWeather(dependencies, highestPoint);
  return { ...report, isElevationEstimated: isApproximate };
}

export async function listTrailPlaces(
  dependencies: Dependencies,
  placeId: string,
): Promise<Page<TrailPlace>> {
  const { database, clock } = dependencies;
  const { place, source } = await loadPublishedTrail(dependencies, placeId);
  const segments = measureTrack(source.track);
  const rows = await listPlacesNearTrack(database, place.id, getParisDate(clock.getNow()));
  const items = rows.map((row) => ({
    ...convertSummaryRow(row),
    trackDistanceKm: Math.round(locateOnTrack(segments, row).distanceM / 10) / 100,
  }));
  items.sort((left, right) => left.trackDistanceKm - right.trackDistanceKm);
  return { items, nextCursor: null };
}

export async function exportTrailGpx(dependencies: Dependencies, placeId: string): Promise<string> {
  const { place, source } = await loadPublishedTrail(dependencies, placeId);
  return writeGpx({
    name: place.name,
    description: place.descriptionFr ?? place.descriptionEn,
    attribution: place.credits.map(({ attribution }) => attribution).join('; '),
    track: hasUsableElevation(source.track) ? source.track : removeElevations(source.track),
    isDemo: source.isDemo,
  });
}
