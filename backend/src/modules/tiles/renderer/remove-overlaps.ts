import type { Position } from 'geojson';

/** A line that is near another for fewer samples only crosses it, or turns back on itself. */
const MIN_OVERLAP_SAMPLE_COUNT = 8;

/** A shorter part between two overlaps is an inaccuracy of one of the lines. */
const MIN_PART_SAMPLE_COUNT = 4;

/** A line overlaps its own earlier samples from this far back, as an out-and-back walk does. */
const SELF_OVERLAP_SAMPLE_COUNT = 8;

/** Exceeds the number of cells along one side of the world. */
const CELL_KEY_STRIDE = 2 ** 22;

interface Sample {
  x: number;
  y: number;
  isVertex: boolean;
}

/** Finds samples within `radiusM`, through cells of twice that side. */
class SampleGrid {
  private readonly cells = new Map<number, Sample[]>();

  constructor(private readonly radiusM: number) {}

  private getCell(value: number): number {
    return Math.floor(value / (2 * this.radiusM));
  }

  addSample(sample: Sample): void {
    const key = this.getCell(sample.x) * CELL_KEY_STRIDE + this.getCell(sample.y);
    const cell = this.cells.get(key);
    if (cell) cell.push(sample);
    else this.cells.set(key, [sample]);
  }

  findNearest({ x, y }: Sample): Sample | undefined {
    const { radiusM, cells } = this;
    if (cells.size === 0) return undefined;
    const [column, row] = [this.getCell(x - radiusM), this.getCell(y - radiusM)];
    let nearest: Sample | undefined;
    let minSquareM2 = radiusM ** 2;
    for (let corner = 0; corner < 4; corner++) {
      const cell = cells.get((column + (corner & 1)) * CELL_KEY_STRIDE + row + (corner >> 1));
      for (const other of cell ?? []) {
        const squareM2 = (other.x - x) ** 2 + (other.y - y) ** 2;
        if (squareM2 < minSquareM2) [nearest, minSquareM2] = [other, squareM2];
      }
    }
    return nearest;
  }
}

function sampleLine(line: Position[], spacingM: number): Sample[] {
  const samples: Sample[] = [];
  line.forEach(([x = 0, y = 0], index) => {
    const [nextX = x, nextY = y] = line[index + 1] ?? [];
    const count = Math.ceil(Math.hypot(nextX - x, nextY - y) / spacingM) || 1;
    for (let step = 0; step < count; step++) {
      const ratio = step / count;
      samples.push({ x: x + ratio * (nextX - x), y: y + ratio * (nextY - y), isVertex: !step });
    }
  });
  return samples;
}

/** Lists the `[start, end)` ranges of the samples to draw. `overlaps` has the others' neighbours. */
function listDrawnRanges(overlaps: readonly (Sample | undefined)[]): [number, number][] {
  const ranges: [number, number][] = [];
  overlaps.forEach((overlap, index) => {
    if (overlap) return;
    const range = ranges.at(-1);
    if (range?.[1] === index) range[1]++;
    else ranges.push([index, index + 1]);
  });
  const joinedRanges: [number, number][] = [];
  for (const [start, end] of ranges) {
    if (end - start < MIN_PART_SAMPLE_COUNT) continue;
    const previous = joinedRanges.at(-1);
    if (previous && start - previous[1] < MIN_OVERLAP_SAMPLE_COUNT) previous[1] = end;
    else joinedRanges.push([start, end]);
  }
  return joinedRanges;
}

/**
 * Returns the parts of `walks` that follow neither an earlier walk nor one of `ways`. Each part is
 * extended to the line that it leaves or joins. Positions and radii are in the same plane.
 */
export function removeOverlaps(
  walks: readonly Position[][],
  ways: readonly Position[][],
  { walkRadiusM, wayRadiusM }: { walkRadiusM: number; wayRadiusM: number },
): Position[][] {
  const [walkGrid, wayGrid] = [new SampleGrid(walkRadiusM), new SampleGrid(wayRadiusM)];
  for (const way of ways)
    for (const sample of sampleLine(way, wayRadiusM)) wayGrid.addSample(sample);

  return walks.flatMap((walk) => {
    const samples = sampleLine(walk, walkRadiusM);
    const overlaps: (Sample | undefined)[] = [];
    for (let index = 0; index < samples.length + SELF_OVERLAP_SAMPLE_COUNT; index++) {
      const earlierIndex = index - SELF_OVERLAP_SAMPLE_COUNT;
      if (earlierIndex >= 0 && !overlaps[earlierIndex]) walkGrid.addSample(samples[earlierIndex]!);
      const sample = samples[index];
      if (sample) overlaps.push(wayGrid.findNearest(sample) ?? walkGrid.findNearest(sample));
    }
    return listDrawnRanges(overlaps).map(([start, end]) => {
      const part = samples.slice(start, end);
      const vertices = part.filter(
        ({ isVertex }, index) => isVertex || index === 0 || index === part.length - 1,
      );
      return [overlaps[start - 1], ...vertices, overlaps[end]].flatMap((sample) =>
        sample ? [[Math.round(sample.x * 4) / 4, Math.round(sample.y * 4) / 4]] : [],
      );
    });
  });
}
