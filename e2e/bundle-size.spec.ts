import { gzipSync } from 'node:zlib';

import { expect, test } from './support/fixtures';

const MAX_GZIPPED_BYTES = 835_000;

test('the JavaScript that shows Explore is within its budget', async ({ page }) => {
  const scriptBodies = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scriptBodies.push(response.body());
  });
  // The app prefetches the other screens after its first requests. Explore must not need them.
  await page.route('**/lazyScreens-*.js', (route) => route.abort());

  await page.goto('/');
  await expect(page.getByTestId('place-card').first()).toBeVisible();

  const bodies = await Promise.all(scriptBodies);
  const gzippedBytes = bodies.reduce((total, body) => total + gzipSync(body).length, 0);
  console.info(`Explore loads ${Math.round(gzippedBytes / 1000)} kB of gzipped JavaScript`);
  expect(gzippedBytes).toBeGreaterThan(0);
  expect(gzippedBytes).toBeLessThanOrEqual(MAX_GZIPPED_BYTES);
});
