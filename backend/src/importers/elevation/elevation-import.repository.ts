import { sql } from 'kysely';

import type { AttributedTrack } from '../../geography/track-codec';
import type { Database } from '../../infrastructure/database/database';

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
