import type {
  NotificationKind,
  NotificationPayload,
  ReadInput,
} from '@vadrouille/domain/notifications/notification';
import { DEFAULT_NOTIFICATION_SETTINGS } from '@vadrouille/domain/notifications/settings';
import { type Selectable, sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { NotificationsTable } from './notifications.tables';

export type NotificationRow = Selectable<NotificationsTable>;

interface Subject {
  kind: NotificationKind;
  subjectId: string;
}

/** Returns the users who got a row: those who exist, allow the kind and had none for the subject. */
export async function insertNotifications(
  database: Database,
  userIds: string[],
  { id, payload, createdAt }: Pick<NotificationRow, 'id' | 'payload' | 'createdAt'>,
): Promise<string[]> {
  const { kind, subjectId } = payload;
  // The row lock skips a concurrently deleted user, who would otherwise violate the foreign key.
  const { rows } = await sql<{ userId: string }>`
    INSERT INTO notifications (user_id, id, kind, subject_id, payload, created_at)
    SELECT users.id, ${id}::uuid, ${kind}::text, ${subjectId}::uuid,
      ${JSON.stringify(payload)}::jsonb, ${createdAt}::timestamptz
    FROM users LEFT JOIN notification_settings ON user_id = users.id AND kind = ${kind}
    WHERE users.id = ANY(${userIds}::uuid[])
      AND coalesce(is_enabled, ${DEFAULT_NOTIFICATION_SETTINGS[kind]})
    FOR KEY SHARE OF users
    ON CONFLICT DO NOTHING
    RETURNING user_id
  `.execute(database);
  return rows.map(({ userId }) => userId);
}

/** Lists the rows that match `filter`, newest first. */
export function listNotificationRows(
  database: Database,
  filter: { userId: string; isRead?: boolean },
  range: CreationRange,
): Promise<NotificationRow[]> {
  const selection = database
    .selectFrom('notifications')
    .selectAll()
    .where((builder) => builder.and(filter));
  return applyCreationRange(selection, ['createdAt', 'id'], range).execute();
}

export async function countUnreadRows(database: Database, userId: string): Promise<number> {
  const { count } = await database
    .selectFrom('notifications')
    .select(database.fn.countAll<number>().as('count'))
    .where((builder) => builder.and({ userId, isRead: false }))
    .executeTakeFirstOrThrow();
  return count;
}

/** Returns whether any row changed. */
export async function markRowsRead(
  database: Database,
  userId: string,
  input: ReadInput,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where((builder) => builder.and({ userId, isRead: false }))
    .where((builder) =>
      'id' in input
        ? builder('id', '=', input.id)
        : builder('createdAt', '<=', new Date(input.createdUntil)),
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Merges `changes` into the payloads of `subject`, and returns the users who have one. */
export async function updateSubjectRows(
  database: Database,
  subject: Subject,
  changes: Partial<NotificationPayload>,
): Promise<string[]> {
  const rows = await database
    .updateTable('notifications')
    .set({ payload: sql`payload || ${JSON.stringify(changes)}::jsonb` })
    .where((builder) => builder.and(subject))
    .returning('userId')
    .execute();
  return rows.map(({ userId }) => userId);
}

/** Returns the users whose row was deleted. */
export async function deleteSubjectRows(database: Database, subject: Subject): Promise<string[]> {
  const rows = await database
    .deleteFrom('notifications')
    .where((builder) => builder.and(subject))
    .returning('userId')
    .execute();
  return rows.map(({ userId }) => userId);
}

export async function listSubjectIds(
  database: Database,
  filter: { kind: NotificationKind; userId?: string },
): Promise<string[]> {
  const rows = await database
    .selectFrom('notifications')
    .select('subjectId')
    .distinct()
    .where((builder) => builder.and(filter))
    .execute();
  return rows.map(({ subjectId }) => subjectId);
}

/** A danger alert stays for as long as its danger, since its row prevents a second alert. */
export async function deleteOldNotifications(database: Database, cutoff: Date): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where('createdAt', '<=', cutoff)
    .where('kind', '!=', 'danger')
    .execute();
}
