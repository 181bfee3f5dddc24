import { motifColors } from '@/theme/illustrationPalettes';

import { drawHill } from '../parts/hills';
import { traceArch, traceEllipse, traceRectangle, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import {
  fillPath,
  type Layer,
  type SceneContext,
  strokePath,
  type Transform,
  transformLayers,
} from '../scene';

function drawTimberedHouse(
  { palette }: SceneContext,
  transform: Transform,
  color: string,
): Layer[] {
  return transformLayers(transform, [
    fillPath('M-15 -23L0 -47L15 -23Z', palette.tile),
    fillPath('M-12 0V-23L0 -41L12 -23V0Z', color),
    strokePath(
      'M-12 0V-23H12V0M-12 -11H12M-4 -11V-32H4V-11M-12 -23L-4 -11M-12 -11L-4 -23M12 -23L4 -11M12 -11L4 -23M0 -32V-40',
      motifColors.timber,
      1,
    ),
    fillPath(
      traceArch(0, 0, 5, 8) + traceRectangle(0, -15, 3.5, 5) + traceRectangle(0, -25.5, 3, 4),
      motifColors.timber,
    ),
  ]);
}

/** Half-timbered houses between the Vosges and rows of vines. */
export function drawAlsace(context: SceneContext): Layer[] {
  const { palette } = context;
  const vines = traceSeries(-120, 120, 15, (x) =>
    traceSeries(0, 6, 1, (step) =>
      traceEllipse(x * (1 + step * 0.16), 84 + step * (3 + step / 2), 2.6 + step * 0.9),
    ),
  );
  return [
    ...drawSky(context),
    drawHill(context, { y: 44, depth: 14, color: palette.mountain }),
    drawHill(context, { y: 62, color: palette.hill }),
    ...drawTimberedHouse(context, { x: -29, y: 81 }, motifColors.rose),
    ...drawTimberedHouse(context, { x: 30, y: 81, scale: 1.05 }, motifColors.ochre),
    ...drawTimberedHouse(context, { x: 0, y: 81, scale: 1.3 }, palette.wall),
    drawHill(context, { y: 80, depth: 0, color: palette.meadow }),
    fillPath(vines, palette.forest),
  ];
}
