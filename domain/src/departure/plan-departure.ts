import { getTimes } from 'suncalc';

import { BREAK_FACTOR, type Reason } from '../conditions/outing';
import type { Coordinates } from '../geo/coordinates';
import { clampValue } from '../math/clamp-value';
import { HOUR_MS, MINUTE_MS } from '../units/durations';
import { isWetHour } from '../weather/hour-condition';
import { getParisDayStart } from '../weather/paris-days';
import type { PassageWeather, Walk, Waypoint } from './walk-weather';

export const START_STEP_MS = 30 * MINUTE_MS;

/** A path is visible this long before sunrise and after sunset. */
const TWILIGHT_MS = 30 * MINUTE_MS;
export const USUAL_START_HOUR = 9;
const HAZARD_LIMITS = { gustKmh: 70, feltTemperatureC: 32 };
/** Starts whose cost is within this factor of the lowest are equally good. */
const COST_TOLERANCE = 1.15;

/** The most serious is first. */
export const HAZARDS = ['storm', 'wind', 'heat', 'snow', 'rain'] as const;
type Hazard = (typeof HAZARDS)[number];

export interface Daylight {
  sunriseMs: number;
  sunsetMs: number;
}

export interface Passage extends Waypoint {
  timeMs: number;
  weather: PassageWeather | null;
  /** The most serious one. */
  hazard: Hazard | undefined;
  isDark: boolean;
}

interface TimedHazard {
  hazard: Hazard;
  timeMs: number;
}

export interface DepartureAdvice extends Daylight {
  /** The other two mean that no start ends in daylight: from now on, or on any day like this. */
  status: 'possible' | 'too_late' | 'too_long';
  /** The best starts, and the one to offer among them. */
  earliestMs: number;
  latestMs: number;
  suggestedMs: number;
  /** What an earlier start would meet, with the time at which it ends. */
  before?: TimedHazard;
  /** What a later start would meet, with the time at which it begins. */
  after?: TimedHazard;
  /** What even the best starts meet. */
  unavoidable?: Hazard;
}

type WeatherWindow = Extract<Reason, { kind: 'window' }>;

interface DepartureOptions extends Daylight {
  date: string;
  nowMs: number;
  /** Those of `assessOuting` for `date`. No start is advised outside their weather window. */
  reasons?: readonly Reason[];
}

/** One hazard at one waypoint, in the hour that starts at `timeMs`. */
interface Encounter extends TimedHazard {
  cost: number;
}

interface Candidate {
  startMs: number;
  encounters: Encounter[];
}

/** A storm outweighs everything else, and a gale outweighs rain. */
function listHazardCosts(weather: PassageWeather | null): [Hazard, number][] {
  if (!weather) return [];
  const { stormRisk, gustKmh, feltTemperatureC, precipitationMm, isSnow } = weather;
  const costs: [Hazard, number | false][] = [
    ['storm', (stormRisk === 'high' && 3000) || (stormRisk === 'moderate' && 1000)],
    ['wind', gustKmh >= HAZARD_LIMITS.gustKmh && gustKmh / 5],
    ['heat', feltTemperatureC >= HAZARD_LIMITS.feltTemperatureC && feltTemperatureC - 29],
    [isSnow ? 'snow' : 'rain', isWetHour(weather) && 1 + precipitationMm],
  ];
  return costs.filter((entry): entry is [Hazard, number] => entry[1] !== false);
}

/** Sunrise and sunset are for a flat horizon. Null in a polar day or night. */
export function findDaylight({ lat, lon }: Coordinates, date: string): Daylight | null {
  const { sunrise, sunset } = getTimes(new Date(`${date}T12:00:00Z`), lat, lon);
  return sunrise && sunset ? { sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime() } : null;
}

/** Returns the weather at each waypoint, at the time at which a walker reaches it. */
export function listPassages(walk: Walk, startMs: number, daylight: Daylight): Passage[] {
  return walk.waypoints.map((waypoint) => {
    const timeMs = startMs + waypoint.elapsedMs;
    const weather = walk.getWeather(waypoint, timeMs);
    const isDark =
      timeMs < daylight.sunriseMs - TWILIGHT_MS || timeMs > daylight.sunsetMs + TWILIGHT_MS;
    return { ...waypoint, timeMs, weather, hazard: listHazardCosts(weather)[0]?.[0], isDark };
  });
}

/** Returns the time kept for breaks, before the sunset and before a storm. */
function computeMarginMs(durationMs: number): number {
  return (BREAK_FACTOR - 1) * durationMs;
}

export function roundUpToStep(timeMs: number): number {
  return Math.ceil(timeMs / START_STEP_MS) * START_STEP_MS;
}

/** Lists the starts from first light, or from `nowMs`, that end before the sunset with a margin. */
function listDaylightStarts(durationMs: number, daylight: Daylight, nowMs = 0): number[] {
  const firstMs = roundUpToStep(Math.max(daylight.sunriseMs - TWILIGHT_MS, nowMs));
  const lastMs = daylight.sunsetMs - durationMs - computeMarginMs(durationMs);
  const length = Math.max(0, Math.floor((lastMs - firstMs) / START_STEP_MS) + 1);
  return Array.from({ length }, (_, index) => firstMs + index * START_STEP_MS);
}

/** `durationMs` excludes breaks. */
export function getDaylightStatus(
  durationMs: number,
  daylight: Daylight,
  nowMs: number,
): DepartureAdvice['status'] {
  if (listDaylightStarts(durationMs, daylight, nowMs).length > 0) return 'possible';
  return listDaylightStarts(durationMs, daylight).length > 0 ? 'too_late' : 'too_long';
}

/** Keeps the starts that stay within `window`, or its first one when rounding leaves none. */
function selectWindowStarts(
  startsMs: readonly number[],
  durationMs: number,
  { startMs, endMs }: WeatherWindow,
): number[] {
  const lastMs = (endMs ?? Infinity) - durationMs - computeMarginMs(durationMs);
  return startsMs
    .filter((timeMs) => timeMs >= (startMs ?? -Infinity))
    .filter((timeMs, index) => index === 0 || timeMs <= lastMs);
}

function explainWindowBound(
  window: WeatherWindow | undefined,
  bound: 'startMs' | 'endMs',
): TimedHazard | undefined {
  const timeMs = window?.[bound];
  const hazard = HAZARDS.find((item) => window?.problem.kind.startsWith(item));
  return timeMs && hazard ? { hazard, timeMs } : undefined;
}

function listEncounters(walk: Walk, startMs: number, marginMs: number): Encounter[] {
  return walk.waypoints.flatMap((waypoint) => {
    const listAt = (timeMs: number): Encounter[] =>
      listHazardCosts(walk.getWeather(waypoint, timeMs)).map(([hazard, cost]) => ({
        hazard,
        cost,
        timeMs: timeMs - (timeMs % HOUR_MS),
      }));
    const timeMs = startMs + waypoint.elapsedMs;
    // One millisecond less, so that a walker who is back as the storm begins has avoided it.
    const lateStorms = listAt(timeMs + marginMs - 1).filter(({ hazard }) => hazard === 'storm');
    return [...listAt(timeMs), ...lateStorms];
  });
}

function sumCosts({ encounters }: Candidate, hazard?: Hazard): number {
  return encounters.reduce(
    (sum, item) => sum + ((hazard ?? item.hazard) === item.hazard ? item.cost : 0),
    0,
  );
}

/** Returns the first and last index of the longest run of best candidates. */
function findBestRange(candidates: readonly Candidate[]): [first: number, last: number] {
  const costs = candidates.map((candidate) => sumCosts(candidate));
  const maxCost = Math.min(...costs) * COST_TOLERANCE;
  let best: [number, number] = [0, -1];
  let firstIndex = 0;
  costs.forEach((cost, index) => {
    if (cost > maxCost) firstIndex = index + 1;
    else if (index - firstIndex > best[1] - best[0]) best = [firstIndex, index];
  });
  return best;
}

/** Names the hazard that makes `rejected` worse than its neighbour `accepted`. */
function explainRejection(
  rejected: Candidate | undefined,
  accepted: Candidate,
): TimedHazard | undefined {
  const hazard =
    rejected && HAZARDS.find((item) => sumCosts(rejected, item) > sumCosts(accepted, item));
  if (!hazard) return undefined;
  const timesMs = rejected.encounters.flatMap((item) =>
    item.hazard === hazard ? item.timeMs : [],
  );
  const isEarlier = rejected.startMs < accepted.startMs;
  return { hazard, timeMs: isEarlier ? Math.max(...timesMs) + HOUR_MS : Math.min(...timesMs) };
}

/** Recommends when to start `walk` on `date`. Without a forecast, only daylight counts. */
export function planDeparture(
  walk: Walk,
  { date, nowMs, reasons = [], ...daylight }: DepartureOptions,
): DepartureAdvice {
  const durationMs = walk.waypoints.at(-1)!.elapsedMs;
  const window = reasons.find((reason) => reason.kind === 'window');
  const dayStartsMs = listDaylightStarts(durationMs, daylight, nowMs);
  const startsMs = window ? selectWindowStarts(dayStartsMs, durationMs, window) : dayStartsMs;
  const fallbackMs = roundUpToStep(Math.max(daylight.sunriseMs - TWILIGHT_MS, nowMs));
  const candidates = (startsMs.length > 0 ? startsMs : [fallbackMs]).map((startMs) => ({
    startMs,
    encounters: listEncounters(walk, startMs, computeMarginMs(durationMs)),
  }));
  const [firstIndex, lastIndex] = findBestRange(candidates);
  const [first, last] = [candidates[firstIndex]!, candidates[lastIndex]!];
  const usualStartMs = getParisDayStart(date).getTime() + USUAL_START_HOUR * HOUR_MS;
  const suggestedMs = clampValue(usualStartMs, first.startMs, last.startMs);
  const suggested = candidates.find(({ startMs }) => startMs === suggestedMs)!;
  return {
    ...daylight,
    status: getDaylightStatus(durationMs, daylight, nowMs),
    earliestMs: first.startMs,
    latestMs: last.startMs,
    suggestedMs,
    before:
      explainRejection(candidates[firstIndex - 1], first) ?? explainWindowBound(window, 'startMs'),
    after: explainRejection(candidates[lastIndex + 1], last) ?? explainWindowBound(window, 'endMs'),
    unavoidable: HAZARDS.find((hazard) => sumCosts(suggested, hazard) > 0),
  };
}
