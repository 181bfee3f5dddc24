import { motifColors } from '@/theme/illustrationPalettes';

import { drawHiker } from '../parts/figures';
import { drawForeground, drawHill } from '../parts/hills';
import { drawRelief } from '../parts/mountains';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceConifer } from '../parts/trees';
import { fillPath, type Layer, type SceneContext, strokePath, transformLayers } from '../scene';

export function drawTrail(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const x = sampleRange(-10, 10);
  const traceTree = sampleItem([traceConifer, traceConifer, traceBroadleaf]);
  return [
    ...drawSky(context),
    ...drawRelief(context, {
      baseY: 60,
      height: sampleRange(22, 38),
      color: palette.mountain,
    }),
    drawHill(context, {
      y: 66,
      color: palette.hill,
      trees: { traceTree: traceConifer, height: 9, spacing: 9 },
    }),
    drawHill(context, { y: 72, depth: 14, crestX: x + 10, color: palette.meadow }),
    drawHill(context, {
      y: 92,
      depth: 14,
      crestX: 80,
      color: palette.hill,
      trees: { traceTree, height: 22, spacing: 24, clearance: 50 },
    }),
    drawForeground(context, traceTree, 38),
    ...transformLayers({ x, y: 0 }, [
      fillPath(
        'M9 72h3C2 77 30 79 22 88C16 95 -8 98 14 120H-18C-30 96 8 92 13 86C18 80 -4 78 9 72Z',
        palette.wall,
      ),
      ...drawHiker(context, { x: -6, y: 103, scale: 1.3 }),
      strokePath('M30 110V88', motifColors.timber, 1.6),
      // The white and red waymark of the long-distance paths.
      fillPath('M24 89H36L39 92H24Z', palette.highlight),
      fillPath('M24 92H39L36 95H24Z', palette.accent),
    ]),
  ];
}
