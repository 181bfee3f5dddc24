import {
  CANVAS_HALF_WIDTH,
  CANVAS_HEIGHT,
  fillPath,
  type Layer,
  type Sampler,
  type SceneContext,
} from '../scene';
import { drawHill } from './hills';
import { type Point, tracePolygon } from './shapes';

const MOUNTAIN_MIN_ELEVATION_M = 700;
const SNOW_MIN_ELEVATION_M = 1500;

interface MountainOptions {
  /** Mean y of the passes between peaks. */
  baseY: number;
  /** Height of the central peak above `baseY`; the others are lower. */
  height: number;
  color: string;
  hasSnow?: boolean;
}

interface Peak {
  outline: Point[];
  shade: string;
  snow: string;
}

function createPeak({ sampleRange }: Sampler, left: Point, summit: Point, right: Point): Peak {
  const [x, y] = summit;
  const interpolateSlope = (pass: Point, ratioX: number, ratioY: number): Point => [
    x + (pass[0] - x) * ratioX,
    y + (pass[1] - y) * ratioY,
  ];
  const leftShoulder = interpolateSlope(left, sampleRange(34, 44) / 100, 0.48);
  const rightNotch = interpolateSlope(right, 0.2, 0.28);
  const rightSpur = interpolateSlope(right, 0.3, sampleRange(20, 34) / 100);
  const rightShoulder = interpolateSlope(right, 0.52, 0.58);
  const rightSlope = [summit, rightNotch, rightSpur, rightShoulder];
  const height = right[1] - y;
  return {
    outline: [
      interpolateSlope(left, 0.58, sampleRange(48, 62) / 100),
      leftShoulder,
      ...rightSlope,
      right,
    ],
    shade: tracePolygon([
      ...rightSlope,
      right,
      [right[0] + 14, CANVAS_HEIGHT],
      [x + 16, CANVAS_HEIGHT],
      [x - 2, y + height * 1.1],
      [x + 4, y + height * 0.7],
      [x - 2, y + height * 0.36],
    ]),
    snow: tracePolygon([
      leftShoulder,
      ...rightSlope,
      interpolateSlope(right, 0.3, 0.5),
      interpolateSlope(right, 0.2, 0.7),
      interpolateSlope(right, 0.02, 0.48),
      interpolateSlope(left, 0.18, 0.66),
      interpolateSlope(left, 0.2, 0.42),
    ]),
  };
}

/** A range across the canvas, with its highest peak near the centre. */
export function drawMountains(
  context: SceneContext,
  { baseY, height, color, hasSnow = false }: MountainOptions,
): Layer[] {
  const { palette, sampleRange } = context;
  const spacing = 16 + height * 1.4;
  const sideCount = Math.ceil(CANVAS_HALF_WIDTH / spacing) + 1;
  const centerX = sampleRange(-24, 24);
  const start: Point = [centerX - (sideCount + 0.5) * spacing, baseY];
  const peaks: Peak[] = [];
  let left = start;
  for (let index = -sideCount; index <= sideCount; index += 1) {
    const x = centerX + index * spacing + sampleRange(-5, 5);
    const peakHeight = index === 0 ? height : sampleRange(height * 0.55, height * 0.92);
    const right: Point = [x + spacing / 2, baseY + sampleRange(-4, 3)];
    peaks.push(createPeak(context, left, [x, baseY - peakHeight], right));
    left = right;
  }
  const outline = tracePolygon([
    start,
    ...peaks.flatMap((peak) => peak.outline),
    [left[0], CANVAS_HEIGHT],
    [start[0], CANVAS_HEIGHT],
  ]);
  return [
    fillPath(outline, color),
    ...(hasSnow ? [fillPath(peaks.map((peak) => peak.snow).join(''), palette.highlight)] : []),
    fillPath(peaks.map((peak) => peak.shade).join(''), palette.shadow, hasSnow ? 0.17 : 0.09),
  ];
}

export function isInMountains({ elevationM = 0 }: Pick<SceneContext, 'elevationM'>): boolean {
  return elevationM >= MOUNTAIN_MIN_ELEVATION_M;
}

/** The skyline at the altitude of the place: hills, mountains, or mountains with snow. */
export function drawRelief(
  context: SceneContext,
  options: Omit<MountainOptions, 'hasSnow'>,
): Layer[] {
  const { baseY, height, color } = options;
  if (!isInMountains(context)) {
    return [drawHill(context, { y: baseY - height / 3, depth: height / 3, color })];
  }
  const hasSnow = (context.elevationM ?? 0) >= SNOW_MIN_ELEVATION_M;
  return drawMountains(context, { ...options, hasSnow });
}
