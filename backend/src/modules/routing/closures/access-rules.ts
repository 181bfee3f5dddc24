import type { TravelMode } from '@vadrouille/domain/routing/route';

import { evaluateCondition, HOURS } from './access-condition';

export interface AccessRule {
  isOpen: boolean;
  condition: string;
}

export interface AccessSchedule {
  /** By descending priority. */
  rules: AccessRule[];
  isOpenByDefault: boolean;
  /** One departure a day makes a ferry usable. */
  isFerry: boolean;
}

/** A way, or a gate, that is not always passable. */
export interface RestrictedWay {
  /** A gate has a single position. */
  positions: [lon: number, lat: number][];
  schedules: Partial<Record<TravelMode, AccessSchedule>>;
  isTidal: boolean;
}

/** A `restricted` way is closed for some hours, or in conditions that are not dated. */
export type DayAccess = 'open' | 'restricted' | 'closed';

/** A way is closed on a date when it is closed for most of these hours. */
const TRAVEL_HOURS = { start: 9, end: 18 };

export function computeDayAccess(
  { rules, isOpenByDefault, isFerry }: AccessSchedule,
  date: string,
): DayAccess {
  const evaluatedRules = rules.map(({ isOpen, condition }) => ({
    isOpen,
    activeHours: evaluateCondition(condition, date),
  }));
  const closedHours = HOURS.filter(
    (hour) =>
      !(evaluatedRules.find(({ activeHours }) => activeHours?.[hour])?.isOpen ?? isOpenByDefault),
  );
  const { start, end } = TRAVEL_HOURS;
  const isClosed = isFerry
    ? closedHours.length === HOURS.length
    : closedHours.filter((hour) => hour >= start && hour < end).length > (end - start) / 2;
  if (isClosed) return 'closed';
  const mayClose = evaluatedRules.some(({ isOpen, activeHours }) => !isOpen && !activeHours);
  return mayClose || (closedHours.length > 0 && !isFerry) ? 'restricted' : 'open';
}
