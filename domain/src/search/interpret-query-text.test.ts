import { expect, it } from 'vitest';

import { interpretQueryText } from './interpret-query-text';

it.each([
  ['Pyrénées', { region: 'pyrenees' }],
  ['lakes in the Alps', { q: 'lakes', region: 'alps' }],
  ['plages de la Côte d’Azur', { q: 'plages', region: 'riviera' }],
  ['villages médiévaux', { q: 'villages' }],
  ['medieval village dordogne', { q: 'village dordogne' }],
  ['medieval villages pyrenees', { q: 'villages', region: 'pyrenees' }],
])('reads "%s" as %j', (q, expected) => {
  expect(interpretQueryText({ q })).toEqual(expected);
});

it.each([
  {},
  { q: 'Lac de l’Alpe' },
  { q: 'Trophée des Alpes' },
  { q: 'Hautes-Pyrénées' },
  { q: 'Louvre médiéval' },
  { q: 'Vue sur les Alpes' },
  { q: 'Belvédère des Alpes', region: 'jura' as const },
])('leaves %j unchanged', (query) => {
  expect(interpretQueryText(query)).toBe(query);
});
