import { createContributor } from '../test/contribution-client';
import { getButton, pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { storeSession } from './support/sign-in';

test.use({ hasTouch: true });

/** Taps one point twice. The page's clock is paused meanwhile, so the machine's load has no effect. */
async function doubleTap(page, locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  for (const offset of [0, 5]) {
    await page.touchscreen.tap(x + width / 2 + offset, y + height / 2);
    await page.clock.runFor(150);
  }
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap removes one favorite, and one Undo restores several', async ({ page }) => {
  await page.goto('/');
  const hearts = page.getByRole('button', { name: /^Remove from favourites/ });
  for (const count of [1, 2, 3]) {
    await getButton(page, /^Add to favourites/)
      .first()
      .click();
    await expect(hearts).toHaveCount(count);
  }
  await page.goto('/plan?segment=favorites');
  await doubleTap(page, hearts.first());
  await expect(hearts).toHaveCount(2);
  await hearts.first().press('Enter');
  await expect(page.getByText('2 items removed')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(hearts).toHaveCount(3);
});

test('a double tap requests one sign-in code', async ({ page }) => {
  let requestCount = 0;
  page.on('request', (request) => request.url().endsWith('/auth/request') && requestCount++);
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email address' }).fill('lea@example.org');
  await doubleTap(page, getButton(page, 'Email me a code'));
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeVisible();
  expect(requestCount).toBe(1);
});

test('a double tap sends one danger, and does not fall through the closing sheet', async ({
  page,
  context,
  backend,
}) => {
  await storeSession(page, await createContributor(backend));
  const place = await openPlace(page, 'Grand Balcon Nord');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude: place.lon, latitude: place.lat, accuracy: 5 });
  await doubleTap(page, getButton(page, 'Report'));
  await page.getByRole('radio', { name: 'Rockfall' }).click();
  await expect(page.getByText('This pin will be published')).toBeVisible();
  await doubleTap(page, getButton(page, 'Warn others'));

  const banners = page.getByRole('region', { name: 'Dangers' }).getByRole('button');
  await expect(banners).toHaveText([/Rockfall/]);
  await expect(page).toHaveURL(`/place/${place.id}`);
  await expect(getButton(page, 'Add to plan')).toBeVisible();
});

test('quick taps on a zoom button all count', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 800 });
  await page.goto('/map?center=2,47&zoom=8');
  await page.getByRole('region', { name: /^Map of/ }).waitFor();
  await doubleTap(page, getButton(page, 'Zoom in'));
  await expect(page).toHaveURL(/zoom=10/);
});
