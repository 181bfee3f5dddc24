import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { normalizeSearchText } from './normalize-search-text';
import { extractSearchTerms } from './search-terms';

describe('normalizeSearchText', () => {
  it.each([
    ['CHÂTEAU', 'chateau'],
    ['Château'.normalize('NFD'), 'chateau'],
    ['châ\u00adteau', 'chateau'],
    ['SACRÉ-CŒUR', 'sacre coeur'],
    ['St-Côme-d’Olt', 'saint come d olt'],
    ['  Ste. Énimie ', 'sainte enimie'],
    ['Strasbourg', 'strasbourg'],
    ['constructor', 'constructor'],
    ['%_\\:*&\0🏰', ''],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it('returns only ASCII words and is idempotent', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      const normalized = normalizeSearchText(text);
      expect(normalized).toMatch(/^([a-z0-9]+( [a-z0-9]+)*)?$/);
      expect(normalizeSearchText(normalized)).toBe(normalized);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('extractSearchTerms', () => {
  it.each([
    ['Les châteaux de la Loire', ['chateau', 'loire']],
    ['the beaches of St-Malo', ['beach', 'saint', 'malo']],
    ['Aix-les-Bains', ['aix', 'bain']],
  ])('converts %j to %j', (text, expected) => {
    expect(extractSearchTerms(text)).toEqual(expected);
  });
});
