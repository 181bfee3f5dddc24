import type {
  NotificationKind,
  NotificationPayload,
} from '@vadrouille/domain/notifications/notification';
import type { Generated } from 'kysely';

export interface NotificationsTable {
  userId: string;
  /** Shared by the recipients of one `send` call. */
  id: string;
  kind: NotificationKind;
  subjectId: string;
  payload: NotificationPayload;
  isRead: Generated<boolean>;
  createdAt: Date;
}

export interface AlertPositionsTable {
  sessionId: string;
  userId: string;
  lon: number;
  lat: number;
  updatedAt: Date;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    notifications: NotificationsTable;
    /** A kind without a row has its default setting. */
    notificationSettings: { userId: string; kind: NotificationKind; isEnabled: boolean };
    alertPositions: AlertPositionsTable;
  }
}
