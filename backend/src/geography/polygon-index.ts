import {
  computeBoundingBox,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import Flatbush from 'flatbush';
import type { MultiPolygon, Polygon } from 'geojson';

import { listRings } from './list-rings';

interface Area {
  geometry: Polygon | MultiPolygon;
}

export interface PolygonIndex<T> {
  /** Applies the even-odd rule to all rings of an area, so a ring inside another is a hole. */
  findContaining(coordinates: Coordinates): T | undefined;
  /** Returns the area whose outline is nearest. */
  findNearest(coordinates: Coordinates): T | undefined;
}

type Vertex = [lon: number, lat: number];

interface Edge<T> {
  start: Vertex;
  end: Vertex;
  area: T;
}

function listEdges<T extends Area>(area: T): Edge<T>[] {
  return listRings(area.geometry).flatMap((ring) =>
    ring.slice(1).map((end, index) => ({ start: ring[index] as Vertex, end, area })),
  );
}

function isCrossedByEastwardRay({ start, end }: Edge<unknown>, origin: Coordinates): boolean {
  if (start[1] > origin.lat === end[1] > origin.lat) return false;
  const fraction = (origin.lat - start[1]) / (end[1] - start[1]);
  return start[0] + fraction * (end[0] - start[0]) > origin.lon;
}

/** Indexes the edges of `areas` in an R-tree, so a query tests only the edges on its ray. */
export function createPolygonIndex<T extends Area>(areas: readonly T[]): PolygonIndex<T> {
  const edges = areas.flatMap(listEdges);
  if (edges.length === 0) return { findContaining: () => undefined, findNearest: () => undefined };

  const tree = new Flatbush(edges.length);
  for (const { start, end } of edges) {
    tree.add(
      Math.min(start[0], end[0]),
      Math.min(start[1], end[1]),
      Math.max(start[0], end[0]),
      Math.max(start[1], end[1]),
    );
  }
  tree.finish();
  const extents = areas.map((area) => ({
    area,
    bbox: computeBoundingBox(listRings(area.geometry).flat()),
  }));

  return {
    findContaining(coordinates: Coordinates): T | undefined {
      const { lon, lat } = coordinates;
      return extents.find(({ area, bbox }) => {
        if (!isInBoundingBox(coordinates, bbox)) return false;
        const crossings = tree.search(lon, lat, bbox[2], lat, (edgeIndex) => {
          const edge = edges[edgeIndex];
          return edge?.area === area && isCrossedByEastwardRay(edge, coordinates);
        });
        return crossings.length % 2 === 1;
      })?.area;
    },
    findNearest({ lon, lat }: Coordinates): T | undefined {
      return tree.neighbors(lon, lat, 1).map((edgeIndex) => edges[edgeIndex]?.area)[0];
    },
  };
}
