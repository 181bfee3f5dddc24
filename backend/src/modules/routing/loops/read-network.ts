import { computeCircleBoundingBox } from '@vadrouille/domain/geo/circle';
import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { MAX_ORIGIN_GAP_M, ROUTING_BBOX } from '@vadrouille/domain/routing/limits';
import type { LoopPlace } from '@vadrouille/domain/routing/loop';
import { getCoordinates } from '@vadrouille/domain/trails/track';

import type { Position } from '../closures/restriction-index';
import type { CallValhalla } from '../engine/valhalla-api';
import { findEdgeWithin } from '../find-leg';
import { createCoverageError } from '../route-error';
import type { RoutingContext } from '../routing-context';
import { createCosting, createOriginLocation } from '../valhalla-request';
import { listLineGroups, listLoopPlaces } from './surroundings.repository';
import { createWalkNetwork, START_NODE, type WalkNetwork } from './walk-network';
import { createWayClassifier } from './way-raster';

// The expansion reports no access tags, so these penalties mark the ways beyond a private gate, and
// those on or beyond a way that is private or only for residents' vehicles.
const PRIVATE_GATE_PENALTY_S = 43_200;
const DESTINATION_ONLY_PENALTY_S = 5000;

/** Valhalla's default. A way that leads to fewer nodes is cut off from the network. */
const MIN_REACHED_NODE_COUNT = 50;

const COSTING = createCosting('walk', ['ferry'], [], {
  destination_only_penalty: DESTINATION_ONLY_PENALTY_S,
  private_access_penalty: PRIVATE_GATE_PENALTY_S,
});

/** Bounds the memory and time of a long loop in a city, from the density within `PROBE_RADIUS_M`. */
const MAX_EDGE_COUNT = 80_000;
const PROBE_RADIUS_M = 1000;
const MAX_UNPROBED_RADIUS_M = 4500;

/** Valhalla's limit is 50. */
const MAX_LOCATION_COUNT = 50;

export interface LoopArea {
  network: WalkNetwork;
  places: LoopPlace[];
}

/** Returns the point of the network where a walk from `from` starts. Throws without one. */
export async function findStart(
  callValhalla: CallValhalla,
  from: Coordinates,
): Promise<Coordinates> {
  const [location] = isInBoundingBox(from, ROUTING_BBOX)
    ? await callValhalla('locate', {
        ...COSTING,
        verbose: true,
        locations: [createOriginLocation(from)],
      })
    : [];
  const connectedEdges = (location?.edges ?? []).filter(
    (edge) => (edge.outbound_reach ?? 0) >= MIN_REACHED_NODE_COUNT,
  );
  const start =
    findEdgeWithin({ edges: connectedEdges }, from, MAX_ORIGIN_GAP_M) ??
    findEdgeWithin(location, from, MAX_ORIGIN_GAP_M);
  if (!start) throw createCoverageError(['from']);
  return start;
}

/** Lists the ways within a walk of `radiusM`, in the direction away from `start`. */
async function listWays(
  callValhalla: CallValhalla,
  start: Coordinates,
  radiusM: number,
): Promise<{ line: Position[]; cost: number }[]> {
  const { features } = await callValhalla('expansion', {
    ...COSTING,
    action: 'isochrone',
    locations: [{ ...createOriginLocation(start), minimum_reachability: 0 }],
    contours: [{ distance: radiusM / 1000 }],
    skip_opposites: true,
    expansion_properties: ['cost'],
  });
  return features
    .filter(({ properties }) => properties.cost < PRIVATE_GATE_PENALTY_S)
    .map(({ geometry, properties }) => ({ line: geometry.coordinates, cost: properties.cost }));
}

async function limitRadiusM(
  callValhalla: CallValhalla,
  start: Coordinates,
  radiusM: number,
): Promise<number> {
  if (radiusM <= MAX_UNPROBED_RADIUS_M) return radiusM;
  const { length: edgeCount } = await listWays(callValhalla, start, PROBE_RADIUS_M);
  return Math.min(radiusM, PROBE_RADIUS_M * Math.sqrt(MAX_EDGE_COUNT / edgeCount));
}

/** Reads the ways around `start` that are public, open on `date` and never under the sea. */
export async function readLoopArea(
  { callValhalla, restrictions, database }: RoutingContext,
  start: Coordinates,
  maxRadiusM: number,
  date: string,
): Promise<LoopArea> {
  const radiusM = await limitRadiusM(callValhalla, start, maxRadiusM);
  const bbox = computeCircleBoundingBox(start, radiusM);
  const [ways, lineGroups, places] = await Promise.all([
    listWays(callValhalla, start, radiusM),
    listLineGroups(database, bbox),
    listLoopPlaces(database, bbox),
  ]);
  // The repeated ends make a gate at either end the start of an inner segment.
  const isOpen = (line: Position[]): boolean =>
    restrictions
      .listSegments([line[0]!, ...line, line.at(-1)!], 'walk', date)
      .every(({ access, way }) => access !== 'closed' && !way.isTidal);
  const classifyWay = createWayClassifier(start, radiusM, lineGroups, places);
  const lines = ways
    .filter(
      ({ line, cost }) => cost < DESTINATION_ONLY_PENALTY_S || !classifyWay(line).mayBePrivate,
    )
    .map(({ line }) => line);
  const openLines = lines[0] && isOpen(lines[0]) ? lines.filter(isOpen) : [];
  return { network: createWalkNetwork(start, openLines, classifyWay), places };
}

/**
 * Returns those of `nodes` that a walker cannot pass, such as a locked gate. The expansion reaches
 * such a node from both sides and never leaves it, so no other node needs a check.
 */
export async function listBarrierNodes(
  callValhalla: CallValhalla,
  network: WalkNetwork,
  nodes: readonly number[],
): Promise<number[]> {
  const unverifiedNodes = nodes.filter(
    (node) =>
      node !== START_NODE &&
      network.nodes[node]!.edgeIndexes.every((index) => network.edges[index]!.to === node),
  );
  const barrierNodes: number[] = [];
  while (unverifiedNodes.length > 0) {
    const batch = unverifiedNodes.splice(0, MAX_LOCATION_COUNT);
    const locations = await callValhalla('locate', {
      ...COSTING,
      verbose: true,
      locations: batch.map((node) => ({
        ...getCoordinates(network.nodes[node]!.position),
        minimum_reachability: 0,
      })),
    });
    barrierNodes.push(
      ...batch.filter((_, index) =>
        locations[index]?.nodes?.some((node) => !node.access?.pedestrian || node.private_access),
      ),
    );
  }
  return barrierNodes;
}
