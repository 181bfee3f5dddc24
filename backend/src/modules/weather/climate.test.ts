import { computeTypicalDay } from '@vadrouille/domain/climate/typical-day';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { isInFrance } from '../../geography/is-in-france';
import { getClimateNormals } from '../climate/climate-model';

const { database, server } = await startFileBackend();

async function requestClimate(place) {
  return server.inject(`/places/${(await insertPlace(database, place)).id}/climate`);
}

it('scores Paris-Montsouris within 3 points of its own normals', async () => {
  const climate = (await requestClimate({ lat: 48.8217, lon: 2.3378, elevationM: 75 })).json();
  const expectedScores = [29, 34, 50, 65, 75, 76, 78, 78, 78, 62, 40, 28];

  for (const [index, expectedScore] of expectedScores.entries()) {
    expect(Math.abs(climate.months[index].score - expectedScore)).toBeLessThanOrEqual(3);
  }
  expect(climate).toMatchObject({ bestMonths: [7, 8, 9], avoidMonths: [1, 2, 12], elevationM: 75 });
});

it('is colder, with more months to avoid, higher above the same point', async () => {
  const chamonix = { lat: 45.92, lon: 6.87 };
  const valley = (await requestClimate({ ...chamonix, elevationM: 1035 })).json();
  const summit = (await requestClimate({ ...chamonix, elevationM: 3842 })).json();

  expect(valley.months[6].avgHighC).toBeGreaterThan(22);
  expect(summit.months[6].avgHighC).toBeLessThan(7);
  expect(summit.avoidMonths.length).toBeGreaterThan(valley.avoidMonths.length);
});

it.each([
  ['Grande Casse', 45.405, 6.828, 3855],
  ['Mont Blanc', 45.8326, 6.8652, 4806],
  ['Vignemale', 42.774, -0.147, 3298],
])('advises summer for %s, and avoids winter', async (_name, lat, lon, elevationM) => {
  const { bestMonths, avoidMonths } = (await requestClimate({ lat, lon, elevationM })).json();

  expect(bestMonths).toEqual(expect.arrayContaining([7, 8]));
  expect([6, 7, 8, 9]).toEqual(expect.arrayContaining(bestMonths));
  expect(avoidMonths).toEqual(expect.arrayContaining([1, 2]));
});

it.each([
  [
    'Mont Ventoux',
    { lat: 44.174, lon: 5.278, elevationM: 1910 },
    { lat: 44.12, lon: 5.18, elevationM: 300 },
  ],
  [
    'Pic du Midi',
    { lat: 42.937, lon: 0.141, elevationM: 2877 },
    { lat: 42.873, lon: -0.003, elevationM: 710 },
  ],
])('gives %s twice the January wind of its valley', (_name, summit, valley) => {
  const getWindKmh = (site) => computeTypicalDay(getClimateNormals(site)[0]).windKmh;
  expect(getWindKmh(summit)).toBeGreaterThan(Math.max(40, 2 * getWindKmh(valley)));
});

it('returns 404 for an unpublished place', async () => {
  expect((await requestClimate({ status: 'pending' })).statusCode).toBe(404);
});

it('credits Météo-France before any import', async () => {
  expect((await server.inject('/catalogue')).json().attributions.join()).toContain('Météo-France');
});

it('gives a plausible typical day at any position and altitude in France', () => {
  const sites = fc.record({
    lat: fc.integer({ min: 410, max: 515 }).map((tenths) => tenths / 10),
    lon: fc.integer({ min: -60, max: 105 }).map((tenths) => tenths / 10),
    elevationM: fc.integer({ min: -10, max: 4810 }),
  });
  const isPlausible = (day) =>
    day.minTemperatureC > -35 &&
    day.minTemperatureC < day.maxTemperatureC &&
    day.maxTemperatureC < 40 &&
    day.precipitationMm > 0 &&
    day.precipitationMm < 15 &&
    day.windKmh > 0 &&
    day.windKmh < 100 &&
    day.cloudCover > 0 &&
    day.cloudCover < 1;
  fc.assert(
    fc.property(sites.filter(isInFrance), (site) => {
      const days = getClimateNormals(site).map(computeTypicalDay);
      expect(days.filter((day) => !isPlausible(day))).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
