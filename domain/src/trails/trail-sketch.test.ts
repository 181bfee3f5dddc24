import { describe, expect, it } from 'vitest';

import { createLine } from '../../../test/factories/trail-factory';
import { createTrailSketch } from './create-trail-sketch';
import { listSurfaceShares } from './surface-shares';
import { decodeLevels, decodeOutline } from './trail-sketch';
import { computeTrailStatistics } from './trail-statistics';

const sketchTrack = (track) => createTrailSketch(track, computeTrailStatistics(track).profile);

describe('a sketch', () => {
  it('keeps the proportions of the track, with north up', () => {
    // prettier-ignore
    const { outline, profileOutline } = sketchTrack([createLine([[0, 0], [0, 2000], [1000, 2000]])]);
    const points = decodeOutline(outline)[0].map((point) =>
      point.map((value) => +value.toFixed(2)),
    );
    // prettier-ignore
    expect(points).toEqual([[0.25, 1], [0.25, 0], [0.75, 0]]);
    expect(profileOutline).toBeUndefined();
  });

  it('stays small for a winding track in many pieces', () => {
    const track = Array.from({ length: 200 }, (_, index) =>
      createLine(
        [
          [index * 50, (index % 2) * 5000],
          [index * 50, 2500],
        ],
        500,
      ),
    );
    expect(sketchTrack(track).outline.length).toBeLessThanOrEqual(120);
  });

  it.each([
    [20, 0.08],
    [900, 1],
  ])('draws a climb of %d m at %d of its height', (gainM, expectedHeight) => {
    // prettier-ignore
    const { profileOutline } = sketchTrack([createLine([[0, 0, 100], [0, 5000, 100 + gainM]])]);
    expect(decodeLevels(profileOutline).at(-1)).toBeCloseTo(expectedHeight, 1);
  });
});

it('shares a track among its surfaces, and states what is unknown', () => {
  const stretches = [
    { startM: 0, endM: 200, surface: 'paved' },
    { startM: 200, endM: 500 },
    { startM: 600, endM: 1000, surface: 'dirt' },
  ];
  expect(listSurfaceShares({ lengthM: 1000, stretches })).toEqual([
    { surface: 'dirt', sharePct: 40 },
    { surface: 'paved', sharePct: 20 },
    { surface: null, sharePct: 40 },
  ]);
  expect(listSurfaceShares({ lengthM: 1000, stretches: [stretches[1]] })).toEqual([]);
});
