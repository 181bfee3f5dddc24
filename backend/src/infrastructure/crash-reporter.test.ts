import { fastify } from 'fastify';
import { expect, it, onTestFinished } from 'vitest';

import { createCrashReporter } from './crash-reporter';

async function collectReports(apiKey) {
  const reports = [];
  const endpoint = fastify().post('/', async ({ body }) => reports.push(body));
  onTestFinished(() => endpoint.close());
  const { logger, flushReports } = await createCrashReporter({
    LOG_LEVEL: 'silent',
    BUGSNAG_API_KEY: apiKey,
    BUGSNAG_NOTIFY_URL: await endpoint.listen({ host: '127.0.0.1', port: 0 }),
  });
  const err = Object.assign(new TypeError('maud@example.org\n/places?near=6.12345,45.54321'), {
    code: 'EENVELOPE',
    detail: 'maud@example.org',
  });
  const record = { err, job: 'send_mail', email: 'maud@example.org' };
  logger.warn({ err: new RangeError('Not reported') }, 'Connection lost');
  logger.child({ reqId: 1 }).error(record);
  logger.error(record);
  await flushReports();
  return reports;
}

it('reports a repeated error once, with its stack frames and without its message', async () => {
  const reports = await collectReports('a'.repeat(32));

  expect(reports).toHaveLength(1);
  const [{ context, exceptions }] = reports[0].events;
  expect(context).toBe('send_mail');
  expect(exceptions).toMatchObject([{ errorClass: 'TypeError', errorMessage: 'EENVELOPE' }]);
  expect(exceptions[0].stacktrace[0].method).toBe('collectReports');
  expect(JSON.stringify(reports)).not.toMatch(/maud@|near=|45\.54321/);
});

it('reports nothing without a key', async () => {
  expect(await collectReports(undefined)).toEqual([]);
});
