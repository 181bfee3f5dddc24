import { expect, it } from 'vitest';

import { removeVillageAdjective } from './remove-village-adjective';

it.each([
  ['villages médiévaux', 'villages'],
  ['medieval village dordogne', 'village dordogne'],
])('reads "%s" as "%s"', (q, expectedText) => {
  expect(removeVillageAdjective({ q })).toEqual({ q: expectedText });
});

it.each([{}, { q: 'Louvre médiéval' }, { q: 'Village des Bories' }])(
  'leaves %j unchanged',
  (query) => {
    expect(removeVillageAdjective(query)).toBe(query);
  },
);
