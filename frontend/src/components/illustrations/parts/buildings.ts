import { fillPath, type Layer, type Sampler, type SceneContext } from '../scene';
import { formatPath, traceArch, traceRectangle, traceSeries, traceTriangle } from './shapes';

export type RoofShape = 'spire' | 'gable' | 'hip' | 'battlement';

export interface Building {
  x: number;
  baseY: number;
  width: number;
  height: number;
  roof: RoofShape;
}

/** Roof height as a multiple of the building's width. */
const ROOF_PITCHES = { spire: 1.35, gable: 0.45 };

function traceWalls({ x, baseY, width, height, roof }: Building): string {
  const walls = traceRectangle(x, baseY, width, height);
  if (roof !== 'battlement') return walls;
  const topY = baseY - height;
  const step = width / Math.round(width / 4);
  const merlons = traceSeries(x - width / 2, x + width / 2 + 0.1, step, (merlonX) =>
    traceRectangle(merlonX, topY + 1, 2.2, 3.2),
  );
  return walls + traceRectangle(x, topY + 3, width + 2.2, 3) + merlons;
}

function traceRoof({ x, baseY, width, height, roof }: Building): string {
  const eavesY = baseY - height + 0.3;
  if (roof === 'battlement') return '';
  if (roof === 'hip')
    return formatPath`M${x - width / 2 - 1.2} ${eavesY}l3.5 -5.5h${width - 4.6}l3.5 5.5Z`;
  return traceTriangle(x, eavesY, width + 2.6, width * ROOF_PITCHES[roof]);
}

function traceShade({ x, baseY, width, height, roof }: Building): string {
  const shadeWidth = Math.min(width * 0.34, 5);
  const eavesY = baseY - height + (roof === 'battlement' ? 4.2 : 1.5);
  return (
    traceRectangle(x + (width - shadeWidth) / 2, baseY, shadeWidth, height) +
    traceRectangle(x, eavesY, width, 1.2)
  );
}

function traceWindows({ x, baseY, width, height }: Building): string {
  const offset = (Math.max(1, Math.floor(width / 6.5)) - 1) * 3;
  const topY = baseY - height + 8.5;
  return traceSeries(topY, Math.min(topY + 8, baseY - 2), 8, (y) =>
    traceSeries(x - offset, x + offset, 6, (windowX) => traceArch(windowX, y, 1.8, 3.6)),
  );
}

/** One row of buildings, which must not overlap: draw a second row to put some in front. */
export function drawBuildings(
  { palette }: SceneContext,
  buildings: Building[],
  {
    wallColor = palette.wall,
    roofColor = palette.tile,
  }: { wallColor?: string; roofColor?: string } = {},
): Layer[] {
  return [
    fillPath(buildings.map(traceWalls).join(''), wallColor),
    fillPath(buildings.map(traceShade).join(''), palette.shadow, 0.17),
    fillPath(buildings.map(traceRoof).join(''), roofColor),
    fillPath(buildings.map(traceWindows).join(''), palette.shadow, 0.72),
  ].filter((layer) => layer.d !== '');
}

/** Adjoining houses of varied size from `startX` to about `endX`. */
export function createHouseRow(
  { sampleItem, sampleRange }: Sampler,
  startX: number,
  endX: number,
  baseY: number,
): Building[] {
  const houses: Building[] = [];
  for (let left = startX; left < endX - 6;) {
    const width = sampleRange(11, 17);
    houses.push({
      x: left + width / 2,
      baseY,
      width,
      height: sampleRange(12, 19),
      roof: sampleItem(['gable', 'hip']),
    });
    left += width;
  }
  return houses;
}
