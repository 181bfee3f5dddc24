import { createCourse } from '@vadrouille/domain/navigation/create-course';
import { getPoseAtDistance } from '@vadrouille/domain/navigation/indexed-line';

import { createContributor } from '../test/contribution-client';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { storeSession } from './support/sign-in';

const TRAIL_NAME = 'Grand Balcon Nord';

async function findTrailPoint(page, place, distanceM) {
  const trail = await (await page.request.get(`/places/${place.id}/trail`)).json();
  const { line } = createCourse({ kind: 'trail', trail, isReversed: false });
  return getPoseAtDistance(line, distanceM).point;
}

test('acceptance check 10: an unconfirmed danger reported 73 h ago shows no banner', async ({
  page,
  backend,
}) => {
  const place = await openPlace(page, TRAIL_NAME);
  const author = await createContributor(backend);
  const report = { placeId: place.id, ...(await findTrailPoint(page, place, 1200)) };
  for (const [type, ageH] of [
    ['rockfall', 73],
    ['flooding', 71],
  ]) {
    backend.clock.setNow(new Date(Date.now() - ageH * 3_600_000));
    const response = await author.sendRequest('POST', '/dangers', { ...report, type });
    expect(response.json().status).toBe('active');
  }
  backend.clock.setNow(null);

  await page.reload();
  const banners = page.getByRole('region', { name: 'Dangers' }).getByRole('button');
  await expect(banners).toHaveText([/Flooding at km\s1\.2/]);
  await expect(page.getByText('Rockfall')).toHaveCount(0);
});

test('an explorer reports a danger in three taps, and resolves it from the map', async ({
  page,
  context,
  backend,
}) => {
  test.slow();
  await storeSession(page, await createContributor(backend));
  await context.grantPermissions(['geolocation']);
  const place = await openPlace(page, TRAIL_NAME);
  const { lon, lat } = await findTrailPoint(page, place, 3200);
  await context.setGeolocation({ longitude: lon, latitude: lat, accuracy: 5 });

  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('radio', { name: 'Rockfall' }).click();
  await expect(page.getByText('This pin will be published')).toBeVisible();
  await page.getByRole('button', { name: 'Warn others' }).click();

  await expect(page.getByRole('button', { name: 'Rockfall at km 3.2, Reported' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Rockfall at km 3.2' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Danger: Rockfall' })).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.goto(`/map?center=${lon},${lat}&zoom=14`);
  const marker = page.getByRole('button', { name: 'Danger: Rockfall' });
  await marker.click();
  await page.getByRole('button', { name: 'Mark as resolved' }).click();
  await page.getByRole('button', { name: 'Yes, it’s over' }).click();
  await expect(page.getByText('Marked as resolved.')).toBeVisible();
  await expect(marker).toHaveCount(0);
  expect((await (await page.request.get(`/places/${place.id}/dangers`)).json()).items).toEqual([]);
});
