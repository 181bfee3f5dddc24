import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import type { TrackPoint, TrackSegment } from '@vadrouille/domain/trails/track';

export const TRAILHEAD = { lon: 6, lat: 45 };

type Vertex = [eastM: number, northM: number, elevationM?: number];

export function createTrackPoint([eastM, northM, ...elevation]: Vertex): TrackPoint {
  const { lon, lat } = offsetCoordinates(TRAILHEAD, eastM, northM);
  return [lon, lat, ...elevation];
}

/** Returns a line through `vertices`, which are offsets from `TRAILHEAD`. */
export function createLine(vertices: Vertex[], spacingM = 20): TrackSegment {
  return vertices.flatMap((from, index) => {
    const to = vertices[index + 1] ?? from;
    const stepCount = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / spacingM) || 1;
    return Array.from({ length: stepCount }, (_, step) =>
      createTrackPoint(
        from.map((value, axis) => value! + ((to[axis]! - value!) * step) / stepCount) as Vertex,
      ),
    );
  });
}

/** Returns a GPX document with one unnamed track per line. */
export function formatUnnamedGpx(...lines: TrackSegment[]) {
  const formatPoint = ([lon, lat]: TrackPoint) => `<trkpt lat="${lat}" lon="${lon}"/>`;
  const tracks = lines.map(
    (line) => `<trk><trkseg>${line.map(formatPoint).join('')}</trkseg></trk>`,
  );
  return `<gpx>${tracks.join('')}</gpx>`;
}
