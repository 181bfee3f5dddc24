import type { MonthlyNormals } from '@vadrouille/domain/climate/climate';
import { computeTypicalDay } from '@vadrouille/domain/climate/typical-day';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { getMonth } from '@vadrouille/domain/weather/paris-days';
import type { DailyValues, WeatherSource } from '@vadrouille/domain/weather/weather';

import { getClimateNormals } from '../climate/climate-model';
import type { ForecastDay, StoredForecast } from './sample-forecast';

export interface WeatherPoint extends Coordinates {
  elevationM: number;
}

interface ResolvedDay {
  date: string;
  source: WeatherSource;
  values: DailyValues;
  forecastDay: ForecastDay | undefined;
}

interface PointWeather {
  days: ResolvedDay[];
  /** Both start in January. */
  normals: MonthlyNormals[];
  typicalDays: DailyValues[];
}

/** An unknown altitude counts as sea level, as it does for the climate. */
export function createWeatherPoint(
  place: Coordinates & { elevationM: number | null },
): WeatherPoint {
  return { lat: place.lat, lon: place.lon, elevationM: place.elevationM ?? 0 };
}

/** Takes each of `dates` from the forecast, or else the climate. Reports and search both use it. */
export function resolvePointWeather(
  forecast: StoredForecast,
  point: WeatherPoint,
  dates: readonly string[],
): PointWeather {
  const normals = getClimateNormals(point);
  const typicalDays = normals.map(computeTypicalDay);
  const forecastDays = forecast.sampleDays(point);
  const days = dates.map((date): ResolvedDay => {
    const typicalDay = typicalDays[getMonth(date) - 1]!;
    const forecastDay = forecastDays.find((day) => day.date === date);
    if (!forecastDay) return { date, source: 'climatology', values: typicalDay, forecastDay };
    const values = { ...forecastDay, cloudCover: forecastDay.cloudCover ?? typicalDay.cloudCover };
    return { date, source: 'forecast', values, forecastDay };
  });
  return { days, normals, typicalDays };
}
