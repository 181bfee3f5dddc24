import {
  CANVAS_HALF_WIDTH,
  CANVAS_HEIGHT,
  fillPath,
  type Layer,
  type Sampler,
  type SceneContext,
} from '../scene';
import { formatPath, traceSeries } from './shapes';
import type { TreeTracer } from './trees';

interface HillOptions {
  /** y of the crest at `crestX`, the highest point. */
  y: number;
  color: string;
  /** Vertical distance from crest to trough. */
  depth?: number;
  crestX?: number;
  trees?: {
    traceTree: TreeTracer;
    height: number;
    spacing: number;
    /** No tree stands closer than this to the centre, so that the subject stays visible. */
    clearance?: number;
  };
}

/** A rolling ridge across the canvas, filled to the lower edge, with optional trees along it. */
export function drawHill(
  { sampleRange }: Sampler,
  { y, color, depth = 9, crestX = sampleRange(-80, 80), trees }: HillOptions,
): Layer {
  const halfPeriod = sampleRange(65, 100);
  const getRidgeY = (x: number): number =>
    y + (depth * (1 - Math.cos(((x - crestX) * Math.PI) / halfPeriod))) / 2;
  const ridge = traceSeries(
    -CANVAS_HALF_WIDTH,
    CANVAS_HALF_WIDTH,
    20,
    (x) => formatPath`Q${x} ${getRidgeY(x)} ${x + 10} ${(getRidgeY(x) + getRidgeY(x + 20)) / 2}`,
  );
  let path = `${formatPath`M${-CANVAS_HALF_WIDTH} ${CANVAS_HEIGHT}V${getRidgeY(-CANVAS_HALF_WIDTH)}`}${ridge}V${CANVAS_HEIGHT}Z`;
  if (trees) {
    const { traceTree, height, spacing, clearance = 0 } = trees;
    path += traceSeries(-CANVAS_HALF_WIDTH, CANVAS_HALF_WIDTH, spacing, (gridX) => {
      const x = gridX + sampleRange(-spacing / 2, spacing / 2);
      if (Math.abs(x) < clearance) return '';
      return traceTree(x, getRidgeY(x) + 1.5, sampleRange(height * 0.55, height));
    });
  }
  return fillPath(path, color);
}

/** The darkest, nearest ridge, whose trees frame the subject and back a title. */
export function drawForeground(context: SceneContext, traceTree: TreeTracer, height = 30): Layer {
  return drawHill(context, {
    y: 106,
    color: context.palette.foreground,
    trees: { traceTree, height, spacing: 21, clearance: 44 },
  });
}
