import { drawForeground } from '../parts/hills';
import { drawMountains } from '../parts/mountains';
import { formatPath, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceConifer } from '../parts/trees';
import { drawSailboat, drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext } from '../scene';

export function drawLake(context: SceneContext): Layer[] {
  const { palette, sampleBoolean, sampleRange } = context;
  const inletX = sampleRange(-18, 18);
  const pierX = sampleRange(-34, -22);
  return [
    ...drawSky(context),
    ...drawMountains(context, {
      baseY: 58,
      height: sampleRange(18, 36),
      color: palette.mountain,
      hasSnow: sampleBoolean(),
    }),
    ...drawWater(context, 68),
    fillPath(
      formatPath`M-160 40Q-80 ${sampleRange(36, 52)} ${inletX - 8} 70L-160 74ZM${inletX + 8} 72Q80 ${sampleRange(42, 58)} 160 46V76Z`,
      palette.hill,
    ),
    fillPath(
      formatPath`M-160 72L${inletX - 8} 70Q-80 88 -160 90ZM${inletX + 8} 72L160 74V92Q80 88 ${inletX + 8} 72Z`,
      palette.forest,
      0.35,
    ),
    fillPath(
      `M26 79Q60 72 160 72V84Z${traceSeries(38, 160, 7, (x) => traceConifer(x + sampleRange(-2, 2), 78, sampleRange(10, 20)))}`,
      palette.forest,
    ),
    ...drawSailboat(context, { x: sampleRange(-6, 18), y: sampleRange(86, 94) }),
    ...(sampleBoolean()
      ? [fillPath(formatPath`M${pierX} 96v-3h1.2v3h7v-3h1.2v3l-2 24h-24Z`, palette.rock)]
      : []),
    drawForeground(context, traceConifer, 40),
  ];
}
