import { onlineManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';
import { createInstance } from 'i18next';
import { Platform, Share } from 'react-native';

import { practicalInfo } from '@/i18n/areas/practicalInfo';

import { createPhoto } from '../../../test/contributionFactory';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp, TEST_API_URL } from '../../../test/renderApp';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';
import { formatOpeningHours } from './sections/formatOpeningHours';

const SCREEN_URL = `/place/${TEST_PLACE.id}`;
const API_PATH = `/places/${TEST_PLACE.id}`;
/** Longer than the delay of the automatic retry. */
const RETRY_WAIT_OPTIONS = { timeout: 3000, interval: 500 };

function createImportedPhoto(index, author) {
  const credit = { author, license: 'CC BY 4.0', sourceUrl: 'https://example.org/photo' };
  return createPhoto(index, { credit, userId: null, author: null });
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

it('shows the practical information that is known', async () => {
  const place = {
    ...TEST_PLACE,
    practicalInfo: {
      openingHours: '24/7',
      fee: 'free',
      dogAccess: 'leashed',
      websiteUrl: 'https://www.example.org/conleau',
    },
  };
  await renderApp(SCREEN_URL, { routes: createPlaceRoutes({ place }) });

  expect(await screen.findByRole('link', { name: 'Website: example.org' })).toBeOnTheScreen();
  for (const text of ['Open at all times', 'Free entry', 'Dogs allowed on a lead']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/wheelchair/i)).toBeNull();
});

it.each([
  [
    'en',
    'Tu-Su 10:00-12:00,14:00-18:30; PH off',
    'Tue–Sun 10:00–12:00, 14:00–18:30\nPublic holidays closed',
  ],
  ['fr', 'Mo-We 07:30-12:00, Th off', 'Lun.–mer. 7 h 30–12 h\nJeu. fermé'],
  ['fr', 'Apr-Jun: Mo-Su 10:00-sunset', 'Avr.–juin : tous les jours 10 h–coucher du soleil'],
  ['fr', 'Jul 10:00-19:00; May 01,Dec 24-26 off', 'Juil. 10 h–19 h\n1er mai, 24–26 déc. fermé'],
  ['en', 'Su[1,-1] "Mo; off"', '1st, last Sun of the month Mo; off'],
  ['en', 'Mardi et Samedi matin', 'Mardi et Samedi matin'],
])('formats opening hours in %s: %s', async (locale, value, expected) => {
  const t = await createInstance().init({
    lng: locale,
    resources: { [locale]: { translation: practicalInfo[locale] } },
  });
  expect(formatOpeningHours(value, locale, t).replaceAll('\u00a0', ' ')).toBe(expected);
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
  const photos = [createImportedPhoto(0, 'Anne'), createImportedPhoto(1, 'Bruno')];
  const app = await renderApp(SCREEN_URL, { routes: createPlaceRoutes({ photos }) });
  await screen.findByRole('button', { name: 'Photo 1 of 2, Anne · CC BY 4.0' });

  await pressButton(/^Photo 2 of 2/);
  expect(await screen.findByRole('link', { name: 'Bruno' })).toBeOnTheScreen();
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

test('omits the altitude of a place at sea level', async () => {
  const place = { ...TEST_PLACE, elevationM: 0, isElevationEstimated: true };
  await renderApp(`/place/${place.id}`, { routes: createPlaceRoutes({ place }) });
  await screen.findByText('Add to a road trip');

  expect(screen.queryByText(/alt\./)).toBeNull();
});

it('links an English description to the English article, and each licence to its text', async () => {
  const place = {
    ...TEST_PLACE,
    wikipediaUrl: 'https://fr.wikipedia.org/wiki/Conleau',
    wikipediaEnUrl: 'https://en.wikipedia.org/wiki/Conleau',
    credits: [{ attribution: 'Wikidata, CC0; descriptions: Wikipedia, CC BY-SA 4.0', url: null }],
  };
  await renderApp(SCREEN_URL, { routes: createPlaceRoutes({ place }) });

  const getHref = async (name) => (await screen.findByRole('link', { name })).props.href;
  expect(await getHref('Read on Wikipedia')).toBe(place.wikipediaEnUrl);
  expect(await getHref('CC BY-SA 4.0')).toBe('https://creativecommons.org/licenses/by-sa/4.0/');
});
