import { classifyClouds } from './assess-day';
import type { SkyCondition } from './weather';
import type { WeatherHour } from './weather-hour';

const WET_HOUR_MIN_PRECIPITATION_MM = 0.2;
const LIGHT_RAIN_MAX_PRECIPITATION_MM = 1;

export function isWetHour({ precipitationMm }: Pick<WeatherHour, 'precipitationMm'>): boolean {
  return precipitationMm >= WET_HOUR_MIN_PRECIPITATION_MM;
}

/** Returns null for a dry hour whose cloud cover is unknown. */
export function classifyHour(
  hour: Pick<WeatherHour, 'precipitationMm' | 'isSnow' | 'cloudCover'>,
): SkyCondition | null {
  if (!isWetHour(hour)) return hour.cloudCover === null ? null : classifyClouds(hour.cloudCover);
  if (hour.isSnow) return 'snow';
  return hour.precipitationMm < LIGHT_RAIN_MAX_PRECIPITATION_MM ? 'light_rain' : 'rain';
}
