import { describe, expect, it } from 'vitest';

import { offsetCoordinates } from '../geo/coordinates';
import { getLengthM, measureTrack } from '../trails/track';
import { assembleDrawing, createRoutedLeg, createStraightLeg } from './drawing-line';
import {
  appendPoint,
  appendReturnTrip,
  closeLoop,
  deletePoint,
  getLegKey,
  insertPoint,
  movePoint,
} from './edit-drawing';

const createPoint = (eastM, northM) => offsetCoordinates({ lon: 3, lat: 45 }, eastM, northM);
const [A, B, C, D] = [0, 1000, 2000, 3000].map((eastM) => createPoint(eastM, 0));
const measureM = (track) => Math.round(getLengthM(measureTrack(track)) / 10) * 10;

function createRoute(points, warnings = []) {
  const coordinates = points.map(({ lon, lat }) => [lon, lat]);
  return { geometry: { type: 'LineString', coordinates }, warnings, isDemo: false };
}

describe('edits', () => {
  it('closes a loop and returns the same way only once', () => {
    expect(closeLoop(closeLoop([A, B, C]))).toEqual([A, B, C, A]);
    expect(appendReturnTrip(appendReturnTrip([A, B, C]))).toEqual([A, B, C, B, A]);
  });

  it('edits every occurrence of a point', () => {
    expect(movePoint([A, B, C, A], A, D)).toEqual([D, B, C, D]);
    expect(deletePoint([A, B, C, B, A], C)).toEqual([A, B, A]);
    expect(insertPoint([A, B, C, B, A], [A, B], D)).toEqual([A, D, B, C, B, D, A]);
  });

  it('creates no leg of zero length', () => {
    expect(appendPoint([A], { ...A })).toEqual([A]);
    expect(movePoint([A, B, C], B, C)).toEqual([A, C]);
  });
});

describe('createRoutedLeg', () => {
  const listStraightFlags = ({ parts }) => parts.map(({ isStraight }) => isStraight);

  it.each([
    [60, [false]],
    [300, [false, true]],
  ])('handles an end %i m from the path', (gapM, expectedFlags) => {
    const leg = createRoutedLeg(A, createPoint(1000, gapM), createRoute([A, B]));
    expect(listStraightFlags(leg)).toEqual(expectedFlags);
  });

  it('goes straight rather than by a distant path or a ferry', () => {
    const distantRoute = createRoute([createPoint(0, 600), createPoint(1000, 600)]);
    expect(createRoutedLeg(A, B, distantRoute)).toEqual(createStraightLeg(A, B));
    expect(createRoutedLeg(A, B, createRoute([A, B], ['ferry']))).toEqual(createStraightLeg(A, B));
  });
});

describe('assembleDrawing', () => {
  const legs = {
    [getLegKey(A, B)]: createRoutedLeg(
      A,
      B,
      createRoute([A, createPoint(0, 50), createPoint(1000, 50)]),
    ),
    [getLegKey(B, C)]: createStraightLeg(B, C),
  };

  it('returns along the reversed legs', () => {
    const [segment] = assembleDrawing({ points: [A, B, A], legs }).track;
    expect(segment).toEqual([...segment].reverse());
    expect(measureM([segment])).toBe(2100);
  });

  it('separates routed, straight and pending lines', () => {
    const line = assembleDrawing({ points: [A, B, C, D], legs });
    const { routedLines, straightLines, pendingLines, track } = line;
    expect([routedLines, straightLines, pendingLines, track].map(measureM)).toEqual([
      1050, 1050, 1000, 3100,
    ]);
  });
});
