import { setImmediate } from 'node:timers/promises';

import { joinAdjacentSegments } from '@vadrouille/domain/trails/join-segments';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import {
  SUBMITTED_TRACK_MAX_LENGTH_M,
  SUBMITTED_TRACK_MAX_PIN_DISTANCE_M,
  SUBMITTED_TRACK_MAX_POINT_COUNT,
  SUBMITTED_TRACK_MAX_SEGMENT_COUNT,
  SUBMITTED_TRACK_MIN_LENGTH_M,
} from '@vadrouille/domain/trails/limits';
import { locateOnTrack } from '@vadrouille/domain/trails/locate-on-track';
import { getLengthM, measureTrack, type Track } from '@vadrouille/domain/trails/track';
import { sum } from 'd3-array';

import { encodeTrack } from '../../geography/track-codec';
import { InvalidInputError } from '../../http/http-error';
import { GpxError } from './gpx/gpx-error';
import { groupGpxTracks } from './gpx/group-gpx-tracks';
import { type GpxTrack, readGpx } from './gpx/read-gpx';
import { computeLengthM, downsampleTrack } from './gpx/sample-track';

/** Characters parsed between two turns of the event loop. */
const CHUNK_LENGTH = 64 * 1024;

const FIELD_CODES: Partial<Record<GpxError['reason'], string>> = {
  no_track: 'no_track',
  too_large: 'track_too_long',
};

function throwInvalidGpxError(code: string, message: string): never {
  throw new InvalidInputError(`gpx: ${message}`, { gpx: code });
}

async function* splitIntoChunks(text: string): AsyncIterable<string> {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    yield await setImmediate(text.slice(start, start + CHUNK_LENGTH));
  }
}

/** Bounds the synchronous work of this request, and of every later read of the trail. */
async function limitPointCount(tracks: GpxTrack[]): Promise<GpxTrack[]> {
  const segments = tracks.flatMap((track) => track.segments);
  if (sum(segments, ({ length }) => length) <= SUBMITTED_TRACK_MAX_POINT_COUNT) return tracks;
  const spacingM = (await computeLengthM(segments)) / SUBMITTED_TRACK_MAX_POINT_COUNT;
  const sampledTracks: GpxTrack[] = [];
  for (const track of tracks) {
    sampledTracks.push({ ...track, segments: await downsampleTrack(track.segments, spacingM) });
  }
  return sampledTracks;
}

async function readSingleTrack(gpx: string): Promise<Track> {
  const { tracks } = await readGpx(splitIntoChunks(gpx)).catch((error: unknown) => {
    if (!(error instanceof GpxError)) throw error;
    return throwInvalidGpxError(FIELD_CODES[error.reason] ?? 'invalid_gpx', error.message);
  });
  if (tracks.flatMap(({ segments }) => segments).length > SUBMITTED_TRACK_MAX_SEGMENT_COUNT) {
    throwInvalidGpxError(
      'track_too_long',
      `must have at most ${SUBMITTED_TRACK_MAX_SEGMENT_COUNT} segments`,
    );
  }
  const trails = groupGpxTracks(await limitPointCount(tracks));
  if (trails.length > 1)
    throwInvalidGpxError('several_tracks', `must contain one trail, not ${trails.length}`);
  return joinAdjacentSegments(trails.flatMap(({ segments }) => segments));
}

/** Returns the encoded positions and elevations of `gpx`. An unusable document is a 422. */
export async function encodeSubmittedTrack(
  gpx: string,
  place: Coordinates & { category: PlaceCategory },
): Promise<Buffer> {
  if (place.category !== 'trail') {
    throwInvalidGpxError('invalid_value', `category (${place.category}) must be trail`);
  }
  const track = await readSingleTrack(gpx);
  const segments = measureTrack(track);
  const lengthM = Math.round(getLengthM(segments));
  if (lengthM < SUBMITTED_TRACK_MIN_LENGTH_M) {
    throwInvalidGpxError(
      'no_track',
      `the length (${lengthM} m) is under ${SUBMITTED_TRACK_MIN_LENGTH_M} m`,
    );
  }
  if (lengthM > SUBMITTED_TRACK_MAX_LENGTH_M) {
    throwInvalidGpxError(
      'track_too_long',
      `the length (${lengthM} m) is over ${SUBMITTED_TRACK_MAX_LENGTH_M} m`,
    );
  }
  const offsetM = Math.round(locateOnTrack(segments, place).offsetM);
  if (offsetM > SUBMITTED_TRACK_MAX_PIN_DISTANCE_M) {
    throwInvalidGpxError(
      'track_far_from_pin',
      `the distance to lat and lon (${offsetM} m) is over ${SUBMITTED_TRACK_MAX_PIN_DISTANCE_M} m`,
    );
  }
  return encodeTrack({ track });
}
