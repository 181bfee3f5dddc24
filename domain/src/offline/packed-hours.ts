import { z } from 'zod';

import { HOUR_MS } from '../units/durations';
import { addDays, getParisDayStart } from '../weather/paris-days';
import { STORM_RISKS } from '../weather/weather';
import type { HourlyQuery, WeatherHour } from '../weather/weather-hour';

// A week of hours takes about 2.5 kB instead of 40. Each field is one string of the differences
// between successive hours, in the alphabet of Google's encoded polylines.

export const packedHoursSchema = z.record(z.string(), z.string());
export type PackedHours = z.infer<typeof packedHoursSchema>;

/** Each field is stored as an integer count of `1 / factor`. */
const FACTORS: Record<keyof WeatherHour, number> = {
  time: 1,
  temperatureC: 10,
  feltTemperatureC: 10,
  windKmh: 1,
  gustKmh: 1,
  precipitationMm: 100,
  isSnow: 1,
  cloudCover: 100,
  uvIndex: 1,
  stormRisk: 1,
  freezingLevelM: 0.01,
  snowDepthCm: 1,
  stepHours: 1,
  isInterpolated: 1,
};
const FIELDS = Object.keys(FACTORS) as (keyof WeatherHour)[];

/** No field that can be null is ever negative. */
const NULL_CODE = -1;
const CHARACTER_OFFSET = 63;
const RADIX = 32;

/** Trailing differences of 0 are left out, except from `time`, which has none. */
function encodeIntegers(values: readonly number[]): string {
  let text = '';
  values.forEach((value, index) => {
    const difference = value - (values[index - 1] ?? 0);
    let rest = difference < 0 ? -2 * difference - 1 : 2 * difference;
    for (; rest >= RADIX; rest = Math.floor(rest / RADIX)) {
      text += String.fromCharCode(CHARACTER_OFFSET + RADIX + (rest % RADIX));
    }
    text += String.fromCharCode(CHARACTER_OFFSET + rest);
  });
  return text.replace(/([?-^])\?+$/, '$1');
}

function decodeIntegers(text: string): number[] {
  const values: number[] = [];
  let [sum, scale] = [0, 1];
  for (const character of text) {
    const digit = character.charCodeAt(0) - CHARACTER_OFFSET;
    sum += (digit % RADIX) * scale;
    scale *= RADIX;
    if (digit >= RADIX) continue;
    values.push((values.at(-1) ?? 0) + (sum % 2 === 1 ? -(sum + 1) / 2 : sum / 2));
    [sum, scale] = [0, 1];
  }
  return values;
}

function encodeField(hour: WeatherHour, field: keyof WeatherHour): number {
  if (hour[field] === null) return NULL_CODE;
  if (field === 'time') return Date.parse(hour.time) / HOUR_MS;
  if (field === 'stormRisk') return STORM_RISKS.indexOf(hour.stormRisk!);
  return Math.round(Number(hour[field]) * FACTORS[field]);
}

export function packHours(hours: readonly WeatherHour[]): PackedHours {
  if (hours.length === 0) return {};
  return Object.fromEntries(
    FIELDS.map((field) => [field, encodeIntegers(hours.map((hour) => encodeField(hour, field)))]),
  );
}

/** Returns the hours of `days` days from `date`. */
export function unpackHours(
  packed: PackedHours,
  { date, days }: Required<HourlyQuery>,
): WeatherHour[] {
  const columns = new Map(FIELDS.map((field) => [field, decodeIntegers(packed[field] ?? '')]));
  const startMs = getParisDayStart(date).getTime();
  const endMs = getParisDayStart(addDays(date, days)).getTime();
  return columns.get('time')!.flatMap((epochHour, index) => {
    const timeMs = epochHour * HOUR_MS;
    if (timeMs < startMs || timeMs >= endMs) return [];
    const getCode = (field: keyof WeatherHour): number =>
      columns.get(field)![index] ?? columns.get(field)!.at(-1)!;
    const getNumber = (field: keyof WeatherHour): number => getCode(field) / FACTORS[field];
    const getNullable = (field: keyof WeatherHour): number | null =>
      getCode(field) === NULL_CODE ? null : getNumber(field);
    return {
      ...(Object.fromEntries(FIELDS.map((field) => [field, getNumber(field)])) as Record<
        keyof WeatherHour,
        number
      >),
      time: new Date(timeMs).toISOString(),
      isSnow: getCode('isSnow') === 1,
      isInterpolated: getCode('isInterpolated') === 1,
      cloudCover: getNullable('cloudCover'),
      stormRisk: STORM_RISKS[getCode('stormRisk')] ?? null,
      snowDepthCm: getNullable('snowDepthCm'),
    };
  });
}
