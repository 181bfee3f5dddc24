import { drawForeground } from '../parts/hills';
import { formatPath, traceEllipse, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBush, traceStonePine } from '../parts/trees';
import { drawSailboat, drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext, strokePath, transformLayers } from '../scene';

/** Sea cliffs with an arch and a stack. */
export function drawCoast(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  return [
    ...drawSky(context),
    ...drawWater(context, 62),
    ...drawSailboat(context, { x: sampleRange(44, 52), y: 70, scale: 0.6 }),
    ...transformLayers({ x: sampleRange(-10, 2), y: 0 }, [
      fillPath(
        'M-170 34L-40 40L0 46L8 56L13 88H3L0 70Q-7 56 -15 70L-19 91L-170 104ZM21 88L24 68L28 57L32 72L35 88Z',
        sampleItem([palette.rock, palette.sand]),
      ),
      fillPath(
        'M0 46L8 56L13 88H8L3 60ZM28 57L32 72L35 88H29ZM-34 44l7 20l-2 28h-9l4 -24ZM-68 42l9 24l-3 28l-11 1l6 -26ZM-116 40l9 26l-2 32l-11 1l5 -30Z',
        palette.shadow,
        0.2,
      ),
      fillPath('M-170 30Q-50 32 -4 43L2 48Q-30 46 -60 47T-170 46Z', palette.hill),
      strokePath('M-170 104L-17 91M1 88H15M19 88H37', palette.highlight, 1.6),
    ]),
    drawForeground(context, traceBush, 14),
  ];
}

/** A low island with its beach. */
export function drawIsland(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const height = sampleRange(10, 30);
  const traceTree = sampleItem([traceStonePine, traceBush]);
  const trees = traceSeries(-22, 22, 11, (x) =>
    traceTree(x + sampleRange(-3, 3), 82 - height * (0.72 - Math.abs(x) / 130), sampleRange(9, 16)),
  );
  return [
    ...drawSky(context),
    ...drawWater(context, 60),
    ...transformLayers({ x: sampleRange(-10, 10), y: 0 }, [
      fillPath(traceEllipse(0, 82, 58, 8), palette.shallows),
      fillPath(traceEllipse(0, 81, 47, 4), palette.sand),
      fillPath(trees, palette.forest),
      fillPath(formatPath`M-42 80C-24 ${80 - height} 24 ${80 - height} 40 80Z`, palette.hill),
      fillPath('M32 82l4 -8l6 1l5 7ZM-54 84l3 -4l5 4Z', palette.rock),
    ]),
    ...drawSailboat(context, { x: sampleRange(-40, 40), y: 108 }),
  ];
}
