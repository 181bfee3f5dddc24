import { computePointDistanceM } from '@vadrouille/domain/trails/track';
import { expect, it } from 'vitest';

import { roundCorners } from './round-corners';

it('rounds each corner of a large ring within 200 m', () => {
  const corners = ['3,45', '3.5,45', '3.5,45.5', '3,45.5', '3,45'].map((text) =>
    text.split(',').map(Number),
  );
  const ring = roundCorners(corners);
  expect(ring.at(-1)).toEqual(ring[0]);
  for (const corner of corners) {
    const gapM = Math.min(...ring.map((position) => computePointDistanceM(position, corner)));
    expect(gapM).toBeGreaterThan(50);
    expect(gapM).toBeLessThan(200);
  }
});
