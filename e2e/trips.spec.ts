import { readFile } from 'node:fs/promises';

import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/buttons';
import { disconnectAndReload } from './support/disconnect';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { expectColorShare } from './support/pixels';
import { REGION_TIMEOUT_MS } from './support/save-region';

const WATER_COLOR = '#B4D6E6';
const ROUTE_COLOR = '#1D5C8C';

test.use({
  serviceWorkers: 'allow',
  permissions: ['geolocation'],
  geolocation: { longitude: 6.1313, latitude: 45.9001, accuracy: 5 },
  contextOptions: { reducedMotion: 'reduce' },
});

test(
  'a 5-stop trip is ordered, saved offline and reopened with no network',
  { tag: '@planning' },
  async ({ page }) => {
    test.slow(true, 'It renders the tiles of a region');
    await openPlace(page, "Marché de la vieille ville d'Annecy");
    await pressButton(page, 'Add to a road trip');
    await page.getByLabel('Name').fill('Annecy weekend');
    await pressButton(page, 'Create');
    await pressButton(page, 'Open');

    await pressButton(page, 'Add stops');
    for (const name of [
      "Plage d'Albigny",
      "Château d'Annecy",
      'Pont des Amours',
      "Palais de l'Île",
    ]) {
      await page.getByLabel('Search for a place').fill(name);
      await page.getByRole('dialog').getByRole('button', { name }).click();
    }
    await pressButton(page, 'Done');
    await expect(page.getByRole('group', { name: "Stop 2: Plage d'Albigny" })).toBeVisible();
    await pressButton(page, 'Find the quickest order');
    const firstStop = page.getByRole('group', { name: 'Stop 1: Marché' });
    const lastStop = page.getByRole('group', { name: "Stop 5: Plage d'Albigny" });

    await lastStop.getByRole('button', { name: 'Add a date' }).click();
    await page.getByLabel('Another day').fill('2099-08-15');
    await pressButton(page, 'Save');
    await firstStop.getByRole('button', { name: 'Add a date' }).click();
    await page.getByRole('dialog').getByRole('radio').nth(1).click();
    await expect(firstStop).toContainText(/° to .*°, wind/);
    await expectNoAccessibilityViolations(page);

    await page.getByRole('tab', { name: 'Offline' }).click();
    await pressButton(page, 'Save for offline');
    await expect(page.getByText('The saved map covers every stop and every route.')).toBeVisible({
      timeout: REGION_TIMEOUT_MS,
    });

    await disconnectAndReload(page);
    const map = page.getByTestId('map-view').filter({ visible: true });
    await expect(page.getByRole('button', { name: 'Drive to' })).toHaveCount(4);
    await expect(firstStop).toContainText('Saved weather, last updated');
    await expect(lastStop).toContainText('Typical for the season, not a forecast');
    await expectColorShare(map, WATER_COLOR, 0.05);
    await expectColorShare(map, ROUTE_COLOR, 0.001);

    await page.getByRole('tab', { name: 'Offline' }).click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'GPX' }).click();
    const gpx = await readFile(await (await download).path(), 'utf8');
    expect(gpx.match(/<wpt /g)).toHaveLength(5);

    await page.getByRole('tab', { name: 'Stops' }).click();
    await pressButton(page, "Drive to Plage d'Albigny");
    await expect(page.getByText('Leg 4 of 4')).toBeVisible();
    await pressButton(page, 'Leave today');
    await pressButton(page, 'Start');
    await expect(page.getByText('Offline · guidance continues')).toBeVisible();
  },
);
