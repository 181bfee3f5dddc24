import type { Bulletin, BulletinReport } from '../bulletins/bulletin';
import type { Danger, DangerType } from '../dangers/danger';
import type { PlaceAccess } from '../places/access';
import type { TimeRange } from '../places/opening-periods';
import type { Place, PlaceSummary } from '../places/place';
import type { PlanDay, WeatherProblem } from '../planning/plan-day';
import type { StationReference, TideExtreme, TideReport } from '../tides/tide';
import type { WeatherHour } from '../weather/weather-hour';

/** Converts a hike's duration without breaks to one with breaks. */
export const BREAK_FACTOR = 1.25;

export type OutingPlace = Pick<PlaceSummary, 'name' | 'category' | 'lon' | 'lat'> &
  Partial<Pick<Place, 'access' | 'openingPeriods' | 'marketWeekdays' | 'marketSchedule'>> & {
    trail?: { durationMin: number | null; maxElevationM?: number | null };
  };

/** What is known of one day at one place. An absent field is unknown, which the answer says. */
export interface Outing {
  place: OutingPlace;
  /** The result of `isIndoorPlace`, which is too slow to repeat for each date. */
  isIndoor: boolean;
  date: string;
  nowMs: number;
  day?: PlanDay;
  /** They may cover other dates too. Without them, the day counts as a whole. */
  hours?: readonly WeatherHour[];
  /** The altitude of the snow depth of `hours`. */
  snowElevationM?: number | null;
  bulletinReport?: BulletinReport;
  dangers?: readonly Pick<Danger, 'type' | 'status' | 'expiresAt'>[];
  /** It may cover other dates too. Null away from a tidal coast. */
  tides?: Omit<TideReport, 'curve'> | null;
}

export interface Period {
  startMs: number;
  endMs: number;
}

/** From the least serious. `gap` is missing data. */
const SEVERITIES = ['info', 'gap', 'caution', 'avoid'] as const;
export type Severity = (typeof SEVERITIES)[number];

export type Reason = { severity: Severity } & (
  | { kind: 'access'; access: Exclude<PlaceAccess, 'open' | 'unknown'> }
  | { kind: 'open'; times: TimeRange[] }
  | { kind: 'closed' | 'no_market' | 'already_closed' | 'hours_unknown' }
  | { kind: 'bulletin'; bulletin: Bulletin }
  | { kind: 'bulletin_missing'; coverage: BulletinReport['coverage'][number] }
  | { kind: 'danger'; type: DangerType }
  | { kind: 'outlook'; day: PlanDay }
  | { kind: 'weather'; problem: WeatherProblem }
  /** The longest period without `problem`. A bound is null where the visit's day ends anyway. */
  | { kind: 'window'; problem: WeatherProblem; startMs: number | null; endMs: number | null }
  | { kind: 'tidal_passage' | 'islet' | 'tide'; extremes: TideExtreme[]; station: StationReference }
  | { kind: 'sunset' | 'dark' | 'too_late' | 'too_long'; sunsetMs: number }
  | { kind: 'snow_cover' }
  | { kind: 'weather_unknown' | 'summit_unknown' | 'conditions_unknown' | 'dangers_unknown' }
);

export interface Assessment {
  date: string;
  /** `unknown` when nothing speaks against the outing, but no forecast speaks for it. */
  verdict: 'go' | 'caution' | 'avoid' | 'unknown';
  /** True when a reason is a gap: the answer must not sound sure. */
  isTentative: boolean;
  /** The most serious first. */
  reasons: Reason[];
  /** The hours in which to go, by daylight, opening times and weather. */
  period: Period;
  /** Ranks the days of one verdict, lowest first. Null without a forecast. */
  penalty: number | null;
}

export function dependsOnTide({ tides }: Pick<Outing, 'tides'>): boolean {
  return Boolean(tides?.hasTidalPassage || tides?.isOnIslet);
}

export function compareSeverities(left: Reason, right: Reason): number {
  return SEVERITIES.indexOf(right.severity) - SEVERITIES.indexOf(left.severity);
}
