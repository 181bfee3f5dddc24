import { hash } from 'node:crypto';

import { ARCHIVE_FORMAT_VERSION } from '@vadrouille/domain/offline/archive-format';
import { BUILD_IDLE_TIMEOUT_MS } from '@vadrouille/domain/offline/limits';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';

import type { Clock } from '../../infrastructure/clock';
import type { ServerDependencies } from '../../server-dependencies';
import { listHeldRuns } from '../forecast/forecast.repository';
import { deleteArchiveRow, listEvictableArchives } from './archives.repository';
import type { ArchiveRow } from './offline.tables';
import type { RegionPlaceRow } from './region-places.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'objectStorage' | 'clock'>;

const CACHE_MAX_BYTES = 10_000_000_000;
const CACHE_IDLE_TIMEOUT_MS = 24 * HOUR_MS;

export function getArchiveKey(fileId: string): string {
  return `offline-archives/${fileId}.zip`;
}

/** A build whose `usedAt` is before the returned time has no client left. */
export function getBuildIdleCutoff(clock: Clock): Date {
  return new Date(clock.getNow().getTime() - BUILD_IDLE_TIMEOUT_MS);
}

function computeHash(value: unknown): string {
  return hash('sha256', JSON.stringify(value), 'base64url');
}

export function computeContentHash(places: readonly RegionPlaceRow[]): string {
  return computeHash(places.map(({ contentHash }) => contentHash).sort());
}

/** Returns a hash of the inputs of a build: the map, the places and the weather. */
export async function readDataVersion(
  { database, clock }: Dependencies,
  mapVersion: string,
  places: readonly RegionPlaceRow[],
): Promise<string> {
  const weatherVersion = [getParisDate(clock.getNow()), await listHeldRuns(database)];
  return computeHash([ARCHIVE_FORMAT_VERSION, mapVersion, places, weatherVersion]);
}

/** Deletes the row last, so that a later eviction retries after a failure of the storage. */
export async function deleteArchive(
  { database, objectStorage }: Dependencies,
  { id, fileId }: Pick<ArchiveRow, 'id' | 'fileId'>,
): Promise<void> {
  if (fileId) await objectStorage.deleteObject(getArchiveKey(fileId));
  await deleteArchiveRow(database, id);
}

export async function evictArchives(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const minUsedAt = new Date(clock.getNow().getTime() - CACHE_IDLE_TIMEOUT_MS);
  const rows = await listEvictableArchives(database, { minUsedAt, maxBytes: CACHE_MAX_BYTES });
  for (const row of rows) await deleteArchive(dependencies, row);
}
