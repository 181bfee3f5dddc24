import { writeGpx } from '@vadrouille/domain/trails/write-gpx';
import { describe, expect, it } from 'vitest';

import { formatFeatures } from '../../../../test/factories/data-directory-factory';
import { createGeoTiff } from '../../../../test/factories/elevation-factory';
import { createLine, formatUnnamedGpx, TRAILHEAD } from '../../../../test/factories/trail-factory';
import { createPlaceFiles, GAZETTEER, startImportFixture } from '../../../../test/import-fixture';

const { importFiles, getJson } = await startImportFixture();

const NORTH_LINE = createLine([
  [0, 0],
  [0, 2000],
]);
const EAST_LINE = createLine([
  [0, 0],
  [2000, 0],
]);
const CLIMB = createLine([
  [0, 0, 1000],
  [0, 2230, 1234],
]);
const HIKE = { id: 'test:hike', name: 'Crête des Izards', category: 'trail', ...TRAILHEAD };

/** The terrain rises northwards by 10%. */
function createModelFile(step) {
  const grid = { minLon: 6 - 50 * step, maxLat: 45 + 50 * step, step, size: 100 };
  return { [`elevation/${step}.tif`]: createGeoTiff(grid, (_, lat) => 1000 + (lat - 45) * 11_120) };
}

function createLineFile(lines, properties, metadata?) {
  const geometry = { type: 'MultiLineString', coordinates: lines };
  return { 'trails/lines.geojson': formatFeatures([{ geometry, properties }], metadata) };
}

async function importTrails(files, options?) {
  await importFiles({ ...GAZETTEER, ...files }, options);
  const { items } = await getJson('/places?category=trail');
  return Promise.all(
    items.map(async (place) => ({ place, ...(await getJson(`/places/${place.id}/trail`)) })),
  );
}

describe('the elevation of a trailhead', () => {
  it('is that of the start of a GeoJSON line', async () => {
    const [{ place }] = await importTrails(createLineFile([CLIMB], HIKE));
    expect(await getJson(`/places/${place.id}`)).toMatchObject({
      elevationM: 1000,
      isElevationEstimated: false,
    });
  });

  it('is estimated within the range that the publisher states', async () => {
    const properties = { id_local: 1, nom_itineraire: HIKE.name, pratique: 'pédestre' };
    const [{ place }] = await importTrails({
      ...createLineFile([NORTH_LINE], { ...properties, altitude_min: 1400, altitude_max: 1600 }),
      ...createModelFile(0.03),
    });
    expect(await getJson(`/places/${place.id}`)).toMatchObject({
      elevationM: 1400,
      isElevationEstimated: true,
    });
  });

  it('is not that of a merged record further along the trail', async () => {
    const wikidata = 'Q1';
    const trails = await importTrails({
      ...createLineFile([NORTH_LINE], { ...HIKE, wikidata }),
      ...createPlaceFiles({ ...HIKE, id: 'guide:hike', lat: 45.006, elevationM: 1234, wikidata }),
    });
    expect(trails).toHaveLength(1);
    expect((await getJson(`/places/${trails[0].place.id}`)).elevationM).not.toBe(1234);
  });
});

describe('GPX', () => {
  it('reads the surface from a keyword', async () => {
    const gpx = writeGpx({ name: HIKE.name, track: [CLIMB], surface: 'rock' });
    expect(await importTrails({ 'trails/climb.gpx': gpx })).toMatchObject([
      { surface: 'rock', isDemo: false },
    ]);
  });

  it("gives the place the elevation of the track's start", async () => {
    const gpx = writeGpx({ name: HIKE.name, track: [CLIMB] });
    const [{ place }] = await importTrails({ 'trails/climb.gpx': gpx });
    expect(await getJson(`/places/${place.id}`)).toMatchObject({
      elevationM: 1000,
      isElevationEstimated: false,
    });
  });

  it('uses the file name when the name of the track is a date', async () => {
    const gpx = formatUnnamedGpx(NORTH_LINE).replace('<trk>', '<trk><name>2023-04-30 09:12</name>');
    expect(await importTrails({ 'trails/tour-du-lac.gpx': gpx })).toMatchObject([
      { place: { name: 'Tour du Lac' } },
    ]);
  });

  it('fills missing elevation from a later fine model, never from a coarse one', async () => {
    const files = { 'trails/tour-du-lac.gpx': formatUnnamedGpx(NORTH_LINE) };
    expect(await importTrails({ ...files, ...createModelFile(0.03) })).toMatchObject([
      {
        place: { name: 'Tour du Lac' },
        distanceKm: 2,
        gainM: null,
        durationMin: null,
        difficulty: null,
        profile: [],
      },
    ]);
    expect(await importTrails(createModelFile(0.0005))).toMatchObject([
      { gainM: 200, durationMin: 44, elevationSource: 'model', place: { trail: { gainM: 200 } } },
    ]);
  });

  it('keeps a sparse track approximate once it is filled', async () => {
    const gpx = formatUnnamedGpx(
      createLine(
        [
          [0, 0],
          [0, 2000],
        ],
        500,
      ),
    );
    const [trail] = await importTrails({ 'trails/col.gpx': gpx, ...createModelFile(0.0005) });
    expect(trail).toMatchObject({ gainM: 200, isApproximate: true });
  });

  it('joins the shuffled parts of one trail', async () => {
    const parts = [
      NORTH_LINE.slice(30, 61),
      NORTH_LINE.slice(60).reverse(),
      NORTH_LINE.slice(0, 31),
    ];
    expect(await importTrails({ 'trails/combe.gpx': formatUnnamedGpx(...parts) })).toMatchObject([
      { distanceKm: 2, track: { type: 'LineString' }, place: TRAILHEAD },
    ]);
  });

  it('does not merge the trails of one trailhead, even of one name or in one file', async () => {
    const trails = await importTrails({
      ...createPlaceFiles({ ...HIKE, monthlyPageviews: 100 }),
      'trails/a.gpx': writeGpx({ name: HIKE.name, track: [NORTH_LINE.slice(0, 61)] }),
      'trails/b.gpx': writeGpx({ name: HIKE.name, track: [EAST_LINE.slice(0, 61)] }),
      'trails/Vallon.gpx': formatUnnamedGpx(NORTH_LINE, EAST_LINE),
    });
    expect(trails.map(({ place, distanceKm }) => [place.name, distanceKm]).sort()).toEqual([
      [HIKE.name, 1.2],
      [HIKE.name, 1.2],
      ['Vallon 1', 2],
      ['Vallon 2', 2],
    ]);
  });
});

describe('the national trail schema', () => {
  const properties = {
    id_local: '7',
    nom_itineraire: HIKE.name,
    pratique: 'pédestre',
    duree: 1.5,
    difficulte: 'Très facile',
    denivele_positif: 120,
    denivele_negatif: -110,
    altitude_min: 532,
    altitude_max: 637,
  };

  it.each([
    [{}, { gainM: 120, lossM: 110, durationMin: 90, difficulty: 'easy', maxElevationM: 637 }],
    [
      { cotation: 'T3', type_sol: 'bitume, terre' },
      { difficulty: 'hard', surface: 'mixed' },
    ],
    [
      { denivele_positif: 0, denivele_negatif: 0, duree: 48 },
      { gainM: null, durationMin: null },
    ],
    [
      { duree: 'une journée', difficulte: 3 },
      { durationMin: 42, isDurationPublished: false, difficulty: null },
    ],
  ])("labels the publisher's statistics, with %j", async (overrides, expected) => {
    const [trail] = await importTrails(
      createLineFile([NORTH_LINE], { ...properties, ...overrides }),
    );
    expect(trail).toMatchObject({ ...expected, figureSource: 'publisher', maxSlopePct: null });
  });
});

describe('Place GeoJSON lines', () => {
  it('rounds a simplified line, and prefers a precise track from any source', async () => {
    const properties = { ...HIKE, osm: 'relation/1' };
    const [trail] = await importTrails(createLineFile([CLIMB], properties, { isSimplified: true }));
    expect(trail).toMatchObject({ distanceKm: 2, gainM: 230, isApproximate: true });
    expect(
      await importTrails(createLineFile([CLIMB], { ...HIKE, id: 'osm:relation/1' })),
    ).toMatchObject([
      { placeId: trail.placeId, distanceKm: 2.23, gainM: 234, isApproximate: false },
    ]);
  });

  it('computes only changed tracks, and deletes the trail of a row without a line', async () => {
    await importTrails({
      ...createLineFile([NORTH_LINE], HIKE),
      'trails/Vallon.gpx': formatUnnamedGpx(EAST_LINE),
    });
    const messages = [];
    await importTrails(createLineFile([CLIMB], HIKE), {
      onProgress: (message) => messages.push(message),
    });
    expect(messages).toContain('Computing 1 trail');

    const trails = await importTrails(createPlaceFiles(HIKE));
    const { place, error } = trails.find((trail) => trail.place.name === HIKE.name);
    expect([place.trail, error.code]).toEqual([undefined, 'not_found']);
  });

  it('skips a line without length', async () => {
    expect(await importTrails(createLineFile([[CLIMB[0], CLIMB[0]]], HIKE))).toEqual([]);
  });
});
