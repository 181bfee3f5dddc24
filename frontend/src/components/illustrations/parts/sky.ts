import { fillPath, type Layer, type SceneContext, strokePath } from '../scene';
import { formatPath, traceEllipse, traceSeries } from './shapes';

function traceCloud(x: number, y: number, size: number): string {
  return formatPath`M${x - 4 * size} ${y}q${0.4 * size} ${-1.3 * size} ${2 * size} ${-size}q${0.6 * size} ${-1.7 * size} ${2.2 * size} ${-1.1 * size}q${0.8 * size} ${0.3 * size} ${size} ${1.1 * size}q${2.2 * size} ${-0.5 * size} ${3 * size} ${size}Z`;
}

export function drawSun({ palette }: SceneContext, x: number, y: number): Layer[] {
  return [
    fillPath(traceEllipse(x, y, 14), palette.sun, 0.28),
    fillPath(traceEllipse(x, y, 8.5), palette.sun),
  ];
}

export function drawClouds({ palette, sampleRange }: SceneContext, opacity = 0.65): Layer {
  const clouds = traceSeries(-140, 140, 56, (x) =>
    traceCloud(x + sampleRange(-16, 16), sampleRange(13, 36), sampleRange(2, 4)),
  );
  return fillPath(clouds, palette.highlight, opacity);
}

export function drawBirds({ palette, sampleRange }: SceneContext, x: number, y: number): Layer {
  const birds = traceSeries(
    x - 7,
    x + 7,
    7,
    (birdX) => formatPath`M${birdX} ${y + sampleRange(-4, 4)}q1.3 -1.2 2.4 .4q1.1 -1.6 2.4 -.4`,
  );
  return strokePath(birds, palette.shadow, 0.5, 0.55);
}

/** The sun on one side of the subject, birds on the other, and clouds. */
export function drawSky(context: SceneContext): Layer[] {
  const { sampleItem, sampleRange } = context;
  const sunX = sampleItem([-1, 1]) * sampleRange(24, 42);
  return [
    ...drawSun(context, sunX, sampleRange(18, 32)),
    drawClouds(context),
    drawBirds(context, -sunX, sampleRange(14, 24)),
  ];
}
