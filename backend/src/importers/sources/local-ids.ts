import { hash } from 'node:crypto';
import { basename } from 'node:path';

import { groupBy } from '@vadrouille/domain/collections/group-by';
import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';

import type { Database } from '../../infrastructure/database/database';
import type { CleanRecord } from '../catalogue/source-record';
import type { DataFile } from '../pipeline/data-directory';
import { listRecordsByIdPrefix, type StoredRecord } from './source-records.repository';

/** Distances, in metres, within which two rows of the same id describe one place. */
const RENAMED_ROW_MAX_DISTANCE_M = 10;
const MOVED_ROW_MAX_DISTANCE_M = 1000;

/** An id with no source prefix, such as "1", is unique only within its file. */
export function isLocalId(id: string): boolean {
  return !id.includes(':');
}

function getIdPrefix(localId: string): string {
  return `local:${localId}:`;
}

/** Returns a stored id as its file writes it. */
export function getUnqualifiedId(sourceId: string): string {
  return /^local:([^:]+):/.exec(sourceId)?.[1] ?? sourceId;
}

/** Tests whether two records of the same id can describe one place. */
export function isSameRow(left: CleanRecord, right: CleanRecord): boolean {
  const distanceM = computeDistanceM(left.track?.center ?? left, right.track?.center ?? right);
  if (left.name === right.name) return distanceM <= MOVED_ROW_MAX_DISTANCE_M;
  return left.category === right.category && distanceM <= RENAMED_ROW_MAX_DISTANCE_M;
}

/** Returns a lookup of the stored records, from any file, that have one of `localIds`. */
export async function loadLocalRecords(
  database: Database,
  localIds: readonly string[],
): Promise<(localId: string) => StoredRecord[]> {
  const recordsByPrefix = new Map(localIds.map((id) => [getIdPrefix(id), [] as StoredRecord[]]));
  for (const record of await listRecordsByIdPrefix(database, [...recordsByPrefix.keys()])) {
    recordsByPrefix.get(record.prefix)?.push(record);
  }
  return (localId) => recordsByPrefix.get(getIdPrefix(localId)) ?? [];
}

/** Lists the paths of the imported files that have at least half of `records`. */
function listMatchingPaths(
  records: readonly CleanRecord[],
  getStoredRecords: (localId: string) => StoredRecord[],
): string[] {
  const matches = records.flatMap((record) =>
    getStoredRecords(record.id).filter((storedRecord) => isSameRow(storedRecord.record, record)),
  );
  return [...groupBy(matches, ({ filePath }) => filePath)]
    .filter(([, fileMatches]) => fileMatches.length * 2 >= records.length)
    .map(([filePath]) => filePath);
}

/**
 * Makes the local ids of `records` globally unique, in place, so that row "1" of one file never
 * overwrites row "1" of an unrelated file. A row of a moved or renamed file keeps its stored id.
 */
export async function qualifyLocalIds(
  database: Database,
  records: readonly CleanRecord[],
  { path, relativePath }: DataFile,
): Promise<void> {
  const localRecords = records.filter((record) => isLocalId(record.id));
  const getStoredRecords = await loadLocalRecords(
    database,
    localRecords.map(({ id }) => id),
  );
  const formerPaths = listMatchingPaths(localRecords, getStoredRecords).filter(
    (storedPath) => basename(storedPath) === basename(path),
  );
  const pathHash = hash('sha256', relativePath).slice(0, 12);
  for (const record of localRecords) {
    const candidates = getStoredRecords(record.id);
    const storedRecord =
      candidates.find((candidate) => candidate.filePath === path) ??
      candidates.find((candidate) => isSameRow(candidate.record, record)) ??
      candidates.find((candidate) => formerPaths.includes(candidate.filePath));
    // The count distinguishes unrelated rows of the same relative path in two data directories.
    record.id =
      storedRecord?.sourceId ?? `${getIdPrefix(record.id)}${pathHash}${candidates.length}`;
  }
}
