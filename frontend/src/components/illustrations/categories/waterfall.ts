import { drawForeground, drawHill } from '../parts/hills';
import { formatPath, traceRectangle, traceSeries } from '../parts/shapes';
import { drawSky } from '../parts/sky';
import { traceBroadleaf, traceBush, traceConifer } from '../parts/trees';
import { drawCascade, drawWater } from '../parts/water';
import { fillPath, type Layer, type SceneContext, strokePath } from '../scene';

export function drawWaterfall(context: SceneContext): Layer[] {
  const { palette, sampleBoolean, sampleItem, sampleRange } = context;
  const x = sampleRange(-12, 12);
  const topY = sampleRange(34, 44);
  const width = sampleRange(11, 22);
  const traceTree = sampleItem([traceConifer, traceConifer, traceBroadleaf]);
  const drawBank = (side: number): Layer[] => {
    const edgeX = x + side * (width / 2);
    const bankY = topY - sampleRange(3, 9);
    const trees = traceSeries(14, 170, 13, (offset) =>
      traceTree(edgeX + side * (offset + sampleRange(-3, 3)), bankY + 2, sampleRange(10, 20)),
    );
    return [
      fillPath(trees, palette.forest),
      fillPath(
        formatPath`M${side * 160} ${bankY}H${edgeX + side * 12}Q${edgeX} ${bankY} ${edgeX} ${topY + 2}q${side * 14} 0 ${side * 17} 12q${side * 12} 3 ${side * 13} 18q${side * 14} 6 ${side * 16} 32H${side * 160}Z`,
        palette.hill,
      ),
      fillPath(
        formatPath`M${side * 160} ${bankY + 6}Q${edgeX + side * 70} ${bankY + 4} ${edgeX + side * 30} ${topY + 32}q${side * 14} 6 ${side * 16} 32H${side * 160}Z`,
        palette.forest,
        0.4,
      ),
    ];
  };
  const strata = traceSeries(
    topY + 8,
    90,
    6,
    (y) =>
      formatPath`M${x - sampleRange(24, 50)} ${y}h${sampleRange(12, 26)}M${x + sampleRange(10, 26)} ${y + 2}h${sampleRange(8, 24)}`,
  );
  const hasLowerTier = sampleBoolean();
  return [
    ...drawSky(context),
    drawHill(context, { y: topY - 14, color: palette.far }),
    fillPath(traceRectangle(x, 96, 150, 96 - topY), palette.rock),
    fillPath(
      formatPath`M${x - width / 2 - 3} ${topY}h${width + 6}l3 16l5 6l-1 14l6 8V96H${x - width / 2 - 14}l2 -20l5 -8l-1 -12Z`,
      palette.shadow,
      0.3,
    ),
    strokePath(strata, palette.shadow, 0.8, 0.2),
    ...drawBank(-1),
    ...drawBank(1),
    drawHill(context, {
      y: 91,
      depth: 2,
      color: palette.foreground,
      trees: { traceTree, height: 36, spacing: 16, clearance: 40 },
    }),
    ...drawWater(context, 91),
    ...drawCascade(context, { x, topY, baseY: hasLowerTier ? 68 : 94, width }),
    ...(hasLowerTier
      ? drawCascade(context, { x: x + 2, topY: 70, baseY: 94, width: width + 14 })
      : []),
    drawForeground(context, traceBush, 14),
  ];
}
