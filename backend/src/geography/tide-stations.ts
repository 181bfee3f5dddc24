import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { computeCircleBoundingBox } from '@vadrouille/domain/geo/circle';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Constituents, TideModel } from '@vadrouille/domain/tides/tide';
import { least } from 'd3-array';
import Flatbush from 'flatbush';

import { getAssetPath } from '../infrastructure/assets';

export const TIDE_STATIONS_PATH = getAssetPath('tide-stations.json.gz');

/** A point of the shore or of coastal water, and its station. */
export type CoastPoint = [
  lon: number,
  lat: number,
  stationIndex: number,
  distanceKm: number,
  isAcrossInlet: 0 | 1,
];

/** The content of `TIDE_STATIONS_PATH`, which build-tides.ts writes. */
export interface TideStationsFile {
  stations: { id: string; name: string; meanLevelM: number; constituents: Constituents }[];
  referenceConstituents: Constituents;
  points: CoastPoint[];
}

interface TideIndex extends Omit<TideStationsFile, 'points'> {
  /** The values of each `CoastPoint` in turn. */
  pointValues: Float32Array;
  tree: Flatbush;
}

const VALUES_PER_POINT = 5;
/** Tidal water this far from the coastline is a ria or an estuary that the outline omits. */
const OMITTED_INLET_MIN_DISTANCE_M = 1500;

let tideIndex: TideIndex | undefined;

/** The first call blocks the event loop for about 0.1 s, so a server makes it before it listens. */
export function loadTideIndex(): TideIndex {
  if (tideIndex) return tideIndex;
  const text = gunzipSync(readFileSync(TIDE_STATIONS_PATH)).toString();
  const { points, ...file } = JSON.parse(text) as TideStationsFile;
  const tree = new Flatbush(points.length, undefined, Float32Array);
  for (const [lon, lat] of points) tree.add(lon, lat);
  tree.finish();
  return (tideIndex = { ...file, pointValues: Float32Array.from(points.flat()), tree });
}

/** Returns undefined farther than `radiusM` from the Channel and the Atlantic. */
export function findTideModel(
  position: Coordinates,
  radiusM: number,
): Omit<TideModel, 'hasTidalPassage'> | undefined {
  const { stations, referenceConstituents, pointValues, tree } = loadTideIndex();
  const candidates = tree.search(...computeCircleBoundingBox(position, radiusM)).map((index) => {
    const offset = index * VALUES_PER_POINT;
    const point = [...pointValues.subarray(offset, offset + VALUES_PER_POINT)] as CoastPoint;
    return { point, gapM: computeDistanceM(position, { lon: point[0], lat: point[1] }) };
  });
  const nearest = least(candidates, ({ gapM }) => gapM);
  if (!nearest || nearest.gapM > radiusM) return undefined;
  const [, , stationIndex, distanceKm, isAcrossInlet] = nearest.point;
  const { name, meanLevelM, constituents } = stations[stationIndex]!;
  const isInland = nearest.gapM > OMITTED_INLET_MIN_DISTANCE_M;
  const station = { name, distanceKm, isAcrossInlet: isAcrossInlet === 1 || isInland };
  return { station, meanLevelM, constituents, referenceConstituents };
}
