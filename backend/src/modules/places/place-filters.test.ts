import { computeDistanceM, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { startFileBackend, startTestBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getAllItems, getNames, getPage } from '../../../../test/list-requests';

const { database, server } = await startFileBackend();

const ORIGIN = { lon: -2.76, lat: 47.66 };
const NEAR = '-2.76,47.66';
const BBOX = [-3, 47.5, -2.5, 47.75];

// Each column has few distinct values, so every sort has ties.
const places = await Promise.all(
  fc
    .sample(
      fc.record({
        name: fc.constantFrom('Moulin', 'Moulin Neuf', 'Moulinet', 'Vieux Moulin', 'Roche Percée'),
        category: fc.constantFrom('beach', 'lake', 'castle'),
        commune: fc.constantFrom('Moulins', 'Vannes'),
        departmentCode: fc.constantFrom('56', '44'),
        lon: fc.constantFrom(-3, -2.75, -2.25),
        lat: fc.constantFrom(47.5, 47.75, 48),
        notability: fc.constantFrom(0, 300, 399, 400, 500, 700),
        status: fc.constantFrom('published', 'published', 'published', 'pending', 'rejected'),
      }),
      { seed: 1, numRuns: 80 },
    )
    .map((values) => insertPlace(database, values)),
);

const FILTERS = [
  [{ q: 'mouli' }, (place) => /Moulin/.test(place.name + place.commune)],
  [{ category: 'beach,lake' }, (place) => place.category !== 'castle'],
  [{ bbox: BBOX.join() }, (place) => isInBoundingBox(place, BBOX)],
  [{ radiusKm: '40' }, (place) => computeDistanceM(ORIGIN, place) <= 40_000],
  [{ region: 'brittany' }, (place) => place.departmentCode === '56'],
];

const getSortedIds = (items) => items.map(({ id }) => id).toSorted();

describe('filters and paging', () => {
  it.each(['relevance', 'popularity', 'distance', 'weather'])(
    'lists each match once, for every combination of filters, by %s',
    async (sort) => {
      for (let mask = 0; mask < 2 ** FILTERS.length; mask += 1) {
        const filters = FILTERS.filter((_, index) => mask & (1 << index));
        const query = Object.assign({ sort, near: NEAR }, ...filters.map(([values]) => values));
        const expected = places.filter(
          (place) => place.status === 'published' && filters.every(([, isMatch]) => isMatch(place)),
        );

        const items = await getAllItems(server, { ...query, limit: '4' });

        expect(expected).not.toHaveLength(0);
        expect(getSortedIds(items)).toEqual(getSortedIds(expected));
        expect(items).toEqual((await getPage(server, { ...query, limit: '100' })).items);
      }
    },
  );

  it.each([
    ['popularity', (item) => -item.popularity],
    ['distance', (item) => item.distanceKm],
  ])('sorts one category by %s', async (sort, getKey) => {
    const items = await getAllItems(server, { sort, near: NEAR, category: 'lake', limit: '3' });

    const keys = items.map(getKey);
    expect(keys).toEqual(keys.toSorted((left, right) => left - right));
    expect(new Set(items.map(({ category }) => category))).toEqual(new Set(['lake']));
    expect(items[0].distanceKm).toBeCloseTo(computeDistanceM(ORIGIN, items[0]) / 1000, 2);
  });

  it('keeps as lesser-known the qualifying places of low popularity', async () => {
    const backend = await startTestBackend();
    const labels = ['registered_monument'];
    const expectedPlaces = [
      { name: 'Labelled', labels, notability: 449 },
      { name: 'Described', descriptionEn: 'é'.repeat(200), notability: 3 },
      { name: 'Well rated', ratingAvg: 4, ratingCount: 1, notability: 2 },
      { name: 'Submitted', source: 'community', notability: 1 },
    ];
    const excludedPlaces = [
      { name: 'No merit', descriptionFr: 'é'.repeat(199), ratingAvg: 3.9, ratingCount: 10 },
      { name: 'Popular', labels, notability: 400, communityScore: 50 },
      { name: 'Famous label', labels: [...labels, 'unesco'] },
      { name: 'Private', labels: [...labels, 'private_property'] },
      { name: 'Poorly rated', labels, ratingAvg: 2.5, ratingCount: 2 },
    ];
    for (const values of [...expectedPlaces, ...excludedPlaces]) {
      await insertPlace(backend.database, values);
    }

    const items = await getAllItems(backend.server, { lesserKnown: 'true', limit: '3' });

    expect(items).toMatchObject(expectedPlaces.map(({ name }) => ({ name })));
  });

  it('assigns places to travel regions, and lowland towns to no mountain range', async () => {
    const backend = await startTestBackend();
    const towns = [
      ['Gavarnie', -0.01, 42.73, '65', 'pyrenees'],
      ['Chamonix', 6.87, 45.92, '74', 'alps'],
      ['Vannes', -2.76, 47.66, '56', 'brittany'],
      ['Gordes', 5.2, 43.91, '84', 'provence'],
      ['Sarlat', 1.22, 44.89, '24', 'dordogne'],
      ['Bonifacio', 9.16, 41.39, '2A', 'corsica'],
      ['Étretat', 0.2, 49.71, '76', 'normandy'],
      ['Chambord', 1.52, 47.62, '41', 'loire_valley'],
      ['Colmar', 7.36, 48.08, '68', 'alsace'],
      ['Salers', 2.49, 45.14, '15', 'auvergne'],
      ['Les Rousses', 6.06, 46.48, '39', 'jura'],
      ['Nice', 7.27, 43.7, '06', 'riviera'],
      ['Pau', -0.37, 43.3, '64'],
      ['Vienne', 4.87, 45.52, '38'],
      ['Dole', 5.49, 47.09, '39'],
    ];
    for (const [name, lon, lat, departmentCode] of towns) {
      await insertPlace(backend.database, { name, lon, lat, departmentCode });
    }

    for (const [name, , , , region] of towns.filter((town) => town[4])) {
      expect(await getNames(backend.server, { region })).toEqual([name]);
    }
  });
});

describe('invalid input', () => {
  const getInvalidFields = async (query) => {
    const response = await server.inject({ url: '/places', query });
    expect(response.statusCode).toBe(422);
    return Object.keys(response.json().error.fields);
  };

  it.each([
    ['near', { sort: 'distance' }],
    ['near', { radiusKm: '5' }],
    ['near', { near: '2,' }],
    ['near', { near: '2,91' }],
    ['radiusKm', { near: NEAR, radiusKm: '0' }],
    ['bbox', { bbox: '9.8,41,2.1,51' }],
    ['category', { category: 'lake,volcano' }],
    ['region', { region: 'tuscany' }],
    ['q', { q: 'a'.repeat(121) }],
    ['limit', { limit: '101' }],
    ['cursor', { cursor: 'abc' }],
  ])('names %s for %j', async (fieldName, query) => {
    expect(await getInvalidFields(query)).toEqual([fieldName]);
  });

  it('rejects an edited cursor, and a cursor of another list', async () => {
    const { nextCursor: cursor } = await getPage(server, { limit: '1' });
    const editedText = Buffer.from(cursor, 'base64url').toString().replace('700', '600');

    for (const query of [
      { cursor: Buffer.from(editedText).toString('base64url') },
      { cursor, q: 'moulin' },
      { cursor, category: 'lake' },
      { cursor, sort: 'distance', near: NEAR },
    ]) {
      expect(await getInvalidFields(query)).toEqual(['cursor']);
    }
  });

  it('returns 200 or 422 for any query string', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({
        unit: fc.constantFrom(...' \'"\\:*&|!()<->=%_\0\ufdfa㎯', 'de ', 'st', 'mouln'),
      }),
    );
    const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
    const joinValues = (...values) => fc.tuple(...values).map((list) => list.join());
    const allowInvalid = (arbitrary) => fc.oneof({ arbitrary, weight: 15 }, text);
    const queryArbitrary = fc.record(
      {
        q: text,
        category: allowInvalid(fc.constantFrom('', 'lake', 'lake,lake,beach')),
        bbox: allowInvalid(
          joinValues(
            createNumber(-180, 0),
            createNumber(-90, 0),
            createNumber(0, 180),
            createNumber(0, 90),
          ),
        ),
        near: allowInvalid(joinValues(createNumber(-180, 180), createNumber(-90, 90))),
        radiusKm: allowInvalid(joinValues(createNumber(0, 1500))),
        region: allowInvalid(fc.constantFrom('alps', 'brittany')),
        sort: allowInvalid(fc.constantFrom('relevance', 'popularity', 'distance', 'weather')),
        favorableWeather: allowInvalid(fc.constantFrom('true', 'false')),
        favorableDate: allowInvalid(fc.constantFrom('0000-01-01', '2027-07-14', '9999-12-31')),
        bestMonth: allowInvalid(fc.constantFrom('1', '12')),
        limit: allowInvalid(joinValues(fc.integer({ min: 1, max: 100 }))),
        cursor: allowInvalid(fc.constant('')),
      },
      { requiredKeys: [] },
    );
    const statusCodes = new Set();

    const property = fc.asyncProperty(queryArbitrary, async (query) => {
      for (const path of ['/places', '/towns']) {
        const { statusCode } = await server.inject(`${path}?${new URLSearchParams(query)}`);
        expect([200, 422]).toContain(statusCode);
        statusCodes.add(`${path} ${statusCode}`);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 400 });

    expect(statusCodes.size).toBe(4);
  });
});
