import {
  createTrackDocument,
  createWaypoint,
  parsePoint,
  type TrackDocument,
} from '@vadrouille/domain/track-files/track-document';
import type { Track, TrackPoint } from '@vadrouille/domain/trails/track';

import { createTimeSlicer } from '../createTimeSlicer';
import { TrackFileError } from './TrackFileError';

/** Any GeoJSON object. Each field is checked where it is read. */
interface GeoJsonNode {
  type?: unknown;
  features?: unknown;
  geometries?: unknown;
  geometry?: unknown;
  coordinates?: unknown;
  properties?: Record<string, unknown> | null;
}

function toArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new TrackFileError('invalidFile');
  return value;
}

function readPosition(position: unknown): TrackPoint {
  const [lon, lat, elevation] = toArray(position).map((value) =>
    typeof value === 'number' ? value : null,
  );
  return parsePoint(lon, lat, elevation);
}

function readLine(line: unknown): TrackPoint[] {
  return toArray(line).map(readPosition);
}

/** Polygons are ignored. */
function readGeometry(geometry: unknown): { segments: Track; points: TrackPoint[] } {
  const { type, coordinates, geometries } = (geometry ?? {}) as GeoJsonNode;
  const parts = type === 'GeometryCollection' ? toArray(geometries).map(readGeometry) : [];
  const segments = parts.flatMap((part) => part.segments);
  const points = parts.flatMap((part) => part.points);
  if (type === 'LineString') return { segments: [readLine(coordinates)], points };
  if (type === 'MultiLineString') return { segments: toArray(coordinates).map(readLine), points };
  if (type === 'Point') return { segments, points: [readPosition(coordinates)] };
  if (type === 'MultiPoint') return { segments, points: readLine(coordinates) };
  return { segments, points };
}

function findText({ properties }: GeoJsonNode, keys: string[]): string | undefined {
  return keys.map((key) => properties?.[key]).find((value) => typeof value === 'string');
}

export async function readGeoJson(chunks: Iterable<string>): Promise<TrackDocument> {
  const yieldIfDue = createTimeSlicer();
  let text = '';
  for (const chunk of chunks) {
    text += chunk;
    await yieldIfDue();
  }
  let root: GeoJsonNode;
  try {
    root = JSON.parse(text);
  } catch {
    throw new TrackFileError(text.trimEnd().endsWith('}') ? 'invalidFile' : 'truncated');
  }
  if (typeof root.type !== 'string') throw new TrackFileError('unsupported');

  const document = createTrackDocument();
  for (const item of root.type === 'FeatureCollection' ? toArray(root.features) : [root]) {
    await yieldIfDue();
    const feature = (item ?? {}) as GeoJsonNode;
    const name = findText(feature, ['name', 'Name', 'nom', 'title']);
    const description = findText(feature, ['description', 'desc']);
    const { segments, points } = readGeometry(
      feature.type === 'Feature' ? feature.geometry : feature,
    );
    document.tracks.push({ name, segments });
    for (const point of points)
      document.waypoints.push(createWaypoint(point, { name, description }));
  }
  return document;
}
