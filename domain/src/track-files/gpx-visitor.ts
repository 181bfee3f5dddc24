import type { TrackPoint, TrackSegment } from '../trails/track';
import {
  createWaypoint,
  type FileTrack,
  isValidPosition,
  parseDecimal,
  parsePoint,
  type TrackDocument,
} from './track-document';
import type { XmlVisitor } from './xml-visitor';

export function isGpxLinePoint(element: string, parent: string | undefined): boolean {
  return (element === 'trkpt' && parent === 'trkseg') || (element === 'rtept' && parent === 'rte');
}

/** Fills `document` from GPX 1.0 or 1.1. Extensions are ignored. */
export function createGpxVisitor(document: TrackDocument): XmlVisitor {
  let track: FileTrack = { segments: [] };
  let segment: TrackSegment = [];
  let point: TrackPoint = [0, 0];
  let timeMs = NaN;
  let texts: Pick<FileTrack, 'name' | 'description'> = {};

  return {
    openElement(element, parent, attributes): void {
      if (isGpxLinePoint(element, parent)) {
        const hasFix = 'lon' in attributes || 'lat' in attributes;
        point = hasFix ? parsePoint(attributes.lon, attributes.lat) : [0, 0];
        timeMs = NaN;
      } else if (element === 'wpt' && parent === 'gpx') {
        point = [parseDecimal(attributes.lon), parseDecimal(attributes.lat)];
        texts = {};
      } else if (element === 'trkseg' && parent === 'trk') {
        segment = [];
        track.segments.push(segment);
      } else if ((element === 'trk' || element === 'rte') && parent === 'gpx') {
        segment = [];
        track =
          element === 'rte' ? { segments: [segment], isRoute: true } : { segments: [segment] };
        texts = track;
        document.tracks.push(track);
      }
    },
    closeElement(element, parent, text): void {
      const isInPoint = parent === 'trkpt' || parent === 'rtept' || parent === 'wpt';
      if (isGpxLinePoint(element, parent)) {
        segment.push(point);
        if (timeMs) document.timesMs.set(point, timeMs);
      } else if (element === 'ele' && isInPoint) {
        const elevationM = parseDecimal(text);
        if (Number.isFinite(elevationM)) point = [point[0], point[1], elevationM];
      } else if (element === 'time' && isInPoint) {
        timeMs = Date.parse(text.trim());
      } else if (element === 'wpt' && parent === 'gpx') {
        if (isValidPosition(point[0], point[1]))
          document.waypoints.push(createWaypoint(point, texts));
        else document.invalidWaypointCount++;
      } else if (text.trim() === '') {
        return;
      } else if (parent === 'trk' || parent === 'rte' || parent === 'wpt') {
        if (element === 'name') texts.name = text.trim();
        if (element === 'desc') texts.description = text.trim();
      } else if (element === 'name' && (parent === 'gpx' || parent === 'metadata')) {
        document.name = text.trim();
      }
    },
  };
}
