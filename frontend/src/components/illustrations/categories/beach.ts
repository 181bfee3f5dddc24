import { drawParasol } from '../parts/figures';
import { drawHill } from '../parts/hills';
import { formatPath, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceStonePine } from '../parts/trees';
import { drawSailboat, drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext, transformLayers } from '../scene';

export function drawBeach(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const shoreY = sampleRange(80, 88);
  const traceShore = (y: number): string =>
    formatPath`M-160 ${y - 6}C-100 ${y - 12} -60 ${y - 8} -20 ${y}S40 ${y + 4} 70 ${y + 12}S130 ${y + 14} 160 ${y + 20}V120H-160Z`;
  const traceTree = sampleItem([traceStonePine, traceStonePine, traceBroadleaf]);
  return [
    ...drawSky(context),
    ...drawWater(context, 56),
    ...transformLayers({ x: sampleRange(-16, 8), y: 0 }, [
      fillPath(
        'M-180 30L-70 38L-34 44L-25 48L-22 56L-16 59L-12 66L-180 74ZM-7 66l3 -7l4 2l2 5Z',
        palette.rock,
      ),
      fillPath(
        'M-34 44l9 4l3 8l6 3l4 7l-17 1l-1 -11ZM-56 42l7 13l-1 13h-8l3 -12ZM-96 38l9 16l-2 16h-9l4 -14Z',
        palette.shadow,
        0.16,
      ),
      fillPath('M-180 26Q-70 30 -36 41Q-28 43 -25 48Q-44 48 -60 45T-180 46Z', palette.hill),
      fillPath(
        traceSeries(-140, -40, 20, (x) =>
          traceTree(x + sampleRange(-4, 4), 47 + x / 10, sampleRange(11, 17)),
        ),
        palette.forest,
      ),
    ]),
    ...drawSailboat(context, { x: sampleRange(20, 44), y: sampleRange(62, 68), scale: 0.75 }),
    fillPath(traceShore(shoreY - 9), palette.shallows),
    fillPath(traceShore(shoreY - 2), palette.highlight),
    fillPath(traceShore(shoreY), palette.sand),
    drawHill(context, { y: 106, depth: 14, crestX: -90, color: palette.rock }),
    ...drawParasol(context, { x: sampleRange(-26, 10), y: 104, scale: 1.15 }),
  ];
}
