import { insertPlace } from '../test/factories/place-factory';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectColorShare } from './support/pixels';

const SEA_COLOR = '#B4D6E6';
const DARK_SEA_COLOR = '#2E4C57';
const CLUSTER_COLOR = '#27594A';
const BEST_WEATHER_COLOR = '#B4530A';
const BEACH_COLOR = '#85590F';

const getMap = (page) => page.getByRole('region', { name: /^Map (of|around)/ });
const getMarkers = (page) => page.getByTestId('map-view').getByRole('button');
const getZoom = (page) => Number(new URL(page.url()).searchParams.get('zoom'));

async function countMarkedPlaces(page) {
  const labels = await getMarkers(page).evaluateAll((nodes) => nodes.map((node) => node.ariaLabel));
  return labels.reduce((sum, label) => sum + Number(/^(\d+) places/.exec(label)?.[1] ?? 1), 0);
}

test('draws every place on our tiles, and keeps its camera and filters', async ({
  page,
  backend,
}) => {
  const places = await backend.database
    .selectFrom('places')
    .select('category')
    .where('status', '=', 'published')
    .execute();
  await page.goto('/map');
  await expect.poll(() => countMarkedPlaces(page)).toBe(places.length);
  await expectColorShare(getMap(page), SEA_COLOR, 0.1);
  await expectColorShare(getMap(page), CLUSTER_COLOR, 0.02);
  await expectNoAccessibilityViolations(page);
  const cardButtons = page.getByTestId('place-card').locator('> [role=button]');
  await expect(cardButtons).toHaveCount(10);
  const cardHeights = await cardButtons.evaluateAll((nodes) =>
    nodes.map((node) => node.offsetHeight),
  );
  expect(new Set(cardHeights).size).toBe(1);

  await page.getByRole('checkbox', { name: 'Beaches' }).click();
  const beachCount = places.filter(({ category }) => category === 'beach').length;
  await expect.poll(() => countMarkedPlaces(page)).toBe(beachCount);

  await page.getByRole('switch', { name: 'Colour places by weather' }).click();
  const sunnyCluster = page.getByRole('button', { name: /^\d+ places, 3 good days/ }).first();
  await expectColorShare(sunnyCluster, BEST_WEATHER_COLOR, 0.1);
  const initialZoom = getZoom(page);
  await sunnyCluster.click();
  await expect.poll(() => getZoom(page)).toBeGreaterThan(initialZoom + 0.9);

  const zoom = getZoom(page);
  const clusterRequest = page.waitForRequest(/\/clusters/);
  await page.reload();
  const requestedZoom = new URL((await clusterRequest).url()).searchParams.get('zoom');
  expect(Math.abs(Number(requestedZoom) - zoom)).toBeLessThan(0.6);
  await expect(page.getByText('Good days in the next 3')).toBeVisible();

  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect(page.getByRole('checkbox', { name: 'Beaches' })).toBeChecked();
});

test.describe('in dark mode', () => {
  test.use({ colorScheme: 'dark' });

  test('opens both places on one point, each with its own map', async ({ page, backend }) => {
    const names = ['Plage du Large', 'Plage des Dauphins'];
    for (const name of names) {
      await insertPlace(backend.database, { name, category: 'beach', lon: -3, lat: 46.5 });
    }
    await page.goto('/map?center=-3,46.5&zoom=12');
    await page.getByRole('button', { name: '2 places' }).click();

    for (const name of names) {
      await page.getByRole('dialog').getByText(name).click();
      await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
      await expectColorShare(getMap(page), DARK_SEA_COLOR, 0.5);
      await expectColorShare(getMap(page), BEACH_COLOR, 0.003);
      await page.goBack();
    }
    expect(getZoom(page)).toBe(12);
  });
});
