import { drawBuildings } from '../parts/buildings';
import { drawForeground, drawHill } from '../parts/hills';
import { traceArch, traceRectangle, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBush } from '../parts/trees';
import { drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext } from '../scene';

/** The gallery of Chenonceau on its arches over the Cher. */
export function drawLoireValley(context: SceneContext): Layer[] {
  const { palette } = context;
  return [
    ...drawSky(context),
    drawHill(context, {
      y: 68,
      depth: 4,
      color: palette.hill,
      trees: { traceTree: traceBush, height: 16, spacing: 13 },
    }),
    ...drawWater(context, 78),
    fillPath(traceRectangle(-2, 98, 108, 14), palette.wall, 0.25),
    fillPath(traceRectangle(-2, 84, 108, 15), palette.sand),
    fillPath(
      traceSeries(-47, 9, 14, (x) => traceArch(x, 84, 10, 11)),
      palette.forest,
    ),
    ...drawBuildings(
      context,
      [
        { x: -21, baseY: 70, width: 70, height: 20, roof: 'hip' },
        { x: 33, baseY: 70, width: 22, height: 29, roof: 'gable' },
        { x: 18, baseY: 70, width: 8, height: 32, roof: 'spire' },
        { x: 48, baseY: 70, width: 8, height: 32, roof: 'spire' },
      ],
      { roofColor: palette.slate },
    ),
    drawForeground(context, traceBush, 14),
  ];
}
