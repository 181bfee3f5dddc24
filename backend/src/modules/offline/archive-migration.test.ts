import { randomUUID } from 'node:crypto';

import { Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '../../../../test/temporary-database';
import { migrateDatabase } from '../../infrastructure/database/migrate';
import { MIGRATIONS } from '../../infrastructure/database/migrations/migration-list';
import { listPartFileIds, listParts } from './archive-parts.repository';
import { updateArchive } from './archives.repository';

test('migrating from 0023 keeps a ready archive, and tracks the file of a running build', async () => {
  const { database, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  await sql`CREATE EXTENSION IF NOT EXISTS postgis`.execute(database);
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db: database, provider }).migrateTo('0023-covering-indexes');
  const [ready, building, queued] = ['ready', 'building', 'queued'].map((status) => ({
    id: randomUUID(),
    bbox: [6, 45, 6.1, 45.1],
    scale: 2,
    status,
    fileId: status === 'queued' ? null : randomUUID(),
    sizeBytes: status === 'ready' ? 500 : 0,
    usedAt: new Date(),
  }));
  await database.insertInto('offlineArchives').values([ready, building, queued]).execute();

  await migrateDatabase(database);

  expect(await listParts(database, ready.id)).toMatchObject([
    { fileId: ready.fileId, startOffset: 0, sizeBytes: 500 },
  ]);
  expect(await listParts(database, building.id)).toEqual([]);
  expect(new Set(await listPartFileIds(database))).toEqual(
    new Set([ready.fileId, building.fileId]),
  );
  expect(await updateArchive(database, { id: queued.id }, { status: 'paused' })).toMatchObject({
    status: 'paused',
  });
});
