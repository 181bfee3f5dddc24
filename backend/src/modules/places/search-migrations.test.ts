import { randomUUID } from 'node:crypto';

import { Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '../../../../test/temporary-database';
import { migrateDatabase } from '../../infrastructure/database/migrate';
import { MIGRATIONS } from '../../infrastructure/database/migrations/migration-list';
import { countPublishedPlaces } from './places.repository';
import { buildPlaceSearchVector } from './search-index.repository';

test('migrating from 0019 derives the lexemes, the count and the copied columns', async () => {
  const { database, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  await sql`CREATE EXTENSION IF NOT EXISTS postgis`.execute(database);
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db: database, provider }).migrateTo('0019-scale');

  const position = { lon: 6.5, lat: 45.25 };
  const place = { name: 'Châteauneuf des 3 Monts', commune: 'St-Malo', category: 'trail' };
  const expectedVector = buildPlaceSearchVector({ ...place, ...position });
  const searchVector = expectedVector.replaceAll(/ [@^]\w+/g, '');
  const id = randomUUID();
  const values = { ...place, ...position, searchVector, source: 'catalogue' };
  await database
    .insertInto('places')
    .values([
      { ...values, id, status: 'published' },
      { ...values, id: randomUUID(), status: 'pending' },
    ])
    .execute();
  await database
    .insertInto('towns')
    .values({ id: 1, name: place.name, population: 1, ...position, searchVector })
    .execute();
  const { rows: weatherRows } = await sql`
    INSERT INTO place_weather VALUES (${id}, 1, 2, 3, '{4}', '{5}', '{6}', '{7}', '{8}') RETURNING *
  `.execute(database);

  await migrateDatabase(database);

  const { rows: vectors } = await sql`
    SELECT ts_delete(search_vector, '@alps') FROM places UNION SELECT search_vector FROM towns
    UNION SELECT ${expectedVector}::tsvector`.execute(database);
  expect(expectedVector).toMatch(/ \^cha /);
  expect(vectors).toHaveLength(1);
  expect(await countPublishedPlaces(database)).toBe(1);
  const { bestMonths: suitableMonths, ...weatherRow } = weatherRows[0];
  expect(await database.selectFrom('placeWeather').selectAll().execute()).toEqual([
    { ...weatherRow, suitableMonths, placeCategory: 'trail', placeLon: 6.5, placeLat: 45.25 },
  ]);
});
