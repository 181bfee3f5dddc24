import { listStoredRuns } from '@vadrouille/backend/modules/forecast/forecast.repository';
import { loadStoredForecast } from '@vadrouille/backend/modules/forecast/forecast.service';
import { assessDay } from '@vadrouille/domain/weather/assess-day';
import { computeWeatherScore } from '@vadrouille/domain/weather/favorable-weather';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import { afterAll, expect, inject, it } from 'vitest';

import { createTemporaryDatabase } from '../../../test/temporary-database';
import { FakeClock } from '../fakes/fake-clock';
import { computeDemoDay } from './demo-weather';
import { seedForecast } from './seed-forecast';

const CANNES = { lat: 43.5, lon: 7 };
const BREST = { lat: 48.5, lon: -4.5 };

const { database, dropDatabase } = await createTemporaryDatabase(inject('templateDatabaseName'));
afterAll(dropDatabase);
const clock = new FakeClock();

it('imports the demo weather from today, across a clock change, once per Paris day', async () => {
  clock.setNow('2027-10-28T12:00Z');
  await seedForecast({ database, clock });
  const expectedRuns = await listStoredRuns(database);
  await seedForecast({ database, clock });
  expect(await listStoredRuns(database)).toEqual(expectedRuns);

  clock.setNow('2027-10-28T22:30Z');
  await seedForecast({ database, clock });
  const days = (await loadStoredForecast(database)).sampleDays({ ...BREST, elevationM: 0 });

  expect(days).toMatchObject(listDates('2027-10-29', 10).map((date) => ({ date, isDemo: true })));
  for (const day of days) {
    const { windKmh, ...expectedValues } = computeDemoDay(BREST, day.date);
    expect(day.windKmh / windKmh).toBeCloseTo(1, 0);
    for (const [key, expected] of Object.entries(expectedValues)) {
      expect(day[key], `${day.date} ${key}`).toBeCloseTo(expected, 1);
    }
  }
});

it('scores 3 on the Riviera and less in Brittany, on every day of four years', () => {
  const listScores = (point) => {
    const days = listDates('2027-01-01', 1463).map((date) =>
      assessDay(computeDemoDay(point, date)),
    );
    return new Set(days.slice(2).map((_, index) => computeWeatherScore(days.slice(index))));
  };
  expect(listScores(CANNES)).toEqual(new Set([3]));
  expect(listScores(BREST)).toEqual(new Set([0, 1, 2]));
});
