import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';

import type { TrackSummary } from '../catalogue/source-record';
import type { GeoJsonPosition, LineGeometry } from '../files/geometry-schemas';

/** Median distance between points, in metres, above which a track is approximate. */
const PRECISE_TRACK_MAX_SPACING_M = 100;

export interface TrackPoint extends Coordinates {
  elevationM?: number;
}

/** A continuous run of points. The gap between two segments is not part of the track. */
export type TrackSegment = TrackPoint[];

export function convertPosition([lon, lat, elevationM]: GeoJsonPosition): TrackPoint {
  return { lon, lat, elevationM: elevationM ?? undefined };
}

export function convertLineGeometry(geometry: LineGeometry): TrackSegment[] {
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return lines.map((line) => line.map(convertPosition));
}

export function computeBoundingBoxCenter(points: readonly Coordinates[]): Coordinates {
  let [minLon, minLat, maxLon, maxLat] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lon, lat } of points) {
    minLon = Math.min(minLon, lon);
    minLat = Math.min(minLat, lat);
    maxLon = Math.max(maxLon, lon);
    maxLat = Math.max(maxLat, lat);
  }
  return { lon: (minLon + maxLon) / 2, lat: (minLat + maxLat) / 2 };
}

/** Returns the fields that a track gives to its record, whatever the file format. */
export function summarizeTrack(
  segments: readonly TrackSegment[],
): Coordinates & { track: TrackSummary } {
  const start = segments[0]?.[0];
  if (!start) throw new RangeError('segments must hold at least one point');

  const spacingsM = segments
    .flatMap((points) =>
      points.slice(1).map((point, index) => computeDistanceM(points[index] ?? point, point)),
    )
    .sort((left, right) => left - right);
  const medianSpacingM = spacingsM[Math.floor(spacingsM.length / 2)] ?? 0;
  return {
    lon: start.lon,
    lat: start.lat,
    track: {
      lengthM: Math.round(spacingsM.reduce((sum, spacingM) => sum + spacingM, 0)),
      center: computeBoundingBoxCenter(segments.flat()),
      isApproximate: medianSpacingM > PRECISE_TRACK_MAX_SPACING_M,
    },
  };
}
