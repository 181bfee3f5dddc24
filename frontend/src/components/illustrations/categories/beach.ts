import { motifColors } from '@/theme/illustrationPalettes';

import { drawParasol } from '../parts/figures';
import { formatPath, traceRectangle, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceStonePine } from '../parts/trees';
import { drawSailboat, drawWater } from '../parts/water';
import {
  fillPath,
  type Layer,
  type SceneContext,
  strokePath,
  type Transform,
  transformLayers,
} from '../scene';

function traceDuneGrass(x: number): string {
  return formatPath`M${x - 3} 120q-1 -7 -7 -11q6 2 8 7q0 -8 -3 -13q5 5 5.5 12q1 -7 6 -11q-3 6 -3 12q3 -4 8 -5q-6 3 -7 9Z`;
}

function drawBeachHuts({ palette }: SceneContext, transform: Transform): Layer[] {
  return transformLayers(transform, [
    fillPath('M-22 -1H22l5 3H-19Z', palette.shadow, 0.15),
    ...[palette.accent, palette.slate, motifColors.ochre].map((color, index) =>
      fillPath(formatPath`M${index * 15 - 21} 0v-14l6 -5l6 5V0Z`, color),
    ),
    fillPath(
      traceSeries(-15, 15, 15, (x) => traceRectangle(x, 0, 5, 11)),
      palette.highlight,
      0.9,
    ),
    strokePath(
      traceSeries(-15, 15, 15, (x) => formatPath`M${x - 6.8} -13.5l6.8 -5.7l6.8 5.7`),
      palette.highlight,
      1.3,
    ),
  ]);
}

export function drawBeach(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const shoreY = sampleRange(80, 88);
  const traceShore = (y: number): string =>
    formatPath`M-160 ${y - 6}C-100 ${y - 12} -60 ${y - 8} -20 ${y}S40 ${y + 4} 70 ${y + 12}S130 ${y + 14} 160 ${y + 20}V120H-160Z`;
  const traceTree = sampleItem([traceStonePine, traceStonePine, traceBroadleaf]);
  const drawSubject = sampleItem([drawParasol, drawBeachHuts]);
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
    fillPath('M-160 104Q-90 96 -30 112T70 110T160 106V120H-160Z', palette.tile, 0.18),
    fillPath([-128, -80, -52, 50, 84, 134].map(traceDuneGrass).join(''), palette.forest),
    ...drawSubject(context, { x: sampleRange(-22, 6), y: 104, scale: 1.15 }),
  ];
}
