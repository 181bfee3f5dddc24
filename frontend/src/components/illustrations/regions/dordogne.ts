import { motifColors } from '@/theme/illustrationPalettes';

import { createHouseRow, drawBuildings } from '../parts/buildings';
import { drawBalloon } from '../parts/figures';
import { drawHill } from '../parts/hills';
import { traceSeries } from '../parts/shapes';
import { drawClouds } from '../parts/sky';
import { traceBush } from '../parts/trees';
import { drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext, strokePath } from '../scene';

/** A castle on a cliff, a village at its foot and a balloon over the river. */
export function drawDordogne(context: SceneContext): Layer[] {
  const { palette } = context;
  const colors = { wallColor: palette.sand, roofColor: motifColors.timber };
  return [
    drawClouds(context),
    drawHill(context, { y: 58, color: palette.far }),
    drawHill(context, {
      y: 72,
      color: palette.hill,
      trees: { traceTree: traceBush, height: 9, spacing: 12 },
    }),
    ...drawBuildings(
      context,
      [
        { x: 17, baseY: 46, width: 12, height: 28, roof: 'battlement' },
        { x: 34, baseY: 46, width: 22, height: 17, roof: 'hip' },
        { x: 49, baseY: 46, width: 8, height: 22, roof: 'spire' },
      ],
      colors,
    ),
    fillPath('M-10 88L0 66L2 52L8 44H160V88Z', palette.rock),
    strokePath('M8 52h26M44 55h34M6 60h14', palette.shadow, 1.2, 0.2),
    fillPath(
      traceSeries(62, 160, 11, (x) => traceBush(x, 46, 12)) + traceBush(-20, 87, 14),
      palette.forest,
    ),
    ...drawBuildings(context, createHouseRow(context, -12, 110, 88), colors),
    ...drawWater(context, 87),
    ...drawBalloon(context, { x: -38, y: 30, scale: 1.15 }),
    drawHill(context, { y: 102, crestX: -60, color: palette.foreground }),
  ];
}
