import { motifColors } from '@/theme/illustrationPalettes';

import { drawBuildings } from '../parts/buildings';
import { drawForeground } from '../parts/hills';
import { drawMountains } from '../parts/mountains';
import { traceEllipse } from '../parts/shapes';
import { drawSun } from '../parts/sky';
import { traceBush } from '../parts/trees';
import { drawSailboat, drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext } from '../scene';

/** A Genoese tower on red cliffs above the sea. */
export function drawCorsica(context: SceneContext): Layer[] {
  const { palette } = context;
  return [
    ...drawSun(context, -40, 26),
    ...drawMountains(context, { baseY: 60, height: 22, color: palette.far }),
    ...drawWater(context, 66),
    fillPath(traceEllipse(40, 92, 76, 13), palette.shallows, 0.8),
    ...drawBuildings(context, [{ x: 22, baseY: 52, width: 15, height: 25, roof: 'battlement' }], {
      wallColor: palette.sand,
    }),
    fillPath(
      'M-10 90L-3 72L4 68L9 51L38 49L48 56L58 42L66 47L74 30L88 40L160 26V100ZM-26 89l4 -12l5 3l3 10Z',
      motifColors.porphyry,
    ),
    fillPath(
      'M22 51l7 18l-4 23H10l9 -20ZM58 42l8 5l4 47H50l9 -26ZM74 30l14 10l8 56H84Z',
      palette.shadow,
      0.24,
    ),
    fillPath(traceBush(37, 52, 7) + traceBush(46, 58, 6) + traceBush(10, 54, 5), palette.forest),
    ...drawSailboat(context, { x: -48, y: 80, scale: 0.8 }),
    drawForeground(context, traceBush, 14),
  ];
}
