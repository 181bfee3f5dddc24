import { computeBearingDeg } from '@vadrouille/domain/geo/bearing';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import {
  findNearestPass,
  getPoseAtDistance,
  type IndexedLine,
} from '@vadrouille/domain/navigation/indexed-line';
import type { TrailTurn, TurnType } from '@vadrouille/domain/trails/trail-ways';
import { least, sum } from 'd3-array';

import { type Junction, MAX_OFFSET_M } from './trace-line';

/** The line's direction is measured over this length on each side of a junction. */
const ARM_LENGTH_M = 20;

/** Junctions this close along the line are one, such as both sides of a road that is crossed. */
const MAX_JUNCTION_SPAN_M = 15;

const MIN_TURN_DEG = 45;
const MIN_SHARP_TURN_DEG = 125;

/** At a fork, a branch can be taken for the way on unless it bends more by this angle. */
const FORK_MARGIN_DEG = 25;

/** Two headings this close are of the same edge. */
const SAME_EDGE_DEG = 3;

/** A line turns around where it is back within the tolerance at each of these distances. */
const TURNAROUND_DISTANCES_M = [25, 50, 75];
const TURNAROUND_TOLERANCE_M = 10;
const TURNAROUND_SPAN_M = 40;

interface Located {
  distanceM: number;
}

/** Returns the angle from `fromDeg` to `toDeg` in [−180, 180). It is positive to the right. */
function computeAngleDeg(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

/** Splits `items` into groups that each lie within `spanM` of their first item. */
function groupByDistance<Item extends Located>(items: Item[], spanM: number): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && item.distanceM - group[0].distanceM <= spanM) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** `exitDeg` is the line's bearing after the junction, and `exitEdgeDeg` that of its way. */
function classifyTurn(
  approachDeg: number,
  exitDeg: number,
  exitEdgeDeg: number,
  branchesDeg: readonly number[],
): TurnType | null {
  const angleDeg = computeAngleDeg(approachDeg, exitDeg);
  const side = angleDeg < 0 ? 'left' : 'right';
  if (Math.abs(angleDeg) >= MIN_SHARP_TURN_DEG) return `sharp_${side}`;
  if (Math.abs(angleDeg) >= MIN_TURN_DEG) return side;
  const maxBranchAngleDeg = Math.abs(angleDeg) + FORK_MARGIN_DEG;
  const branchSides = new Set(
    branchesDeg
      .filter((branchDeg) => Math.abs(computeAngleDeg(approachDeg, branchDeg)) < maxBranchAngleDeg)
      .map((branchDeg) => Math.sign(computeAngleDeg(exitEdgeDeg, branchDeg))),
  );
  if (branchSides.size !== 1) return null;
  return branchSides.has(1) ? 'keep_left' : 'keep_right';
}

function describeJunction(
  line: IndexedLine,
  nodes: [Junction & Located, ...(Junction & Located)[]],
): Omit<TrailTurn, keyof Coordinates> {
  const [first, last] = [nodes[0], nodes.at(-1)!];
  const getBearingDeg = ({ distanceM }: Located, shiftM: number): number =>
    computeBearingDeg(
      getPoseAtDistance(line, distanceM).point,
      getPoseAtDistance(line, distanceM + shiftM).point,
    );
  const backwardDeg = getBearingDeg(first, -ARM_LENGTH_M);
  const forwardDeg = getBearingDeg(last, ARM_LENGTH_M);
  // A match that enters a side way and comes back lists the line's own ways as branches.
  const branchesDeg = nodes
    .flatMap((node) => node.branchesDeg)
    .filter((branchDeg) =>
      [first.backwardDeg, last.forwardDeg].every(
        (edgeDeg) => Math.abs(computeAngleDeg(edgeDeg, branchDeg)) > SAME_EDGE_DEG,
      ),
    );
  return {
    distanceM: (first.distanceM + last.distanceM) / 2,
    type: classifyTurn(backwardDeg + 180, forwardDeg, last.forwardDeg, branchesDeg),
    reverseType: classifyTurn(forwardDeg + 180, backwardDeg, first.backwardDeg, branchesDeg),
  };
}

/** Lists the distances at which the line goes back the way that it came. */
function listTurnaroundsM(line: IndexedLine): number[] {
  const candidates = line.edgeStartsM.flatMap((distanceM) => {
    const separationsM = TURNAROUND_DISTANCES_M.map((shiftM) =>
      computeDistanceM(
        getPoseAtDistance(line, distanceM - shiftM).point,
        getPoseAtDistance(line, distanceM + shiftM).point,
      ),
    );
    const isRetraced = Math.max(...separationsM) <= TURNAROUND_TOLERANCE_M;
    return isRetraced ? [{ distanceM, separationM: sum(separationsM) }] : [];
  });
  return groupByDistance(candidates, TURNAROUND_SPAN_M).map(
    (group) => least(group, ({ separationM }) => separationM)!.distanceM,
  );
}

/** Lists the turns of a line without gaps, in order. Angles are the line's, as the map shows it. */
export function listTurns(line: IndexedLine, junctions: readonly Junction[]): TrailTurn[] {
  const turnaroundsM = listTurnaroundsM(line);
  const nodes = junctions
    .flatMap((junction) => {
      const pass = findNearestPass(line, junction, MAX_OFFSET_M, junction.sampleDistanceM);
      return pass ? [{ ...junction, distanceM: pass.distanceM }] : [];
    })
    .filter(({ distanceM }) =>
      [0, ...turnaroundsM, line.lengthM].every((endM) => Math.abs(distanceM - endM) > ARM_LENGTH_M),
    )
    .sort((left, right) => left.distanceM - right.distanceM);
  return [
    ...groupByDistance(nodes, MAX_JUNCTION_SPAN_M).map((group) => describeJunction(line, group)),
    ...turnaroundsM.map(
      (distanceM) => ({ distanceM, type: 'u_turn', reverseType: 'u_turn' }) as const,
    ),
  ]
    .filter(({ type, reverseType }) => type ?? reverseType)
    .map((turn) => ({ ...getPoseAtDistance(line, turn.distanceM).point, ...turn }))
    .sort((left, right) => left.distanceM - right.distanceM);
}
