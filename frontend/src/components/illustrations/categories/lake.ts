import { motifColors } from '@/theme/illustrationPalettes';

import { drawForeground } from '../parts/hills';
import { drawRelief } from '../parts/mountains';
import { formatPath, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceConifer } from '../parts/trees';
import { drawCanoe, drawSailboat, drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext, strokePath, transformLayers } from '../scene';

export function drawLake(context: SceneContext): Layer[] {
  const { palette, sampleBoolean, sampleItem, sampleRange } = context;
  const inletX = sampleRange(-18, 18);
  const pierX = sampleRange(-34, -22);
  const drawBoat = sampleItem([drawSailboat, drawCanoe]);
  return [
    ...drawSky(context),
    ...drawRelief(context, {
      baseY: 58,
      height: sampleRange(18, 36),
      color: palette.mountain,
    }),
    ...drawWater(context, 68),
    fillPath(
      formatPath`M-160 40Q-80 ${sampleRange(36, 52)} ${inletX - 8} 70L-160 74ZM${inletX + 8} 72Q80 ${sampleRange(42, 58)} 160 46V76Z`,
      palette.hill,
    ),
    fillPath(
      formatPath`M-160 72L${inletX - 8} 70Q-80 88 -160 90ZM${inletX + 8} 72L160 74V92Q80 88 ${inletX + 8} 72Z`,
      palette.forest,
      0.35,
    ),
    fillPath(
      `M26 79Q60 72 160 72V84Z${traceSeries(38, 160, 7, (x) => traceConifer(x + sampleRange(-2, 2), 78, sampleRange(10, 20)))}`,
      palette.forest,
    ),
    ...drawBoat(context, { x: sampleRange(-6, 18), y: sampleRange(86, 94) }),
    ...(sampleBoolean()
      ? transformLayers({ x: pierX, y: 94 }, [
          fillPath('M0 0H10L8 26H-16Z', palette.sand),
          strokePath('M0 1V-3M10 1V-3M-4.4 8V2.5M9.5 8V2.5', motifColors.timber, 1.1),
          strokePath(
            'M-1.2 2H9.8M-2.7 4.5H9.6M-4.5 7.5H9.4M-6.7 11H9.1M-9.2 15H8.8',
            motifColors.timber,
            0.4,
            0.6,
          ),
        ])
      : []),
    drawForeground(context, traceConifer, 40),
  ];
}
