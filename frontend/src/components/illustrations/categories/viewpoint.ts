import { motifColors } from '@/theme/illustrationPalettes';

import { drawHiker } from '../parts/figures';
import { drawForeground, drawHill } from '../parts/hills';
import { drawRelief } from '../parts/mountains';
import { traceSeries } from '../parts/shapes';
import { drawBirds, drawClouds, drawSun } from '../parts/sky';
import { traceBush, traceConifer } from '../parts/trees';
import { fillPath, type Layer, type SceneContext, strokePath, transformLayers } from '../scene';

function drawTelescope({ palette }: SceneContext): Layer[] {
  return [
    strokePath(
      `M-52 63H2M-52 67H2${traceSeries(-52, 2, 9, (x) => `M${x} 63v8`)}`,
      motifColors.timber,
      0.9,
    ),
    strokePath('M-11 70V54M-14 71h6M-18 54l6 -1.6', palette.shadow, 1.8),
    fillPath('M-15 51L-2 46L0 52.5L-14 55Z', palette.accent),
  ];
}

export function drawViewpoint(context: SceneContext): Layer[] {
  const { palette, sampleBoolean, sampleRange } = context;
  return [
    ...drawSun(context, sampleRange(20, 40), sampleRange(28, 46)),
    drawClouds(context),
    drawBirds(context, sampleRange(-36, 10), 22),
    ...drawRelief(context, { baseY: 64, height: sampleRange(12, 20), color: palette.far }),
    drawHill(context, { y: 68, color: palette.mountain }),
    drawHill(context, { y: 79, depth: 5, crestX: 36, color: palette.meadow }),
    fillPath(
      'M35 79h4C28 85 66 88 50 98S60 112 70 120H36C16 102 52 96 44 91S22 84 35 79Z',
      palette.water,
    ),
    drawHill(context, {
      y: 103,
      color: palette.hill,
      trees: { traceTree: traceConifer, height: 11, spacing: 10 },
    }),
    ...transformLayers({ x: sampleRange(-6, 8), y: sampleRange(0, 6) }, [
      fillPath('M-170 64L-50 70H6L8 75L-2 82L-4 92L-13 99L-10 120H-170Z', palette.rock),
      fillPath(
        'M8 75L-2 82L-4 92L-13 99L-10 120H-34L-28 98L-19 90L-20 81L-44 77ZM-70 80l16 3l-6 20l-12 6Z',
        palette.shadow,
        0.3,
      ),
      fillPath(
        `M-170 60Q-80 62 -40 70Q-90 80 -170 78Z${traceSeries(-160, -56, 13, (x) => traceConifer(x, 70, sampleRange(20, 36)))}`,
        palette.forest,
      ),
      ...(sampleBoolean()
        ? drawTelescope(context)
        : drawHiker(context, { x: -8, y: 70, scale: 1.5 })),
    ]),
    drawForeground(context, traceBush, 16),
  ];
}
