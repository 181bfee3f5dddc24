import type { NotificationKind } from '@vadrouille/domain/notifications/notification';
import type { NotificationSettings } from '@vadrouille/domain/notifications/settings';

import type { Database } from '../../infrastructure/database/database';

export async function findStoredSettings(
  database: Database,
  userId: string,
): Promise<Partial<NotificationSettings>> {
  const rows = await database
    .selectFrom('notificationSettings')
    .select(['kind', 'isEnabled'])
    .where('userId', '=', userId)
    .execute();
  return Object.fromEntries(rows.map(({ kind, isEnabled }) => [kind, isEnabled]));
}

export async function saveSettings(
  database: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  const entries = Object.entries(changes) as [NotificationKind, boolean][];
  for (const [kind, isEnabled] of entries) {
    await database
      .insertInto('notificationSettings')
      .values({ userId, kind, isEnabled })
      .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet({ isEnabled }))
      .execute();
  }
}
