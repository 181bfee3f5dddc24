import { createHouseRow, drawBuildings } from '../parts/buildings';
import { drawHill } from '../parts/hills';
import { traceRectangle, traceSeries, traceTriangle } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext, transformLayers } from '../scene';

/** Mont-Saint-Michel in its bay. */
export function drawNormandy(context: SceneContext): Layer[] {
  const { palette } = context;
  const colors = { roofColor: palette.slate, wallColor: palette.sand };
  return [
    ...drawSky(context),
    ...drawWater(context, 78),
    fillPath('M-160 92Q-60 80 0 82T160 88Q60 90 30 95T-160 100Z', palette.sand),
    fillPath('M-50 84Q-32 62 -18 54H18Q36 64 50 84Z', palette.forest),
    fillPath(traceTriangle(0, 30, 4, 24), palette.slate),
    ...transformLayers({ x: 0, y: 60, scale: 0.75 }, [
      ...drawBuildings(context, [{ x: 0, baseY: 0, width: 10, height: 40, roof: 'spire' }], colors),
      ...drawBuildings(
        context,
        [
          { x: -22, baseY: 2, width: 12, height: 17, roof: 'battlement' },
          { x: 1, baseY: 2, width: 34, height: 25, roof: 'hip' },
          { x: 21.5, baseY: 2, width: 7, height: 23, roof: 'spire' },
        ],
        colors,
      ),
    ]),
    ...transformLayers(
      { x: 0, y: 79, scale: 0.55 },
      drawBuildings(context, createHouseRow(context, -36, 66, 0), { roofColor: palette.slate }),
    ),
    fillPath(
      traceRectangle(0, 85, 96, 7) + traceSeries(-46, 46, 23, (x) => traceRectangle(x, 86, 7, 11)),
      palette.rock,
    ),
    drawHill(context, { y: 102, crestX: -60, color: palette.foreground }),
  ];
}
