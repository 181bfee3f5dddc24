import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { formatFeatures } from '../../../../test/factories/data-directory-factory';
import { createLine } from '../../../../test/factories/trail-factory';
import {
  createPlaceFiles,
  GAZETTEER,
  LAKE,
  startImportFixture,
} from '../../../../test/import-fixture';

const { database, importFiles, listPlaces, getJson } = await startImportFixture();

// prettier-ignore
const SQUARE = [[0, 0], [2000, 0], [2000, 2000], [0, 2000], [0, 0]];
const FIGURES = {
  gainM: 300,
  lossM: 300,
  minElevationM: 900,
  maxElevationM: 1150,
  maxSlopePct: 20,
};

function createWalk(id, name, vertices, properties = {}) {
  return {
    geometry: { type: 'LineString', coordinates: createLine(vertices, 250) },
    properties: { id, name, category: 'trail', ...properties },
  };
}

async function importWalks(walks, metadata = { toleranceM: 5 }, fileName = 'walks') {
  await importFiles({
    ...GAZETTEER,
    [`trails/${fileName}.geojson`]: formatFeatures(walks, metadata),
  });
  const places = await listPlaces();
  return Promise.all(places.map(({ id }) => getJson(`/places/${id}/trail`)));
}

it.each([
  [5, false],
  [10, false],
  [25, true],
  [undefined, true],
])('with toleranceM %j, a sparse line has isApproximate %j', async (toleranceM, isApproximate) => {
  expect(
    await importWalks([createWalk('ign:1', 'Les Izards', SQUARE)], { toleranceM }),
  ).toMatchObject([
    { isApproximate, isDistanceMinimum: isApproximate, gainM: null, durationMin: null },
  ]);
});

it("derives duration and difficulty from the publisher's figures", async () => {
  await importWalks([createWalk('ign:1', 'Les Izards', SQUARE, FIGURES)]);
  const [{ id, trail }] = await listPlaces();
  const expected = {
    distanceKm: 8,
    gainM: 300,
    durationMin: 141,
    isDurationPublished: false,
    difficulty: 'moderate',
    maxElevationM: 1150,
    figureSource: 'publisher',
    shape: 'loop',
  };
  expect(trail).toMatchObject(expected);
  expect(await getJson(`/places/${id}/trail`)).toMatchObject({
    ...expected,
    maxSlopePct: 20,
    profile: [],
  });
});

it('keeps a walk whose published figures are invalid, as unknown', async () => {
  const walk = createWalk('ign:1', 'Les Izards', SQUARE, { gainM: -5, lossM: 'n/a' });
  expect(await importWalks([walk])).toMatchObject([{ gainM: null, difficulty: null }]);
});

it.each([
  ['its end', [[-1000, 0], ...SQUARE]],
  ['its start', [...SQUARE, [-1000, 0]]],
])('completes a circuit that meets its own line at %s', async (_title, vertices) => {
  const walk = createWalk('ign:1', 'Circuit des Izards', vertices, { gainM: 300, lossM: 220 });
  expect(await importWalks([walk])).toMatchObject([
    { distanceKm: 10, shape: 'loop', isDistanceMinimum: false, gainM: 300, lossM: 300 },
  ]);
});

it('gives only a minimum length to a circuit whose line does not close', async () => {
  expect(
    await importWalks([createWalk('ign:1', 'Circuit des Izards', SQUARE.slice(0, 4))]),
  ).toMatchObject([
    { distanceKm: 6, shape: 'one_way', isDistanceMinimum: true, isApproximate: false },
  ]);
});

it.each([
  ['id', 'osm:relation/7', SQUARE.slice(0, 3)],
  ['geometry', 'ign:1', SQUARE],
])(
  'replaces a coarse line matched by %s, and keeps the id of its place',
  async (_title, id, vertices) => {
    const coarseWalk = createWalk('atlas:1', 'Ronde du Berger', vertices, { osm: 'relation/7' });
    const [{ placeId }] = await importWalks([coarseWalk], { isSimplified: true }, 'coarse');
    expect(await importWalks([createWalk(id, 'Les Izards', SQUARE, FIGURES)])).toMatchObject([
      { placeId, isApproximate: false, distanceKm: 8, gainM: 300 },
    ]);
    expect((await getJson('/places?q=ronde+berger')).items).toMatchObject([{ id: placeId }]);
  },
);

it('links each stage to its neighbours and to the whole route', async () => {
  const createStage = (number, name = `Via Ursa - étape ${number}`, stageCount = 1) =>
    createWalk(`ign:${name}`, name, [
      [0, 8000 * (number - 1)],
      [0, 8000 * (number - 1 + stageCount)],
    ]);
  const trails = await importWalks([
    createStage(3),
    createStage(1),
    createStage(2),
    createStage(1, 'Via Ursa', 3),
  ]);
  const whole = trails.find(({ distanceKm }) => distanceKm === 24);
  const { stages } = whole.longRoute;
  expect(stages.map(({ stageNumber }) => stageNumber)).toEqual(['1', '2', '3']);
  const getRoute = ({ placeId }) => trails.find((trail) => trail.placeId === placeId).longRoute;
  expect([whole, ...stages].map(getRoute)).toMatchObject([
    { name: 'Via Ursa', placeId: whole.placeId, previous: null, next: null },
    { placeId: whole.placeId, previous: null, next: stages[1] },
    { previous: stages[0], next: stages[2] },
    { previous: stages[1], next: null },
  ]);
});

it('recomputes no walk in an import that changes none, except those of older rules', async () => {
  await importWalks([createWalk('ign:1', 'Les Izards', SQUARE, FIGURES)]);
  async function listComputations(name) {
    const messages = [];
    await importFiles(createPlaceFiles({ ...LAKE, name }), {
      onProgress: (message) => messages.push(message),
    });
    return messages.filter((message) => /^Computing \d+ trail/.test(message));
  }
  expect(await listComputations('Lac Pavin')).toEqual([]);
  await sql`UPDATE trails SET rules_version = 0`.execute(database);
  expect(await listComputations('Lac Chauvet')).toEqual(['Computing 1 trail']);
});
