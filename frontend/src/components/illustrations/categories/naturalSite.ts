import { drawHiker, drawStag } from '../parts/figures';
import { drawForeground, drawHill } from '../parts/hills';
import { drawRelief } from '../parts/mountains';
import { formatPath, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceBush, traceConifer } from '../parts/trees';
import { drawCanoe, drawWater } from '../parts/water';
import {
  fillPath,
  type Layer,
  mirrorLayers,
  type Scene,
  type SceneContext,
  transformLayers,
} from '../scene';

function drawRockArch({ palette, sampleRange }: SceneContext): Layer[] {
  const apexY = sampleRange(40, 48);
  return [
    fillPath(
      formatPath`M-170 98V44L-60 38L-30 30L14 28L46 36L170 46V98H30L27 78C24 ${apexY} -20 ${apexY} -25 76L-30 98Z`,
      palette.rock,
    ),
    fillPath(
      formatPath`M30 98L27 78C24 ${apexY} -20 ${apexY} -25 76C-24 ${apexY - 10} 34 ${apexY - 12} 37 74L43 98ZM-52 44l6 20l-5 14l3 20h-12l5 -30ZM66 46l8 22l-3 30h-9l5 -26ZM-104 48l8 22l-3 28h-12l8 -26ZM116 50l8 20l-2 28h-10l6 -24Z`,
      palette.shadow,
      0.22,
    ),
    fillPath(
      traceSeries(-164, 164, 11, (x) =>
        traceBush(x, 31 + Math.min(Math.abs(x) / 6, 7 + Math.abs(x) / 16), sampleRange(6, 11)),
      ),
      palette.forest,
    ),
  ];
}

function drawGorge({ palette, sampleRange }: SceneContext): Layer[] {
  const drawCliff = (topY: number): Layer[] => [
    fillPath(formatPath`M4 88L9 66L15 60L18 ${topY + 14}H60V88Z`, palette.mountain),
    fillPath(formatPath`M14 98L21 80L22 64L29 56L30 ${topY}H170V112Z`, palette.rock),
    fillPath(
      formatPath`M14 98L21 80L22 64L29 56L30 ${topY}h9l1 30l-7 10l-1 ${59 - topY}ZM64 44l8 24l-3 34h-9l5 -30ZM112 44l8 24l-2 38h-10l6 -32Z`,
      palette.shadow,
      0.22,
    ),
    fillPath(
      traceSeries(36, 168, 11, (x) => traceBush(x, topY + 2, sampleRange(7, 12))),
      palette.forest,
    ),
  ];
  return [...drawCliff(sampleRange(26, 38)), ...mirrorLayers(drawCliff(sampleRange(26, 38)))];
}

function drawRiver(context: SceneContext, drawRocks: Scene): Layer[] {
  const { palette, sampleRange } = context;
  return [
    ...drawSky(context),
    drawHill(context, { y: 66, color: palette.far }),
    drawHill(context, { y: 77, depth: 5, color: palette.hill }),
    ...drawWater(context, 86),
    ...transformLayers({ x: sampleRange(-10, 10), y: 0 }, [
      ...drawRocks(context),
      ...drawCanoe(context, { x: 0, y: 100 }),
    ]),
    drawForeground(context, traceBush, 20),
  ];
}

export function drawForest(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const x = sampleRange(-12, 12);
  const traceTree = sampleItem([traceConifer, traceBroadleaf]);
  return [
    ...drawSky(context),
    ...drawRelief(context, { baseY: 60, height: sampleRange(18, 32), color: palette.mountain }),
    drawHill(context, {
      y: 68,
      depth: 5,
      color: palette.hill,
      trees: { traceTree: traceConifer, height: 13, spacing: 9 },
    }),
    drawHill(context, { y: 73, crestX: x, color: palette.meadow }),
    drawHill(context, {
      y: 98,
      depth: 5,
      crestX: x,
      color: palette.forest,
      trees: { traceTree, height: 42, spacing: 20, clearance: 42 },
    }),
    ...sampleItem([
      drawStag({ x, y: 98.5, scale: 1.15 }),
      drawHiker(context, { x, y: 98.5, scale: 1.3 }),
    ]),
    drawForeground(context, traceBush, 14),
  ];
}

export function drawArchScene(context: SceneContext): Layer[] {
  return drawRiver(context, drawRockArch);
}

export function drawGorgeScene(context: SceneContext): Layer[] {
  return drawRiver(context, drawGorge);
}
