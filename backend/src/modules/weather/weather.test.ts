import { randomUUID } from 'node:crypto';

import { listSuitableMonths } from '@vadrouille/domain/climate/month-filter';
import { createDayOutlook } from '@vadrouille/domain/weather/day-outlook';
import { computeWeatherScore } from '@vadrouille/domain/weather/favorable-weather';
import { getEpochDay, listDates } from '@vadrouille/domain/weather/paris-days';
import { beforeEach, describe, expect, it } from 'vitest';

import { importGeneratedRun } from '../../../../dev/server/forecast/generated-run';
import { startFileBackend, startTestBackend } from '../../../../test/backend-fixture';
import { waitForBlockedSessions } from '../../../../test/blocked-sessions';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getAllItems, getPage } from '../../../../test/list-requests';
import { editPlace } from '../places/place-editing.service';
import { isPlaceWeatherStale, refreshAllPlaceWeather } from '../places/place-weather.service';
import { refreshStaleWeatherJob } from '../places/places.jobs';

const RUN_TIME = '2027-07-14T10:00Z';

const backend = await startFileBackend();
const { database, server, clock } = backend;

const insertPlaces = (lon) =>
  Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      insertPlace(database, {
        lon,
        lat: 43.5 + index / 2,
        elevationM: (index % 3) * 500,
        category: index % 2 ? 'lake' : 'castle',
        notability: (index % 4) * 100,
      }),
    ),
  );

// Half of the places precede the run, and half follow it as a new submission does.
await insertPlaces(3);
clock.setNow(RUN_TIME);
await importGeneratedRun(backend, {
  firstDate: '2027-07-14',
  dayCount: 5,
  getDay: ({ lat }, date) => ({
    minTemperatureC: 15,
    maxTemperatureC: 25,
    windKmh: date === '2027-07-17' ? 24 : 12,
    // The bits of the latitude select the wet days, which gives every score.
    precipitationMm: ((lat * 2) >> (getEpochDay(date) % 3)) & 1 ? 6 : 0,
    cloudCover: 0.1,
  }),
});
await insertPlaces(4.5);
const pendingPlace = await insertPlace(database, { status: 'pending', lat: 44 });
const valley = await insertPlace(database, { lon: 6.5, lat: 44, elevationM: 1000 });
const summit = await insertPlace(database, { lon: 6.5, lat: 44, elevationM: 2000 });
await insertPlace(database, { name: 'Mont Blanc', lon: 6.86, lat: 45.83, elevationM: 4806 });

const getWeather = (place) => getPage(server, {}, `/places/${place.id}/weather`);
const getIds = (items) => items.map(({ id }) => id);

beforeEach(() => clock.setNow(RUN_TIME));

describe('GET /places/:id/weather', () => {
  it('returns the forecast days, then climatology', async () => {
    const { days, ...report } = await getWeather(valley);

    expect(days.map(({ source }) => source)).toEqual([
      ...Array(5).fill('forecast'),
      'climatology',
      'climatology',
    ]);
    expect(days[0]).toMatchObject({
      date: '2027-07-14',
      minTemperatureC: 8.5,
      maxTemperatureC: 18.5,
      windKmh: 12,
      precipitationMm: 0,
      uvIndex: 10,
      isFavorable: true,
    });
    expect(report).toMatchObject({ elevationM: 1000, forecast: { isDemo: true } });
  });

  it('is 6.5 °C colder 1,000 m higher in the same grid cell', async () => {
    const [low, high] = [await getWeather(valley), await getWeather(summit)];
    expect(low.days[0].maxTemperatureC - high.days[0].maxTemperatureC).toBeCloseTo(6.5, 1);
  });

  it('starts on the next date at Paris midnight', async () => {
    clock.setNow('2027-07-14T22:30Z');
    expect((await getWeather(valley)).days.map(({ date }) => date)).toEqual(
      listDates('2027-07-15', 7),
    );
  });

  it('never shifts an old run to today', async () => {
    expect(await getPage(server, {}, '/weather/coverage')).toEqual({
      source: 'forecast',
      isDemo: true,
    });
    clock.setNow('2028-07-14T10:00Z');

    expect(await getWeather(valley)).toMatchObject({ forecast: null });
    expect(await getPage(server, {}, '/weather/coverage')).toEqual({
      source: 'climatology',
      isDemo: false,
    });
  });

  it('returns 404 for an unknown or unpublished place', async () => {
    for (const id of [randomUUID(), pendingPlace.id]) {
      expect((await server.inject(`/places/${id}/weather`)).statusCode).toBe(404);
    }
  });
});

describe('search by weather', () => {
  it.each([
    ['before the run', '2027-07-12T10:00Z'],
    ['on the first day of the run', RUN_TIME],
    ['after Paris midnight', '2027-07-14T22:30Z'],
    ['on the last day of the run', '2027-07-18T10:00Z'],
    ['after the run', '2027-07-19T10:00Z'],
    ['with one scored day in the next month', '2028-03-30T10:00Z'],
    ['with two scored days in the next month', '2027-08-31T10:00Z'],
  ])("equals each place's report %s", async (_, time) => {
    clock.setNow(time);
    const items = await getAllItems(server, {});
    const reports = await Promise.all(items.map(getWeather));
    reports.forEach(({ days }, index) => {
      const { condition, maxTemperatureC, source } = days[0];
      expect(items[index]).toMatchObject({
        weatherScore: computeWeatherScore(days),
        weatherToday: { condition, maxTemperatureC, source },
      });
    });

    const sortedItems = items.toSorted((left, right) => right.weatherScore - left.weatherScore);
    const topItems = items.filter(({ weatherScore }) => weatherScore === 3);
    const isLake = ({ category }) => category === 'lake';
    const dates = reports[0].days.map(({ date }) => date);
    const listFavorableItems = (dayIndexes) =>
      items.flatMap((item, index) => {
        const days = dayIndexes.map((dayIndex) => reports[index].days[dayIndex]);
        const favorableDays = days.filter((day) => day.isFavorable).map(createDayOutlook);
        return favorableDays.length > 0 ? { ...item, favorableDays } : [];
      });
    expect(sortedItems).not.toEqual(items);
    for (const [query, expectedItems] of [
      [{ sort: 'weather' }, sortedItems],
      [{ sort: 'weather', category: 'lake' }, sortedItems.filter(isLake)],
      [{ sort: 'weather', q: 'lac', category: 'lake' }, sortedItems.filter(isLake)],
      [{ favorableWeather: 'true' }, topItems],
      [{ favorableWeather: 'true', q: 'vert', category: 'lake' }, topItems.filter(isLake)],
      [{ favorableWeather: 'false' }, items],
      [{ favorableWeather: 'true', category: 'lake,beach' }, topItems.filter(isLake)],
      [{ favorableDate: dates[3] }, listFavorableItems([3])],
      [{ favorableDate: dates[3], category: 'lake' }, listFavorableItems([3]).filter(isLake)],
      [{ favorableDate: `${dates[4]},${dates[5]}` }, listFavorableItems([4, 5])],
      [
        { favorableDate: dates[3], q: 'vert', category: 'lake' },
        listFavorableItems([3]).filter(isLake),
      ],
    ]) {
      expect(await getAllItems(server, { ...query, limit: '5' })).toEqual(expectedItems);
    }
  });

  it('gives the same order within a small radius', async () => {
    const query = { sort: 'weather', near: '3,44.25', limit: '1' };
    const expectedItems = (await getAllItems(server, query)).filter(
      (item) => item.distanceKm <= 50,
    );

    expect(expectedItems.map(({ weatherScore }) => weatherScore)).toEqual([3, 2]);
    expect(await getAllItems(server, { ...query, radiusKm: '50' })).toEqual(expectedItems);
  });

  it.each(['popularity', 'distance', 'weather'])(
    'filters a small radius as it does all places, by %s',
    async (sort) => {
      for (const filter of [
        { favorableWeather: 'true' },
        { favorableDate: '2027-07-15', category: 'castle' },
        { favorableDate: '2027-07-16,2027-07-20' },
      ]) {
        let itemCount = 0;
        for (const near of ['3,44.2', '4.5,45.8', '6.4,44']) {
          const query = { ...filter, sort, near };
          const items = await getAllItems(server, { ...query, radiusKm: '50', limit: '1' });
          const allItems = await getAllItems(server, query);
          expect(items).toEqual(allItems.filter((item) => item.distanceKm <= 50));
          itemCount += items.length;
        }
        expect(itemCount).toBeGreaterThan(0);
      }
    },
  );

  it('follows a change of category and position', async () => {
    const { database, server } = await startTestBackend();
    const { id } = await insertPlace(database, { category: 'lake', lon: 3, lat: 44 });
    await database.updateTable('places').set({ category: 'cave', lon: 5, lat: 46 }).execute();
    const query = { sort: 'weather', category: 'cave', near: '5,46', radiusKm: '1' };
    expect(getIds(await getAllItems(server, query))).toEqual([id]);
  });

  it('keeps the order of a list that is paged across midnight', async () => {
    const query = { sort: 'weather', limit: '5' };
    const expectedItems = await getAllItems(server, query);
    const { items, nextCursor: cursor } = await getPage(server, query);

    clock.setNow('2027-07-14T22:30Z');

    expect([...items, ...(await getAllItems(server, { ...query, cursor }))]).toEqual(expectedItems);
  });

  it('matches a market only on a favourable date on which it is open', async () => {
    const other = await startTestBackend();
    const [saturday, sunday] = listDates('2027-07-17', 2);
    other.clock.setNow(`${saturday}T06:00Z`);
    await importGeneratedRun(other, {
      firstDate: saturday,
      dayCount: 2,
      getDay: (_, date) => ({
        minTemperatureC: 15,
        maxTemperatureC: 25,
        windKmh: 12,
        precipitationMm: date === sunday ? 6 : 0,
        cloudCover: 0.1,
      }),
    });
    for (const marketWeekdays of [[3, 6], [7], []]) {
      await insertPlace(other.database, { category: 'market', marketWeekdays });
    }

    for (const query of [
      { favorableDate: saturday },
      { favorableDate: `${saturday},${sunday}` },
      { favorableDate: `${saturday},${sunday}`, sort: 'weather' },
      { favorableDate: saturday, sort: 'distance', near: '6,46' },
    ]) {
      expect((await getPage(other.server, query)).items).toMatchObject([
        { marketWeekdays: [3, 6], favorableDays: [{ date: saturday }] },
      ]);
    }
    const viewport = { bbox: '6,45.8,6.3,46', zoom: '10', favorableDate: `${saturday},${sunday}` };
    expect((await getPage(other.server, viewport, '/clusters')).items).toMatchObject([
      { placeCount: 1 },
    ]);
  });

  it.each([',', '2027-02-30', listDates('2027-07-14', 8).join()])(
    'rejects favorableDate=%s',
    async (dates) => {
      expect((await server.inject(`/places?favorableDate=${dates}`)).statusCode).toBe(422);
    },
  );

  it('filters by best month', async () => {
    const items = await getAllItems(server, {});
    const climates = await Promise.all(
      items.map(({ id }) => getPage(server, {}, `/places/${id}/climate`)),
    );
    const expectedItems = items.filter((_, index) =>
      listSuitableMonths(items[index].category, climates[index]).includes(9),
    );

    expect(expectedItems).not.toHaveLength(0);
    expect(await getAllItems(server, { bestMonth: '9' })).toMatchObject(expectedItems);
  });

  it('adds weather to corrected searches and nearby lists', async () => {
    for (const { items } of [
      await getPage(server, { q: 'mont blanx' }),
      await getPage(server, {}, `/places/${valley.id}/nearby`),
    ]) {
      expect(items[0].weatherToday).toMatchObject({ source: 'forecast' });
    }
  });

  it('uses climatology when no run is stored, and follows a change of popularity', async () => {
    const other = await startTestBackend();
    other.clock.setNow(RUN_TIME);
    const nice = { lon: 7.27, lat: 43.7, elevationM: 10 };
    const first = await insertPlace(other.database, { ...nice, notability: 200 });
    const second = await insertPlace(other.database, { ...nice, notability: 100 });
    await other.database
      .updateTable('places')
      .set({ communityScore: 150 })
      .where('id', '=', second.id)
      .execute();

    const { items } = await getPage(other.server, { favorableWeather: 'true' });

    expect(getIds(items)).toEqual([second.id, first.id]);
    expect(items[0].weatherToday).toMatchObject({ source: 'climatology', condition: 'clear' });
  });
});

it('detects and refreshes search data that an earlier release computed', async () => {
  const expected = await getAllItems(server, { bestMonth: '7' });
  expect(await isPlaceWeatherStale(database)).toBe(false);
  await database
    .updateTable('placeWeather')
    .set({ suitableMonths: [1] })
    .execute();
  expect(await getAllItems(server, { bestMonth: '7' })).not.toEqual(expected);

  await refreshStaleWeatherJob.run(backend, {}, 1);

  expect(await getAllItems(server, { bestMonth: '7' })).toEqual(expected);
});

it('keeps the weather of a place that is edited during a refresh of every place', async () => {
  const { id } = await insertPlace(database, { status: 'pending', category: 'lake' });
  let refresh;
  await database.transaction().execute(async (transaction) => {
    await editPlace(transaction, id, { category: 'beach', lat: 43.2, lon: 5.5 });
    refresh = refreshAllPlaceWeather(database);
    await waitForBlockedSessions(database);
  });
  await refresh;
  expect(await isPlaceWeatherStale(database)).toBe(false);
});
