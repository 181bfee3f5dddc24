import { drawForeground, drawHill } from '../parts/hills';
import { drawSky } from '../parts/sky';
import { traceBush, traceConifer } from '../parts/trees';
import { fillPath, type Layer, type SceneContext, type Transform, transformLayers } from '../scene';

function drawVolcano({ palette }: SceneContext, transform: Transform, color: string): Layer[] {
  return transformLayers(transform, [
    fillPath('M-70 50Q-36 32 -17 1Q0 -5 17 1Q36 32 70 50Z', color),
    fillPath('M17 1Q36 32 70 50H20Q18 24 9 7Z', palette.shadow, 0.16),
    fillPath('M-14 2Q0 -2 14 2Q0 12 -14 2Z', palette.shadow, 0.42),
  ]);
}

/** The grassy craters of the Chaîne des Puys. */
export function drawAuvergne(context: SceneContext): Layer[] {
  const { palette } = context;
  return [
    ...drawSky(context),
    drawHill(context, { y: 58, color: palette.far }),
    ...drawVolcano(context, { x: -48, y: 42, scale: 0.8 }, palette.mountain),
    ...drawVolcano(context, { x: 58, y: 50, scale: 0.8 }, palette.hill),
    drawHill(context, { y: 76, depth: 4, color: palette.hill }),
    ...drawVolcano(context, { x: 4, y: 44, scale: 1.15 }, palette.meadow),
    drawHill(context, {
      y: 90,
      depth: 6,
      color: palette.forest,
      trees: { traceTree: traceBush, height: 9, spacing: 10 },
    }),
    drawForeground(context, traceConifer, 24),
  ];
}
