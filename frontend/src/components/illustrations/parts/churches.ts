import { motifColors } from '@/theme/illustrationPalettes';

import { fillPath, type Layer, type SceneContext, strokePath } from '../scene';
import { drawBuildings, type RoofShape } from './buildings';
import { traceArch, traceEllipse, traceRectangle, traceSeries } from './shapes';

export function drawCathedral(context: SceneContext): Layer[] {
  const { palette, sampleItem } = context;
  const roof = sampleItem<RoofShape>(['spire', 'battlement']);
  return [
    ...drawBuildings(
      context,
      [-31, 31].map((x) => ({ x, baseY: 90, width: 16, height: 20, roof: 'hip' })),
      { roofColor: palette.slate, wallColor: palette.sand },
    ),
    fillPath('M-11 90V52L0 40L11 52V90Z', palette.sand),
    ...drawBuildings(
      context,
      [-17, 17].map((x) => ({ x, baseY: 90, width: 13, height: 56, roof })),
      { roofColor: palette.slate },
    ),
    fillPath(traceEllipse(0, 60, 6.5), palette.slate),
    strokePath(
      `M-6.5 60h13M0 53.5v13M-4.6 55.4l9.2 9.2M4.6 55.4l-9.2 9.2${traceEllipse(0, 60, 2.5)}`,
      palette.sand,
      0.6,
    ),
    fillPath(
      `M-5.5 90V80Q-5 74 0 71Q5 74 5.5 80V90Z${traceArch(-17, 90, 5, 12)}${traceArch(17, 90, 5, 12)}`,
      motifColors.timber,
    ),
  ];
}

export function drawAbbey(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const roofColor = sampleItem([palette.tile, palette.slate]);
  return [
    ...drawBuildings(
      context,
      [
        {
          x: sampleRange(4, 16),
          baseY: 70,
          width: 14,
          height: sampleRange(30, 36),
          roof: sampleItem(['spire', 'gable']),
        },
      ],
      { roofColor },
    ),
    fillPath(traceRectangle(12, 90, 50, 24), palette.sand),
    fillPath('M-20 56H32L39 67H-20ZM-38 61L-22 43L-6 61Z', roofColor),
    fillPath('M-35 90V61L-22 47L-9 61V90Z', palette.wall),
    strokePath('M-22 44V36M-24.5 38.5h5', palette.shadow, 0.9),
    fillPath(
      traceArch(-22, 90, 9, 16) +
        traceEllipse(-22, 63, 3.8) +
        traceSeries(-2, 30, 8, (x) => traceArch(x, 83, 3.6, 11)),
      palette.shadow,
      0.72,
    ),
  ];
}
