import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { drawLandscape } from '../dev/server/contributions/draw-landscape';
import { createContributor, listPhotoFiles } from '../test/contribution-client';
import { formatUnnamedGpx } from '../test/factories/trail-factory';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';
import { storeSession } from './support/sign-in';

const PLACE_NAME = 'Crique de Moréac';

test.use({ permissions: ['geolocation'], geolocation: { longitude: -2.79, latitude: 47.62 } });

let author;

test.beforeEach(async ({ page, backend }) => {
  author = await createContributor(backend, { locale: 'en' });
  await storeSession(page, author);
});

async function choosePhotos(page, buffers) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  const files = buffers.map((buffer) => ({ name: 'image.jpg', mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
}

async function fillForm(page) {
  await page.goto('/submit-place');
  await page.getByRole('textbox', { name: 'Name' }).fill(PLACE_NAME);
  await page.getByRole('radio', { name: 'Beach' }).click();
}

test('acceptance check 2: Submit stays disabled without a photo', async ({ page }) => {
  await fillForm(page);
  await expect(page.getByText('Add at least one photo')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();

  await choosePhotos(page, [await drawLandscape('cove')]);
  await expect(getButton(page, 'Submit')).toBeEnabled();
  await expectNoAccessibilityViolations(page);
});

test('acceptance check 3: an approved place is published to a second account', async ({
  page,
  backend,
}) => {
  backend.submissionChecker.setVerdict('approve');
  await fillForm(page);
  await choosePhotos(page, [await drawLandscape('cove'), await drawLandscape('shore')]);
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('group', { name: PLACE_NAME })).toContainText('Published');
  await expectNoAccessibilityViolations(page);

  await storeSession(page, await createContributor(backend));
  await page.goto('/?q=moreac');
  await page.getByTestId('place-card').getByText(PLACE_NAME).click();
  await expect(page.getByRole('heading', { name: PLACE_NAME })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 2 of 2' })).toBeVisible();
  // The sample data has no commune outlines.
  await expect(page.getByText(/^CommuneNear \S/)).toBeVisible();
});

test('a hike is published with its GPX track, after a file without one is rejected', async ({
  page,
}) => {
  async function submitWithGpx(content) {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Attach a GPX file').click();
    await (
      await fileChooser
    ).setFiles({ name: 'rive.gpx', mimeType: 'text/xml', buffer: Buffer.from(content) });
    await expect(page.getByText('rive.gpx')).toBeVisible();
    await getButton(page, 'Submit').click();
  }

  await fillForm(page);
  await choosePhotos(page, [await drawLandscape('cove')]);
  await page.getByRole('radio', { name: 'Hike' }).click();
  await submitWithGpx('<gpx/>');
  await expect(page.getByText('This file has no usable track.')).toBeVisible();
  await getButton(page, 'Remove the GPX file').click();
  await submitWithGpx(
    formatUnnamedGpx([
      [-2.79, 47.62],
      [-2.79, 47.638],
    ]),
  );
  await expect(page.getByRole('group', { name: PLACE_NAME })).toContainText('Published');
  const { items } = await (await page.request.get('/places?q=moreac')).json();
  expect(items).toMatchObject([{ trail: { distanceKm: 2 } }]);
});

test('acceptance check 4: a warning names the beach 100 m away', async ({ page, context }) => {
  const beach = await openPlace(page, 'Plage de Conleau');
  await context.setGeolocation({ longitude: beach.lon, latitude: beach.lat + 100 / 111_195 });
  await fillForm(page);
  const warning = page.getByText('Plage de Conleau is 100 m away. Is it the same place?');
  await expect(warning).toBeInViewport();

  await context.setGeolocation({ longitude: 6.14, latitude: 46.2 });
  await getButton(page, 'My position').click();
  await expect(page.getByRole('alert')).toContainText('must be in mainland France');
  await expect(warning).toBeHidden();
});

test('a place submitted with the API unreachable is saved once, after a reload and a lost response', async ({
  page,
  backend,
}) => {
  await fillForm(page);
  await choosePhotos(page, [await drawLandscape('cove')]);
  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await getButton(page, 'Submit').click();
  const card = page.getByRole('group', { name: PLACE_NAME });
  await expect(card).toContainText('Waiting to send');
  await page.reload();
  await expect(card).toContainText('Waiting to send');

  await page.unrouteAll();
  await page.route(
    '/places',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const retriedResponse = page.waitForResponse('/places');
  await page.reload();
  expect((await retriedResponse).status()).toBe(201);
  await expect(card).toContainText('Published');

  const submissions = await author.listItems('/me/submissions');
  expect(submissions).toMatchObject([{ name: PLACE_NAME, photos: [{}] }]);
  expect(await listPhotoFiles(backend, submissions[0].photos[0].id)).toHaveLength(2);
});

test('a rotated 12-megapixel photo is sent upright under 1.5 MB, zoomed and deleted', async ({
  page,
}) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 90 };
  const photo = await sharp({ create: { width: 1344, height: 1008, channels: 3, noise } })
    .resize(4032, 3024)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await openPlace(page, 'Plage de Conleau');
  await getButton(page, 'Photo').click();
  await choosePhotos(page, [Buffer.from('not an image'), photo]);
  await expect(page.getByText('A file couldn’t be opened as a photo')).toBeVisible();
  const uploadResponse = page.waitForResponse('/photos');
  await getButton(page, 'Publish').click();
  const response = await uploadResponse;
  expect(await response.json()).toMatchObject({ width: 1536, height: 2048 });
  expect(Number(await response.request().headerValue('content-length'))).toBeLessThan(1_500_000);

  await page.getByText('View full screen').click();
  const image = page.getByRole('img', { name: 'Photo 1 of 1' }).last();
  const getImageWidth = async () => Math.round((await image.boundingBox()).width);
  // Gesture Handler sets this style once it has loaded.
  const zoomView = page.locator('[style*="touch-action"]').filter({ has: image });
  await zoomView.dblclick();
  await expect.poll(getImageWidth).toBe(390 * 2.5);
  await zoomView.dblclick();
  await expect.poll(getImageWidth).toBe(390);

  await page.goto('/my-photos');
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No photos yet')).toBeVisible();
});

test('real camera files are sent upright', async ({ page }) => {
  test.skip(!process.env.SAMPLE_FILES_DIR, 'SAMPLE_FILES_DIR is not set');
  const names = [
    'landscape_3',
    'landscape_5',
    'landscape_6',
    'portrait_8',
    'iphone_hdr_NO',
    'HMD_Nokia_8.3_5G',
  ];
  const originals = await Promise.all(
    names.map((name) => readFile(path.join(process.env.SAMPLE_FILES_DIR, 'exif', `${name}.jpg`))),
  );
  await fillForm(page);
  await choosePhotos(page, originals);
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('group', { name: PLACE_NAME })).toContainText('Published');

  const readPixels = (file) =>
    sharp(file).autoOrient().resize(8, 8, { fit: 'fill' }).grayscale().raw().toBuffer();
  const [{ photos }] = await author.listItems('/me/submissions');
  for (const [index, original] of originals.entries()) {
    const expectedPixels = await readPixels(original);
    const pixels = await readPixels(await (await page.request.get(photos[index].url)).body());
    const differences = [...pixels].map((value, offset) =>
      Math.abs(value - expectedPixels[offset]),
    );
    expect(Math.max(...differences), names[index]).toBeLessThan(25);
  }
});
