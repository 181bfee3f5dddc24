import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';

/** The transactions that a reader has seen. Valid for the 7 days that `place_changes` keeps. */
export interface ChangeCursor {
  /** A `pg_snapshot`. Unlike a sequence number, it allows for commits in any order. */
  snapshot: string;
  /** Changes with a restart, a failover or a restore, after which snapshots are not comparable. */
  logIdentity: string;
}

export interface PlaceChanges {
  /** The old and new positions of the changed places, without those of a bulk write. */
  positions: Coordinates[];
  /** False when places at other positions may have changed too, as in an import. */
  isComplete: boolean;
  cursor: ChangeCursor;
}

const CURSOR_COLUMNS = sql`
  pg_current_snapshot()::text AS snapshot,
  concat(pg_postmaster_start_time(), ' ', 'place_changes'::regclass::oid) AS log_identity`;

export async function readChangeCursor(database: Database): Promise<ChangeCursor> {
  return (await sql<ChangeCursor>`SELECT ${CURSOR_COLUMNS}`.execute(database)).rows[0]!;
}

/** Reads the writes that were committed since `cursor`. */
export async function readPlaceChanges(
  database: Database,
  cursor: ChangeCursor,
  { includesWeather }: { includesWeather: boolean },
): Promise<PlaceChanges> {
  const snapshot = sql`(SELECT ${cursor.snapshot}::pg_snapshot)`;
  // A row restored from another server can have the id of a future or running transaction.
  const selection = sql<ChangeCursor & { positions: (Coordinates | null)[] | null }>`
    SELECT ${CURSOR_COLUMNS},
      json_agg(CASE WHEN NOT is_bulk THEN json_build_object('lon', lon, 'lat', lat) END) AS positions
    FROM (
      SELECT lon, lat, bool_or(lon IS NULL) OVER (PARTITION BY transaction_id, table_name) AS is_bulk
      FROM place_changes
      WHERE transaction_id >= pg_snapshot_xmin(${snapshot})
        AND transaction_id < pg_snapshot_xmax(pg_current_snapshot())
        AND pg_visible_in_snapshot(transaction_id, pg_current_snapshot())
        AND NOT pg_visible_in_snapshot(transaction_id, ${snapshot})
        AND ${includesWeather ? sql`TRUE` : sql`table_name = 'places'`}
    ) AS changes
    WHERE lon IS NULL OR NOT is_bulk`;
  const { positions, ...nextCursor } = (await prepareStatement(selection).execute(database))
    .rows[0]!;
  return {
    positions: positions?.filter((position) => position !== null) ?? [],
    isComplete: nextCursor.logIdentity === cursor.logIdentity && !positions?.includes(null),
    cursor: nextCursor,
  };
}
