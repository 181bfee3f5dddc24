import { drawHill } from '../parts/hills';
import { drawMountains } from '../parts/mountains';
import { type Point, traceEllipse, traceRectangle } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { fillPath, type Layer, type SceneContext } from '../scene';

const SHEEP_POSITIONS: Point[] = [
  [18, 88],
  [34, 93],
  [47, 86],
];

/** The twin summit of the Pic du Midi d'Ossau above a summer pasture. */
export function drawPyrenees(context: SceneContext): Layer[] {
  const { palette } = context;
  return [
    ...drawSky(context),
    ...drawMountains(context, { baseY: 64, height: 22, color: palette.far, hasSnow: true }),
    fillPath(
      'M-70 84L-36 58L-26 36L-19 29L-11 42L-4 20L4 15L13 21L22 48L36 62L74 84Z',
      palette.mountain,
    ),
    fillPath(
      'M4 15L13 21L22 48L36 62L74 84H14L4 60L8 42ZM-19 29L-11 42L-14 66L-21 48Z',
      palette.shadow,
      0.22,
    ),
    drawHill(context, { y: 70, color: palette.hill }),
    drawHill(context, { y: 78, crestX: 40, color: palette.meadow }),
    fillPath(traceEllipse(-28, 91, 30, 4.5), palette.water),
    fillPath(
      SHEEP_POSITIONS.map(([x, y]) => traceEllipse(x, y, 5, 3.3)).join(''),
      palette.highlight,
    ),
    fillPath(
      SHEEP_POSITIONS.map(
        ([x, y]) =>
          traceEllipse(x - 5, y - 1, 1.9, 1.4) +
          traceRectangle(x - 2, y + 5.5, 0.9, 2.8) +
          traceRectangle(x + 2.5, y + 5.5, 0.9, 2.8),
      ).join(''),
      palette.shadow,
    ),
    drawHill(context, { y: 99, crestX: -50, color: palette.foreground }),
  ];
}
