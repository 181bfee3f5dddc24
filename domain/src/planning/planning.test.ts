import { describe, expect, it } from 'vitest';

import { createWeatherDay } from '../weather/weather-day';
import { createPlanDays, findWeatherProblem } from './plan-day';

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
