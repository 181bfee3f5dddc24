import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { NotificationPayload } from '@vadrouille/domain/notifications/notification';

import type { Database } from './database/database';

/** A device is identified by its session, so signing out unregisters it. */
export interface DeviceRegistration {
  sessionId: string;
  position: Coordinates;
}

export interface PushGateway {
  /** Registers a device for danger alerts. Has no effect unless its user has opted in. */
  register(device: DeviceRegistration): Promise<void>;
  /**
   * Notifies each user whose settings allow `payload.kind`, once per `payload.subjectId`. With
   * `transaction`, the notification is delivered if and only if that transaction commits.
   */
  send(userIds: string[], payload: NotificationPayload, transaction?: Database): Promise<void>;
}
