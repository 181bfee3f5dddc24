import { motifColors } from '@/theme/illustrationPalettes';

import { createHouseRow, drawBuildings } from '../parts/buildings';
import { drawHill } from '../parts/hills';
import {
  formatPath,
  traceEllipse,
  tracePolygon,
  traceRectangle,
  traceSeries,
} from '../parts/shapes';
import { drawClouds } from '../parts/sky';
import { traceBroadleaf } from '../parts/trees';
import { fillPath, type Layer, type SceneContext, strokePath, transformLayers } from '../scene';

function drawStall(
  { palette, sampleItem }: SceneContext,
  centers: number[],
  color: string,
): Layer[] {
  const traceStalls = (traceStall: (x: number) => string): string =>
    centers.map(traceStall).join('');
  const traceStripes = (firstOffset: number): string =>
    traceStalls((x) =>
      traceSeries(
        firstOffset,
        23,
        18,
        (offset) =>
          formatPath`M${x + offset * 0.8} 52h7.2L${x + offset + 9} 65v2a4.5 3.5 0 0 1 -9 0v-2Z`,
      ),
    );
  const produceColors = [
    palette.accent,
    motifColors.leaf,
    sampleItem([motifColors.ochre, motifColors.lavender]),
  ];
  const traceProduce = (x: number): string =>
    traceSeries(-5, 5, 5, (offset) => traceEllipse(x + offset, 86, 2.6)) +
    traceEllipse(x - 2.5, 82.4, 2.6) +
    traceEllipse(x + 2.5, 82.4, 2.6);
  return [
    fillPath(
      traceStalls((x) => traceRectangle(x, 102, 56, 38)),
      palette.shadow,
      0.78,
    ),
    ...produceColors.map((produceColor, index) =>
      fillPath(
        traceStalls((x) => traceProduce(x + (index - 1) * 18)),
        produceColor,
      ),
    ),
    fillPath(
      traceStalls((x) =>
        traceSeries(x - 18, x + 18, 18, (crateX) => traceRectangle(crateX, 99, 17, 12)),
      ),
      palette.sand,
    ),
    strokePath(
      traceStalls((x) => formatPath`M${x - 28} 66v37M${x + 28} 66v37M${x - 28} 93h56`),
      motifColors.timber,
      1.3,
    ),
    fillPath(traceStripes(-31.5), color),
    fillPath(traceStripes(-22.5), palette.highlight),
  ];
}

export function drawMarket(context: SceneContext): Layer[] {
  const { palette, sampleItem, sampleRange } = context;
  const x = sampleRange(-8, 8);
  const getBuntingY = (flagX: number): number => 8 + 10 * Math.abs(Math.cos((flagX - x) / 44));
  const traceBunting = (startX: number): string =>
    traceSeries(startX, 160, 18, (flagX) =>
      tracePolygon([
        [flagX, getBuntingY(flagX)],
        [flagX + 9, getBuntingY(flagX + 9)],
        [flagX + 4.5, getBuntingY(flagX + 4.5) + 7],
      ]),
    );
  return [
    drawClouds(context),
    ...transformLayers(
      { x: 0, y: 92, scale: 2.2 },
      drawBuildings(
        context,
        createHouseRow(context, -76, 82, 0).map((house) => ({
          ...house,
          height: house.height + 5,
        })),
        { roofColor: sampleItem([palette.tile, palette.slate]) },
      ),
    ),
    // A veil of sky colour pushes the houses behind the stalls.
    fillPath(traceRectangle(0, 92, 320, 92), palette.skyBottom, 0.3),
    drawHill(context, { y: 92, depth: 0, color: palette.rock }),
    fillPath(traceBunting(-169), motifColors.ochre),
    fillPath(traceBunting(-160), palette.accent),
    ...drawStall(context, [x - 78, x + 78], sampleItem([motifColors.ochre, palette.slate])),
    ...drawStall(context, [x], sampleItem([palette.accent, palette.forest, palette.water])),
    drawHill(context, {
      y: 110,
      depth: 3,
      color: palette.foreground,
      trees: { traceTree: traceBroadleaf, height: 70, spacing: 26, clearance: 124 },
    }),
  ];
}
