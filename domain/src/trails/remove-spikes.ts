import { interpolateSeries, type Series } from './series';

/** A spike stands above or below the track on both sides, by more than this slope and margin. */
const SPIKE_MIN_SLOPE = 0.7;
const SPIKE_MARGIN_M = 5;

/** Distances at which a point is compared with the track on each side. */
const PROBE_OFFSETS_M = [10, 30, 100];

/** A receiver may record wrong values for this distance, then jump to the true elevation. */
const SETTLING_LENGTH_M = 100;
const JUMP_MIN_SLOPE = 2;
const JUMP_MARGIN_M = 20;

function findExcessSign(elevations: Series, index: number, direction: number): number {
  const distanceM = elevations.distancesM[index] ?? 0;
  const elevationM = elevations.values[index] ?? 0;
  for (const offsetM of PROBE_OFFSETS_M) {
    const heightM = elevationM - interpolateSeries(elevations, distanceM + direction * offsetM);
    if (Math.abs(heightM) > SPIKE_MARGIN_M + SPIKE_MIN_SLOPE * offsetM) return Math.sign(heightM);
  }
  return 0;
}

function isSpike(elevations: Series, index: number): boolean {
  const sign = findExcessSign(elevations, index, -1);
  return sign !== 0 && sign === findExcessSign(elevations, index, 1);
}

function filterSeries({ distancesM, values }: Series, isKept: readonly boolean[]): Series {
  return {
    distancesM: distancesM.filter((_, index) => isKept[index]),
    values: values.filter((_, index) => isKept[index]),
  };
}

/** Removes the points at each end that a vertical jump separates from the rest. */
function trimUnsettledEnds(elevations: Series): Series {
  const { distancesM, values } = elevations;
  const [startM, endM] = [distancesM[0] ?? 0, distancesM.at(-1) ?? 0];
  const maxTrimM = Math.min(SETTLING_LENGTH_M, (endM - startM) / 4);
  let [keptStartM, keptEndM] = [startM, endM];
  for (let index = 1; index < values.length; index++) {
    const fromM = distancesM[index - 1] ?? 0;
    const toM = distancesM[index] ?? 0;
    const changeM = Math.abs((values[index] ?? 0) - (values[index - 1] ?? 0));
    if (changeM <= JUMP_MARGIN_M + JUMP_MIN_SLOPE * (toM - fromM)) continue;
    if (fromM - startM <= maxTrimM) keptStartM = toM;
    if (endM - toM <= maxTrimM) keptEndM = Math.min(keptEndM, fromM);
  }
  return filterSeries(
    elevations,
    distancesM.map((distanceM) => distanceM >= keptStartM && distanceM <= keptEndM),
  );
}

/** Removes the points that no path can reach: receiver faults, and cliffs beside the track. */
export function removeSpikes(elevations: Series): Series {
  const isKept = elevations.distancesM.map((_, index) => !isSpike(elevations, index));
  return trimUnsettledEnds(filterSeries(elevations, isKept));
}
