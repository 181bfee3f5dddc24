import { randomUUID } from 'node:crypto';

import { PLACE_CATEGORIES } from '@vadrouille/domain/places/category';
import { CompiledQuery, sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { PreparingClient } from '../../infrastructure/database/prepared-statements';
import { FAVORABLE_BIT } from './day-code';
import { listNearCandidates } from './nearby-mix.repository';
import { listPlacesByRelevance } from './place-relevance.repository';
import { listPlacesByDistance, listPlacesByPopularity } from './place-search.repository';
import { listPlacesByWeather, listVicinityByWeather } from './place-weather-order.repository';
import { listPlacesAround } from './places.repository';
import { findBestCorrection } from './query-correction.repository';
import { listPlacesInCircle } from './query-reading.repository';
import { buildPlaceSearchVector, flushSearchIndexes } from './search-index.repository';
import { listTypicalKeys } from './search-keys';

const PLACE_COUNT = 20_000;
const INDEX_MAX_COUNT = 15;
const RANGE = { rowCount: 21, today: '2027-07-14' };
const NEAR = { lon: 2, lat: 46 };

const { database } = await startFileBackend();

// One place in five is a mill, and one in 500 is an aqueduct. Every day of the year is favourable.
const [commonVector, rareVector, otherVector] = ['Moulin', 'Aqueduc', 'Site'].map((name) =>
  buildPlaceSearchVector({ name, category: 'monument', ...NEAR }),
);
await sql`
  INSERT INTO places (
    id, name, category, lon, lat, department_code, notability, status, source, description_fr, trail,
    search_vector
  )
  SELECT md5(index::text)::uuid, 'Place', category, index * 37 % 1009 / 100.0 - 3,
    index * 101 % 701 / 100.0 + 43, index % 97, 30000 / (30 + index % 1013), 'published',
    'catalogue', repeat('x', 600),
    CASE WHEN category = 'trail' THEN jsonb_build_object('durationMin', index % 600) END,
    CASE WHEN index % 500 = 0 THEN ${rareVector} WHEN index % 5 = 0 THEN ${commonVector}
      ELSE ${otherVector} END::tsvector
  FROM generate_series(1, ${PLACE_COUNT}) AS index, coalesce(
    (${PLACE_CATEGORIES}::text[])[1 + index % 19], 'trail'
  ) AS category`.execute(database);
await sql`
  INSERT INTO place_weather (
    place_id, place_popularity, place_category, place_lon, place_lat, first_day, last_day,
    dated_keys, typical_keys, suitable_months, dated_codes, typical_codes
  )
  SELECT id, popularity, category, lon, lat, 0, 0, '{}', ${sql.val(listTypicalKeys(Array(12).fill({ isFavorable: true })))},
    '{}', '{}', array_fill(${FAVORABLE_BIT}::smallint, '{12}')
  FROM places`.execute(database);
await flushSearchIndexes(database);
await sql`VACUUM ANALYZE places, place_weather`.execute(database);

/** Returns the text plan of each selection that `listRows` runs. */
async function explainStatements(listRows) {
  const querySpy = vi.spyOn(PreparingClient.prototype, 'query');
  await listRows();
  const statements = querySpy.mock.calls.filter(([text]) => /FROM place/.test(text));
  querySpy.mockRestore();
  return Promise.all(
    statements.map(async ([text, parameters]) => {
      const { rows } = await database.executeQuery(
        CompiledQuery.raw(`EXPLAIN ${text}`, parameters),
      );
      const plan = rows.flatMap(Object.values).join('\n');
      expect(plan).not.toMatch(/Seq Scan/);
      return plan;
    }),
  );
}

it(`has at most ${INDEX_MAX_COUNT} indexes on places`, async () => {
  const { rows } = await sql`SELECT indexname FROM pg_indexes WHERE tablename = 'places'`.execute(
    database,
  );
  expect(rows.length).toBeLessThanOrEqual(INDEX_MAX_COUNT);
});

it.each([
  [{}, 'Index Only Scan Backward using places_popularity_index'],
  [{ category: ['lake'] }, 'Index Only Scan Backward using places_category_index'],
  [{ near: NEAR, radiusKm: 10 }, 'Index Only Scan using places_lat_lon_index'],
  [{ maxDurationMin: 300 }, 'Backward using places_hike_index'],
  [{ maxDurationMin: 300, near: NEAR, radiusKm: 10 }, 'places_hike_position_index'],
  [{ visit: ['dogs'] }, 'places_facilities_index'],
])('ranks %j by popularity with %s', async (criteria, expectedScan) => {
  const plans = await explainStatements(() => listPlacesByPopularity(database, criteria, RANGE));
  expect(plans).toEqual([expect.stringContaining(expectedScan)]);
});

it.each([
  [{}, 'places_location_index'],
  [{ category: ['lake'], radiusKm: 50 }, 'places_category_location_index'],
])('reads %j in order of distance from %s', async (criteria, indexName) => {
  const [plan] = await explainStatements(() =>
    listPlacesByDistance(database, { ...criteria, near: NEAR }, RANGE),
  );
  expect(plan).toContain(`Index Scan using ${indexName}`);
  expect(plan).toContain('Order By: (location <->');
});

it.each([
  [listPlacesByDistance, { departmentCodes: ['56'] }, 'places_department_index'],
  [listPlacesByDistance, { circle: { lon: 6, lat: 44, radiusKm: 50 } }, 'places_lat_lon_index'],
  [listPlacesByDistance, { region: 'brittany' }, 'places_department_index'],
  [listPlacesByDistance, { words: ['aqueduc'], category: ['trail'] }, 'places_search_index'],
  [listPlacesByPopularity, { words: ['aqueduc'], category: ['trail'] }, 'places_search_index'],
])('filters, then sorts, in %o with %j', async (listPlaces, criteria, indexName) => {
  const [plan] = await explainStatements(() =>
    listPlaces(database, { ...criteria, near: NEAR }, RANGE),
  );
  expect(plan).toContain(indexName);
  expect(plan).not.toMatch(/Order By|Backward/);
});

it.each([
  ['a rare text', () => listPlacesByRelevance(database, { words: ['aqueduc'] }, RANGE)],
  [
    'the corrections of a typo',
    () => findBestCorrection(database, {}, { candidates: [['aqueduc'], ['aqueux']], ...RANGE }),
  ],
])('scores every match of %s in one statement', async (_, listRows) => {
  const plans = await explainStatements(listRows);
  expect(plans).toEqual([
    expect.stringMatching(/places_sample_search_index.*places_search_index/s),
  ]);
});

it('reads a broad text from the text index by band, and stops early', async () => {
  const [, ...bandPlans] = await explainStatements(() =>
    listPlacesByRelevance(database, { words: ['mou'] }, RANGE),
  );
  expect(bandPlans[0]).toMatch(/Index Cond: .*search_vector @@.*width_bucket/);
  expect(bandPlans.length).toBeLessThanOrEqual(3);
});

it('ranks the circle of a question from an index alone', async () => {
  const criteria = { circle: { ...NEAR, radiusKm: 25 } };
  const [plan] = await explainStatements(() => listPlacesInCircle(database, criteria, NEAR, RANGE));
  expect(plan).toContain('Index Only Scan using places_lat_lon_index');
});

it.each([
  ['the mix', () => listNearCandidates(database, {}, { origin: NEAR, radiusKm: 40, ...RANGE })],
  ['nearby places', () => listPlacesAround(database, { id: randomUUID(), ...NEAR }, RANGE)],
])('selects the candidates of %s from an index alone', async (_, listRows) => {
  const [plan] = await explainStatements(listRows);
  expect(plan).toMatch(/Index Only Scan using places_(lat_lon|popularity)_index/);
});

it('reads only the highest weather score when it fills the page', async () => {
  const plans = await explainStatements(() => listPlacesByWeather(database, {}, RANGE));
  expect(plans).toEqual([expect.stringContaining('Backward using places_popularity_index')]);
});

it('ranks a small radius by weather from an index alone', async () => {
  const [plan] = await explainStatements(() =>
    listVicinityByWeather(database, { near: NEAR, radiusKm: 30 }, 'weather', RANGE),
  );
  expect(plan).toContain('Index Only Scan using place_weather_position_index');
});
