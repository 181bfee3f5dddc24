import { readFileSync } from 'node:fs';

import { beforeEach, describe, expect, it } from 'vitest';

import { createDataDirectory, writeFiles } from '../../../../test/factories/data-directory-factory';
import {
  ALPS_GRID,
  concatenateMessages,
  createRunFile,
  createRunMessages,
  listHours,
} from '../../../../test/factories/forecast-run-factory';
import { GAZETTEER, startImportFixture } from '../../../../test/import-fixture';
import { describeWithRealFiles } from '../../../../test/real-files';
import { loadStoredForecast } from '../../modules/forecast/forecast.service';
import { cropGridToFrance } from './crop-grid';
import { importForecastFiles } from './import-forecast';
import { listFields, readFieldValues } from './read-fields';

const { database, importDirectory, getJson } = await startImportFixture();
const clock = { getNow: () => new Date('2028-01-01') };
beforeEach(() => database.deleteFrom('forecastRuns').execute());

async function importFile(content) {
  const directory = await createDataDirectory({ 'run.grib2': content });
  const file = { path: `${directory}/run.grib2`, relativePath: 'run.grib2' };
  await importForecastFiles({ database, clock }, [file]);
}

const importRun = (options?) => importFile(createRunFile(options));

async function sampleDays(point = {}) {
  const forecast = await loadStoredForecast(database);
  return forecast.sampleDays({ lat: 45.6, lon: 6.1, elevationM: 0, ...point });
}

/** Returns one value per date, rounded to a tenth. */
async function sampleValues(key, point?) {
  const days = await sampleDays(point);
  return Object.fromEntries(days.map((day) => [day.date, Math.round(day[key] * 10) / 10]));
}

const sampleHigh = async (point?) => (await sampleValues('maxTemperatureC', point))['2027-07-14'];

describe('aggregation by Paris day', () => {
  it.each([
    ['2027-10-30T12:00Z', { '2027-10-31': 25, '2027-11-01': 24 }],
    ['2027-03-27T12:00Z', { '2027-03-28': 23, '2027-03-29': 24 }],
  ])('sums 1 mm an hour across the clock change after %s', async (runTime, expected) => {
    await importRun({ runTime, fields: { tp: (hour) => hour } });
    expect(await sampleValues('precipitationMm')).toEqual(expected);
  });

  it('takes the extremes between steps, the highest wind and the daytime cloud', async () => {
    await importRun({
      fields: {
        mx2t3: (hour) => (hour === 27 ? 298.15 : 293.15),
        mn2t3: (hour) => (hour === 18 ? 283.15 : 293.15),
        '10v': (hour) => (hour === 24 ? -4 : 0),
        tcc: (hour) => (hour >= 18 && hour <= 30 ? 20 : 100),
        tp: (hour) => 5 - hour / 100,
      },
    });
    expect((await sampleDays())[0]).toMatchObject({
      date: '2027-07-14',
      minTemperatureC: expect.closeTo(10),
      maxTemperatureC: expect.closeTo(25),
      windKmh: expect.closeTo(18),
      precipitationMm: 0,
      cloudCover: expect.closeTo(0.2),
    });
  });

  it("keeps today's earlier hours from the previous run, also when a run is imported twice", async () => {
    await importRun({ runTime: '2027-07-14T00:00Z', fields: { tp: (hour) => hour, '2t': 283.15 } });
    await importRun({ runTime: '2027-07-14T12:00Z' });
    await importRun({ runTime: '2027-07-14T12:00Z' });

    expect(await sampleValues('precipitationMm')).toMatchObject({ '2027-07-14': 12 });
    expect(await sampleValues('minTemperatureC')).toMatchObject({ '2027-07-14': 10 });
    expect(await sampleHigh()).toBe(20);
  });

  it('prefers AROME on the days that it covers whole, where it is not masked', async () => {
    const fields = { '2t': (_hour, { lon }) => (lon < 6 ? NaN : 290) };
    await importRun({ hours: listHours(96) });
    await importRun({ model: 'arome', runTime: '2027-07-14', hours: listHours(51, 1), fields });
    const listModels = async (point?) => (await sampleDays(point)).map((day) => day.model);

    expect(await listModels()).toEqual(['ifs', 'arome', 'ifs']);
    expect(await listModels({ lon: 5 })).toEqual(['ifs', 'ifs', 'ifs']);
    expect(await listModels({ lon: 4.5 })).toEqual([]);
  });
});

describe('downscaling', () => {
  it("moves temperatures by 6.5 °C per km from the model's terrain", async () => {
    await importRun({ constants: { h: 1000 } });
    expect(await sampleHigh({ elevationM: 1000 })).toBe(20);
    expect(await sampleHigh({ elevationM: 2000 })).toBe(13.5);
  });

  it('derives the terrain from pressure, here that of the standard atmosphere at 2,000 m', async () => {
    const fields = { '2t': 275.15, sp: 79_495, msl: 101_325 };
    await importRun({ constants: { h: undefined }, fields });
    expect(await sampleHigh({ elevationM: 0 })).toBe(15);
  });

  it('covers no mountain when the terrain is unknown', async () => {
    await importRun({ constants: { h: undefined } });
    expect(await sampleHigh({ elevationM: 100 })).toBe(20);
    expect(await sampleDays({ elevationM: 2000 })).toEqual([]);
  });

  it.each([
    ['sea in the land mask', { lsm: (_hour, { lon }) => Number(lon >= 6) }, 283.15],
    ['sea by its altitude', { lsm: undefined, h: (_hour, { lon }) => Number(lon >= 6) }, 283.15],
    ['masked', {}, NaN],
  ])('gives land values where the nearest cell is %s', async (_title, constants, seaK) => {
    await importRun({ constants, fields: { '2t': (_hour, { lon }) => (lon < 6 ? seaK : 298.15) } });

    expect(await sampleHigh({ lon: 5.8 })).toBe(25);
    expect(await sampleHigh({ lon: 5.5, lat: 45.5 })).toBe(25);
    expect(await sampleHigh({ lon: 5 })).toBe(Number.isNaN(seaK) ? undefined : 10);
  });

  it.each([
    { firstLon: -1, firstLat: 46, latStep: -0.25 },
    { firstLon: -1, firstLat: 45, latStep: 0.25 },
    { firstLon: 0, lonStep: 2, columnCount: 180 },
  ])('interpolates across the prime meridian on the grid %o', async (grid) => {
    const getTemperatureK = (_hour, { lat, lon }) =>
      293.15 + 10 * (lat - 45) + Math.max(-9, Math.min(9, lon > 180 ? lon - 360 : lon));
    await importRun({ grid: { ...ALPS_GRID, ...grid }, fields: { '2t': getTemperatureK } });
    expect(await sampleHigh({ lat: 45.3, lon: -0.1 })).toBe(22.9);
  });
});

describe('replacement', () => {
  const runTime = '2027-07-14T12:00Z';
  const messages = createRunMessages({ runTime });

  it('replaces a run with a newer one only, and keeps the dates of each', async () => {
    await importRun();
    await importRun({ runTime: '2027-07-20T12:00Z' });
    await importRun({ runTime });
    expect((await sampleDays()).map((day) => day.date)).toEqual(['2027-07-21', '2027-07-22']);
  });

  it.each([{ runTime, isDemo: true }, { runTime: '2072-07-14T12:00Z' }])(
    'is not blocked by the stored run %o',
    async (storedRun) => {
      await importRun(storedRun);
      await importRun();
      expect((await sampleDays())[0]).toMatchObject({ date: '2027-07-14', isDemo: false });
    },
  );

  it.each([
    [/message at byte \d+: truncated/, concatenateMessages(messages).subarray(0, -50)],
    [/step 60 h lacks precipitationMm/, concatenateMessages(messages.slice(0, -2))],
    [/ends at 36 h of 192 h/, createRunFile({ hours: listHours(36) })],
    [
      /stored run ends on 2027-07-15/,
      createRunFile({ runTime: '2027-07-14', hours: listHours(24) }),
    ],
    [/no step between 6 h and 18 h/, createRunFile({ runTime, hours: [0, 6, 18, 24, 30, 36] })],
    [/temperatureK \(20\) must be from/, createRunFile({ runTime, fields: { '2t': 20 } })],
    [/does not cover France/, createRunFile({ runTime, grid: { ...ALPS_GRID, firstLon: 30 } })],
    [/not a GRIB message/, '<html>Not found</html>'],
    [/the file is empty/, ''],
  ])('keeps the stored run after the error %s', async (expectedError, content) => {
    await importRun();
    const expected = await sampleDays();
    const error = await importFile(content).catch((cause) => cause);

    expect(error).toMatchObject({
      name: 'ImportError',
      message: expect.stringMatching(/^run.grib2: /),
    });
    expect(error.message).toMatch(expectedError);
    expect(await sampleDays()).toEqual(expected);
  });

  it('rolls back a valid run when another run of the same import is invalid', async () => {
    const invalidRun = createRunFile({ model: 'arome', runTime, fields: { tp: undefined } });
    await expect(importFile(Buffer.concat([createRunFile(), invalidRun]))).rejects.toThrow('lacks');
    expect(await sampleDays()).toEqual([]);
  });

  it('reads a run from several files of a data directory when one is added, and credits it', async () => {
    const directory = await createDataDirectory({
      ...GAZETTEER,
      'forecast/b.grib2': concatenateMessages(messages.filter(({ hour }) => hour <= 36)),
    });
    await importDirectory(directory);
    await writeFiles(directory, {
      'forecast/a.GRB2': concatenateMessages(messages.filter(({ hour }) => hour > 36).reverse()),
    });
    await importDirectory(directory);

    expect(await sampleDays()).toHaveLength(2);
    expect((await getJson('/catalogue')).attributions).toContain('ECMWF, IFS, CC BY 4.0');
  });
});

describeWithRealFiles('SAMPLE_FILES_DIR', 'runs of the publishers', (directory) => {
  const readRun = (name) => readFileSync(`${directory}/forecast/runs/${name}.grib2`);

  it('imports an IFS run with precipitation per interval and no cloud', async () => {
    await importFile(readRun('ifs-20260227-12z-brittany-240h'));
    const days = await sampleDays({ lat: 48.25, lon: -3.5, elevationM: 150 });

    expect(days).toHaveLength(9);
    // Computed from the values that grib_get prints for steps 33 to 60.
    expect(days[1]).toMatchObject({
      date: '2026-03-01',
      minTemperatureC: expect.closeTo(7.18, 1),
      maxTemperatureC: expect.closeTo(11.25, 1),
      windKmh: expect.closeTo(26.46, 1),
      precipitationMm: expect.closeTo(6, 1),
      cloudCover: null,
    });
  });

  it.each(['gfs-20251129-06z-west-france-384h', 'arpege-20180501-00z-SE-24h'])(
    'rejects the model of %s',
    (name) => expect(importFile(readRun(name))).rejects.toThrow(/the model .* is not supported/),
  );

  it.each([
    ['ifs_2t_ccsds', 'temperatureK', 266.9393],
    ['ifs_tp_ccsds', 'precipitationMm', 15.2664],
    ['arome_tcc_ccsds_bitmap', 'cloudCover', 0.2151],
  ])(
    'reads %s as %s, with the value of ecCodes at 45° N, 6° E',
    async (name, variable, expected) => {
      const path = `${directory}/forecast/decoder/${name}.grib2`;
      const [field] = await listFields({ path, relativePath: name });
      const crop = cropGridToFrance(field.grid);
      const { minLat, minLon, latStep, lonStep, columnCount } = crop.grid;
      const cell = ((45 - minLat) / latStep) * columnCount + (6 - minLon) / lonStep;

      expect(field.variable).toBe(variable);
      expect((await readFieldValues(field, crop))[cell]).toBeCloseTo(expected, 3);
    },
  );
});
