import { expect, it } from 'vitest';

import { listVisitedPlaces } from './visited-places';

it('counts a lake that the walker passed, and not a market or a museum', () => {
  const places = [{ category: 'market' }, { category: 'lake' }, { category: 'museum' }];
  expect(listVisitedPlaces(places)).toEqual([{ category: 'lake' }]);
});
