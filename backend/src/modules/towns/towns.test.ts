import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { getAllItems, getNames } from '../../../../test/list-requests';
import { replaceTowns } from './towns.repository';

const { database, server } = await startFileBackend();

const towns = [
  ['Paris', 2_100_000],
  ['Parthenay', 10_000],
  ['Parisot', 900],
  ['Saint-Malo', 47_000],
  ['Die', 4700],
  ['Dieppe', 28_000],
  ['Saint-Dié-des-Vosges', 30_000],
  ['La Rochelle', 77_000],
  ['Laval', 50_000],
].map(([name, population], id) => ({ id, name, population, department: null, lat: 46, lon: 2 }));
await replaceTowns(database, towns);

describe('GET /towns', () => {
  it.each([
    ['par', ['Paris', 'Parthenay', 'Parisot']],
    ['DIE', ['Die', 'Dieppe', 'Saint-Dié-des-Vosges']],
    ['st malo', ['Saint-Malo']],
    ['malo', ['Saint-Malo']],
    ['la', ['Laval']],
    ['la roch', ['La Rochelle']],
    ['', []],
  ])('orders the matches of %j by name and population', async (q, expected) => {
    expect(await getNames(server, { q }, '/towns')).toEqual(expected);
  });

  it('pages through every match once', async () => {
    const items = await getAllItems(server, { q: 'p', limit: '1' }, '/towns');

    expect(items.map(({ id }) => id)).toEqual([0, 1, 2]);
    expect(items[0]).toEqual({ id: 0, name: 'Paris', department: null, lat: 46, lon: 2 });
  });
});
