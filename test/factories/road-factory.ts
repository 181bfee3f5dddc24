import {
  encodeOsmPbf,
  type RelationInput,
} from '@vadrouille/backend/importers/osm/pbf/encode-osm-pbf';
import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import type { FastifyInstance } from 'fastify';

export const ROAD_ORIGIN = { lon: 3.1, lat: 45.1 };

/** A point is "x,y", in metres east and north of `ROAD_ORIGIN`. Every file agrees on its id. */
function createNode(point: string) {
  const [x = 0, y = 0] = point.split(',').map(Number);
  return { id: 1 + x * 100_000 + y, ...offsetCoordinates(ROAD_ORIGIN, x, y) };
}

type Road = [points: string, highway: string, tags?: Record<string, string>];

/**
 * Encodes ways numbered from `firstWayId`, with their nodes except `missingPoint`. An empty `highway`
 * gives no such tag. `nodeTags` is keyed by point.
 */
export function encodeRoads(
  roads: Road[],
  {
    firstWayId = 1,
    missingPoint = '',
    nodeTags = {} as Record<string, Road[2]>,
    relations = [] as RelationInput[],
  } = {},
) {
  const points = new Set(roads.flatMap(([wayPoints]) => wayPoints.split(' ')));
  points.delete(missingPoint);
  return encodeOsmPbf({
    relations,
    nodes: [...points]
      .map((point) => ({ ...createNode(point), tags: nodeTags[point] }))
      .sort((left, right) => left.id - right.id),
    ways: roads.map(([wayPoints, highway, tags], index) => ({
      id: firstWayId + index,
      tags: { ...(highway && { highway }), ...tags },
      nodeIds: wayPoints.split(' ').map((point) => createNode(point).id),
    })),
  });
}

/** Converts "x,y x,y" to the positions of a line on the plane of `encodeRoads`. */
export function createRoadLine(points: string): [lon: number, lat: number][] {
  return points
    .split(' ')
    .map(createNode)
    .map(({ lon, lat }) => [lon, lat]);
}

export function requestRoute(server: FastifyInstance, from: string, to: string, query = {}) {
  const ends = { from: formatPointQuery(createNode(from)), to: formatPointQuery(createNode(to)) };
  return server.inject({ url: '/route', query: { mode: 'car', ...ends, ...query } });
}

export function requestStopOrder(server: FastifyInstance, points: string[], options = {}) {
  const stops = points.map(createNode).map(({ lon, lat }) => ({ lon, lat }));
  return server.inject({
    method: 'POST',
    url: '/route/stop-order',
    payload: { stops, ...options },
  });
}
