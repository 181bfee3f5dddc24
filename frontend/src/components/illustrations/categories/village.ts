import { motifColors } from '@/theme/illustrationPalettes';

import { createHouseRow, drawBuildings } from '../parts/buildings';
import { drawForeground, drawHill } from '../parts/hills';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceBush, traceCypress } from '../parts/trees';
import type { Layer, SceneContext } from '../scene';

export function drawVillage(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const roofColor = sampleItem([palette.tile, palette.tile, palette.slate]);
  const traceTree = sampleItem([traceCypress, traceBroadleaf]);
  return [
    ...drawSky(context),
    drawHill(context, { y: 50, depth: 16, color: palette.far }),
    drawHill(context, { y: 62, depth: 12, color: palette.mountain }),
    drawHill(context, {
      y: 63,
      depth: 22,
      crestX: 0,
      color: palette.hill,
      trees: { traceTree, height: 15, spacing: 18 },
    }),
    ...drawBuildings(
      context,
      [
        {
          x: sampleRange(-12, 12),
          baseY: 70,
          width: 10,
          height: sampleRange(32, 38),
          roof: sampleItem(['spire', 'spire', 'gable']),
        },
      ],
      { roofColor },
    ),
    ...drawBuildings(context, createHouseRow(context, -28, 28, 75), {
      roofColor,
      wallColor: sampleItem([palette.sand, motifColors.ochre]),
    }),
    ...drawBuildings(context, createHouseRow(context, -42, 42, 92), { roofColor }),
    drawHill(context, {
      y: 90,
      depth: 3,
      crestX: 0,
      color: palette.forest,
      trees: { traceTree: traceBush, height: 7, spacing: 17 },
    }),
    drawHill(context, { y: 96, depth: 6, color: palette.meadow }),
    drawForeground(context, traceTree),
  ];
}
