import { readFile } from 'node:fs/promises';

import { getTrackSegments } from '@vadrouille/domain/trails/trail';
import { writeGpx } from '@vadrouille/domain/trails/write-gpx';

import { createContributor } from '../test/contribution-client';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { REGION_TIMEOUT_MS } from './support/save-region';

const WALK_NAME = 'Lacs & cols';

async function chooseFile(page, buttonName, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles({ name: 'file.gpx', mimeType: 'text/plain', buffer });
}

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

/** Opens the start of a catalogue hike as a private walk. */
async function importWalk(page) {
  const place = await openPlace(page, 'Grand Balcon Nord');
  const trail = await (await page.request.get(`/places/${place.id}/trail`)).json();
  const points = getTrackSegments(trail.track)[0].slice(0, 20);
  const gpx = writeGpx({ name: WALK_NAME, track: [points] });
  await page.goto('/plan?segment=walks');
  await pressButton(page, 'New walk');
  await chooseFile(page, /^Open a file/, Buffer.from(gpx));
  await expect(page.getByRole('heading', { name: WALK_NAME })).toBeVisible();
  return { place, points };
}

test('@walks a hike is sent to someone without a network', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPlace(page, "Tour des lacs d'Ayous");
  await pressButton(page, /^Tell someone/);
  await context.setOffline(true);
  await pressButton(page, 'Be back 30 minutes later');
  const [time] = (await page.getByText(/^Back by/).textContent()).match(/\d+:\d+/);
  await expectNoAccessibilityViolations(page);
  await pressButton(page, 'Send the message');
  await expect(page.getByText('Message copied')).toBeVisible();

  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(message).toMatch(new RegExp(`Ayous[^]*Expected back: .*${time}[^]*112`));
});

test('@walks a private walk has its dangers and its offline map', async ({ page, backend }) => {
  test.slow();
  const { place, points } = await importWalk(page);
  const [lon, lat] = points[10];
  const author = await createContributor(backend);
  await author.sendRequest('POST', '/dangers', { placeId: place.id, lon, lat, type: 'rockfall' });
  await pressButton(page, /offline/);
  await expect(page.getByRole('button', { name: 'Manage' })).toBeVisible({
    timeout: REGION_TIMEOUT_MS,
  });

  await page.reload();
  await expect(page.getByRole('button', { name: /^Rockfall at km/ })).toBeVisible();
});

test('@walks a backup moves a walk and its checklist to another browser', async ({
  page,
  browser,
  baseURL,
}) => {
  await importWalk(page);
  await pressButton(page, 'Add to plan');
  const expectedGpx = await downloadFile(page, /GPX/);
  await page.goto('/profile');
  await pressButton(page, 'Backup');
  const backup = await downloadFile(page, 'Create a backup');

  const newPage = await browser.newPage({ baseURL });
  await newPage.goto('/profile');
  await pressButton(newPage, 'Backup');
  for (const [buffer, expectedText] of [
    [backup.subarray(0, -100), 'This backup is incomplete'],
    [backup, 'Restored: 1 walk, 1 checklist.'],
    [backup, 'kept as they are: 1 walk, 1 checklist.'],
  ]) {
    await chooseFile(newPage, 'Restore a backup', buffer);
    await expect(newPage.getByText(expectedText)).toBeVisible();
  }
  await expectNoAccessibilityViolations(newPage);

  await newPage.goto('/plan?segment=checklists');
  await newPage.getByRole('link', { name: WALK_NAME }).click();
  expect(await downloadFile(newPage, /GPX/)).toEqual(expectedGpx);
  await newPage.close();
});
