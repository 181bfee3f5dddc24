import type { Database } from '@vadrouille/backend/infrastructure/database/database';
import type {
  DeviceRegistration,
  PushGateway,
} from '@vadrouille/backend/infrastructure/push-gateway';
import type { NotificationPayload } from '@vadrouille/domain/notifications/notification';

/** Passes one line for each send to `print`, then delegates, so that the inbox still works. */
export class LoggingPushGateway implements PushGateway {
  constructor(
    private readonly delegate: PushGateway,
    private readonly print: (line: string) => void,
  ) {}

  register(device: DeviceRegistration): Promise<void> {
    return this.delegate.register(device);
  }

  send(userIds: string[], payload: NotificationPayload, transaction?: Database): Promise<void> {
    this.print(`Push to ${userIds.length} user(s): ${JSON.stringify(payload)}`);
    return this.delegate.send(userIds, payload, transaction);
  }
}
