import { describe, expect, it } from 'vitest';

import {
  createGazetteerEntry,
  createSourceRecord,
} from '../../../../test/factories/source-record-factory';
import { createGeography } from '../../geography/create-geography';
import { buildCatalogue } from './build-catalogue';
import { cleanSourceRecord } from './clean-source-record';

const geography = createGeography({
  gazetteer: [createGazetteerEntry({ name: 'Valcroze', population: 900 })],
  departments: [],
  regions: [],
});

const LISTING = { id: 'datatourisme:1', listingClasses: ['CulturalSite'], commune: 'Valcroze' };
const LONG_TEXT =
  'Édifiée au XIIe siècle et remaniée plus tard, elle se compose d’une nef, d’un chœur et d’un clocher carré.';

function createArticle(number, name, fields = {}) {
  const id = `wikidata:Q${9_000_000 + number}`;
  return {
    id,
    name,
    wikipedia: `https://fr.wikipedia.org/wiki/${number}`,
    monthlyPageviews: 2000,
    ...fields,
  };
}

function buildPlaces(...rows) {
  const records = rows.map((row) => cleanSourceRecord(createSourceRecord(row)));
  return buildCatalogue(records, geography).places;
}

function findRole(...rows) {
  const place = buildPlaces(...rows).find(({ sourceIds }) => sourceIds.includes(rows[0].id));
  if (!place) return 'absent';
  return place.isImportedLandmark ? 'landmark' : 'destination';
}

describe('roles', () => {
  const summit = { id: 'osm:node/1', name: 'Pic Rond', category: 'natural_site', elevationM: 1800 };
  const church = { ...LISTING, name: 'Église Saint-Loup', category: 'monument' };
  const area = { category: 'natural_site', descriptionFr: 'Ce delta est une région naturelle.' };

  it.each([
    ['landmark', 'a summit with only a name', summit],
    ['landmark', 'a wild cave', { id: 'osm:node/1', name: 'Grotte du Loup', category: 'cave' }],
    [
      'landmark',
      'a house with a little-read article',
      createArticle(1, 'Château Vert', { monthlyPageviews: 40 }),
    ],
    ['landmark', 'a market without days', { id: 'osm:node/1', name: 'Marché', category: 'market' }],
    [
      'destination',
      "a town's botanical garden",
      {
        ...LISTING,
        name: 'Jardin des Plantes',
        category: 'natural_site',
        descriptionFr: 'Il a des serres.',
      },
    ],
    ['destination', "an operator's row", { ...summit, id: 'guide:1' }],
    [
      'destination',
      'a listed cave',
      { ...LISTING, name: 'Grotte du Loup', category: 'cave', descriptionFr: 'Un lac souterrain.' },
    ],
    [
      'destination',
      'a church with frescoes',
      { ...church, descriptionFr: 'Ses fresques sont célèbres.' },
    ],
    [
      'destination',
      'a listed headland without a description',
      {
        ...LISTING,
        name: 'Pointe du Guet',
        category: 'natural_site',
        listingClasses: ['NaturalHeritage'],
      },
    ],
    ['destination', 'a famous natural area', createArticle(1, 'Salanque', area)],
    [
      'absent',
      'a little-known natural area',
      createArticle(1, 'Salanque', { ...area, monthlyPageviews: 200 }),
    ],
    ['absent', 'a whole mountain range', createArticle(1, 'Massif central', area)],
    ['absent', 'a parish church', { ...church, descriptionFr: LONG_TEXT }],
    [
      'absent',
      'a beach club',
      {
        ...LISTING,
        name: 'Plage du Golf',
        category: 'beach',
        descriptionFr: 'Paillote et cocktails.',
      },
    ],
    [
      'absent',
      'a wine estate',
      createArticle(1, 'Château Vert', {
        descriptionFr: 'Le château Vert est un domaine viticole.',
      }),
    ],
    [
      'absent',
      'a submarine canyon',
      createArticle(1, 'Gouf Noir', {
        category: 'natural_site',
        descriptionFr: 'Le gouf Noir est un canyon sous-marin.',
      }),
    ],
  ])('gives %s for %s', (expected, _title, row) => {
    expect(findRole(row)).toBe(expected);
  });

  it('makes a destination of a summit that a nearby hike is named after', () => {
    const track = {
      hash: 'a',
      lengthM: 9000,
      isApproximate: false,
      center: { lat: 45.91, lon: 6.12 },
    };
    const hike = { id: 'guide:1', name: 'Le pic Rond par la forêt', category: 'trail', track };
    expect(findRole(summit, hike)).toBe('destination');
    expect(findRole(summit, { ...hike, name: 'Tour de la forêt' })).toBe('landmark');
  });

  it('makes a destination of a landmark that a tourist office describes', () => {
    expect(findRole(summit, { ...summit, ...LISTING, descriptionFr: LONG_TEXT })).toBe(
      'destination',
    );
  });
});

it('keeps a place with contributions that a filter would remove', () => {
  const track = { hash: 'a', lengthM: 300, isApproximate: true, center: { lat: 45.9, lon: 6.12 } };
  const records = [
    createArticle(1, 'Château Vert', { descriptionFr: 'Le château Vert est un domaine viticole.' }),
    { id: 'osm:relation/1', name: 'Liaison du Bourg', category: 'trail', track },
  ].map((row) => cleanSourceRecord(createSourceRecord(row)));
  const contributedSourceIds = new Set(records.map(({ id }) => id));

  expect(buildCatalogue(records, geography).places).toEqual([]);
  expect(buildCatalogue(records, geography, { contributedSourceIds }).places).toHaveLength(2);
});

describe('duplicates', () => {
  const museum = { id: 'guide:1', name: 'Musée Asiatica', category: 'museum' };

  it("merges a listing's text, website, label and credit, and keeps its name for search", () => {
    const listing = {
      ...museum,
      ...LISTING,
      name: "Musée d'art oriental Asiatica",
      lat: 45.903,
      credit: 'Office du Lac',
      descriptionFr: 'Mille œuvres du Tibet.',
      labels: ['Musée de France'],
      practicalInfo: { websiteUrl: 'https://example.org/' },
    };
    expect(buildPlaces(museum, listing)).toMatchObject([
      {
        name: 'Musée Asiatica',
        otherNames: ["Musée d'art oriental Asiatica"],
        descriptionFr: 'Mille œuvres du Tibet.',
        labels: ['museum_of_france'],
        practicalInfo: { websiteUrl: 'https://example.org/' },
        credits: [{}, { attribution: 'Office du Lac, Publisher datatourisme' }],
      },
    ]);
  });

  it('keeps two museums of one building apart', () => {
    expect(
      buildPlaces(museum, { ...museum, id: 'osm:node/1', name: 'Musée Bugatti' }),
    ).toHaveLength(2);
  });

  it('ranks a replica with its closed original, although a source links their article', () => {
    const cave = createArticle(1, 'Grotte de Valcaux', {
      category: 'cave',
      wikipedia: 'https://fr.wikipedia.org/wiki/Grotte_de_Valcaux',
    });
    const [original, replica] = buildPlaces(cave, {
      ...museum,
      name: 'Valcaux IV',
      wikipedia: cave.wikipedia,
    });
    expect(original).toMatchObject({ access: 'closed', alternativeSourceId: 'guide:1' });
    expect(replica).toMatchObject({ wikipediaUrl: null, notability: original.notability - 1 });
  });
});

describe('parts', () => {
  const castle = createArticle(1, 'Château de Montrottier');
  const garden = {
    id: 'guide:1',
    name: 'Jardins du château de Montrottier',
    category: 'natural_site',
    lat: 45.902,
  };

  function findParentId(row, site = castle) {
    return buildPlaces(site, row).find(({ sourceIds }) => sourceIds.includes(row.id))
      .parentSourceId;
  }

  it.each([
    garden,
    { id: 'guide:1', name: 'Tour Coigny', category: 'monument', lat: 45.9003 },
    createArticle(2, 'Galerie des Cerfs', {
      monthlyPageviews: 500,
      descriptionFr: 'La galerie des Cerfs est une salle du château de Montrottier.',
    }),
  ])('lists $name under the castle', (row) => {
    expect(findParentId(row)).toBe(castle.id);
  });

  it.each([
    ['Église abbatiale Saint-Pierre', 'Abbaye de Tamié'],
    ['Cloître de la Psalette', 'Cathédrale Saint-Gatien'],
  ])('lists %s under %s', (name, siteName) => {
    const site = createArticle(1, siteName, { category: 'monument' });
    expect(findParentId({ id: 'guide:1', name, category: 'monument', lat: 45.9005 }, site)).toBe(
      site.id,
    );
  });

  it('leaves a neighbour, and the gardens of a closed castle, on their own', () => {
    const neighbor = {
      ...garden,
      name: 'Jardin des Iris',
      descriptionFr: 'Il est près du château de Montrottier.',
    };
    expect(findParentId(neighbor)).toBeUndefined();
    expect(
      findParentId(garden, { ...castle, descriptionFr: 'Le château ne se visite pas.' }),
    ).toBeUndefined();
  });

  it('names a beach after its zones, and lists the others under it', () => {
    const zone = { id: 'baignade:1', name: 'Plage des Sablettes Est', category: 'beach' };
    const places = buildPlaces(zone, {
      ...zone,
      id: 'baignade:2',
      name: 'Plage des Sablettes Ouest',
      lon: 6.125,
    });
    expect(places.map(({ name, parentSourceId }) => [name, parentSourceId])).toEqual([
      ['Plage des Sablettes', undefined],
      ['Plage des Sablettes Ouest', 'baignade:1'],
    ]);
  });
});

describe('villages', () => {
  const listing = { ...LISTING, name: 'Valcroze', category: 'village' };
  const sights = [
    createArticle(1, 'Château de Montrottier'),
    createArticle(2, 'Abbaye de Tamié', { category: 'monument' }),
  ];

  function listVillages(...rows) {
    return buildPlaces(...rows).filter(({ category }) => category === 'village');
  }

  it('adds a village with several famous sights, at the position of the gazetteer', () => {
    expect(listVillages(...sights, { ...listing, lat: 45.92 })).toMatchObject([
      { name: 'Valcroze', lat: 45.9, sourceIds: ['geonames:74010/valcroze', listing.id] },
    ]);
  });

  it('adds a village that a tourist office labels', () => {
    expect(listVillages({ ...listing, labels: ['Petites cités de caractère'] })).toHaveLength(1);
  });

  it('leaves out a village with one sight, or with a plain listing', () => {
    expect(listVillages(sights[0])).toEqual([]);
    expect(listVillages({ ...listing, descriptionFr: 'La commune compte 900 habitants.' })).toEqual(
      [],
    );
  });

  it.each([
    'Ses ruelles mènent aux remparts et à une église romane.',
    'Ceinturé par une large boucle de la vallée, le village domine un écrin de coteaux.',
    'Valcroze, incontournable cité médiévale, aligne ses colombages.',
  ])('prefers "%s" to an article about administration, and credits it', (descriptionFr) => {
    const article = createArticle(3, 'Valcroze', {
      category: 'village',
      descriptionFr: 'Valcroze est une commune française située dans le département du Lot.',
    });
    const [village] = listVillages(article, { ...listing, descriptionFr, attribution: 'Office' });
    expect(village.descriptionFr).toBe(descriptionFr);
    expect(village.credits.map(({ attribution }) => attribution)).toContain('Office');
  });

  it('keeps the id of a village that gains a label', () => {
    const [village, ...others] = listVillages(
      ...sights,
      createArticle(3, 'Valcroze', { category: 'village' }),
    );
    expect(village.sourceIds).toContain('geonames:74010/valcroze');
    expect(others).toEqual([]);
  });
});

it('reads the height of a sea cliff and of a summit from their text', () => {
  const cliff = {
    name: 'Pointe du Van',
    category: 'natural_site',
    lat: 48.0617,
    lon: -4.7095,
    descriptionFr: 'Cet éperon a une hauteur de 65 mètres.',
  };
  const summit = {
    name: 'Mont Rond',
    category: 'natural_site',
    descriptionFr: 'Il culmine à 612 m.',
  };
  expect([cliff, summit].map((row) => buildPlaces(row)[0].elevationM)).toEqual([65, 612]);
});

it('ranks a house within a UNESCO site below a castle that has the label itself', () => {
  const house = { id: 'osm:way/1', name: 'Château Vert', wikidata: 'Q22000001' };
  const [component] = buildPlaces(house, { ...LISTING, name: house.name, labels: ['unesco'] });
  const [site] = buildPlaces({ ...house, labels: ['unesco'] }, { ...LISTING, name: house.name });
  expect(component.labels).toEqual(['unesco']);
  expect(component.notability).toBeLessThan(site.notability - 100);
});
