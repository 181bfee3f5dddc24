import { createHash } from 'node:crypto';

import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';

import type { Database } from '../../infrastructure/database/database';
import type { CleanRecord } from '../catalogue/source-record';
import { listRecordsByIdPrefix, type StoredRecord } from './source-records.repository';

/** Distances, in metres, within which a row of another file with the same local id is an edit. */
const RENAMED_ROW_MAX_DISTANCE_M = 10;
const MOVED_ROW_MAX_DISTANCE_M = 1000;

/** An id with no source prefix, such as "1", is unique only within its file. */
export function isLocalId(id: string): boolean {
  return !id.includes(':');
}

function getIdPrefix(localId: string): string {
  return `local:${localId}:`;
}

function isSameRow(left: CleanRecord, right: CleanRecord): boolean {
  const distanceM = computeDistanceM(left.track?.center ?? left, right.track?.center ?? right);
  if (left.name === right.name) return distanceM <= MOVED_ROW_MAX_DISTANCE_M;
  return left.category === right.category && distanceM <= RENAMED_ROW_MAX_DISTANCE_M;
}

/** Returns a lookup of the held records, from any file, that have one of `localIds`. */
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

/**
 * Makes the local ids of `records` globally unique, in place, so that row "1" of one file never
 * overwrites row "1" of an unrelated file. A row of a moved or renamed file keeps its held id.
 */
export async function qualifyLocalIds(
  database: Database,
  records: readonly CleanRecord[],
  filePath: string,
): Promise<void> {
  const localRecords = records.filter((record) => isLocalId(record.id));
  const getHeldRecords = await loadLocalRecords(
    database,
    localRecords.map(({ id }) => id),
  );
  const pathHash = createHash('sha256').update(filePath).digest('hex').slice(0, 12);
  for (const record of localRecords) {
    const candidates = getHeldRecords(record.id);
    const held =
      candidates.find((candidate) => candidate.filePath === filePath) ??
      candidates.find((candidate) => isSameRow(candidate.record, record));
    // The count keeps the id new when an earlier row from this path has moved to another file.
    record.id = held?.sourceId ?? `${getIdPrefix(record.id)}${pathHash}${candidates.length}`;
  }
}
