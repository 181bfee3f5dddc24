import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { getPoseAtDistance, type IndexedLine } from '@vadrouille/domain/navigation/indexed-line';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import type { WayStretch } from '@vadrouille/domain/trails/trail-ways';

import { decodeShape, type ValhallaEdge, ValhallaError } from '../engine/valhalla-api';
import type { RoutingContext } from '../routing-context';

const SAMPLE_SPACING_M = 15;

/** A sample farther from its way is on a path that the network lacks. */
export const MAX_OFFSET_M = 20;

/** The track decides where it goes, so no access rule or grade excludes a way. */
const TRACE_REQUEST = {
  costing: 'pedestrian',
  costing_options: {
    pedestrian: { max_hiking_difficulty: 6, ignore_access: true, ignore_oneways: true },
  },
  shape_match: 'map_snap',
  trace_options: { search_radius: 1.5 * MAX_OFFSET_M, interpolation_distance: 0 },
  filters: {
    action: 'include',
    attributes: [
      'shape',
      ...['way_id', 'names', 'begin_heading', 'end_heading', 'end_shape_index'].map(
        (name) => `edge.${name}`,
      ),
      ...['begin_heading', 'walkability', 'use'].map((name) => `node.intersecting_edge.${name}`),
      ...['type', 'edge_index', 'distance_from_trace_point'].map((name) => `matched.${name}`),
    ],
  },
};

/** Nobody takes these for the way on. */
const IGNORED_BRANCH_USES = new Set([
  'driveway',
  'parking_aisle',
  'drive_through',
  'sidewalk',
  'pedestrian_crossing',
]);

export type SampledWay = Omit<WayStretch, 'startM' | 'endM'>;

/** A node of the matched path that has other branches. Headings point away from it. */
export interface Junction extends Coordinates {
  /** The distance along the line of the last sample before it. */
  sampleDistanceM: number;
  backwardDeg: number;
  forwardDeg: number;
  branchesDeg: number[];
}

interface Trace {
  /** The way under each of the line's equal parts, or undefined where there is none. */
  ways: (SampledWay | undefined)[];
  junctions: Junction[];
}

function listBranchesDeg({ end_node: node }: ValhallaEdge): number[] {
  return (node?.intersecting_edges ?? [])
    .filter(({ walkability, use }) => walkability && !IGNORED_BRANCH_USES.has(use))
    .map((branch) => branch.begin_heading);
}

/** Matches a line without gaps to the graph. Where Valhalla finds no path, the ways are undefined. */
export async function traceLine(
  { callValhalla, findWay }: RoutingContext,
  line: IndexedLine,
): Promise<Trace> {
  const sampleCount = Math.ceil(line.lengthM / SAMPLE_SPACING_M);
  const getSampleDistanceM = (index: number): number =>
    ((index + 0.5) * line.lengthM) / sampleCount;
  const shape = Array.from(
    { length: sampleCount },
    (_, index) => getPoseAtDistance(line, getSampleDistanceM(index)).point,
  );
  const reply = await callValhalla('traceAttributes', { ...TRACE_REQUEST, shape }).catch(
    (error: unknown) => {
      if (!(error instanceof ValhallaError)) throw error;
    },
  );
  if (!reply) return { ways: [], junctions: [] };

  const { edges, matched_points: samples = [] } = reply;
  const edgeWays = edges.map(({ way_id: wayId = 0, names }) => {
    const way = findWay(wayId);
    return way && { ...way, name: names?.[0] };
  });
  const edgeIndexes = samples.map(({ edge_index: index, distance_from_trace_point: offsetM }) =>
    index !== undefined && edgeWays[index] && (offsetM ?? Infinity) <= MAX_OFFSET_M ? index : -1,
  );

  const positions = decodeShape(reply.shape ?? '');
  const junctions: Junction[] = [];
  edgeIndexes.forEach((firstIndex, sampleIndex) => {
    // The nodes between two consecutive samples, when both are on the network.
    const lastIndex = firstIndex < 0 ? -1 : (edgeIndexes[sampleIndex + 1] ?? -1);
    for (let index = firstIndex; index < lastIndex; index++) {
      const [edge, nextEdge] = [edges[index]!, edges[index + 1]!];
      const branchesDeg = listBranchesDeg(edge);
      const position = positions[edge.end_shape_index];
      if (branchesDeg.length === 0 || !position) continue;
      junctions.push({
        ...getCoordinates(position),
        sampleDistanceM: getSampleDistanceM(sampleIndex),
        backwardDeg: (edge.end_heading ?? 0) + 180,
        forwardDeg: nextEdge.begin_heading ?? 0,
        branchesDeg,
      });
    }
  });
  return { ways: edgeIndexes.map((index) => edgeWays[index]), junctions };
}
