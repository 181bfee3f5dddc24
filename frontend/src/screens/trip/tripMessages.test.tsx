import { createSavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { deleteTextFile, readTextFile } from '@/services/files/textFiles';

import { createRoute } from '../../../../test/factories/navigation-factory';
import weatherReport from '../../../../test/fixtures/weather-report.json';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

const PLACES = ['Beach', 'Fort', 'Island'].map((name, index) => ({
  ...TEST_PLACE,
  id: `00000000-0000-4000-8000-00000000000${index + 1}`,
  name,
  lon: -2 - index,
}));
const DRIVE = createRoute(
  [
    [0, 0],
    [0, 3000],
  ],
  'car',
);
const OFFLINE = { routes: new Proxy({}, { get: () => failWithNetworkError }) };

beforeEach(async () => {
  await deleteTextFile('trips/coast.json');
  jest.useFakeTimers({ now: new Date('2027-07-14T06:00Z') });
});

async function openTrip({ dates = [], routes: extraRoutes = {} } = {}) {
  const stops = PLACES.map((place, index) => ({
    place: createSavedPlace(place),
    date: dates[index] ?? null,
  }));
  const trips = [{ id: 'coast', name: 'Coast', stops, doneItemKeys: [] }];
  const routes = Object.assign(
    { '/route': ({ params }) => ({ ...DRIVE, date: params.date ?? '2027-07-14' }) },
    ...PLACES.map((place) => createPlaceRoutes({ place })),
    extraRoutes,
  );
  const view = await renderApp('/trip/coast', {
    routes,
    storage: { 'vadrouille.trips': JSON.stringify({ version: 1, state: { trips } }) },
  });
  await screen.findByRole('button', { name: /(Drive to|reach) Island/ });
  const listRouteParams = () =>
    view.requests.filter(({ path }) => path === '/route').map(({ params }) => params);
  return { ...view, routes, listRouteParams };
}

async function saveTrip(buttonName = 'Save for offline') {
  fireEvent.press(screen.getByRole('tab', { name: 'Offline' }));
  await pressButton(buttonName);
  return screen.findByText(/ saved on /);
}

it('routes each leg for the date of its stop, and for today before guidance starts', async () => {
  const { listRouteParams } = await openTrip({ dates: ['2027-07-01', '2027-12-20'] });
  expect(listRouteParams().map(({ date }) => date)).toEqual(['2027-12-20', '2027-12-20']);

  await pressButton('Drive to Fort');
  expect(await screen.findByText(/^Route for Monday,? 20 December/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  await pressButton('Leave today');
  expect(await screen.findByRole('button', { name: 'Start', disabled: false })).toBeVisible();
  expect(listRouteParams().at(-1).date).toBeUndefined();
});

it('applies what to avoid to legs and order, and invalidates the saved trip', async () => {
  const { listRouteParams, requests } = await openTrip({ dates: ['2027-12-20'] });
  await saveTrip();
  fireEvent.press(screen.getByRole('tab', { name: 'Stops' }));
  await pressButton('Route options');
  for (const name of ['Avoid motorways', 'Avoid tolls']) {
    await act(async () => fireEvent.press(screen.getByRole('switch', { name })));
  }
  await pressButton('Close');
  await pressButton('Find the quickest order');

  expect(listRouteParams().at(-1).avoid).toBe('toll,motorway');
  expect(requests.find(({ path }) => path === '/route/stop-order').body).toMatchObject({
    date: '2027-12-20',
    avoid: ['toll', 'motorway'],
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Offline' }));
  expect(screen.getByText(/has changed since it was saved/)).toBeVisible();
});

it('warns of the tide, and never offers a walk across water', async () => {
  const route = {
    ...DRIVE,
    warnings: ['tidal'],
    destinationGapM: 500,
    destinationObstacle: 'water',
  };
  await openTrip({ routes: { '/route': route } });
  expect(screen.getAllByText(/^The sea covers part of the way/)).toHaveLength(2);
  expect(screen.getAllByText(/500\sm from the place, with water in between/)).toHaveLength(2);

  await pressButton('Drive to Island');
  expect(await screen.findByText(/with water in between/)).toBeVisible();
  expect(screen.getByText(/^The sea covers part of the way/)).toBeVisible();
  expect(screen.queryByText(/on foot/)).toBeNull();
});

it('does not claim to have saved directions when no leg has a route', async () => {
  await openTrip({ routes: { '/route': replyWithError(422, 'no_route') } });
  expect(await saveTrip()).toHaveTextContent(/^Weather saved on .* 2 legs have no route/);
});

it('does not place the user on an offline leg', async () => {
  const view = await openTrip();
  await saveTrip();
  view.unmount();
  await renderApp('/trip/coast', OFFLINE);
  await screen.findByRole('button', { name: 'Drive to Fort' });
  await pressButton('Drive to Fort');
  expect(await screen.findByText(/It runs 3(\.0)?\skm from the starting point/)).toBeVisible();
  expect(screen.getByText('From Beach')).toBeVisible();
  expect(screen.queryByText(/You’re on it/)).toBeNull();
});

it('marks a removed place, offline too', async () => {
  const notFound = replyWithError(404, 'not_found');
  const placePath = `/places/${PLACES[1].id}`;
  const view = await openTrip({
    routes: { [placePath]: notFound, [`${placePath}/weather`]: notFound },
  });
  expect(await screen.findByText(/^This place has been removed/)).toBeVisible();
  await saveTrip();
  view.unmount();
  await renderApp('/trip/coast', OFFLINE);
  expect(await screen.findByText(/^This place has been removed/)).toBeVisible();
});

it('shows the weather of an updated trip on the page of a stop', async () => {
  const { routes } = await openTrip({ dates: ['2027-07-14'] });
  await saveTrip();
  routes[`/places/${PLACES[0].id}/weather`] = {
    ...weatherReport,
    days: weatherReport.days.map((day) => ({ ...day, maxTemperatureC: 41 })),
  };
  await saveTrip('Update the saved trip');
  act(() => router.push(`/place/${PLACES[0].id}`));
  expect(await screen.findAllByText(/41°/)).not.toHaveLength(0);
});

it('undoes the removal of several stops, and of the trip with its saved copy', async () => {
  await openTrip();
  await pressButton('Remove Beach');
  await pressButton('Remove Fort');
  await pressButton('Undo');
  const titles = screen.getAllByText(/^\d\. /).map(({ props }) => props.children);
  expect(titles).toEqual(['1. Beach', '2. Fort', '3. Island']);

  await saveTrip();
  const savedText = await readTextFile('trips/coast.json');
  await pressButton('Rename or delete the trip');
  await pressButton('Delete this trip');
  await screen.findByText('No road trips yet');
  await pressButton('Undo');
  expect(await screen.findByRole('link', { name: /^Coast, 3 stops/ })).toBeVisible();
  expect(await readTextFile('trips/coast.json')).toBe(savedText);
});
