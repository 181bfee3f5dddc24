import { expect, it } from 'vitest';

import { orderByMix } from './nearby-mix';

const ORIGIN = { lon: 1, lat: 45 };
const JANUARY = '2027-01-12';
const JULY = '2027-07-13';

function createPlace(name, category, popularity, distanceKm = 1, values = {}) {
  return { id: name, name, category, popularity, lon: 1, lat: 45 + distanceKm / 111.2, ...values };
}

const listNames = (places, today = JULY) =>
  orderByMix(places, { origin: ORIGIN, today }).map(({ name }) => name);

it('measures fame within the category, against the distance', () => {
  const places = [
    createPlace('Versailles', 'castle', 981, 441),
    createPlace('Manor', 'castle', 500),
    createPlace('Hike', 'trail', 450),
  ];

  expect(listNames(places)).toEqual(['Hike', 'Manor', 'Versailles']);
});

it('puts a national sight 32 km away before a regional one nearby, after the first cards', () => {
  const places = [
    createPlace('Regional', 'village', 725, 8),
    createPlace('National', 'village', 853, 32),
  ];

  const museums = Array.from({ length: 5 }, (_, index) =>
    createPlace(`Museum ${index}`, 'museum', 1400),
  );

  expect(listNames(places)).toEqual(['Regional', 'National']);
  expect(listNames([...museums, ...places]).slice(5)).toEqual(['National', 'Regional']);
});

it('has six categories, a hike and a sea beach in the first 20 of a city of famous sights', () => {
  const sights = Array.from({ length: 200 }, (_, index) =>
    createPlace(`Sight ${index}`, index % 2 ? 'museum' : 'monument', 1000),
  );
  const others = ['trail', 'beach', 'lake', 'castle', 'cave', 'village'].map((category) =>
    createPlace(category, category, 0, 24),
  );

  const places = orderByMix([...sights, ...others], { origin: ORIGIN, today: JANUARY });

  const categories = new Set(places.slice(0, 20).map(({ category }) => category));
  expect(categories.size).toBeGreaterThanOrEqual(6);
  expect([...categories]).toEqual(expect.arrayContaining(['trail', 'beach']));
  expect(new Set(places).size).toBe(206);
});

it.each([
  [createPlace('Beach', 'beach', 300), createPlace('Museum', 'museum', 520)],
  [
    createPlace('High hike', 'trail', 400, 1, { trail: { maxElevationM: 2400 } }),
    createPlace('Low hike', 'trail', 300, 1, { trail: { maxElevationM: 700 } }),
  ],
  [
    createPlace('Summer castle', 'castle', 700, 1, {
      openingPeriods: [
        { weekdays: [1, 2, 3, 4, 5, 6, 7], start: '04-01', end: '10-31', times: [] },
      ],
    }),
    createPlace('Castle', 'castle', 600),
  ],
])('puts $name first in July and last in January', (summerPlace, winterPlace) => {
  const places = [summerPlace, winterPlace];

  expect(listNames(places, JULY)[0]).toBe(summerPlace.name);
  expect(listNames(places, JANUARY)[0]).toBe(winterPlace.name);
});

it('prefers a market that is held today or tomorrow', () => {
  const places = [
    createPlace('Saturday', 'market', 200, 1, { marketWeekdays: [6] }),
    createPlace('Wednesday', 'market', 150, 1, { marketWeekdays: [3] }),
  ];

  expect(listNames(places)).toEqual(['Wednesday', 'Saturday']);
});
