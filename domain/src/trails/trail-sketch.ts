/** A sketch writes each coordinate as one of these characters, on a scale from 0 to 1. */
const LEVELS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const SEGMENT_SEPARATOR = '.';

/** Both from 0 to 1. `y` grows southwards. */
export type OutlinePoint = [x: number, y: number];

export function encodeLevels(values: readonly number[]): string {
  return values.map((value) => LEVELS[Math.round(value * (LEVELS.length - 1))]).join('');
}

export function decodeLevels(text: string): number[] {
  return [...text].map((character) => LEVELS.indexOf(character) / (LEVELS.length - 1));
}

export function encodeOutline(segments: readonly OutlinePoint[][]): string {
  return segments.map((points) => encodeLevels(points.flat())).join(SEGMENT_SEPARATOR);
}

export function decodeOutline(outline: string): OutlinePoint[][] {
  return outline
    .split(SEGMENT_SEPARATOR)
    .map(decodeLevels)
    .map((values) =>
      values.flatMap((x, index): OutlinePoint[] =>
        index % 2 ? [] : [[x, values[index + 1] ?? 0]],
      ),
    );
}
