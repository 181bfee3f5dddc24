import { describe, expect, it } from 'vitest';

import { createSeededRandom } from './seeded-random';

function generateSequence(seed: string | number, length = 5) {
  return Array.from({ length }, createSeededRandom(seed));
}

describe('createSeededRandom', () => {
  it('repeats its sequence for an equal seed', () => {
    expect(generateSequence('annecy')).toEqual(generateSequence('annecy'));
  });

  it('gives different sequences for adjacent seeds', () => {
    expect(generateSequence(1)).not.toEqual(generateSequence(2));
    expect(generateSequence('ab')).not.toEqual(generateSequence('ba'));
  });

  it.each(['', 0, 'vannes'])('is uniform over [0, 1) for seed %j', (seed) => {
    const deciles = generateSequence(seed, 10_000).map((value) => Math.floor(value * 10));
    expect([...new Set(deciles)].sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
    for (const decile of new Set(deciles)) {
      expect(deciles.filter((value) => value === decile).length).toBeGreaterThan(880);
    }
  });
});
