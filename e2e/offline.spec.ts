import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/buttons';
import { disconnectAndReload } from './support/disconnect';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { expectColorShare } from './support/pixels';
import { REGION_TIMEOUT_MS, saveRegion } from './support/save-region';

const WATER_COLOR = '#B4D6E6';
const ROUTE_COLOR = '#1D5C8C';
const TRACK_COLOR = '#B5482A';

test.use({
  permissions: ['geolocation'],
  geolocation: { longitude: 6.124, latitude: 45.8985, accuracy: 5 },
  contextOptions: { reducedMotion: 'reduce' },
  actionTimeout: REGION_TIMEOUT_MS,
});

test.slow(true, 'Each test renders the tiles of a region');

function getMap(page) {
  return page.getByTestId('map-view').filter({ visible: true });
}

function listCachedPaths(page) {
  return page.evaluate(async () => {
    const requestLists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requestLists.flat().map(({ url }) => new URL(url).pathname);
  });
}

test.describe('with the service worker', { tag: '@offline' }, () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 7: navigation in a downloaded region draws tiles and the route with no network', async ({
    page,
    context,
  }) => {
    await page.goto('/plan');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await saveRegion(page, { name: 'Annecy', bbox: [6.122, 45.896, 6.153, 45.909] });
    const place = await openPlace(page, "Plage d'Albigny");
    const routeResponse = page.waitForResponse(/\/route\?/);
    await pressButton(page, 'Directions');
    const { coordinates } = (await (await routeResponse).json()).geometry;
    await page.waitForFunction(() => localStorage.getItem('vadrouille.recentRoutes'));

    // The last street faces the lake, whose colour only a tile can draw.
    const [longitude, latitude] = coordinates.at(-2);
    await context.setGeolocation({ longitude, latitude, accuracy: 5 });
    await disconnectAndReload(page);
    await expect(page.getByText(/one saved earlier. You’re on it/)).toBeVisible();
    await expectColorShare(getMap(page), WATER_COLOR, 0.05);

    await page.getByRole('tab', { name: /Car|Drive/ }).click();
    await expect(page.getByText(/straight line, not a route/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeDisabled();
    await expectNoAccessibilityViolations(page);
    await pressButton(page, 'Use the saved walking route');

    await pressButton(page, 'Start');
    await expect(page.getByText('Offline · guidance continues')).toBeVisible();
    await expectColorShare(getMap(page), WATER_COLOR, 0.05);
    // The position marker alone covers under 0.3% of the map.
    await expectColorShare(getMap(page), ROUTE_COLOR, 0.004);

    // Zoom 18 is past the highest saved zoom.
    await page.goto(`/map?center=${place.lon},${place.lat}&zoom=18`);
    await expect(getMap(page).getByRole('button', { name: place.name })).toBeVisible();
    await expectColorShare(getMap(page), WATER_COLOR, 0.05);

    // This screen's chunk has never been opened.
    await page.goto('/privacy');
    await expect(page.getByText(/last 20 routes/)).toBeVisible();
    const buildFilePattern = /^\/(_expo\/|assets\/|index\.html$|favicon\.ico$)/;
    const cachedPaths = await listCachedPaths(page);
    expect(cachedPaths.filter((path) => !buildFilePattern.test(path))).toEqual([]);
  });
});

test(
  'a saved hike is found, opened and followed while the server does not respond',
  { tag: '@offline' },
  async ({ page }) => {
    const response = await page.request.get('/places?q=Sentier du puy de Pariou');
    const [{ name, lon, lat }] = (await response.json()).items;
    await saveRegion(page, {
      name: 'Pariou',
      bbox: [lon - 0.01, lat - 0.007, lon + 0.01, lat + 0.007],
    });

    let isServerUnresponsive = true;
    await page.route('**/*', (route) => {
      const isApiRequest = ['xhr', 'fetch'].includes(route.request().resourceType());
      return isServerUnresponsive && isApiRequest ? undefined : route.continue();
    });
    await page.goto('/');
    await expect(page.getByText('Showing places from your offline maps only.')).toBeVisible();
    await page.getByRole('searchbox').fill('plage');
    await expect(page.getByText('No saved place found')).toBeVisible();
    await page.getByRole('searchbox').fill('RANDONNÉES pario');
    await expect(page.getByTestId('place-card')).toHaveCount(1);

    await page.getByTestId('place-card').getByText(name).click();
    await expect(page.getByTestId('weather-panel')).toContainText('Saved weather, last updated');
    await expect(page.getByTestId('highest-point-weather')).toContainText('last updated');
    await expect(page.getByTestId('climate-panel')).toContainText(/best/i);
    await page.context().setGeolocation({ longitude: lon, latitude: lat, accuracy: 5 });
    await pressButton(page, 'Start trail');
    await pressButton(page, 'Start');
    await expect(page.getByTestId('instruction')).toBeVisible();
    await expectColorShare(getMap(page), TRACK_COLOR, 0.002);

    await page.goto('/');
    await expect(page.getByText('Showing places from your offline maps only.')).toBeVisible();
    await page.getByRole('searchbox').fill('plage');
    await expect(page.getByText('No saved place found')).toBeVisible();
    isServerUnresponsive = false;
    await expect(page.getByTestId('place-card').first()).toContainText('Beach');
    await expect(page.getByText('Showing places from your offline maps only.')).toBeHidden();
  },
);
