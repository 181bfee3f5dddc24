import { computeDistanceM, offsetCoordinates } from '@vadrouille/domain/geo/coordinates';

import { drawLandscape } from '../dev/server/contributions/draw-landscape';
import { createContributor } from '../test/contribution-client';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { storeSession } from './support/sign-in';

const HOME = { lon: 6.1, lat: 45.88 };

test.use({
  permissions: ['geolocation'],
  geolocation: { longitude: HOME.lon, latitude: HOME.lat, accuracy: 3 },
  contextOptions: { reducedMotion: 'reduce' },
});

async function walkNorth(page, fromM, toM) {
  for (let northM = fromM; northM <= toM; northM += 25) {
    const { lon, lat } = offsetCoordinates(HOME, 0, northM);
    await page.context().setGeolocation({ longitude: lon, latitude: lat, accuracy: 3 });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  }
}

test(
  'a recording survives a reload, enters the history and is published without its ends',
  { tag: '@walks' },
  async ({ page, backend }) => {
    const expectDistance = (text) =>
      expect(page.getByRole('group', { name: /^Distance/ }).last()).toContainText(text);
    backend.submissionChecker.setVerdict('approve');
    await storeSession(page, await createContributor(backend, { locale: 'en' }));
    await page.goto('/record');
    await pressButton(page, 'Start recording');
    await expect(page.getByText('Recording your walk')).toBeVisible();
    await walkNorth(page, 0, 600);
    await expectDistance('0.6');
    await expectNoAccessibilityViolations(page);

    await page.goto('/');
    await pressButton(page, 'Recording interrupted, Continue');
    await expectDistance('0.6');
    await pressButton(page, 'Continue');
    await expect(page.getByText('Recording your walk')).toBeVisible();
    await walkNorth(page, 600, 1000);
    await pressButton(page, 'Finish');
    await pressButton(page, 'Save the walk');
    await expect(page).toHaveURL(/walk-summary/);
    await expectDistance('1.0');
    await expectNoAccessibilityViolations(page);

    await page.goto('/walk-history');
    await expect(page.getByText('1 walk', { exact: true })).toBeVisible();
    await expectNoAccessibilityViolations(page);
    await page.getByRole('button', { name: /^Walk of/ }).click();
    await pressButton(page, 'More');
    await pressButton(page, 'Publish as a new hike');
    await pressButton(page, 'Continue');
    await page.getByRole('textbox', { name: 'Name' }).fill('Sentier des Trois Fontaines');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Library');
    const buffer = await drawLandscape('cove');
    await (await fileChooser).setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
    const submission = page.waitForResponse(
      (response) => response.request().method() === 'POST' && response.url().endsWith('/places'),
    );
    await pressButton(page, 'Submit');
    const place = await (await submission).json();
    await expect(page.getByRole('group', { name: place.name })).toContainText('Published');

    expect(computeDistanceM(HOME, place)).toBeCloseTo(200, -1);
    const trail = await (await page.request.get(`/places/${place.id}/trail`)).json();
    expect(trail.distanceKm).toBeCloseTo(0.6, 1);
  },
);
