import type { TrackSegment } from '@vadrouille/domain/trails/track';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

export const START_TIME_MS = Date.UTC(2026, 5, 14, 8);

const formatTime = (index: number) => new Date(START_TIME_MS + index * 1000).toISOString();

/** One point a second, each with a heart rate. */
export function formatGpxTrack(name: string, line: TrackSegment) {
  const points = line.map(
    ([lon, lat, elevationM], index) =>
      `<trkpt lat="${lat}" lon="${lon}"><ele>${elevationM}</ele><time>${formatTime(index)}</time><extensions><hr>177</hr></extensions></trkpt>`,
  );
  return `<trk><name>${name}</name><trkseg>${points.join('\n')}</trkseg></trk>`;
}

export function formatGpx(content: string, encoding = 'UTF-8') {
  return `<?xml version="1.0" encoding="${encoding}"?>\n<gpx version="1.1">${content}</gpx>`;
}

export function formatKml(name: string, line: TrackSegment) {
  return `<kml><Document><Placemark><name>${name}</name><LineString><coordinates>${line.join('\n')}</coordinates></LineString></Placemark></Document></kml>`;
}

export function formatTcx(name: string, line: TrackSegment) {
  const points = line.map(
    ([lon, lat, elevationM], index) =>
      `<Trackpoint><Time>${formatTime(index)}</Time><Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position><AltitudeMeters>${elevationM}</AltitudeMeters><HeartRateBpm><Value>177</Value></HeartRateBpm></Trackpoint>`,
  );
  return `<TrainingCenterDatabase><Courses><Course><Name>${name}</Name><Track>${points.join('\n')}</Track></Course></Courses></TrainingCenterDatabase>`;
}

export function formatGeoJson(name: string, coordinates: TrackSegment) {
  const geometry = { type: 'LineString', coordinates };
  return JSON.stringify({ type: 'Feature', properties: { name }, geometry });
}

export function encodeFit(line: TrackSegment) {
  const convertToSemicircles = (degrees: number) => Math.round((degrees * 2 ** 31) / 180);
  const encoder = new FitEncoder();
  const startTimestamp = FitEncoder.toFitTimestamp(new Date(START_TIME_MS));
  line.forEach(([lon, lat, elevationM = 0], index) => {
    encoder.writeMessage(20, [
      { number: 253, size: 4, baseType: FitBaseType.Uint32, value: startTimestamp + index },
      { number: 0, size: 4, baseType: FitBaseType.Sint32, value: convertToSemicircles(lat) },
      { number: 1, size: 4, baseType: FitBaseType.Sint32, value: convertToSemicircles(lon) },
      {
        number: 2,
        size: 2,
        baseType: FitBaseType.Uint16,
        value: Math.round((elevationM + 500) * 5),
      },
      { number: 3, size: 1, baseType: FitBaseType.Uint8, value: 177 },
    ]);
  });
  return encoder.close();
}
