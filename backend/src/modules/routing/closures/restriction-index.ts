import { existsSync, readFileSync } from 'node:fs';

import { computeBoundingBox, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { TravelMode } from '@vadrouille/domain/routing/route';
import { pairs } from 'd3-array';
import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';

import { getRestrictedWaysPath } from '../routing-directories';
import { computeDayAccess, type DayAccess, type RestrictedWay } from './access-rules';

export type Position = [lon: number, lat: number];

/** Valhalla rounds positions to a millionth of a degree. */
const TOLERANCE_DEGREES = 2e-6;
/** A segment that only touches the end of a way could match it if it were shorter. */
const MIN_SEGMENT_DEGREES = 4 * TOLERANCE_DEGREES;
const MAX_CACHED_ACCESS_COUNT = 10_000;

interface Segment {
  start: Position;
  end: Position;
  way: RestrictedWay;
}

/** A segment of a route that follows a restricted way, or that starts at a gate. */
export interface RestrictedSegment {
  /** The index of its start in the route's line. */
  index: number;
  midpoint: Coordinates;
  way: RestrictedWay;
  access: DayAccess;
}

export interface RestrictionIndex {
  isEmpty: boolean;
  listSegments(line: Position[], mode: TravelMode, date: string): RestrictedSegment[];
}

function isOnSegment([lon, lat]: Position, { start, end }: Segment): boolean {
  const [stepX, stepY] = [end[0] - start[0], end[1] - start[1]];
  const [x, y] = [lon - start[0], lat - start[1]];
  const ratio = Math.min(Math.max((x * stepX + y * stepY) / (stepX ** 2 + stepY ** 2 || 1), 0), 1);
  return Math.hypot(x - ratio * stepX, y - ratio * stepY) <= TOLERANCE_DEGREES;
}

function listWaySegments(way: RestrictedWay): Segment[] {
  const { positions } = way;
  return pairs(positions.length === 1 ? [...positions, ...positions] : positions).map(
    ([start, end]) => ({ start, end, way }),
  );
}

/** Matches by geometry, which saves each route a second call to Valhalla for its way ids. */
function createRestrictionIndex(ways: RestrictedWay[]): RestrictionIndex {
  const segments = ways.flatMap(listWaySegments);
  if (segments.length === 0) return { isEmpty: true, listSegments: () => [] };
  const tree = new Flatbush(segments.length);
  for (const { start, end } of segments) {
    const [minLon, minLat, maxLon, maxLat] = computeBoundingBox([start, end]);
    const margin = TOLERANCE_DEGREES;
    tree.add(minLon - margin, minLat - margin, maxLon + margin, maxLat + margin);
  }
  tree.finish();
  const accessCache = new LRUCache<string, DayAccess>({ max: MAX_CACHED_ACCESS_COUNT });

  function getAccess({ schedules }: RestrictedWay, mode: TravelMode, date: string): DayAccess {
    const schedule = schedules[mode];
    if (!schedule) return 'open';
    const key = date + JSON.stringify(schedule);
    const access = accessCache.get(key) ?? computeDayAccess(schedule, date);
    accessCache.set(key, access);
    return access;
  }

  function listSegments(line: Position[], mode: TravelMode, date: string): RestrictedSegment[] {
    const matches: RestrictedSegment[] = [];
    for (let index = 0; index + 1 < line.length; index++) {
      const [start, end] = [line[index] as Position, line[index + 1] as Position];
      for (const segmentIndex of tree.search(start[0], start[1], start[0], start[1])) {
        const segment = segments[segmentIndex] as Segment;
        const { way } = segment;
        const isFollowed =
          way.positions.length === 1
            ? index > 0
            : isOnSegment(end, segment) &&
              Math.hypot(end[0] - start[0], end[1] - start[1]) >= MIN_SEGMENT_DEGREES;
        if (!isFollowed || !isOnSegment(start, segment)) continue;
        const midpoint = { lon: (start[0] + end[0]) / 2, lat: (start[1] + end[1]) / 2 };
        matches.push({ index, midpoint, way, access: getAccess(way, mode, date) });
      }
    }
    return matches;
  }

  return { isEmpty: false, listSegments };
}

/** A graph of version 1 has no such file. It is served until the next import replaces it. */
export function readRestrictionIndex(graphDirectory: string): RestrictionIndex {
  const filePath = getRestrictedWaysPath(graphDirectory);
  return createRestrictionIndex(
    existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as RestrictedWay[]) : [],
  );
}
