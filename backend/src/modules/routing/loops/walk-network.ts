import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { computePointDistanceM } from '@vadrouille/domain/trails/track';
import { leastIndex, pairs } from 'd3-array';

import type { Position } from '../closures/restriction-index';
import type { WayProperties } from './way-raster';

/** The cost of a metre, relative to a metre of path. */
const COST_FACTORS = { street: 1.7, busyRoad: 3.5, waymarked: 0.65, nearPlace: 0.7 };

/** Valhalla rounds positions to a millionth of a degree. */
const UNITS_PER_DEGREE = 1e6;

/** A longer way is split, since the search can steer a loop only through nodes. */
const MAX_EDGE_LENGTH_M = 400;

export const START_NODE = 0;

export interface NetworkEdge extends WayProperties {
  from: number;
  to: number;
  line: Position[];
  distanceM: number;
  /** What the search adds up: `distanceM`, unless `weighClimbs` has increased it. */
  lengthM: number;
  cost: number;
}

interface NetworkNode {
  position: Position;
  edgeIndexes: number[];
}

/** The walkable ways around a start, as an undirected graph. */
export interface WalkNetwork {
  nodes: NetworkNode[];
  edges: NetworkEdge[];
}

export function getOtherNode({ from, to }: NetworkEdge, node: number): number {
  return from === node ? to : from;
}

function computeCostFactor({ isPath, isBusyRoad, isWaymarked, placeIndex }: WayProperties): number {
  const roadFactor = isBusyRoad ? COST_FACTORS.busyRoad : COST_FACTORS.street;
  return (
    (isPath ? 1 : roadFactor) *
    (isWaymarked ? COST_FACTORS.waymarked : 1) *
    (placeIndex >= 0 ? COST_FACTORS.nearPlace : 1)
  );
}

/** Splits `line` at the segment that contains `start`. Both parts begin at `start`. */
function splitLine(line: Position[], start: Position): Position[][] {
  const index = leastIndex(
    pairs(line),
    ([from, to]) =>
      computePointDistanceM(from, start) +
      computePointDistanceM(start, to) -
      computePointDistanceM(from, to),
  )!;
  return [line.slice(0, index + 1).reverse(), line.slice(index + 1)].map((part) => [
    start,
    ...part,
  ]);
}

function measureLineM(line: Position[]): number {
  let lengthM = 0;
  for (let index = 1; index < line.length; index++) {
    lengthM += computePointDistanceM(line[index - 1]!, line[index]!);
  }
  return lengthM;
}

/** The first of `lines` must contain `start`, which becomes `START_NODE`. */
export function createWalkNetwork(
  start: Coordinates,
  [firstLine, ...otherLines]: readonly Position[][],
  classifyWay: (line: Position[]) => WayProperties,
): WalkNetwork {
  const network: WalkNetwork = { nodes: [], edges: [] };
  const nodesByKey = new Map<number, number>();
  function getNode(position: Position): number {
    const column = Math.round((position[0] - start.lon) * UNITS_PER_DEGREE);
    const key = column * 2 ** 22 + Math.round((position[1] - start.lat) * UNITS_PER_DEGREE);
    let node = nodesByKey.get(key);
    if (node === undefined) {
      node = network.nodes.push({ position, edgeIndexes: [] }) - 1;
      nodesByKey.set(key, node);
    }
    return node;
  }

  function addLine(line: Position[]): void {
    const lengthM = measureLineM(line);
    if (lengthM > MAX_EDGE_LENGTH_M && line.length > 2) {
      const middle = Math.floor(line.length / 2);
      return [line.slice(0, middle + 1), line.slice(middle)].forEach(addLine);
    }
    const [from, to] = [getNode(line[0]!), getNode(line.at(-1)!)];
    if (from === to) return;
    const way = classifyWay(line);
    const edge = {
      from,
      to,
      line,
      distanceM: lengthM,
      lengthM,
      cost: lengthM * computeCostFactor(way),
      ...way,
    };
    const edgeIndex = network.edges.push(edge) - 1;
    network.nodes[from]!.edgeIndexes.push(edgeIndex);
    network.nodes[to]!.edgeIndexes.push(edgeIndex);
  }

  const startPosition: Position = [start.lon, start.lat];
  getNode(startPosition);
  if (firstLine) [...splitLine(firstLine, startPosition), ...otherLines].forEach(addLine);
  return network;
}

/** Lists the nodes of a path that begins at `START_NODE`, with both its ends. */
export function listPathNodes({ edges }: WalkNetwork, edgeIndexes: readonly number[]): number[] {
  const nodes = [START_NODE];
  for (const index of edgeIndexes) nodes.push(getOtherNode(edges[index]!, nodes.at(-1)!));
  return nodes;
}

export function createPathLine(network: WalkNetwork, edgeIndexes: readonly number[]): Position[] {
  const nodes = listPathNodes(network, edgeIndexes);
  const parts = edgeIndexes.map((edgeIndex, index) => {
    const { from, line } = network.edges[edgeIndex]!;
    return (from === nodes[index] ? line : line.toReversed()).slice(1);
  });
  return [network.nodes[START_NODE]!.position, ...parts.flat()];
}
