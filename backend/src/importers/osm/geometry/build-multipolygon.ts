import { groupBy } from '@vadrouille/domain/collections/group-by';

import { createPolygonIndex } from '../../../geography/polygon-index';
import type { ElementLookup, LonLat, OsmMember, OsmRelation } from '../pbf/osm-elements';
import { buildRing, isRing } from './build-way-shape';
import { computeRingAreaM2, type Polygon, type Shape } from './shape';

/** Joins lists of node ids end to end, whatever their order and direction. */
function joinWays(ways: readonly number[][]): number[][] {
  const endpointsByNodeId = groupBy(
    ways.flatMap((way) =>
      isRing(way) ? [] : [way[0], way.at(-1)].map((nodeId) => ({ nodeId, way })),
    ),
    ({ nodeId }) => nodeId,
  );
  const unusedWays = new Set(ways);
  const chains: number[][] = [];
  for (const firstWay of unusedWays) {
    unusedWays.delete(firstWay);
    const chain = [...firstWay];
    while (!isRing(chain)) {
      const endId = chain.at(-1);
      const next = endpointsByNodeId.get(endId)?.find(({ way }) => unusedWays.has(way))?.way;
      if (!next) break;
      unusedWays.delete(next);
      for (const nodeId of (next[0] === endId ? next : next.toReversed()).slice(1))
        chain.push(nodeId);
    }
    chains.push(chain);
  }
  return chains;
}

function buildRings(
  members: readonly OsmMember[],
  lookup: ElementLookup,
): { rings: LonLat[][]; isCut: boolean } {
  const ways = [...new Set(members.map(({ id }) => id))].map((id) => lookup.findMemberWay(id));
  const results = joinWays(ways.flatMap((way) => (way ? [way.nodeIds] : [])))
    .filter(isRing)
    .map((nodeIds) => buildRing(nodeIds, lookup));
  return {
    rings: results.flatMap(({ ring }) => (ring ? [ring] : [])),
    isCut: ways.includes(undefined) || results.some(({ isCut }) => isCut),
  };
}

/** Gives each hole to the smallest outer ring around it, and drops a hole that has none. */
function assignHoles(outerRings: readonly LonLat[][], holes: readonly LonLat[][]): Polygon[] {
  if (holes.length === 0) return outerRings.map((ring) => [ring]);
  const areas = outerRings
    .map((ring) => ({
      geometry: { type: 'Polygon' as const, coordinates: [ring] },
      areaM2: computeRingAreaM2(ring),
      polygon: [ring] as Polygon,
    }))
    .sort((left, right) => left.areaM2 - right.areaM2);
  const index = createPolygonIndex(areas);
  for (const hole of holes) {
    // A hole may touch its outer ring at a vertex, but not along an edge.
    const [start, end] = hole as [LonLat, LonLat];
    const edgeMidpoint = { lon: (start[0] + end[0]) / 2, lat: (start[1] + end[1]) / 2 };
    index.findContaining(edgeMidpoint)?.polygon.push(hole);
  }
  return areas.map(({ polygon }) => polygon);
}

/** Assembles the rings that close. Returns undefined when no outer ring does. */
export function buildMultipolygon(
  { members }: OsmRelation,
  lookup: ElementLookup,
): Shape | undefined {
  const wayMembers = members.filter(({ type }) => type === 'way');
  const outer = buildRings(
    wayMembers.filter(({ role }) => role === 'outer' || role === ''),
    lookup,
  );
  if (outer.rings.length === 0) return undefined;
  const inner = buildRings(
    wayMembers.filter(({ role }) => role === 'inner'),
    lookup,
  );
  return {
    kind: 'area',
    isCut: outer.isCut || inner.isCut,
    polygons: assignHoles(outer.rings, inner.rings),
  };
}
