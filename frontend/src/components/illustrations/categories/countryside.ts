import { motifColors } from '@/theme/illustrationPalettes';

import { drawForeground, drawHill } from '../parts/hills';
import { drawRelief } from '../parts/mountains';
import { formatPath, traceEllipse, traceSeries, traceTriangle } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceBush, traceCypress, traceStonePine } from '../parts/trees';
import { drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext, strokePath, transformLayers } from '../scene';

function drawFields(context: SceneContext): Layer[] {
  const { palette } = context;
  return [
    ...drawSky(context),
    ...drawRelief(context, { baseY: 62, height: 24, color: palette.mountain }),
    drawHill(context, {
      y: 72,
      depth: 5,
      color: palette.hill,
      trees: { traceTree: traceBush, height: 10, spacing: 12 },
    }),
    drawHill(context, { y: 80, depth: 4, color: palette.meadow }),
  ];
}

export function drawGreatTree(context: SceneContext): Layer[] {
  const { palette, sampleRange } = context;
  const x = sampleRange(-14, 14);
  return [
    ...drawFields(context),
    fillPath(traceEllipse(x + 6, 96, 26, 3), palette.shadow, 0.15),
    fillPath(traceBroadleaf(x, 96, sampleRange(54, 68)), palette.forest),
    drawForeground(context, traceBush, 14),
  ];
}

export function drawRocks(context: SceneContext): Layer[] {
  const { palette, sampleRange } = context;
  return [
    ...drawFields(context),
    ...transformLayers({ x: sampleRange(-12, 12), y: 98, scale: sampleRange(0.75, 1.25) }, [
      fillPath(
        'M-42 0l4 -18l12 -5l6 8l2 -26l10 -11l13 3l5 20l8 -5l11 9l3 12l9 4l2 9Z',
        palette.rock,
      ),
      fillPath(
        'M-8 -52l13 3l5 20l2 29h-14l2 -24ZM18 -34l11 9l3 12l-2 13h-9ZM-26 -23l6 8l1 15h-8Z',
        palette.shadow,
        0.22,
      ),
    ]),
    drawHill(context, { y: 96, depth: 3, color: palette.hill }),
    drawForeground(context, traceBush, 18),
  ];
}

export function drawGarden(context: SceneContext): Layer[] {
  const { palette, sampleBoolean, sampleItem, sampleRange } = context;
  const traceTopiary = sampleBoolean()
    ? (x: number, y: number, size: number): string => traceTriangle(x, y, size * 0.55, size)
    : (x: number, y: number, size: number): string => traceEllipse(x, y - size * 0.3, size * 0.3);
  const topiaries = traceSeries(0, 3, 1, (row) =>
    [-1, 1]
      .map((side) => traceTopiary(side * (16 + row * 10), 84 + row * 10, 11 + row * 5))
      .join(''),
  );
  const flowers = traceSeries(-156, 156, 3, (x) =>
    Math.abs(x) < 34 ? '' : traceEllipse(x, sampleRange(86, 100), sampleRange(1, 2.25)),
  );
  return [
    ...drawSky(context),
    drawHill(context, {
      y: 72,
      depth: 2,
      color: palette.hill,
      trees: {
        traceTree: sampleItem([traceBroadleaf, traceCypress, traceStonePine]),
        height: 40,
        spacing: 14,
        clearance: 14,
      },
    }),
    drawHill(context, { y: 77, depth: 1, color: palette.meadow }),
    fillPath('M-6 77H6L34 120H-34Z', palette.sand),
    fillPath(flowers, sampleItem([palette.accent, motifColors.lavender, motifColors.rose])),
    fillPath(traceEllipse(0, 98, 17, 5), palette.water),
    strokePath('M0 98V76M0 78q-7 -6 -10 16M0 78q7 -6 10 16', palette.highlight, 1.3),
    fillPath(topiaries, palette.forest),
  ];
}

export function drawMarsh(context: SceneContext): Layer[] {
  const { palette, sampleRange } = context;
  const reeds = traceSeries(-158, 158, 3, (x) =>
    Math.abs(x) < 30
      ? ''
      : formatPath`M${x} 120q0 -16 ${sampleRange(-5, 5)} ${-sampleRange(22, 44)}`,
  );
  return [
    ...drawSky(context),
    drawHill(context, {
      y: 66,
      depth: 1,
      color: palette.hill,
      trees: { traceTree: traceBush, height: 8, spacing: 15 },
    }),
    ...drawWater(context, 70),
    fillPath(
      traceEllipse(sampleRange(-80, -40), 79, 52, 2.5) +
        traceEllipse(sampleRange(50, 90), 88, 56, 3),
      palette.meadow,
    ),
    // A wading bird.
    ...transformLayers({ x: sampleRange(-14, 10), y: 104 }, [
      strokePath('M0 0V-13M3 0L2 -13M8 -32l7 1.5', palette.shadow, 0.8),
      strokePath('M5 -18q5 -4 1 -9t2 -5', palette.highlight, 2.2),
      fillPath('M-10 -12q6 -11 15 -9q4 7 -5 9Z', palette.highlight),
    ]),
    strokePath(reeds, palette.forest, 1.2),
  ];
}

export function drawWindmill({ palette, sampleRange }: SceneContext): Layer[] {
  const blade = 'M-1 0V-30h8v22h-6V0Z';
  const angleDeg = sampleRange(20, 70);
  return [
    fillPath('M-13 90L-9 54H9L13 90Z', palette.wall),
    fillPath('M-11 55L0 41L11 55ZM-3 90V80h6V90Z', palette.slate),
    ...[0, 90, 180, 270].map((offsetDeg) => ({
      ...fillPath(blade, motifColors.timber, 0.85),
      transform: `translate(0 54) rotate(${angleDeg + offsetDeg})`,
    })),
  ];
}
