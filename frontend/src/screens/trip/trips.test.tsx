import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createSavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';

import { saveFile } from '@/services/files/saveFile';
import { readTextFile } from '@/services/files/textFiles';

import { createRoute } from '../../../../test/factories/navigation-factory';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { layOutMap } from '../../../test/layOutMap';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

jest.mock('@/services/files/saveFile');
jest.mock('@/features/weather/useParisDate', () => ({ useParisDate: () => '2027-07-14' }));
jest.mock('@/services/getParisToday', () => ({ getParisToday: () => '2027-07-14' }));

const PLACES = ['Beach', 'Fort & <moat>', 'Island'].map((name, index) => ({
  ...TEST_PLACE,
  id: `00000000-0000-4000-8000-00000000000${index + 1}`,
  name,
  lon: -2 - index,
  ...(name === 'Island' && { category: 'market' as const, marketWeekdays: [6] }),
}));
const DRIVE = createRoute(
  [
    [0, 0],
    [0, 3000],
  ],
  'car',
);

function createRoutes() {
  return Object.assign(
    {
      '/route': ({ params }) =>
        params.to.startsWith('-4') ? replyWithError(422, 'route_unconnected') : DRIVE,
    },
    ...PLACES.map((place) => createPlaceRoutes({ place })),
  );
}

async function openTrip({ places = PLACES, dates = [], routes = {} } = {}) {
  const stops = places.map((place, index) => ({
    place: createSavedPlace(place),
    date: dates[index] ?? null,
  }));
  const trips = [{ id: 'coast', name: 'Coast', stops, doneItemKeys: [] }];
  const view = await renderApp('/trip/coast', {
    routes: { ...createRoutes(), ...routes },
    storage: { 'vadrouille.trips': JSON.stringify({ version: 1, state: { trips } }) },
  });
  await screen.findByText('No route for this leg');
  return view;
}

function listStopTitles() {
  return screen.getAllByText(/^\d\. /).map(({ props }) => props.children);
}

async function selectView(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

it('creates a trip from a place, and keeps it and its ticks across a restart', async () => {
  const view = await renderApp(`/place/${TEST_PLACE.id}`, { routes: createRoutes() });
  await screen.findByText('Add to a road trip');
  await pressButton(/Add to a road trip/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Coast');
  await pressButton('Create');
  await pressButton('Open');
  await selectView('Checklist');
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Towel' })));
  view.unmount();

  await renderApp('/plan?segment=trips');
  fireEvent.press(await screen.findByRole('link', { name: 'Coast, 1 stop, Beach' }));
  await selectView('Checklist');
  expect(await screen.findByRole('checkbox', { name: 'Towel' })).toBeChecked();
});

it('opens the form of a second trip in the sheet that lists the trips', async () => {
  const trips = [{ id: 'coast', name: 'Coast', stops: [], doneItemKeys: [] }];
  await renderApp(`/place/${TEST_PLACE.id}`, {
    routes: createRoutes(),
    storage: { 'vadrouille.trips': JSON.stringify({ version: 1, state: { trips } }) },
  });
  await screen.findByText('Add to a road trip');
  await pressButton(/Add to a road trip/);
  const findOpenModal = () => screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  const listModal = findOpenModal();
  expect(screen.getByRole('button', { name: 'Coast, No stops yet' })).toBeVisible();

  await pressButton('New road trip');

  expect(screen.getByLabelText('Name')).toBeVisible();
  expect(findOpenModal() === listModal).toBe(true);
});

it('neither draws nor exports a leg with no route, and keeps the other usable', async () => {
  await openTrip();
  await layOutMap();
  expect(screen.getByText('Totals leave out 1 leg with no route.')).toBeVisible();
  const lines = screen.getAllByTestId('native-polyline', { includeHiddenElements: true });
  expect(new Set(lines.map(({ props }) => JSON.stringify(props.coordinates))).size).toBe(1);
  expect(screen.getAllByRole('button', { name: /^Drive to/ })).toHaveLength(1);

  await selectView('Offline');
  await pressButton(/GPX/);
  const gpx = String(jest.mocked(saveFile).mock.lastCall[0].content);
  expect(gpx.match(/<wpt |<trkseg>/g)).toEqual(['<wpt ', '<wpt ', '<wpt ', '<trkseg>']);
  expect(gpx).toContain('2. Fort &amp; &lt;moat&gt;');
});

it('applies and undoes the fastest order, and moves a stop by its buttons', async () => {
  await openTrip({
    routes: { '/route/stop-order': { order: [0, 2, 1], legDurationsS: [60, 60] } },
  });
  await pressButton('Find the quickest order');
  expect(listStopTitles()).toEqual(['1. Beach', '2. Island', '3. Fort & <moat>']);
  await pressButton('Undo');
  await pressButton('Move Beach later');
  expect(listStopTitles()).toEqual(['1. Fort & <moat>', '2. Beach', '3. Island']);
});

it('labels a date beyond the forecast as seasonal', async () => {
  await openTrip({ dates: ['2027-07-14'] });
  expect(await screen.findByText(/^Sunny, 14° to 25°/)).toBeVisible();

  await pressButton(/14 Jul: Beach/);
  if (Platform.OS === 'android') await pressButton(/14 July? 2027/);
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  act(() => (picker as jest.Mock).mock.lastCall[0].onValueChange({}, new Date(2027, 9, 2, 23, 30)));
  await pressButton('Save');

  expect(await screen.findByText('Typical for the season, not a forecast')).toBeVisible();
  expect(screen.getByRole('button', { name: /2 Oct: Beach/ })).toBeVisible();
  expect(screen.queryByText(/Sunny|Forecast/)).toBeNull();
});

it('omits the weather from markers that would cover each other', async () => {
  const places = [PLACES[0], { ...PLACES[1], lon: -2.01 }, { ...PLACES[2], lat: 43 }];
  await openTrip({ places, dates: Array(3).fill('2027-07-14') });
  await layOutMap();

  expect((await screen.findAllByLabelText('Stop 3: Island, 25°'))[0]).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Stop [12]: .*°$/)).toBeNull();
});

it('flags a market dated on a day when it is closed', async () => {
  await openTrip({ dates: [null, null, '2027-07-15'] });
  expect(await screen.findByText('No market that day')).toBeVisible();
  await pressButton(/15 Jul: Island/);
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: /17 Jul/ })));
  expect(screen.queryByText('No market that day')).toBeNull();
});

it('reopens a saved trip with no server, and deletes its file with it', async () => {
  const view = await openTrip({ dates: ['2027-10-02'] });
  await selectView('Offline');
  await pressButton('Save for offline');
  await screen.findByText(/^Directions and weather saved/);
  view.unmount();

  await renderApp('/trip/coast', { routes: new Proxy({}, { get: () => failWithNetworkError }) });
  expect(await screen.findByText(/^Usually .* to /)).toBeVisible();
  expect(screen.getByText('No route for this leg')).toBeVisible();
  await pressButton(/^Drive to/);
  expect(await screen.findByText('Saved route')).toBeVisible();
  await pressButton('Leave today');
  expect(await screen.findByRole('button', { name: 'Start', disabled: false })).toBeVisible();
  await pressButton('Back');
  await pressButton('Move Island earlier');
  await selectView('Offline');
  expect(screen.getByText(/has changed since it was saved/)).toBeVisible();

  await pressButton('Rename or delete the trip');
  await pressButton('Delete this trip');
  expect(await screen.findByText('No road trips yet')).toBeVisible();
  expect(await readTextFile('trips/coast.json')).toBeNull();
});
