import { motifColors } from '@/theme/illustrationPalettes';

import { createHouseRow, drawBuildings } from '../parts/buildings';
import { drawHill } from '../parts/hills';
import { drawSun } from '../parts/sky';
import { drawSailboat, drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext, transformLayers } from '../scene';

/** A palm tree and pastel façades on a bay. */
export function drawRiviera(context: SceneContext): Layer[] {
  const { palette } = context;
  return [
    ...drawSun(context, -8, 28),
    ...drawWater(context, 62),
    fillPath('M-14 63Q30 52 56 34T160 20V80H20Z', palette.hill),
    ...transformLayers({ x: 0, y: 80, scale: 0.8 }, [
      ...drawBuildings(context, [{ x: 52, baseY: -20, width: 10, height: 38, roof: 'spire' }]),
      ...drawBuildings(context, createHouseRow(context, 28, 206, -15), {
        wallColor: motifColors.rose,
      }),
      ...drawBuildings(context, createHouseRow(context, 10, 206, 0), {
        wallColor: motifColors.ochre,
      }),
    ]),
    fillPath('M2 79H160V100Q90 82 2 82Z', palette.sand),
    ...drawSailboat(context, { x: -14, y: 88, scale: 0.9 }),
    fillPath('M-60 112Q-58 70 -47 40h2.5Q-53 72 -54 112Z', motifColors.timber),
    ...transformLayers({ x: -46, y: 40 }, [
      fillPath(
        'M0 0Q-16 -8 -26 8Q-14 0 0 0Q-10 -18 -25 -9Q-10 -8 0 0Q2 -18 -10 -21Q-3 -10 0 0Q6 -20 20 -15Q8 -10 0 0Q18 -12 27 3Q14 -2 0 0Q18 2 18 18Q10 6 0 0Q-16 4 -15 19Q-9 7 0 0Z',
        palette.forest,
      ),
    ]),
    drawHill(context, { y: 100, depth: 14, crestX: -60, color: palette.foreground }),
  ];
}
