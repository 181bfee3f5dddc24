import { motifColors } from '@/theme/illustrationPalettes';

import { drawBuildings } from '../parts/buildings';
import { drawForeground, drawHill } from '../parts/hills';
import {
  formatPath,
  traceArch,
  traceEllipse,
  traceRectangle,
  traceSeries,
  traceTriangle,
} from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceBush, traceCypress } from '../parts/trees';
import { fillPath, type Layer, type SceneContext, strokePath } from '../scene';

function drawPortico(context: SceneContext): Layer[] {
  const { palette, sampleBoolean, sampleItem, sampleRange } = context;
  const halfWidth = sampleItem([13.5, 22.5]);
  const porticoWidth = 2 * halfWidth + 8;
  const wingWidth = sampleRange(18, 27);
  const wingX = (porticoWidth + wingWidth) / 2 - 2;
  const roofColor = sampleItem([palette.slate, palette.tile]);
  const dome = `${traceArch(0, 52, 26, 26)}${traceArch(0, 28, 4, 7)}${traceTriangle(0, 22, 1.2, 6)}`;
  return [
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
  ];
}

/** A glass vault between two stone pavilions, like a converted railway station. */
function drawGlassHall(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const height = sampleRange(34, 44);
  return [
    fillPath(traceArch(0, 88, 54, 52), palette.wall),
    fillPath(traceArch(0, 88, 44, 47), palette.slate),
    strokePath(
      'M-22 64H22M0 41V64M-15.5 47.5L0 64L15.5 47.5M-11 64V88M11 64V88',
      palette.shallows,
      0.7,
    ),
    fillPath(
      traceEllipse(0, 58, 6.5) + traceRectangle(0, 75, 46, 4) + traceRectangle(0, 89, 56, 2),
      palette.wall,
    ),
    strokePath('M0 53.5V58l3 1.8', palette.shadow, 0.8),
    ...drawBuildings(
      context,
      [-34, 34].map((x) => ({ x, baseY: 88, width: 18, height, roof: 'hip' })),
      { roofColor: palette.slate, wallColor: palette.sand },
    ),
    fillPath(
      [-16.5, 16.5].map((x) => formatPath`M${x - 3} 71h6v13l-3 -2l-3 2Z`).join(''),
      sampleItem([palette.accent, motifColors.ochre]),
    ),
  ];
}

function drawModernGallery({ palette, sampleItem, sampleRange }: SceneContext): Layer[] {
  const roofY = sampleRange(36, 44);
  return [
    fillPath('M8 88V50L46 57V88Z', sampleItem([palette.tile, palette.slate])),
    fillPath(traceRectangle(-9, 88, 58, 18), palette.water),
    strokePath(
      traceSeries(-31, 16, 7.5, (x) => formatPath`M${x} 72V87.5`),
      palette.shallows,
      0.7,
    ),
    fillPath('M-38 71H20V76H-38ZM20 52.2L28 53.7L24 88H20Z', palette.shadow, 0.28),
    fillPath(
      formatPath`M-42 72L-48 ${roofY}Q-14 52 22 47V72ZM-44 87H50V89H-44Z`,
      palette.highlight,
    ),
    fillPath(traceRectangle(-24, 68, 18, 15), palette.slate),
    fillPath(traceEllipse(-20, 58, 2.6) + traceTriangle(-26, 68, 13, 9), motifColors.ochre),
    strokePath('M-8 57H14M-8 61.5H6', palette.shadow, 1.4, 0.3),
    fillPath(
      `M24 97Q27 80 36 72Q36 86 44 97h-4Q33 82 28 97Z${traceEllipse(40, 70, 2.6)}`,
      motifColors.ochre,
    ),
  ];
}

export function drawMuseum(context: SceneContext): Layer[] {
  const { palette, sampleItem } = context;
  const drawBuilding = sampleItem([drawPortico, drawPortico, drawGlassHall, drawModernGallery]);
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
    ...drawBuilding(context),
    drawForeground(context, sampleItem([traceCypress, traceBroadleaf]), 34),
  ];
}
