import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { createIndexedLine, listProjections } from '@vadrouille/domain/navigation/indexed-line';
import {
  type Loop,
  LOOP_PLACE_RADIUS_M,
  type LoopQuery,
  MAX_LOOP_COUNT,
  MAX_LOOP_ERROR,
  MAX_REPEATED_SHARE,
} from '@vadrouille/domain/routing/loop';
import { computeDurationMin } from '@vadrouille/domain/trails/duration';
import {
  getCoordinates,
  type MeasuredSegment,
  measureTrack,
} from '@vadrouille/domain/trails/track';
import { mean, sum } from 'd3-array';

import { encodeShape } from '../engine/valhalla-api';
import { measureWalk } from '../measure-walk';
import type { RoutingContext } from '../routing-context';
import { isDistinctLoop, type LoopCandidate } from './loop-candidate';
import { findStart, listBarrierNodes, type LoopArea, readLoopArea } from './read-network';
import { searchLoops } from './search-loops';
import { createPathLine, listPathNodes, type NetworkEdge } from './walk-network';
import { weighClimbs } from './weigh-climbs';

/** The radii of the network to try, as shares of the length. Only a sparse one needs the second. */
const RADIUS_SHARES = [0.36, 0.6];
const MAX_SPARSE_EDGE_COUNT = 4000;

/** Each search for a duration corrects the length by the pace of the previous one's loops. */
const MAX_DURATION_SEARCH_COUNT = 3;

/** The search is repeated without the barriers that its best loops met. */
const MAX_BARRIER_SEARCH_COUNT = 4;

export type DatedLoopQuery = LoopQuery & { date: string };

interface LoopSearch {
  context: RoutingContext;
  query: DatedLoopQuery;
  area: LoopArea;
}

interface MeasuredLoop {
  candidate: LoopCandidate;
  loop: Loop;
}

async function measureLoop(
  { context, query, area: { network, places } }: LoopSearch,
  { edgeIndexes }: LoopCandidate,
): Promise<Loop> {
  const coordinates = createPathLine(network, edgeIndexes);
  const edges = edgeIndexes.map((index) => network.edges[index]!);
  const lengthM = sum(edges, (edge) => edge.distanceM);
  const repeatedM = 2 * (lengthM - sum(new Set(edges), (edge) => edge.distanceM));
  const flatDurationS = computeDurationMin(lengthM / 1000, 0, 0) * 60;
  const leg = {
    shape: encodeShape(coordinates),
    maneuvers: [
      { time: flatDurationS, begin_shape_index: 0, end_shape_index: coordinates.length - 1 },
    ],
    summary: { has_toll: edges.some((edge) => edge.mayBeDemanding) },
  };
  const [line] = measureTrack([coordinates]) as [MeasuredSegment];
  const walk = await measureWalk(context.callValhalla, await context.readFiller(), leg, line);
  const isRestricted = context.restrictions
    .listSegments(coordinates, 'walk', query.date)
    .some(({ access }) => access === 'restricted');
  const indexedLine = createIndexedLine([coordinates]);
  const roundShare = (partM: number): number => Math.floor((100 * partM) / lengthM + 1e-6) / 100;
  const computeShare = (matches: (edge: NetworkEdge) => boolean): number =>
    roundShare(sum(edges.filter(matches), (edge) => edge.distanceM));
  return {
    distanceM: Math.round(lengthM),
    durationS: Math.round(sum(walk.durationsS)),
    geometry: { type: 'LineString', coordinates },
    gainM: walk.gainM,
    warnings: [
      ...(walk.hasDemandingPath ? (['demanding_path'] as const) : []),
      ...(isRestricted ? (['restricted'] as const) : []),
    ],
    originGapM: Math.round(computeDistanceM(query.from, getCoordinates(coordinates[0]!))),
    repeatedShare: roundShare(repeatedM),
    pathShare: computeShare((edge) => edge.isPath),
    waymarkedShare: computeShare((edge) => edge.isWaymarked),
    places: places.filter(
      (place) => listProjections(indexedLine, place, LOOP_PLACE_RADIUS_M).length > 0,
    ),
  };
}

/** Returns the best loops of about `targetM` that differ from each other and from `kept`. */
async function selectCandidates(
  { context, area: { network } }: LoopSearch,
  targetM: number,
  kept: readonly LoopCandidate[],
): Promise<LoopCandidate[]> {
  const selected = [...kept];
  for (let searchIndex = 0; searchIndex < MAX_BARRIER_SEARCH_COUNT; searchIndex++) {
    const barrierNodes = new Set<number>();
    for (const candidate of await searchLoops(network, targetM)) {
      if (selected.length === MAX_LOOP_COUNT) break;
      if (!isDistinctLoop(network, candidate, selected)) continue;
      const nodes = listPathNodes(network, candidate.edgeIndexes);
      if (nodes.some((node) => barrierNodes.has(node))) continue;
      const newNodes = await listBarrierNodes(context.callValhalla, network, nodes);
      if (newNodes.length === 0) selected.push(candidate);
      for (const node of newNodes) barrierNodes.add(node);
    }
    if (selected.length === MAX_LOOP_COUNT || barrierNodes.size === 0) break;
    for (const node of barrierNodes) {
      for (const index of network.nodes[node]!.edgeIndexes) network.edges[index]!.cost = Infinity;
    }
  }
  return selected.slice(kept.length);
}

/** The length of the requested loop, on flat ground when `query` has a duration. */
function getFlatLengthM({ distanceKm, durationMin = 0 }: LoopQuery): number {
  return 1000 * (distanceKm ?? durationMin / computeDurationMin(1, 0, 0));
}

async function listLoops(search: LoopSearch): Promise<Loop[]> {
  const { durationMin } = search.query;
  const accepted: MeasuredLoop[] = [];
  let targetM = getFlatLengthM(search.query);
  for (let searchIndex = 0; searchIndex < MAX_DURATION_SEARCH_COUNT; searchIndex++) {
    const kept = accepted.map(({ candidate }) => candidate);
    const results = await Promise.all(
      (await selectCandidates(search, targetM, kept)).map(async (candidate) => ({
        candidate,
        loop: await measureLoop(search, candidate),
      })),
    );
    if (durationMin === undefined) return results.map(({ loop }) => loop);
    const getRatio = ({ loop }: MeasuredLoop): number => loop.durationS / (60 * durationMin);
    const rejected = results.filter(
      (result) =>
        Math.abs(getRatio(result) - 1) >= MAX_LOOP_ERROR ||
        result.loop.repeatedShare >= MAX_REPEATED_SHARE,
    );
    accepted.push(...results.filter((result) => !rejected.includes(result)));
    if (rejected.length === 0) break;
    targetM = mean(rejected, (result) => result.candidate.lengthM / getRatio(result))!;
  }
  return accepted.map(({ loop }) => loop);
}

/** Lists up to `MAX_LOOP_COUNT` walks that end where they start. Throws outside the network. */
export async function computeLoops(
  context: RoutingContext,
  query: DatedLoopQuery,
): Promise<Loop[]> {
  const start: Coordinates = await findStart(context.callValhalla, query.from);
  let [loops, edgeCount]: [Loop[], number] = [[], 0];
  for (const radiusShare of RADIUS_SHARES) {
    const area = await readLoopArea(
      context,
      start,
      radiusShare * getFlatLengthM(query),
      query.date,
    );
    if (area.network.edges.length === edgeCount) break;
    edgeCount = area.network.edges.length;
    if (query.durationMin) await weighClimbs(await context.readFiller(), area.network);
    const areaLoops = await listLoops({ context, query, area });
    if (areaLoops.length >= loops.length) loops = areaLoops;
    if (loops.length >= (edgeCount > MAX_SPARSE_EDGE_COUNT ? 1 : MAX_LOOP_COUNT)) break;
  }
  return loops;
}
