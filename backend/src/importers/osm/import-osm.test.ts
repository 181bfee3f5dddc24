import { PLACE_CATEGORIES } from '@vadrouille/domain/places/category';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createDataDirectory,
  formatPlaceGeoJson,
  writeFiles,
} from '../../../../test/factories/data-directory-factory';
import { createGridWay, encodeGridExtract } from '../../../../test/factories/osm-factory';
import { GAZETTEER, startImportFixture } from '../../../../test/import-fixture';
import { deleteExtract, listOsmExtracts } from './extracts.repository';
import { dropReplacedPartitions } from './layers/features.repository';

const { database, importDirectory, importFiles, listPlaces, getJson } = await startImportFixture();

const ROAD = createGridWay(1, '0,0 1,0 2,0 3,0 4,0', { highway: 'primary' });
const FOREST = createGridWay(2, '0,1 4,1 5,3 4,5 0,5 0,1', { landuse: 'forest' });
const MUSEUM = { id: 1, lon: -2.758, lat: 47.662, tags: { tourism: 'museum', name: 'La Cohue' } };

beforeEach(async () => {
  for (const extract of await listOsmExtracts(database)) {
    await deleteExtract(database, extract);
  }
  await dropReplacedPartitions(database);
});

function createExtractFiles(extracts) {
  const files = Object.entries(extracts).map(([name, content]) => [
    `osm/${name}.osm.pbf`,
    encodeGridExtract(content),
  ]);
  return { ...GAZETTEER, ...Object.fromEntries(files) };
}

function importExtracts(extracts, options = {}) {
  return importFiles(createExtractFiles(extracts), options);
}

async function listFeatures(view) {
  const { rows } = await sql`
    SELECT *, ST_NPoints(geometry) AS point_count, ST_NumGeometries(geometry) AS part_count,
      ST_NRings(geometry) AS ring_count, ST_IsValid(geometry) AS is_valid,
      ST_AsText(ST_Transform(geometry, 4326), 7) AS wkt
    FROM ${sql.id(view)} ORDER BY osm_id, extract_id
  `.execute(database);
  return rows;
}

describe('map layers', () => {
  it('contain each element with its class, attributes and position', async () => {
    await importExtracts({
      vannes: {
        bbox: [-2.8, 47.6, -2.7, 47.7],
        nodes: [
          { id: 1, lon: -2.75, lat: 47.65, tags: { natural: 'peak', ele: '1363,4 m' } },
          {
            id: 2 ** 34,
            lon: -2.76,
            lat: 47.66,
            tags: { place: 'town', name: 'Vannes\0', population: '54 000' },
          },
        ],
        ways: [
          { ...ROAD, tags: { highway: 'trunk_link', bridge: 'viaduct', ref: 'N 165;E 60' } },
          FOREST,
          createGridWay(3, '0,0 1,1', { highway: 'path', sac_scale: 'demanding_mountain_hiking' }),
          createGridWay(4, '1,1 0,0', { natural: 'coastline' }),
          createGridWay(5, '0,0 1,1', { railway: 'rail', tunnel: 'yes' }),
          createGridWay(6, '0,0 1,1', { waterway: 'stream', intermittent: 'yes' }),
          createGridWay(7, '0,0 1,0 1,1 0,1 0,0', { building: 'yes', tourism: 'alpine_hut' }),
          createGridWay(8, '0,0 1,1', { highway: 'constructor' }),
        ],
      },
    });

    const expectedFeatures = {
      osm_roads: [{ class: 'trunk', isLink: true, isBridge: true, isTunnel: false, ref: 'N 165' }],
      osm_land_cover: [{ class: 'forest', minZoom: 10, overviewGeometry: expect.any(String) }],
      osm_paths: [{ class: 'path', sacScale: 3 }],
      osm_coastlines: [{ wkt: 'LINESTRING(-2.759 47.661,-2.76 47.66)' }],
      osm_railways: [{ class: 'rail', isTunnel: true }],
      osm_waterways: [{ class: 'stream', isIntermittent: true }],
      osm_buildings: [{ osmId: 7, ringCount: 1 }],
      osm_points: [
        { class: 'peak', elevationM: 1363, wkt: 'POINT(-2.75 47.65)' },
        { class: 'hut', wkt: 'POINT(-2.7595 47.6605)' },
      ],
      osm_place_labels: [{ osmId: 2 ** 34, name: 'Vannes', population: 54_000, minZoom: 7 }],
    };
    for (const [view, expected] of Object.entries(expectedFeatures)) {
      expect(await listFeatures(view), view).toMatchObject(expected);
    }
    expect(await listOsmExtracts(database)).toMatchObject([
      { path: expect.stringMatching(/^\/.+vannes.osm.pbf$/), minLon: -2.8, maxLat: 47.7 },
    ]);
  });

  it('assemble a multipolygon from unordered ways, with a pond on its island', async () => {
    const ways = [
      createGridWay(1, '0,0 9,0'),
      createGridWay(2, '0,0 0,9 9,9'),
      createGridWay(3, '9,9 9,0'),
      createGridWay(4, '2,2 7,2 7,7 2,7 2,2'),
      createGridWay(5, '4,4 5,4 5,5 4,5 4,4'),
    ];
    const members = ways.map(({ id }) => ({ type: 'way', id, role: id === 4 ? 'inner' : 'outer' }));
    const relations = [{ id: 1, members, tags: { type: 'multipolygon', natural: 'water' } }];

    await importExtracts({ cut: { ways: ways.slice(1), relations } });
    const [pond] = await listFeatures('osm_water_areas');
    expect(pond).toMatchObject({ ringCount: 1 });

    await importExtracts({ whole: { ways, relations } });
    const lakes = await listFeatures('osm_water_areas');
    expect(lakes).toMatchObject([{ partCount: 2, ringCount: 3, isValid: true }]);
    expect(lakes[0].areaM2 / pond.areaM2).toBeCloseTo(81 - 25 + 1, 1);
  });
});

describe('overlapping extracts', () => {
  it('show the whole copy of an element, even when a clipped one is more recent', async () => {
    const content = { ways: [ROAD, FOREST], nodes: [MUSEUM] };
    await importExtracts({ whole: content });
    await importExtracts({
      cut: { ...content, missingPoints: '4,0 5,3', replicatedAt: new Date() },
    });
    expect(await listFeatures('osm_roads')).toMatchObject([{ pointCount: 5 }]);
    expect(await listFeatures('osm_land_cover')).toMatchObject([{ pointCount: 6 }]);
    expect(await listPlaces()).toHaveLength(1);
  });

  it('show each distinct part of a way that none has whole, and never bridge a gap', async () => {
    const west = { ways: [ROAD], missingPoints: '3,0 4,0' };
    await importExtracts({
      west,
      westCopy: west,
      east: { ways: [ROAD], missingPoints: '0,0 1,0' },
    });
    expect(await listFeatures('osm_roads')).toHaveLength(2);

    await importExtracts({ gap: { ways: [{ ...ROAD, id: 9 }], missingPoints: '2,0' } });
    expect((await listFeatures('osm_roads')).at(-1)).toMatchObject({ osmId: 9, partCount: 2 });
  });

  it('prefer the most recent data, and fall back when it drops the element', async () => {
    const createVersion = (name, year) => ({
      replicatedAt: new Date(year),
      ways: [{ ...ROAD, tags: { ...ROAD.tags, name } }],
      nodes: [{ ...MUSEUM, tags: { ...MUSEUM.tags, name } }],
    });
    const directory = await createDataDirectory(
      createExtractFiles({
        a: createVersion('Nouveau', '2026'),
        b: createVersion('Jadis', '2020'),
      }),
    );
    await importDirectory(directory);
    expect(await listFeatures('osm_roads')).toMatchObject([{ name: 'Nouveau' }]);
    expect(await listPlaces()).toMatchObject([{ name: 'Nouveau' }]);

    await writeFiles(directory, createExtractFiles({ a: { ways: [FOREST] } }));
    await importDirectory(directory, { allowRemovals: true });
    expect(await listFeatures('osm_roads')).toMatchObject([{ name: 'Jadis' }]);
    expect(await listPlaces()).toMatchObject([{ name: 'Jadis' }]);
  });
});

describe('a new version of an extract', () => {
  const bbox = [-2.8, 47.6, -2.7, 47.7];

  it('drops what it no longer contains, but keeps a homonym of another area', async () => {
    await importExtracts({ 'vannes-250101': { bbox, ways: [ROAD, FOREST], nodes: [MUSEUM] } });
    const newVersion = { 'vannes-latest': { bbox, ways: [FOREST] } };
    await expect(importExtracts(newVersion)).rejects.toThrow('would remove 1 of 1 rows');
    await importExtracts(newVersion, { allowRemovals: true });
    expect(await listFeatures('osm_roads')).toEqual([]);
    expect(await listPlaces()).toEqual([]);

    await importExtracts({ 'vannes-latest': { bbox: [6, 45, 7, 46], ways: [ROAD] } });
    expect(await listFeatures('osm_land_cover')).toHaveLength(1);
  });

  it('leaves the old map readable until it commits', async () => {
    await importExtracts({ vannes: { bbox, ways: [ROAD] } });
    let runningImport;
    await database.transaction().execute(async (transaction) => {
      // This lock pauses the import after its OSM step.
      await sql`LOCK imported_places`.execute(transaction);
      await new Promise((resolve) => {
        const handleProgress = (message) => message.startsWith('Merging') && resolve(message);
        runningImport = importExtracts(
          { vannes: { bbox, ways: [FOREST] } },
          { onProgress: handleProgress },
        );
      });
      expect(await listFeatures('osm_roads')).toHaveLength(1);
    });
    await runningImport;
    expect(await listFeatures('osm_roads')).toEqual([]);
  });

  it('changes nothing when it is invalid', async () => {
    await importExtracts({ vannes: { bbox, ways: [ROAD], nodes: [MUSEUM] } });
    const getState = () =>
      Promise.all([listFeatures('osm_features'), listPlaces(), listOsmExtracts(database)]);
    const expected = await getState();

    const bytes = encodeGridExtract({ bbox, ways: [FOREST] });
    const invalidFiles = {
      'truncated: the file ends inside a block': bytes.subarray(0, -5),
      'truncated: 1 untagged nodes': encodeGridExtract({
        nodes: [MUSEUM, { id: 2, lon: 0, lat: 0 }],
      }),
      'cannot decode the block at byte': bytes.map((byte, index) =>
        index === bytes.length - 9 ? ~byte : byte,
      ),
      'not an OpenStreetMap PBF file': '<?xml version="1.0"?><osm/>',
      'not sorted by type and id: way 1 follows way 2': encodeGridExtract({ ways: [FOREST, ROAD] }),
      'has no map feature': encodeGridExtract({ bbox }),
    };
    for (const [message, content] of Object.entries(invalidFiles)) {
      const files = { 'osm/a.osm.pbf': bytes, 'osm/vannes.osm.pbf': content };
      await expect(importFiles(files)).rejects.toThrow(`osm/vannes.osm.pbf: ${message}`);
    }
    expect(await getState()).toEqual(expected);
  });
});

describe('places', () => {
  it('come from the tags of every category, and not from ordinary features', async () => {
    const tagsByCategory = {
      beach: { natural: 'beach', name: 'Plage de Conleau' },
      waterfall: { waterway: 'waterfall', name: 'Cascade du Loc' },
      castle: { historic: 'castle', name: 'Château de Largoët', wikipedia: 'fr:Tours d’Elven' },
      museum: MUSEUM.tags,
      trail: { highway: 'trailhead', name: 'Départ des Landes' },
      village: { place: 'village', name: 'Rochefort-en-Terre', tourism: 'attraction' },
      cave: { natural: 'cave_entrance', name: 'Grotte des Korrigans' },
      lake: { natural: 'water', name: 'Lac au Duc' },
      panorama: { tourism: 'viewpoint', direction: '0-360', name: 'Butte de César' },
      viewpoint: { tourism: 'viewpoint', name: 'Belvédère du Golfe' },
      market: { amenity: 'marketplace', opening_hours: 'We,Sa 08:00-13:00' },
      monument: {
        amenity: 'place_of_worship',
        name: 'Église Saint-Patern',
        heritage: '3',
        'ref:mhs': 'PA1',
      },
      natural_site: { natural: 'cape', name: 'Pointe des Émigrés' },
    };
    const nodes = [
      ...PLACE_CATEGORIES.map((category) => tagsByCategory[category]),
      { place: 'village', name: 'Plescop', wikipedia: 'fr:Plescop' },
      { natural: 'water', water: 'wastewater', name: 'Lac de Tohannic' },
      { place: 'islet', name: 'Île aux Rats' },
    ].map((tags, index) => ({ id: index + 1, lon: -2.7, lat: 48.4 - index / 25, tags }));
    await importExtracts({ morbihan: { nodes } });

    const places = await listPlaces();
    expect(places.map(({ category }) => category)).toEqual(PLACE_CATEGORIES);
    expect(places.flatMap(({ marketWeekdays }) => marketWeekdays)).toEqual([3, 6]);
    expect(places.flatMap(({ labels }) => labels)).toEqual(['registered_monument']);
  });

  it('keep their practical information when a file of places has the same id', async () => {
    const tags = {
      ...MUSEUM.tags,
      opening_hours: 'Tu-Su 13:30-18:00',
      fee: 'yes',
      website: 'https://example.org/cohue',
      wheelchair: 'limited',
      dog: 'no',
    };
    await importExtracts({ vannes: { nodes: [{ ...MUSEUM, tags }] } });
    const row = {
      id: 'osm:node/1',
      name: 'Musée de la Cohue',
      category: 'museum',
      lon: MUSEUM.lon,
      lat: MUSEUM.lat,
    };
    await importFiles({ 'places/museums.geojson': formatPlaceGeoJson([row]) });

    const places = await listPlaces();
    expect(places).toMatchObject([{ name: row.name }]);
    expect((await getJson(`/places/${places[0].id}`)).practicalInfo).toEqual({
      openingHours: 'Tu-Su 13:30-18:00',
      fee: 'paid',
      websiteUrl: 'https://example.org/cohue',
      wheelchairAccess: 'limited',
      dogAccess: 'no',
    });
  });
});

it('serves a whole hiking relation as a trail, and skips an incomplete one', async () => {
  const createRoute = (id, name, wayIds) => ({
    id,
    tags: { type: 'route', route: 'hiking', name },
    members: wayIds.map((wayId) => ({ type: 'way', id: wayId, role: '' })),
  });
  const tags = { highway: 'path', surface: 'gravel' };
  await importExtracts({
    vannes: {
      ways: [createGridWay(1, '0,0 1,0 2,0', tags), createGridWay(2, '4,0 3,0 2,0', tags)],
      relations: [
        createRoute(1, 'Sentier de Conleau', [1, 2]),
        createRoute(2, 'Tour du golfe', [2, 3]),
      ],
    },
  });
  const places = await listPlaces();
  expect(places).toMatchObject([{ name: 'Sentier de Conleau', category: 'trail', lon: -2.76 }]);
  expect(await getJson(`/places/${places[0].id}/trail`)).toMatchObject({
    distanceKm: 0.3,
    surface: 'gravel',
    gainM: null,
  });
});
