import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getAllItems, getNames, getPage } from '../../../../test/list-requests';

const { database, server } = await startFileBackend();

for (const [name, category, lat, lon, elevationM, departmentCode] of [
  ['Grande Casse', 'natural_site', 45.405, 6.828, 3855, '73'],
  ['Chenonceau', 'castle', 47.325, 1.07, 60, '37'],
  ['Château de Vitré', 'castle', 48.124, -1.215, 90, '35'],
  ['Plage de Palombaggia', 'beach', 41.558, 9.33, 0, '2A'],
  ['Plage de Berck', 'beach', 50.41, 1.56, 0, '62'],
]) {
  await insertPlace(database, { name, category, lat, lon, elevationM, departmentCode });
}

it.each([
  [{ bestMonth: '5', bbox: '0,47,2,48' }, ['Chenonceau']],
  [{ bestMonth: '5', region: 'brittany' }, ['Château de Vitré']],
  [{ bestMonth: '7', q: 'palombaggia' }, ['Plage de Palombaggia']],
  [{ bestMonth: '4', category: 'beach' }, []],
  [{ bestMonth: '2', category: 'natural_site' }, []],
  [{ bestMonth: '7', category: 'natural_site' }, ['Grande Casse']],
])('filters by %j', async (query, expectedNames) => {
  expect(await getNames(server, query)).toEqual(expectedNames);
});

it.each([
  {},
  { q: 'chenonceua' },
  { sort: 'weather' },
  { sort: 'distance', near: '1,47' },
  { sort: 'weather', near: '1,47.3', radiusKm: '20' },
])('gives each place the high of its climate in that month, with %j', async (query) => {
  const { items } = await getPage(server, { ...query, bestMonth: '5' });

  expect(items).not.toHaveLength(0);
  for (const { id, typicalMonth } of items) {
    const { months } = await getPage(server, {}, `/places/${id}/climate`);
    expect(typicalMonth).toEqual({ month: 5, avgHighC: months[4].avgHighC });
  }
});

it('pages through the mildest places of a month', async () => {
  const items = await getAllItems(server, { mildestMonth: '1', limit: '2' });
  const highsC = items.map(({ typicalMonth }) => Math.round(typicalMonth.avgHighC));

  expect(items).toHaveLength(5);
  expect(items[0].name).toBe('Plage de Palombaggia');
  expect(highsC).toEqual(highsC.toSorted((left, right) => right - left));
});
