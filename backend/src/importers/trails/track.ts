import { hash } from 'node:crypto';

import { joinAdjacentSegments } from '@vadrouille/domain/trails/join-segments';
import { computeBoundingBox, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import {
  getCoordinates,
  getLengthM,
  measureTrack,
  type Track,
  type TrackPoint,
} from '@vadrouille/domain/trails/track';
import { findTrailheadElevationM } from '@vadrouille/domain/trails/track-elevation';
import {
  isApproximateTrack,
  isLoopTrack,
  isPreciseTolerance,
} from '@vadrouille/domain/trails/track-shape';
import type { TrailAttributes } from '@vadrouille/domain/trails/trail-attributes';

import {
  appendTrackAttributes,
  type AttributedTrack,
  encodeTrack,
} from '../../geography/track-codec';
import type { TrackSummary } from '../catalogue/source-record';
import type { LineGeometry } from '../files/geometry-schemas';

export function convertLineGeometry(geometry: LineGeometry): Track {
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return lines.map((line) =>
    line.map(([lon, lat, elevationM]): TrackPoint => [lon, lat, elevationM ?? undefined]),
  );
}

export function computeBoundingBoxCenter(points: readonly TrackPoint[]): Coordinates {
  const [minLon, minLat, maxLon, maxLat] = computeBoundingBox(points);
  return { lon: (minLon + maxLon) / 2, lat: (minLat + maxLat) / 2 };
}

function addHash(data: Buffer): Pick<TrackSummary, 'data' | 'hash'> {
  return { data, hash: hash('sha1', data, 'base64url') };
}

/** Returns the fields that a track gives to its record. Storing the record stores the track. */
export function createTrackFields(
  source: AttributedTrack,
): Coordinates & { elevationM?: number; track: TrackSummary } {
  const track = joinAdjacentSegments(source.track);
  const start = track[0]?.[0];
  if (!start) throw new RangeError('source.track must contain at least one point');

  const segments = measureTrack(track);
  return {
    ...getCoordinates(start),
    elevationM: findTrailheadElevationM(track),
    track: {
      lengthM: Math.round(getLengthM(segments)),
      center: computeBoundingBoxCenter(track.flat()),
      isLoop: isLoopTrack(segments),
      hasPublishedGain: source.published?.gainM !== undefined,
      isApproximate: isApproximateTrack(segments, source),
      ...addHash(encodeTrack({ ...source, track })),
    },
  };
}

/** Adds the precision that a collection declares to a track that is already encoded. */
export function applyDeclaredPrecision(
  summary: TrackSummary,
  precision: Pick<TrailAttributes, 'isSimplified' | 'toleranceM'>,
): TrackSummary {
  const { isSimplified = false, toleranceM } = precision;
  return {
    ...summary,
    isApproximate: isSimplified || (summary.isApproximate && !isPreciseTolerance(toleranceM)),
    ...(summary.data && addHash(appendTrackAttributes(summary.data, precision))),
  };
}
