import { importGeneratedRun } from '../dev/server/forecast/generated-run';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';

const TAG = { tag: '@conditions' };

test.use({ timezoneId: 'America/Toronto' });

test(
  'a day opens hour by hour, and a touch on the chart selects an hour',
  TAG,
  async ({ page }) => {
    await openPlace(page, 'Château de Menthon');
    await page.getByTestId('weather-day').nth(1).click();
    const sheet = page.getByRole('dialog');

    await expect(sheet).toContainText(/Freezing (level|down)/);
    await expect(sheet).toContainText('one value every');
    await expect(sheet).toContainText('Demo weather');
    await sheet
      .getByRole('img', { name: /^Temperature by the hour/ })
      .click({ position: { x: 2, y: 20 } });
    await expect(sheet.getByRole('button', { name: 'Previous hour' })).toBeDisabled();
    await sheet.getByRole('button', { name: 'Next hour' }).click();
    await expect(sheet.getByText('01:00', { exact: true })).toBeVisible();
    await expectNoAccessibilityViolations(page);
  },
);

test('a hike recommends a start, which can be moved', TAG, async ({ page, backend }) => {
  // The demo forecast varies with the date, and a day that it rules out has no start.
  const firstDate = '2027-07-14';
  backend.clock.setNow(`${firstDate}T06:00Z`);
  await page.clock.install({ time: `${firstDate}T06:00Z` });
  const day = { minTemperatureC: 16, maxTemperatureC: 24, windKmh: 8, precipitationMm: 0 };
  const getDay = () => ({ ...day, cloudCover: 0.1 });
  await importGeneratedRun(backend, { firstDate, dayCount: 5, getDay });
  await openPlace(page, 'Sentier du puy de Pariou');
  // The generated weather rules out some dates.
  const name = /^When to set off.*(Leave .*sunset at|no start time to recommend)/;
  await page.getByRole('button', { name }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio').nth(2).click();
  const passages = sheet.getByTestId('passage');
  await expect(passages).toHaveCount(5);
  const readStartMin = async () => {
    const [hours, minutes] = (await passages.first().textContent()).split(/\D/, 2).map(Number);
    return hours * 60 + minutes;
  };
  const startMin = await readStartMin();

  await sheet.getByRole('button', { name: 'Start 30 minutes later' }).click();

  await expect.poll(readStartMin).toBe(startMin + 30);
  await expect(sheet).toContainText('Demo weather');
  await expectNoAccessibilityViolations(page);
});
