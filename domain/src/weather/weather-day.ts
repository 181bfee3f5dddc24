import { getPosition, getTimes } from 'suncalc';

import type { Coordinates } from '../geo/coordinates';
import { assessDay } from './assess-day';
import { getMonth } from './paris-days';
import { estimateUvIndex } from './uv-index';
import type { DailyValues, WeatherDay } from './weather';

/** Sunrise and sunset are for a flat horizon. */
export function createWeatherDay(
  { lat, lon, elevationM }: Coordinates & { elevationM: number },
  { date, source }: Pick<WeatherDay, 'date' | 'source'>,
  values: DailyValues,
): WeatherDay {
  const { sunrise, sunset, solarNoon } = getTimes(new Date(`${date}T12:00:00Z`), lat, lon);
  const { stormRisk, rainShare } = values;
  return {
    date,
    source,
    ...assessDay(values),
    uvIndex: estimateUvIndex({
      sunAltitudeDeg: getPosition(solarNoon, lat, lon).altitude,
      month: getMonth(date),
      cloudCover: values.cloudCover,
      elevationM,
    }),
    sunrise: sunrise?.toISOString() ?? null,
    sunset: sunset?.toISOString() ?? null,
    ...(stormRisk && { stormRisk }),
    ...(rainShare !== undefined && { dryChancePct: Math.round(100 * (1 - rainShare)) }),
  };
}
