import { classifyWind, type DayOutlook } from '@vadrouille/domain/weather/day-outlook';
import {
  computeWeatherScore,
  SCORED_DAY_COUNT,
} from '@vadrouille/domain/weather/favorable-weather';
import {
  SKY_CONDITIONS,
  type WeatherDay,
  type WeatherSource,
  type WeatherSummary,
} from '@vadrouille/domain/weather/weather';

export const FAVORABLE_BIT = 0b1;
const FORECAST_BIT = 0b10;
const CONDITION_SHIFT = 2;
const CONDITION_MASK = 0b111;
const LIGHT_WIND_BIT = 0b10_0000;
/** The 10 remaining bits encode the high in tenths of °C, with its sign. */
export const HIGH_SHIFT = 6;
const HIGH_MAX_MAGNITUDE_C = 51.1;

export type DaySummary = Pick<WeatherDay, 'isFavorable' | 'condition' | 'maxTemperatureC'>;

/** Packs a day into a `smallint`. */
export function encodeDay(
  day: DaySummary & Pick<WeatherDay, 'windKmh'>,
  source: WeatherSource,
): number {
  const highC = Math.max(
    -HIGH_MAX_MAGNITUDE_C,
    Math.min(day.maxTemperatureC, HIGH_MAX_MAGNITUDE_C),
  );
  return (
    (Math.round(highC * 10) << HIGH_SHIFT) |
    (classifyWind(day.windKmh) === 'light' ? LIGHT_WIND_BIT : 0) |
    (SKY_CONDITIONS.indexOf(day.condition) << CONDITION_SHIFT) |
    (source === 'forecast' ? FORECAST_BIT : 0) |
    (day.isFavorable ? FAVORABLE_BIT : 0)
  );
}

export function decodeDay(code: number): DaySummary & { source: WeatherSource } {
  return {
    isFavorable: (code & FAVORABLE_BIT) !== 0,
    source: code & FORECAST_BIT ? 'forecast' : 'climatology',
    condition: SKY_CONDITIONS[(code >> CONDITION_SHIFT) & CONDITION_MASK] ?? 'cloudy',
    maxTemperatureC: (code >> HIGH_SHIFT) / 10,
  };
}

/** `codes` starts with the scored days, from today. */
export function decodeWeatherSummary(codes: readonly number[]): WeatherSummary | undefined {
  const days = codes.map(decodeDay);
  if (!days[0]) return undefined;
  const { condition, maxTemperatureC, source } = days[0];
  return {
    weatherScore: computeWeatherScore(days),
    weatherToday: { condition, maxTemperatureC, source },
  };
}

/** Returns the favourable days among `dates`, whose codes follow those of the scored days. */
export function decodeFavorableDays(
  codes: readonly number[],
  dates: readonly string[],
): DayOutlook[] {
  return dates.flatMap((date, index) => {
    const code = codes[SCORED_DAY_COUNT + index] ?? 0;
    const { isFavorable, ...day } = decodeDay(code);
    // A favourable day has no strong wind, so one bit gives its level.
    return isFavorable
      ? { ...day, date, windLevel: code & LIGHT_WIND_BIT ? 'light' : 'moderate' }
      : [];
  });
}
