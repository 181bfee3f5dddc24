import { sum } from 'd3-array';
import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createDataFile } from '../../../../test/factories/data-directory-factory';
import {
  concatenateMessages,
  createRunMessages,
  listHours,
} from '../../../../test/factories/forecast-run-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { importForecastFiles } from '../../importers/forecast/import-forecast';

const { database, clock, server } = await startFileBackend();
const valley = await insertPlace(database, { lat: 45.19, lon: 5.72, elevationM: 210 });
const summit = await insertPlace(database, { lat: 45.833, lon: 6.865, elevationM: 4806 });
beforeEach(() => database.deleteFrom('forecastRuns').execute());

async function importRun(options) {
  clock.setNow(options.runTime ?? '2027-07-13T12:00Z');
  const path = await createDataFile('run.grib2', concatenateMessages(createRunMessages(options)));
  await importForecastFiles({ database, clock }, [{ path, relativePath: 'run.grib2' }]);
}

async function getReport(place, query) {
  return (await server.inject(`/places/${place.id}/weather/hours?${query}`)).json();
}

async function getDay(place, date) {
  const { days } = (await server.inject(`/places/${place.id}/weather`)).json();
  return days.find((day) => day.date === date);
}

const createLevelFields = (name, values) =>
  Object.fromEntries(
    [925, 850, 700, 600].map((level, index) => [`${name}@${level}`, values[index]]),
  );

it.each([
  ['2027-10-31', '2027-10-30T12:00Z', 25, '2027-10-30T22:00:00.000Z'],
  ['2027-03-28', '2027-03-27T12:00Z', 23, '2027-03-27T23:00:00.000Z'],
])(
  'gives %s its hours, whose rain adds up to the day',
  async (date, runTime, hourCount, firstTime) => {
    await importRun({ runTime, fields: { tp: (hour) => hour } });
    const { hours } = await getReport(valley, `date=${date}`);

    expect(hours).toHaveLength(hourCount);
    expect(hours[0].time).toBe(firstTime);
    expect(sum(hours, (hour) => hour.precipitationMm)).toBeCloseTo(hourCount, 1);
    expect((await getDay(valley, date)).precipitationMm).toBe(hourCount);
  },
);

it('interpolates between three-hour steps, marks them, and corrects for altitude', async () => {
  await importRun({ fields: { '2t': (hour) => 273.15 + hour, '10fg': 10, tp: (hour) => hour } });
  const { hours } = await getReport(valley, 'date=2027-07-14');

  expect(hours.slice(2, 4)).toMatchObject([
    { time: '2027-07-14T00:00:00.000Z', temperatureC: 10.6, isInterpolated: false },
    { temperatureC: 11.6, isInterpolated: true, stepHours: 3, windKmh: 18, gustKmh: 36 },
  ]);
  expect(hours[2]).toMatchObject({ uvIndex: 0, isSnow: false, stormRisk: null, snowDepthCm: null });
  expect(hours[13].uvIndex).toBeGreaterThan(5);
  expect((await getReport(summit, 'date=2027-07-14')).hours[2].isSnow).toBe(true);
});

it('reports a storm only in the hours that have both instability and rain', async () => {
  await importRun({ fields: { mucape: 1500, tp: (hour) => (hour >= 27 ? 6 : 0) } });
  const { hours } = await getReport(valley, 'date=2027-07-14');

  expect(hours.filter((hour) => hour.stormRisk !== 'none')).toMatchObject(
    ['12', '13', '14'].map((hour) => ({
      time: `2027-07-14T${hour}:00:00.000Z`,
      stormRisk: 'high',
    })),
  );
  expect((await getDay(valley, '2027-07-14')).stormRisk).toBe('high');
  expect((await getDay(valley, '2027-07-15')).stormRisk).toBe('none');
});

it("completes AROME's hours with the freezing level, snow and summit wind of IFS", async () => {
  await importRun({
    constants: { h: 1500 },
    fields: {
      sd: 100,
      rsn: 200,
      ...createLevelFields('t', [283.15, 278.15, 268.15, 260]),
      ...createLevelFields('u', [5, 10, 20, 30]),
      ...createLevelFields('v', [0, 0, 0, 0]),
    },
  });
  await importRun({ model: 'arome', runTime: '2027-07-13T21:00Z', hours: listHours(27, 1) });
  const report = await getReport(valley, 'date=2027-07-14');

  expect(report).toMatchObject({
    snowElevationM: 1500,
    forecast: { publishers: ['Météo-France', 'ECMWF'] },
  });
  expect(report.hours[12]).toMatchObject({
    stepHours: 1,
    freezingLevelM: 2200,
    snowDepthCm: 50,
    windKmh: 18,
  });
  const { windKmh, gustKmh } = (await getReport(summit, 'date=2027-07-14')).hours[12];
  expect([windKmh, gustKmh]).toEqual([92, 101]);
  expect((await getDay(summit, '2027-07-14')).windKmh).toBe(92);
});

it("keeps this morning's hours from the previous run", async () => {
  await importRun({ fields: { tp: (hour) => hour } });
  for (let importCount = 0; importCount < 2; importCount++) {
    await importRun({ runTime: '2027-07-14T12:00Z' });
    const { hours } = await getReport(valley, '');
    expect(hours.map((hour) => hour.precipitationMm)).toEqual([
      ...Array(14).fill(1),
      ...Array(10).fill(0),
    ]);
  }
});

it('has no hours for a seasonal day, which gives the chance of a dry day', async () => {
  await importRun({});
  expect(await getReport(valley, 'date=2027-07-18')).toMatchObject({ hours: [], forecast: null });
  expect((await getReport(valley, 'date=2027-07-14&days=7')).hours).toHaveLength(48);
  expect((await getDay(valley, '2027-07-18')).dryChancePct).toBeGreaterThan(60);
  expect(await getDay(valley, '2027-07-14')).not.toHaveProperty('dryChancePct');
});

it.each(['0000-01-01', '9999-12-31'])('has no hours on %s', async (date) => {
  await importRun({});
  expect((await getReport(valley, `date=${date}&days=7`)).hours).toEqual([]);
});

it('serves and continues a run that was stored with five values per day and no steps', async () => {
  await importRun({ fields: { tp: (hour) => hour } });
  for (const { endTime, cellValues } of await database
    .selectFrom('forecastAggregates')
    .selectAll()
    .execute()) {
    const fiveValues = Buffer.from(cellValues.filter((_, index) => index % 12 < 10));
    await database
      .updateTable('forecastAggregates')
      .set({ cellValues: fiveValues })
      .where('endTime', '=', endTime)
      .execute();
  }
  await sql`
    DELETE FROM forecast_step_blocks;
    WITH run AS (UPDATE forecast_runs SET id = gen_random_uuid(), step_layout = NULL RETURNING id)
    UPDATE forecast_aggregates SET run_id = run.id FROM run`.execute(database);

  expect(await getDay(valley, '2027-07-14')).toMatchObject({
    source: 'forecast',
    precipitationMm: 24,
    windKmh: 18,
  });
  expect((await getReport(valley, 'date=2027-07-14')).hours).toEqual([]);

  await importRun({ runTime: '2027-07-14T12:00Z' });
  expect((await getDay(valley, '2027-07-14')).precipitationMm).toBe(14);
  expect((await getReport(valley, 'date=2027-07-14')).hours).toHaveLength(10);
});
