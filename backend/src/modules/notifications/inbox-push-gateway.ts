import { roundPosition } from '@vadrouille/domain/geo/round-position';
import {
  type NotificationPayload,
  notificationPayloadSchema,
} from '@vadrouille/domain/notifications/notification';
import { v7 as createOrderedUuid } from 'uuid';

import type { Clock } from '../../infrastructure/clock';
import type { Database } from '../../infrastructure/database/database';
import type { DeviceRegistration, PushGateway } from '../../infrastructure/push-gateway';
import { saveAlertPosition } from './alert-positions.repository';
import { publishToUsers } from './live-events.repository';
import { insertNotifications } from './notifications.repository';

/** Delivers without a push vendor: it writes inbox rows and publishes to the live connections. */
export class InboxPushGateway implements PushGateway {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  register({ sessionId, position }: DeviceRegistration): Promise<void> {
    return saveAlertPosition(this.database, {
      sessionId,
      ...roundPosition(position),
      updatedAt: this.clock.getNow(),
    });
  }

  async send(userIds: string[], input: NotificationPayload, transaction?: Database): Promise<void> {
    if (userIds.length === 0) return;
    const database = transaction ?? this.database;
    const payload = notificationPayloadSchema.parse(input);
    const row = { id: createOrderedUuid(), payload, createdAt: this.clock.getNow() };
    const recipientIds = await insertNotifications(database, userIds, row);
    const notification = { ...row, isRead: false, createdAt: row.createdAt.toISOString() };
    await publishToUsers(database, recipientIds, { type: 'notification', notification });
  }
}
