import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { MAX_DESTINATION_GAP_M, ROUTING_BBOX } from '@vadrouille/domain/routing/limits';
import type { DurationMatrix } from '@vadrouille/domain/trips/optimize-order';

import type { CallValhalla } from './engine/valhalla-api';
import { hasEdgeWithin, isNoPathError } from './find-leg';
import { COSTINGS, createStopLocation } from './valhalla-request';

function createLocations(stops: Coordinates[]): object[] {
  return stops.map((stop) => createStopLocation(stop, 'car'));
}

/** Resolves to undefined when Valhalla refuses the whole matrix because a pair is unconnected. */
async function requestMatrix(
  callValhalla: CallValhalla,
  sources: Coordinates[],
  targets: Coordinates[],
): Promise<DurationMatrix | undefined> {
  try {
    const reply = await callValhalla('matrix', {
      ...COSTINGS.car,
      sources: createLocations(sources),
      targets: createLocations(targets),
      verbose: true,
    });
    return reply.sources_to_targets.map((row) => row.map(({ time }) => time));
  } catch (error) {
    if (isNoPathError(error)) return undefined;
    throw error;
  }
}

async function listCoveredStops(
  callValhalla: CallValhalla,
  stops: Coordinates[],
): Promise<Coordinates[]> {
  const candidates = stops.filter((stop) => isInBoundingBox(stop, ROUTING_BBOX));
  if (candidates.length === 0) return [];
  const locations = await callValhalla('locate', {
    ...COSTINGS.car,
    locations: createLocations(candidates),
  });
  return candidates.filter((stop, index) =>
    hasEdgeWithin(locations[index], stop, MAX_DESTINATION_GAP_M.car),
  );
}

async function listConnectedGroups(
  callValhalla: CallValhalla,
  stops: Coordinates[],
): Promise<Coordinates[][]> {
  const [firstStop, ...otherStops] = stops;
  if (!firstStop) return [];
  const group = [firstStop];
  for (const stop of otherStops) {
    if (await requestMatrix(callValhalla, [firstStop], [stop])) group.push(stop);
  }
  const unconnectedStops = otherStops.filter((stop) => !group.includes(stop));
  return [group, ...(await listConnectedGroups(callValhalla, unconnectedStops))];
}

/** Returns the driving times between `stops`. A stop out of coverage has only null entries. */
export async function computeDurationMatrix(
  callValhalla: CallValhalla,
  stops: Coordinates[],
): Promise<DurationMatrix> {
  const matrix: DurationMatrix = stops.map(() => stops.map(() => null));

  /** Resolves to false when `group` spans unconnected road networks. */
  async function fillRows(group: Coordinates[]): Promise<boolean> {
    if (group.length < 2) return true;
    const rows = await requestMatrix(callValhalla, group, group);
    group.forEach((from, index) => {
      matrix[stops.indexOf(from)] = stops.map((to) => rows?.[index]?.[group.indexOf(to)] ?? null);
    });
    return rows !== undefined;
  }

  const coveredStops = await listCoveredStops(callValhalla, stops);
  if (!(await fillRows(coveredStops))) {
    for (const group of await listConnectedGroups(callValhalla, coveredStops))
      await fillRows(group);
  }
  return matrix;
}
