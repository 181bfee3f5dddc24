import { greatest, least, pairs, sum } from 'd3-array';

import {
  addEdge,
  buildRouteGraph,
  findShortestPaths,
  type GraphPath,
  listLeafIds,
  type MeasureStep,
  type RouteGraph,
  takeEdge,
} from './route-graph';

/** Share of a relation's length that its main line must cover for the rest to count as variants. */
const MAIN_LINE_MIN_SHARE = 0.7;

/** A final loop of a smaller share of the route is a roundabout or a square at its destination. */
const FINAL_LOOP_MIN_SHARE = 0.2;

export type RouteOrder = { nodeIds: number[] } | { errorMessage: string };

function measureLine(nodeIds: readonly number[], measureStep: MeasureStep): number {
  return sum(pairs(nodeIds, measureStep));
}

/** Joins lines that follow one another, in either direction each. */
function joinInMemberOrder(lines: readonly number[][], startId?: number): number[] | undefined {
  if (startId === undefined) return undefined;
  const nodeIds = [startId];
  for (const line of lines) {
    const orientedLine = line[0] === nodeIds.at(-1) ? line : line.toReversed();
    if (orientedLine[0] !== nodeIds.at(-1)) return undefined;
    nodeIds.push(...orientedLine.slice(1));
  }
  return nodeIds;
}

/** Adds the return along the access path, which most relations of a loop list only once. */
function appendReturnPath(nodeIds: number[], measureStep: MeasureStep): number[] {
  const junctionIndex = nodeIds.indexOf(nodeIds.at(-1) ?? NaN);
  const loopLengthM = measureLine(nodeIds.slice(junctionIndex), measureStep);
  if (loopLengthM < FINAL_LOOP_MIN_SHARE * measureLine(nodeIds, measureStep)) return nodeIds;
  return nodeIds.concat(nodeIds.slice(0, junctionIndex).reverse());
}

/** Returns the nodes of `path`, starting at the end whose node the members list first. */
function listPathNodeIds(path: GraphPath, graph: RouteGraph): number[] {
  const nodeIds: number[] = [];
  for (let step: GraphPath | undefined = path; step; step = step.previous)
    nodeIds.push(step.nodeId);
  const startId = listLeafIds(graph).find((id) => id === nodeIds[0] || id === nodeIds.at(-1));
  return startId === nodeIds[0] ? nodeIds : nodeIds.reverse();
}

/** Doubles the edges of each dead end, which is walked out and back, and returns their nodes. */
function duplicateDeadEndEdges(graph: RouteGraph): Set<number> {
  const edges = new Map<number, number>();
  const leafIds = listLeafIds(graph);
  for (const leafId of leafIds) {
    const nextId = takeEdge(graph, leafId);
    if (nextId === undefined) continue;
    edges.set(leafId, nextId);
    if (graph.get(nextId)?.length === 1) leafIds.push(nextId);
  }
  for (const [leafId, nextId] of [...edges, ...edges]) addEdge(graph, leafId, nextId);
  return new Set(edges.keys());
}

/** Consumes every edge in one closed walk (Hierholzer's algorithm). Each degree must be even. */
function extractEulerCircuit(graph: RouteGraph, startId: number): number[] {
  const nodeIds: number[] = [];
  const stack = [startId];
  for (let nodeId = stack.pop(); nodeId !== undefined; nodeId = stack.pop()) {
    const nextId = takeEdge(graph, nodeId);
    if (nextId === undefined) nodeIds.push(nodeId);
    else stack.push(nodeId, nextId);
  }
  return nodeIds.reverse();
}

function orderByTopology(lines: readonly number[][], measureStep: MeasureStep): RouteOrder {
  const graph = buildRouteGraph(lines);
  const [firstId = NaN] = graph.keys();
  const pathsFromFirst = findShortestPaths(graph, firstId, measureStep);
  if (pathsFromFirst.size !== graph.size) return { errorMessage: 'its ways are not connected' };

  const leafIds = listLeafIds(graph);
  const listLeafPaths = (paths: Map<number, GraphPath>): GraphPath[] =>
    leafIds.flatMap((leafId) => paths.get(leafId) ?? []);
  const getLengthM = ({ lengthM }: GraphPath): number => lengthM;
  const endId = greatest(listLeafPaths(pathsFromFirst), getLengthM)?.nodeId ?? firstId;
  const mainLine = greatest(
    listLeafPaths(findShortestPaths(graph, endId, measureStep)),
    getLengthM,
  );
  const totalLengthM =
    sum(graph, ([nodeId, nextIds]) => sum(nextIds, (nextId) => measureStep(nodeId, nextId))) / 2;
  if (mainLine && mainLine.lengthM >= MAIN_LINE_MIN_SHARE * totalLengthM) {
    return { nodeIds: listPathNodeIds(mainLine, graph) };
  }

  const deadEndIds = duplicateDeadEndEdges(graph);
  const hasCycle = deadEndIds.size < graph.size - 1;
  if (!hasCycle || [...graph.values()].some(({ length }) => length % 2 === 1)) {
    return { errorMessage: 'its ways branch, with neither a main line nor a single loop' };
  }
  const startsOnDeadEnd = lines[0]?.some((nodeId) => deadEndIds.has(nodeId));
  const accessPath = startsOnDeadEnd ? least(listLeafPaths(pathsFromFirst), getLengthM) : undefined;
  return { nodeIds: extractEulerCircuit(graph, accessPath?.nodeId ?? firstId) };
}

/** Orders and orients `lines`, the node ids of a relation's main ways, into one continuous walk. */
export function orderRoute(lines: readonly number[][], measureStep: MeasureStep): RouteOrder {
  const nodeIds =
    joinInMemberOrder(lines, lines[0]?.[0]) ?? joinInMemberOrder(lines, lines[0]?.at(-1));
  return nodeIds
    ? { nodeIds: appendReturnPath(nodeIds, measureStep) }
    : orderByTopology(lines, measureStep);
}
