import type { Track, TrackPoint } from '../trails/track';
import type { WalkWaypoint } from '../walks/walk-geometry';

export interface FileTrack {
  name?: string;
  description?: string;
  segments: Track;
  /** True for a GPX route: a planned line, which may have only its turns. */
  isRoute?: boolean;
}

/** What the readers keep of a track file. Sensor and device data have no field. */
export interface TrackDocument {
  name?: string;
  tracks: FileTrack[];
  waypoints: WalkWaypoint[];
  /** Geotrek, for one, exports projected waypoints beside a valid track. */
  invalidWaypointCount: number;
  /** Milliseconds since the epoch, by point, so that filtering a track keeps its times. */
  timesMs: Map<TrackPoint, number>;
}

export function createTrackDocument(): TrackDocument {
  return { tracks: [], waypoints: [], invalidWaypointCount: 0, timesMs: new Map() };
}

export class InvalidPositionError extends Error {
  override readonly name = 'InvalidPositionError';
}

type Decimal = string | number | null | undefined;

/** Accepts a decimal comma. Returns NaN for an empty value. */
export function parseDecimal(value: Decimal): number {
  if (typeof value === 'number') return value;
  return Number(value) || (value?.trim() ? Number(value.replace(',', '.')) : NaN);
}

export function isValidPosition(lon: number, lat: number): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Throws an `InvalidPositionError`. An unreadable `elevation` is left out. */
export function parsePoint(lonValue: Decimal, latValue: Decimal, elevation?: Decimal): TrackPoint {
  const [lon, lat] = [parseDecimal(lonValue), parseDecimal(latValue)];
  if (!isValidPosition(lon, lat)) {
    throw new InvalidPositionError(
      `lat (${latValue}) and lon (${lonValue}) must be WGS 84 degrees`,
    );
  }
  const elevationM = parseDecimal(elevation);
  return Number.isFinite(elevationM) ? [lon, lat, elevationM] : [lon, lat];
}

export function createWaypoint(
  [lon, lat, elevationM]: TrackPoint,
  texts: Pick<WalkWaypoint, 'name' | 'description'>,
): WalkWaypoint {
  return { lon, lat, elevationM, name: texts.name, description: texts.description };
}

function filterUsableSegments(segments: Track): Track {
  return (
    segments
      // A receiver without a fix writes 0, 0.
      .map((points) => points.filter((point) => point[0] !== 0 || point[1] !== 0))
      .filter((points) =>
        points.some(([lon, lat]) => lon !== points[0]?.[0] || lat !== points[0][1]),
      )
  );
}

/** Keeps the segments that have two distinct positions, and the tracks that have such a segment. */
export function filterUsableTracks(tracks: readonly FileTrack[]): FileTrack[] {
  return tracks
    .map((track) => ({ ...track, segments: filterUsableSegments(track.segments) }))
    .filter(({ segments }) => segments.length > 0);
}
