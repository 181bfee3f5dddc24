import { expect, it } from 'vitest';

import { interpretQueryText } from './interpret-query-text';

it.each([
  ['villages médiévaux', 'villages'],
  ['medieval village dordogne', 'village dordogne'],
])('reads "%s" as "%s"', (q, expectedText) => {
  expect(interpretQueryText({ q })).toEqual({ q: expectedText });
});

it.each([{}, { q: 'Louvre médiéval' }, { q: 'Village des Bories' }])(
  'leaves %j unchanged',
  (query) => {
    expect(interpretQueryText(query)).toBe(query);
  },
);
