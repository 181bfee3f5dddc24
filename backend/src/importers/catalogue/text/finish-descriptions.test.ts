import { expect, it } from 'vitest';

import { createGeography } from '../../../geography/create-geography';
import { finishDescriptions } from './finish-descriptions';

const geography = createGeography({ gazetteer: [], departments: [], regions: [] });
const PARKING = { id: 'a:1', kind: 'parking', lon: 3, lat: 45.001 };

function createPlace(fields) {
  return {
    sourceIds: ['test:1'],
    lon: 3,
    lat: 45,
    commune: 'Le Mans',
    isCommuneApproximate: false,
    descriptionFr: null,
    descriptionEn: null,
    elevationM: null,
    labels: [],
    marketWeekdays: [],
    practicalInfo: {},
    access: 'unknown',
    notability: 0,
    ...fields,
  };
}

function describeFirstPlace(placeFields, amenities = []) {
  const places = placeFields.map(createPlace);
  finishDescriptions(places, { records: [], amenities, geography });
  return [places[0].descriptionFr?.replace(/\s/g, ' '), places[0].descriptionEn];
}

it.each([
  [
    { name: 'Halles', category: 'market', marketWeekdays: [2, 3, 4, 5, 6, 7] },
    'Halle de marché du mardi au dimanche.',
    'Market hall from Tuesday to Sunday.',
  ],
  [
    { name: 'Col du Vent', category: 'natural_site', elevationM: 1230 },
    "Col à 1 230 m d'altitude.",
    'Pass at an altitude of 1,230 m.',
  ],
  [
    { name: 'Lac Noir', category: 'lake', elevationM: 1230, isElevationEstimated: true },
    'Lac au Mans.',
    'Lake in Le Mans.',
  ],
  [
    { name: 'Manoir du Clos', category: 'castle', labels: ['registered_monument'] },
    'Manoir au Mans, monument historique inscrit.',
    'Manor house in Le Mans, a listed historic monument.',
  ],
  [
    { name: 'Marché des Jacobins', category: 'market', marketWeekdays: [3, 7] },
    'Marché le mercredi et le dimanche.',
    'Market on Wednesdays and Sundays.',
  ],
  [
    { name: 'Marché (juillet-août)', category: 'market', marketWeekdays: [3] },
    'Marché au Mans.',
    'Market in Le Mans.',
  ],
  [
    {
      name: 'La Dent',
      category: 'natural_site',
      descriptionFr: 'Montagne française',
      isCommuneApproximate: true,
    },
    'Sommet près du Mans.',
    'Summit near Le Mans.',
  ],
])('composes a line for %o', (fields, ...lines) => {
  expect(describeFirstPlace([fields])).toEqual(lines);
});

it('mentions no amenity for a place that cannot be visited', () => {
  const cave = { name: 'Grotte Bleue', category: 'cave' };
  expect(describeFirstPlace([cave], [PARKING])[1]).toBe('Cave in Le Mans, parking 110 m away.');
  expect(describeFirstPlace([{ ...cave, access: 'closed' }], [PARKING])[1]).toBe(
    'Cave in Le Mans.',
  );
});

it("replaces a village's administration with its label and its open sights", () => {
  const lines = describeFirstPlace([
    {
      name: 'Brume',
      category: 'village',
      labels: ['most_beautiful_village'],
      descriptionFr: 'Brume est une commune française.',
    },
    { name: 'Tour de Brume', category: 'monument', notability: 1 },
    { name: 'Abbaye de Brume', category: 'monument', notability: 2 },
    { name: 'Château de Brume', category: 'castle', access: 'closed' },
  ]);
  expect(lines).toEqual([
    "Village, l'un des Plus Beaux Villages de France. À voir : Abbaye de Brume, Tour de Brume.",
    'Village, one of the Most Beautiful Villages of France. Sights: Abbaye de Brume, Tour de Brume.',
  ]);
});

it('composes nothing beside a written text, and keeps the directions of a hike', () => {
  const descriptionFr = 'Venez par le pont. Renseignements sur le panneau du départ.';
  expect(describeFirstPlace([{ name: 'Tour du lac', category: 'trail', descriptionFr }])).toEqual([
    descriptionFr,
    null,
  ]);
});
