import { drawHiker } from '../parts/figures';
import { drawHill } from '../parts/hills';
import { formatPath, type Point, tracePolygon, traceSeries, traceTriangle } from '../parts/shapes';
import { drawSun } from '../parts/sky';
import { drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext } from '../scene';

/** The view out of a cave: three rock walls, each with a wider opening than the one behind it. */
export function drawCave(context: SceneContext): Layer[] {
  const { palette, sampleRange } = context;
  const x = sampleRange(-8, 8);
  const traceWall = (radius: number, topY: number): string => {
    // The opening runs from right to left; every third vertex of its ceiling is a stalactite.
    const opening = Array.from({ length: 31 }, (_, index): Point => {
      const angle = (index * Math.PI) / 30;
      const isStalactite = index % 3 === 0 && index > 5 && index < 25;
      return [
        x + Math.cos(angle) * radius + sampleRange(-1, 1),
        96 -
          Math.sin(angle) ** 0.7 * (96 - topY) +
          (isStalactite ? sampleRange(7, 19) : sampleRange(-1.5, 1.5)),
      ];
    });
    return tracePolygon([
      [-160, 0],
      [160, 0],
      [160, 120],
      [x + radius * 1.5, 120],
      ...opening,
      [x - radius * 1.5, 120],
      [-160, 120],
    ]);
  };
  const middleWall = traceWall(sampleRange(46, 52), 17);
  const nearWall = traceWall(sampleRange(68, 80), 4);
  const stalagmites = traceSeries(-150, 150, 12, (gridX) =>
    Math.abs(gridX) < 24
      ? ''
      : traceTriangle(gridX + sampleRange(-4, 4), 120, sampleRange(8, 13), sampleRange(14, 42)),
  );
  return [
    ...drawSun(context, x + sampleRange(-12, 12), 56),
    drawHill(context, { y: 66, color: palette.far }),
    drawHill(context, { y: 76, depth: 5, color: palette.meadow }),
    ...drawWater(context, 86),
    fillPath(
      traceWall(sampleRange(29, 35), 30) + formatPath`M${x - 44} 98l8 -9l24 -1l10 3l3 4Z`,
      palette.rock,
    ),
    ...drawHiker(context, { x: x - 13, y: 89 }),
    fillPath(middleWall, palette.rock),
    fillPath(middleWall, palette.shadow, 0.42),
    fillPath(nearWall, palette.shadow, 0.6),
    fillPath(traceWall(sampleRange(112, 128), -14), palette.shadow, 0.7),
    fillPath(stalagmites, palette.shadow),
    drawHill(context, { y: 110, depth: 6, color: palette.shadow }),
  ];
}
