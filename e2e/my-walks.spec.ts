import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';

import { formatGpx, formatGpxTrack, formatKml } from '../test/factories/track-file-factory';
import { createLine, TRAILHEAD } from '../test/factories/trail-factory';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { getButton, pressButton } from './support/buttons';
import { disconnectAndReload } from './support/disconnect';
import { expect, test } from './support/fixtures';

// prettier-ignore
const LINE = createLine([[0, 0, 1000], [0, 2000, 1400], [0, 0, 1000]]);

async function pickFile(page, name, content) {
  await page.goto('/plan?segment=walks');
  await pressButton(page, 'New walk');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /^Open a file/);
  const buffer = Buffer.from(content);
  await (await chooserPromise).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test.use({ serviceWorkers: 'allow' });

test.describe('my walks', { tag: '@walks' }, () => {
  test('a chosen track has what a hike has, also offline', async ({ page }) => {
    const { lon, lat } = offsetCoordinates(TRAILHEAD, 0, 1000);
    const waypoint = `<wpt lat="${lat}" lon="${lon}"><name>Fontaine</name></wpt>`;
    const tracks = formatGpxTrack('Variante', LINE.slice(0, 50)) + formatGpxTrack('Crête', LINE);
    const urls = [];
    page.on('request', (request) => urls.push(request.url()));
    await pickFile(page, 'amis.gpx', formatGpx(waypoint + tracks));
    await pressButton(page, /^Crête/);

    const expectHikeSections = async () => {
      await expect(page.getByRole('group', { name: 'Duration without breaks' })).toContainText(
        '1 h 48 min',
      );
      await expect(page.getByText('Fontaine')).toBeVisible();
      await expect(page.getByRole('img', { name: /^Highest point\. Today/ })).toBeVisible();
    };
    await expectHikeSections();
    await expectNoAccessibilityViolations(page);
    expect(urls.filter((url) => url.endsWith('/tracks/report'))).toHaveLength(1);
    const walkId = page.url().split('/').at(-1);
    expect(urls.filter((url) => url.includes(`/places/${walkId}`))).toEqual([]);

    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await disconnectAndReload(page);
    await expectHikeSections();
    await pressButton(page, 'Start trail');
    await expect(getButton(page.getByRole('dialog'), 'Start')).toBeEnabled();
  });

  test('a dropped file opens, and is renamed, deleted and restored', async ({ page }) => {
    await page.goto('/plan?segment=walks');
    await expect(page.getByText('No walks yet')).toBeVisible();
    const dataTransfer = await page.evaluateHandle(
      (kml) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([kml], 'balade.kml'));
        return transfer;
      },
      formatKml('Balade', LINE),
    );
    await page.dispatchEvent('body', 'drop', { dataTransfer });

    await pressButton(page, 'Rename or delete');
    await page.getByRole('textbox', { name: 'Name' }).fill('Tour du lac');
    await pressButton(page, 'Save');
    await expect(page.getByRole('heading', { name: 'Tour du lac' })).toBeVisible();
    await pressButton(page, 'Rename or delete');
    await pressButton(page, 'Delete this walk');
    await expect(page.getByText('No walks yet')).toBeVisible();
    await pressButton(page, 'Undo');
    await page.getByRole('link', { name: /^Tour du lac, 4\.0/ }).click();
    await page.reload();
    await expect(page.getByRole('group', { name: 'Total ascent, 400 m' })).toBeVisible();
  });

  test('a track outside France has its statistics and a note', async ({ page }) => {
    const line = LINE.map(([lon, lat, elevationM]) => [lon + 15, lat, elevationM]);
    await pickFile(page, 'balkans.gpx', formatGpx(formatGpxTrack('Balkans', line)));

    await expect(page.getByText(/^This walk is outside France/)).toBeVisible();
    await expect(page.getByRole('group', { name: 'Distance, 4.0 km' })).toBeVisible();
  });
});
