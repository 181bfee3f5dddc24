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

test('draws every listed place on our tiles, and keeps its camera and filters', async ({
  page,
  backend,
}) => {
  const places = await backend.database
    .selectFrom('places')
    .select('category')
    .where('status', '=', 'published')
    .where('isListed', '=', true)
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

test('follows the position, and grays it once the signal is lost', async ({ page, context }) => {
  await page.clock.install();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude: 2, latitude: 47, accuracy: 30 });
  await page.goto('/map?center=2,47&zoom=16');
  const dot = page.getByRole('img', { name: 'Your position' });
  const { y } = await dot.boundingBox();
  await context.setGeolocation({ longitude: 2, latitude: 47.0005, accuracy: 30 });
  await expect.poll(async () => y - (await dot.boundingBox()).y).toBeCloseTo(34, -1);

  await context.setGeolocation(null);
  await page.clock.fastForward(61_000);
  await expect(page.getByRole('img', { name: 'Your last known position' })).toBeVisible();
});

test('draws the tiles that failed offline after reconnecting', async ({ page, context }) => {
  let failureCount = 0;
  await page.route('**/tiles/**', (route) => route.abort().then(() => failureCount++));
  await page.goto('/map?center=-3,46.5&zoom=12');
  await expect.poll(() => failureCount).toBeGreaterThan(5);
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await page.unroute('**/tiles/**');
  await context.setOffline(false);
  await expectColorShare(getMap(page), SEA_COLOR, 0.5);
});

test('a banner that covers the notch leaves no gap above a title', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47 } });
  await page.goto('/plan');
  const title = page.getByRole('heading', { level: 1 });
  await expect.poll(async () => (await title.boundingBox()).y).toBeGreaterThan(47);
  const margin = (await title.boundingBox()).y - 47;

  await context.setOffline(true);
  const { height } = await page.getByRole('alert').boundingBox();
  await expect.poll(async () => (await title.boundingBox()).y - height).toBeCloseTo(margin, 0);
});
