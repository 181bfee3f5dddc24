import type { Waypoint } from '../useWaypoints';
import type { SheetContent } from './sheetContent';

/** What fits under the smallest map, in two columns. */
export const SHEET_MAX_ROW_COUNT = 56;

/** Rows that stay free for waypoints when the steps are printed. */
const WAYPOINT_MIN_ROW_COUNT = 8;

/** From the most to the least useful on the ground. */
const WAYPOINT_PRIORITY: Waypoint['type'][] = [
  'hut',
  'drinkingWater',
  'sight',
  'shelter',
  'water',
  'toilets',
];

interface SheetRow {
  trackDistanceKm: number;
  label: string;
  description?: string;
  isWaypoint: boolean;
}

interface SheetRows {
  rows: SheetRow[];
  areStepsOmitted: boolean;
  omittedWaypointCount: number;
}

/** Keeps `count` items at most, spread evenly. */
function sampleItems<Item>(items: readonly Item[], count: number): readonly Item[] {
  if (items.length <= count) return items;
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor(((index + 0.5) * items.length) / count)]!,
  );
}

/** Prints every step or none, since a list that skips a turn would mislead. */
export function selectSheetRows({
  steps,
  waypoints,
}: Pick<SheetContent, 'steps' | 'waypoints'>): SheetRows {
  const reservedCount = Math.min(waypoints.length, WAYPOINT_MIN_ROW_COUNT);
  const areStepsOmitted = steps.length + reservedCount > SHEET_MAX_ROW_COUNT;
  const stepRows = (areStepsOmitted ? [] : steps).map((step): SheetRow => ({
    ...step,
    label: step.instruction,
    isWaypoint: false,
  }));
  const keptWaypoints: Waypoint[] = [];
  for (const type of WAYPOINT_PRIORITY) {
    const freeCount = SHEET_MAX_ROW_COUNT - stepRows.length - keptWaypoints.length;
    const candidates = waypoints.filter((waypoint) => waypoint.type === type);
    keptWaypoints.push(...sampleItems(candidates, freeCount));
  }
  // The arrival stays last, although a waypoint's distance is rounded.
  const arrivalRows = stepRows.splice(-1);
  const rows = [
    ...stepRows,
    ...keptWaypoints.map((waypoint) => ({ ...waypoint, isWaypoint: true })),
  ];
  rows.sort((left, right) => left.trackDistanceKm - right.trackDistanceKm);
  return {
    rows: [...rows, ...arrivalRows],
    areStepsOmitted,
    omittedWaypointCount: waypoints.length - keptWaypoints.length,
  };
}
