import { insertPhoto } from '../test/factories/photo-factory';
import { insertPlace } from '../test/factories/place-factory';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('Place detail shows a place, shares its URL and opens a nearby place', async ({ page }) => {
  const place = await openPlace(page, 'Château de Menthon');
  const title = page.getByRole('heading', { level: 1 });

  await expect(title).toHaveText(place.name);
  await expect(page.getByText('Castle', { exact: true }).first()).toBeVisible();
  await expect(page.getByText(place.descriptionEn)).toBeVisible();
  await expect(page.getByText(`Commune${place.commune}`)).toBeVisible();
  await expect(page.getByText(place.credits[0].attribution)).toBeVisible();

  // Chromium has the Web Share API on some systems only. Without it, the app copies the URL.
  await page.evaluate('delete Navigator.prototype.share');
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(page.url());

  await page
    .getByTestId('place-card')
    .getByText(/^Lac d.Annecy$/)
    .click();
  await expect(title).toHaveText(/^Lac d.Annecy$/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(title).toHaveText(place.name);
});

test('the gallery credits each photo and keeps its index on reload', async ({ page, backend }) => {
  const place = await insertPlace(backend.database);
  for (const author of ['Anne', 'Bruno', 'Chloé']) {
    const credit = { author, license: 'CC BY 4.0', sourceUrl: `https://example.org/${author}` };
    await insertPhoto(backend, { placeId: place.id, credit: JSON.stringify(credit) });
  }
  await page.goto(`/place/${place.id}`);

  await page.getByRole('button', { name: 'Photo 2 of 3' }).click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 3' }).last()).toBeInViewport();
  await expect(page.getByRole('link', { name: 'Bruno' })).toHaveAttribute(
    'href',
    'https://example.org/Bruno',
  );

  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByRole('link', { name: 'Chloé' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('img', { name: 'Photo 3 of 3' }).last()).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(place.name);
  await expectNoAccessibilityViolations(page);
});
