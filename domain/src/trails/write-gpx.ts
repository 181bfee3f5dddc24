import type { Coordinates } from '../geo/coordinates';
import type { Track, TrackPoint } from './track';
import type { TrailSurface } from './trail-attributes';

export const GPX_MEDIA_TYPE = 'application/gpx+xml';

/** One of the `<keywords>` of a file whose track is generated. */
export const GPX_DEMO_KEYWORD = 'generated-demo';

/** Control characters and lone surrogates, which XML 1.0 cannot contain even when escaped. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

interface GpxWaypoint extends Coordinates {
  name?: string;
  description?: string;
  elevationM?: number | null;
}

export interface GpxExport {
  name: string;
  description?: string | null;
  /** Publisher and licence, written as the copyright holder. */
  attribution?: string | null;
  track: Track;
  /** Since the epoch, for each point of each segment of `track`. */
  timesMs?: number[][];
  waypoints?: GpxWaypoint[];
  isDemo?: boolean;
  surface?: TrailSurface;
}

/** GPX has no element for a surface, so a keyword states it. */
export function formatSurfaceKeyword(surface: TrailSurface): string {
  return `surface=${surface}`;
}

function escapeXml(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

/** `xsd:decimal` has no exponent, which `String(value)` would write near the Greenwich meridian. */
function formatDecimal(value: number, fractionDigits: number): string {
  return value.toFixed(fractionDigits).replace(/\.?0+$/, '');
}

function writeText(tag: string, text: string | null | undefined): string {
  return text ? `<${tag}>${escapeXml(text)}</${tag}>` : '';
}

function writePoint(tag: string, [lon, lat, elevationM]: TrackPoint, children: string): string {
  const elevation = elevationM === undefined ? '' : `<ele>${formatDecimal(elevationM, 2)}</ele>`;
  return `<${tag} lat="${formatDecimal(lat, 7)}" lon="${formatDecimal(lon, 7)}">${elevation}${children}</${tag}>`;
}

function writeSegment(points: TrackPoint[], timesMs: number[] = []): string {
  // `toJSON` returns null for a missing or invalid time.
  const lines = points.map((point, index) =>
    writePoint('trkpt', point, writeText('time', new Date(timesMs[index] ?? NaN).toJSON())),
  );
  return `<trkseg>\n${lines.join('\n')}\n</trkseg>`;
}

function writeWaypoint({ lon, lat, elevationM, name, description }: GpxWaypoint): string {
  const texts = writeText('name', name) + writeText('desc', description);
  return writePoint('wpt', [lon, lat, elevationM ?? undefined], texts);
}

/** Returns a GPX 1.1 document of one track and its waypoints. */
export function writeGpx({
  name,
  description,
  attribution,
  track,
  timesMs,
  waypoints = [],
  isDemo,
  surface,
}: GpxExport): string {
  const nameElement = `<name>${escapeXml(name)}</name>`;
  const copyright = attribution ? `<copyright author="${escapeXml(attribution)}"/>` : '';
  const keywordList = [isDemo && GPX_DEMO_KEYWORD, surface && formatSurfaceKeyword(surface)]
    .filter(Boolean)
    .join(', ');
  const keywords = keywordList && `<keywords>${keywordList}</keywords>`;
  const trackLines = [
    `<trk>${nameElement}${writeText('desc', description)}`,
    ...track.map((points, index) => writeSegment(points, timesMs?.[index])),
    '</trk>',
  ];
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Vadrouille" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${nameElement}${copyright}${keywords}</metadata>`,
    ...waypoints.map(writeWaypoint),
    ...(track.length > 0 ? trackLines : []),
    '</gpx>\n',
  ].join('\n');
}
