import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';

test('a closed cave is found only by name, and leads to its replica', async ({ page }) => {
  const cards = page.getByTestId('place-card');
  await page.goto('/?category=cave');
  await expect(cards.filter({ hasText: 'Lascaux IV' })).toBeVisible();
  await expect(cards.filter({ hasText: 'Grotte de Lascaux' })).toHaveCount(0);

  await page.goto('/?q=lascaux');
  await cards.filter({ hasText: 'Closed to the public' }).getByText('Grotte de Lascaux').click();
  await expect(page.getByText('this place can’t be visited')).toBeVisible();
  await expect(page.getByTestId('climate-month')).toBeVisible();
  await expect(page.getByTestId('climate-panel')).not.toContainText('Best');
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Lascaux IV, Visit this instead' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Lascaux IV');
  await expect(page.getByText('Wheelchair accessible')).toBeVisible();
  await expect(page.getByText(/^Today: /)).toBeVisible();
});

test('a site lists its parts, which link back to it', async ({ page }) => {
  await openPlace(page, 'Château de Versailles');
  await page.getByRole('button', { name: 'Galerie des Glaces', exact: true }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Galerie des Glaces');
  await expect(page.getByRole('button', { name: /^Château de Versailles, / })).toBeVisible();
});

test('the visit filters narrow the list and survive a reload', async ({ page }) => {
  await page.goto('/?category=museum');
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('checkbox', { name: 'Free', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Wheelchair' }).click();
  await page.getByRole('button', { name: 'Show places' }).click();
  await expect(page).toHaveURL(/visit=free(,|%2C)wheelchair/);

  await page.reload();
  await expect(page.getByTestId('place-card')).toHaveText([/Louvre-Lens/]);
  await expect(page.getByRole('button', { name: 'Remove filter: Free' })).toBeVisible();
});

test('a drive can end at the car park', async ({ page }) => {
  const place = await openPlace(page, 'Château de Menthon');
  await page.goto(`/place/${place.id}/directions?mode=car&from=6.12,45.9`);
  const { items } = await (await page.request.get(`/places/${place.id}/amenities`)).json();
  const parking = items.find(({ kind }) => kind === 'parking');

  const routeRequest = page.waitForRequest((request) => {
    const [lon] = new URL(request.url()).searchParams.get('to')?.split(',') ?? [];
    return Math.abs(Number(lon) - parking.lon) < 1e-5;
  });
  await page.getByRole('checkbox', { name: /^Drive to the car park/ }).click();
  await routeRequest;
  await expect(page).toHaveURL(/parking=true/);
});
