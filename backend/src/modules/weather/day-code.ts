import { computeWeatherScore } from '@vadrouille/domain/weather/favorable-weather';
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
/** The 11 remaining bits hold the high in tenths of °C, with its sign. */
const HIGH_SHIFT = 5;

export type DaySummary = Pick<WeatherDay, 'isFavorable' | 'condition' | 'maxTemperatureC'>;

/** Packs a day into a `smallint`. */
export function encodeDay(day: DaySummary, source: WeatherSource): number {
  return (
    (Math.round(day.maxTemperatureC * 10) << HIGH_SHIFT) |
    (SKY_CONDITIONS.indexOf(day.condition) << CONDITION_SHIFT) |
    (source === 'forecast' ? FORECAST_BIT : 0) |
    (day.isFavorable ? FAVORABLE_BIT : 0)
  );
}

function decodeDay(code: number): DaySummary & { source: WeatherSource } {
  return {
    isFavorable: (code & FAVORABLE_BIT) !== 0,
    source: code & FORECAST_BIT ? 'forecast' : 'climatology',
    condition: SKY_CONDITIONS[(code >> CONDITION_SHIFT) & CONDITION_MASK] ?? 'cloudy',
    maxTemperatureC: (code >> HIGH_SHIFT) / 10,
  };
}

/** `codes` holds the scored days, starting today. */
export function decodeWeatherSummary(codes: readonly number[]): WeatherSummary | undefined {
  const days = codes.map(decodeDay);
  if (!days[0]) return undefined;
  const { condition, maxTemperatureC, source } = days[0];
  return {
    weatherScore: computeWeatherScore(days),
    weatherToday: { condition, maxTemperatureC, source },
  };
}
