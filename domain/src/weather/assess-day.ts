import { roundToTenth } from '../math/round-to-tenth';
import { FAVORABLE_LIMITS, isFavorableDay } from './favorable-weather';
import type { DailyValues, SkyCondition, WeatherDay } from './weather';

const WET_DAY_MIN_PRECIPITATION_MM = 0.5;
/** A typical day's precipitation is a mean, so it is shown as wet only when most days are. */
const WET_MONTH_MIN_RAIN_SHARE = 0.5;
export const SNOW_MAX_TEMPERATURE_C = 1;
const CLEAR_MAX_CLOUD_COVER = 0.35;
const PARTLY_CLOUDY_MAX_CLOUD_COVER = 0.7;

export type AssessedDay = Omit<WeatherDay, 'date' | 'source' | 'uvIndex' | 'sunrise' | 'sunset'>;

export function classifyClouds(cloudCover: number): SkyCondition {
  if (cloudCover <= CLEAR_MAX_CLOUD_COVER) return 'clear';
  return cloudCover <= PARTLY_CLOUDY_MAX_CLOUD_COVER ? 'partly_cloudy' : 'cloudy';
}

function classifySky(day: DailyValues): SkyCondition {
  const precipitationMm = roundToTenth(day.precipitationMm);
  const isUsuallyDry = day.rainShare !== undefined && day.rainShare < WET_MONTH_MIN_RAIN_SHARE;
  if (precipitationMm >= WET_DAY_MIN_PRECIPITATION_MM && !isUsuallyDry) {
    const meanTemperatureC = (day.minTemperatureC + day.maxTemperatureC) / 2;
    if (meanTemperatureC <= SNOW_MAX_TEMPERATURE_C) return 'snow';
    return precipitationMm < FAVORABLE_LIMITS.precipitationMm ? 'light_rain' : 'rain';
  }
  return classifyClouds(day.cloudCover);
}

/** Applies the rules to the rounded values, so `isFavorable` agrees with the reported values. */
export function assessDay(values: DailyValues): AssessedDay {
  const maxTemperatureC = roundToTenth(values.maxTemperatureC);
  const windKmh = Math.round(values.windKmh);
  const precipitationMm = roundToTenth(values.precipitationMm);
  return {
    minTemperatureC: roundToTenth(values.minTemperatureC),
    maxTemperatureC,
    windKmh,
    precipitationMm,
    condition: classifySky(values),
    isFavorable: isFavorableDay({ maxTemperatureC, windKmh, precipitationMm }),
  };
}
