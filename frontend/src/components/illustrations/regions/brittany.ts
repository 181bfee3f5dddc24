import { motifColors } from '@/theme/illustrationPalettes';

import { drawBuildings } from '../parts/buildings';
import { drawHill } from '../parts/hills';
import { traceRectangle } from '../parts/shapes';
import { drawBirds, drawClouds } from '../parts/sky';
import { drawSailboat, drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext, strokePath } from '../scene';

/** A striped lighthouse on granite rocks. */
export function drawBrittany(context: SceneContext): Layer[] {
  const { palette } = context;
  return [
    drawClouds(context),
    drawBirds(context, -34, 44),
    ...drawWater(context, 66),
    fillPath('M20 23L-90 6V34ZM20 23L120 10V32Z', palette.sun, 0.45),
    fillPath('M11 76L14.5 29H25.5L29 76Z', palette.highlight),
    fillPath(traceRectangle(20, 28, 7, 8), motifColors.ochre),
    fillPath(
      'M13.9 37H26.1L26.8 46H13.2ZM12.5 56H27.5L28.2 65H11.8ZM14.5 20.5L20 14L25.5 20.5ZM12.5 27h15v2.5h-15Z',
      palette.accent,
    ),
    fillPath('M22.5 29h3L29 76H24Z', palette.shadow, 0.15),
    ...drawBuildings(context, [{ x: 40, baseY: 76, width: 20, height: 12, roof: 'hip' }], {
      roofColor: palette.slate,
    }),
    fillPath('M-18 94Q-16 84 -6 84Q-4 74 8 74H56Q70 68 84 75L160 72V104L30 99Z', motifColors.rose),
    fillPath(
      'M-18 94L2 90L8 81L16 91L34 88L42 79L52 90L76 84L160 90V104L30 99Z',
      palette.shadow,
      0.35,
    ),
    strokePath('M-24 95Q0 96 28 100T160 104', palette.highlight, 1.6),
    ...drawSailboat(context, { x: -42, y: 76, scale: 0.9 }),
    drawHill(context, { y: 102, crestX: -60, color: palette.foreground }),
  ];
}
