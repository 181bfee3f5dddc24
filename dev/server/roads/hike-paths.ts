import { computeBearingDeg } from '@vadrouille/domain/geo/bearing';
import {
  type Coordinates,
  offsetCoordinates,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import type { TrailSurface } from '@vadrouille/domain/trails/trail-attributes';
import { pairs } from 'd3-array';

import type { DemoHike } from '../trails/demo-hikes';
import { generateTrack } from '../trails/generate-track';

type Tags = Record<string, string>;

export interface DemoPath {
  /** Paths that meet share the same object. */
  positions: Coordinates[];
  tags: Tags;
}

const BRANCH_LENGTH_M = 120;

/** The share of its points over which a hike sets off on a track. */
const APPROACH_SHARE = 0.12;
const APPROACH_TAGS = { highway: 'track', surface: 'gravel', name: 'Chemin des Prés' };

/** The legs of a hike take these in turn. */
const SURFACE_TAGS: Record<TrailSurface, string[]> = {
  paved: ['asphalt'],
  gravel: ['gravel'],
  dirt: ['ground'],
  rock: ['rock'],
  mixed: ['ground', 'rock', 'gravel'],
};

export const DEMO_WAYMARK_TAGS = {
  type: 'route',
  route: 'hiking',
  network: 'lwn',
  'osmc:symbol': 'yellow::yellow_bar',
};

/** Returns the ways under a hike, and at each waypoint a branch that goes straight on. */
export function listHikePaths(hike: DemoHike): { legs: DemoPath[]; branches: DemoPath[] } {
  const points = generateTrack(hike);
  const positions = points.map(getCoordinates);
  const isWaypoint = ({ lon, lat }: Coordinates): boolean =>
    hike.waypoints.some((waypoint) => waypoint[0] === lon && waypoint[1] === lat);
  const waypointIndexes = positions.flatMap((position, index) =>
    isWaypoint(position) ? [index] : [],
  );
  if (String(points[0]) === String(points.at(-1))) positions[points.length - 1] = positions[0]!;

  const approachEndIndex = Math.round(APPROACH_SHARE * positions.length);
  const cutIndexes = [...new Set([approachEndIndex, ...waypointIndexes])].sort((a, b) => a - b);
  const surfaces = SURFACE_TAGS[hike.surface];
  const legs = pairs(cutIndexes).map(([start, end], legIndex) => ({
    positions: positions.slice(start, end + 1),
    tags:
      end <= approachEndIndex
        ? APPROACH_TAGS
        : { highway: 'path', surface: surfaces[legIndex % surfaces.length]! },
  }));
  const branches = waypointIndexes.slice(1, -1).map((index) => {
    const junction = positions[index]!;
    const angle = computeBearingDeg(positions[index - 1]!, junction) * RADIANS_PER_DEGREE;
    const [eastM, northM] = [BRANCH_LENGTH_M * Math.sin(angle), BRANCH_LENGTH_M * Math.cos(angle)];
    const end = offsetCoordinates(junction, eastM, northM);
    return { positions: [junction, end], tags: { highway: 'path' } };
  });
  return { legs, branches };
}
