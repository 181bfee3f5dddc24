import { motifColors } from '@/theme/illustrationPalettes';

import { drawHiker } from '../parts/figures';
import { drawForeground, drawHill } from '../parts/hills';
import { drawRelief, isInMountains } from '../parts/mountains';
import { formatPath, type Point, traceEllipse, tracePolygon } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceBush, traceConifer } from '../parts/trees';
import { fillPath, type Layer, type SceneContext, strokePath } from '../scene';

const GLACIER_MIN_ELEVATION_M = 3000;
const BARE_ROCK_MIN_ELEVATION_M = 1400;
const TREE_LINE_ELEVATION_M = 2400;

/** A pyramid, a tilted slab and a dome, as offsets from the top. Each has its top at index 2. */
const SUMMIT_OUTLINES: readonly (readonly Point[])[] = [
  [
    [-30, 34],
    [-13, 12],
    [0, 0],
    [9, 13],
    [15, 15],
    [34, 40],
  ],
  [
    [-58, 36],
    [-26, 13],
    [0, 0],
    [7, 3],
    [10, 26],
    [30, 42],
  ],
  [
    [-40, 26],
    [-16, 5],
    [0, 0],
    [15, 4],
    [26, 16],
    [46, 32],
  ],
];

function drawCairn({ palette }: SceneContext, x: number, y: number): Layer {
  const stones = [0, 1, 2, 3].map((level) =>
    traceEllipse(x, y - 1.5 - level * 3.2, 6.5 - level * 1.5, 2),
  );
  return fillPath(stones.join(''), palette.wall);
}

/** A rounded top above fields. */
export function drawHilltop(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const x = sampleRange(-16, 16);
  const y = sampleRange(64, 76);
  return [
    ...drawSky(context),
    drawHill(context, { y: 58, depth: 5, color: palette.far }),
    drawHill(context, { y: 68, depth: 6, color: palette.mountain }),
    drawHill(context, {
      y: 82,
      depth: 5,
      color: palette.hill,
      trees: { traceTree: traceBush, height: 7, spacing: 12 },
    }),
    drawHill(context, { y, depth: 40, crestX: x, color: palette.meadow }),
    drawCairn(context, x + 9, y + 2),
    ...drawHiker(context, { x: x - 9, y: y + 2, scale: 1.2 }),
    drawForeground(context, sampleItem([traceBush, traceBroadleaf]), 22),
  ];
}

export function drawSummit(context: SceneContext): Layer[] {
  if (!isInMountains(context)) return drawHilltop(context);
  const { palette, elevationM = 0, sampleItem, sampleRange } = context;
  const [x, y] = [sampleRange(-14, 14), sampleRange(26, 38)];
  const crest = sampleItem(SUMMIT_OUTLINES).map(([offsetX, offsetY]): Point => [
    x + offsetX,
    y + offsetY,
  ]);
  const rightFoot: Point[] = [
    [x + 100, 104],
    [x + 100, 120],
  ];
  const isGlaciated = elevationM >= GLACIER_MIN_ELEVATION_M;
  const groundColor = elevationM >= BARE_ROCK_MIN_ELEVATION_M ? palette.rock : palette.hill;
  const hasTrees = elevationM < TREE_LINE_ELEVATION_M;
  return [
    ...drawSky(context),
    ...drawRelief(context, { baseY: 76, height: 20, color: palette.far }),
    fillPath(
      tracePolygon([[x - 120, 120], [x - 120, 104], ...crest, ...rightFoot]),
      isGlaciated ? palette.highlight : groundColor,
    ),
    fillPath(
      tracePolygon([
        ...crest.slice(2),
        ...rightFoot,
        [x + 12, 120],
        [x - 5, y + 44],
        [x + 3, y + 26],
        [x - 3, y + 12],
      ]),
      isGlaciated ? palette.mountain : palette.shadow,
      isGlaciated ? 0.6 : 0.24,
    ),
    strokePath(
      formatPath`M${x - 14} ${y + 22}l-6 12M${x - 26} ${y + 36}l-7 11M${x - 9} ${y + 34}l-3 12`,
      palette.shadow,
      1.2,
      0.2,
    ),
    ...(hasTrees
      ? [
          drawHill(context, { y: 80, depth: 12, color: palette.meadow }),
          drawHill(context, {
            y: 94,
            color: palette.forest,
            trees: { traceTree: traceConifer, height: 13, spacing: 8 },
          }),
          drawForeground(context, traceConifer, 26),
        ]
      : [
          drawHill(context, { y: 88, depth: 14, color: palette.mountain }),
          drawHill(context, { y: 104, color: palette.slate }),
        ]),
  ];
}

export function drawPass(context: SceneContext): Layer[] {
  const { palette, sampleRange } = context;
  const x = sampleRange(-10, 10);
  const [leftY, rightY] = [sampleRange(10, 34), sampleRange(10, 34)];
  return [
    ...drawSky(context),
    ...drawRelief(context, { baseY: 66, height: 24, color: palette.mountain }),
    fillPath(
      formatPath`M-160 ${leftY}Q-70 ${leftY + 10} ${x - 14} 70H${x + 14}Q70 ${rightY + 10} 160 ${rightY}V120H-160Z`,
      palette.hill,
    ),
    drawHill(context, { y: 69, depth: 22, crestX: x, color: palette.meadow }),
    strokePath(formatPath`M${x} 70c-16 5 26 7 12 13s-50 4 -34 13s50 4 30 24`, palette.wall, 3),
    strokePath(formatPath`M${x + 12} 71v-12`, motifColors.timber, 1.2),
    fillPath(formatPath`M${x + 8} 59h9l2 2l-2 2h-9Z`, motifColors.ochre),
    drawForeground(context, traceConifer, 26),
  ];
}
