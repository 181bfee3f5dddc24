import { importGeneratedRun } from '../dev/server/forecast/generated-run';
import { insertPlace } from '../test/factories/place-factory';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const WEDNESDAY = '2027-07-14';
const SATURDAY = '2027-07-17';
const HIKE_NAME = 'Boucle du Roc de Chère';
const MUSEUM_NAME = 'Musée du lac';

test(
  'a wet hike moves to a better day, and to its Plan B',
  { tag: '@planning' },
  async ({ page, backend }) => {
    backend.clock.setNow(`${WEDNESDAY}T08:00Z`);
    await page.clock.install({ time: `${WEDNESDAY}T08:00Z` });
    await importGeneratedRun(backend, {
      firstDate: WEDNESDAY,
      dayCount: 5,
      getDay: (_point, date) => ({
        minTemperatureC: 16,
        maxTemperatureC: 26,
        windKmh: 10,
        precipitationMm: date === SATURDAY ? 0 : 11,
        cloudCover: date === SATURDAY ? 0.1 : 0.9,
      }),
    });
    const response = await page.request.get('/places', { params: { q: HIKE_NAME } });
    const { id, lon, lat } = (await response.json()).items[0];
    await insertPlace(backend.database, {
      name: MUSEUM_NAME,
      category: 'museum',
      lon,
      lat: lat + 0.01,
      notability: 700,
    });
    const hike = page.getByRole('group', { name: HIKE_NAME });
    const museum = page.getByRole('group', { name: MUSEUM_NAME });
    const thursdayOption = page.getByRole('radio', { name: /Thursday 15 July, Rain/ });

    await page.goto(`/place/${id}`);
    await page.getByRole('button', { name: 'Add to plan' }).click();
    await page.getByRole('button', { name: 'My checklist' }).click();
    await hike.getByRole('button', { name: 'Pick a day' }).click();
    await expect(page.getByRole('radio', { name: /17\sJuly, Best day, Dry/ })).toBeVisible();
    await expect(page.getByRole('radio', { name: /20\sJuly, Usually/ })).toBeVisible();
    await thursdayOption.click();

    await expect(hike).toContainText(/11\smm of rain due on Thursday/);
    await hike.getByRole('button', { name: 'Add: Rain jacket' }).click();
    await expectNoAccessibilityViolations(page);
    await hike.getByRole('button', { name: 'Move to Saturday' }).click();
    await expect(hike).toContainText('This is the best day of the week.');
    await expect(hike).toContainText(/Highest point: dry, \d\d°, light wind/);

    await hike.getByRole('button', { name: 'Saturday 17 July' }).click();
    await thursdayOption.click();
    await hike.getByRole('button', { name: 'See Plan B' }).click();
    await page.getByRole('dialog').getByRole('button', { name: MUSEUM_NAME }).click();
    await page.getByRole('button', { name: 'Go here instead' }).click();
    await expect(museum.getByRole('checkbox', { name: 'Booked ticket' })).toBeInViewport();

    await page.reload();
    await expect(museum.getByRole('button', { name: 'Thursday 15 July' })).toBeVisible();
    await expect(hike.getByRole('button', { name: 'Pick a day' })).toBeVisible();
    await expect(hike.getByRole('checkbox', { name: 'Rain jacket' })).toBeVisible();
  },
);
