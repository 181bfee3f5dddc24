import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import path from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { startFileBackend, startTestBackend } from '../../test/backend-fixture';
import { createDatabase } from './infrastructure/database/database';

const { server, databaseUrl, logLines, storageDirectory } = await startFileBackend();

describe('GET /health', () => {
  it('returns 200 when the database responds', async () => {
    expect((await server.inject('/health')).json()).toEqual({ status: 'ok' });
  });

  it('returns 503 when the database is unreachable', async () => {
    const database = createDatabase(`postgres:///none?host=${storageDirectory}`);
    const backend = await startTestBackend({ database });

    const response = await backend.server.inject('/health');

    expect(response.statusCode).toBe(503);
    expect(response.json().error.code).toBe('service_unavailable');
  });

  it('returns 503 when the database server rejects the session', async () => {
    const url = Object.assign(new URL(databaseUrl), { pathname: '/vadrouille_missing' });
    const backend = await startTestBackend({ database: createDatabase(url.href) });

    expect((await backend.server.inject('/health')).statusCode).toBe(503);
  });
});

describe('errors', () => {
  it.each([
    ['/unknown', 404, 'not_found'],
    ['/places/%E0%A4%A/photos', 422, 'invalid_input'],
    ['/places/1/photos', 422, 'invalid_input'],
  ])('maps %s to %i with the standard body', async (url, statusCode, code) => {
    const response = await server.inject(url);

    expect(response.statusCode).toBe(statusCode);
    expect(response.json().error).toMatchObject({ code, message: expect.any(String) });
  });
});

it.each(['/health', '/unknown'])('sets the security headers on %s', async (url) => {
  expect((await server.inject(url)).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
  });
});

it('responds 408 to a request whose body stalls, after 1 to 6 minutes', async () => {
  const TIME_SCALE = 200;
  const backend = await startTestBackend();
  const httpServer = backend.server.server;
  for (const name of ['requestTimeout', 'headersTimeout', 'connectionsCheckingInterval']) {
    httpServer[name] = Math.ceil(httpServer[name] / TIME_SCALE);
  }
  const origin = await backend.server.listen({ host: '127.0.0.1', port: 0 });
  const request = httpRequest(`${origin}/auth/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': 100 },
    signal: AbortSignal.timeout(20_000),
  });

  request.write('{');
  const [response] = await once(request, 'response');

  expect(response.statusCode).toBe(408);
  expect(httpServer.requestTimeout * TIME_SCALE).toBeGreaterThanOrEqual(60_000);
  expect(httpServer.requestTimeout * TIME_SCALE).toBeLessThanOrEqual(360_000);
});

it('rejects a JSON body over 100 kB, whose parsing would block other requests', async () => {
  const payload = { email: 'a'.repeat(100_000) };

  expect((await server.inject({ method: 'POST', url: '/auth/request', payload })).statusCode).toBe(
    413,
  );
});

it('logs the route of a request and never its query string', async () => {
  await server.inject('/catalogue?near=6.12345,45.54321');
  await server.inject('/unknown?near=6.12345,45.54321');

  expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'GET', route: '/catalogue', statusCode: 200 }),
  );
  expect(logLines.join()).not.toContain('45.54321');
});

it('generates the OpenAPI document from the route schemas', async () => {
  const { paths } = (await server.inject('/openapi.json')).json();
  const { parameters, responses } = paths['/places/{id}/photos'].get;

  expect(parameters.map(({ name }) => name).toSorted()).toEqual(['cursor', 'id', 'limit']);
  expect(Object.keys(responses)).toEqual(['200', 'default']);
});

it('serves the web build beside the API', async () => {
  const webDirectory = path.join(storageDirectory, 'web');
  const bundleName = `index-${'a'.repeat(32)}.js`;
  await mkdir(webDirectory);
  await writeFile(path.join(webDirectory, 'index.html'), '<title>App</title>');
  await writeFile(path.join(webDirectory, bundleName), 'run()');
  const backend = await startTestBackend({ webDirectory });
  const openPage = (url) => backend.server.inject({ url, headers: { accept: 'text/html' } });

  const screenResponse = await openPage('/place/1');
  expect(screenResponse.statusCode).toBe(200);
  expect(screenResponse.body).toBe('<title>App</title>');
  expect(screenResponse.headers['cache-control']).toBe('no-cache');
  expect((await openPage(`/${bundleName}`)).headers['cache-control']).toContain('immutable');
  for (const [acceptedEncodings, encoding, decompress] of [
    ['gzip, br', 'br', brotliDecompressSync],
    ['gzip', 'gzip', gunzipSync],
    ['br', 'br', brotliDecompressSync],
  ]) {
    const options = { url: `/${bundleName}`, headers: { 'accept-encoding': acceptedEncodings } };
    await backend.server.inject({ ...options, method: 'HEAD' });
    const { headers, rawPayload } = await backend.server.inject(options);
    expect(headers).toMatchObject({ 'content-encoding': encoding, vary: 'accept-encoding' });
    expect(Number(headers['content-length'])).toBe(rawPayload.length);
    expect(decompress(rawPayload).toString()).toBe('run()');
  }
  expect((await openPage('/health')).json()).toEqual({ status: 'ok' });
  expect((await backend.server.inject('/missing.js')).statusCode).toBe(404);
});
