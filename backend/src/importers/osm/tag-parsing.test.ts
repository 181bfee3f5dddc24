import { expect, it } from 'vitest';

import { parseOpenWeekdays } from './places/parse-open-weekdays';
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
  ['Tu-Th 08:00-13:00; Sa 08:00-12:00', [2, 3, 4, 6]],
  ['Sa-Mo 08:00-13:00', [1, 6, 7]],
  ['07:00-13:00; Mo off', [2, 3, 4, 5, 6, 7]],
  ['Fr 08:00-13:00, PH off', [5]],
  ['Fr 08:00-13:00; Jan Fr off', [5]],
  ['Su[1] 08:00-13:00', []],
  ['le matin', []],
])('lists the weekdays of opening_hours=%s', (openingHours, expected) => {
  expect(parseOpenWeekdays(openingHours)).toEqual(expected);
});

it.each([
  ['1363.6', 1364],
  ['-2 m', -2],
  ['1,363', undefined],
  ['4000 ft', undefined],
])('parses ele=%s', (ele, expected) => {
  expect(parseElevationM(new Map([['ele', ele]]))).toBe(expected);
});
