import { seedBulletins } from '../dev/server/bulletins/seed-bulletins';
import { importGeneratedRun } from '../dev/server/forecast/generated-run';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { disconnectAndReload } from './support/disconnect';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { REGION_TIMEOUT_MS, saveRegion } from './support/save-region';

const WEDNESDAY = '2027-07-14';
const SATURDAY = '2027-07-17';

test.use({ serviceWorkers: 'allow' });

test.describe('the answer, tides and bulletins', { tag: '@conditions' }, () => {
  test.beforeEach(async ({ page, backend }) => {
    backend.clock.setNow(`${WEDNESDAY}T06:00Z`);
    await page.clock.install({ time: `${WEDNESDAY}T06:00Z` });
    const fineDay = { minTemperatureC: 16, maxTemperatureC: 24, windKmh: 8, cloudCover: 0.1 };
    await importGeneratedRun(backend, {
      firstDate: WEDNESDAY,
      dayCount: 5,
      getDay: (_point, date) =>
        date === SATURDAY
          ? { ...fineDay, precipitationMm: 12, stormRisk: 'high' }
          : { ...fineDay, precipitationMm: 0 },
    });
    await seedBulletins(backend);
  });

  test('a dry morning before a storm is not one bad day', async ({ page }) => {
    await openPlace(page, 'Boucle du Roc de Chère');
    await page.getByTestId('answer').click();
    await page.getByRole('radio', { name: /Saturday/ }).click();
    await expect(page.getByRole('dialog')).toContainText('Weather warnings not available');
    await expectNoAccessibilityViolations(page);
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByTestId('answer')).toContainText(
      /Saturday: take care.*Be back by 1\d:00: thunderstorms later/,
    );
  });

  test('an orange bulletin marks the card, and leaves good-weather lists', async ({ page }) => {
    const card = page
      .getByTestId('place-card')
      .filter({ hasText: 'Point Sublime des gorges du Tarn' });
    await page.goto('/?q=gorges');
    await expect(card).toContainText('Orange warning (demo)');

    await page.getByRole('switch', { name: 'Good weather next 3 days' }).click();
    await expect(card).toHaveCount(0);
    await expect(page.getByTestId('place-card').first()).toBeVisible();

    await openPlace(page, 'Point Sublime des gorges du Tarn');
    await expect(page.getByTestId('answer')).toContainText('Today: not advised');
    await page.getByTestId('answer').click();
    await expect(page.getByRole('dialog')).toContainText(/Lozère · valid until.*Demo bulletin/s);
  });

  test('a tidal causeway gives its low water, and any date’s tides offline', async ({ page }) => {
    test.setTimeout(REGION_TIMEOUT_MS);
    await saveRegion(page, { name: 'Gois', bbox: [-2.13, 46.928, -2.124, 46.932] });
    await openPlace(page, 'Passage du Gois');
    await expect(page.getByTestId('answer')).toContainText(/take care.*low water \d\d:\d\d/);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await disconnectAndReload(page);

    await page.getByRole('button', { name: /^Tides, coefficient/ }).click();
    await page.getByLabel('Another day').fill('2033-03-03');
    const sheet = page.getByRole('dialog');
    await expect(sheet).toContainText(/3\sMarch 2033.*High water.*Coef\. 1[01]\d/);
    await expect(sheet).toContainText(/does not guarantee a safe crossing.*L’Herbaudière/);
    await expectNoAccessibilityViolations(page);
  });
});
