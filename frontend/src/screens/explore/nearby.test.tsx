import { act, fireEvent, screen } from 'expo-router/testing-library';

import { clearFilters } from '@/features/filters/filtersStore';

import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { TEST_PLACE } from '../../../test/createPlaceRoutes';
import { renderApp } from '../../../test/renderApp';
import { listIdeas } from './listIdeas';

const SARLAT = { lon: 1.21674, lat: 44.88912 };
const MIX_PARAMS = { near: '1.22,44.89', sort: 'relevance' };

const createPage = (items = [TEST_PLACE]) => ({ items, nextCursor: null });

async function advanceTimers(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function renderNearby({ url = '/', places = createPage(), fixDelayMs = 0 } = {}) {
  const locationProvider = createFakeLocationProvider({
    permission: 'granted',
    coordinates: SARLAT,
  });
  const readFix = locationProvider.getCurrentPosition;
  locationProvider.getCurrentPosition = () =>
    new Promise((resolve) => setTimeout(resolve, fixDelayMs)).then(readFix);
  const { requests } = await renderApp(url, {
    routes: { '/places': places },
    services: { locationProvider },
  });
  await advanceTimers();
  await advanceTimers();
  const listParams = () =>
    requests.filter(({ path }) => path === '/places').map(({ params }) => params);
  return { listParams, listPageParams: () => listParams().filter(({ limit }) => !limit) };
}

function scrollList(y) {
  const size = { width: 390, height: 844 };
  fireEvent.scroll(screen.getByTestId('explore-list'), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size },
  });
}

beforeEach(clearFilters);

test('waits for the position, and sends only a rounded one', async () => {
  const { listParams, listPageParams } = await renderNearby({ fixDelayMs: 3000 });
  expect(listParams()).toEqual([]);

  await advanceTimers(1500);

  expect(listPageParams()).toEqual([MIX_PARAMS]);
  expect(new Set(listParams().map(({ near }) => near))).toEqual(new Set([MIX_PARAMS.near]));
  expect(screen.getByRole('button', { name: 'Sort by: Suggested' })).toBeOnTheScreen();
});

test('lists popular places after the timeout, and keeps a scrolled list when the fix arrives', async () => {
  const { listPageParams } = await renderNearby({ fixDelayMs: 8000 });
  await advanceTimers(3000);
  expect(screen.getByText(TEST_PLACE.name)).toBeOnTheScreen();

  scrollList(900);
  await advanceTimers(5000);
  expect(listPageParams()).toEqual([{ sort: 'popularity' }]);

  scrollList(0);
  await advanceTimers();
  expect(listPageParams().at(-1)).toEqual(MIX_PARAMS);
});

test('offers only the ideas that have results, and applies one', async () => {
  const { listPageParams } = await renderNearby({
    places: ({ params }) => createPage(params.category === 'market' ? [] : undefined),
  });
  expect(screen.queryByRole('button', { name: /^Markets to/ })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Brittany' })).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Lesser-known nearby' }));
  await advanceTimers();

  expect(listPageParams().at(-1)).toEqual({ ...MIX_PARAMS, lesserKnown: 'true', radiusKm: 25 });
});

test('shows the regions when no idea has a result', async () => {
  await renderNearby({ places: ({ params }) => createPage(params.radiusKm ? [] : undefined) });

  expect(screen.getByRole('button', { name: 'Brittany' })).toBeOnTheScreen();
});

test.each([
  ['2027-07-14T07:00Z', ['weatherWeekend', 'marketsToday', 'beaches']],
  ['2027-01-10T15:00Z', ['weatherTomorrow', 'marketsTomorrow', 'museums']],
])('selects the ideas of %s', (instant, expectedIds) => {
  const ids = listIdeas(new Date(instant), 'metric').map(({ id }) => id);

  expect(ids).toEqual(expect.arrayContaining(expectedIds));
});

test.each(['/', '/map'])(
  'shows the reading on %s, and removes the words of a chip',
  async (path) => {
    const text = 'cascade gratuite près de Sarlat';
    const parts = [
      { kind: 'what', label: 'cascade', start: 0, end: 7, category: 'waterfall' },
      { kind: 'how', label: 'gratuite', start: 8, end: 16, isDropped: true },
      {
        kind: 'town',
        label: 'Sarlat-la-Canéda',
        start: 17,
        end: 31,
        radiusKm: 50,
        isWidened: true,
      },
    ];
    const { listParams } = await renderNearby({
      url: `${path}?q=${encodeURIComponent(text)}`,
      places: ({ params }) => ({
        ...createPage(),
        reading: params.q === text ? { parts } : undefined,
      }),
    });
    expect(screen.getByText(/left out “gratuite”.*widened the search to 50\skm/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Remove filter.*Cascade$/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Remove filter.*Gratuite/ })).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: /^Remove filter.*Sarlat-la-Canéda/ }));
    await advanceTimers();

    expect(listParams().at(-1).q).toBe('cascade gratuite');
    expect(screen.queryByText(/widened/)).toBeNull();
  },
);
