/** The neighbours of each node, in member order. */
export type RouteGraph = Map<number, number[]>;

export type MeasureStep = (fromNodeId: number, toNodeId: number) => number;

export function addEdge(graph: RouteGraph, fromNodeId: number, toNodeId: number): void {
  graph.set(fromNodeId, [...(graph.get(fromNodeId) ?? []), toNodeId]);
  graph.set(toNodeId, [...(graph.get(toNodeId) ?? []), fromNodeId]);
}

/** Removes the first edge of `nodeId`, and returns the node at its other end. */
export function takeEdge(graph: RouteGraph, nodeId: number): number | undefined {
  const nextId = graph.get(nodeId)?.shift();
  if (nextId === undefined) return undefined;
  const neighborIds = graph.get(nextId) ?? [];
  neighborIds.splice(neighborIds.indexOf(nodeId), 1);
  return nextId;
}

/** `lines` are lists of node ids. A step that several of them share gives one edge. */
export function buildRouteGraph(lines: readonly number[][]): RouteGraph {
  const graph: RouteGraph = new Map();
  for (const nodeIds of lines) {
    nodeIds.forEach((nodeId, index) => {
      const nextId = nodeIds[index + 1] ?? nodeId;
      if (nextId !== nodeId && !graph.get(nodeId)?.includes(nextId)) addEdge(graph, nodeId, nextId);
    });
  }
  return graph;
}

export function listLeafIds(graph: RouteGraph): number[] {
  return [...graph.keys()].filter((nodeId) => graph.get(nodeId)?.length === 1);
}

export interface GraphPath {
  nodeId: number;
  lengthM: number;
  previous?: GraphPath;
}

/** Returns the shortest path from `startId` to each node that it reaches. */
export function findShortestPaths(
  graph: RouteGraph,
  startId: number,
  measureStep: MeasureStep,
): Map<number, GraphPath> {
  const start = { nodeId: startId, lengthM: 0 };
  const paths = new Map<number, GraphPath>([[startId, start]]);
  // A route has few cycles, so a plain queue revisits few nodes.
  const queue: GraphPath[] = [start];
  for (const previous of queue) {
    if (paths.get(previous.nodeId) !== previous) continue;
    for (const nodeId of graph.get(previous.nodeId) ?? []) {
      const lengthM = previous.lengthM + measureStep(previous.nodeId, nodeId);
      if (lengthM >= (paths.get(nodeId)?.lengthM ?? Infinity)) continue;
      const path = { nodeId, lengthM, previous };
      paths.set(nodeId, path);
      queue.push(path);
    }
  }
  return paths;
}
