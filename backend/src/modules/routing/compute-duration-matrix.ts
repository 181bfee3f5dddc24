import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { MAX_DESTINATION_GAP_M, ROUTING_BBOX } from '@vadrouille/domain/routing/limits';
import type { DurationMatrix } from '@vadrouille/domain/trips/optimize-order';

import { isUsableUntilClosure, listExclusions, MAX_SEARCH_COUNT } from './closures/closed-segments';
import { type CallValhalla, decodeShape, type MatrixCell } from './engine/valhalla-api';
import { findEdgeWithin, ignoreNoPath } from './find-leg';
import type { RoutingContext } from './routing-context';
import {
  createCosting,
  createExcludedLocations,
  createStopLocation,
  listCostings,
  type TravelConditions,
} from './valhalla-request';

/** In seconds. Null when closures cut every road, and undefined when the graph has none. */
export type DriveDuration = number | null | undefined;

interface MatrixQuery extends TravelConditions {
  sources: Coordinates[];
  targets: Coordinates[];
  /** Unlike `avoid`, leaves a pair that needs a ferry without a duration. */
  excludesFerries?: boolean;
}

function createLocations(stops: Coordinates[]): object[] {
  return stops.map((stop) => createStopLocation(stop, 'car'));
}

/** Lists the cells row by row. Valhalla rejects the whole matrix when a pair is unconnected. */
async function requestCells(
  { callValhalla, restrictions }: RoutingContext,
  { sources, targets, avoid, excludesFerries }: MatrixQuery,
  exclusions: Coordinates[],
): Promise<MatrixCell[] | undefined> {
  let cells: MatrixCell[] | undefined;
  const costings = excludesFerries ? [createCosting('car', ['ferry'])] : listCostings('car', avoid);
  for (const costing of costings) {
    const reply = await callValhalla('matrix', {
      ...costing,
      sources: createLocations(sources),
      targets: createLocations(targets),
      exclude_locations: createExcludedLocations(exclusions),
      shape_format: restrictions.isEmpty ? 'no_shape' : 'polyline6',
      verbose: true,
    }).catch(ignoreNoPath);
    const stricterCells = cells ?? [];
    cells =
      reply?.sources_to_targets.flat().map((cell, index) => {
        const stricterCell = stricterCells[index];
        return stricterCell && stricterCell.time !== null ? stricterCell : cell;
      }) ?? cells;
    if (cells?.every(({ time }) => time !== null)) break;
  }
  return cells;
}

/** Lists the durations row by row, under the closure rules of `findOpenLeg`. */
export async function listDriveDurations(
  context: RoutingContext,
  query: MatrixQuery,
): Promise<DriveDuration[] | undefined> {
  const durations: DriveDuration[] = [];
  const openIndexes = new Set<number>();
  const exclusions = new Map<string, Coordinates>();
  for (let searchCount = 0; searchCount < MAX_SEARCH_COUNT; searchCount++) {
    const cells = await requestCells(context, query, [...exclusions.values()]);
    if (!cells) return searchCount === 0 ? undefined : durations;
    const exclusionCount = exclusions.size;
    cells.forEach(({ time, shape = '' }, index) => {
      if (time === null || openIndexes.has(index)) return;
      const line = decodeShape(shape);
      const closedSegments = context.restrictions
        .listSegments(line, 'car', query.date)
        .filter(({ access }) => access === 'closed');
      const isOpen = closedSegments.length === 0;
      if (isOpen) openIndexes.add(index);
      if (isOpen || isUsableUntilClosure(line, closedSegments, 'car')) durations[index] = time;
      else durations[index] ??= null;
      for (const point of listExclusions(closedSegments)) {
        exclusions.set(`${point.lon},${point.lat}`, point);
      }
    });
    if (exclusions.size === exclusionCount) break;
  }
  return durations;
}

/** Returns where a drive to each of `stops` ends. A stop out of coverage has no entry. */
export async function findRoadEnds(
  callValhalla: CallValhalla,
  stops: Coordinates[],
): Promise<Map<Coordinates, Coordinates>> {
  const candidates = stops.filter((stop) => isInBoundingBox(stop, ROUTING_BBOX));
  if (candidates.length === 0) return new Map();
  const locations = await callValhalla('locate', {
    ...createCosting('car'),
    locations: createLocations(candidates),
  });
  return new Map(
    candidates.flatMap((stop, index) => {
      const roadEnd = findEdgeWithin(locations[index], stop, MAX_DESTINATION_GAP_M.car);
      return roadEnd ? [[stop, roadEnd] as const] : [];
    }),
  );
}

async function listConnectedGroups(
  context: RoutingContext,
  stops: Coordinates[],
  date: string,
): Promise<Coordinates[][]> {
  const [firstStop, ...otherStops] = stops;
  if (!firstStop) return [];
  const group = [firstStop];
  for (const stop of otherStops) {
    const query = { sources: [firstStop], targets: [stop], date };
    if (await requestCells(context, query, [])) group.push(stop);
  }
  const unconnectedStops = otherStops.filter((stop) => !group.includes(stop));
  return [group, ...(await listConnectedGroups(context, unconnectedStops, date))];
}

/** Returns the driving times between `stops`. A stop out of coverage has only null entries. */
export async function computeDurationMatrix(
  context: RoutingContext,
  { stops, ...conditions }: TravelConditions & { stops: Coordinates[] },
): Promise<DurationMatrix> {
  const matrix: DurationMatrix = stops.map(() => stops.map(() => null));

  /** Resolves to false when `group` spans unconnected road networks. */
  async function fillRows(group: Coordinates[]): Promise<boolean> {
    if (group.length < 2) return true;
    const query = { ...conditions, sources: group, targets: group };
    const durations = await listDriveDurations(context, query);
    group.forEach((from, index) => {
      const row = durations?.slice(index * group.length, (index + 1) * group.length);
      matrix[stops.indexOf(from)] = stops.map((to) => row?.[group.indexOf(to)] ?? null);
    });
    return durations !== undefined;
  }

  const coveredStops = [...(await findRoadEnds(context.callValhalla, stops)).keys()];
  if (!(await fillRows(coveredStops))) {
    for (const group of await listConnectedGroups(context, coveredStops, conditions.date)) {
      await fillRows(group);
    }
  }
  return matrix;
}
