import { onlineManager } from '@tanstack/react-query';
import { PLACE_INDEX_PATH } from '@vadrouille/domain/offline/archive-format';
import { fireEvent, screen, within } from 'expo-router/testing-library';

import { clearFilters } from '@/features/filters/filtersStore';
import { recordPlaceView, saveWeatherEntry } from '@/features/weather/weatherCache';
import { updatePreferences } from '@/services/preferences';
import { hydratePersistedStores } from '@/services/storage/createPersistedStore';

import { createArchiveFiles, createPlaceEntry } from '../../../../test/factories/archive-factory';
import climate from '../../../../test/fixtures/place-climate.json';
import report from '../../../../test/fixtures/weather-report.json';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { layOutMap } from '../../../test/layOutMap';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { setDeviceLanguage } from '../../../test/setDeviceLanguage';
import { storeRegion } from '../../../test/storeRegion';
import { failWithNetworkError } from '../../../test/stubHttp';

const BBOX = [-2.78, 47.627, -2.775, 47.63];
const OFFLINE_ROUTES = new Proxy({}, { get: () => failWithNetworkError });
const PARIS_PARAMS = 'town=Paris&near=2.35,48.85';
const MARKET = { ...TEST_PLACE, name: 'Marché du Port', category: 'market', marketWeekdays: [4] };

function renderSearch(query, listItems) {
  const routes = {
    ...createPlaceRoutes(),
    '/weather/coverage': { source: 'forecast', isDemo: false },
    '/places': ({ params }) => ({ items: listItems(params), nextCursor: null }),
  };
  return renderApp(`/?${query}`, { routes });
}

function renderOffline(url) {
  onlineManager.setOnline(false);
  return renderApp(url, { routes: OFFLINE_ROUTES });
}

function createRegionFiles(entry = createPlaceEntry(TEST_PLACE)) {
  return createArchiveFiles({ bbox: BBOX, entries: [entry] });
}

beforeEach(async () => {
  await hydratePersistedStores();
  clearFilters();
});

test('shows the high of the filtered month on a card, and opens the climate on it', async () => {
  const weatherToday = { source: 'forecast', condition: 'clear', maxTemperatureC: 4 };
  const typicalMonth = { month: 5, avgHighC: 19.2 };
  await renderSearch('bestMonth=5', () => [{ ...TEST_PLACE, weatherToday, typicalMonth }]);
  expect(await screen.findByText('19° in May')).toBeOnTheScreen();
  expect(screen.queryByText('4°')).toBeNull();

  fireEvent.press(screen.getByText(TEST_PLACE.name));

  expect(await screen.findByRole('radio', { name: /^May/ })).toBeChecked();
});

test('lists the mildest places when a month suits none', async () => {
  await renderSearch('bestMonth=1&region=brittany', ({ mildestMonth, bestMonth, region }) =>
    mildestMonth === 1 && !bestMonth && region === 'brittany' ? [TEST_PLACE] : [],
  );

  expect(await screen.findByText(/^January is out of season.*mildest/)).toBeOnTheScreen();
  expect(screen.getByText(TEST_PLACE.name)).toBeOnTheScreen();
});

test.each([
  ['favorableWeather=true&q=xyzzy', [], /another spelling/],
  ['favorableWeather=true&q=conleau', [TEST_PLACE], /three days of good weather/],
  ['day=weekend&category=cave', [], /another spelling/],
  ['day=weekend&q=conleau', [TEST_PLACE], /^The weather doesn’t look good/],
  ['day=weekend&q=port', [MARKET], /^No market in this search/],
])('explains an empty search for %s', async (query, itemsOnOtherDays, expectedMessage) => {
  await renderSearch(query, ({ favorableWeather, favorableDate }) =>
    favorableWeather || favorableDate ? [] : itemsOnOtherDays,
  );

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['en', 'Thu in July and August', [['07-01', '08-31']]],
  ['fr', 'Jeu. d’octobre à février', [['10-01', '02-29']]],
  ['fr', 'Jeu. du 15 juin au 15 sept.', [['06-15', '09-15']]],
  ['en', 'Thu some weeks only', [1, 2, 3].map((month) => [`0${month}-01`, `0${month}-07`])],
])('formats the season of a market in %s as "%s"', async (language, expectedText, ranges) => {
  setDeviceLanguage(language);
  const periods = ranges.map(([start, end]) => ({ weekdays: [4], start, end }));
  await renderSearch('', () => [{ ...MARKET, marketSchedule: { periods } }]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('limits the days of a Christmas market to its season', async () => {
  const place = { ...MARKET, name: 'Marché de Noël', marketWeekdays: [1, 2, 3, 4, 5, 6, 7] };
  await renderApp(`/place/${place.id}`, { routes: createPlaceRoutes({ place }) });

  expect(await screen.findByText('Every day before Christmas')).toBeOnTheScreen();
  expect(screen.getByText(/don’t have its exact dates/)).toBeOnTheScreen();
});

test.each([
  ['imperial', 25, '15 mi'],
  ['metric', 24.1, '25 km'],
  ['metric', 12, '12 km'],
])('selects a radius in %s units for %d km', async (units, radiusKm, expectedName) => {
  updatePreferences({ units });
  await renderSearch(`${PARIS_PARAMS}&radiusKm=${radiusKm}`, () => [TEST_PLACE]);
  await pressButton('Filters, 1 active');

  expect(await screen.findByRole('radio', { name: expectedName })).toBeChecked();
});

test('shows offline that Paris is outside the saved regions, on Explore', async () => {
  await storeRegion({ bbox: BBOX, files: createRegionFiles() });
  await renderOffline(`/?${PARIS_PARAMS}&radiusKm=25`);

  expect(await screen.findByText('This area isn’t in your offline maps')).toBeOnTheScreen();
});

test('shows offline that Paris is outside the saved regions, on the map', async () => {
  await storeRegion({ bbox: BBOX, files: createRegionFiles() });
  await renderOffline('/map?center=2.35,48.85&zoom=12');
  await layOutMap();

  expect(await screen.findByText(/^Nothing to show here from your offline/)).toBeOnTheScreen();
});

test('advises summer for a summit that an archive without month fields rates best in winter', async () => {
  const months = climate.months.map((month) => ({ ...month, avgHighC: month.avgHighC - 22 }));
  const summit = { ...TEST_PLACE, name: 'Grande Casse', category: 'natural_site' };
  const files = createRegionFiles(
    createPlaceEntry(summit, { climate: { ...climate, months, bestMonths: [1, 2, 3] } }),
  );
  const [{ suitableMonths, monthlyHighsC, ...indexedPlace }] = JSON.parse(
    files.get(PLACE_INDEX_PATH),
  ).places;
  await storeRegion({ bbox: BBOX, files: files.set(PLACE_INDEX_PATH, { places: [indexedPlace] }) });
  await renderOffline('/?bestMonth=7');

  fireEvent.press(await screen.findByText('5° in July'));

  expect(await screen.findByText(/^Best from June to August/)).toBeOnTheScreen();
});

test('offers offline the places recently viewed, and not those of a list', async () => {
  const entry = { place: TEST_PLACE, fetchedAt: Date.now(), report };
  recordPlaceView(entry);
  saveWeatherEntry({ ...entry, place: { ...MARKET, id: 'favorite' } }, 'list');
  await renderOffline('/');

  const recentPlaces = within(await screen.findByLabelText('Recently viewed'));
  expect(recentPlaces.queryByText(MARKET.name)).toBeNull();
  fireEvent.press(recentPlaces.getByText(TEST_PLACE.name));

  expect(await screen.findByTestId('weather-panel')).toBeOnTheScreen();
});

test('credits each publisher once, in French', async () => {
  setDeviceLanguage('fr');
  const osm = '© OpenStreetMap contributors, ODbL 1.0';
  const credits = [
    { attribution: `${osm}; descriptions: Wikidata, CC0`, url: 'https://example.org/osm' },
    { attribution: `${osm}; French Wikipedia, CC BY-SA 4.0`, url: null },
    { attribution: 'Wikidata, CC0; descriptions: Wikipedia, CC BY-SA 4.0', url: null },
  ];
  const routes = createPlaceRoutes({ place: { ...TEST_PLACE, credits } });
  await renderApp(`/place/${TEST_PLACE.id}`, { routes });

  const name = '© les contributeurs d’OpenStreetMap, ODbL 1.0';
  expect(await screen.findByRole('link', { name })).toBeOnTheScreen();
  expect(screen.getByText('Wikidata, CC0')).toBeOnTheScreen();
  expect(screen.getByText('Wikipédia, CC BY-SA 4.0')).toBeOnTheScreen();
});
