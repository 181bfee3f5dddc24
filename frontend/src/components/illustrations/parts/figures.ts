import { motifColors } from '@/theme/illustrationPalettes';

import {
  fillPath,
  type Layer,
  type SceneContext,
  strokePath,
  type Transform,
  transformLayers,
} from '../scene';
import { traceEllipse } from './shapes';

/** A walker with a rucksack and a pole, facing right, with the feet at the origin. */
export function drawHiker({ palette }: SceneContext, transform: Transform): Layer[] {
  return transformLayers(transform, [
    strokePath('M-2.2 -13.2L-2.9 -9.6', palette.accent, 3.6),
    strokePath(
      'M.5 -13.5L-.2 -8L2.3 -4.6L2.8 -.5M-.4 -13.5L-.8 -8L-1.4 -4.2L-3.4 -.5',
      palette.shadow,
      1.9,
    ),
    strokePath('M.6 -13L2.6 -10.4L5 -10.8M4.9 -12L6.4 0M-1.4 -17.5H3.6', palette.shadow, 0.8),
    fillPath(traceEllipse(1, -17, 1.8), palette.shadow),
  ]);
}

export function drawBalloon({ palette }: SceneContext, transform: Transform): Layer[] {
  return transformLayers(transform, [
    fillPath('M-2.5 12C-16 0 -10 -11 0 -11S16 0 2.5 12Z', palette.accent),
    fillPath('M-1.2 12C-8 0 -5 -11 0 -11S8 0 1.2 12Z', palette.wall),
    fillPath('M-.4 12C-2.6 0 -1.8 -11 0 -11S2.6 0 .4 12Z', motifColors.ochre),
    fillPath('M-2.4 12h.5l.7 3h2.4l.7 -3h.5l-.8 5.6h-3.2Z', motifColors.timber),
  ]);
}

export function drawParaglider({ palette }: SceneContext, transform: Transform): Layer[] {
  return transformLayers(transform, [
    strokePath('M-12 2L1 15L12 -2M-4 -3L1 15L4 -4', palette.shadow, 0.25, 0.7),
    fillPath('M-13 3C-11 -8 8 -12 13 -1C6 -6 -6 -4 -13 3Z', palette.accent),
    strokePath('M1 14.5V17L3.5 18', palette.shadow, 1.7),
  ]);
}

export function drawParasol({ palette, sampleItem }: SceneContext, transform: Transform): Layer[] {
  return transformLayers(transform, [
    fillPath(traceEllipse(2, 0, 13, 2), palette.shadow, 0.15),
    strokePath('M0 0L-3 -23', motifColors.timber, 0.9),
    fillPath(
      'M-17 -13Q-14 -22 -3 -23.5Q8 -25 13 -17Z',
      sampleItem([palette.accent, palette.slate, motifColors.ochre]),
    ),
    fillPath(
      'M-11 -13.8Q-10 -21 -3 -23.5Q-6 -20 -5 -14.6ZM1 -15.4Q1 -21 -3 -23.5Q5 -23 7 -16.2Z',
      palette.highlight,
    ),
  ]);
}

/** Faces right, with the hooves at the origin. */
export function drawStag(transform: Transform): Layer[] {
  return transformLayers(transform, [
    fillPath(
      'M-9 -13Q-8 -16 -4 -15.5H3L5.5 -21L4 -23L7.5 -22.5L12 -20V-18.8L8.6 -18.5Q8.5 -10 4 -8.5H-3L-7.5 -8Z',
      motifColors.timber,
    ),
    strokePath(
      'M-7 -10L-8.4 -5L-8 0M-4.5 -10L-5.6 -5L-4.6 0M3 -10V0M5 -11L6.4 -5L6 0',
      motifColors.timber,
      1.2,
    ),
    strokePath(
      'M7 -22Q2 -26 2.5 -31M4.2 -25L.5 -26M3 -27.5L5 -30M7.5 -22Q11 -26 10 -31M9.4 -25L12.6 -26.4M10.2 -27.5L8 -29.6',
      motifColors.timber,
      0.7,
    ),
  ]);
}
