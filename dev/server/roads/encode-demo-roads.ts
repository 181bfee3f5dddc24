import {
  encodeOsmPbf,
  type NodeInput,
  type RelationInput,
  type WayInput,
} from '@vadrouille/backend/importers/osm/pbf/encode-osm-pbf';
import type { ParsedRecord } from '@vadrouille/backend/importers/sources/source-row';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';
import { least, pairs } from 'd3-array';

import { DEMO_HIKES } from '../trails/demo-hikes';
import { DEMO_WAYMARK_TAGS, type DemoPath, listHikePaths } from './hike-paths';
import { interpolatePosition, listJunctions } from './junctions';
import { createLakePredicate } from './lake-crossing';
import { type Link, listLinks } from './links';
import { listMeshLinks, MESH_TOWNS } from './path-meshes';
import { findRestrictionTags, MOTORWAY_TAGS, MOTORWAY_TOWNS } from './special-roads';

const MAX_STREET_LENGTH_M = 2000;
const QUAY_LENGTH_M = 80;
const POINT_SPACING_M = 60;
const MAX_SEGMENT_COUNT = 24;
const MAX_CURVE_ATTEMPT_COUNT = 30;
const BEND_GROWTH_PER_ATTEMPT = 0.15;

/** The largest sideways offset of each harmonic of a curve, as a share of the way's length. */
const BEND_AMPLITUDES = [0.05, 0.04, 0.02, 0.015, 0.01];

const STREET_NAMES = [
  'Rue des Tilleuls',
  'Rue du Moulin',
  'Avenue des Peupliers',
  'Rue de la Fontaine',
  'Rue des Remparts',
  'Boulevard des Platanes',
  'Rue du Lavoir',
];

function createRoadTags({ from, to, lengthM }: Link, linkIndex: number): Record<string, string> {
  if (from.isOnShore && to.isOnShore)
    return { highway: 'secondary', maxspeed: '50', name: 'Route du Lac' };
  if (lengthM <= MAX_STREET_LENGTH_M) {
    const name = STREET_NAMES[linkIndex % STREET_NAMES.length] as string;
    return { highway: 'tertiary', maxspeed: '30', name };
  }
  const name = `Route de ${to.townName}`
    .replace(/^Route de (?=[AEÉÈIÎOU])/, "Route d'")
    .replace('de Les ', 'des ')
    .replace('de Le ', 'du ');
  return { highway: 'secondary', maxspeed: '80', name };
}

/** Encodes synthetic roads, footpaths and ferries that link `places` and towns, the hikes' paths and `MESH_TOWNS`' paths. */
export function encodeDemoRoads(places: readonly ParsedRecord[]): Buffer {
  const getRandom = createSeededRandom('demo roads');
  const nodes = new Map<Coordinates, NodeInput>();
  const ways: WayInput[] = [];
  const touchesLake = createLakePredicate();

  function getNodeId(position: Coordinates): number {
    const node = nodes.get(position) ?? {
      id: nodes.size + 1,
      lon: position.lon,
      lat: position.lat,
    };
    nodes.set(position, node);
    return node.id;
  }

  function generateCurve(from: Coordinates, to: Coordinates, bendScale: number): Coordinates[] {
    const amplitudes = BEND_AMPLITUDES.map(
      (amplitude) => bendScale * amplitude * (2 * getRandom() - 1),
    );
    const segmentCount = Math.min(
      Math.ceil(computeDistanceM(from, to) / POINT_SPACING_M),
      MAX_SEGMENT_COUNT,
    );
    const bends = Array.from({ length: segmentCount - 1 }, (_, index): Coordinates => {
      const fraction = (index + 1) / segmentCount;
      const { lon, lat } = interpolatePosition(from, to, fraction);
      const offset = amplitudes.reduce(
        (sum, amplitude, harmonic) =>
          sum + amplitude * Math.sin((harmonic + 1) * Math.PI * fraction),
        0,
      );
      return { lon: lon - offset * (to.lat - from.lat), lat: lat + offset * (to.lon - from.lon) };
    });
    return [from, ...bends, to];
  }

  /** Omits a way that cannot avoid a lake, unless it serves a place that the map puts in one. */
  function addWay(from: Coordinates, to: Coordinates, tags: Record<string, string>): void {
    const endsInLake = touchesLake([from]) || touchesLake([to]);
    for (let attempt = 0; attempt < MAX_CURVE_ATTEMPT_COUNT; attempt++) {
      const curve = generateCurve(from, to, 1 + attempt * BEND_GROWTH_PER_ATTEMPT);
      if (!endsInLake && touchesLake(curve)) continue;
      ways.push({
        id: ways.length + 1,
        tags: { ...tags, ...findRestrictionTags([from, to]) },
        nodeIds: curve.map(getNodeId),
      });
      return;
    }
  }

  const junctions = listJunctions(places, touchesLake);
  listLinks(junctions).forEach((link, linkIndex) => {
    const { from, to, lengthM } = link;
    if (!link.isFerry) return addWay(from, to, createRoadTags(link, linkIndex));
    // A route cannot end on a ferry, so even an islet has a road.
    const landing = interpolatePosition(to, from, QUAY_LENGTH_M / lengthM);
    addWay(from, landing, { route: 'ferry', name: `${from.townName} - ${to.townName}` });
    addWay(landing, to, { highway: 'tertiary', maxspeed: '30', name: 'Quai du Port' });
  });
  for (const junction of junctions) {
    if (junction.pathEnd) addWay(junction, junction.pathEnd, { highway: 'path' });
  }
  const interchanges = MOTORWAY_TOWNS.flatMap(
    (town) => least(junctions, (junction) => computeDistanceM(junction, town)) ?? [],
  );
  for (const [from, to] of pairs(interchanges)) addWay(from, to, MOTORWAY_TAGS);

  const addPath = ({ positions, tags }: DemoPath): number =>
    ways.push({ id: ways.length + 1, tags, nodeIds: positions.map(getNodeId) });
  const relations = DEMO_HIKES.map((hike, index): RelationInput => {
    const { legs, branches } = listHikePaths(hike);
    const trailhead = legs[0]!.positions[0]!;
    const roadEnd = least(junctions, (junction) => computeDistanceM(junction, trailhead))!;
    addPath({ positions: [roadEnd, trailhead], tags: { highway: 'footway' } });
    branches.forEach(addPath);
    const members = legs.map((leg) => ({ type: 'way' as const, id: addPath(leg), role: '' }));
    return { id: index + 1, tags: DEMO_WAYMARK_TAGS, members };
  });
  for (const town of MESH_TOWNS) {
    const center = least(junctions, (junction) => computeDistanceM(junction, town))!;
    for (const [from, to] of listMeshLinks(center, getRandom))
      addWay(from, to, { highway: 'path' });
  }
  return encodeOsmPbf({ nodes: [...nodes.values()], ways, relations });
}
