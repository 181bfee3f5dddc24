import { readFile } from 'node:fs/promises';

import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { expectColorShare } from './support/pixels';

const TRACK_COLOR = '#B5482A';

test('acceptance check 5: a trail of 4 km with 400 m up and down takes 1 h 48 min', async ({
  page,
}) => {
  await page.goto('/?q=sentier+pariou');
  const card = page.getByRole('button', { name: /^Sentier du puy de Pariou, Hike/ });
  await expect(card).toContainText('4.0 km · D+ 400 m · 1 h 48 min');
  await card.click();

  for (const name of ['Distance, 4.0 km', 'Total ascent, 400 m', 'Total descent, 400 m']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expect(page.getByRole('group', { name: 'Duration without breaks' })).toContainText(
    '1 h 48 min',
  );
  await expect(page.getByRole('img', { name: /^Highest point\. Today/ })).toBeVisible();
  await expectNoAccessibilityViolations(page);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export GPX' }).click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('sentier-du-puy-de-pariou.gpx');
  expect(await readFile(await download.path(), 'utf8')).toContain('<trkpt');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('dragging the chart moves the marker along the track, and a vertical swipe scrolls', async ({
    page,
  }) => {
    await openPlace(page, 'Chemin de Nietzsche');
    const slider = page.getByRole('slider', { name: 'Position along the trail' });
    await expect(page.getByTestId('scrub-cursor')).toBeAttached();
    const getMarkerBox = (name) => page.getByRole('img', { name, exact: true }).boundingBox();
    const measureMarkerGap = async (name) => {
      const [marker, target] = [await getMarkerBox('Selected point'), await getMarkerBox(name)];
      return Math.hypot(marker.x - target.x, marker.y - target.y);
    };
    await getMarkerBox('Start');
    const { x, y: top, width, height } = await slider.boundingBox();
    const y = top + height / 2;
    const session = await page.context().newCDPSession(page);
    const swipeBy = async (startX, deltaX, deltaY) => {
      for (let step = 0; step <= 10; step++) {
        await session.send('Input.dispatchTouchEvent', {
          type: step === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [{ x: startX + (deltaX * step) / 10, y: y + (deltaY * step) / 10 }],
        });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    };

    await page.mouse.move(x + 10, y);
    await page.mouse.down();
    await page.mouse.move(x + width + 30, y, { steps: 20 });
    await page.mouse.up();
    await expect.poll(() => measureMarkerGap('Finish')).toBeLessThan(2);

    await slider.press('Home');
    await expect.poll(() => measureMarkerGap('Start')).toBeLessThan(2);

    await swipeBy(x + 10, width / 2, -12);
    await expect.poll(() => measureMarkerGap('Start')).toBeGreaterThan(20);
    await expect(page.getByText(/^\d\.\d\skm · \d+\sm · \+\d+%$/)).toBeVisible();
    expect((await slider.boundingBox()).y).toBe(top);

    const distanceM = await slider.getAttribute('aria-valuenow');
    await swipeBy(x + 20, 4, -120);
    await expect.poll(async () => (await slider.boundingBox()).y).toBeLessThan(top - 50);
    await expect(slider).toHaveAttribute('aria-valuenow', distanceM);
  });
});

test('the full-screen map draws the track', async ({ page }) => {
  const place = await openPlace(page, 'Sentier du puy de Pariou');
  await page.goto(`/place/${place.id}/map`);
  await expect(page.getByRole('img', { name: 'Start and finish' })).toBeInViewport();
  await expectColorShare(page.getByTestId('map-view'), TRACK_COLOR, 0.002);
});

test('hike filters narrow Explore, survive a reload and apply to the Map tab', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Filters' }).click();
  const sheet = page.getByRole('dialog');
  for (const label of ['With children', 'Easy', 'Up to 2 h', 'More hike filters', 'Loop']) {
    await sheet.getByText(label, { exact: true }).click();
  }
  await sheet.getByRole('button', { name: 'Show places' }).click();
  await expect(page).toHaveURL(/shape=loop/);
  await page.reload();

  const cards = page.getByTestId('place-card');
  await expect(cards.filter({ hasText: 'Sentier des Ocres' })).toBeVisible();
  await expect(cards.filter({ hasNotText: 'Easy' })).toHaveCount(0);
  await expectNoAccessibilityViolations(page);
  const hikeCount = await cards.count();

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page).toHaveURL(/\/map.*difficulty=easy/);
  await expect(page.getByRole('button', { name: 'Filters, 4 active' })).toBeVisible();
  await expect(page.getByRole('button', { name: /, Hike, Easy, / })).toHaveCount(hikeCount);
});
