import { beforeEach, expect, it } from 'vitest';

import { startFileBackend } from '../../../../../test/backend-fixture';
import {
  concatenateMessages,
  createRunMessages,
  listHours,
} from '../../../../../test/factories/forecast-run-factory';
import { insertPlace } from '../../../../../test/factories/place-factory';
import { startFileServer } from '../../../../../test/file-server';
import { createDownloadClient } from '../../../infrastructure/download/download-client';
import { listHeldRuns } from '../../../modules/forecast/forecast.repository';
import { createAromeSource } from './arome-source';
import { createIfsSource, IFS_STEP_HOURS } from './ifs-source';
import { updateForecast } from './update-forecast';

const { database, clock, server } = await startFileBackend();
const client = createDownloadClient({ retryCount: 0 });
const dependencies = { database, clock, client, reportProgress: () => {} };
clock.setNow('2027-07-14T15:30Z');
await insertPlace(database, { elevationM: 1000 });
beforeEach(() => database.deleteFrom('forecastRuns').execute());

const getIfsPath = (runHour, hour) =>
  `/20270714/${runHour}z/ifs/0p25/oper/20270714${runHour}0000-${hour}h-oper-fc`;

/** Each file starts with a parameter that is not GRIB, and fails the import if it is downloaded. */
function createIfsFiles(runHour) {
  const files = {};
  for (const hour of IFS_STEP_HOURS) {
    const messages = createRunMessages({
      runTime: `2027-07-14T${runHour}:00Z`,
      hours: [hour],
      constants: { h: undefined },
      fields: { sp: 101_000, msl: 101_000 },
    });
    messages.unshift({ name: 'skt', bytes: Buffer.from('unused') });
    const entries = messages.map(({ name, bytes }, index) => {
      const offset = concatenateMessages(messages.slice(0, index)).length;
      return `${JSON.stringify({ param: name, _offset: offset, _length: bytes.length })}\n`;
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

  expect(await listHeldRuns(database)).toMatchObject([{ runTime: new Date('2027-07-14T00:00Z') }]);
  expect(await getWeatherToday()).toMatchObject({ maxTemperatureC: 13.5, source: 'forecast' });

  requests.length = 0;
  await updateForecast(dependencies, createIfsSource(origin));
  expect(requests.filter(({ url }) => !url.includes('/12z/'))).toEqual([]);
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

it.each([
  [{}, 'no complete run of the last 48 h'],
  [{ [`${getIfsPath('12', 192)}.index`]: '<html>' }, 'line 1 of the index is not a JSON object'],
])('names the cause when the server holds %o', async (files, expected) => {
  const { origin } = await startFileServer(files);
  await expect(updateForecast(dependencies, createIfsSource(origin))).rejects.toThrow(expected);
});
