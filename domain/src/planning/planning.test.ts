import { describe, expect, it } from 'vitest';

import { createWeatherDay } from '../weather/weather-day';
import { createPlanDays, findBestDay, findWeatherProblem, isBetterDay } from './plan-day';
import { suggestItems } from './suggested-items';

const place = { lon: 6.2, lat: 45.9, elevationM: 500 };

function createDay(dayOfMonth, values = {}) {
  return createWeatherDay(
    place,
    { date: `2027-10-${dayOfMonth}`, source: 'forecast' },
    {
      minTemperatureC: 4,
      maxTemperatureC: 20,
      windKmh: 10,
      precipitationMm: 0,
      cloudCover: 0.2,
      ...values,
    },
  );
}

describe('findWeatherProblem', () => {
  it.each([
    [{}, { maxTemperatureC: 6 }, undefined],
    [{ precipitationMm: 2 }, {}, { kind: 'rain', value: 2, isAtHighestPoint: false }],
    [{ maxTemperatureC: 31 }, {}, { kind: 'heat', value: 31, isAtHighestPoint: false }],
    [{ maxTemperatureC: 9 }, { windKmh: 60 }, { kind: 'wind', value: 60, isAtHighestPoint: true }],
    [{}, { maxTemperatureC: -1 }, { kind: 'cold', value: -1, isAtHighestPoint: true }],
  ])('assesses %o with %o at the highest point', (values, summitValues, expectedProblem) => {
    const [day] = createPlanDays([createDay(11, values)], [createDay(11, summitValues)]);
    expect(findWeatherProblem(day!)).toEqual(expectedProblem);
  });
});

describe('findBestDay', () => {
  const wetDay = createDay(11, { precipitationMm: 9 });

  it('skips a day with a problem at the highest point, and keeps the planned date in a tie', () => {
    const days = createPlanDays(
      [wetDay, createDay(12), createDay(13), createDay(14)],
      [createDay(12, { windKmh: 70 })],
    );
    expect(findBestDay(days, wetDay.date)?.date).toBe('2027-10-13');
    expect(findBestDay(days, '2027-10-14')?.date).toBe('2027-10-14');
  });

  it('offers a cold dry day instead of a wet one, but no heatwave and no climatology', () => {
    const coldDay = createDay(12, { maxTemperatureC: 8 });
    const typicalDay = { ...createDay(14), source: 'climatology' as const };
    const days = [wetDay, createDay(13, { maxTemperatureC: 38 }), typicalDay];
    expect(findBestDay(days, null)).toBeUndefined();
    expect(findBestDay([...days, coldDay], null)).toBe(coldDay);
    expect(isBetterDay(coldDay, wetDay)).toBe(true);
    expect(isBetterDay(coldDay, createDay(15, { maxTemperatureC: 7 }))).toBe(false);
  });
});

describe('suggestItems', () => {
  const date = '2027-10-11';

  it.each([
    [{}, {}, []],
    [{ precipitationMm: 1 }, {}, ['rain_jacket']],
    [{}, { maxTemperatureC: 6, windKmh: 40 }, ['windbreaker', 'gloves']],
    [{ maxTemperatureC: 29 }, {}, ['extra_water']],
  ])(
    'reads %o and %o at the highest point from a forecast only',
    (values, summitValues, expectedKeys) => {
      const day = { ...createDay(11, values), highestPoint: createDay(11, summitValues) };
      expect(suggestItems({ place, date, day }, 0)).toEqual(expectedKeys);
      expect(suggestItems({ place, date, day: { ...day, source: 'climatology' } }, 0)).toEqual([]);
    },
  );

  it.each([
    ['2027-07-14', 330, '2027-07-01T08:00Z', ['extra_water']],
    ['2027-12-14', 330, '2027-07-01T08:00Z', ['extra_water', 'headlamp']],
    ['2027-07-14', 120, '2027-07-14T16:30Z', ['headlamp']],
  ])('handles a hike on %s of %i min, at %s', (hikeDate, durationMin, now, expectedKeys) => {
    expect(suggestItems({ place, date: hikeDate, durationMin }, Date.parse(now))).toEqual(
      expectedKeys,
    );
  });
});
