import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';

async function addBeachToPlan(page) {
  await openPlace(page, 'Plage de Conleau');
  await page.getByRole('button', { name: 'Add to plan' }).click();
  await page.getByRole('button', { name: 'My checklist' }).click();
  return page.getByRole('group', { name: 'Plage de Conleau' });
}

async function expectItems(checklist, expectedNames) {
  const checkboxes = checklist.getByRole('checkbox');
  await expect(checkboxes).toHaveCount(expectedNames.length);
  await expect(checkboxes).toContainText(expectedNames);
}

test('acceptance check 8: Add to plan on a beach creates its checklist', async ({ page }) => {
  const checklist = await addBeachToPlan(page);

  await expectItems(checklist, ['Sunscreen', 'Towel', 'Water', 'Hat']);
  await expect(checklist.getByText('0 of 4 packed')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('checklist edits persist across a reload', async ({ page }) => {
  const checklist = await addBeachToPlan(page);
  const itemField = page.getByRole('dialog').getByRole('textbox', { name: 'Item name' });

  await checklist.getByRole('checkbox', { name: 'Towel' }).click();
  await pressButton(page, 'Add an item');
  await expect(itemField).toBeFocused();
  await page.keyboard.type('Snorkel\n<b>Kite</b>\n');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Add an item' })).toBeFocused();
  await pressButton(page, 'Edit item: Hat');
  await itemField.fill('Cap');
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit item: Water');
  await pressButton(page, 'Delete item');
  await expect(checklist.getByText('1 of 5 packed')).toBeVisible();

  await page.reload();
  await expectItems(checklist, ['Sunscreen', 'Towel', 'Cap', 'Snorkel', '<b>Kite</b>']);
  await expect(checklist.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Towel');

  await pressButton(page, 'Reset checklist: Plage de Conleau');
  await pressButton(page, 'Reset');
  await expect(checklist.getByText('0 of 5 packed')).toBeVisible();
});

test('the keyboard opens a link, returns to it, and skips a covered tab', async ({ page }) => {
  const checklist = await addBeachToPlan(page);
  const placeLink = checklist.getByRole('link');

  await placeLink.focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Back' }).press('Enter');
  await expect(placeLink).toBeFocused();

  const exploreTab = page.getByRole('tab', { name: 'Explore' });
  await exploreTab.press('Enter');
  await expect(page.getByTestId('place-card').first()).toBeVisible();
  await exploreTab.press('Shift+Tab');
  await expect(page.getByTestId('explore-list').locator(':focus')).toHaveCount(1);
});

test('a favourite persists across a reload and opens offline', async ({ page, context }) => {
  await openPlace(page, 'Plage de Conleau');
  await page.getByRole('button', { name: 'Add to favourites: Plage de Conleau' }).click();

  await page.goto('/plan?segment=favorites');
  const card = page.getByTestId('place-card').getByText('Plage de Conleau');
  await expect(card).toBeVisible();

  await context.setOffline(true);
  await card.click();
  await expect(page.getByRole('heading', { name: 'Plage de Conleau' })).toBeVisible();
  await expect(page.getByText('The rest of this page will load when you reconnect')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
});
