import { motifColors } from '@/theme/illustrationPalettes';

import { drawBuildings } from '../parts/buildings';
import { drawForeground, drawHill } from '../parts/hills';
import { formatPath, traceArch, traceRectangle, traceSeries, traceTriangle } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceBush, traceCypress } from '../parts/trees';
import { fillPath, type Layer, type SceneContext } from '../scene';

export function drawMuseum(context: SceneContext): Layer[] {
  const { palette, sampleBoolean, sampleItem, sampleRange } = context;
  const halfWidth = sampleItem([13.5, 22.5]);
  const porticoWidth = 2 * halfWidth + 8;
  const wingWidth = sampleRange(18, 27);
  const wingX = (porticoWidth + wingWidth) / 2 - 2;
  const roofColor = sampleItem([palette.slate, palette.tile]);
  const dome = `${traceArch(0, 52, 26, 26)}${traceArch(0, 28, 4, 7)}${traceTriangle(0, 22, 1.2, 6)}`;
  return [
    ...drawSky(context),
    drawHill(context, {
      y: 76,
      depth: 3,
      color: palette.hill,
      trees: { traceTree: traceBush, height: 22, spacing: 18 },
    }),
    drawHill(context, { y: 86, depth: 0, color: palette.meadow }),
    fillPath('M-20 88H20L44 120H-44Z', palette.sand),
    ...drawBuildings(
      context,
      [-wingX, wingX].map((x) => ({ x, baseY: 87, width: wingWidth, height: 25, roof: 'hip' })),
      { roofColor, wallColor: palette.sand },
    ),
    fillPath(sampleBoolean() ? dome : traceTriangle(0, 52, porticoWidth + 11, 16), roofColor),
    fillPath(traceRectangle(0, 86, porticoWidth - 3, 32), palette.rock),
    fillPath(traceRectangle(0, 86, porticoWidth - 3, 32), palette.shadow, 0.45),
    fillPath(
      [-9, 9].map((x) => formatPath`M${x - 2.5} 57h5v17l-2.5 -2l-2.5 2Z`).join(''),
      sampleItem([palette.accent, motifColors.ochre, palette.shallows]),
    ),
    fillPath(
      traceSeries(
        -halfWidth,
        halfWidth,
        9,
        (x) => traceRectangle(x, 84, 3.4, 28) + traceRectangle(x, 58.5, 5, 2),
      ) +
        traceRectangle(0, 57, porticoWidth, 5.5) +
        traceTriangle(0, 52, porticoWidth + 4, 13) +
        traceSeries(0, 2, 1, (step) =>
          traceRectangle(0, 85 + step * 2.5, porticoWidth + step * 5, 2.6),
        ),
      palette.wall,
    ),
    fillPath(
      traceTriangle(0, 50.5, porticoWidth - 10, 8) +
        traceRectangle(0, 53, porticoWidth, 1) +
        traceSeries(0, 2, 1, (step) =>
          traceRectangle(0, 85 + step * 2.5, porticoWidth + step * 5, 0.9),
        ),
      palette.shadow,
      0.2,
    ),
    drawForeground(context, sampleItem([traceCypress, traceBroadleaf]), 34),
  ];
}
