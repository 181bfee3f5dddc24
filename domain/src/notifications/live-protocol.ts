import { z } from 'zod';

import { notificationSchema } from './notification';

/** Below the 30 to 60 s idle timeout of common proxies. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const LIVE_CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  tryAgainLater: 1013,
  unauthorized: 4401,
} as const;

/** The only message that a client sends. A visitor's `token` is null. */
export const handshakeSchema = z.object({ token: z.string().nullable() });

export const liveMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal(['ready', 'heartbeat', 'dangers_changed', 'inbox_changed']) }),
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;

/** Returns undefined when `text` is not JSON that matches `schema`. */
export function parseMessage<Message>(
  text: string,
  schema: z.ZodType<Message>,
): Message | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
