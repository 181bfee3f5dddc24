import { setImmediate } from 'node:timers/promises';

import { summarizeClimate } from '@vadrouille/domain/climate/climate-score';
import { createSavedHours } from '@vadrouille/domain/offline/saved-hours';
import { createTrailReply, removeElevations } from '@vadrouille/domain/trails/create-trail-reply';
import {
  getCoordinates,
  getLengthM,
  measureTrack,
  sampleTrackPositions,
} from '@vadrouille/domain/trails/track';
import { isApproximateTrack } from '@vadrouille/domain/trails/track-shape';
import { getTrackSegments } from '@vadrouille/domain/trails/trail';
import type { TrailWays } from '@vadrouille/domain/trails/trail-ways';
import { TRACK_REPORT_MAX_LENGTH_KM } from '@vadrouille/domain/walks/limits';
import type { TrackReport, TrackReportRequest } from '@vadrouille/domain/walks/track-report';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';

import { isInFrance } from '../../geography/is-in-france';
import { type AttributedTrack, encodeTrack } from '../../geography/track-codec';
import { InvalidInputError } from '../../http/http-error';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { getSiteBulletinReport } from '../bulletins/bulletins.service';
import { getClimateNormals } from '../climate/climate-model';
import { findPlaceElevation } from '../elevation/elevation.service';
import { createElevationFiller, needsElevationModel } from '../elevation/fill-elevation';
import { createWeatherPoint } from '../forecast/point-weather';
import { RouteError } from '../routing/route-error';
import type { RoutingService } from '../routing/routing.service';
import { findSiteTideModel } from '../tides/tides.service';
import { findTrackAmenities } from '../trails/trail-discovery.service';
import { computeTrailHours } from '../trails/trail-hours.service';
import { listTrackPlaces } from '../trails/trails.service';
import { getPointHours, getPointWeather } from '../weather/weather.service';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'storageDirectory'>;

const WEEK_QUERY = { days: WEATHER_DAY_COUNT };
const COVERAGE_SAMPLE_COUNT = 50;

/** Each segment is one call to the routing engine. */
const MATCH_MAX_SEGMENT_COUNT = 100;

/** Resolves to undefined while the engine has no graph, is busy or is down. */
async function findWays(
  routing: RoutingService,
  source: AttributedTrack,
): Promise<TrailWays | undefined> {
  const { track } = source;
  if (track.length > MATCH_MAX_SEGMENT_COUNT) return undefined;
  if (isApproximateTrack(measureTrack(track), source)) return undefined;
  const ways = await routing.matchTrack(removeElevations(track)).catch((error: unknown) => {
    if (!(error instanceof RouteError)) throw error;
  });
  return ways ?? undefined;
}

/** Applies the rules of a catalogue hike to a private track. It writes and memoizes nothing. */
export async function computeTrackReport(
  dependencies: Dependencies,
  routing: RoutingService,
  request: TrackReportRequest,
): Promise<TrackReport> {
  const { database, clock } = dependencies;
  const segments = measureTrack(request.track);
  const lengthM = getLengthM(segments);
  if (lengthM === 0) {
    throw new InvalidInputError('track: the length must exceed 0 m', { track: 'invalid_value' });
  }
  if (!sampleTrackPositions(segments, COVERAGE_SAMPLE_COUNT).some(isInFrance)) {
    return { status: 'outside_france' };
  }
  if (lengthM > TRACK_REPORT_MAX_LENGTH_KM * 1000) return { status: 'too_long' };

  const source = needsElevationModel(request)
    ? await (await createElevationFiller(database)).fillElevation(request)
    : request;
  const ways = await findWays(routing, source);
  const trail = createTrailReply('', { ...source, ways });
  await setImmediate();

  const line = getTrackSegments(trail.track);
  const start = { ...getCoordinates(line[0]![0]!), category: 'trail', name: '' } as const;
  const trackData = encodeTrack({ track: source.track });
  const { elevationM, isElevationEstimated } = await findPlaceElevation(database, {
    ...start,
    trackData,
  });
  const point = createWeatherPoint({ ...start, elevationM });
  const { distanceKm, highestPoint } = trail;
  const site = { ...start, trackData, elevationM, distanceKm, departmentCode: null };
  return {
    status: 'covered',
    trail,
    trailPlaces: await listTrackPlaces(dependencies, line),
    trailAmenities: await findTrackAmenities(database, line),
    climate: {
      ...summarizeClimate(getClimateNormals(point)),
      elevationM: point.elevationM,
      isElevationEstimated,
    },
    weather: { ...(await getPointWeather(dependencies, point)), isElevationEstimated },
    weatherFetchedAt: clock.getNow().toISOString(),
    highestPointWeather: highestPoint && {
      ...(await getPointWeather(dependencies, highestPoint)),
      isElevationEstimated: trail.isApproximate,
    },
    savedHours: createSavedHours(
      { ...(await getPointHours(dependencies, point, WEEK_QUERY)), isElevationEstimated },
      await computeTrailHours(dependencies, trail, elevationM, WEEK_QUERY),
    ),
    bulletinReport: await getSiteBulletinReport(dependencies, site),
    tideModel: await findSiteTideModel(
      dependencies,
      { ...start, descriptionFr: null, descriptionEn: null },
      line,
    ),
  };
}
