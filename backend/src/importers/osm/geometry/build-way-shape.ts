import type { ElementLookup, LonLat } from '../pbf/osm-elements';
import type { Shape } from './shape';

const RING_MIN_LENGTH = 4;

export function isRing(nodeIds: readonly number[]): boolean {
  return nodeIds.length >= RING_MIN_LENGTH && nodeIds[0] === nodeIds.at(-1);
}

/** Splits the line at missing nodes, so that no segment is invented across a gap. */
export function buildLine(nodeIds: readonly number[], lookup: ElementLookup): Shape | undefined {
  let part: LonLat[] = [];
  const parts = [part];
  for (const nodeId of nodeIds) {
    const position = lookup.findPosition(nodeId);
    if (position) part.push(position);
    else parts.push((part = []));
  }
  const lines = parts.filter(({ length }) => length > 1);
  return lines.length > 0 ? { kind: 'line', isCut: parts.length > 1, lines } : undefined;
}

/** Closes the ring over the nodes present in the file. `ring` is absent when they are too few. */
export function buildRing(
  nodeIds: readonly number[],
  lookup: ElementLookup,
): { ring: LonLat[] | undefined; isCut: boolean } {
  const ring: LonLat[] = [];
  for (let index = 0; index < nodeIds.length - 1; index++) {
    const position = lookup.findPosition(nodeIds[index] as number);
    if (position) ring.push(position);
  }
  if (ring[0]) ring.push(ring[0]);
  return {
    ring: ring.length >= RING_MIN_LENGTH ? ring : undefined,
    isCut: ring.length < nodeIds.length,
  };
}

export function buildArea(nodeIds: readonly number[], lookup: ElementLookup): Shape | undefined {
  const { ring, isCut } = buildRing(nodeIds, lookup);
  return ring && { kind: 'area', isCut, polygons: [[ring]] };
}
