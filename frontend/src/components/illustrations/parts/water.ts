import {
  CANVAS_HALF_WIDTH,
  CANVAS_HEIGHT,
  fillPath,
  type Layer,
  type SceneContext,
  strokePath,
  type Transform,
  transformLayers,
} from '../scene';
import { formatPath, traceArch, traceEllipse, traceRectangle, traceSeries } from './shapes';

/** Water from `horizonY` to the lower edge, paler in the distance, with ripples. */
export function drawWater({ palette, sampleRange }: SceneContext, horizonY: number): Layer[] {
  const traceBand = (height: number): string =>
    traceRectangle(0, horizonY + height, 2 * CANVAS_HALF_WIDTH, height);
  const ripples = traceSeries(
    -150,
    150,
    11,
    (x) => formatPath`M${x} ${sampleRange(horizonY + 3, CANVAS_HEIGHT - 6)}h${sampleRange(3, 12)}`,
  );
  return [
    fillPath(traceBand(CANVAS_HEIGHT - horizonY), palette.water),
    fillPath(traceBand(14), palette.shallows, 0.28),
    fillPath(traceBand(5), palette.shallows, 0.45),
    strokePath(ripples, palette.highlight, 0.6, 0.45),
  ];
}

export function drawSailboat({ palette }: SceneContext, transform: Transform): Layer[] {
  return transformLayers(transform, [
    fillPath('M0 -3V-19Q7 -11 8 -3ZM-1.2 -3H-7L-1.2 -15Z', palette.highlight),
    fillPath('M-8 -2H9L6 1H-5.5Z', palette.accent),
  ]);
}

/** A sheet of falling water whose lip is centred on (`x`, `topY`), with foam at its foot. */
export function drawCascade(
  { palette, sampleRange }: SceneContext,
  { x, topY, baseY, width }: { x: number; topY: number; baseY: number; width: number },
): Layer[] {
  const left = x - width / 2;
  const height = baseY - topY;
  const sheet = formatPath`M${left} ${topY}q${width / 2} -2 ${width} 0q2 ${height / 4} 2.5 ${height}h${-width - 5}q.5 ${-height * 0.75} 2.5 ${-height}Z`;
  const streaks = traceSeries(
    left + 2,
    left + width - 1,
    3,
    (streakX) =>
      formatPath`M${streakX} ${topY + sampleRange(2, height * 0.45)}v${sampleRange(height * 0.25, height * 0.5)}`,
  );
  const foam = traceSeries(left - 4, left + width + 5, 4, (foamX) =>
    traceEllipse(foamX, baseY - sampleRange(0, 1.5), sampleRange(3, 5), sampleRange(2, 3.5)),
  );
  return [
    fillPath(sheet, palette.highlight, 0.93),
    strokePath(streaks, palette.shallows, 1.1, 0.8),
    fillPath(foam, palette.highlight),
  ];
}

export function drawCanoe({ palette }: SceneContext, transform: Transform): Layer[] {
  return transformLayers(transform, [
    fillPath(traceArch(0, 0, 3, 4.5) + traceEllipse(0, -6, 1.3), palette.shadow),
    fillPath('M-10 -1.5Q0 .5 10 -1.5Q8 2 0 2T-10 -1.5Z', palette.accent),
    strokePath('M-4 -5.5L5 3', palette.wall, 0.7),
  ]);
}
