import {
  type LiveMessage,
  liveMessageSchema,
  parseMessage,
} from '@vadrouille/domain/notifications/live-protocol';
import { sql } from 'kysely';
import pg from 'pg';
import { z } from 'zod';

import { type Database, getConnectionString } from '../../infrastructure/database/database';

/** The `sessions_publish_end` trigger also publishes on it. */
const CHANNEL = 'live_events';
/** Keeps an event below PostgreSQL's payload limit of 8,000 bytes. */
const USER_IDS_PER_EVENT = 100;
const LISTENER_TIMEOUT_MS = 10_000;

const liveEventSchema = z.union([
  z.object({ message: liveMessageSchema, userIds: z.array(z.string()).optional() }),
  z.object({ userId: z.string(), endedSessionId: z.string() }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

async function publishEvents(database: Database, events: LiveEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`
    SELECT pg_notify(${CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload
  `.execute(database);
}

/** Publishes to all connections of all processes. In a transaction, it takes effect at commit. */
export function publishToAll(database: Database, message: LiveMessage): Promise<void> {
  return publishEvents(database, [{ message }]);
}

export function publishToUsers(
  database: Database,
  userIds: string[],
  message: LiveMessage,
): Promise<void> {
  const events: LiveEvent[] = [];
  for (let index = 0; index < userIds.length; index += USER_IDS_PER_EVENT) {
    events.push({ message, userIds: userIds.slice(index, index + USER_IDS_PER_EVENT) });
  }
  return publishEvents(database, events);
}

export interface EventSubscription {
  /** Sends a query, which detects a connection that was dropped without being closed. */
  checkConnection(): void;
  close(): Promise<void>;
}

/** Listens on a dedicated connection. `onError` is called at most once, and ends the events. */
export async function subscribeToEvents(
  database: Database,
  onEvent: (event: LiveEvent) => void,
  onError: (error: unknown) => void,
): Promise<EventSubscription> {
  const client = new pg.Client({
    connectionString: getConnectionString(database),
    application_name: CHANNEL,
    connectionTimeoutMillis: LISTENER_TIMEOUT_MS,
    query_timeout: LISTENER_TIMEOUT_MS,
  });
  let isListening = false;
  const close = (): Promise<void> => {
    isListening = false;
    return client.end();
  };
  const handleError = (error: unknown): void => {
    if (!isListening) return;
    void close();
    onError(error);
  };
  client.on('error', handleError);
  client.on('notification', ({ payload = '' }) => {
    const event = parseMessage(payload, liveEventSchema);
    if (event) onEvent(event);
  });
  try {
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  } catch (error) {
    void close();
    throw error;
  }
  isListening = true;
  return { close, checkConnection: () => void client.query('SELECT 1').catch(handleError) };
}
