import { drawForeground, drawHill } from '../parts/hills';
import { formatPath, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceBush, traceCypress } from '../parts/trees';
import { drawCanoe, drawWater } from '../parts/water';
import { fillPath, type Layer, type Scene, type SceneContext, strokePath } from '../scene';

function drawBackground(context: SceneContext): Layer[] {
  const { palette } = context;
  return [
    ...drawSky(context),
    drawHill(context, { y: 46, depth: 12, color: palette.mountain }),
    drawHill(context, {
      y: 76,
      depth: 5,
      color: palette.forest,
      trees: { traceTree: traceBush, height: 11, spacing: 16 },
    }),
  ];
}

/** `drawMonument` draws a subject centred on x = 0, with its base at y = 90. */
export function createMonumentScene(drawMonument: Scene): Scene {
  return (context) => [
    ...drawBackground(context),
    ...drawMonument(context),
    drawHill(context, { y: 88, depth: 3, crestX: 0, color: context.palette.meadow }),
    drawHill(context, { y: 97, color: context.palette.hill }),
    drawForeground(context, context.sampleItem([traceCypress, traceBroadleaf]), 34),
  ];
}

export function drawBridge(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const deckY = sampleRange(60, 66);
  const span = sampleItem([25, 30]);
  const radius = span / 2 - 3.5;
  const openings = traceSeries(
    -150,
    150,
    span,
    (x) =>
      formatPath`M${x + radius} 92V${deckY + radius + 8}a${radius} ${radius} 0 0 0 ${-2 * radius} 0V92Z`,
  );
  return [
    ...drawBackground(context),
    ...drawWater(context, 83),
    fillPath(formatPath`M-165 92V${deckY}H165V92Z` + openings, palette.sand),
    strokePath(
      formatPath`M-160 ${deckY + 3.5}H160` + openings.replaceAll('Z', ''),
      palette.rock,
      1.2,
    ),
    ...drawCanoe(context, { x: sampleRange(-20, 20), y: 100 }),
    drawForeground(context, traceBush, 20),
  ];
}
