import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { placeFilterSchema } from '@vadrouille/domain/places/place-query';
import { matchesHikeFilter } from '@vadrouille/domain/trails/hike-filter';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createLine, TRAILHEAD } from '../../../../test/factories/trail-factory';
import { runPendingJobs } from '../../../../test/run-pending-jobs';
import { encodeTrack } from '../../geography/track-codec';
import { applyPlaceEdit } from '../moderation/place-moderation.service';
import { publishSubmission } from '../submissions/submissions.service';
import { listStaleTrailIds } from './highlights/highlights.repository';
import { refreshStaleHighlights, syncHighlightSites } from './highlights/highlights.service';
import { saveTrail } from './trail-storage.service';

const backend = await startFileBackend();
const { database, server } = backend;
beforeEach(async () => {
  await database.deleteFrom('places').execute();
  await database.deleteFrom('amenities').execute();
  await syncHighlightSites(database);
});

const getJson = async (url) => (await server.inject(url)).json();
const listNames = async (url) => (await getJson(url)).items.map(({ name }) => name);
const getPosition = (eastM, northM) => offsetCoordinates(TRAILHEAD, eastM, northM);
const getHighlights = async (id) => (await getJson(`/places/${id}`)).trail.highlights;

// prettier-ignore
const LINES = {
  oneWay: createLine([[0, 0, 1000], [0, 3000, 1300]]),
  outAndBack: createLine([[0, 0, 1000], [0, 3000, 2200], [0, 0, 1000]]),
  loop: createLine([[0, 0, 500], [3000, 0, 500], [3000, 3000, 600], [0, 3000, 500], [0, 0, 500]]),
};

async function insertHike(name, line = LINES.oneWay, { attributes = {}, ...values } = {}) {
  const [lon, lat] = line[0];
  const { id } = await insertPlace(database, { name, category: 'trail', lon, lat, ...values });
  await saveTrail(database, id, encodeTrack({ track: [line], ...attributes }));
  return id;
}

describe('hike filters', () => {
  it.each([
    ['minDistanceKm=5&maxDistanceKm=10', ['Retour']],
    ['maxDistanceKm=3.5', ['Montée']],
    ['minGainM=200&maxGainM=500', ['Grossier', 'Montée']],
    ['minHighestPointM=2000', ['Retour']],
    ['maxHighestPointM=1000', ['Carré']],
    ['shape=loop', ['Carré']],
    ['shape=loop,out_and_back', ['Carré', 'Retour']],
    ['highlight=castle', ['Carré', 'Grossier', 'Montée', 'Retour']],
    ['highlight=castle,waterfall', ['Carré']],
    ['highlight=sea', []],
  ])('%s selects the same hikes on the server and offline', async (query, expectedNames) => {
    await insertPlace(database, { category: 'castle', ...getPosition(100, 0) });
    await insertPlace(database, { category: 'waterfall', ...getPosition(3100, 1000) });
    await syncHighlightSites(database);
    await insertHike('Montée');
    await insertHike('Retour', LINES.outAndBack);
    await insertHike('Carré', LINES.loop);
    await insertHike('Grossier', LINES.oneWay, { attributes: { isSimplified: true } });

    expect((await listNames(`/places?${query}`)).sort()).toEqual(expectedNames);
    const filter = placeFilterSchema.parse(Object.fromEntries(new URLSearchParams(query)));
    const { items } = await getJson('/places');
    const offlineMatches = items.filter(({ trail }) => matchesHikeFilter(trail, filter));
    expect(offlineMatches.map(({ name }) => name).sort()).toEqual(expectedNames);
  });
});

describe('highlights', () => {
  it.each([
    [{ category: 'lake' }, 280, ['lake']],
    [{ category: 'castle' }, 280, []],
    [{ category: 'natural_site', name: 'Pic de Chamois', elevationM: 1300 }, 50, ['summit']],
    [{ category: 'natural_site', name: 'Chamechaude', elevationM: 2082 }, 50, ['summit']],
    [{ category: 'natural_site', name: 'Col du Vay', elevationM: 2300 }, 50, []],
    [{ category: 'natural_site', name: 'Pointe du Raz', elevationM: 70 }, 50, []],
    [{ category: 'castle', status: 'pending' }, 50, []],
  ])('of a hike past %o at %d m are %o', async (values, eastM, expectedHighlights) => {
    await insertPlace(database, { ...values, ...getPosition(eastM, 1500) });
    await syncHighlightSites(database);
    expect(await getHighlights(await insertHike('Montée'))).toEqual(expectedHighlights);
  });

  it.each([
    ['Boucle des étangs', ['lake']],
    ['Des cascades au lac Noir', ['lake', 'waterfall']],
    ['Autour de Villers-le-Lac', []],
    ['Les balcons du lac', []],
  ])('that the name "%s" attests are %o', async (name, expectedHighlights) => {
    expect(await getHighlights(await insertHike(name))).toEqual(expectedHighlights);
  });

  it('include the sea for a track that ends on the coast', async () => {
    // prettier-ignore
    const id = await insertHike('Vers Quiberon', [[-3.125, 47.5], [-3.14, 47.5], [-3.1505, 47.5]]);
    expect(await getHighlights(id)).toEqual(['sea']);
  });

  it('follow a place that is published, then moved by a moderator', async () => {
    const id = await insertHike('Montée');
    const waterfall = await insertPlace(database, {
      category: 'waterfall',
      status: 'pending',
      ...getPosition(50, 1000),
    });
    await publishSubmission(database, waterfall.id, new Date());
    await runPendingJobs(backend);
    expect(await getHighlights(id)).toEqual(['waterfall']);

    await applyPlaceEdit(database, waterfall.id, getPosition(5000, 1000));
    await applyPlaceEdit(database, id, { name: 'Montée au lac' });
    await runPendingJobs(backend);
    expect(await getHighlights(id)).toEqual(['lake']);
  });

  it('are recomputed only for the trails near a change', async () => {
    const nearId = await insertHike('Montée');
    await insertHike(
      'Ailleurs',
      createLine([
        [20_000, 0],
        [20_000, 3000],
      ]),
    );
    await insertPlace(database, { category: 'castle', ...getPosition(50, 1000) });
    await syncHighlightSites(database);
    expect(await listStaleTrailIds(database)).toEqual([nearId]);

    await refreshStaleHighlights(database);
    await syncHighlightSites(database);
    expect(await listStaleTrailIds(database)).toEqual([]);
  });

  it('complete the summary of an upgraded database', async () => {
    const id = await insertHike('Retour', LINES.outAndBack);
    const { trail } = await getJson(`/places/${id}`);
    await sql`UPDATE places SET trail = trail - '{shape,outline,profileOutline,highlights}'::text[];
      UPDATE trails SET has_stale_highlights = TRUE`.execute(database);
    await refreshStaleHighlights(database);
    expect((await getJson(`/places/${id}`)).trail).toEqual(trail);
    expect(trail).toMatchObject({
      shape: 'out_and_back',
      profileOutline: expect.stringMatching(/^A.+_.+A$/),
    });
  });
});

it('lists the published hikes that reach a place', async () => {
  await insertHike('Montée', LINES.oneWay, { notability: 10 });
  await insertHike('Carré', LINES.loop, { notability: 20 });
  await insertHike('Tour du lac', LINES.loop);
  await insertHike('En attente', LINES.loop, { status: 'pending' });
  const listHikes = async (category, eastM) => {
    const { id } = await insertPlace(database, { category, ...getPosition(eastM, 1500) });
    return listNames(`/places/${id}/hikes`);
  };
  expect(await listHikes('castle', 100)).toEqual(['Carré', 'Montée', 'Tour du lac']);
  expect(await listHikes('castle', 700)).toEqual([]);
  expect(await listHikes('lake', 700)).toEqual(['Tour du lac']);
});

it('lists the lines that enter a box, even when the start is outside it', async () => {
  await insertHike('Montée');
  await insertHike('Carré', LINES.loop);
  await insertHike('En attente', LINES.loop, { status: 'pending' });
  const formatBox = (min, max) => [min.lon, min.lat, max.lon, max.lat].join();
  const eastBox = formatBox(getPosition(2500, 1000), getPosition(3500, 2000));

  const { items } = await getJson(`/trails?bbox=${eastBox}`);
  expect(items).toMatchObject([{ name: 'Carré', line: [{ length: 2 }] }]);
  const innerBox = formatBox(getPosition(1000, 1000), getPosition(2000, 2000));
  expect(await listNames(`/trails?bbox=${innerBox}`)).toEqual([]);
  expect(await listNames('/trails?bbox=-180,-85,180,85&shape=one_way')).toEqual(['Montée']);
  expect(await listNames(`/trails?bbox=${eastBox}&q=montee`)).toEqual([]);
});

it('lists water and huts at each pass, and the parking of the start', async () => {
  const id = await insertHike('Retour', LINES.outAndBack);
  const amenities = [
    ['spring', 'water', 20, 1000, { isDrinkable: true }],
    ['second spring', 'water', 60, 1100, { isDrinkable: true }],
    ['unsafe', 'water', 10, 2000, { isDrinkable: false }],
    ['distant', 'toilets', 400, 1000],
    ['hut', 'hut', 150, 3000],
    ['far parking', 'parking', 0, -400],
    ['parking', 'parking', 0, -80],
  ];
  const rows = amenities.map(([amenityId, kind, eastM, northM, values]) => ({
    id: amenityId,
    kind,
    ...getPosition(eastM, northM),
    ...values,
  }));
  await database.insertInto('amenities').values(rows).execute();

  const { items, ...start } = await getJson(`/places/${id}/trail/amenities`);
  expect(items.map((item) => [item.id, item.trackDistanceKm])).toEqual([
    ['spring', 1],
    ['hut', 3],
    ['spring', 5],
  ]);
  expect(start).toMatchObject({ parking: { id: 'parking', distanceM: 80 }, station: null });
});
