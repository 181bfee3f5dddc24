import {
  type Coordinates,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import { LOOP_PLACE_RADIUS_M } from '@vadrouille/domain/routing/loop';

import type { LineGroup, LineKind } from './surroundings.repository';

const MIN_CELL_SIZE_M = 8;
const MAX_COLUMN_COUNT = 2000;

/** An imported way is simplified and rounded, and a recorded hike runs beside its way. */
const WAY_MARGIN_M = 1.5;
const HIKE_MARGIN_M = 8;

/** A way is of a kind when this share of its samples is. A crossing line marks fewer. */
const MIN_MATCHED_SHARE = 0.6;

const MIN_PRIVATE_SHARE = 0.3;

const KIND_BITS: Record<LineKind, number> = {
  path: 1,
  demanding: 2,
  road: 4,
  waymarked: 8,
  private: 16,
};

type Line = readonly (readonly number[])[];

export interface WayProperties {
  isPath: boolean;
  isBusyRoad: boolean;
  isWaymarked: boolean;
  mayBeDemanding: boolean;
  mayBePrivate: boolean;
  /** The index of the most popular place that the way passes, or -1. */
  placeIndex: number;
}

/**
 * Returns a function that describes a way of the routing graph. Valhalla's expansion has no way
 * ids, so the imported lines and places are rasterized, and a way samples the cells under it.
 */
export function createWayClassifier(
  center: Coordinates,
  radiusM: number,
  groups: readonly LineGroup[],
  places: readonly Coordinates[],
): (line: Line) => WayProperties {
  const cellSizeM = Math.max(MIN_CELL_SIZE_M, (2 * radiusM) / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil((2 * radiusM) / cellSizeM);
  const cellsPerLat = METERS_PER_DEGREE / cellSizeM;
  const cellsPerLon = cellsPerLat * Math.cos(center.lat * RADIANS_PER_DEGREE);
  const getX = (lon: number): number => (lon - center.lon) * cellsPerLon + columnCount / 2;
  const getY = (lat: number): number => (lat - center.lat) * cellsPerLat + columnCount / 2;
  // A typed array ignores the index -1.
  const getCell = (x: number, y: number): number =>
    Math.min(x, y) < 0 || Math.max(x, y) >= columnCount
      ? -1
      : Math.floor(y) * columnCount + Math.floor(x);

  function visitSamples(line: Line, step: number, visit: (x: number, y: number) => void): void {
    for (let index = 1; index < line.length; index++) {
      const [x, y] = [getX(line[index - 1]![0]!), getY(line[index - 1]![1]!)];
      const [deltaX, deltaY] = [getX(line[index]![0]!) - x, getY(line[index]![1]!) - y];
      const sampleCount = Math.ceil(Math.sqrt(deltaX * deltaX + deltaY * deltaY) / step);
      for (let sample = 0.5; sample < sampleCount; sample++) {
        const ratio = sample / sampleCount;
        visit(x + ratio * deltaX, y + ratio * deltaY);
      }
    }
  }

  const kindBits = new Uint8Array(columnCount ** 2);
  for (const { kind, lines } of groups) {
    const bit = KIND_BITS[kind];
    const margin = (kind === 'waymarked' ? HIKE_MARGIN_M : WAY_MARGIN_M) / cellSizeM;
    const markCells = (x: number, y: number): void => {
      for (let row = Math.floor(y - margin); row <= y + margin; row++) {
        for (let column = Math.floor(x - margin); column <= x + margin; column++) {
          const cell = getCell(column, row);
          if (cell >= 0) kindBits[cell]! |= bit;
        }
      }
    };
    for (const line of lines.coordinates) visitSamples(line, 0.75, markCells);
  }

  const placeNumbers = new Uint16Array(columnCount ** 2);
  const placeRadius = Math.floor(LOOP_PLACE_RADIUS_M / cellSizeM) - 1;
  places.forEach(({ lon, lat }, index) => {
    for (let deltaY = -placeRadius; deltaY <= placeRadius; deltaY++) {
      const halfWidth = Math.floor(Math.sqrt(placeRadius ** 2 - deltaY ** 2));
      for (let deltaX = -halfWidth; deltaX <= halfWidth; deltaX++) {
        placeNumbers[getCell(getX(lon) + deltaX, getY(lat) + deltaY)] ||= index + 1;
      }
    }
  });

  return (line) => {
    const counts = { all: 0, path: 0, demanding: 0, road: 0, waymarked: 0, private: 0 };
    let placeNumber = 0;
    visitSamples(line, 1.5, (x, y) => {
      const cell = getCell(x, y);
      if (cell < 0) return;
      const bits = kindBits[cell]!;
      counts.all++;
      if (bits & (KIND_BITS.path | KIND_BITS.demanding)) counts.path++;
      if (bits & KIND_BITS.demanding) counts.demanding++;
      if (bits & KIND_BITS.road) counts.road++;
      if (bits & KIND_BITS.waymarked) counts.waymarked++;
      if (bits & KIND_BITS.private) counts.private++;
      const cellNumber = placeNumbers[cell]!;
      if (cellNumber > 0 && (placeNumber === 0 || cellNumber < placeNumber)) {
        placeNumber = cellNumber;
      }
    });
    const minCount = Math.max(1, MIN_MATCHED_SHARE * counts.all);
    const isBusyRoad = counts.road >= minCount && counts.road >= counts.path;
    return {
      isPath: counts.path >= minCount && !isBusyRoad,
      isBusyRoad,
      isWaymarked: counts.waymarked >= minCount,
      mayBeDemanding: counts.demanding > 0,
      mayBePrivate: counts.private > MIN_PRIVATE_SHARE * counts.all,
      placeIndex: placeNumber - 1,
    };
  };
}
