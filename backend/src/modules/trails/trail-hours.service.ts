import type { TrailHours } from '@vadrouille/domain/departure/trail-hours';
import { selectWeatherPoints } from '@vadrouille/domain/departure/weather-points';
import type { Trail } from '@vadrouille/domain/trails/trail';
import type { HourlyQuery } from '@vadrouille/domain/weather/weather-hour';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { estimateTerrainM } from '../climate/climate-model';
import { getPublishedPlace } from '../places/places.service';
import { getPointHours } from '../weather/weather.service';
import { getTrail } from './trails.service';

export async function getTrailHours(
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
  placeId: string,
  query: HourlyQuery,
): Promise<TrailHours> {
  const [place, trail] = await Promise.all([
    getPublishedPlace(dependencies.database, placeId),
    getTrail(dependencies, placeId),
  ]);
  return computeTrailHours(dependencies, trail, place.elevationM, query);
}

export async function computeTrailHours(
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
  trail: Trail,
  startElevationM: number | null,
  query: HourlyQuery,
): Promise<TrailHours> {
  const points = selectWeatherPoints(trail, {
    startElevationM,
    estimateElevationM: estimateTerrainM,
  });
  const reports = await Promise.all(
    points.map((point) => getPointHours(dependencies, point, query)),
  );
  return {
    date: reports[0]!.date,
    forecast: reports[0]!.forecast,
    points: points.map((point, index) => ({ ...point, hours: reports[index]!.hours })),
  };
}
