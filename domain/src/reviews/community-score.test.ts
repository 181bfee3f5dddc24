import { expect, it } from 'vitest';

import { computeCommunityScore } from './community-score';

function computePopularity(notability, ratingCount, photographerCount) {
  const activity = { ratingCount, ratingSum: 5 * ratingCount, photographerCount };
  return notability + computeCommunityScore(activity, notability);
}

it.each([0, 400, 690, 800, 900])(
  'keeps notability %i with two reviews and photos below the landmarks',
  (notability) => {
    expect(computePopularity(notability, 2, 2)).toBeGreaterThan(notability);
    expect(computePopularity(notability, 2, 2)).toBeLessThan(Math.max(700, notability + 10));
  },
);

it('ranks a community place with ten five-star reviews on the first page of a department', () => {
  expect(computePopularity(0, 10, 0)).toBeGreaterThan(550);
});
