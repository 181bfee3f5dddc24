import type { WeatherHour } from '@vadrouille/domain/weather/weather-hour';

/** Consecutive hours, from `startIndex` to `endIndex` exclusive. */
export interface HourRange {
  startIndex: number;
  endIndex: number;
}

/** Splits `hours` before each one for which `startsRange` is true. */
function splitHours(
  hours: readonly WeatherHour[],
  startsRange: (hour: WeatherHour, index: number) => boolean,
): HourRange[] {
  const starts = hours.flatMap((hour, index) =>
    index === 0 || startsRange(hour, index) ? index : [],
  );
  return starts.map((startIndex, index) => ({
    startIndex,
    endIndex: starts[index + 1] ?? hours.length,
  }));
}

/** Groups the hours that share one step of the model. */
export function listModelSteps(hours: readonly WeatherHour[]): HourRange[] {
  return splitHours(hours, (hour) => !hour.isInterpolated);
}

export function hasStormRisk({ stormRisk }: Partial<Pick<WeatherHour, 'stormRisk'>>): boolean {
  return stormRisk === 'moderate' || stormRisk === 'high';
}

export function listStormRanges(hours: readonly WeatherHour[]): HourRange[] {
  return splitHours(
    hours,
    (hour, index) => hasStormRisk(hour) !== hasStormRisk(hours[index - 1]!),
  ).filter(({ startIndex }) => hasStormRisk(hours[startIndex]!));
}

export function sumPrecipitationMm(hours: readonly WeatherHour[]): number {
  return hours.reduce((sum, hour) => sum + hour.precipitationMm, 0);
}

export function findMaxSnowDepthCm(hours: readonly WeatherHour[]): number {
  return Math.max(0, ...hours.map((hour) => hour.snowDepthCm ?? 0));
}
