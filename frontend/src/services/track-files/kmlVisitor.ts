import {
  createWaypoint,
  type FileTrack,
  parsePoint,
  type TrackDocument,
} from '@vadrouille/domain/track-files/track-document';
import type { XmlVisitor } from '@vadrouille/domain/track-files/xml-visitor';
import type { TrackPoint, TrackSegment } from '@vadrouille/domain/trails/track';

const STEP_POINT_COUNT = 1000;

/** Google Earth tolerates spaces around the commas of a tuple. */
const TUPLE = /[^\s,]+(?: ?, *[^\s,]+){0,2}/g;

function* parseCoordinates(text: string): Generator<TrackPoint> {
  for (const [tuple] of text.matchAll(TUPLE)) {
    const [lon, lat, elevation] = tuple.split(',');
    yield parsePoint(lon, lat, elevation);
  }
}

/** A placemark's lines make one track, and each of its points a waypoint. Polygons are ignored. */
export function createKmlVisitor(document: TrackDocument): XmlVisitor {
  let placemark: FileTrack = { segments: [] };
  let points: TrackPoint[] = [];
  let timedPoints: TrackSegment = [];
  let timesMs: number[] = [];
  // One element holds all the points of a line, so its text is parsed in steps.
  const lineTexts = new Map<TrackSegment, string>();

  return {
    async finishDocument(yieldIfDue): Promise<void> {
      for (const [segment, text] of lineTexts) {
        for (const point of parseCoordinates(text)) {
          if (segment.push(point) % STEP_POINT_COUNT === 1) await yieldIfDue();
        }
      }
    },
    openElement(element): void {
      if (element === 'Placemark') [placemark, points] = [{ segments: [] }, []];
      if (element === 'Track') [timedPoints, timesMs] = [[], []];
    },
    closeElement(element, parent, text): void {
      switch (`${parent}/${element}`) {
        case 'Track/when':
          timesMs.push(Date.parse(text.trim()));
          break;
        case 'Track/coord': {
          // An empty element stands for a missing fix, which `filterUsableTracks` drops.
          const [lon = 0, lat = 0, elevation] = text.match(/\S+/g) ?? [];
          timedPoints.push(parsePoint(lon, lat, elevation));
          break;
        }
        case 'LineString/coordinates': {
          const segment: TrackSegment = [];
          placemark.segments.push(segment);
          lineTexts.set(segment, text);
          break;
        }
        case 'Point/coordinates':
          points.push(...[...parseCoordinates(text)].slice(0, 1));
          break;
        case 'Placemark/name':
          placemark.name = text;
          break;
        case 'Placemark/description':
          placemark.description = text;
          break;
        case 'Document/name':
          document.name ??= text;
      }
      if (element === 'Track') {
        placemark.segments.push(timedPoints);
        timedPoints.forEach((point, index) => {
          if (timesMs[index]) document.timesMs.set(point, timesMs[index]);
        });
      } else if (element === 'Placemark') {
        document.tracks.push(placemark);
        for (const point of points) document.waypoints.push(createWaypoint(point, placemark));
      }
    },
  };
}
