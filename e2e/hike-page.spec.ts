import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { expectColorShare } from './support/pixels';

const TRACK_COLOR = '#B5482A';

test('a filter on what is on the way finds a hike, which its castle also lists', async ({
  page,
}) => {
  await page.goto('/?category=trail');
  await page.getByRole('button', { name: 'Filters' }).click();
  const sheet = page.getByRole('dialog');
  for (const name of ['Out and back', 'Castle', /^Up to 5\skm/]) {
    await sheet.getByRole('checkbox', { name }).click();
  }
  await sheet.getByRole('button', { name: 'Show places' }).click();
  await page.reload();
  await expect(page.getByTestId('place-card')).toHaveText([/Montée à Montségur/]);
  await expect(page.getByTestId('trail-sketch')).toBeVisible();

  await openPlace(page, 'Château de Montségur');
  await expect(page.getByRole('heading', { name: 'Hikes that come here' })).toBeVisible();
});

test('a stage lists what is along it, and leads to the next stage', async ({ page }) => {
  await openPlace(page, 'Traversée du Sancy étape 1');
  await expect(page.getByRole('button', { name: /^Puy de Sancy, After/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Drive to the start, .*parking/i })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Next stage' }).click();
  await expect(page.getByRole('heading', { name: /étape 2/ })).toBeVisible();
});

test('the printed sheet is one A4 page', async ({ page, context }) => {
  await page.addInitScript(() => (window.print = () => {}));
  await openPlace(page, "Tour des lacs d'Ayous");
  await page.getByRole('button', { name: 'Print' }).click();
  const sheetPage = await context.newPage();
  await sheetPage.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  await expect(
    sheetPage.getByRole('listitem').filter({ hasText: 'Drinking water' }),
  ).not.toHaveCount(0);

  const pdf = (await sheetPage.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/\/Type\s*\/Page\b/g)).toHaveLength(1);
  expect(pdf).toMatch(/\/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/);
});

test('the Map draws a hike as a line, whose tap shows its card', async ({ page }) => {
  // The centre is a waypoint of the demo track, far from its start.
  await page.goto('/map?center=-0.49,42.835&zoom=15');
  const map = page.getByTestId('map-view');
  await expectColorShare(map, TRACK_COLOR, 0.0005);
  await map.click();
  await page.getByRole('button', { name: /^Tour des lacs d'Ayous, Hike/ }).click();
  await expect(page.getByTestId('trail-statistics')).toBeVisible();
});
