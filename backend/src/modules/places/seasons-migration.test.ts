import { randomUUID } from 'node:crypto';

import { Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '../../../../test/temporary-database';
import { migrateDatabase } from '../../infrastructure/database/migrate';
import { MIGRATIONS } from '../../infrastructure/database/migrations/migration-list';
import { migrateJobQueue } from '../../infrastructure/jobs/job-queue';
import { JOBS } from '../../job-list';
import { refreshDerivedColumnsJob } from './places.jobs';

test('migrating from 0023 recomputes months, beach elevations and market seasons', async () => {
  const { database, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  await sql`CREATE EXTENSION IF NOT EXISTS postgis`.execute(database);
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db: database, provider }).migrateTo('0023-covering-indexes');
  await migrateJobQueue(database);
  const rows = [
    ['Grande Casse', 'natural_site', 45.405, 6.828, { elevationM: 3855 }],
    ['Marché de Noël', 'market', 48.58, 7.75, { marketWeekdays: [6] }],
    ['Plage de Nonza', 'beach', 42.7914, 9.3452, { elevationM: 538, isElevationEstimated: true }],
  ].map(([name, category, lat, lon, columns]) => {
    const defaults = { id: randomUUID(), status: 'published', source: 'catalogue' };
    return { ...defaults, name, category, lat, lon, ...columns };
  });
  await database.insertInto('places').values(rows).execute();
  await sql`
    INSERT INTO place_weather
    SELECT id, popularity, 0, -1, '{}', '{}', '{1,2,3}', '{}', '{}', category, lat, lon FROM places
  `.execute(database);

  await migrateDatabase(database);
  const queuedJobs = await sql`SELECT task_identifier FROM graphile_worker.jobs`.execute(database);
  await refreshDerivedColumnsJob.run({ database }, {}, 1);

  expect(queuedJobs.rows).toContainEqual({ taskIdentifier: refreshDerivedColumnsJob.name });
  expect(JOBS).toContain(refreshDerivedColumnsJob);
  const query = database.selectFrom('places').innerJoin('placeWeather', 'placeId', 'id');
  expect(await query.selectAll().orderBy('name').execute()).toMatchObject([
    { suitableMonths: expect.arrayContaining([7, 8]) },
    { marketSchedule: { season: 'christmas' } },
    { elevationM: 0, isElevationEstimated: false },
  ]);
});
