import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

async function selectPreference(page, rowName, optionName) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('radiogroup')).toBeHidden();
}

test('language, units and appearance persist across a reload', async ({ page }) => {
  await page.goto('/profile');
  await selectPreference(page, 'Units', 'Imperial');
  await expectNoAccessibilityViolations(page);
  await selectPreference(page, 'Appearance', 'Dark');
  await selectPreference(page, 'Language', 'Français');

  await page.reload();

  await expect(page).toHaveTitle('Profil · Vadrouille');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  const unitsRow = page.getByRole('button', { name: 'Unités, Impériales' });
  await unitsRow.press('Enter');
  await expect(page.getByRole('dialog').getByRole('radio', { name: 'Impériales' })).toBeChecked();
  await expectNoAccessibilityViolations(page);
  await page.keyboard.press('Escape');
  await expect(unitsRow).toBeFocused();
});

test('credits opened offline load once the connection returns', async ({ page, context }) => {
  await page.goto('/profile');
  const creditsRow = page.getByRole('button', { name: 'Data credits' });
  await expect(creditsRow).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Offline');
  await creditsRow.click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await context.setOffline(false);
  await expect(page.getByText(/^\d+ places$/)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await expectNoAccessibilityViolations(page);
});
