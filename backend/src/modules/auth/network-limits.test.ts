import { randomUUID } from 'node:crypto';

import { FAILED_ATTEMPTS_PER_IP, UNUSED_CODES_PER_IP } from '@vadrouille/domain/accounts/limits';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { startFileBackend, startTestBackend } from '../../../../test/backend-fixture';
import { INFERRED_PROXY_LIMIT_FACTOR } from '../../http/rate-limits/network-limit';

const { server, database, clock, mailer } = await startFileBackend();
const CARRIER = { remoteAddress: '198.51.100.7' };

beforeEach(async () => {
  clock.setNow('2027-07-14T12:00:00Z');
  await database.deleteFrom('rateLimits').execute();
});

const createEmail = () => `${randomUUID()}@example.org`;
const createProxyOptions = (remoteAddress, forwardedFor) => ({
  remoteAddress,
  headers: { 'x-forwarded-for': forwardedFor },
});
const requestCode = (options, email = createEmail()) =>
  server.inject({ method: 'POST', url: '/auth/request', payload: { email }, ...options });
const verifyCode = (options, email, code) =>
  server.inject({ method: 'POST', url: '/auth/verify', payload: { email, code }, ...options });

async function signIn(options) {
  const email = createEmail();
  const response = await requestCode(options, email);
  return response.statusCode === 204
    ? verifyCode(options, email, mailer.findSignInCode(email))
    : response;
}

async function listDistinctStatuses(requestCount, sendRequest) {
  const statuses = new Set();
  for (let index = 0; index < requestCount; index++)
    statuses.add((await sendRequest(index)).statusCode);
  return [...statuses];
}

describe("a carrier's address", () => {
  it('completes more sign-ins in an hour than either of its limits', async () => {
    expect(await listDistinctStatuses(FAILED_ATTEMPTS_PER_IP + 1, () => signIn(CARRIER))).toEqual([
      200,
    ]);
  });

  it('gets 100 unused codes, whatever it has completed, then one every 36 s', async () => {
    await listDistinctStatuses(5, () => signIn(CARRIER));
    expect(await listDistinctStatuses(UNUSED_CODES_PER_IP, () => requestCode(CARRIER))).toEqual([
      204,
    ]);

    expect(await requestCode(CARRIER)).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '36' },
    });
    clock.setNow('2027-07-14T12:00:36Z');
    expect(await listDistinctStatuses(3, () => signIn(CARRIER))).toEqual([200]);
    expect(await listDistinctStatuses(2, () => requestCode(CARRIER))).toEqual([204, 429]);
  });

  it('gets 300 failed attempts over all email addresses', async () => {
    const guessCode = () => verifyCode(CARRIER, createEmail(), '123456');

    expect(await listDistinctStatuses(FAILED_ATTEMPTS_PER_IP, guessCode)).toEqual([422]);
    expect(await guessCode()).toMatchObject({ statusCode: 429, headers: { 'retry-after': '12' } });
  });

  it('counts nothing in a mail outage, or for the rejected requests of one user', async () => {
    const spy = vi.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('SMTP is down'));
    expect(await listDistinctStatuses(UNUSED_CODES_PER_IP, () => requestCode(CARRIER))).toEqual([
      503,
    ]);
    spy.mockRestore();
    await listDistinctStatuses(UNUSED_CODES_PER_IP, () => requestCode(CARRIER, 'sam@example.org'));

    expect((await signIn(CARRIER)).statusCode).toBe(200);
  });
});

describe('behind a proxy', () => {
  /** Adds a route that allows one request an hour. */
  async function startLimitedBackend(overrides = {}) {
    const backend = await startTestBackend(overrides);
    const config = { access: 'visitor', rateLimit: { maxCount: 1, windowS: 3600 } } as const;
    backend.server.post('/limited', { config }, () => ({}));
    return {
      sendRequest: (options) =>
        backend.server.inject({ method: 'POST', url: '/limited', ...options }),
      listWarnings: () => backend.logLines.filter((line) => JSON.parse(line).level === 40),
    };
  }

  it('gives each visitor its own sign-in limit without TRUST_PROXY', async () => {
    const requestFrom = (forwardedFor) =>
      requestCode(createProxyOptions('127.0.0.1', forwardedFor));
    await listDistinctStatuses(UNUSED_CODES_PER_IP, () => requestFrom('192.0.2.1'));

    expect((await requestFrom('192.0.2.2')).statusCode).toBe(204);
    expect((await requestFrom('192.0.2.3, 192.0.2.1')).statusCode).toBe(429);
  });

  it.each(['::ffff:172.17.0.1', '10.0.0.2', 'fd00::1'])(
    'infers the proxy %s, warns once, and bounds the addresses that it may forge',
    async (proxyAddress) => {
      const { sendRequest, listWarnings } = await startLimitedBackend();
      const sendFrom = (index) => sendRequest(createProxyOptions(proxyAddress, `192.0.2.${index}`));

      expect(await listDistinctStatuses(INFERRED_PROXY_LIMIT_FACTOR, sendFrom)).toEqual([200]);
      expect((await sendFrom(255)).statusCode).toBe(429);
      expect(listWarnings()).toEqual([expect.stringContaining('TRUST_PROXY is unset')]);
    },
  );

  it('trusts only the proxies of TRUST_PROXY, with no total limit', async () => {
    const { sendRequest, listWarnings } = await startLimitedBackend({
      trustedProxies: ['10.0.0.2'],
    });
    const sendThrough = (proxyAddress) =>
      listDistinctStatuses(20, (index) =>
        sendRequest(createProxyOptions(proxyAddress, `192.0.2.${index}`)),
      );

    expect(await sendThrough('10.0.0.2')).toEqual([200]);
    expect(listWarnings()).toEqual([]);
    expect(await sendThrough('10.0.0.3')).toEqual([200, 429]);
    expect(listWarnings()).toEqual([expect.stringContaining('add it to TRUST_PROXY')]);
  });

  it('warns of a proxy that forwards no address', async () => {
    const { sendRequest, listWarnings } = await startLimitedBackend({
      publicUrl: 'https://example.org',
    });
    await sendRequest({});

    expect(listWarnings()).toEqual([expect.stringContaining('has no X-Forwarded-For')]);
  });
});
