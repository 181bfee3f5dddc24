import { importGeneratedRun } from '../dev/server/forecast/generated-run';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const WEDNESDAY = '2027-07-14';
const SATURDAY = '2027-07-17';

test.use({ permissions: ['geolocation'], geolocation: { longitude: 6.13, latitude: 45.9 } });

test(
  'a family finds a dry, easy outing within 50 km for Saturday in 4 taps',
  { tag: '@planning' },
  async ({ page, backend }) => {
    backend.clock.setNow(`${WEDNESDAY}T10:00Z`);
    await page.clock.install({ time: `${WEDNESDAY}T10:00Z` });
    await importGeneratedRun(backend, {
      firstDate: WEDNESDAY,
      dayCount: 5,
      getDay: ({ lat }, date) => ({
        minTemperatureC: 16,
        maxTemperatureC: 27,
        windKmh: 10,
        precipitationMm: date === SATURDAY && lat <= 46 ? 0 : 40,
        cloudCover: 0.2,
      }),
    });
    const cards = page.getByTestId('place-card');
    await page.goto('/');

    await page.getByRole('button', { name: 'Filters' }).click();
    for (const control of [
      page.getByRole('checkbox', { name: 'Sat 17' }),
      page.getByRole('switch', { name: 'With children' }),
      page.getByRole('button', { name: 'Show places' }),
    ]) {
      await expect(control).toBeInViewport();
      await control.click();
    }

    const params = {
      favorableDate: SATURDAY,
      withChildren: true,
      near: '6.13,45.9',
      radiusKm: 50,
      limit: 3,
    };
    const { items } = await (await page.request.get('/places', { params })).json();
    expect(items).toHaveLength(3);
    for (const [index, { name }] of items.entries()) {
      await expect(cards.nth(index)).toContainText(name);
      await expect(cards.nth(index)).toContainText(/Sat · Dry, \d\d°, light wind/);
    }
    await expect(page.getByRole('button', { name: /Remove filter: Within 50\skm/ })).toBeVisible();
    await expectNoAccessibilityViolations(page);

    await page.reload();
    await expect(cards.first()).toContainText('Sat · Dry');
    await page.getByRole('tab', { name: 'Map' }).click();
    await expect(page).toHaveURL(/\/map.*day=2027-07-17/);
    await expect(page.getByRole('group').getByTestId('place-card').first()).toContainText(
      'Sat · Dry',
    );

    await page.goto(`/?day=${WEDNESDAY}`);
    await expect(page.getByText(/The weather doesn’t look good/)).toBeVisible();

    // The run ends on Sunday.
    await page.goto('/?day=2027-07-20');
    await expect(cards.first()).toContainText(/Usually \d\d° this season/);
  },
);
