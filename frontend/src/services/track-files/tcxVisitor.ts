import {
  createWaypoint,
  type FileTrack,
  parsePoint,
  type TrackDocument,
} from '@vadrouille/domain/track-files/track-document';
import type { XmlVisitor } from '@vadrouille/domain/track-files/xml-visitor';

const POINT_PARENTS = ['Trackpoint', 'CoursePoint', 'Position'];

/** Each activity or course is a track. A lap continues it, and a pause within a lap cuts it. */
export function createTcxVisitor(document: TrackDocument): XmlVisitor {
  let track: FileTrack = { segments: [[]] };
  let isLapStart = true;
  let fields: Partial<Record<string, string>> = {};

  return {
    openElement(element): void {
      if (element === 'Activity' || element === 'Course') {
        track = { segments: [[]] };
        document.tracks.push(track);
      } else if (element === 'Lap') {
        isLapStart = true;
      } else if (element === 'Track') {
        if (!isLapStart) track.segments.push([]);
        isLapStart = false;
      } else if (element === 'Trackpoint' || element === 'CoursePoint') {
        fields = {};
      }
    },
    closeElement(element, parent = '', text): void {
      if (POINT_PARENTS.includes(parent)) fields[element] = text.trim();
      if (element === 'Name' && parent === 'Course') track.name = text;
      if (element !== 'Trackpoint' && element !== 'CoursePoint') return;
      // A point has no position while the receiver has no fix.
      if (fields.LatitudeDegrees === undefined) return;
      const point = parsePoint(
        fields.LongitudeDegrees,
        fields.LatitudeDegrees,
        fields.AltitudeMeters,
      );
      if (element === 'CoursePoint') {
        const texts = { name: fields.Name, description: fields.Notes };
        document.waypoints.push(createWaypoint(point, texts));
        return;
      }
      track.segments.at(-1)?.push(point);
      const timeMs = Date.parse(fields.Time ?? '');
      if (timeMs) document.timesMs.set(point, timeMs);
    },
  };
}
