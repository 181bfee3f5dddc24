import type { Track, TrackPoint, TrackSegment } from '@vadrouille/domain/trails/track';
import type { TrailAttributes } from '@vadrouille/domain/trails/trail-attributes';
import type { TrailWays } from '@vadrouille/domain/trails/trail-ways';
import Pbf from 'pbf';

/** Protocol Buffers field numbers. They are part of the stored format. */
const ATTRIBUTES_FIELD = 1;
const SEGMENT_FIELD = 2;

const UNITS_PER_DEGREE = 1e7;
const UNITS_PER_METER = 100;

/** A track with everything else that its statistics depend on. */
export interface AttributedTrack extends TrailAttributes {
  track: Track;
  isDemo?: boolean;
  /** The match of `track` to the routing graph. */
  ways?: TrailWays;
}

/** Gives three deltas per point. That of the elevation is odd, or 0 when the point has none. */
function encodeSegment(points: TrackSegment): number[] {
  const deltas: number[] = [];
  let [x, y, z] = [0, 0, 0];
  for (const [lon, lat, elevationM] of points) {
    const deltaX = Math.round(lon * UNITS_PER_DEGREE) - x;
    const deltaY = Math.round(lat * UNITS_PER_DEGREE) - y;
    // A no-data marker such as −3.4e38 does not fit in a varint.
    const elevation = Math.round((elevationM ?? NaN) * UNITS_PER_METER);
    const hasElevation = Math.abs(elevation) < 2 ** 30;
    deltas.push(deltaX, deltaY, hasElevation ? 2 * (elevation - z) + 1 : 0);
    x += deltaX;
    y += deltaY;
    if (hasElevation) z = elevation;
  }
  return deltas;
}

function decodeSegment(deltas: readonly number[]): TrackSegment {
  const points: TrackSegment = [];
  let [x, y, z] = [0, 0, 0];
  for (let index = 0; index < deltas.length; index += 3) {
    x += deltas[index] ?? 0;
    y += deltas[index + 1] ?? 0;
    const point: TrackPoint = [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE];
    const elevationCode = deltas[index + 2];
    if (elevationCode) {
      z += (elevationCode - 1) / 2;
      point.push(z / UNITS_PER_METER);
    }
    points.push(point);
  }
  return points;
}

/** Encodes a track to the centimetre, in about 6 bytes per point. */
export function encodeTrack({ track, ...attributes }: AttributedTrack): Buffer {
  const writer = new Pbf();
  writer.writeStringField(ATTRIBUTES_FIELD, JSON.stringify(attributes));
  for (const points of track) writer.writePackedSVarint(SEGMENT_FIELD, encodeSegment(points));
  return Buffer.from(writer.finish());
}

/** Returns `data` with more attributes, without decoding it: a later field overrides an earlier one. */
export function appendTrackAttributes(data: Buffer, attributes: TrailAttributes): Buffer {
  return Buffer.concat([data, encodeTrack({ track: [], ...attributes })]);
}

export function decodeTrack(data: Buffer): AttributedTrack {
  return new Pbf(data).readFields<AttributedTrack>(
    (field, result, reader) => {
      if (field === ATTRIBUTES_FIELD) Object.assign(result, JSON.parse(reader.readString()));
      if (field === SEGMENT_FIELD) result.track.push(decodeSegment(reader.readPackedSVarint()));
    },
    { track: [] },
  );
}
