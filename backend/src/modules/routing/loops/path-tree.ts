import FlatQueue from 'flatqueue';

import { getOtherNode, type WalkNetwork } from './walk-network';

/** Multiplies the cost of an edge that the loop has already used. */
const REUSE_COST_FACTOR = 10;

/** The cheapest path from one root to each node. Every array is indexed by node. */
export interface PathTree {
  /** The reached nodes. */
  nodes: number[];
  /** The last edge of the path, or -1 at the root and at a node that is not reached. */
  parentEdges: Int32Array;
  lengthsM: Float64Array;
  /** Without the penalty of `REUSE_COST_FACTOR`. */
  costs: Float64Array;
  reusedLengthsM: Float64Array;
}

/** Dijkstra's algorithm, for the paths of up to `maxLengthM`. It avoids `usedEdges` where it can. */
export function computePathTree(
  { nodes, edges }: WalkNetwork,
  root: number,
  maxLengthM: number,
  usedEdges: readonly number[] = [],
): PathTree {
  const tree: PathTree = {
    nodes: [],
    parentEdges: new Int32Array(nodes.length).fill(-1),
    lengthsM: new Float64Array(nodes.length),
    costs: new Float64Array(nodes.length),
    reusedLengthsM: new Float64Array(nodes.length),
  };
  const isUsed = new Uint8Array(edges.length);
  for (const edgeIndex of usedEdges) isUsed[edgeIndex] = 1;
  const isSettled = new Uint8Array(nodes.length);
  const priorities = new Float64Array(nodes.length).fill(Infinity);
  const queue = new FlatQueue<number>();
  queue.push(root, (priorities[root] = 0));

  for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
    if (isSettled[node]) continue;
    isSettled[node] = 1;
    tree.nodes.push(node);
    for (const edgeIndex of nodes[node]!.edgeIndexes) {
      const edge = edges[edgeIndex]!;
      const next = getOtherNode(edge, node);
      const priority = priorities[node]! + edge.cost * (isUsed[edgeIndex] ? REUSE_COST_FACTOR : 1);
      const lengthM = tree.lengthsM[node]! + edge.lengthM;
      if (priority >= priorities[next]! || lengthM > maxLengthM) continue;
      priorities[next] = priority;
      tree.parentEdges[next] = edgeIndex;
      tree.lengthsM[next] = lengthM;
      tree.costs[next] = tree.costs[node]! + edge.cost;
      tree.reusedLengthsM[next] = tree.reusedLengthsM[node]! + isUsed[edgeIndex]! * edge.lengthM;
      queue.push(next, priority);
    }
  }
  return tree;
}

/** Lists the edges from `node` to the root of `tree`. */
export function listEdgesToRoot({ edges }: WalkNetwork, tree: PathTree, node: number): number[] {
  const edgeIndexes: number[] = [];
  for (let current = node; tree.parentEdges[current]! >= 0;) {
    const edgeIndex = tree.parentEdges[current]!;
    edgeIndexes.push(edgeIndex);
    current = getOtherNode(edges[edgeIndex]!, current);
  }
  return edgeIndexes;
}
