import { beforeEach, expect, it, vi } from 'vitest';

import { startFileBackend } from '../../../../../test/backend-fixture';
import {
  createDataDirectory,
  createDataFile,
} from '../../../../../test/factories/data-directory-factory';
import {
  concatenateMessages,
  createRunMessages,
  listHours,
} from '../../../../../test/factories/forecast-run-factory';
import { insertPlace } from '../../../../../test/factories/place-factory';
import { startFileServer } from '../../../../../test/file-server';
import { forecastCommand } from '../../../cli/forecast-command';
import { downloadDataDirectory } from '../../../downloaders/download-data-directory';
import { listForecastSources } from '../../../downloaders/publishers/forecast-runs';
import { systemClock } from '../../../infrastructure/clock';
import { createDownloadClient } from '../../../infrastructure/download/download-client';
import { listStoredRuns } from '../../../modules/forecast/forecast.repository';
import { importForecastFiles } from '../import-forecast';
import { createAromeSource } from './arome-source';
import { createIfsSource, IFS_STEP_HOURS } from './ifs-source';
import { updateForecast } from './update-forecast';

const { database, databaseUrl, clock, server } = await startFileBackend();
const client = createDownloadClient({ retryCount: 0 });
const dependencies = { database, clock, client, reportProgress: () => {} };
clock.setNow('2027-07-14T15:30Z');
const place = await insertPlace(database, { elevationM: 1000 });
beforeEach(() => database.deleteFrom('forecastRuns').execute());

const getIfsPath = (runHour, hour) =>
  `/20270714/${runHour}z/ifs/0p25/oper/20270714${runHour}0000-${hour}h-oper-fc`;

const LEVEL_FIELDS = { 't@925': 280, 't@850': 276.15, 't@700': 270.15, 't@600': 260 };

const UNUSED_BYTES = Buffer.from('unused');

/** Each file starts with a parameter that is not GRIB, and fails the import if it is downloaded. */
function createIfsFiles(runHour) {
  const files = {};
  for (const hour of IFS_STEP_HOURS) {
    // The extremes of step 0 are filled with zeros.
    const extremeK = hour === 0 ? 0 : 293.15;
    const messages = createRunMessages({
      runTime: `2027-07-14T${runHour}:00Z`,
      hours: [hour],
      constants: { h: undefined },
      fields: {
        sp: 101_000,
        msl: 101_000,
        mx2t3: extremeK,
        mn2t3: extremeK,
        '10fg': hour && 12,
        ...LEVEL_FIELDS,
      },
    });
    messages.unshift({ name: 't@500', bytes: UNUSED_BYTES });
    const entries = messages.map(({ name, bytes }, index) => {
      const offset = concatenateMessages(messages.slice(0, index)).length;
      const [param, levelist] = name.split('@');
      return `${JSON.stringify({ param, levelist, _offset: offset, _length: bytes.length })}\n`;
    });
    files[`${getIfsPath(runHour, hour)}.grib2`] = concatenateMessages(messages);
    files[`${getIfsPath(runHour, hour)}.index`] = entries.join('');
  }
  return files;
}

function createAromeFiles(runTime) {
  const fields = { msl: 101_000 };
  const hours = listHours(51);
  const constants = { h: 1000 };
  const messages = createRunMessages({ model: 'arome', runTime, hours, fields, constants });
  const getPath = (name, range) =>
    `/${runTime}/arome/0025/${name}/arome__0025__${name}__${range}__${runTime}.grib2`;
  const files = { [getPath('SP2', '00H06H')]: concatenateMessages(messages.splice(0, 2)) };
  for (let block = 0; block < 9; block++) {
    const bounds = [block && block * 6 + 1, Math.min(51, block * 6 + 6)];
    const range = bounds.map((hour) => `${hour}H`.padStart(3, '0')).join('');
    files[getPath('SP1', range)] = concatenateMessages(
      messages.filter(({ hour }) => hour >= bounds[0] && hour <= bounds[1]),
    );
  }
  return files;
}

const IFS_FILES = { ...createIfsFiles('00'), ...createIfsFiles('12') };

async function getWeatherToday() {
  return (await server.inject('/places')).json().items[0].weatherToday;
}

it('imports the newest complete IFS run, updates places, and does not download it again', async () => {
  const { origin, files, requests } = await startFileServer({ ...IFS_FILES });
  delete files[`${getIfsPath('12', 180)}.grib2`];
  await updateForecast(dependencies, createIfsSource(origin));

  expect(await listStoredRuns(database)).toMatchObject([
    { runTime: new Date('2027-07-14T00:00Z') },
  ]);
  expect(await getWeatherToday()).toMatchObject({ maxTemperatureC: 13.5, source: 'forecast' });
  const { hours } = (await server.inject(`/places/${place.id}/weather/hours`)).json();
  expect(hours[0]).toMatchObject({ freezingLevelM: 2200, gustKmh: hours[0].windKmh + 25 });

  requests.length = 0;
  await updateForecast(dependencies, createIfsSource(origin));
  expect(requests.filter(({ url }) => !url.includes('/12z/'))).toEqual([]);
});

it("ignores step 0's extremes when its file is read after that of step 3", async () => {
  const messages = IFS_STEP_HOURS.map((hour) =>
    IFS_FILES[`${getIfsPath('00', hour)}.grib2`].subarray(UNUSED_BYTES.length),
  );
  const path = await createDataFile('run.grib2', Buffer.concat(messages.reverse()));
  await importForecastFiles(dependencies, [{ path, relativePath: 'run.grib2' }]);

  expect(await getWeatherToday()).toMatchObject({ maxTemperatureC: 13.5, source: 'forecast' });
});

it('downloads from the mirror when the portal returns an error', async () => {
  const [portal, mirror] = [await startFileServer(), await startFileServer(IFS_FILES)];
  portal.faults.push((_, response) => response.writeHead(403).end());
  vi.stubEnv('DATABASE_URL', databaseUrl);
  vi.stubEnv('IFS_BASE_URL', `${portal.origin},${mirror.origin}`);
  vi.stubEnv('AROME_BASE_URL', portal.origin);
  vi.spyOn(systemClock, 'getNow').mockReturnValue(clock.getNow());
  vi.spyOn(console, 'log').mockImplementation(() => undefined);

  await forecastCommand.parseAsync(['--model=ifs'], { from: 'user' });

  expect(portal.requests).toHaveLength(1);
  expect(await listStoredRuns(database)).toMatchObject([
    { runTime: new Date('2027-07-14T12:00Z') },
  ]);
});

it('imports an AROME run with the terrain of its second package, and keeps it after a failure', async () => {
  const { origin, files } = await startFileServer(createAromeFiles('2027-07-13T21:00:00Z'));
  await updateForecast(dependencies, createAromeSource(origin));
  for (const [path, content] of Object.entries(createAromeFiles('2027-07-14T12:00:00Z'))) {
    files[path] = path.includes('25H30H') ? content.subarray(0, -9) : content;
  }

  await expect(updateForecast(dependencies, createAromeSource(origin))).rejects.toThrow(
    /25H30H.*truncated/,
  );
  expect(await getWeatherToday()).toMatchObject({ maxTemperatureC: 20, source: 'forecast' });
});

it('writes the newest complete run of each model into a data directory, once', async () => {
  const { origin, files } = await startFileServer({
    ...IFS_FILES,
    ...createAromeFiles('2027-07-13T21:00:00Z'),
  });
  delete files[`${getIfsPath('12', 180)}.grib2`];
  const dataDirectory = await createDataDirectory({});
  const messages = [];
  const options = {
    client,
    clock,
    dataDirectory,
    sources: listForecastSources({ IFS_BASE_URL: [origin], AROME_BASE_URL: origin }),
    onProgress: (message) => messages.push(message),
  };
  expect(await downloadDataDirectory(options)).toEqual([]);
  const relativePaths = ['forecast/ifs.grib2', 'forecast/arome.grib2'];
  await importForecastFiles(
    dependencies,
    relativePaths.map((relativePath) => ({
      relativePath,
      path: `${dataDirectory}/${relativePath}`,
    })),
  );
  const runTimes = (await listStoredRuns(database)).map(({ runTime }) => runTime.toISOString());
  expect(runTimes.sort()).toEqual(['2027-07-13T21:00:00.000Z', '2027-07-14T00:00:00.000Z']);

  messages.length = 0;
  await downloadDataDirectory(options);
  expect(messages.join()).not.toContain('arome.grib2');
});

it.each([
  [{}, 'no complete run of the last 48 h'],
  [{ [`${getIfsPath('12', 192)}.index`]: '<html>' }, 'line 1 of the index is not a JSON object'],
])('names the cause when the server contains %o', async (files, expected) => {
  const { origin } = await startFileServer(files);
  await expect(updateForecast(dependencies, createIfsSource(origin))).rejects.toThrow(expected);
});
