import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { REGION_TIMEOUT_MS } from './support/save-region';

const PARTIAL_SIZE_BYTES = 50_000;

test.slow();

test(
  'downloads the visible area, then updates, renames and deletes it',
  { tag: '@offline' },
  async ({ page, context }) => {
    await page.goto('/map?center=6.127,45.899&zoom=15');
    await expect(page).toHaveURL(/zoom=15\.00/);
    await page.getByRole('button', { name: 'Download this area' }).click();
    await expect(page.getByText(/^About [\d.]+\sMB · \d+ places?$/)).toBeVisible({
      timeout: REGION_TIMEOUT_MS,
    });
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Annecy');
    await expectNoAccessibilityViolations(page);

    await page.getByRole('button', { name: 'Download', exact: true }).click();
    const card = page.getByRole('group', { name: 'Annecy' });
    await expect(card.getByText(/^Saved on/)).toBeVisible({ timeout: REGION_TIMEOUT_MS });
    await page.reload();
    await expect(card.locator('img').first()).toHaveJSProperty('naturalWidth', 256);
    await expectNoAccessibilityViolations(page);

    await card.getByRole('button', { name: 'Update' }).click();
    await expect(page.getByText('“Annecy” is available offline.')).toBeVisible();
    await expect(page.getByText('1 of 10')).toBeVisible();

    await context.setOffline(true);
    await card.getByRole('button', { name: 'Rename Annecy' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Old town');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await page.getByRole('button', { name: 'Delete Old town' }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByText('Take the map with you')).toBeVisible();
  },
);

test.describe(() => {
  // Playwright cannot route the requests of a page that a service worker controls.
  test.use({ serviceWorkers: 'block' });

  test(
    'saves a hike in one tap, and a second tab follows the download, then resumes it with a range',
    { tag: '@offline' },
    async ({ page, context }) => {
      await page.route('**/offline/archives/**', async (route) => {
        const { range } = route.request().headers();
        if (range === undefined) return route.continue();
        if (range !== 'bytes=0-') return route.abort();
        const body = await (await route.fetch()).body();
        return route.fulfill({ status: 206, body: body.subarray(0, PARTIAL_SIZE_BYTES) });
      });
      await openPlace(page, 'Sentier des Ocres');
      const secondPage = await context.newPage();
      await secondPage.goto('/offline-maps');
      await expect(secondPage.getByText('Take the map with you')).toBeVisible();
      await page.getByRole('button', { name: 'Save for offline' }).click();
      await expect(page.getByText(/^Paused/)).toBeVisible({ timeout: REGION_TIMEOUT_MS });
      await expect(secondPage.getByText(/^Paused/)).toBeVisible();

      const hikeUrl = page.url();
      const resumedResponse = secondPage.waitForResponse((response) => response.status() === 206);
      await page.goto('about:blank');
      expect((await resumedResponse).request().headers().range).toBe(
        `bytes=${PARTIAL_SIZE_BYTES}-`,
      );
      await expect(secondPage.getByText(/^Saved on/)).toBeVisible();
      await page.goto(hikeUrl);
      await expect(page.getByText('This hike is available offline.')).toBeVisible();
    },
  );
});
