import { onlineManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';
import { Platform, Share } from 'react-native';

import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp, TEST_API_URL } from '../../../test/renderApp';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

const SCREEN_URL = `/place/${TEST_PLACE.id}`;
const API_PATH = `/places/${TEST_PLACE.id}`;
/** Longer than the delay of the automatic retry. */
const RETRY_WAIT_OPTIONS = { timeout: 3000, interval: 500 };

function createPhoto(index, author) {
  return {
    id: `00000000-0000-4000-8000-00000000010${index}`,
    placeId: TEST_PLACE.id,
    url: `/photos/${index}/full.jpg`,
    thumbnailUrl: `/photos/${index}/thumbnail.jpg`,
    width: 800,
    height: 600,
    credit: { author, license: 'CC BY 4.0', sourceUrl: 'https://example.org/photo' },
    createdAt: TEST_PLACE.createdAt,
    userId: null,
    author: null,
    status: 'visible',
    hiddenReason: null,
    checkReasons: [],
    helpful: 0,
    flags: 0,
    viewerVote: null,
  };
}

it('shows the place, its source and its nearby places, and shares its web URL', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const nearbyPlace = {
    ...TEST_PLACE,
    id: '00000000-0000-4000-8000-000000000002',
    name: 'Remparts de Vannes',
    category: 'monument',
    distanceKm: 3.2,
  };
  await renderApp(SCREEN_URL, { routes: createPlaceRoutes({ nearbyPlaces: [nearbyPlace] }) });

  expect(await screen.findByText('Remparts de Vannes')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Plage de Conleau' })).toBeOnTheScreen();
  for (const text of ['Beach', TEST_PLACE.descriptionEn, 'Bretagne', 'Wikidata, CC0', '3.2 km']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/Available in|Photos|★/)).toBeNull();

  await pressButton('Share');
  const url = TEST_API_URL + SCREEN_URL;
  expect(shareSpy.mock.calls[0][0]).toMatchObject(
    Platform.OS === 'ios' ? { url } : { message: `Plage de Conleau\n${url}` },
  );
});

it('shows the elevation, the distance from the user and the rating', async () => {
  const place = { ...TEST_PLACE, elevationM: 3, ratingAvg: 4.8, ratingCount: 31 };
  const locationProvider = createFakeLocationProvider({
    permission: 'granted',
    coordinates: { lat: place.lat + 0.02, lon: place.lon },
  });
  await renderApp(SCREEN_URL, {
    routes: createPlaceRoutes({ place }),
    services: { locationProvider },
  });

  expect(await screen.findByText('Vannes · alt. 3 m · 2.2 km away · ★ 4.8 (31)')).toBeOnTheScreen();
});

it('marks a description in the other language, and expands a long one', async () => {
  const descriptionFr = `${'Une plage de sable bordée de pins. '.repeat(12)}Dernière phrase.`;
  const place = { ...TEST_PLACE, descriptionFr, descriptionEn: null };
  await renderApp(SCREEN_URL, { routes: createPlaceRoutes({ place }) });

  expect(await screen.findByText('Available in French only')).toBeOnTheScreen();
  expect(screen.queryByText(/Dernière phrase/)).toBeNull();
  await pressButton(/Read more/);
  expect(screen.getByText(descriptionFr)).toBeOnTheScreen();
});

it('opens the gallery at the pressed photo, with its credit', async () => {
  const photos = [createPhoto(0, 'Anne'), createPhoto(1, 'Bruno')];
  const app = await renderApp(SCREEN_URL, { routes: createPlaceRoutes({ photos }) });
  await screen.findByRole('button', { name: 'Photo 1 of 2, Anne · CC BY 4.0' });

  await pressButton(/^Photo 2 of 2/);
  expect(screen.getByRole('link', { name: 'Bruno · CC BY 4.0' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();

  await pressButton('Close');
  expect(app.getPathname()).toBe(SCREEN_URL);
});

it.each([SCREEN_URL, `${SCREEN_URL}/photos`])('reports an unknown id at %s', async (url) => {
  await renderApp(url);
  expect(await screen.findByText('Place not found')).toBeOnTheScreen();
});

it('loads the place on retry after a server error', async () => {
  const routes = { ...createPlaceRoutes(), [API_PATH]: replyWithError(500, 'internal') };
  await renderApp(SCREEN_URL, { routes });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  await screen.findByText('That didn’t load', {}, RETRY_WAIT_OPTIONS);

  routes[API_PATH] = TEST_PLACE;
  await pressButton('Try again');
  expect(await screen.findByText(TEST_PLACE.descriptionEn)).toBeOnTheScreen();
});

it('shows a favorite offline after a restart, and loads the rest on reconnection', async () => {
  const app = await renderApp(SCREEN_URL, { routes: createPlaceRoutes() });
  await screen.findByText(TEST_PLACE.descriptionEn);
  await pressButton('Add to favourites: Plage de Conleau');
  app.unmount();

  onlineManager.setOnline(false);
  const routes = { ...createPlaceRoutes(), [API_PATH]: failWithNetworkError };
  await renderApp(SCREEN_URL, { routes });
  expect(await screen.findByText(/will load when you reconnect/)).toBeOnTheScreen();
  expect(screen.getByText('47.62870, -2.77740')).toBeOnTheScreen();

  routes[API_PATH] = TEST_PLACE;
  act(() => onlineManager.setOnline(true));
  expect(await screen.findByText(TEST_PLACE.descriptionEn)).toBeOnTheScreen();
});
