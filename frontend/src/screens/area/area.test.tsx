import { findArea } from '@vadrouille/domain/areas/area-table';
import { createAreaGuide } from '@vadrouille/domain/areas/create-area-guide';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { regionsStore } from '@/services/regions/regionsStore';

import { createArchiveFiles, createPlaceEntry } from '../../../../test/factories/archive-factory';
import { advanceTime } from '../../../test/advanceTime';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { storeRegion } from '../../../test/storeRegion';
import { failWithNetworkError } from '../../../test/stubHttp';

const VANNES = { id: 7, name: 'Vannes', department: 'Morbihan', lon: -2.76, lat: 47.66 };
const CASTLE = {
  ...TEST_PLACE,
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Château de Suscinio',
  category: 'castle',
  commune: 'Sarzeau',
  lon: -2.73,
  lat: 47.56,
  popularity: 800,
};
const FAR_CASTLE = {
  ...CASTLE,
  id: '00000000-0000-4000-8000-000000000003',
  name: 'Château de Fougères',
  commune: 'Fougères',
  lon: -1.21,
  lat: 48.35,
};

async function createRoutes(subject, places) {
  const path = subject.town ? `/towns/${subject.town.id}` : `/areas/${subject.area.id}`;
  return {
    ...Object.assign({}, ...places.map((place) => createPlaceRoutes({ place }))),
    [path]: await createAreaGuide(subject, places, async () => places),
    '/places': { items: places, nextCursor: null },
    '/offline/estimate': { sizeBytes: 42e6, tileCount: 300, placeCount: 2, isTooLarge: false },
    'POST /offline/archives': () => new Promise(() => undefined),
  };
}

async function openArea(id, places) {
  return renderApp(`/area/${id}`, { routes: await createRoutes({ area: findArea(id) }, places) });
}

const getCard = ({ name }) => screen.queryByRole('button', { name: new RegExp(`^${name},`) });

it('shows the essentials by category, the weather of a named place, and the full list', async () => {
  const { requests } = await openArea('golfe-du-morbihan', [TEST_PLACE, CASTLE]);

  expect(await screen.findByRole('heading', { name: 'Gulf of Morbihan' })).toBeVisible();
  expect(screen.getByText(/^Weather and climate for: /)).toBeVisible();
  expect(await screen.findByTestId('weather-panel')).toBeVisible();
  expect(screen.getByTestId('climate-panel')).toBeVisible();
  expect(getCard(TEST_PLACE)).toBeVisible();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Castles' }));
  expect(getCard(TEST_PLACE)).toBeNull();
  expect(getCard(CASTLE)).toBeVisible();

  await advanceTime(1000);
  await pressButton('See all (1)');
  await advanceTime(1);
  expect(requests.findLast(({ path }) => path === '/places').params).toMatchObject({
    area: 'golfe-du-morbihan',
    category: 'castle',
  });
});

it('shares the link of a town', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp('/town/7', { routes: await createRoutes({ town: VANNES }, [TEST_PLACE]) });
  await screen.findByText(/1 place within/);

  await pressButton(/^Share/);

  expect(JSON.stringify(share.mock.calls[0][0])).toContain('https://api.test/town/7');
});

it('shows the size of an area, then downloads it whole', async () => {
  await openArea('golfe-du-morbihan', [TEST_PLACE, CASTLE]);
  await screen.findByText('Highlights');
  await pressButton('Save for offline');
  await advanceTime(1000);
  expect(screen.getByText(/About 42\sMB/)).toBeVisible();

  await pressButton('Download');

  expect(regionsStore.getState().downloads).toMatchObject([{ name: 'Gulf of Morbihan' }]);
});

it('saves an area over the size limit by sectors', async () => {
  await openArea('bretagne', [TEST_PLACE, CASTLE, FAR_CASTLE]);
  await screen.findByText('Highlights');
  await pressButton('Save for offline');
  await advanceTime(1000);
  await pressButton(/^Around Fougères/);
  await advanceTime(1000);

  await pressButton('Download');

  expect(regionsStore.getState().downloads).toMatchObject([{ name: 'Around Fougères' }]);
  expect(screen.getByText('Downloading')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Around Sarzeau/ })).toBeVisible();
});

it('has a state for an empty area, an unknown one and a failure', async () => {
  const emptyView = await openArea('morvan', []);
  expect(await screen.findByText('No places here yet')).toBeVisible();
  expect(screen.queryByText('Save for offline')).toBeNull();
  emptyView.unmount();

  const missingView = await renderApp('/area/atlantide');
  expect(await screen.findByText('This page doesn’t exist')).toBeVisible();
  missingView.unmount();

  await renderApp('/area/morvan', { routes: { '/areas/morvan': failWithNetworkError } });
  await advanceTime(10_000);
  expect(await screen.findByRole('button', { name: /try again|retry/i })).toBeVisible();
});

it('opens a viewed town and its area from an offline region after a restart', async () => {
  const routes = await createRoutes({ town: VANNES }, [TEST_PLACE]);
  const onlineView = await renderApp('/town/7', { routes });
  await screen.findByText('Highlights');
  const bbox = [-2.8, 47.6, -2.7, 47.7];
  const files = createArchiveFiles({ bbox, entries: [createPlaceEntry(TEST_PLACE)] });
  await storeRegion({ bbox, files });
  await advanceTime(1000);
  onlineView.unmount();

  for (const url of ['/town/7', '/area/golfe-du-morbihan']) {
    const failingRoutes = new Proxy({}, { get: () => failWithNetworkError });
    const view = await renderApp(url, { routes: failingRoutes });
    expect(await screen.findByText(/^Only the places of your offline maps/)).toBeVisible();
    expect(getCard(TEST_PLACE)).toBeVisible();
    view.unmount();
  }
});

it('is reached from the Location section of a place', async () => {
  const routes = await createRoutes({ town: VANNES }, [TEST_PLACE]);
  routes[`/places/${TEST_PLACE.id}/areas`] = { items: [routes['/towns/7'].area] };
  await renderApp(`/place/${TEST_PLACE.id}`, { routes });

  fireEvent.press(await screen.findByRole('link', { name: /^Commune/ }));

  expect(screen).toHavePathname('/town/7');
});
