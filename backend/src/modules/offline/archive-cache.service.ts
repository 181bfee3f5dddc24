import { hash } from 'node:crypto';

import type { Danger } from '@vadrouille/domain/dangers/danger';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { ARCHIVE_FORMAT_VERSION } from '@vadrouille/domain/offline/archive-format';
import { BUILD_IDLE_TIMEOUT_MS } from '@vadrouille/domain/offline/limits';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';

import type { Clock } from '../../infrastructure/clock';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listIssueTimes } from '../bulletins/bulletins.service';
import { readDangerIndex } from '../dangers/dangers.service';
import { listStoredRuns } from '../forecast/forecast.service';
import { deleteDiscardedParts, deleteOrphanedParts } from './archive-files.service';
import { updateParts } from './archive-parts.repository';
import {
  deleteArchiveRow,
  deleteEvictableArchiveRows,
  listReadyArchives,
  updateArchive,
} from './archives.repository';
import type { ArchiveRow } from './offline.tables';
import { listRegionPlaces, readContentHash, type RegionPlaceRow } from './region-places.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'objectStorage' | 'clock'>;

interface RegionContent {
  places: RegionPlaceRow[];
  dangers: Danger[];
}

const CACHE_MAX_BYTES = 10_000_000_000;
const CACHE_IDLE_TIMEOUT_MS = 24 * HOUR_MS;

/** A build whose `usedAt` is before the returned time has no polling client. */
export function getBuildIdleCutoff(clock: Clock): Date {
  return new Date(clock.getNow().getTime() - BUILD_IDLE_TIMEOUT_MS);
}

export async function readRegionContent(
  dependencies: ServerDependencies,
  bbox: BoundingBox,
): Promise<RegionContent> {
  const places = await listRegionPlaces(dependencies.database, bbox);
  const placeIds = places.map(({ id }) => id);
  const { dangers } = await readDangerIndex(dependencies, placeIds, bbox);
  return { places, dangers };
}

/** Returns a hash of the inputs of a build: the map, the region's content, weather and bulletins. */
export async function readDataVersion(
  { database, clock }: Dependencies,
  mapVersion: string,
  content: RegionContent,
): Promise<string> {
  const weatherVersion = [getParisDate(clock.getNow()), await listStoredRuns(database)];
  const bulletinVersion = await listIssueTimes(database);
  const inputs = [ARCHIVE_FORMAT_VERSION, mapVersion, content, weatherVersion, bulletinVersion];
  return hash('sha256', JSON.stringify(inputs), 'base64url');
}

export async function deleteArchive(dependencies: Dependencies, id: string): Promise<void> {
  await deleteArchiveRow(dependencies.database, id);
  await deleteDiscardedParts(dependencies);
}

export async function evictArchives(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const minUsedAt = new Date(clock.getNow().getTime() - CACHE_IDLE_TIMEOUT_MS);
  await deleteEvictableArchiveRows(database, { minUsedAt, maxBytes: CACHE_MAX_BYTES });
  await deleteDiscardedParts(dependencies);
}

/** Reduces a ready archive to its tiles if it contains non-public content, and returns true. */
export async function purgeWithdrawnContent(
  dependencies: Dependencies,
  row: ArchiveRow,
): Promise<boolean> {
  const { database } = dependencies;
  const { id, status, fileId, tileBytes, contentHash } = row;
  if (status !== 'ready' || !fileId) return false;
  if ((await readContentHash(database, row)) === contentHash) return false;
  await runTransaction(database, async (transaction) => {
    await updateArchive(
      transaction,
      { id },
      { status: 'paused', fileId: null, dataVersion: null, sizeBytes: tileBytes },
    );
    await updateParts(transaction, { fileId }, { archiveId: null });
  });
  await deleteDiscardedParts(dependencies);
  return true;
}

export async function purgeArchives(dependencies: Dependencies): Promise<void> {
  for (const row of await listReadyArchives(dependencies.database)) {
    await purgeWithdrawnContent(dependencies, row);
  }
  await evictArchives(dependencies);
  await deleteOrphanedParts(dependencies);
}
