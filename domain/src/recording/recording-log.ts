import type { Coordinates } from '../geo/coordinates';

/** What a recording keeps of an accurate position fix. */
export interface RecordedFix extends Coordinates {
  accuracyM: number;
  altitudeM: number | null;
  timestampMs: number;
}

/** `break` marks a pause or a restart: the fixes around it are not joined. */
export type LogEntry = RecordedFix | 'break';

const FIX_LINE_PATTERN = /^(\d+),(-?[\d.]+),(-?[\d.]+),([\d.]+),(-?[\d.]*);$/;

/** The line starts with its separator, so a write that was cut short spoils no later entry. */
export function encodeLogEntry(entry: LogEntry): string {
  if (entry === 'break') return '\nbreak';
  const { timestampMs, lon, lat, accuracyM, altitudeM } = entry;
  const position = `${lon.toFixed(6)},${lat.toFixed(6)},${accuracyM.toFixed(1)}`;
  return `\n${Math.round(timestampMs)},${position},${altitudeM?.toFixed(1) ?? ''};`;
}

/** Skips the lines that are incomplete. */
export function decodeLog(text: string): LogEntry[] {
  return text.split('\n').flatMap((line): LogEntry[] => {
    if (line === 'break') return [line];
    const match = FIX_LINE_PATTERN.exec(line);
    if (!match) return [];
    return [
      {
        timestampMs: Number(match[1]),
        lon: Number(match[2]),
        lat: Number(match[3]),
        accuracyM: Number(match[4]),
        altitudeM: match[5] ? Number(match[5]) : null,
      },
    ];
  });
}
