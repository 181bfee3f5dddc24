import { describe, expect, it } from 'vitest';

import { findArea } from '../areas/area-table';
import { AREA_ADJECTIVES } from './query-vocabulary';
import { queryCriteriaSchema } from './query-criteria';
import { removeReadingPart } from './query-reading';
import { resolveQuery } from './resolve-query';

const WEDNESDAY = '2027-07-14';
const LYON = { name: 'Lyon', lon: 4.83, lat: 45.75, population: 520_000, departmentCode: '69' };
const LOCATIONS = [
  LYON,
  { name: 'Moulins', lon: 3.33, lat: 46.56, population: 19_000, departmentCode: '03' },
  { name: 'Vienne', lon: 4.87, lat: 45.52, population: 30_000, departmentCode: '38' },
  { name: 'Sarlat-la-Canéda', lon: 1.21, lat: 44.89, population: 9000, departmentCode: '24' },
  { name: 'Château-Thierry', lon: 3.4, lat: 49.04, population: 15_000, departmentCode: '02' },
  { name: 'Chambord', lon: 0.6, lat: 48.89, population: 170, departmentCode: '27' },
  { name: 'Chambord', lon: 1.51, lat: 47.61, population: 100, departmentCode: '41' },
  { name: 'Château de Chambord', lon: 1.52, lat: 47.62, popularity: 990, departmentCode: '41' },
  { name: 'Lac de Gaube', lon: -0.14, lat: 42.83, popularity: 700, departmentCode: '65' },
];
const MATCH = { id: '1', name: 'Other', category: 'lake', popularity: 1, lon: 0, lat: 0 };
const AROUND_LYON = { circle: { lon: LYON.lon, lat: LYON.lat, radiusKm: 25 } };

/** No name matches, and every question has an answer. */
const readText = (text) =>
  resolveQuery({
    text,
    today: WEDNESDAY,
    source: {
      listMatches: async ({ words }) => (words ? [] : [MATCH]),
      listLocations: async () => LOCATIONS,
      listSimilarWords: async () => ['sarlat'],
    },
  });

describe('criteria', () => {
  it.each([
    ['cascade près de Lyon', { category: ['waterfall'], ...AROUND_LYON }],
    ['best things to do in Lyon', AROUND_LYON],
    ['que faire à LYON ?', AROUND_LYON],
    ['plage 56', { category: ['beach'], areaIds: ['morbihan'] }],
    ['top 10 plages 2A', { category: ['beach'], areaIds: ['corse-du-sud'] }],
    ['plages normandes', { category: ['beach'], areaIds: ['normandie'] }],
    ['randonnées corses', { category: ['trail'], areaIds: ['corse'] }],
    ['lac de montagne', { category: ['lake'] }],
    ['villages médiévaux', { category: ['village'] }],
    ['lacs et cascades', { category: ['lake', 'waterfall'] }],
    ['rando lac', { category: ['trail'], highlight: ['lake'] }],
    ['châteaux dans la Vienne', { category: ['castle'], areaIds: ['vienne'] }],
    ['châteaux de la Loire', { category: ['castle'], areaIds: ['val-de-loire'] }],
    ['château loire atlantique', { category: ['castle'], areaIds: ['loire-atlantique'] }],
    ['plus beaux villages', { category: ['village'], labels: ['most_beautiful_village'] }],
    ['boucle facile en famille', { loop: true, difficulty: ['easy'], withChildren: true }],
    ['rando 2h', { category: ['trail'], minDurationMin: 90, maxDurationMin: 150 }],
    ['rando moins de 1h30', { category: ['trail'], maxDurationMin: 90 }],
    ['rando plus de 7,5 km', { category: ['trail'], minDistanceKm: 7.5 }],
    ['rando 10-15km', { category: ['trail'], minDistanceKm: 10, maxDistanceKm: 15 }],
    ['hike under 10 miles', { category: ['trail'], maxDistanceKm: 16.09 }],
    ['rando 400 m de dénivelé max', { category: ['trail'], maxGainM: 400 }],
    ['musée gratuit', { category: ['museum'], visit: ['free'] }],
    ['marché dimanche', { category: ['market'], openDate: ['2027-07-18'] }],
    ['wednesday markets', { category: ['market'], openDate: [WEDNESDAY] }],
    ['plage demain beau temps', { category: ['beach'], favorableDate: ['2027-07-15'] }],
    ['day trips from Lyon', { circle: { ...AROUND_LYON.circle, radiusKm: 80, minRadiusKm: 12 } }],
    ['day trip to Lyon', AROUND_LYON],
    ['lac en mars', { category: ['lake'], bestMonth: 3 }],
  ])('reads %j', async (text, expected) => {
    expect((await readText(text)).criteria).toEqual(expected);
  });

  it.each([
    ['château à 30 km de Lyon', { lon: LYON.lon, radiusKm: 30 }],
    ['rando à 1h de Lyon', { lon: LYON.lon, radiusKm: 60 }],
    ['rando 10 km autour de Lyon', { lon: LYON.lon, radiusKm: 25 }],
    ['que faire à Moulins', { lon: 3.33 }],
    ['musée à Vienne', { lon: 4.87 }],
    ['marché sarlat', { lon: 1.21 }],
    ['marché près de sarla', { lon: 1.21 }],
    ['rando château-thierry', { lon: 3.4 }],
    ['que faire à Chambord', { lon: 1.51 }],
    ['que faire à Chambord, Eure', { lon: 0.6 }],
    ['rando lac de Gaube', { lon: -0.14 }],
  ])('finds the centre of %j', async (text, expected) => {
    expect((await readText(text)).criteria.circle).toMatchObject(expected);
  });

  it.each([
    ['calanques près de Lyon', 'calanque'],
    ['lac pour se baigner près de Lyon', 'lac'],
    ['marché couvert Lyon', 'halle'],
    ['brocante dimanche Lyon', 'puce'],
  ])('selects the kind of place of %j by its name', async (text, nameWord) => {
    expect((await readText(text)).criteria.subjects[0].nameWords).toContain(nameWord);
  });

  it.each([
    'rando 0 km',
    'plage à 9999 km de Lyon',
    'rando 9999h 0,5 km',
    'lundi mardi mercredi jeudi vendredi samedi dimanche ce week-end demain',
    '½ ™ 2h30km ١٢ h',
  ])('gives %j criteria that a cursor can carry', async (text) => {
    expect(queryCriteriaSchema.safeParse((await readText(text)).criteria).success).toBe(true);
  });
});

it.each(Object.keys(AREA_ADJECTIVES))('has the area %s for its adjectives', (areaId) => {
  expect(findArea(areaId)).toBeDefined();
});

describe('reading', () => {
  it('keeps the accents and punctuation of a corrected question', async () => {
    const { correctedQuery } = await readText('Marché près de sarlta, l’été');

    expect(correctedQuery).toBe('Marché près de sarlat, l’été');
  });

  it('reports a difficulty as dropped when the places are not hikes', async () => {
    const { criteria, reading } = await readText('cascade facile');

    expect(criteria).toEqual({ category: ['waterfall'] });
    expect(reading.parts[1]).toMatchObject({ label: 'facile', isDropped: true });
  });

  it.each(['NFC', 'NFD'])('removes each part with its prepositions from %s text', async (form) => {
    const text = 'Randonnée en famille près de Lyon'.normalize(form);

    const { parts } = (await readText(text)).reading;

    expect(parts.map((part) => removeReadingPart(text, part).normalize())).toEqual([
      'en famille près de Lyon',
      'Randonnée près de Lyon',
      'Randonnée en famille',
    ]);
  });
});
