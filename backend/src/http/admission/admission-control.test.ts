import { once } from 'node:events';
import http from 'node:http';
import { connect } from 'node:net';
import { PassThrough } from 'node:stream';

import { UPLOAD_MAX_BYTES } from '@vadrouille/domain/photos/photo';
import { expect, it, onTestFinished, vi } from 'vitest';

import { startTestBackend } from '../../../../test/backend-fixture';
import { createContributors } from '../../../../test/contribution-client';
import { connectLiveClient } from '../../../../test/live-client';
import { MAX_CONCURRENCY } from './client-queue';
import { MAX_REQUEST_COUNT } from './request-scheduler';
import { MAX_UPLOAD_BUFFER_BYTES } from './upload-quota';

const waitUntil = (isDone) => vi.waitUntil(isDone, { timeout: 30_000 });

/** Adds `/blocked`, whose handlers end at `unblockHandlers`, and `/download`, which never ends. */
async function startBlockingBackend() {
  const backend = await startTestBackend();
  const { server } = backend;
  const config = { access: 'visitor' } as const;
  const startedIds: string[] = [];
  let unblockHandlers;
  const barrier = new Promise((resolve) => (unblockHandlers = () => resolve({})));
  server.get('/blocked', { config }, ({ query }) => {
    startedIds.push(query.id);
    return barrier;
  });
  server.get('/download', { config }, (_request, reply) => {
    const stream = new PassThrough();
    stream.write('first chunk');
    return reply.type('application/zip').send(stream);
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const responses: http.ServerResponse[] = [];
  server.server.on('request', (_request, response) => responses.push(response));
  onTestFinished(() => server.server.closeAllConnections());
  const openRequest = (path, options = {}) =>
    http.request(origin + path, { agent: false, ...options }).on('error', () => {});
  return { ...backend, origin, startedIds, responses, unblockHandlers, openRequest };
}

it("queues a client's requests, sheds those beyond its quota, and serves other clients", async () => {
  const backend = await startBlockingBackend();
  const { server, startedIds, logLines } = backend;
  const [user] = await createContributors(backend, 1);
  const shareCount = MAX_REQUEST_COUNT / 2;
  const sendRequest = async (id, options = {}) =>
    server.inject({ url: `/blocked?id=${id}`, ...options });

  const responses = Array.from({ length: shareCount }, (_, index) => sendRequest(index));
  const shedResponse = await sendRequest('excess');
  responses.push(
    sendRequest('visitor', { remoteAddress: '192.0.2.1' }),
    sendRequest('user', { headers: user.headers }),
  );
  await waitUntil(() => startedIds.includes('user'));

  expect(startedIds).toEqual(['0', '1', 'visitor', 'user']);
  expect(shedResponse).toMatchObject({ statusCode: 503, headers: { 'retry-after': '1' } });
  expect(shedResponse.json().error.code).toBe('service_unavailable');
  expect(logLines.join()).not.toContain('Request failed');
  expect((await server.inject('/health/live')).statusCode).toBe(200);
  backend.unblockHandlers();
  const statuses = (await Promise.all(responses)).map(({ statusCode }) => statusCode);
  expect(new Set(statuses)).toEqual(new Set([200]));
});

it('never runs a queued request whose client has disconnected', async () => {
  const { server, startedIds, responses, openRequest, unblockHandlers } =
    await startBlockingBackend();
  for (let index = 0; index < MAX_CONCURRENCY; index++) openRequest('/blocked?id=running').end();
  await waitUntil(() => startedIds.length === MAX_CONCURRENCY);
  const request = openRequest('/blocked?id=cancelled').end();
  const response = await waitUntil(() => responses[MAX_CONCURRENCY]);

  request.destroy();
  await once(response, 'close');
  unblockHandlers();

  expect((await server.inject('/blocked?id=last')).statusCode).toBe(200);
  expect(startedIds).not.toContain('cancelled');
});

it('serves an address that has many downloads, stalled bodies and live connections open', async () => {
  const { server, origin, responses, openRequest } = await startBlockingBackend();
  const connectionCount = MAX_CONCURRENCY + 1;
  const headers = { 'content-type': 'application/json', 'content-length': 100 };

  for (let index = 0; index < connectionCount; index++) {
    openRequest('/auth/verify', { method: 'POST', headers }).write('{');
    const [download] = await once(openRequest('/download').end(), 'response');
    expect(download.statusCode).toBe(200);
    const { socket, messages } = await connectLiveClient(origin, null);
    onTestFinished(() => socket.terminate());
    expect(messages[0].type).toBe('ready');
  }
  await waitUntil(() => responses.length === 2 * connectionCount);

  expect((await server.inject({ method: 'POST', url: '/auth/verify' })).statusCode).toBe(422);
});

it("sheds the uploads beyond a user's memory quota before their bodies are read", async () => {
  const backend = await startBlockingBackend();
  const [user, otherUser] = await createContributors(backend, 2);
  const headers = {
    ...user.headers,
    'content-type': 'multipart/form-data; boundary=part',
    'content-length': UPLOAD_MAX_BYTES,
  };
  const requests = Array.from({ length: MAX_UPLOAD_BUFFER_BYTES / 2 / UPLOAD_MAX_BYTES + 1 }, () =>
    backend.openRequest('/photos', { method: 'POST', headers }),
  );
  for (const request of requests) request.flushHeaders();

  const [shedResponse] = await Promise.any(requests.map((request) => once(request, 'response')));

  expect(shedResponse.statusCode).toBe(503);
  expect((await otherUser.uploadPhoto()).statusCode).toBe(201);
  for (const request of requests) request.destroy();
  await waitUntil(() => backend.responses.every(({ destroyed }) => destroyed));
  expect((await user.uploadPhoto()).statusCode).toBe(201);
});

it('releases the memory of pipelined uploads whose connection ends', async () => {
  const backend = await startBlockingBackend();
  const [user] = await createContributors(backend, 1);
  const uploadCount = MAX_UPLOAD_BUFFER_BYTES / 2 / UPLOAD_MAX_BYTES;
  const headers = `Host: a\r\nAuthorization: Bearer ${user.token}\r\nTransfer-Encoding: chunked`;
  const socket = connect(Number(new URL(backend.origin).port), '127.0.0.1');
  socket.write('GET /download HTTP/1.1\r\nHost: a\r\n\r\n');
  socket.write(`POST /photos HTTP/1.1\r\n${headers}\r\n\r\n0\r\n\r\n`.repeat(uploadCount));
  await waitUntil(() => backend.responses[uploadCount]?.writableEnded);

  socket.destroy();
  await once(backend.responses[0], 'close');

  expect((await user.uploadPhoto()).statusCode).toBe(201);
});
