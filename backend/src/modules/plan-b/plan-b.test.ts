import { randomUUID } from 'node:crypto';

import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import { isIndoorPlace } from '@vadrouille/domain/planning/indoor-place';
import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';
import { describe, expect, it } from 'vitest';

import { importGeneratedRun } from '../../../../dev/server/forecast/generated-run';
import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createLine, createTrackPoint } from '../../../../test/factories/trail-factory';
import { encodeTrack } from '../../geography/track-codec';
import { saveTrail } from '../trails/trail-storage.service';

const TODAY = '2027-07-14';
/** The distance north of `TRAILHEAD` at which the run is dry. */
const DRY_NORTH_M = 56_000;

const backend = await startFileBackend();
const { database, server, clock } = backend;
clock.setNow(`${TODAY}T08:00Z`);
await importGeneratedRun(backend, {
  firstDate: TODAY,
  dayCount: 2,
  getDay: ({ lon, lat }) => ({
    minTemperatureC: 15,
    maxTemperatureC: 25,
    windKmh: lon > 6 ? 300 : 12,
    precipitationMm: lat < 45.5 ? 20 : 0,
    cloudCover: 0.2,
  }),
});

async function insertHike(name, { northM = DRY_NORTH_M, eastM = -3000, gainM = 100 } = {}) {
  const [lon, lat] = createTrackPoint([0, northM]);
  const place = await insertPlace(database, { name, category: 'trail', lon, lat, elevationM: 500 });
  const line = createLine([
    [0, northM, 500],
    [eastM, northM, 500 + gainM],
  ]);
  await saveTrail(database, place.id, encodeTrack({ track: [line] }));
  return place;
}

const origin = await insertHike('Origin', { northM: 0 });
const requestPlanB = (date, id = origin.id) => server.inject(`/places/${id}/plan-b?date=${date}`);
const getNames = (places) => places.map(({ name }) => name);

describe('GET /places/:id/plan-b', () => {
  it('lists hikes that are no harder, with a favourable forecast at both points', async () => {
    await insertHike('Dry');
    await insertHike('Wet', { northM: 2000 });
    await insertHike('Harder', { gainM: 900 });
    await insertHike('Wind at the highest point', { eastM: 4000 });
    await insertHike('Gorges du Fier');

    expect((await requestPlanB(TODAY)).json().similar).toMatchObject([
      { name: 'Dry', favorableDays: [{ date: TODAY, source: 'forecast' }] },
    ]);
    for (const uncoveredDate of ['2027-07-13', '2027-07-18', '9999-12-31']) {
      expect((await requestPlanB(uncoveredDate)).json().similar).toEqual([]);
    }
  });

  it('lists no cave, ruin, zoo, open-air site, private or unverified castle as shelter', async () => {
    const castle = { category: 'castle', labels: ['museum_of_france'] };
    const expectedPlaces = [
      { category: 'museum', name: 'Musée de Pont-Aven', lat: 45.05 },
      { ...castle, name: 'Château d’Annecy', lat: 45.1 },
    ];
    const outdoorPlaces = [
      { category: 'cave', name: 'La Balme' },
      { category: 'museum', name: 'Grotte-musée de Foissac' },
      { category: 'museum', name: 'Musée de Plein Air' },
      { category: 'museum', name: 'Zoo de La Palmyre' },
      { category: 'museum', name: 'Chemin de fer de la Rhune' },
      { category: 'museum', name: 'La montagne des singes', descriptionFr: 'Un parc animalier.' },
      { category: 'castle', name: 'Unlabelled' },
      { ...castle, name: 'Château fort', descriptionFr: 'Un château ruiné, sur un éperon.' },
    ];
    const excludedPlaces = [
      ...outdoorPlaces,
      { category: 'museum', name: 'Pending', status: 'pending' },
      { category: 'museum', name: 'Beyond the radius', lat: 46 },
      { ...castle, name: 'Private', labels: ['museum_of_france', 'private_property'] },
    ];
    for (const place of [...expectedPlaces, ...excludedPlaces]) {
      await insertPlace(database, { lon: 6, lat: 45, ...(place as object) });
    }

    expect(getNames((await requestPlanB(TODAY)).json().indoor)).toEqual(getNames(expectedPlaces));
    const places = [...expectedPlaces, ...outdoorPlaces] as Parameters<typeof isIndoorPlace>[0][];
    expect(places.filter(isIndoorPlace)).toEqual(expectedPlaces);
  });

  it('lists the nearest first, whatever their popularity', async () => {
    const getFraction = createSeededRandom(1);
    const museums = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        insertPlace(database, {
          name: `Musée ${index}`,
          category: 'museum',
          lon: 2 + (2 * getFraction() - 1) ** 3 / 2,
          lat: 48 + (2 * getFraction() - 1) ** 3 / 2,
          elevationM: 0,
          notability: Math.round(getFraction() ** 2 * 400),
        }),
      ),
    );
    for (const museum of museums.slice(0, 25)) {
      const rankMuseums = (radiusKm) =>
        museums
          .map((other) => ({ ...other, distanceKm: computeDistanceM(museum, other) / 1000 }))
          .filter(({ id, distanceKm }) => id !== museum.id && distanceKm <= radiusKm)
          .sort((left, right) => left.distanceKm - right.distanceKm)
          .slice(0, 3);
      const { similar, indoor } = (await requestPlanB(TODAY, museum.id)).json();
      expect(getNames(indoor)).toEqual(getNames(rankMuseums(40)));
      expect(getNames(similar)).toEqual(getNames(rankMuseums(60)));
    }
  });

  it('rejects an invalid date and an unknown place', async () => {
    expect((await requestPlanB('2027-02-30')).statusCode).toBe(422);
    expect((await requestPlanB(TODAY, randomUUID())).statusCode).toBe(404);
  });
});
