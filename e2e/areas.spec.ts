import { expectNoAccessibilityViolations } from './support/accessibility';
import { disconnectAndReload } from './support/disconnect';
import { expect, test } from './support/fixtures';
import { REGION_TIMEOUT_MS, saveRegion } from './support/save-region';

test('a suggestion opens the page of an area by keyboard, and becomes a recent search', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('searchbox').fill('luber');
  const suggestion = page.getByRole('link', { name: 'Luberon, Mountain range' });
  await expect(suggestion).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await suggestion.press('Enter');

  await expect(page).toHaveURL('/area/luberon');
  await expect(page.getByRole('heading', { name: 'Luberon', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Gordes,/ }).last()).toBeVisible();
  await expect(page.getByTestId('weather-panel')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.goto('/');
  await page.getByRole('searchbox').click();
  await page.getByRole('button', { name: 'Recent search: Luberon' }).click();
  await expect(page).toHaveURL('/area/luberon');
});

test.describe('with the service worker', { tag: '@offline' }, () => {
  test.use({ serviceWorkers: 'allow', actionTimeout: REGION_TIMEOUT_MS });

  test('the page of a town opens with no network', async ({ page }) => {
    test.slow();
    await page.goto('/plan');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await saveRegion(page, { name: 'Annecy', bbox: [6.122, 45.896, 6.153, 45.909] });
    await page.goto('/?q=annecy');
    await page.getByRole('link', { name: /^Discover: Annecy/ }).click();
    await expect(page.getByRole('button', { name: 'Save for offline' })).toBeVisible();

    await disconnectAndReload(page);

    await expect(page.getByText(/^Only the places of your offline maps/)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Plage d'Albigny,/ })).toBeVisible();
    await expect(page.getByTestId('weather-panel')).toContainText('°');
  });
});
