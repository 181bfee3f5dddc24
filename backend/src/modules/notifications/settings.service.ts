import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type NotificationSettings,
} from '@vadrouille/domain/notifications/settings';

import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { deleteUserPositions } from './alert-positions.repository';
import { findStoredSettings, saveSettings } from './settings.repository';

export async function getSettings(
  database: Database,
  userId: string,
): Promise<NotificationSettings> {
  return { ...DEFAULT_NOTIFICATION_SETTINGS, ...(await findStoredSettings(database, userId)) };
}

/** Opting out of danger alerts also deletes the user's positions. */
export function updateSettings(
  database: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return runTransaction(database, async (transaction) => {
    await saveSettings(transaction, userId, changes);
    if (changes.danger === false) await deleteUserPositions(transaction, userId);
    return getSettings(transaction, userId);
  });
}
