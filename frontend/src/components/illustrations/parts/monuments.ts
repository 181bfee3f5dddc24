import { motifColors } from '@/theme/illustrationPalettes';

import { fillPath, type Layer, type SceneContext } from '../scene';
import { drawBuildings } from './buildings';
import { formatPath, traceArch, traceEllipse, traceRectangle, traceSeries } from './shapes';

export function drawArcade({ palette }: SceneContext): Layer[] {
  // The openings wind anticlockwise, so the landscape shows through them.
  const traceOpenings = (endX: number, baseY: number): string =>
    traceSeries(-30, endX, 15, (x) => formatPath`M${x + 4.5} ${baseY}v-11a4.5 4.5 0 0 0 -9 0v11Z`);
  return [
    fillPath(
      `M-40 90V42H4v3h6v5h5v7h5v6h7v3H40V90Z${traceOpenings(30, 89)}${traceOpenings(0, 65)}`,
      palette.wall,
    ),
    fillPath(
      `M-40 67H40v2H-40ZM-40 45H4v1.5H-40Z${traceSeries(-35.5, 26, 15, (x) => traceRectangle(x, 89, 2, 12))}${traceSeries(-35.5, -4, 15, (x) => traceRectangle(x, 65, 2, 12))}`,
      palette.shadow,
      0.22,
    ),
  ];
}

export function drawHistoricHouse(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const roofColor = sampleItem([palette.slate, palette.tile]);
  const height = sampleRange(40, 48);
  return [
    ...drawBuildings(
      context,
      [-22, 22].map((x) => ({ x, baseY: 90, width: 28, height: 28, roof: 'hip' })),
      { roofColor, wallColor: sampleItem([palette.sand, motifColors.rose]) },
    ),
    ...drawBuildings(
      context,
      [{ x: 0, baseY: 90, width: 17, height, roof: sampleItem(['spire', 'gable', 'hip']) }],
      { roofColor },
    ),
    fillPath(traceArch(0, 90, 8, 16), motifColors.timber),
  ];
}

export function drawTower(context: SceneContext): Layer[] {
  const { palette, sampleRange } = context;
  return [
    ...drawBuildings(context, [{ x: 0, baseY: 90, width: 68, height: 17, roof: 'battlement' }], {
      wallColor: palette.rock,
    }),
    ...drawBuildings(context, [
      {
        x: 0,
        baseY: 90,
        width: sampleRange(18, 24),
        height: sampleRange(48, 60),
        roof: 'battlement',
      },
    ]),
    fillPath(traceArch(0, 90, 8, 15), motifColors.timber),
  ];
}

export function drawEiffelTower({ palette }: SceneContext): Layer[] {
  return [
    fillPath(
      'M-22 90Q-4 62 -1.4 20L0 10L1.4 20Q4 62 22 90H12Q0 68 -12 90ZM-14 72H14v3H-14ZM-8.5 55h17v2.4h-17ZM-2.8 20h5.6v3h-5.6Z',
      motifColors.timber,
    ),
    fillPath('M-5.5 71L-2.2 59H2.2L5.5 71ZM-1.5 53L0 36L1.5 53Z', palette.skyBottom, 0.8),
  ];
}

export function drawGate({ palette }: SceneContext): Layer[] {
  return [
    fillPath('M-25 90V50h-2v-3h2V38H25v9h2v3h-2V90H10V68a10 10 0 0 0 -20 0V90Z', palette.wall),
    fillPath(
      `M-25 50H25v1.6H-25Z${traceSeries(-20, 20, 8, (x) => traceEllipse(x, 42.5, 1.6))}${traceSeries(-17.5, 17.5, 35, (x) => traceRectangle(x, 62, 9, 6) + traceArch(x, 83, 7, 15))}`,
      palette.shadow,
      0.22,
    ),
  ];
}

export function drawMegaliths({ palette }: SceneContext): Layer[] {
  return [
    fillPath(
      'M-20 90l2 -24h9l1 24ZM7 90l2 -25h9l3 25ZM-27 67l3 -8l22 -4l24 2l5 8l-26 3ZM-46 91l1 -22l5 -9l5 7l2 24ZM33 91l2 -17l5 -5l4 7l1 15Z',
      palette.sand,
    ),
    fillPath(
      'M-18 67.5h9l1 22.5h-4V70h-6ZM9 67l9 -1l3 24h-5l-1 -21H9ZM-40 60l5 7l2 24h-5ZM40 69l4 7l1 15h-4Z',
      palette.shadow,
      0.25,
    ),
  ];
}
