import { useQueryClient } from '@tanstack/react-query';
import type { LiveMessage } from '@vadrouille/domain/notifications/live-protocol';
import type { NotificationKind } from '@vadrouille/domain/notifications/notification';
import { useEffect } from 'react';

import { invalidateAfterWrite, type WriteKind } from '../api/invalidation';
import { useIsOnline } from '../connectivity';
import { useServices } from '../ServicesContext';
import { useSessionUser } from '../session/session';
import { startLiveConnection } from './liveConnection';
import { subscribeToLiveMessages } from './liveMessages';

/** The write that each kind of notification reports. */
const NOTIFIED_WRITE_KINDS: Record<NotificationKind, WriteKind> = {
  danger: 'danger',
  submission: 'submission',
  moderation: 'decision',
  reply: 'reply',
  challenge: 'challenge',
};

function listWriteKinds(message: LiveMessage): WriteKind[] {
  switch (message.type) {
    case 'notification':
      return ['inbox', NOTIFIED_WRITE_KINDS[message.notification.payload.kind]];
    case 'ready':
      return ['missedEvents'];
    case 'dangers_changed':
      return ['danger'];
    case 'inbox_changed':
      return ['inbox'];
    case 'heartbeat':
      return [];
  }
}

/** Keeps the live connection open while online, and invalidates queries on its events. */
export function LiveSync(): null {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const userId = useSessionUser()?.id;

  useEffect(() => (isOnline ? startLiveConnection(apiUrl) : undefined), [apiUrl, isOnline, userId]);
  useEffect(
    () =>
      subscribeToLiveMessages((message) => {
        for (const kind of listWriteKinds(message)) void invalidateAfterWrite(queryClient, kind);
      }),
    [queryClient],
  );

  return null;
}
