import { screen, waitFor } from 'expo-router/testing-library';

import { createFormatters } from '@/i18n/formatters';

import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { convertQuantities } from './sections/convertQuantities';

function createRelatedPlace(index, name) {
  return { id: `00000000-0000-4000-8000-00000000010${index}`, name, category: 'castle' };
}

function renderPlace(values, amenities) {
  const routes = createPlaceRoutes({ place: { ...TEST_PLACE, ...values }, amenities });
  return renderApp(`/place/${TEST_PLACE.id}`, { routes });
}

it('says that a place is closed, names no best month, and links to its replica', async () => {
  const alternative = createRelatedPlace(0, 'Lascaux IV');
  await renderPlace({ access: 'closed', alternative });

  expect(await screen.findByText('Closed to the public')).toBeOnTheScreen();
  expect(await screen.findByTestId('climate-month')).toBeOnTheScreen();
  expect(screen.queryByText(/^Best|When to go/)).toBeNull();

  await pressButton('Lascaux IV, Visit this instead');
  await waitFor(() => expect(screen).toHavePathname(`/place/${alternative.id}`));
});

it('lists the first parts of a site, then all of them', async () => {
  await renderPlace({
    parts: [1, 2, 3, 4, 5].map((index) => createRelatedPlace(index, `Tour ${index}`)),
  });

  expect(await screen.findByText('Tour 3')).toBeOnTheScreen();
  expect(screen.queryByText('Tour 4')).toBeNull();
  await pressButton('Show all 5');
  expect(screen.getByText('Tour 5')).toBeOnTheScreen();
});

it('shows the water class and the nearest amenities, but no water of unknown quality', async () => {
  const amenities = [
    { kind: 'water', distanceM: 20 },
    { kind: 'toilets', distanceM: 80, hasFee: false },
    { kind: 'toilets', distanceM: 300 },
    { kind: 'station', distanceM: 4200, name: 'Vannes' },
  ].map((amenity, index) => ({ id: `osm:node/${index}`, lat: 47.6, lon: -2.7, ...amenity }));
  await renderPlace({ bathingQuality: { year: 2024, grade: 'good' } }, amenities);

  expect(await screen.findByText('80 m away · free')).toBeOnTheScreen();
  for (const text of ['Good water quality', 'Rated in 2024', '4.2 km away · Vannes']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/Drinking water|Car park|300 m|ifeguard/)).toBeNull();
});

it('opens all the hours from the state of the day', async () => {
  await renderPlace({
    practicalInfo: { openingHours: '24/7' },
    openingPeriods: [
      { weekdays: [1, 2, 3, 4, 5, 6, 7], start: '01-01', end: '12-31', times: [[0, 1440]] },
    ],
  });

  await screen.findByText('Open 24 hours');
  await pressButton('Open 24 hours');
  expect(await screen.findByText('Open at all times')).toBeOnTheScreen();
});

it.each([
  [
    'en',
    'Lake at an altitude of 1,250 m, toilets 80 m away, station 1.2 km away.',
    'Lake at an altitude of 4,101 ft, toilets 260 ft away, station 0.7 mi away.',
  ],
  [
    'fr',
    "Lac à 1\u202F250 m d'altitude, aire de pique-nique à 80 m, gare à 1,2 km.",
    "Lac à 4 101 ft d'altitude, aire de pique-nique à 260 ft, gare à 0,7 mi.",
  ],
  ['en', 'Plage des 300 m, a 12 m tower.', 'Plage des 300 m, a 12 m tower.'],
])(
  'converts the quantities of a composed line to imperial units: %s, %s',
  (locale, text, expected) => {
    const converted = convertQuantities({ text, locale }, createFormatters(locale, 'imperial'));
    expect(converted.replace(/\s/g, ' ')).toBe(expected);
  },
);
