import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createHours } from '../../../test/factories/hour-factory';
import { packHours, unpackHours } from './packed-hours';

const createDecimal = (min, max, factor) => fc.integer({ min, max }).map((value) => value / factor);

it('restores any hours exactly, and only those of the requested day', () => {
  const values = fc.record({
    temperatureC: createDecimal(-400, 450, 10),
    precipitationMm: fc.oneof(fc.constant(0), createDecimal(0, 9000, 100)),
    cloudCover: fc.option(createDecimal(0, 100, 100)),
    stormRisk: fc.constantFrom(null, 'none', 'moderate', 'high'),
    freezingLevelM: fc.integer({ min: 0, max: 55 }).map((value) => value * 100),
    snowDepthCm: fc.option(fc.integer({ min: 0, max: 600 })),
    isSnow: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(values, { maxLength: 24 }), (overrides) => {
      const hours = createHours(undefined, (hour) => overrides[hour]);
      const packed = packHours([...createHours('2027-07-12T22:00Z'), ...hours]);
      expect(unpackHours(packed, { date: '2027-07-14', days: 1 })).toEqual(hours);
    }),
    { seed: 1 },
  );
  expect(unpackHours(packHours([]), { date: '2027-07-14', days: 7 })).toEqual([]);
});
