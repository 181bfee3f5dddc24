import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import {
  ALERT_POSITION_MAX_AGE_MS,
  ALERT_RADIUS_M,
} from '@vadrouille/domain/notifications/alert-position';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { AlertPositionsTable } from './notifications.tables';

function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - ALERT_POSITION_MAX_AGE_MS);
}

/** Stores nothing unless the user has opted in. The row locks serialize it with an opt-out. */
export async function saveAlertPosition(
  database: Database,
  { sessionId, lon, lat, updatedAt }: Omit<AlertPositionsTable, 'userId'>,
): Promise<void> {
  await sql`
    INSERT INTO alert_positions (session_id, user_id, lon, lat, updated_at)
    SELECT id, user_id, ${lon}::float8, ${lat}::float8, ${updatedAt}::timestamptz
    FROM sessions JOIN notification_settings USING (user_id)
    WHERE id = ${sessionId} AND kind = 'danger' AND is_enabled
    FOR SHARE
    ON CONFLICT (session_id) DO UPDATE
      SET lon = excluded.lon, lat = excluded.lat, updated_at = excluded.updated_at
  `.execute(database);
}

export async function listNearbyUserIds(
  database: Database,
  { lon, lat }: Coordinates,
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    SELECT DISTINCT user_id FROM alert_positions
    WHERE updated_at > ${getExpiryCutoff(now)} AND ST_DWithin(
      ST_Point(lon, lat)::geography, ST_Point(${lon}, ${lat})::geography, ${ALERT_RADIUS_M}, false
    )
  `.execute(database);
  return rows.map(({ userId }) => userId);
}

export async function deleteUserPositions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('alertPositions').where('userId', '=', userId).execute();
}

export async function deleteExpiredPositions(database: Database, now: Date): Promise<void> {
  const cutoff = getExpiryCutoff(now);
  await database.deleteFrom('alertPositions').where('updatedAt', '<=', cutoff).execute();
}
