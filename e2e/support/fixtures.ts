import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';
import { startJobWorker } from '@vadrouille/backend/infrastructure/jobs/job-worker';
import { JOBS } from '@vadrouille/backend/job-list';

import { createTestBackend, type TestBackend } from '../../test/test-backend';

export { expect };

export const test = baseTest.extend<{ backend: TestBackend & { url: string } }>({
  /** The real server and web build, on this test's own copy of the sample data. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  backend: async ({}, use) => {
    const backend = await createTestBackend(JSON.parse(process.env.E2E_TEMPLATE), {
      webDirectory: path.resolve(process.env.E2E_WEB_DIR),
      isDemoCatalogue: true,
    });
    const url = await backend.server.listen({ host: '127.0.0.1', port: 0 });
    const jobWorker = startJobWorker(backend, JOBS);
    await use({ ...backend, url });
    await jobWorker.stop();
    await backend.close();
  },

  baseURL: ({ backend }, use) => use(backend.url),

  /** Fails the test when the page throws an uncaught error. */
  page: async ({ page }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await use(page);
    expect(pageErrors).toEqual([]);
  },
});
