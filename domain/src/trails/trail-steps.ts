import type { TrailWays, TurnType, WayStretch } from './trail-ways';

/** A shorter part outside the path network is no step of its own. */
const MIN_UNMAPPED_LENGTH_M = 150;

/** A step is described by the way that it mostly follows over this first length. */
const DESCRIBED_LENGTH_M = 100;

/** A turn this close to an end is no step. Only a walker who joins a loop elsewhere takes it. */
export const STEP_END_MARGIN_M = 20;

export interface TrailStep {
  /** With `unmapped`, the track leaves the known ways. With `straight`, it rejoins them. */
  type: TurnType | 'depart' | 'unmapped' | 'straight' | 'arrive';
  /** From the start of the track. */
  distanceM: number;
  /** To the next step. */
  lengthM: number;
  /** The way that the step leads onto. */
  way?: WayStretch;
}

/** Returns the stretch that covers most of the span between two distances, in either order. */
export function findMainStretch(
  { stretches }: TrailWays,
  fromM: number,
  toM: number,
): WayStretch | undefined {
  const [minM, maxM] = [Math.min(fromM, toM), Math.max(fromM, toM)];
  let main: { stretch?: WayStretch; overlapM: number } = { overlapM: 0 };
  for (const stretch of stretches) {
    const overlapM = Math.min(maxM, stretch.endM) - Math.max(minM, stretch.startM);
    if (overlapM > main.overlapM) main = { stretch, overlapM };
  }
  return main.stretch;
}

type StepStart = Pick<TrailStep, 'type' | 'distanceM'>;

function listUnmappedSteps({ stretches, lengthM }: TrailWays): StepStart[] {
  return [0, ...stretches.map(({ endM }) => endM)].flatMap((startM, index): StepStart[] => {
    const endM = stretches[index]?.startM ?? lengthM;
    if (endM - startM < MIN_UNMAPPED_LENGTH_M) return [];
    const rejoins: StepStart[] = endM < lengthM ? [{ type: 'straight', distanceM: endM }] : [];
    return [{ type: 'unmapped', distanceM: startM }, ...rejoins];
  });
}

/** Lists the steps in the track's direction. The first is `depart` or `unmapped`. */
export function listTrailSteps(ways: TrailWays): TrailStep[] {
  const starts = [
    ...listUnmappedSteps(ways),
    ...ways.turns.flatMap(({ type, distanceM }) =>
      type && distanceM < ways.lengthM - STEP_END_MARGIN_M ? [{ type, distanceM }] : [],
    ),
  ].sort((left, right) => left.distanceM - right.distanceM);
  if (starts[0]?.distanceM !== 0) starts.unshift({ type: 'depart', distanceM: 0 });
  starts.push({ type: 'arrive', distanceM: ways.lengthM });
  return starts.map(({ type, distanceM }, index) => {
    const lengthM = (starts[index + 1]?.distanceM ?? distanceM) - distanceM;
    const describedEndM = distanceM + Math.min(lengthM, DESCRIBED_LENGTH_M);
    return { type, distanceM, lengthM, way: findMainStretch(ways, distanceM, describedEndM) };
  });
}
