import { describe, expect, it } from 'vitest';

import {
  createGazetteerEntry,
  createSourceRecord,
} from '../../../../test/factories/source-record-factory';
import { encodeRings } from '../../geography/commune-outlines';
import { createGeography } from '../../geography/create-geography';
import { buildCatalogue } from './build-catalogue';
import { cleanSourceRecord } from './clean-source-record';
import type { SourceRecord } from './source-record';

type Row = Partial<SourceRecord>;

const geography = createGeography({
  gazetteer: [
    createGazetteerEntry(),
    createGazetteerEntry({ name: 'Novel', lat: 45.92, featureCode: 'PPLX', population: 0 }),
  ],
  departments: [],
  regions: [],
  communeOutlines: [
    {
      commune: { code: '74010', name: 'Annecy', departmentCode: '74', formerNames: [] },
      minLon: 6.1,
      minLat: 45.88,
      maxLon: 6.14,
      maxLat: 45.93,
      rings: encodeRings([
        [
          [6.1, 45.88],
          [6.14, 45.88],
          [6.14, 45.93],
          [6.1, 45.93],
        ],
      ]),
    },
  ],
});

function buildFromRows(rows: Row[], photographedIds: string[] = []) {
  const records = rows.map((row) => {
    const result = cleanSourceRecord(createSourceRecord(row));
    if (typeof result === 'string') throw new Error(`Fixture ${row.name} was skipped: ${result}`);
    return result;
  });
  return buildCatalogue(records, geography, { photographedSourceIds: new Set(photographedIds) });
}

function listNames(...rows: Row[]) {
  const { places } = buildFromRows(rows.map((row, index) => ({ id: `file${index}:1`, ...row })));
  return places.map(({ name }) => name);
}

function createTrail(name: string, lengthM: number, isApproximate = false): Row {
  return {
    name,
    category: 'trail',
    track: { hash: name, lengthM, isApproximate, center: { lat: 45.9, lon: 6.12 } },
  };
}

describe('names', () => {
  it.each<[string, Row]>([
    ["Château d'Annecy", { name: 'Le Château' }],
    ["Château de l'Île Saint-Martin", { name: "CHATEAU DE L'ILE ST MARTIN" }],
    ['MUCEM', { name: 'MUCEM', category: 'museum' }],
    ["Marché d'Annecy", { name: undefined, category: 'market' }],
    ["Marché d'Annecy (Place Carnot)", { name: 'Place Carnot', category: 'market' }],
    ['Plage des Marquisats', { id: 'baignade:1', name: 'LES MARQUISATS', category: 'beach' }],
    ['Château de Montrottier', { name: `Château de Montrottier, ${'communs '.repeat(10)}` }],
  ])('gives %j', (expected, row) => {
    expect(listNames(row)).toEqual([expected]);
  });

  it('distinguishes generic homonyms of one commune by locality', () => {
    const market: Row = { name: 'Marché', category: 'market' };
    expect(listNames(market, { ...market, lat: 45.92 })).toEqual([
      "Marché d'Annecy",
      "Marché d'Annecy (Novel)",
    ]);
  });
});

describe('merging', () => {
  const lake: Row = { name: "Lac d'Annecy", category: 'lake' };
  const lakeRows: Row[] = [
    { ...lake, id: 'osm:way/1', name: 'Lac Bleu', wikidata: 'Q1', lat: 45.905, elevationM: 447 },
    { ...lake, id: 'guide:1', name: "LAC D'ANNECY", lat: 45.91, descriptionEn: 'An alpine lake.' },
    { ...lake, id: 'wikidata:Q1', descriptionFr: 'Un lac alpin.', elevationM: 500 },
  ];

  it('merges by identifier and by name, taking the best value of each field', () => {
    expect(buildFromRows(lakeRows).places).toMatchObject([
      {
        sourceIds: ['wikidata:Q1', 'guide:1', 'osm:way/1'],
        name: "Lac d'Annecy",
        lat: 45.905,
        elevationM: 447,
        descriptionFr: 'Un lac alpin.',
        descriptionEn: 'An alpine lake.',
        commune: 'Annecy',
        department: 'Haute-Savoie',
        credits: [
          { url: 'https://www.wikidata.org/wiki/Q1' },
          { url: null },
          { url: 'https://www.openstreetmap.org/way/1' },
        ],
      },
    ]);
  });

  it('gives the same catalogue for any input order', () => {
    const rows: Row[] = [
      ...lakeRows,
      ...[0, 1, 2, 3].map((index) => ({ id: `chain${index}:1`, lat: 45.9 + index * 0.008 })),
      { id: 'guide:2', name: 'Roc de Chère', category: 'natural_site' },
      { id: 'guide:2', name: 'Roc de Chère', category: 'viewpoint' },
    ];
    const expected = buildFromRows(rows);
    for (const index of rows.keys()) {
      const rotated = [...rows.slice(index), ...rows.slice(0, index)];
      expect(buildFromRows(rotated)).toEqual(expected);
      expect(buildFromRows(rotated.reverse())).toEqual(expected);
    }
  });

  const museum: Row = { name: 'Musée du Cinéma', category: 'museum', commune: 'Annecy' };

  it.each<[string, Row, Row]>([
    ['a synonym and a qualifier', {}, { name: 'Ancien domaine de Montrottier', lat: 45.905 }],
    ['a spelling variant', {}, { name: 'Château de Montrotier' }],
    ['a viewpoint named after a sight', {}, { category: 'viewpoint' }],
    ['a museum geocoded to its commune', museum, { ...museum, id: 'museofile:M1', lat: 46 }],
    ['a track fragment', createTrail('Tour du Semnoz', 9000), createTrail('Tour du Semnoz', 200)],
  ])('merges %s', (_title, left, right) => {
    expect(listNames(left, right)).toHaveLength(1);
  });

  it.each<[string, Row, Row]>([
    ['namesakes 250 km apart', {}, { lon: 2.9 }],
    ['contrasting names', { name: 'Tour Nord de Thorens' }, { name: 'Tour Sud de Thorens' }],
    ['a sight and the trail to it', {}, createTrail('Château de Montrottier', 5000)],
    [
      'near spellings of two kinds',
      { ...museum, name: 'Maison carrée' },
      { ...museum, name: "Carré d'art" },
    ],
    ['tracks of unlike lengths', createTrail('Le Semnoz', 9000), createTrail('Le Semnoz', 4000)],
  ])('does not merge %s', (_title, left, right) => {
    expect(listNames(left, right)).toHaveLength(2);
  });

  it.each<Row>([
    { ...lake, elevationM: 2315 },
    { name: 'Annecy', category: 'village', elevationM: 600 },
  ])('discards the unreliable Wikidata elevation of $name', (row) => {
    expect(buildFromRows([{ ...row, id: 'wikidata:Q1' }]).places).toMatchObject([
      { elevationM: null },
    ]);
  });
});

describe('department', () => {
  it.each([
    ['1', 'Ain'],
    ['999', 'Haute-Savoie'],
  ])('outside any outline, for the source code %s is %s', (departmentCode, department) => {
    expect(buildFromRows([{ departmentCode, lon: 6.2 }]).places).toMatchObject([{ department }]);
  });
});

describe('filtering', () => {
  const item = { id: 'wikidata:Q1' };
  const feature = { id: 'osm:way/1' };
  const square: Row = {
    ...feature,
    name: 'Place Carnot',
    category: 'monument',
    commonsFile: 'a.jpg',
  };

  it.each<[string, Row]>([
    ['large_area', { ...item, name: 'Massif des Bauges', category: 'natural_site' }],
    ['not_a_destination', { ...item, descriptionFr: 'Ce château était une résidence royale.' }],
    ['not_a_destination', { ...feature, name: 'Avenue Jean Médecin', category: 'viewpoint' }],
    ['not_a_destination', { ...item, descriptionFr: 'Ce fort, détruit en 1944, est un ouvrage.' }],
    ['not_a_destination', { ...item, descriptionFr: 'Cette île sert de base sous-marine.' }],
    ['not_a_destination', square],
    ['private_house', feature],
    ['private_house', { id: 'merimee:PA1', descriptionFr: 'Un logis.', privatelyOwned: true }],
    ['undocumented', { ...feature, name: 'Mont Rond', category: 'natural_site', elevationM: 500 }],
  ])('reports %s for %j', (expected, row) => {
    expect(buildFromRows([row])).toEqual({
      places: [],
      skipReasonsById: new Map([[row.id, expected]]),
    });
  });

  it.each<Row>([
    { ...feature, commonsFile: 'a.jpg' },
    { ...square, wikidata: 'Q189503' },
    { ...item, descriptionFr: 'Ce château est un fort, détruit en 1195 et reconstruit en 1433.' },
    { ...item, descriptionFr: 'Ce château est un palais. Son donjon fut détruit en 1793.' },
    { ...item, descriptionFr: 'Ce château était une forteresse, dont il reste des ruines.' },
    { ...feature, name: 'Mont Rond', category: 'natural_site', elevationM: 1600 },
  ])('keeps %j', (row) => {
    expect(listNames(row)).toHaveLength(1);
  });

  it('labels a private castle that Mérimée describes and OSM links to Wikidata', () => {
    const { places } = buildFromRows([
      { ...feature, wikidata: 'Q22000000' },
      { id: 'merimee:PA1', descriptionFr: 'Un logis.', privatelyOwned: true },
    ]);
    expect(places).toMatchObject([{ labels: ['private_property'] }]);
  });

  it('keeps a feature that has an imported photo', () => {
    expect(buildFromRows([feature], [feature.id]).places).toHaveLength(1);
  });
});

describe('ranking', () => {
  it('orders by page views, then by other evidence', () => {
    expect(
      listNames(
        { name: 'Fort Alpha' },
        { name: 'Fort Bravo', commonsFile: 'a.jpg' },
        { name: 'Fort Charlie', monthlyPageviews: 100 },
        { name: 'Fort Delta', labels: ['unesco'] },
        { name: 'Fort Echo', monthlyPageviews: 50_000 },
      ),
    ).toEqual(['Fort Echo', 'Fort Delta', 'Fort Charlie', 'Fort Bravo', 'Fort Alpha']);
  });

  it('discounts the page views of a large town', () => {
    const town: Row = { name: 'Annecy', category: 'village', monthlyPageviews: 20_000 };
    expect(listNames(town, { monthlyPageviews: 2000 })).toEqual([
      'Château de Montrottier',
      'Annecy',
    ]);
  });
});
