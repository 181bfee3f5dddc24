import { setImmediate } from 'node:timers/promises';

import { computeBearingDeg } from '@vadrouille/domain/geo/bearing';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { MAX_LOOP_COUNT, MAX_LOOP_ERROR } from '@vadrouille/domain/routing/loop';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { sum } from 'd3-array';

import { createCandidate, isDistinctLoop, type LoopCandidate, scoreTotals } from './loop-candidate';
import { computePathTree, listEdgesToRoot, type PathTree } from './path-tree';
import { listPathNodes, START_NODE, type WalkNetwork } from './walk-network';

/** Divided by the network's edge count, it gives the number of paths to try. */
const SEARCH_BUDGET = 60_000;
const PATH_COUNT_RANGE = { min: 6, max: 24 };

/** Each round extends the paths of the previous one by a leg, until enough loops are found. */
const MAX_ROUND_COUNT = 4;

/** The preferred length of a leg, as a share of the loop's. */
const LEG_SHARE = 0.28;
const PLACE_BONUS = 0.25;

/** The loops of one path are the best in each of this many directions from the start. */
const CLOSING_SECTOR_COUNT = 12;

interface Search {
  network: WalkNetwork;
  targetM: number;
  /** The bearing of each node from the start, as a share of a turn. */
  directions: number[];
}

/** The beginning of a loop, with the tree of its continuations. */
interface OpenPath {
  edgeIndexes: number[];
  lengthM: number;
  tree: PathTree;
}

/** Returns the node of lowest finite score in each sector around the start, best first. */
function selectBySector(
  { directions }: Search,
  nodes: readonly number[],
  sectorCount: number,
  scoreNode: (node: number) => number,
): { node: number; score: number }[] {
  const sectors = Array.from({ length: sectorCount }, () => ({ node: -1, score: Infinity }));
  for (const node of nodes) {
    const score = scoreNode(node);
    const sector = sectors[Math.floor(directions[node]! * sectorCount)]!;
    if (score < sector.score) Object.assign(sector, { node, score });
  }
  return sectors.filter(({ node }) => node >= 0).sort((left, right) => left.score - right.score);
}

/** Flags the nodes from which a path can go on without turning back, by removing the dead ends. */
function findCycleNodes({ nodes, edges }: WalkNetwork): boolean[] {
  const degrees = nodes.map(({ edgeIndexes }) => edgeIndexes.length);
  const deadEnds = [...degrees.keys()].filter((node) => degrees[node] === 1);
  for (const node of deadEnds) {
    for (const index of nodes[node]!.edgeIndexes) {
      const next = edges[index]!.from + edges[index]!.to - node;
      if (--degrees[next]! === 1) deadEnds.push(next);
    }
    degrees[node] = 0;
  }
  return degrees.map((degree) => degree > 1);
}

/** Lists the ways to extend each of `paths` by a leg, in different directions, best first. */
function listExtensions(
  search: Search,
  paths: readonly OpenPath[],
  isOnCycle: readonly boolean[],
  count: number,
): number[][] {
  const { network, targetM } = search;
  const sectorCount = Math.max(4, Math.ceil((1.5 * count) / paths.length));
  const extensions = paths.flatMap(({ edgeIndexes, lengthM, tree }) => {
    const legM = LEG_SHARE * (targetM - lengthM);
    const ends = selectBySector(search, tree.nodes, sectorCount, (node) => {
      const edge = network.edges[tree.parentEdges[node]!];
      if (!edge || !isOnCycle[node]) return Infinity;
      const nodeM = tree.lengthsM[node]!;
      return (
        (tree.costs[node]! + 5 * tree.reusedLengthsM[node]!) / nodeM +
        2 * Math.abs(nodeM / legM - 1) -
        (edge.placeIndex >= 0 ? PLACE_BONUS : 0)
      );
    });
    return ends.map(({ node, score }) => ({ edgeIndexes, tree, node, score }));
  });
  return extensions
    .sort((left, right) => left.score - right.score)
    .slice(0, count)
    .map(({ edgeIndexes, tree, node }) => [
      ...edgeIndexes,
      ...listEdgesToRoot(network, tree, node).reverse(),
    ]);
}

function createOpenPath({ network, targetM }: Search, edgeIndexes: number[]): OpenPath {
  const lengthM = sum(edgeIndexes, (index) => network.edges[index]!.lengthM);
  const end = listPathNodes(network, edgeIndexes).at(-1)!;
  const maxLengthM = (1 + MAX_LOOP_ERROR) * targetM - lengthM;
  return { edgeIndexes, lengthM, tree: computePathTree(network, end, maxLengthM, edgeIndexes) };
}

/**
 * Each node closes `path` into a loop: there from the path's end, then back to the start. Two trees
 * therefore give the totals of thousands of loops.
 */
function listClosedLoops(
  search: Search,
  { edgeIndexes, lengthM, tree }: OpenPath,
): LoopCandidate[] {
  const { network, targetM } = search;
  const returnTree = computePathTree(network, START_NODE, targetM - lengthM / 2, edgeIndexes);
  const cost = sum(edgeIndexes, (index) => network.edges[index]!.cost);
  const ends = selectBySector(search, tree.nodes, CLOSING_SECTOR_COUNT, (node) => {
    const returnEdge = returnTree.parentEdges[node]!;
    if (returnEdge < 0 || returnEdge === tree.parentEdges[node]) return Infinity;
    const totals = {
      lengthM: lengthM + tree.lengthsM[node]! + returnTree.lengthsM[node]!,
      cost: cost + tree.costs[node]! + returnTree.costs[node]!,
      repeatedM: 2 * (tree.reusedLengthsM[node]! + returnTree.reusedLengthsM[node]!),
    };
    return scoreTotals(totals, targetM);
  });
  return ends
    .map(({ node }) => [
      ...edgeIndexes,
      ...listEdgesToRoot(network, tree, node).reverse(),
      ...listEdgesToRoot(network, returnTree, node),
    ])
    .map((loopEdges) => createCandidate(network, loopEdges, targetM))
    .filter(({ score }) => score < Infinity);
}

function hasEnoughLoops(network: WalkNetwork, candidates: readonly LoopCandidate[]): boolean {
  const loops: LoopCandidate[] = [];
  return candidates.some(
    (candidate) =>
      isDistinctLoop(network, candidate, loops) && loops.push(candidate) >= MAX_LOOP_COUNT,
  );
}

/** Lists loops from `START_NODE` that meet the limits for `targetM`, best first. Many are alike. */
export async function searchLoops(network: WalkNetwork, targetM: number): Promise<LoopCandidate[]> {
  const start = getCoordinates(network.nodes[START_NODE]!.position);
  const directions = network.nodes.map(
    ({ position }) => computeBearingDeg(start, getCoordinates(position)) / 360,
  );
  const search = { network, targetM, directions };
  const isOnCycle = findCycleNodes(network);
  const { min, max } = PATH_COUNT_RANGE;
  const pathCount = clampValue(Math.round(SEARCH_BUDGET / network.edges.length), min, max);

  const candidates: LoopCandidate[] = [];
  let paths = [createOpenPath(search, [])];
  for (let round = 0; round < MAX_ROUND_COUNT && !hasEnoughLoops(network, candidates); round++) {
    const extensions = listExtensions(search, paths, isOnCycle, pathCount);
    paths = [];
    for (const edgeIndexes of extensions) {
      const path = createOpenPath(search, edgeIndexes);
      paths.push(path);
      candidates.push(...listClosedLoops(search, path));
      // The other tasks of the engine share this thread.
      await setImmediate();
    }
    candidates.sort((left, right) => left.score - right.score);
  }
  return candidates;
}
