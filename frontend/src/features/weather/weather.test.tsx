import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import report from '../../../../test/fixtures/weather-report.json';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';
import { saveWeatherEntry, WEATHER_CACHE_MAX_ENTRY_COUNT, weatherCache } from './weatherCache';

const PLACE_PATH = `/places/${TEST_PLACE.id}`;
const WEATHER_PATH = `${PLACE_PATH}/weather`;
const OFFLINE_ROUTES = { [PLACE_PATH]: failWithNetworkError, [WEATHER_PATH]: failWithNetworkError };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const countWeatherRequests = (app) =>
  app.requests.filter(({ path }) => path === WEATHER_PATH).length;

async function openPlaceAt(time, routes = {}) {
  jest.useFakeTimers({ now: new Date(time) });
  const app = await renderApp(`/place/${TEST_PLACE.id}`, {
    routes: { ...createPlaceRoutes(), ...routes },
  });
  await screen.findByTestId('weather-panel');
  await advanceTime(100);
  return app;
}

it('shows seven days with their source, and fetches them again at Paris midnight', async () => {
  const app = await openPlaceAt('2027-07-14T21:59:50Z');

  expect(screen.getAllByTestId('weather-day')).toHaveLength(7);
  for (const label of [
    'Today: Sunny, 14 °C to 25 °C, wind 12 km/h, precipitation 0 mm, UV index 7. Good day',
    /20 July.*Typical for the season, not a forecast$/,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  for (const text of ['3 good days ahead', 'Sunrise 06:28', /^Forecast for about 4 m · ECMWF/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await advanceTime(10_000);
  expect(await screen.findByLabelText(/^Today: Sunny, 15 °C to 27 °C/)).toBeOnTheScreen();
  expect(countWeatherRequests(app)).toBe(2);
});

it('uses the cache for one hour across restarts, and offline while it has current days', async () => {
  for (const [time, requestCount] of [
    ['08:00', 1],
    ['08:59', 0],
    ['09:01', 1],
  ]) {
    const app = await openPlaceAt(`2027-07-14T${time}Z`);
    expect(countWeatherRequests(app)).toBe(requestCount);
    expect(screen.queryByText(/last updated/)).toBeNull();
    app.unmount();
  }

  onlineManager.setOnline(false);
  const app = await openPlaceAt('2027-07-16T09:00Z', OFFLINE_ROUTES);
  expect(screen.getByText(/last updated 1\d Jul/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('weather-day')).toHaveLength(5);
  expect(screen.getByLabelText(/^Today: Partly cloudy, 14 °C to 23 °C/)).toBeOnTheScreen();
  app.unmount();

  await openPlaceAt('2027-07-21T09:00Z', OFFLINE_ROUTES);
  expect(screen.getByText('Weather unavailable offline')).toBeOnTheScreen();
});

it('retries after an error, and labels climatology as typical', async () => {
  const days = report.days.map((day) => ({ ...day, source: 'climatology' }));
  const replies = [replyWithError(429, 'rate_limited'), { ...report, days, forecast: null }];
  await openPlaceAt('2027-07-14T08:00Z', { [WEATHER_PATH]: () => replies.shift() });

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Typical weather' })).toBeOnTheScreen();
  expect(screen.queryByText(/Forecast for|good days ahead/)).toBeNull();
});

it('warns that the wind is understated in high mountains', async () => {
  await openPlaceAt('2027-07-14T08:00Z', { [WEATHER_PATH]: { ...report, elevationM: 4806 } });

  expect(screen.getByText(/wind on summits/)).toBeOnTheScreen();
});

it('labels the card, the toggle and the sort for the season without a forecast', async () => {
  const weatherToday = { condition: 'cloudy', maxTemperatureC: 8.4, source: 'climatology' };
  const routes = {
    '/weather/coverage': { source: 'climatology', isDemo: false },
    '/places': ({ params }) => ({
      items: params.favorableWeather ? [] : [{ ...TEST_PLACE, weatherScore: 0, weatherToday }],
      nextCursor: null,
    }),
  };
  await renderApp('/', { routes });
  expect(await screen.findByText('Usually 8°')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('switch', { name: 'Usually good this season' }));
  await screen.findByText(/usually has good weather at this time of year/);
  await pressButton('Sort by weather instead');

  expect(screen.getByRole('button', { name: 'Sort by: Typical weather' })).toBeOnTheScreen();
  expect(await screen.findByText('Usually 8°')).toBeOnTheScreen();
});

it("shows today's high on a favourite's card, from the cached report", async () => {
  const app = await openPlaceAt('2027-07-15T10:00Z');
  await pressButton(/favourites/i);
  act(() => router.navigate('/plan?segment=favorites'));

  expect(await screen.findByLabelText(/27.* today/)).toBeOnTheScreen();
  expect(countWeatherRequests(app)).toBe(1);
});

it('evicts the oldest entry from a full cache', async () => {
  for (let index = 0; index <= WEATHER_CACHE_MAX_ENTRY_COUNT; index += 1) {
    saveWeatherEntry({ place: { ...TEST_PLACE, id: String(index) }, fetchedAt: index, report });
  }
  await weatherCache.hydrate();

  const { entries } = weatherCache.getState();
  expect(entries).toHaveLength(WEATHER_CACHE_MAX_ENTRY_COUNT);
  expect(entries.at(-1).place.id).toBe('1');
});

it('keeps the weather of an opened place and of a plan after 60 favorites', async () => {
  await openPlaceAt('2027-07-15T10:00Z');
  const saveEntry = (id, usage) =>
    saveWeatherEntry({ place: { ...TEST_PLACE, id }, fetchedAt: Date.now(), report }, usage);
  await act(async () => {
    saveEntry('planned', 'plan');
    saveEntry(TEST_PLACE.id, 'list');
    for (let index = 0; index < 60; index += 1) saveEntry(String(index), 'list');
  });

  const ids = weatherCache.getState().entries.map(({ place }) => place.id);
  expect(ids).toEqual(expect.arrayContaining([TEST_PLACE.id, 'planned', '59']));
  expect(ids).toHaveLength(WEATHER_CACHE_MAX_ENTRY_COUNT + 2);
});
