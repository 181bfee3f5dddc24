import { drawForeground, drawHill } from '../parts/hills';
import { drawMountains } from '../parts/mountains';
import { traceRectangle, traceSeries } from '../parts/shapes';
import { drawClouds } from '../parts/sky';
import { traceConifer } from '../parts/trees';
import { fillPath, type Layer, type SceneContext, strokePath } from '../scene';

/** A cable car in front of snowy peaks. */
export function drawAlps(context: SceneContext): Layer[] {
  const { palette } = context;
  return [
    drawClouds(context),
    ...drawMountains(context, { baseY: 56, height: 28, color: palette.far, hasSnow: true }),
    ...drawMountains(context, { baseY: 72, height: 56, color: palette.mountain, hasSnow: true }),
    drawHill(context, {
      y: 88,
      color: palette.forest,
      trees: { traceTree: traceConifer, height: 15, spacing: 7 },
    }),
    strokePath('M-160 92Q0 60 160 -14M36 45v9', palette.shadow, 0.7),
    fillPath('M30 53H42L45 57V64L43 67H29L27 64V57Z', palette.accent),
    fillPath(
      traceSeries(31, 41, 5, (x) => traceRectangle(x, 61, 3.8, 4.5)),
      palette.highlight,
    ),
    drawForeground(context, traceConifer),
  ];
}
