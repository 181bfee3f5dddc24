import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import type { InboxNotification } from '@vadrouille/domain/notifications/notification';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { AppState } from 'react-native';
import { z } from 'zod';

import { getLocale } from '@/i18n/getLocale';
import { createApiClient } from '@/services/api/apiClient';
import { createSerialQueue } from '@/services/createSerialQueue';
import {
  getNotificationPermission,
  showSystemNotification,
} from '@/services/notifications/systemNotifications';
import { getSession, restoreSession } from '@/services/session/session';
import {
  createPersistedStore,
  hydratePersistedStores,
} from '@/services/storage/createPersistedStore';

import { describeChannel, describeNotification } from './describeNotification';

/** An older notification stays in the inbox, but no longer interrupts the user. */
const PRESENTATION_MAX_AGE_MS = 24 * HOUR_MS;
const PRESENTED_MAX_COUNT = 200;

const presentedIdsStore = createPersistedStore({
  name: 'presentedNotifications',
  version: 1,
  schema: z.array(z.string()),
  initialState: [],
});

const enqueueOperation = createSerialQueue();

/** Returns false for an old notification, and for the alert of a danger that has expired. */
export function isPresentable({ createdAt, payload }: InboxNotification, nowMs: number): boolean {
  const expiresAt = payload.kind === 'danger' && payload.expiresAt;
  if (expiresAt && Date.parse(expiresAt) <= nowMs) return false;
  return nowMs - Date.parse(createdAt) < PRESENTATION_MAX_AGE_MS;
}

/** Shows each item once as a system notification, unless the open app is already showing it. */
export function presentNotifications(userId: string, items: InboxNotification[]): Promise<void> {
  return enqueueOperation(async () => {
    const locale = getLocale();
    const presentableItems = items.filter((item) => isPresentable(item, Date.now()));
    for (const { id, payload } of presentableItems.reverse()) {
      if (presentedIdsStore.getState().includes(id)) continue;
      if (AppState.currentState !== 'active') {
        const permission = await getNotificationPermission();
        if (permission !== 'granted' || getSession()?.user.id !== userId) return;
        const channel = describeChannel(payload.kind, locale);
        await showSystemNotification({ id, channel, ...describeNotification(payload, locale) });
      }
      presentedIdsStore.update((ids) => [...ids, id].slice(-PRESENTED_MAX_COUNT));
    }
  });
}

/** The background task. It also runs when no component is mounted. */
export async function presentMissedNotifications(apiUrl: string): Promise<void> {
  if (!getSession()) await Promise.all([hydratePersistedStores(), restoreSession()]);
  const userId = getSession()?.user.id;
  if (userId === undefined || (await getNotificationPermission()) !== 'granted') return;
  const { items } = await createApiClient(apiUrl).sendRequest(ACCOUNT_ENDPOINTS.getUnreadSummary, {
    userId,
  });
  await presentNotifications(userId, items);
  // Waits for the save, since the system may suspend the app as soon as the task resolves.
  await presentedIdsStore.hydrate();
}
