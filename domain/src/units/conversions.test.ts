import { expect, test } from 'vitest';

import {
  convertCelsiusToFahrenheit,
  convertKmToMiles,
  convertMetersToFeet,
  convertMilesToKm,
} from './conversions';

test('converts distances in both directions', () => {
  expect(convertKmToMiles(42.195)).toBeCloseTo(26.219, 3);
  expect(convertMilesToKm(100)).toBeCloseTo(160.9344, 4);
});

test('converts meters to feet', () => {
  expect(Math.round(convertMetersToFeet(4808))).toBe(15774);
});

test.each([
  [-40, -40],
  [0, 32],
  [100, 212],
])('converts %d °C to %d °F', (temperatureC, expected) => {
  expect(convertCelsiusToFahrenheit(temperatureC)).toBe(expected);
});
