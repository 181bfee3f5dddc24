import { drawBalloon, drawParaglider } from '../parts/figures';
import { drawForeground, drawHill } from '../parts/hills';
import { drawMountains, drawRelief, isInMountains } from '../parts/mountains';
import { traceEllipse, traceRectangle, traceSeries } from '../parts/shapes';
import { drawClouds, drawSun } from '../parts/sky';
import { traceConifer } from '../parts/trees';
import { fillPath, type Layer, type SceneContext } from '../scene';
import { drawHilltop } from './summit';

export function drawPanorama(context: SceneContext): Layer[] {
  if (!isInMountains(context)) return drawHilltop(context);
  const { palette, sampleItem, sampleRange } = context;
  const drawAircraft = sampleItem([drawParaglider, drawParaglider, drawBalloon]);
  const cloudBank = traceSeries(-160, 160, 16, (x) =>
    traceEllipse(x, sampleRange(80, 85), sampleRange(12, 18), sampleRange(6, 10)),
  );
  return [
    ...drawSun(context, sampleRange(-44, -26), sampleRange(20, 36)),
    drawClouds(context),
    ...drawMountains(context, { baseY: 58, height: 20, color: palette.far }),
    ...drawRelief(context, {
      baseY: 70,
      height: sampleRange(34, 46),
      color: palette.mountain,
    }),
    fillPath(cloudBank + traceRectangle(0, 120, 320, 36), palette.highlight, 0.85),
    ...drawMountains(context, { baseY: 97, height: 18, color: palette.hill }),
    drawHill(context, {
      y: 100,
      color: palette.forest,
      trees: { traceTree: traceConifer, height: 10, spacing: 9 },
    }),
    drawForeground(context, traceConifer, 22),
    ...drawAircraft(context, { x: sampleRange(30, 40), y: sampleRange(20, 28), scale: 0.8 }),
  ];
}
