import { computeDistanceM, METERS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { createCourse } from '@vadrouille/domain/navigation/create-course';
import { findNearestPoint, getPoseAtDistance } from '@vadrouille/domain/navigation/indexed-line';

import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { expectColorShare } from './support/pixels';

const ROUTE_COLOR = '#1D5C8C';
const ANNECY = { longitude: 6.124, latitude: 45.8985, accuracy: 5 };

function isRouteUrl(url) {
  return new URL(url).pathname === '/route';
}

async function waitForRouteLine(page) {
  const response = await page.waitForResponse((response) => isRouteUrl(response.url()));
  return createCourse({ kind: 'route', route: await response.json() }).line;
}

/** Sets the browser's geolocation, and waits for the next frame. */
async function moveTo(page, { lon, lat }) {
  await page.context().setGeolocation({ longitude: lon, latitude: lat, accuracy: 5 });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

async function moveAlong(page, line, fromM, toM) {
  for (let distanceM = fromM; distanceM < toM; distanceM += 100) {
    await moveTo(page, getPoseAtDistance(line, distanceM).point);
  }
  await moveTo(page, getPoseAtDistance(line, toM).point);
}

/** Sends five fixes about 60 m to the side of the point at `fromM` on `line`. */
async function moveOffRoute(page, line, fromM) {
  const { point } = getPoseAtDistance(line, fromM);
  const lonScale = Math.cos((point.lat * Math.PI) / 180);
  const offsetPoint = (angle, distanceM) => ({
    lon: point.lon + (Math.sin(angle) * distanceM) / METERS_PER_DEGREE / lonScale,
    lat: point.lat + (Math.cos(angle) * distanceM) / METERS_PER_DEGREE,
  });
  const angle = Array.from({ length: 63 }, (_, index) => index / 10).find((angle) => {
    const candidate = offsetPoint(angle, 60);
    return computeDistanceM(candidate, findNearestPoint(line, candidate)) > 58;
  });
  for (const distanceM of [60, 61, 62, 61, 60]) await moveTo(page, offsetPoint(angle, distanceM));
}

test.describe('with location', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: ANNECY,
    contextOptions: { reducedMotion: 'reduce' },
  });

  test('a walk strays 60 m, is recalculated once, loses the network and still arrives', async ({
    page,
    context,
  }) => {
    await openPlace(page, "Plage d'Albigny");
    let routeRequestCount = 0;
    page.on('request', (request) => (routeRequestCount += Number(isRouteUrl(request.url()))));
    const [line] = await Promise.all([waitForRouteLine(page), pressButton(page, 'Directions')]);
    await expect(page.getByRole('tab', { name: 'Walk' })).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByText(/^Demo route:/)).toBeVisible();
    await expectNoAccessibilityViolations(page);

    await pressButton(page, 'Start');
    const instruction = page.getByTestId('instruction').getByRole('heading');
    await expect(instruction).toHaveText(/^[\d.]+\sk?m$/);
    await moveAlong(page, line, 0, 400);
    expect(routeRequestCount).toBe(1);
    await expectNoAccessibilityViolations(page);

    const [newLine] = await Promise.all([waitForRouteLine(page), moveOffRoute(page, line, 400)]);
    await expect(page.getByText('Recalculating…')).toBeHidden();
    await moveAlong(page, newLine, 0, 200);
    await expect(instruction).toHaveText(/^[\d.]+\sk?m$/);

    await context.setOffline(true);
    await expect(page.getByText('Offline · guidance continues')).toBeVisible();
    await moveAlong(page, newLine, 300, 600);
    // The position marker alone covers under 0.3% of the map.
    await expectColorShare(page.getByTestId('map-view'), ROUTE_COLOR, 0.004);
    await moveAlong(page, newLine, 700, newLine.lengthM);
    await expect(instruction).toHaveText('You have arrived');
    expect(routeRequestCount).toBe(2);

    await pressButton(page, 'Done');
    await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
    await expect(page.getByRole('button', { name: /resume navigation$/ })).toBeHidden();
  });

  test('a trail warns of a turn at a junction, also offline and after a reload', async ({
    page,
    context,
  }) => {
    const place = await openPlace(page, 'Sentier du puy de Pariou');
    const trail = await (await page.request.get(`/places/${place.id}/trail`)).json();
    const { line, turns } = createCourse({ kind: 'trail', trail, isReversed: false });
    const { lineM } = turns.find(
      ({ forward }) => forward?.type.endsWith('left') && forward.type !== 'keep_left',
    );
    await moveAlong(page, line, lineM - 400, lineM - 400);
    await pressButton(page, 'Start trail');
    await pressButton(page, 'Start');
    const instruction = page.getByTestId('instruction');
    await expect(instruction).toContainText('Follow the trail');

    await moveAlong(page, line, lineM - 300, lineM - 200);
    await expect(instruction).toContainText(/200\smTurn (sharp )?left/);
    await page.reload();
    await expect(instruction).toContainText(/Turn (sharp )?left/);
    await context.setOffline(true);
    await moveAlong(page, line, lineM - 150, lineM - 50);
    await expect(instruction).toContainText(/50\smTurn (sharp )?left/);
    await expectNoAccessibilityViolations(page);
  });

  test('a trail is followed in reverse without a network, and resumes in one tab at a time', async ({
    page,
    context,
  }) => {
    const place = await openPlace(page, 'Sentier du puy de Pariou');
    const trail = await (await page.request.get(`/places/${place.id}/trail`)).json();
    const { line } = createCourse({ kind: 'trail', trail, isReversed: true });
    await moveAlong(page, line, 0, 0);
    await expect(page.getByRole('img', { name: 'Start and finish' })).toBeVisible();
    await context.setOffline(true);

    await pressButton(page, 'Start trail');
    await page.getByRole('radio', { name: /^Reverse direction/ }).click();
    await pressButton(page, 'Start');
    const instruction = page.getByTestId('instruction');
    await expect(instruction).toContainText('Follow the trail');
    await expect(page.getByText('400 m left to climb')).toBeVisible();
    const startBox = await page.getByTestId('profile-position').boundingBox();

    await moveAlong(page, line, 100, 1000);
    await expect(page.getByTestId('trip-summary')).toContainText(/3\skm · arrive/);
    const box = await page.getByTestId('profile-position').boundingBox();
    expect(box.x).toBeGreaterThan(startBox.x + 50);
    expect(box.y).toBeLessThan(startBox.y);

    await moveOffRoute(page, line, 1000);
    await expect(instruction).toContainText(/Off the trailThe trail is 60\sm/);
    await moveAlong(page, line, 1000, 1000);

    await context.setOffline(false);
    await page.goto('/');
    await pressButton(page, `${place.name}, resume navigation`);
    await expect(page.getByTestId('trip-summary')).toContainText(/3\skm · arrive/);

    const secondPage = await context.newPage();
    await secondPage.goto('/');
    const resumeButton = secondPage.getByRole('button', { name: /resume navigation$/ });
    await expect(resumeButton).toBeVisible();
    await expect(page.getByText('Navigation moved to another tab')).toBeVisible();
    // Headless Chromium keeps every tab visible, and so never fires this event.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByTestId('trip-summary')).toContainText(/3\skm · arrive/);
    await expect(resumeButton).toBeHidden();
    await secondPage.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await pressButton(page, 'Continue here');
    await expect(resumeButton).toBeHidden();
    await secondPage.close();

    await pressButton(page, 'Emergency');
    const { lat } = getPoseAtDistance(line, 1000).point;
    await expect(page.getByRole('dialog')).toContainText(`${lat.toFixed(5)}° N`);
    await pressButton(page, 'Close');
    await pressButton(page, 'End');
    await pressButton(page, 'End navigation');
    await expect(page).toHaveURL(/walk-summary/);
    await expect(page.getByRole('button', { name: /resume navigation$/ })).toBeHidden();
  });
});

test('with location denied, the route starts at a point picked on the map', async ({ page }) => {
  await page.context().grantPermissions([]);
  await openPlace(page, "Plage d'Albigny");
  await pressButton(page, 'Directions');
  await expect(page.getByRole('button', { name: 'Start from here' })).toBeDisabled();
  const { x, y } = await page.getByRole('img', { name: /^Plage d.Albigny$/ }).boundingBox();
  await page.mouse.click(x - 30, y + 40);
  await pressButton(page, 'Start from here');
  await page.getByRole('tab', { name: 'Car' }).click();
  await expect(page).toHaveURL(/mode=car/);

  await page.reload();
  await expect(page.getByText('From the point you chose')).toBeVisible();
  await expect(page.getByText(/^The road ends short of the place/)).toBeVisible();
  await pressButton(page, 'Start');
  await expect(page.getByText(/^Guidance needs your position/)).toBeVisible();
});
