import { sql } from 'kysely';

import type { AttributedTrack } from '../../geography/track-codec';
import { insertRows, mapLazily } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { SourceRecordsTable } from '../pipeline/import.tables';

export type StoredRecord = Omit<SourceRecordsTable, 'trackHash' | 'trackData'>;

/**
 * Deletes the stored records of `sourceIds`. Those from `siblingPaths` stay, since two
 * files of one directory may each describe part of one object. So do those of OSM extracts, which
 * only a new version of the extract replaces.
 */
export async function deleteSourceRecords(
  database: Database,
  sourceIds: readonly string[],
  siblingPaths: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('sourceRecords')
    .where('sourceId', '=', sql<string>`ANY(${sourceIds})`)
    .where('filePath', '<>', sql<string>`ALL(${siblingPaths})`)
    .where('filePath', 'not in', database.selectFrom('osmExtracts').select('path'))
    .execute();
}

export async function listFileSourceIds(database: Database, filePath: string): Promise<string[]> {
  const rows = await database
    .selectFrom('sourceRecords')
    .select('sourceId')
    .distinct()
    .where('filePath', '=', filePath)
    .execute();
  return rows.map(({ sourceId }) => sourceId);
}

export async function deleteFileRecords(
  database: Database,
  filePath: string,
  sourceIds: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('sourceRecords')
    .where('sourceId', '=', sql<string>`ANY(${sourceIds})`)
    .where('filePath', '=', filePath)
    .execute();
}

export async function moveFileRecords(
  database: Database,
  oldPath: string,
  newPath: string,
): Promise<void> {
  if (oldPath === newPath) return;
  await database
    .updateTable('sourceRecords')
    .set({ filePath: newPath })
    .where('filePath', '=', oldPath)
    .execute();
}

function createRow({ sourceId, filePath, position, record }: StoredRecord): SourceRecordsTable {
  const { track } = record;
  return {
    sourceId,
    filePath,
    position,
    record: track ? { ...record, track: { ...track, data: undefined } } : record,
    trackHash: track?.hash ?? null,
    trackData: track?.data ?? null,
  };
}

export async function insertSourceRecords(
  database: Database,
  records: readonly StoredRecord[],
): Promise<void> {
  await insertRows(database, 'sourceRecords', mapLazily(records, createRow));
}

export async function listSourceRecords(database: Database): Promise<StoredRecord[]> {
  const rows = await database
    .selectFrom('sourceRecords')
    .select(['sourceId', 'filePath', 'position', 'record', 'trackData'])
    .execute();
  for (const { record, trackData } of rows) {
    if (record.track && trackData) record.track.data = trackData;
  }
  return rows;
}

/** Lists the records whose id is one of `prefixes` followed by hexadecimal digits. */
export async function listRecordsByIdPrefix(
  database: Database,
  prefixes: readonly string[],
): Promise<(StoredRecord & { prefix: string })[]> {
  const { rows } = await sql<StoredRecord & { prefix: string }>`
    SELECT prefix, matches.*
    FROM unnest(${prefixes}::text[]) AS prefix, LATERAL (
      SELECT source_id, file_path, position, record FROM source_records
      WHERE source_id > prefix AND source_id < prefix || 'g'
      ORDER BY source_id
    ) AS matches
  `.execute(database);
  return rows;
}

/** Returns, by hash, the encoded tracks of `trackHashes` that have a published elevation range. */
export async function readTracksWithRange(
  database: Database,
  trackHashes: readonly string[],
): Promise<Map<string, Buffer>> {
  const attributeName: keyof AttributedTrack = 'publishedElevationRangeM';
  const { rows } = await sql<{ trackHash: string; trackData: Buffer }>`
    SELECT track_hash, track_data FROM source_records
    WHERE track_hash = ANY(${trackHashes}) AND position(${attributeName}::bytea IN track_data) > 0
  `.execute(database);
  return new Map(rows.map(({ trackHash, trackData }) => [trackHash, trackData]));
}
