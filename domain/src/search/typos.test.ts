import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isWithinOneEdit, listDeletionKeys, listEditVariants } from './typos';

const wordArbitrary = fc.string({ unit: fc.constantFrom(...'abc'), minLength: 1, maxLength: 4 });

describe('isWithinOneEdit', () => {
  it('accepts exactly the word and its edit variants', () => {
    const property = fc.property(wordArbitrary, wordArbitrary, (left, right) => {
      const expected = left === right || listEditVariants(left).includes(right);
      expect(isWithinOneEdit(left, right)).toBe(expected);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('listDeletionKeys', () => {
  it('gives a word and each of its edit variants a common key', () => {
    const keys = new Set(listDeletionKeys('annecy'));

    const unreachableVariants = listEditVariants('annecy').filter(
      (variant) => !listDeletionKeys(variant).some((key) => keys.has(key)),
    );

    expect(unreachableVariants).toEqual([]);
  });
});
