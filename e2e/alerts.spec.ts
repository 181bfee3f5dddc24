import type { Page } from '@playwright/test';

import { createContributor } from '../test/contribution-client';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { test as baseTest, expect } from './support/fixtures';
import { openPlace } from './support/open-place';
import { startSecondServer } from './support/second-server';
import { storeSession } from './support/sign-in';

const TRAIL_NAME = 'Grand Balcon Nord';

const test = baseTest.extend<{ reporterPage: Page }>({
  /** Another browser context, served by another process on the same database. */
  reporterPage: [
    async ({ backend, browser }, use) => {
      const server = await startSecondServer(backend);
      const context = await browser.newContext({ baseURL: server.url });
      await use(await context.newPage());
      await context.close();
      await server.stop();
    },
    { timeout: 120_000 },
  ],
});

async function setPosition(page, { lon, lat }) {
  await page.context().setGeolocation({ longitude: lon, latitude: lat, accuracy: 5 });
  await page.context().grantPermissions(['geolocation']);
}

test('a danger reported through one server process shows and alerts on another, without a reload', async ({
  page,
  reporterPage,
  backend,
}) => {
  test.slow();
  await storeSession(reporterPage, await createContributor(backend));
  const place = await openPlace(reporterPage, TRAIL_NAME);
  await setPosition(reporterPage, place);
  await reporterPage.reload();

  await storeSession(page, await createContributor(backend));
  await setPosition(page, { lon: place.lon, lat: place.lat + 0.05 });
  await page.goto('/notification-settings');
  await expect(page.getByText('Alerts can be late')).toBeVisible();
  const registration = page.waitForResponse('**/me/alert-position');
  await page.getByRole('switch', { name: 'Danger alerts' }).click();
  await registration;
  await expectNoAccessibilityViolations(page);

  let isLive = false;
  page.on('websocket', (socket) => socket.on('framereceived', () => (isLive = true)));
  const dangerResponse = page.waitForResponse(/\/places\/[^/]+\/dangers/);
  await page.goto(`/place/${place.id}`);
  await dangerResponse;
  await expect.poll(() => isLive).toBe(true);

  await reporterPage.getByRole('button', { name: 'Report', exact: true }).click();
  await reporterPage.getByRole('radio', { name: 'Rockfall' }).click();
  await expect(reporterPage.getByText('This pin will be published')).toBeVisible();
  await reporterPage.getByRole('button', { name: 'Warn others' }).click();

  const alert = page.getByRole('alert').filter({ hasText: 'Danger reported near you' });
  await expect(alert).toContainText(`Rockfall · ${place.name}`);
  await expect(page.getByRole('region', { name: 'Dangers' })).toContainText('Rockfall');
  await expect(reporterPage.getByText('Danger reported near you')).toHaveCount(0);
  // A trial click fails if the alert covers the button.
  await page.getByRole('button', { name: 'Back', exact: true }).click({ trial: true });

  await page.goto('/profile');
  await expect(page.getByLabel('Profile, 1 unread')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByRole('button', { name: /^Unread, Danger reported/ })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await alert.getByRole('button', { name: 'Dismiss the alert' }).click();
  await page.getByRole('button', { name: /^Danger reported near you/ }).click();
  await expect(page).toHaveURL(`/place/${place.id}`);
});
