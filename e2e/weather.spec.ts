import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';

import weatherReport from '../test/fixtures/weather-report.json' with { type: 'json' };
import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';

test.use({ timezoneId: 'America/Toronto' });

test('acceptance check 6: weather fetched 3 h ago shows offline with "last updated"', async ({
  page,
  context,
}) => {
  const fetchTimeMs = Date.parse(`${getParisDate(new Date())}T10:00Z`);
  await page.clock.install({ time: fetchTimeMs });
  await page.goto('/');
  const cards = page.getByTestId('place-card');
  const panel = page.getByTestId('weather-panel');
  const rows = panel.getByTestId('weather-day');
  const unopenedCardText = await cards.nth(1).textContent();
  await cards.first().click();
  await expect(rows).toHaveCount(7);
  await expect(panel).toContainText('Demo weather');
  const onlineTexts = await rows.allTextContents();
  await page.getByRole('button', { name: 'Back' }).click();

  await context.setOffline(true);
  await page.clock.fastForward(3 * HOUR_MS);
  await cards.first().click();

  await expect(panel).toContainText(/last updated .* 0[56]:00/);
  await expect(rows).toHaveText(onlineTexts);
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await cards.filter({ hasText: unopenedCardText }).click();
  await expect(panel).toContainText('Weather unavailable offline');
});

test('a phone on Toronto time labels each row with its date in France', async ({ page }) => {
  await page.route('**/places/*/weather', (route) => route.fulfill({ json: weatherReport }));
  await page.clock.install({ time: '2027-07-13T21:00-04:00' });
  await openPlace(page, 'Château de Menthon');

  const rows = page.getByTestId('weather-day');
  await expect(rows.first()).toContainText(/Today.*25°/);
  await expect(rows.nth(1)).toContainText(/Thu 15.*27°/);
});

test('Explore sorts by weather and keeps the places with three good days', async ({ page }) => {
  const listNames = async (params) => {
    const { items } = await (await page.request.get('/places', { params })).json();
    return items.slice(0, 3).map(({ name }) => name);
  };
  const cards = page.getByTestId('place-card');
  const toggle = page.getByRole('switch', { name: 'Good weather next 3 days' });
  await page.goto('/?region=brittany');
  await expect(cards.first()).toContainText(/\d°/);

  await toggle.click();
  await expect(page.getByText(/has three days of good weather ahead/)).toBeVisible();
  await page.getByRole('button', { name: 'Remove filter: Brittany' }).click();
  await expect(page).not.toHaveURL(/region/);
  await page.reload();
  await expect(toggle).toBeChecked();
  await expect(cards).toContainText(await listNames({ favorableWeather: true }));

  await toggle.click();
  await page.getByRole('button', { name: 'Sort by: Popularity' }).click();
  await page.getByRole('radio', { name: /^Weather/ }).click();
  const sortedNames = await listNames({ sort: 'weather' });
  expect(sortedNames).not.toEqual(await listNames({}));
  for (const name of sortedNames)
    await expect(cards.getByText(name, { exact: true })).toBeVisible();
});
