import { drawForeground, drawHill } from '../parts/hills';
import { formatPath, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBush, traceConifer } from '../parts/trees';
import { drawCascade, drawWater } from '../parts/water';
import { type Layer, type SceneContext, strokePath } from '../scene';

/** A waterfall from a limestone plateau, among spruce forests. */
export function drawJura(context: SceneContext): Layer[] {
  const { palette, sampleRange } = context;
  const strata = traceSeries(
    -160,
    150,
    12,
    (x) => formatPath`M${x} ${sampleRange(49, 72)}h${sampleRange(10, 26)}`,
  );
  return [
    ...drawSky(context),
    drawHill(context, {
      y: 38,
      depth: 4,
      color: palette.forest,
      trees: { traceTree: traceConifer, height: 15, spacing: 6 },
    }),
    drawHill(context, { y: 43, depth: 4, crestX: 14, color: palette.rock }),
    strokePath(strata, palette.shadow, 1, 0.2),
    drawHill(context, {
      y: 76,
      depth: 5,
      color: palette.hill,
      trees: { traceTree: traceBush, height: 15, spacing: 11 },
    }),
    ...drawWater(context, 86),
    ...drawCascade(context, { x: 14, topY: 44, baseY: 68, width: 12 }),
    ...drawCascade(context, { x: 14, topY: 70, baseY: 88, width: 28 }),
    drawForeground(context, traceConifer, 56),
  ];
}
