import {
  createTrackDocument,
  createWaypoint,
  parsePoint,
  type TrackDocument,
} from '@vadrouille/domain/track-files/track-document';
import { computePointDistanceM, type Track } from '@vadrouille/domain/trails/track';

import { createTimeSlicer } from '../createTimeSlicer';
import { splitFitFile } from './splitFitFile';
import { TrackFileError } from './TrackFileError';

/** A track is cut where its timer was stopped, unless it resumes within this distance. */
const PAUSE_MAX_GAP_M = 50;

export async function readFit(bytes: Uint8Array): Promise<TrackDocument> {
  // Its message profile is 400 kB.
  const { default: FitParser } = await import('fit-file-parser');
  const parser = new FitParser({ force: true, lengthUnit: 'm', mode: 'list' });
  const yieldIfDue = createTimeSlicer();
  const document = createTrackDocument();
  const segments: Track = [[]];
  const stopTimesMs: number[] = [];

  for (const batch of splitFitFile(bytes)) {
    await yieldIfDue();
    const data = await parser.parseAsync(batch).catch(() => {
      throw new TrackFileError('invalidFile');
    });
    document.name ??= data.course?.name;
    for (const { event, event_type: type, timestamp } of data.events ?? []) {
      if (event === 'timer' && String(type).startsWith('stop')) stopTimesMs.push(Number(timestamp));
    }
    for (const { position_long: lon, position_lat: lat, name } of data.course_points ?? []) {
      if (lon == null || lat == null) continue;
      document.waypoints.push(createWaypoint(parsePoint(lon, lat), { name }));
    }
    for (const record of data.records ?? []) {
      const { position_long: lon, position_lat: lat } = record;
      if (lon == null || lat == null) continue;
      const point = parsePoint(lon, lat, record.enhanced_altitude ?? record.altitude);
      const timeMs = Number(record.timestamp);
      const previous = segments.at(-1)?.at(-1);
      let wasStopped = false;
      for (; (stopTimesMs[0] ?? Infinity) < timeMs; stopTimesMs.shift()) wasStopped = true;
      if (wasStopped && previous && computePointDistanceM(previous, point) > PAUSE_MAX_GAP_M) {
        segments.push([]);
      }
      segments.at(-1)?.push(point);
      if (timeMs) document.timesMs.set(point, timeMs);
    }
  }
  document.tracks.push({ segments });
  return document;
}
