import { openSettings } from 'expo-linking';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { clearFilters } from '@/features/filters/filtersStore';

import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { renderApp } from '../../../test/renderApp';
import { setDeviceLanguage } from '../../../test/setDeviceLanguage';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => undefined),
}));

const ANNECY = { id: 1, name: 'Annecy', department: 'Haute-Savoie', lon: 6.13, lat: 45.9 };
/** Covers the input debounce and the delay before the automatic retry. */
const SETTLE_TIME_MS = 1500;

/** Every place is 11 km north of `ANNECY`. */
function createPlace(index, overrides = {}) {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    name: `Lac ${index}`,
    category: 'lake',
    lon: 6.13,
    lat: 46,
    commune: 'Cruseilles',
    department: 'Haute-Savoie',
    ratingAvg: null,
    ratingCount: 0,
    popularity: 100,
    thumbnailUrl: null,
    ...overrides,
  };
}

function createPage(startIndex, placeCount, nextCursor = null) {
  const items = Array.from({ length: placeCount }, (_, offset) => createPlace(startIndex + offset));
  return { items, nextCursor };
}

async function advanceTimers() {
  // The first act commits the state change, and the second the response that it requests.
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

async function renderExplore({ url = '/', places = createPage(1, 1), location, isDemo } = {}) {
  const locationProvider = createFakeLocationProvider(location);
  const routes = {
    '/places': places,
    '/towns': { items: [ANNECY], nextCursor: null },
    '/catalogue': { placeCount: 1200, isDemo: Boolean(isDemo), attributions: [] },
  };
  const { requests } = await renderApp(url, { routes, services: { locationProvider } });
  await advanceTimers();
  const listSearchParams = () =>
    requests.filter(({ path }) => path === '/places').map(({ params }) => params);
  return { routes, listSearchParams, locationState: locationProvider.state };
}

beforeEach(clearFilters);

test('sends one request per pause in typing and shows a corrected query', async () => {
  const { routes, listSearchParams } = await renderExplore();
  expect(screen.queryByText(/Demo data/)).toBeNull();
  routes['/places'] = { ...createPage(2, 1), correctedQuery: 'lac' };

  for (const text of ['l', 'la', 'lak']) {
    fireEvent.changeText(screen.getByLabelText('Search places'), text);
  }
  await advanceTimers();

  expect(listSearchParams()).toEqual([{ sort: 'popularity' }, { q: 'lak', sort: 'relevance' }]);
  expect(screen.getByText('Showing results for “lac”')).toBeOnTheScreen();
  expect(screen.getByText('Lac 2')).toBeOnTheScreen();
  expect(screen.queryByText('Lac 1')).toBeNull();
});

test('searches for a suggested name', async () => {
  const { routes, listSearchParams } = await renderExplore({
    places: { ...createPage(1, 1), suggestedQuery: 'Avallon' },
  });
  routes['/places'] = createPage(2, 1);

  await pressControl('button', 'Search for this name');

  expect(listSearchParams().at(-1)).toMatchObject({ q: 'Avallon' });
  expect(screen.getByLabelText('Search places')).toHaveDisplayValue('Avallon');
  expect(screen.getByText('Lac 2')).toBeOnTheScreen();
});

test('applies the filters of a link and clears them from the empty state', async () => {
  const { listSearchParams } = await renderExplore({
    url: '/?category=beach&region=alps',
    places: ({ params }) => createPage(1, params.category ? 0 : 1),
  });
  expect(listSearchParams().at(-1)).toMatchObject({ category: 'beach', region: 'alps' });
  expect(screen.getByRole('checkbox', { name: 'Beaches' })).toBeChecked();

  await pressControl('button', 'Clear filters');

  expect(screen.getByText('Lac 1')).toBeOnTheScreen();
  expect(screen).toHaveSearchParams({});
});

test('prompts for the location only on request, then lists the places nearby', async () => {
  const { listSearchParams, locationState } = await renderExplore({
    location: { coordinates: ANNECY },
  });
  expect(locationState.promptCount).toBe(0);

  await pressControl('button', 'Near me');

  expect(locationState.promptCount).toBe(1);
  expect(listSearchParams()).toContainEqual({ near: '6.13,45.9', sort: 'relevance' });
  expect(screen.getByText('11 km')).toBeOnTheScreen();
});

test('with location denied, disables the distance sort and offers settings or a town', async () => {
  const { listSearchParams } = await renderExplore({ location: { permission: 'denied' } });
  await pressControl('button', 'Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  await pressControl('button', 'Sort by: Popularity');
  expect(screen.getByRole('radio', { name: /^Distance/ })).toBeDisabled();
  await pressControl('radio', /^Popularity/);

  await pressControl('button', 'Choose a town');
  fireEvent.changeText(screen.getByLabelText('Town or village'), 'anne');
  await advanceTimers();
  await pressControl('button', /^Annecy/);

  expect(listSearchParams().at(-1)).toMatchObject({ near: '6.13,45.9', radiusKm: 25 });
  expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
});

test('lists places without a position fix, and reads the position again on request', async () => {
  const { locationState } = await renderExplore({
    url: '/?sort=distance',
    location: { permission: 'granted' },
  });
  expect(screen.getByText(/can’t find your position/)).toBeOnTheScreen();
  expect(screen.getByText('Lac 1')).toBeOnTheScreen();

  locationState.coordinates = ANNECY;
  await pressControl('button', 'Try again');

  expect(screen.getByRole('button', { name: 'Sort by: Distance' })).toBeOnTheScreen();
});

test('recovers from a failed first page and a failed next page', async () => {
  const { routes } = await renderExplore({ places: failWithNetworkError });
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  routes['/places'] = ({ params }) =>
    params.cursor ? replyWithError(500, 'internal') : createPage(1, 2, 'page-2');
  await pressControl('button', 'Try again');
  fireEvent(screen.getByTestId('explore-list'), 'endReached');
  await advanceTimers();
  expect(screen.getByText('More places couldn’t be loaded.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('place-card')).toHaveLength(2);

  // The second page repeats place 2, as after a change of rank.
  routes['/places'] = createPage(2, 2);
  await pressControl('button', 'Try again');
  expect(screen.getAllByTestId('place-card')).toHaveLength(3);
});

test('formats the card and the demo notice in French', async () => {
  setDeviceLanguage('fr');
  await renderExplore({
    places: { items: [createPlace(1, { ratingAvg: 4.5, ratingCount: 2 })], nextCursor: null },
    location: { permission: 'granted', coordinates: ANNECY },
    isDemo: true,
  });

  const name = 'Lac 1, Lac, Cruseilles · Haute-Savoie, 11 km, 4,5 (2), 4,5 sur 5 pour 2 avis';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(screen.getByText(/Données de démo.*1 200 lieux/)).toBeOnTheScreen();
});

test('describes the favourable days and market days of a card, and labels climatology', async () => {
  const saturday = {
    date: '2027-07-17',
    source: 'forecast',
    condition: 'clear',
    maxTemperatureC: 24.2,
    windLevel: 'light',
  };
  const sunday = {
    ...saturday,
    date: '2027-07-18',
    condition: 'light_rain',
    windLevel: 'moderate',
  };
  const typicalDays = [saturday, sunday].map((day) => ({ ...day, source: 'climatology' }));
  const items = [
    createPlace(1, {
      category: 'market',
      marketWeekdays: [6, 7],
      favorableDays: [saturday, sunday],
    }),
    createPlace(2, { favorableDays: typicalDays, weatherToday: saturday }),
  ];

  await renderExplore({ url: '/?day=weekend', places: { items, nextCursor: null } });

  expect(screen.getByText('Sat, Sun')).toBeOnTheScreen();
  expect(screen.getByText('Sat · Dry, 24°, light wind')).toBeOnTheScreen();
  expect(screen.getByText('Sun · Light rain, 24°, breezy')).toBeOnTheScreen();
  expect(screen.getByText('Usually 24° this season')).toBeOnTheScreen();
  expect(screen.queryByText('24°')).toBeNull();
});

test('filters by month and lesser-known places, and keeps the region when a day is selected', async () => {
  const { listSearchParams } = await renderExplore({ url: '/?region=alps&lesserKnown=true' });
  const commonParams = { region: 'alps', lesserKnown: 'true', sort: 'popularity' };
  await pressControl('button', 'Filters, 2 active');

  await pressControl('checkbox', 'May');
  expect(listSearchParams().at(-1)).toEqual({ ...commonParams, bestMonth: 5 });

  await pressControl('checkbox', 'Today');
  expect(listSearchParams().at(-1)).toEqual({ ...commonParams, favorableDate: expect.any(String) });
});
