import { hash } from 'node:crypto';

import { MAX_REGION_BYTES } from '@vadrouille/domain/offline/limits';
import { countRegionTiles } from '@vadrouille/domain/offline/region-tiles';
import { sum } from 'd3-array';
import type { Updateable } from 'kysely';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { readDataVersion, readRegionContent } from './archive-cache.service';
import {
  countContentEntries,
  generateContentEntries,
  generateTileEntries,
} from './archive-entries';
import { getPartKey } from './archive-files.service';
import { listParts, readCentralHeaders } from './archive-parts.repository';
import { updateArchive } from './archives.repository';
import { acquireTileSource, releaseTileSource } from './build-tile-sources';
import type { ArchiveRow, OfflineArchivePartsTable, OfflineArchivesTable } from './offline.tables';
import { readContentHash } from './region-places.repository';
import { storeZipPart, type ZipEntry, type ZipPartOptions } from './store-zip';

/** A part ends with the first metatile after this time. It is below the shutdown timeout. */
export const TILE_PART_DURATION_MS = 4000;

const PROGRESS_INTERVAL_MS = 500;

/** The progress of a build whose tiles are all written. */
const TILE_PROGRESS_SHARE = 0.95;

/** The row of an archive whose `fileId` names the part to write. */
export type BuildAttempt = ArchiveRow & { fileId: string };

/** The columns to set when the part is committed. */
export interface WrittenPart {
  part: Updateable<OfflineArchivePartsTable>;
  archive: Updateable<OfflineArchivesTable>;
}

async function* trackProgress(
  { database }: ServerDependencies,
  { id, fileId }: BuildAttempt,
  entries: AsyncIterable<ZipEntry>,
  computeProgress: (writtenCount: number) => number,
): AsyncGenerator<ZipEntry> {
  let writtenCount = 0;
  let reportedAtMs = -Infinity;
  for await (const entry of entries) {
    yield entry;
    writtenCount++;
    if (performance.now() - reportedAtMs < PROGRESS_INTERVAL_MS) continue;
    await updateArchive(database, { id, fileId }, { progress: computeProgress(writtenCount) });
    reportedAtMs = performance.now();
  }
}

async function writeTilePart(
  dependencies: ServerDependencies,
  attempt: BuildAttempt,
  options: ZipPartOptions,
  startIndex: number,
): Promise<WrittenPart> {
  const { objectStorage, clock } = dependencies;
  const { startOffset } = options;
  const tileCount = countRegionTiles(attempt.bbox);
  const deadlineMs = clock.getNow().getTime() + TILE_PART_DURATION_MS;
  const shouldStop = (): boolean => clock.getNow().getTime() >= deadlineMs;
  const tileSource = acquireTileSource(dependencies);
  let hasRemainingTiles = false;
  try {
    const mapVersion = attempt.mapVersion ?? (await tileSource.getVersion());
    const entries = trackProgress(
      dependencies,
      attempt,
      generateTileEntries(tileSource, attempt, { startIndex, shouldStop }),
      (writtenCount) => (TILE_PROGRESS_SHARE * (startIndex + writtenCount)) / tileCount,
    );
    const { entryCount, ...part } = await storeZipPart(objectStorage, entries, options);
    hasRemainingTiles = startIndex + entryCount < tileCount;
    return {
      part: { ...part, startOffset, tileCount: entryCount },
      archive: { mapVersion, sizeBytes: startOffset + part.sizeBytes },
    };
  } finally {
    if (hasRemainingTiles) releaseTileSource(dependencies, tileSource);
    else await tileSource.close();
  }
}

async function writeContentPart(
  dependencies: ServerDependencies,
  attempt: BuildAttempt,
  options: ZipPartOptions,
): Promise<WrittenPart> {
  const { database, objectStorage, clock } = dependencies;
  const { id, bbox, scale, mapVersion } = attempt;
  const { startOffset } = options;
  const createdAt = clock.getNow();
  const { places, dangers } = await readRegionContent(dependencies, bbox);
  const placeIds = places.map((place) => place.id);
  const photoIds = places.flatMap(({ coverPhotoId }) => coverPhotoId ?? []);
  const archivedIds = { placeIds, photoIds, dangerIds: dangers.map((danger) => danger.id) };
  // Both hashes precede the content, so a change during the build invalidates the archive.
  const contentHash = await readContentHash(database, archivedIds);
  const dataVersion = await readDataVersion(dependencies, mapVersion ?? '', { places, dangers });

  const content = { bbox, scale, places, dangerIds: archivedIds.dangerIds, createdAt };
  const entryCount = countContentEntries(content);
  const entries = trackProgress(
    dependencies,
    attempt,
    generateContentEntries(dependencies, content),
    (writtenCount) => TILE_PROGRESS_SHARE + ((1 - TILE_PROGRESS_SHARE) * writtenCount) / entryCount,
  );
  const centralHeaders = await readCentralHeaders(database, id);
  const { sizeBytes } = await storeZipPart(objectStorage, entries, {
    ...options,
    precedingEntries: { centralHeaders, entryCount: countRegionTiles(bbox) },
  });
  return {
    part: { startOffset, sizeBytes },
    archive: {
      ...archivedIds,
      status: 'ready',
      clientHash: null,
      sizeBytes: startOffset + sizeBytes,
      tileBytes: startOffset,
      // The headers contain the name, offset, size and checksum of every tile.
      tileHash: hash('sha256', centralHeaders, 'base64url'),
      contentHash,
      dataVersion,
    },
  };
}

/** Stores the next tiles of an archive, or the rest of its file once it has them all. */
export async function writeNextPart(
  dependencies: ServerDependencies,
  attempt: BuildAttempt,
): Promise<WrittenPart> {
  const parts = await listParts(dependencies.database, attempt.id);
  const writtenTileCount = sum(parts, ({ tileCount }) => tileCount);
  const options = {
    key: getPartKey(attempt.fileId),
    startOffset: sum(parts, ({ sizeBytes }) => sizeBytes),
    maxBytes: MAX_REGION_BYTES,
  };
  return writtenTileCount < countRegionTiles(attempt.bbox)
    ? writeTilePart(dependencies, attempt, options, writtenTileCount)
    : writeContentPart(dependencies, attempt, options);
}
