import type { TrackPoint, TrackSegment } from '@vadrouille/domain/trails/track';
import { SaxesParser } from 'saxes';

import { GpxError } from './gpx-error';
import { computeLengthM } from './sample-track';

/** Limits of one file. A whole day recorded every second has under 90,000 points. */
const MAX_BYTE_COUNT = 50_000_000;
const MAX_POINT_COUNT = 250_000;
const MAX_DISTANCE_KM = 10_000;

/** Extensions nest about seven elements deep. */
const MAX_ELEMENT_DEPTH = 64;

export interface GpxTrack {
  name?: string;
  description?: string;
  /** Each has at least two distinct positions. */
  segments: TrackSegment[];
}

export interface GpxDocument {
  name?: string;
  author?: string;
  license?: string;
  keywords?: string;
  /** The file's tracks, or its routes when it has no usable track. Never empty. */
  tracks: GpxTrack[];
}

/** Keyed by `parent/element`. GPX 1.0 has these under <gpx>, and 1.1 under <metadata>. */
const METADATA_FIELDS = new Map<string, 'name' | 'author' | 'license' | 'keywords'>([
  ['gpx/name', 'name'],
  ['gpx/author', 'author'],
  ['gpx/keywords', 'keywords'],
  ['metadata/name', 'name'],
  ['metadata/keywords', 'keywords'],
  ['author/name', 'author'],
  ['copyright/license', 'license'],
]);

function parseDecimal(text: string | undefined): number {
  return Number(text) || (text?.trim() ? Number(text.replace(',', '.')) : NaN);
}

function parsePoint(attributes: Record<string, string>, lineNumber: number): TrackPoint {
  const lat = parseDecimal(attributes.lat);
  const lon = parseDecimal(attributes.lon);
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return [lon, lat];
  throw new GpxError(
    'invalid_position',
    `line ${lineNumber}: lat (${attributes.lat}) and lon (${attributes.lon}) must be WGS 84 degrees`,
  );
}

function filterUsableSegments(segments: readonly TrackSegment[]): TrackSegment[] {
  return (
    segments
      // A receiver without a fix writes 0, 0.
      .map((points) => points.filter((point) => point[0] !== 0 || point[1] !== 0))
      .filter((points) =>
        points.some(([lon, lat]) => lon !== points[0]?.[0] || lat !== points[0][1]),
      )
  );
}

function filterUsableTracks(tracks: readonly GpxTrack[]): GpxTrack[] {
  return tracks
    .map((track) => ({ ...track, segments: filterUsableSegments(track.segments) }))
    .filter(({ segments }) => segments.length > 0);
}

function assertWithinLimit(value: number, limit: number, unit: string): void {
  if (value > limit) throw new GpxError('too_large', `the file has more than ${limit} ${unit}`);
}

/** The parser expands only XML's five predefined entities, and loads no external resource. */
function createXmlParser(): SaxesParser {
  const parser = new SaxesParser();
  parser.on('error', ({ message }) => {
    throw new GpxError('invalid_xml', `truncated or invalid XML at ${message}`);
  });
  parser.on('doctype', (doctype) => {
    if (!doctype.includes('<!ENTITY')) return;
    throw new GpxError('invalid_xml', 'the DOCTYPE declares entities, which GPX does not use');
  });
  return parser;
}

/** Streams a GPX 1.0 or 1.1 file or upload. Waypoints and extensions are ignored. */
export async function readGpx(
  chunks: AsyncIterable<string> | Iterable<string>,
): Promise<GpxDocument> {
  const metadata: Omit<GpxDocument, 'tracks'> = {};
  const tracks: GpxTrack[] = [];
  const routes: GpxTrack[] = [];
  const openElements: string[] = [];
  let track: GpxTrack = { segments: [] };
  let segment: TrackSegment = [];
  let text = '';
  let pointCount = 0;

  const parser = createXmlParser();
  parser.on('text', (value) => (text += value));
  parser.on('cdata', (value) => (text += value));
  parser.on('opentag', ({ name, attributes }) => {
    const element = name.slice(name.indexOf(':') + 1);
    const parent = openElements.at(-1);
    assertWithinLimit(openElements.push(element), MAX_ELEMENT_DEPTH, 'nested elements');
    text = '';
    if ((element === 'trkpt' && parent === 'trkseg') || (element === 'rtept' && parent === 'rte')) {
      assertWithinLimit(++pointCount, MAX_POINT_COUNT, 'points');
      segment.push(parsePoint(attributes, parser.line));
    } else if (element === 'trkseg' && parent === 'trk') {
      segment = [];
      track.segments.push(segment);
    } else if ((element === 'trk' || element === 'rte') && parent === 'gpx') {
      segment = [];
      track = { segments: [segment] };
      (element === 'trk' ? tracks : routes).push(track);
    } else if (element === 'copyright' && parent === 'metadata') {
      metadata.author = attributes.author || metadata.author;
    } else if (!parent && element !== 'gpx') {
      throw new GpxError('not_gpx', `not GPX: the root element is <${name}>`);
    }
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    const parent = openElements.at(-1);
    if (parent === 'trkseg') return;
    if (parent === 'trkpt' || parent === 'rtept') {
      const point = segment.at(-1);
      const elevationM = element === 'ele' ? parseDecimal(text) : NaN;
      if (point && Number.isFinite(elevationM)) {
        segment[segment.length - 1] = [point[0], point[1], elevationM];
      }
      return;
    }
    const value = text.trim();
    if (!value) return;
    if (parent === 'trk' || parent === 'rte') {
      if (element === 'name') track.name = value;
      if (element === 'desc') track.description = value;
      return;
    }
    const field = METADATA_FIELDS.get(`${parent}/${element}`);
    if (field) metadata[field] = value;
  });

  let byteCount = 0;
  for await (const chunk of chunks) {
    // Some exporters write a blank line before the XML declaration.
    const xml = byteCount === 0 ? chunk.trimStart() : chunk;
    byteCount += Buffer.byteLength(chunk);
    assertWithinLimit(byteCount, MAX_BYTE_COUNT, 'bytes');
    parser.write(xml);
  }
  if (byteCount === 0) throw new GpxError('not_gpx', 'the file is empty');
  parser.close();

  const usableTracks = [tracks, routes].map(filterUsableTracks).find(({ length }) => length > 0);
  if (!usableTracks) throw new GpxError('no_track', 'no track or route has two distinct points');
  const lengthM = await computeLengthM(usableTracks.flatMap(({ segments }) => segments));
  assertWithinLimit(lengthM / 1000, MAX_DISTANCE_KM, 'km of tracks');
  return { ...metadata, tracks: usableTracks };
}
