import { TRAVEL_MODES, type TravelMode } from '@vadrouille/domain/routing/route';

import { evaluateCondition } from '../../modules/routing/closures/access-condition';
import type {
  AccessRule,
  AccessSchedule,
  RestrictedWay,
} from '../../modules/routing/closures/access-rules';

type TagRecord = Record<string, string>;

/** From the most specific. */
const ACCESS_KEYS: Record<TravelMode, [string, ...string[]]> = {
  car: ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
  walk: ['foot', 'access'],
};
const PERMITTING_VALUES = new Set(['yes', 'designated', 'permissive', 'customers', 'discouraged']);
const RESTRICTION_KEY_PATTERN = /:conditional$|^(?:opening_hours|seasonal|tidal|ford|hazard)$/;

/** A condition may contain ";" only between parentheses, although mappers often omit them. */
const RULE_PATTERN = /(?:^|;)\s*([a-z_]+)\s*@(.*?)(?=;\s*[a-z_]+\s*@|$)/gi;
/** These conditions concern lorries, trailers and parking. */
const VEHICLE_CONDITION_PATTERN = /(?:weight|length|width|height|axle|stay)\w*\s*>|hazmat|trailer/i;
const TIDE_PATTERN = /tide|tidal|marée/i;
/** The hours of these barriers are those of their staff. */
const STAFFED_BARRIERS = new Set(['toll_booth', 'border_control']);
/** Any date shows whether a condition can be evaluated. */
const PROBE_DATE = '2027-01-01';

function isCalendarCondition(condition: string): boolean {
  return evaluateCondition(condition, PROBE_DATE) !== undefined;
}

/** Lists by descending priority: of the rules that match, the last one written applies. */
function parseRules(value = ''): AccessRule[] {
  return [...value.replaceAll(/[()]/g, ' ').matchAll(RULE_PATTERN)]
    .map(([, access = '', condition = '']) => ({
      isOpen: PERMITTING_VALUES.has(access.toLowerCase()),
      condition: condition.trim(),
    }))
    .filter(({ isOpen, condition }) =>
      isOpen
        ? isCalendarCondition(condition)
        : !VEHICLE_CONDITION_PATTERN.test(condition) && !TIDE_PATTERN.test(condition),
    )
    .reverse();
}

/** Returns the only period in which the element is open, from `opening_hours` or `seasonal`. */
function findOpenPeriod({
  opening_hours: hours,
  seasonal,
  barrier,
}: TagRecord): string | undefined {
  if (STAFFED_BARRIERS.has(barrier ?? '')) return undefined;
  return [hours, seasonal?.replaceAll(';', ',')].find(
    (period) => period !== undefined && period !== '24/7' && isCalendarCondition(period),
  );
}

interface ModeRestriction {
  schedule: AccessSchedule;
  /** True when the plain tags forbid what a condition permits. */
  isForbiddenByDefault: boolean;
}

function parseModeRestriction(tags: TagRecord, mode: TravelMode): ModeRestriction | undefined {
  const rules: AccessRule[] = [];
  let plainValue: string | undefined;
  for (const key of ACCESS_KEYS[mode]) {
    rules.push(...parseRules(tags[`${key}:conditional`]));
    plainValue ??= tags[key];
    // `motor_vehicle=yes` beside `access:conditional` does not mean that the pass stays open.
    if (plainValue === 'no' || (plainValue !== undefined && mode === 'walk')) break;
  }
  const isForbiddenByDefault =
    !PERMITTING_VALUES.has(plainValue ?? 'yes') && rules.some(({ isOpen }) => isOpen);
  if (plainValue === 'no' && !isForbiddenByDefault) return undefined;
  const openPeriod = isForbiddenByDefault ? undefined : findOpenPeriod(tags);
  if (openPeriod) rules.push({ isOpen: true, condition: openPeriod });
  else if (tags.seasonal === 'yes' && rules.length === 0) {
    rules.push({ isOpen: false, condition: '"off season"' });
  }
  const isOpenByDefault = !isForbiddenByDefault && !openPeriod;
  if (isOpenByDefault && rules.every(({ isOpen }) => isOpen)) return undefined;
  const schedule = { rules, isOpenByDefault, isFerry: tags.route === 'ferry' };
  return { schedule, isForbiddenByDefault };
}

function isTidal(tags: TagRecord): boolean {
  const keys = [...ACCESS_KEYS.car, 'foot'].map((key) => `${key}:conditional`);
  return (
    (tags.tidal ?? 'no') !== 'no' ||
    [...keys, 'ford', 'hazard'].some((key) => TIDE_PATTERN.test(tags[key] ?? ''))
  );
}

export interface ParsedRestrictions extends Omit<RestrictedWay, 'positions'> {
  /** The tags for Valhalla, which must admit each mode that the element admits on some date. */
  graphTags: TagRecord;
}

/** Reads the dated closures and the tides of a way or a gate. Returns undefined without any. */
export function parseRestrictions(tags: TagRecord): ParsedRestrictions | undefined {
  if (!Object.keys(tags).some((key) => RESTRICTION_KEY_PATTERN.test(key))) return undefined;
  const parsed: ParsedRestrictions = {
    schedules: {},
    isTidal: isTidal(tags),
    graphTags: { ...tags },
  };
  for (const mode of TRAVEL_MODES) {
    const restriction = parseModeRestriction(tags, mode);
    if (!restriction) continue;
    parsed.schedules[mode] = restriction.schedule;
    if (restriction.isForbiddenByDefault) parsed.graphTags[ACCESS_KEYS[mode][0]] = 'yes';
  }
  return parsed.isTidal || Object.keys(parsed.schedules).length > 0 ? parsed : undefined;
}
