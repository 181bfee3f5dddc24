import { truncateText } from '@vadrouille/domain/i18n/truncate-text';
import {
  filterUsableTracks,
  InvalidPositionError,
  type TrackDocument,
} from '@vadrouille/domain/track-files/track-document';
import { TRACK_FILE_MAX_BYTES, WALK_MAX_WAYPOINT_COUNT } from '@vadrouille/domain/walks/limits';
import { decodeHTMLStrict } from 'entities/decode';

import type { PickedFile } from '../files/pickedFile';
import { createTimeSlicer } from '../createTimeSlicer';
import { decodeChunks, readHeader } from './decodeChunks';
import { inflateKmz } from './inflateKmz';
import { readFit } from './readFit';
import { readGeoJson } from './readGeoJson';
import { readXml } from './readXml';
import { isFitFile } from './splitFitFile';
import { TrackFileError } from './TrackFileError';

const TEXT_MAX_LENGTH = 300;

/** A provider on Android may not state the size, so the bytes are counted too. */
async function readBytes(file: PickedFile): Promise<Uint8Array> {
  if (file.sizeBytes > TRACK_FILE_MAX_BYTES) throw new TrackFileError('tooLarge');
  const yieldIfDue = createTimeSlicer();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  await file.readChunks(async (chunk) => {
    byteCount += chunk.length;
    if (byteCount > TRACK_FILE_MAX_BYTES) throw new TrackFileError('tooLarge');
    chunks.push(chunk);
    await yieldIfDue();
  });
  const bytes = new Uint8Array(byteCount);
  chunks.reduce((offset, chunk) => {
    bytes.set(chunk, offset);
    return offset + chunk.length;
  }, 0);
  return bytes;
}

/** The content tells the format, since a shared file often loses its name. */
function readDocument(bytes: Uint8Array): Promise<TrackDocument> {
  const header = readHeader(bytes);
  if (bytes.length === 0) throw new TrackFileError('empty');
  if (isFitFile(bytes)) return readFit(bytes);
  if (header.startsWith('PK')) return readXml(decodeChunks(inflateKmz(bytes)));
  const firstCharacter = /^[\s\0\xEF\xBB\xBF\xFE\xFF]*([<{])/.exec(header)?.[1];
  if (!firstCharacter) throw new TrackFileError('unsupported');
  return (firstCharacter === '<' ? readXml : readGeoJson)(decodeChunks([bytes]));
}

/** A description is HTML in KML, and often in GPX. A name is text. */
function removeTags(html: string | undefined): string | undefined {
  return html?.replace(/<\/?[a-z][^<>]*>/gi, ' ');
}

function convertToPlainText(source: string | undefined): string | undefined {
  const text = source?.slice(0, 10 * TEXT_MAX_LENGTH) ?? '';
  // `repairXml` also escapes the ampersands of a CDATA section.
  const plainText = decodeHTMLStrict(text.replaceAll('&amp;', '&')).replace(/\s+/g, ' ').trim();
  return truncateText(plainText.normalize(), TEXT_MAX_LENGTH) || undefined;
}

/** Resolves with at least one track or waypoint. Rejects with a `TrackFileError` for a bad file. */
export async function readTrackFile(file: PickedFile): Promise<TrackDocument> {
  const document = await readDocument(await readBytes(file)).catch((error: unknown) => {
    throw error instanceof InvalidPositionError ? new TrackFileError('invalidPosition') : error;
  });
  const tracks = filterUsableTracks(document.tracks);
  if (tracks.length + document.waypoints.length === 0) {
    throw new TrackFileError(document.invalidWaypointCount > 0 ? 'invalidPosition' : 'noTrack');
  }
  if (Math.max(tracks.length, document.waypoints.length) > WALK_MAX_WAYPOINT_COUNT) {
    throw new TrackFileError('tooManyParts');
  }
  return {
    ...document,
    name: convertToPlainText(document.name),
    tracks: tracks.map(({ name, segments }) => ({ name: convertToPlainText(name), segments })),
    waypoints: document.waypoints.map((waypoint) => ({
      ...waypoint,
      name: convertToPlainText(waypoint.name),
      description: convertToPlainText(removeTags(waypoint.description)),
    })),
  };
}
