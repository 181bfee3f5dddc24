import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import {
  type InboxNotification,
  type NotificationKind,
  type ReadInput,
  UNREAD_SUMMARY_MAX_COUNT,
  type UnreadSummary,
} from '@vadrouille/domain/notifications/notification';

import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import { publishToUsers } from './live-events.repository';
import {
  countUnreadRows,
  deleteSubjectRows,
  listNotificationRows,
  markRowsRead,
  type NotificationRow,
} from './notifications.repository';

function convertRow({ id, payload, isRead, createdAt }: NotificationRow): InboxNotification {
  return { id, payload, isRead, createdAt: createdAt.toISOString() };
}

export async function listNotifications(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<InboxNotification>> {
  const rows = await listNotificationRows(database, { userId }, getCreationRange(query));
  return createPage(rows, { ...query, getKey: getCreationKey, convertRow });
}

export async function getUnreadSummary(database: Database, userId: string): Promise<UnreadSummary> {
  const rowCount = UNREAD_SUMMARY_MAX_COUNT;
  const rows = await listNotificationRows(database, { userId, isRead: false }, { rowCount });
  const unreadCount =
    rows.length < rowCount ? rows.length : await countUnreadRows(database, userId);
  return { unreadCount, items: rows.map(convertRow) };
}

export async function markNotificationsRead(
  database: Database,
  userId: string,
  input: ReadInput,
): Promise<void> {
  if (await markRowsRead(database, userId, input)) {
    await publishToUsers(database, [userId], { type: 'inbox_changed' });
  }
}

/** Removes the notifications of a resolved, rejected or deleted subject from every inbox. */
export async function withdrawNotifications(
  transaction: Database,
  kind: NotificationKind,
  subjectId: string,
): Promise<void> {
  const userIds = await deleteSubjectRows(transaction, { kind, subjectId });
  await publishToUsers(transaction, userIds, { type: 'inbox_changed' });
}
