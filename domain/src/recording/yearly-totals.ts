import { groupBy } from '../collections/group-by';
import type { WalkSummary } from '../walks/walk';
import type { Outing } from './outing';

export type RecordedWalk = WalkSummary & { outing: Outing };

export interface YearTotals {
  /** In the device's time zone. */
  year: number;
  /** From the most recent. */
  walks: RecordedWalk[];
  distanceKm: number;
  /** Null when no walk of the year has a known climb. */
  gainM: number | null;
  movingTimeS: number;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the years that have a recorded walk, from the most recent. */
export function listYearTotals(allWalks: readonly WalkSummary[]): YearTotals[] {
  const recordedWalks = allWalks
    .filter((walk): walk is RecordedWalk => walk.outing !== undefined)
    .sort((left, right) => Date.parse(right.outing.startedAt) - Date.parse(left.outing.startedAt));
  const walksByYear = groupBy(recordedWalks, ({ outing }) =>
    new Date(outing.startedAt).getFullYear(),
  );
  return [...walksByYear].map(([year, walks]) => {
    const gainsM = walks.flatMap(({ trail }) => trail?.gainM ?? []);
    return {
      year,
      walks,
      distanceKm: sumValues(walks.map(({ trail }) => trail?.distanceKm ?? 0)),
      gainM: gainsM.length > 0 ? sumValues(gainsM) : null,
      movingTimeS: sumValues(walks.map(({ outing }) => outing.movingTimeS)),
    };
  });
}
