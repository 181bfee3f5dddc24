import { expect, it } from 'vitest';

import { findEntryError, normalizeEntryText } from './entry-text';

it('reduces pasted text to one trimmed line', () => {
  expect(normalizeEntryText(' Carte\r\n\tIGN  3431 ')).toBe('Carte IGN 3431');
});

it.each([
  [' \n ', 'required'],
  [' abcde ', undefined],
  ['abcdef', 'tooLong'],
])('validates %j against a maxLength of 5', (text, expectedError) => {
  expect(findEntryError(normalizeEntryText(text), 5)).toBe(expectedError);
});
