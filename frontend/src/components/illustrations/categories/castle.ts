import { motifColors } from '@/theme/illustrationPalettes';

import { type Building, drawBuildings, type RoofShape } from '../parts/buildings';
import { drawForeground, drawHill } from '../parts/hills';
import { drawRelief } from '../parts/mountains';
import { traceArch, traceRectangle } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceBush, traceConifer, traceCypress } from '../parts/trees';
import { drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext } from '../scene';

export function drawCastle(context: SceneContext): Layer[] {
  const { palette, sampleBoolean, sampleItem, sampleRange } = context;
  const colors = {
    roofColor: sampleItem([palette.slate, palette.tile]),
    wallColor: sampleItem([palette.wall, palette.sand]),
  };
  const towerRoof = sampleItem<RoofShape>(['spire', 'spire', 'battlement']);
  const halfWidth = sampleRange(20, 30);
  const keepX = sampleRange(-8, 2);
  const createTower = (x: number): Building => ({
    x,
    baseY: 88,
    width: sampleRange(10, 12),
    height: sampleRange(27, 35),
    roof: towerRoof,
  });
  return [
    ...drawSky(context),
    ...drawRelief(context, { baseY: 66, height: 26, color: palette.mountain }),
    drawHill(context, {
      y: 78,
      color: palette.forest,
      trees: { traceTree: traceBush, height: 9, spacing: 16 },
    }),
    ...drawBuildings(
      context,
      [
        {
          x: keepX,
          baseY: 84,
          width: 17,
          height: sampleRange(36, 44),
          roof: sampleItem(['hip', 'battlement']),
        },
        { x: keepX + 12, baseY: 84, width: 7, height: sampleRange(42, 54), roof: 'spire' },
      ],
      colors,
    ),
    ...drawBuildings(
      context,
      [
        {
          x: 0,
          baseY: 88,
          width: 2 * halfWidth - 8,
          height: 21,
          roof: sampleItem(['hip', 'battlement']),
        },
      ],
      colors,
    ),
    fillPath(traceRectangle(0, 88, 2 * halfWidth - 8, 21), palette.shadow, 0.1),
    ...drawBuildings(context, [createTower(-halfWidth), createTower(halfWidth)], colors),
    fillPath(traceArch(0, 87, 8.5, 11), motifColors.timber),
    drawHill(context, { y: 85, depth: 7, crestX: 0, color: palette.meadow }),
    ...(sampleBoolean()
      ? drawWater(context, 94)
      : [
          drawHill(context, { y: 96, color: palette.hill }),
          fillPath('M-4 85H4C4 92 22 96 14 120H-10C10 100 -6 94 -4 85Z', palette.sand),
        ]),
    drawForeground(context, sampleItem([traceBroadleaf, traceCypress, traceConifer])),
  ];
}
