import { roundCorners } from '@vadrouille/backend/geography/round-corners';
import { encodeOsmPbf } from '@vadrouille/backend/importers/osm/pbf/encode-osm-pbf';
import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';

export const DEMO_LAKE_BBOX: BoundingBox = [6.11, 45.78, 6.25, 45.93];

/** Above the ids of the demo roads. */
const WAY_ID = 1_000_000;

/** A model-written sketch of Lac d'Annecy, of which the base map has only the northern half. */
// prettier-ignore
export const DEMO_LAKE_RING = roundCorners([
  [6.1312, 45.8985], [6.1328, 45.9008], [6.1375, 45.9038], [6.1415, 45.9042], [6.1440, 45.9020],
  [6.1495, 45.9048], [6.1550, 45.9060], [6.1625, 45.8990], [6.1660, 45.8920], [6.1700, 45.8850],
  [6.1745, 45.8800], [6.1820, 45.8730], [6.1870, 45.8660], [6.1895, 45.8580], [6.1900, 45.8535],
  [6.1935, 45.8470], [6.1975, 45.8420], [6.2030, 45.8395], [6.2085, 45.8425], [6.2120, 45.8400],
  [6.2145, 45.8345], [6.2160, 45.8275], [6.2210, 45.8235], [6.2290, 45.8160], [6.2345, 45.8060],
  [6.2350, 45.7970], [6.2290, 45.7925], [6.2200, 45.7935], [6.2150, 45.8030], [6.2130, 45.8110],
  [6.2075, 45.8200], [6.2060, 45.8305], [6.2005, 45.8305], [6.1920, 45.8345], [6.1830, 45.8395],
  [6.1735, 45.8440], [6.1650, 45.8490], [6.1560, 45.8470], [6.1470, 45.8530], [6.1445, 45.8640],
  [6.1430, 45.8740], [6.1400, 45.8820], [6.1405, 45.8880], [6.1375, 45.8925], [6.1340, 45.8965],
  [6.1312, 45.8985],
]);

/** The junctions of the road around the lake. */
// prettier-ignore
export const SHORE_POSITIONS: Coordinates[] = ([
  [6.1350, 45.9042], [6.1415, 45.9060], [6.1555, 45.9076], [6.1645, 45.9000], [6.1685, 45.8925],
  [6.1770, 45.8815], [6.1845, 45.8740], [6.1900, 45.8665], [6.1945, 45.8590], [6.2125, 45.8450],
  [6.2175, 45.8350], [6.2225, 45.8260], [6.2315, 45.8170], [6.2372, 45.8065], [6.2378, 45.7960],
  [6.2300, 45.7902], [6.2180, 45.7918], [6.2122, 45.8025], [6.2100, 45.8105], [6.2048, 45.8195],
  [6.2015, 45.8275], [6.1905, 45.8325], [6.1810, 45.8378], [6.1640, 45.8445], [6.1545, 45.8450],
  [6.1445, 45.8520], [6.1418, 45.8640], [6.1402, 45.8738], [6.1375, 45.8820], [6.1375, 45.8885],
  [6.1335, 45.8940], [6.1295, 45.8980],
] as const).map(([lon, lat]) => ({ lon, lat }));

/** Within the header's box, an extract's water replaces that of the base map. */
export function encodeDemoLake(): Buffer {
  const nodes = DEMO_LAKE_RING.slice(1).map(([lon = 0, lat = 0], index) => ({
    id: index + 1,
    lon,
    lat,
  }));
  const tags = { natural: 'water', water: 'lake' };
  return encodeOsmPbf({
    nodes,
    ways: [{ id: WAY_ID, tags, nodeIds: [...nodes.map(({ id }) => id), 1] }],
    bbox: DEMO_LAKE_BBOX,
  });
}
