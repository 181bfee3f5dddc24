import { createGpxVisitor, isGpxLinePoint } from '@vadrouille/domain/track-files/gpx-visitor';
import {
  createTrackDocument,
  filterUsableTracks,
  InvalidPositionError,
} from '@vadrouille/domain/track-files/track-document';
import { attachVisitor } from '@vadrouille/domain/track-files/xml-visitor';
import type { TrackSegment } from '@vadrouille/domain/trails/track';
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
const METADATA_FIELDS = new Map<string, 'author' | 'license' | 'keywords'>([
  ['gpx/author', 'author'],
  ['gpx/keywords', 'keywords'],
  ['metadata/keywords', 'keywords'],
  ['author/name', 'author'],
  ['copyright/license', 'license'],
]);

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
  const document = createTrackDocument();
  const gpxVisitor = createGpxVisitor(document);
  let pointCount = 0;
  const parser = createXmlParser();

  const openElements = attachVisitor(parser, {
    openElement(element, parent, attributes): void {
      assertWithinLimit(openElements.length, MAX_ELEMENT_DEPTH, 'nested elements');
      if (isGpxLinePoint(element, parent)) {
        assertWithinLimit(++pointCount, MAX_POINT_COUNT, 'points');
      } else if (element === 'copyright' && parent === 'metadata') {
        metadata.author = attributes.author || metadata.author;
      } else if (!parent && element !== 'gpx') {
        throw new GpxError('not_gpx', `not GPX: the root element is <${element}>`);
      }
      try {
        gpxVisitor.openElement(element, parent, attributes);
      } catch (error) {
        if (!(error instanceof InvalidPositionError)) throw error;
        throw new GpxError('invalid_position', `line ${parser.line}: ${error.message}`);
      }
    },
    closeElement(element, parent, text): void {
      // The server keeps neither waypoints nor times.
      if (element === 'wpt' || element === 'time') return;
      gpxVisitor.closeElement(element, parent, text);
      const field = openElements.length < 4 && METADATA_FIELDS.get(`${parent}/${element}`);
      if (field && text.trim()) metadata[field] = text.trim();
    },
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

  const lines = filterUsableTracks(document.tracks);
  const hasOnlyRoutes = lines.every(({ isRoute }) => isRoute);
  const usableTracks = lines.flatMap(({ isRoute, ...track }) =>
    hasOnlyRoutes || !isRoute ? track : [],
  );
  if (lines.length === 0) {
    throw new GpxError('no_track', 'no track or route has two distinct points');
  }
  const lengthM = await computeLengthM(usableTracks.flatMap(({ segments }) => segments));
  assertWithinLimit(lengthM / 1000, MAX_DISTANCE_KM, 'km of tracks');
  return { ...metadata, name: document.name, tracks: usableTracks };
}
