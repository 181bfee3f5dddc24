import {
  type BoundingBox,
  computeBoundingBox,
  type Coordinates,
} from '@vadrouille/domain/geo/coordinates';
import {
  getCoordinates,
  type MeasuredSegment,
  measureTrack,
} from '@vadrouille/domain/trails/track';
import type { TrailAttributes } from '@vadrouille/domain/trails/trail-attributes';

import { decodeTrack } from '../../../geography/track-codec';
import type { TrackSummary } from '../source-record';

/** A decoded track. Those of a whole country do not fit in memory, so it is never kept. */
export interface HikeLine {
  segments: MeasuredSegment[];
  attributes: TrailAttributes;
  bbox: BoundingBox;
  end: Coordinates;
}

export function decodeHikeLine({ data }: TrackSummary): HikeLine | undefined {
  if (!data) return undefined;
  const { track, ...attributes } = decodeTrack(data);
  const points = track.length === 1 ? (track[0] ?? []) : track.flat();
  const end = points.at(-1);
  if (!end) return undefined;
  const bbox = computeBoundingBox(points);
  return { segments: measureTrack(track), attributes, bbox, end: getCoordinates(end) };
}
