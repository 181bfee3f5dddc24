import { motifColors } from '@/theme/illustrationPalettes';

import { drawBuildings } from '../parts/buildings';
import { drawHill } from '../parts/hills';
import { formatPath, traceRectangle, traceSeries } from '../parts/shapes';
import { drawClouds, drawSun } from '../parts/sky';
import { traceBroadleaf, traceCypress } from '../parts/trees';
import { fillPath, type Layer, type SceneContext } from '../scene';

/** Rows of lavender converging on a farmhouse and its cypresses. */
export function drawProvence(context: SceneContext): Layer[] {
  const { palette } = context;
  const rows = traceSeries(
    -160,
    160,
    8,
    (x) =>
      formatPath`M${x - 3} 68q3 -2.5 6 0Q${x * 1.9 + 8} 86 ${x * 4 + 11} 120h-22Q${x * 1.9 - 6} 86 ${x - 3} 68Z`,
  );
  return [
    ...drawSun(context, -36, 28),
    drawClouds(context),
    drawHill(context, { y: 40, depth: 18, crestX: 10, color: palette.far }),
    drawHill(context, { y: 56, color: palette.meadow }),
    ...drawBuildings(context, [
      { x: 12, baseY: 68, width: 24, height: 19, roof: 'hip' },
      { x: 31, baseY: 68, width: 14, height: 12, roof: 'hip' },
    ]),
    fillPath(
      traceCypress(-7, 68, 32) +
        traceCypress(-15, 68, 24) +
        traceCypress(45, 68, 28) +
        traceBroadleaf(-58, 68, 16),
      palette.forest,
    ),
    fillPath(traceRectangle(0, 120, 320, 52), motifColors.lavenderShade),
    fillPath(rows, motifColors.lavender),
  ];
}
