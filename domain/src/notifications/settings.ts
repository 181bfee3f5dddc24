import { z } from 'zod';

import type { NotificationKind } from './notification';

export type NotificationSettings = Record<NotificationKind, boolean>;

export const notificationSettingsSchema = z.object({
  danger: z.boolean(),
  submission: z.boolean(),
  moderation: z.boolean(),
  reply: z.boolean(),
  challenge: z.boolean(),
});

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  danger: false,
  submission: true,
  moderation: true,
  reply: true,
  challenge: true,
};
