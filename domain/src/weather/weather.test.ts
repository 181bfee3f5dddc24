import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '../units/durations';
import { assessDay } from './assess-day';
import { computeWeatherScore } from './favorable-weather';
import { addDays, getParisDate, getParisDayStart, listDates } from './paris-days';
import { createWeatherDay } from './weather-day';

const MILD_DAY = {
  minTemperatureC: 10,
  maxTemperatureC: 20,
  windKmh: 10,
  precipitationMm: 0,
  cloudCover: 0,
};

describe('Paris days', () => {
  it.each([
    ['2027-07-14T21:59:59Z', '2027-07-14'],
    ['2027-07-14T22:00:00Z', '2027-07-15'],
    ['2027-12-31T22:59:59Z', '2027-12-31'],
    ['2027-12-31T23:00:00Z', '2028-01-01'],
  ])('dates %s as %s', (instant, expectedDate) => {
    expect(getParisDate(new Date(instant))).toBe(expectedDate);
  });

  it.each([
    ['2027-03-27', 24],
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('gives %s %i hours', (date, hourCount) => {
    expect(getParisDayStart(addDays(date, 1)) - getParisDayStart(date)).toBe(hourCount * HOUR_MS);
  });

  it('lists seven distinct dates across the end of summer time', () => {
    const dates = listDates('2027-10-29', 7);
    expect(new Set(dates).size).toBe(7);
    expect(dates.at(-1)).toBe('2027-11-04');
  });
});

describe('assessDay', () => {
  it.each([
    [{ maxTemperatureC: 12 }, true],
    [{ maxTemperatureC: 30 }, true],
    [{ maxTemperatureC: 11.9 }, false],
    [{ maxTemperatureC: 30.1 }, false],
    [{ precipitationMm: 1.9 }, true],
    [{ precipitationMm: 1.96 }, false],
    [{ windKmh: 29 }, true],
    [{ windKmh: 30 }, false],
  ])('gives %j isFavorable %s', (values, isFavorable) => {
    expect(assessDay({ ...MILD_DAY, ...values })).toMatchObject({ isFavorable });
  });

  it.each([
    [{}, 'clear'],
    [{ cloudCover: 0.5 }, 'partly_cloudy'],
    [{ cloudCover: 0.9, precipitationMm: 0.4 }, 'cloudy'],
    [{ precipitationMm: 1 }, 'light_rain'],
    [{ precipitationMm: 2 }, 'rain'],
    [{ precipitationMm: 5, minTemperatureC: -4, maxTemperatureC: 1 }, 'snow'],
    [{ precipitationMm: 3, rainShare: 0.2 }, 'clear'],
    [{ precipitationMm: 5, rainShare: 0.6 }, 'rain'],
  ])('gives %j the condition %s', (values, condition) => {
    expect(assessDay({ ...MILD_DAY, ...values })).toMatchObject({ condition });
  });
});

it('scores the first three days only', () => {
  const days = [true, false, true, true].map((isFavorable) => ({ isFavorable }));
  expect(computeWeatherScore(days)).toBe(2);
});

describe('createWeatherDay', () => {
  const createParisDay = (date, { elevationM = 0, cloudCover = 0 } = {}) =>
    createWeatherDay(
      { lat: 48.857, lon: 2.352, elevationM },
      { date, source: 'forecast' },
      { ...MILD_DAY, cloudCover },
    );

  it('gives sunrise and sunset at the summer solstice within two minutes', () => {
    const { sunrise, sunset } = createParisDay('2027-06-21');
    expect(Math.abs(Date.parse(sunrise) - Date.parse('2027-06-21T05:47+02:00'))).toBeLessThan(
      120_000,
    );
    expect(Math.abs(Date.parse(sunset) - Date.parse('2027-06-21T21:58+02:00'))).toBeLessThan(
      120_000,
    );
  });

  it.each([
    ['2027-06-21', {}, 8],
    ['2027-06-21', { elevationM: 3000 }, 10],
    ['2027-06-21', { cloudCover: 1 }, 3],
    ['2027-12-21', {}, 1],
  ])('estimates UV on %s with %j as %i', (date, options, uvIndex) => {
    expect(createParisDay(date, options)).toMatchObject({ uvIndex });
  });
});
