import { getPosition } from 'suncalc';

import type { Coordinates } from '../geo/coordinates';
import { roundToTenth } from '../math/round-to-tenth';
import { KMH_PER_MPS } from '../units/conversions';
import { HOUR_MS } from '../units/durations';
import { SNOW_MAX_TEMPERATURE_C } from './assess-day';
import { estimateUvIndex } from './uv-index';
import type { WeatherHour } from './weather-hour';

/** About 70% of relative humidity, for a run without a dew point. */
const DEFAULT_DEW_POINT_DEPRESSION_C = 5.5;

/** Unrounded values at one point. */
interface HourlyValues extends Omit<
  WeatherHour,
  'time' | 'feltTemperatureC' | 'isSnow' | 'uvIndex'
> {
  timeMs: number;
  /** The temperature minus the dew point. */
  dewPointDepressionC: number | null;
}

/** Steadman's apparent temperature in the shade (1994), with the vapour pressure of Magnus. */
function computeFeltTemperatureC(values: HourlyValues): number {
  const { temperatureC, windKmh, dewPointDepressionC } = values;
  const dewPointC = temperatureC - (dewPointDepressionC ?? DEFAULT_DEW_POINT_DEPRESSION_C);
  const vaporPressureHpa = 6.105 * Math.exp((17.27 * dewPointC) / (237.7 + dewPointC));
  return temperatureC + 0.33 * vaporPressureHpa - (0.7 * windKmh) / KMH_PER_MPS - 4;
}

function roundToHundredth(value: number): number {
  return Math.round(value * 100) / 100;
}

export function createWeatherHour(
  { lat, lon, elevationM }: Coordinates & { elevationM: number },
  values: HourlyValues,
): WeatherHour {
  const { timeMs, cloudCover, snowDepthCm } = values;
  const midHour = new Date(timeMs + HOUR_MS / 2);
  const temperatureC = roundToTenth(values.temperatureC);
  return {
    time: new Date(timeMs).toISOString(),
    temperatureC,
    feltTemperatureC: roundToTenth(computeFeltTemperatureC(values)),
    windKmh: Math.round(values.windKmh),
    gustKmh: Math.round(values.gustKmh),
    // Hundredths keep the sum of the hours equal to the day's total in light rain.
    precipitationMm: roundToHundredth(values.precipitationMm),
    isSnow: temperatureC <= SNOW_MAX_TEMPERATURE_C,
    cloudCover: cloudCover === null ? null : roundToHundredth(cloudCover),
    uvIndex: estimateUvIndex({
      sunAltitudeDeg: getPosition(midHour, lat, lon).altitude,
      month: midHour.getUTCMonth() + 1,
      cloudCover: cloudCover ?? 0,
      elevationM,
    }),
    stormRisk: values.stormRisk,
    freezingLevelM: Math.max(0, Math.round(values.freezingLevelM / 100) * 100),
    snowDepthCm: snowDepthCm === null ? null : Math.round(snowDepthCm),
    stepHours: values.stepHours,
    isInterpolated: values.isInterpolated,
  };
}
