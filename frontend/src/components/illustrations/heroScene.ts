import { drawForeground, drawHill } from './parts/hills';
import { drawMountains } from './parts/mountains';
import { traceEllipse, traceSeries } from './parts/shapes';
import { drawBirds, drawClouds, drawSun } from './parts/sky';
import { traceConifer } from './parts/trees';
import { fillPath, type Layer, type SceneContext } from './scene';

function drawLandscape(context: SceneContext): Layer[] {
  const { palette } = context;
  return [
    ...drawMountains(context, { baseY: 62, height: 20, color: palette.far }),
    // The only snow is on the right, clear of the greeting.
    fillPath(
      'M-160 50L-138 36L-120 46L-98 30L-88 37L-82 35L-62 48L-44 40L-22 52L-6 47L16 60L36 50L46 38L52 37L66 20L75 31L80 29L92 45L112 56L134 40L160 56V120H-160Z',
      palette.mountain,
    ),
    fillPath(
      'M46 38L52 37L66 20L75 31L80 29L92 45L81 41L77 49L68 40L59 48L57 41Z',
      palette.highlight,
    ),
    fillPath(
      'M66 20L75 31L80 29L92 45L112 56L124 100H82L66 62L71 48L63 35ZM-98 30L-88 37L-82 35L-62 48L-50 100H-84L-99 60L-94 48ZM-44 40L-22 52L-8 100H-30L-45 62L-41 52ZM-6 47L16 60L30 100H6L-7 64ZM134 40L160 56V100H146L132 62Z',
      palette.shadow,
      0.2,
    ),
    drawHill(context, {
      y: 72,
      depth: 12,
      crestX: -70,
      color: palette.hill,
      trees: { traceTree: traceConifer, height: 7, spacing: 5 },
    }),
    drawHill(context, {
      y: 86,
      depth: 12,
      crestX: 90,
      color: palette.forest,
      trees: { traceTree: traceConifer, height: 14, spacing: 8, clearance: 30 },
    }),
    drawForeground(context, traceConifer),
  ];
}

/** `sunY` sets the hour: a large value puts the sun behind the ridge. */
export function drawDayHero(context: SceneContext, sunY: number): Layer[] {
  return [
    ...drawSun(context, 26, sunY),
    drawClouds(context, 0.22),
    drawBirds(context, -8, 26),
    ...drawLandscape(context),
  ];
}

export function drawNightHero(context: SceneContext): Layer[] {
  const { palette, sampleRange } = context;
  const stars = traceSeries(-158, 158, 5, (x) =>
    traceEllipse(x, sampleRange(2, 50), sampleRange(2, 6) / 10),
  );
  return [
    fillPath(stars, palette.sun, 0.75),
    fillPath('M28 20a8 8 0 1 0 8 11a7 7 0 0 1 -8 -11Z', palette.sun),
    ...drawLandscape(context),
  ];
}
