import { randomUUID } from 'node:crypto';

import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_CLOSE_CODES,
} from '@vadrouille/domain/notifications/live-protocol';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor, createContributors } from '../../../../test/contribution-client';
import { connectLiveClient } from '../../../../test/live-client';
import { createServer } from '../../server';
import { createSession } from '../auth/sessions.service';
import { publishDangerChange } from './danger-alerts.service';
import { USER_MAX_CONNECTION_COUNT } from './live-hub';

const backend = await startFileBackend();
const { database, pushGateway } = backend;
const LISTEN_OPTIONS = { host: '127.0.0.1', port: 0 };
const origin = await backend.server.listen(LISTEN_OPTIONS);

const createPayload = () => ({
  kind: 'submission',
  subjectId: randomUUID(),
  placeName: 'Lac Vert',
  verdict: 'approve',
});
const waitForMessage = ({ messages }, type) =>
  expect.poll(() => messages.map((message) => message.type), { timeout: 10_000 }).toContain(type);

it('delivers committed notifications to their users, and danger changes to visitors too', async () => {
  const users = await createContributors(backend, 250);
  const userIds = users.map(({ id }) => id);
  const client = await connectLiveClient(origin, users.at(-1).token);
  const otherClients = [
    await connectLiveClient(origin),
    await connectLiveClient(origin, (await createContributor(backend)).token),
  ];
  const payload = createPayload();

  const transaction = await database.startTransaction().execute();
  await pushGateway.send(userIds, createPayload(), transaction);
  await transaction.rollback().execute();
  await pushGateway.send(userIds, payload);
  await publishDangerChange(database);

  await waitForMessage(client, 'dangers_changed');
  expect(client.messages.slice(1, -1)).toMatchObject([{ notification: { payload } }]);
  expect(await users[0].listItems('/me/notifications')).toEqual([client.messages[1].notification]);
  for (const otherClient of otherClients) {
    await waitForMessage(otherClient, 'dangers_changed');
    expect(otherClient.messages).toHaveLength(2);
  }
});

it('closes only the session that signed out, and all sessions of a deleted account', async () => {
  const user = await createContributor(backend);
  const otherToken = await createSession(backend, user.id);
  const client = await connectLiveClient(origin, user.token);
  const otherClient = await connectLiveClient(origin, otherToken);

  await user.sendRequest('POST', '/auth/sign-out');
  await pushGateway.send([user.id], createPayload());

  expect(await client.closeCode).toBe(LIVE_CLOSE_CODES.unauthorized);
  expect(client.messages).toEqual([{ type: 'ready' }]);
  await waitForMessage(otherClient, 'notification');
  const headers = { authorization: `Bearer ${otherToken}` };
  await backend.server.inject({ method: 'DELETE', url: '/me', headers });
  expect(await otherClient.closeCode).toBe(LIVE_CLOSE_CODES.unauthorized);
});

it.each([
  ['unknown', 'unknown', LIVE_CLOSE_CODES.unauthorized],
  ['not a string', 42, LIVE_CLOSE_CODES.policyViolation],
  ['too long', 'x'.repeat(2000), 1009],
])('rejects a token that is %s', async (_name, token, expectedCode) => {
  expect(await (await connectLiveClient(origin, token)).closeCode).toBe(expectedCode);
});

it('limits the connections of one user', async () => {
  const { token } = await createContributor(backend);

  const clients = await Promise.all(
    Array.from({ length: USER_MAX_CONNECTION_COUNT + 2 }, () => connectLiveClient(origin, token)),
  );

  expect(clients.flatMap(({ messages }) => messages)).toHaveLength(USER_MAX_CONNECTION_COUNT);
});

it('makes clients reconnect when the database connection is lost, then delivers again', async () => {
  const client = await connectLiveClient(origin);

  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'live_events'
  `.execute(database);

  expect(await client.closeCode).toBe(LIVE_CLOSE_CODES.tryAgainLater);
  const nextClient = await connectLiveClient(origin);
  await publishDangerChange(database);
  await waitForMessage(nextClient, 'dangers_changed');
});

it('sends heartbeats, drops a client that misses a pong, and closes the rest at shutdown', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const server = await createServer(backend);
  const otherOrigin = await server.listen(LISTEN_OPTIONS);
  const unresponsiveClient = await connectLiveClient(otherOrigin);

  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
  expect(await unresponsiveClient.closeCode).toBe(1006);
  expect(unresponsiveClient.messages).toContainEqual({ type: 'heartbeat' });

  const client = await connectLiveClient(otherOrigin);
  await server.close();
  expect(await client.closeCode).toBe(LIVE_CLOSE_CODES.goingAway);
});
