import { expect, it } from 'vitest';

import { parsePracticalInfo } from './places/parse-practical-info';
import { parseElevationM } from './tag-values';

it.each([
  ['https://example.org/a;b', 'https://example.org/a;b'],
  ['www.example.org', 'http://www.example.org/'],
  ['http://example.org;https://example.com', 'http://example.org/'],
  ['javascript:alert(1)', undefined],
  ['ftp://example.org', undefined],
  ['musee@example.org', undefined],
  ['https://example.org@example.com', undefined],
  ['https://fr.wikipedia.org/wiki/Vannes', undefined],
])('parses website=%s', (website, expected) => {
  expect(parsePracticalInfo(new Map([['website', website]])).websiteUrl).toBe(expected);
});

it.each([
  ['1363.6', 1364],
  ['-2 m', -2],
  ['1,363', undefined],
  ['4000 ft', undefined],
])('parses ele=%s', (ele, expected) => {
  expect(parseElevationM(new Map([['ele', ele]]))).toBe(expected);
});
