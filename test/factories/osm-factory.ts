import { encodeOsmPbf } from '@vadrouille/backend/importers/osm/pbf/encode-osm-pbf';

/** Node ids are `1xxyy` on a grid near Vannes with a step of 0.001°, so every file agrees on them. */
function getGridNodeId(x: number, y: number) {
  return 10_000 + x * 100 + y;
}

/** Converts "0,0 4,0" to node ids. */
function listGridNodeIds(points: string) {
  return points.split(' ').map((point) => {
    const [x = 0, y = 0] = point.split(',').map(Number);
    return getGridNodeId(x, y);
  });
}

export function createGridWay(id: number, points: string, tags?: Record<string, string>) {
  return { id, tags, nodeIds: listGridNodeIds(points) };
}

type GridExtract = Parameters<typeof encodeOsmPbf>[0] & { missingPoints?: string };

/** Encodes an extract with the nodes of its ways, except `missingPoints`. */
export function encodeGridExtract({ missingPoints, nodes = [], ...content }: GridExtract) {
  const missingIds = missingPoints ? listGridNodeIds(missingPoints) : [];
  const gridNodes = [...new Set(content.ways?.flatMap(({ nodeIds }) => nodeIds))]
    .filter((id) => !missingIds.includes(id))
    .map((id) => ({
      id,
      lon: -2.76 + (Math.floor(id / 100) % 100) / 1000,
      lat: 47.66 + (id % 100) / 1000,
    }));
  return encodeOsmPbf({
    ...content,
    nodes: [...nodes, ...gridNodes].sort((left, right) => left.id - right.id),
  });
}
