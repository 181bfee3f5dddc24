import { isAvailableOnDate } from '@vadrouille/domain/places/market-days';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import { beforeEach, expect, it } from 'vitest';

import { createPlaceFiles, startImportFixture } from '../../../../test/import-fixture';
import { editPlace } from './place-editing.service';
import { buildMarketDayCondition } from './planning-conditions.sql';

const { database, importFiles, getJson } = await startImportFixture();

const MARKETS = [
  { name: 'Marché du Port', openingHours: 'Jul-Aug Th 18:00-23:00' },
  { name: 'Marché d’été de Soustons Plage', marketWeekdays: [4, 7] },
  { name: 'Marché de Noël des Cordeliers', marketWeekdays: [1, 2, 3, 4, 5, 6, 7] },
  { name: 'Marché estival du Lac', openingHours: 'Apr-Oct Sa 08:00-13:00' },
  { name: 'Marché aux truffes', openingHours: 'Nov-Mar Th,Sa 08:00-13:00; Dec 25 off' },
  { name: 'Marché des Lices', marketWeekdays: [4] },
].map((fields, index) => ({
  id: `guide:${index}`,
  category: 'market',
  lat: 45 + index / 10,
  lon: 3,
  ...fields,
}));

beforeEach(async () => {
  await importFiles(createPlaceFiles(...MARKETS));
});

async function listOpenMarketNames(date) {
  const query = database
    .selectFrom('places')
    .select('name')
    .where(buildMarketDayCondition([date]));
  return (await query.execute()).map(({ name }) => name).sort();
}

async function findMarket(text) {
  return (await getJson('/places')).items.find(({ name }) => name.includes(text));
}

it('offers on a Thursday in January no summer or Christmas market', async () => {
  expect(await listOpenMarketNames('2027-01-14')).toEqual([
    'Marché aux truffes',
    'Marché des Lices',
  ]);
  expect(await listOpenMarketNames('2027-07-15')).toHaveLength(3);
});

it('selects in SQL the markets that isAvailableOnDate accepts, on every date', async () => {
  const { items } = await getJson('/places');
  for (const date of listDates('2027-01-01', 365)) {
    const expected = items.filter((item) => isAvailableOnDate(item, date)).map(({ name }) => name);
    expect(await listOpenMarketNames(date), date).toEqual(expected.sort());
  }
});

it('gives the page the months of the source, before those of the name', async () => {
  const { id } = await findMarket('estival');
  expect(await getJson(`/places/${id}`)).toMatchObject({
    marketWeekdays: [6],
    marketSchedule: { periods: [{ weekdays: [6], start: '04-01', end: '10-31' }] },
  });
  expect(await findMarket('Lices')).not.toHaveProperty('marketSchedule');
});

it('follows a change of name', async () => {
  const { id } = await findMarket('Lices');
  await editPlace(database, id, { name: 'Marché d’été des Lices' });
  expect(await listOpenMarketNames('2027-01-14')).toEqual(['Marché aux truffes']);
});
