import { createSavedPlace } from '@vadrouille/domain/checklists/saved-place';

import { createContributor, createContributors } from '../test/contribution-client';
import { insertPlace } from '../test/factories/place-factory';
import { getButton, pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { storeSession } from './support/sign-in';

test.use({ hasTouch: true });

/**
 * Taps one point twice. The page's clock is paused meanwhile, so the machine's load has no effect.
 * `isSettled` delays the second tap until the first has moved the next row under the finger.
 */
async function doubleTap(page, locator, isSettled = async () => true) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  for (const offset of [0, 5]) {
    await page.touchscreen.tap(x + width / 2 + offset, y + height / 2);
    await page.clock.runFor(150);
    // Each step runs the zero-delay timers with which a response is rendered.
    await expect.poll(() => page.clock.runFor(5).then(isSettled)).toBe(true);
  }
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap removes one favorite, and one Undo restores several', async ({ page }) => {
  await page.goto('/');
  const hearts = page.getByRole('button', { name: /^Remove from favourites/ });
  for (const count of [1, 2, 3]) {
    await getButton(page, /^Add to favourites/)
      .first()
      .click();
    await expect(hearts).toHaveCount(count);
  }
  await page.goto('/plan?segment=favorites');
  await doubleTap(page, hearts.first());
  await expect(hearts).toHaveCount(2);
  await hearts.first().press('Enter');
  await expect(page.getByText('2 items removed')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(hearts).toHaveCount(3);
});

test('a double tap requests one sign-in code', async ({ page }) => {
  let requestCount = 0;
  page.on('request', (request) => request.url().endsWith('/auth/request') && requestCount++);
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email address' }).fill('lea@example.org');
  await doubleTap(page, getButton(page, 'Email me a code'));
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeVisible();
  expect(requestCount).toBe(1);
});

test('a double tap sends one danger, and does not fall through the closing sheet', async ({
  page,
  context,
  backend,
}) => {
  await storeSession(page, await createContributor(backend));
  const place = await openPlace(page, 'Grand Balcon Nord');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude: place.lon, latitude: place.lat, accuracy: 5 });
  await doubleTap(page, getButton(page, 'Report'));
  await page.getByRole('radio', { name: 'Rockfall' }).click();
  await expect(page.getByText('This pin will be published')).toBeVisible();
  await doubleTap(page, getButton(page, 'Warn others'));

  const banners = page.getByRole('region', { name: 'Dangers' }).getByRole('button');
  await expect(banners).toHaveText([/Rockfall/]);
  await expect(page).toHaveURL(`/place/${place.id}`);
  await expect(getButton(page, 'Add to plan')).toBeVisible();
});

test('quick taps on a zoom button all count', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 800 });
  await page.goto('/map?center=2,47&zoom=8');
  await page.getByRole('region', { name: /^Map of/ }).waitFor();
  await doubleTap(page, getButton(page, 'Zoom in'));
  await expect(page).toHaveURL(/zoom=10/);
});

test('a double tap removes one trip stop', async ({ page }) => {
  const { items } = await (await page.request.get('/places?category=castle&limit=4')).json();
  const stops = items.map((place) => ({ place: createSavedPlace(place), date: null }));
  const trips = [{ id: 'castles', name: 'Castles', stops, doneItemKeys: [] }];
  await page.goto('/health');
  await page.evaluate(
    (state) => localStorage.setItem('vadrouille.trips', JSON.stringify({ version: 1, state })),
    { trips },
  );
  await page.goto('/trip/castles');
  const stopCards = page.getByRole('group', { name: /^Stop \d/ });
  await expect(stopCards).toHaveCount(4);
  await expect(page.getByText('Finding the route…')).toHaveCount(0);
  await doubleTap(page, getButton(page, `Remove ${items[0].name}`));
  await expect(stopCards).toHaveCount(3);
});

test('a double tap approves one item of the moderation queue', async ({ page, backend }) => {
  const place = await insertPlace(backend.database);
  backend.submissionChecker.setVerdict('review', ['profanity']);
  for (const author of await createContributors(backend, 3)) await author.writeReview(place.id);
  const moderator = await createContributor(backend, { role: 'moderator' });
  await storeSession(page, moderator);
  await page.goto('/moderation?section=reviews');
  const cards = page.getByRole('article');
  await doubleTap(page, getButton(cards.first(), 'Approve'), async () => (await cards.count()) < 3);
  await page.reload();
  await expect(cards).toHaveCount(2);
});

test('a double tap flags one photo', async ({ page, backend }) => {
  const [author, voter, ...earlierVoters] = await createContributors(backend, 4);
  const { id: placeId, name } = await insertPlace(backend.database, {
    name: 'Cascade des Merlettes',
  });
  for (let index = 0; index < 3; index++) {
    const photo = (await author.uploadPhoto({ placeId })).json();
    // The third flag hides a photo, which moves the next card up.
    for (const earlierVoter of earlierVoters)
      await earlierVoter.castVote('photo', photo.id, 'flag');
  }
  await storeSession(page, voter);
  await page.goto('/community?segment=queue');
  const cards = page.getByTestId('queue-photo').filter({ hasText: name });
  const flag = cards.first().getByRole('checkbox', { name: 'Not appropriate' });
  await doubleTap(page, flag, async () => (await cards.count()) < 3);
  await page.reload();
  await expect(cards).toHaveCount(2);
});
