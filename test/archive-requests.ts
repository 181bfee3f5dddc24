import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { getTileEntryPath } from '@vadrouille/domain/offline/archive-format';
import { listTiles } from '@vadrouille/domain/tiles/tile';
import { sql } from 'kysely';

import { readZipEntries } from './read-zip-entries';

/** Starts about 550 m north of `TRAILHEAD`. */
export const BBOX = [5.99, 45.005, 6.02, 45.02];
export const INSIDE = { lon: 6, lat: 45.01 };

export const shiftBox = (index, bbox = BBOX) => bbox.map((degrees) => degrees + index / 1e6);

/** A renderer whose tiles contain their own entry path. */
export const renderTilePaths = async ({ range }) =>
  listTiles(range).map((tile) => Buffer.from(getTileEntryPath(tile)));

export function createArchiveRequests(backend) {
  const { server, database, clock, storageDirectory } = backend;
  const archiveDirectory = path.join(storageDirectory, 'offline-archives');
  const listArchiveFiles = () => readdir(archiveDirectory).catch(() => []);
  const removeDirectory = (name) =>
    rm(path.join(storageDirectory, name), { recursive: true, force: true });
  const getArchive = async (id) => (await server.inject(`/offline/archives/${id}`)).json();
  const postArchive = (bbox = BBOX, remoteAddress = '192.0.2.1') =>
    server.inject({
      method: 'POST',
      url: '/offline/archives',
      payload: { bbox, scale: 2 },
      remoteAddress,
    });

  return {
    getArchive,
    postArchive,
    listArchiveFiles,
    removeDirectory,
    getStatusCode: async (url) => (await server.inject(url)).statusCode,
    downloadEntries: async ({ url }) => readZipEntries((await server.inject(url)).rawPayload),
    async buildArchive(bbox = BBOX) {
      const { id } = (await postArchive(bbox)).json();
      await backend.runPendingJobs();
      return getArchive(id);
    },
    async readStoredText() {
      const names = await listArchiveFiles();
      const reads = names.map((name) => readFile(path.join(archiveDirectory, name), 'utf8'));
      return (await Promise.all(reads)).join();
    },
    async resetArchives() {
      // A stopped clock gives each archive one part of tiles, however slow the machine is.
      clock.setNow(new Date());
      await sql`
        DELETE FROM offline_archive_parts; DELETE FROM offline_archives; DELETE FROM places;
        DELETE FROM rate_limits; DELETE FROM graphile_worker._private_jobs
      `.execute(database);
      await removeDirectory('offline-archives');
    },
  };
}
