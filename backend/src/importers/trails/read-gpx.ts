import { SaxesParser } from 'saxes';

import { ImportError } from '../pipeline/import-error';
import type { TrackPoint, TrackSegment } from './track';

export interface GpxTrack {
  name?: string;
  description?: string;
  /** Each has at least two points. */
  segments: TrackSegment[];
}

export interface GpxDocument {
  name?: string;
  author?: string;
  license?: string;
  /** The file's tracks, or its routes when it has no usable track. Never empty. */
  tracks: GpxTrack[];
}

/** Keyed by `parent/element`. GPX 1.0 has these under <gpx>, and 1.1 under <metadata>. */
const METADATA_FIELDS = new Map<string, 'name' | 'author' | 'license'>([
  ['gpx/name', 'name'],
  ['gpx/author', 'author'],
  ['metadata/name', 'name'],
  ['author/name', 'author'],
  ['copyright/license', 'license'],
]);

function parseDecimal(text: string | undefined): number {
  return text?.trim() ? Number(text.replace(',', '.')) : NaN;
}

function parsePoint(attributes: Record<string, string>, lineNumber: number): TrackPoint {
  const lat = parseDecimal(attributes.lat);
  const lon = parseDecimal(attributes.lon);
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lon, lat, elevationM: undefined };
  throw new ImportError(
    `line ${lineNumber}: lat (${attributes.lat}) and lon (${attributes.lon}) must be WGS 84 degrees`,
  );
}

function filterUsableTracks(tracks: readonly GpxTrack[]): GpxTrack[] {
  return tracks
    .map((track) => ({ ...track, segments: track.segments.filter(({ length }) => length >= 2) }))
    .filter(({ segments }) => segments.length > 0);
}

/** Streams a GPX 1.0 or 1.1 document. Waypoints and extensions are ignored. */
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

  const parser = new SaxesParser();
  parser.on('error', ({ message }) => {
    throw new ImportError(`truncated or invalid XML at ${message}`);
  });
  parser.on('text', (value) => (text += value));
  parser.on('cdata', (value) => (text += value));
  parser.on('opentag', ({ name, attributes }) => {
    const element = name.slice(name.indexOf(':') + 1);
    const parent = openElements.at(-1);
    openElements.push(element);
    text = '';
    if ((element === 'trkpt' && parent === 'trkseg') || (element === 'rtept' && parent === 'rte')) {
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
      throw new ImportError(`not GPX: the root element is <${name}>`);
    }
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    const parent = openElements.at(-1);
    if (parent === 'trkseg') return;
    if (parent === 'trkpt' || parent === 'rtept') {
      const point = segment.at(-1);
      const elevationM = element === 'ele' ? parseDecimal(text) : NaN;
      if (point && Number.isFinite(elevationM)) point.elevationM = elevationM;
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

  for await (const chunk of chunks) parser.write(chunk);
  parser.close();

  const usableTracks = [tracks, routes].map(filterUsableTracks).find(({ length }) => length > 0);
  if (!usableTracks) throw new ImportError('no track or route has at least two points');
  return { ...metadata, tracks: usableTracks };
}
