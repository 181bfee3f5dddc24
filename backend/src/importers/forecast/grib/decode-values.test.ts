import { readFileSync } from 'node:fs';

import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createFieldEncoder } from '../../../../../dev/server/forecast/field-encoder';
import { ALPS_GRID } from '../../../../../test/factories/forecast-run-factory';
import { describeWithRealFiles } from '../../../../../test/real-files';
import { decodeValues } from './decode-values';
import { parseGrid } from './parse-grid';
import { parseProduct } from './parse-product';
import { findSection, readMessageLength } from './sections';

/** `createPatternValues()`, packed by ecCodes 2.28 with 12 bits, blocks of 8 and intervals of 30. */
const CCSDS_MESSAGE = readFileSync(
  new URL('../../../../../test/fixtures/ccsds-patterns.grib2', import.meta.url),
);
const MASKED_VALUES = Array.from({ length: 45 }, (_, index) => (index % 4 ? index - 20.5 : NaN));
const SIMPLE_MESSAGE = createFieldEncoder(
  { model: 'ifs', runTime: new Date('2027-07-14T12:00Z'), isDemo: false },
  ALPS_GRID,
)('tp', 6, MASKED_VALUES);
const PROPERTY_OPTIONS = { seed: 42, numRuns: 1000 };

/** Covers every CCSDS code option, and residuals near both ends of the sample range. */
function createPatternValues() {
  const random = createSeededRandom('ccsds');
  const patterns = [
    () => 300,
    () => 300 + Number(random() < 0.1),
    () => 300 + Math.floor(random() * 40),
    () => Math.floor(random() * 4096),
    () => Math.floor(random() ** 4 * 9),
    () => 4095 - Math.floor(random() ** 4 * 9),
  ];
  return Array.from({ length: 2400 }, (_, index) => patterns[Math.floor(index / 400)]());
}

function decodeMessage(message) {
  const values = decodeValues(message);
  return { values, ...parseProduct(message) };
}

it('decodes CCSDS packing, and simple packing with a bitmap', () => {
  expect([...decodeValues(CCSDS_MESSAGE)]).toEqual(createPatternValues());
  expect([...decodeValues(SIMPLE_MESSAGE)]).toEqual(MASKED_VALUES);
});

it.each([1, 19, 241, 2399])('stops after %i points', (count) => {
  expect([...decodeValues(CCSDS_MESSAGE, count)]).toEqual(createPatternValues().slice(0, count));
  expect([...decodeValues(SIMPLE_MESSAGE, count)]).toEqual(MASKED_VALUES.slice(0, count));
});

it.each([
  [3, 13, 30, 'grid definition template 3.30 is not supported'],
  [4, 8, 11, 'product definition template 4.11 is not supported'],
  [5, 10, 40, 'data representation template 5.40 is not supported'],
  [3, 71, 0x10, 'scanning mode 16 is not supported'],
  [3, 6, 0xff, 'exceeds the limit of 2000000'],
  [5, 5, 0xff, 'values, expected 2400'],
  [5, 21, 15, 'CCSDS options (flags 15'],
  [6, 5, 254, 'bitmap indicator 254 is not supported'],
  [1, 14, 13, 'reference time (2027-13-14'],
])('rejects section %i with byte %i set to %i', (sectionNumber, offset, value, expected) => {
  const message = Buffer.from(CCSDS_MESSAGE);
  findSection(message, sectionNumber, 0)[offset] = value;

  expect(() => decodeMessage(message)).toThrow(expected);
});

const messageArbitrary = fc.constantFrom(CCSDS_MESSAGE, SIMPLE_MESSAGE);

it('rejects every truncated message', () => {
  const property = fc.property(messageArbitrary, fc.nat(), (message, length) => {
    expect(() => decodeMessage(message.subarray(0, length % message.length))).toThrow(/truncated/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('rejects truncated packed data, even when every declared length is consistent', () => {
  const property = fc.property(messageArbitrary, fc.nat(), (original, seed) => {
    const sectionLength = findSection(original, 7, 0).length;
    const removedCount = 1 + (seed % (sectionLength - 5));
    const message = Buffer.concat([original.subarray(0, -4 - removedCount), original.subarray(-4)]);
    message.writeUInt32BE(message.length, 12);
    message.writeUInt32BE(sectionLength - removedCount, original.length - 4 - sectionLength);

    expect(() => decodeMessage(message)).toThrow(/too short|CCSDS/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('ends a message with overwritten bytes in a validation error, or in a field of its size', () => {
  const offsetArbitrary = fc.oneof(fc.nat(220), fc.nat());
  const editsArbitrary = fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), { maxLength: 4 });
  const property = fc.property(messageArbitrary, editsArbitrary, (original, edits) => {
    const message = Buffer.from(original);
    for (const [offset, value] of edits) message[offset % message.length] = value;
    try {
      return decodeMessage(message).values.length === decodeValues(original).length;
    } catch (error) {
      // A RangeError or a TypeError would be an unchecked read or allocation.
      return error.constructor === Error;
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

describeWithRealFiles('SAMPLE_FILES_DIR', 'GRIB2 files of the publishers', (directory) => {
  const readSample = (name) => readFileSync(`${directory}/forecast/decoder/${name}`);
  const readFirstMessage = (name) => {
    const bytes = readSample(name);
    return bytes.subarray(0, readMessageLength(bytes));
  };
  const rows = parse(readSample('eccodes-reference.csv'), { columns: true });
  const unsupportedName = 'gfs_2t_complex.grib2';
  const names = [...new Set(rows.map((row) => row.file))].filter(
    (name) => name !== unsupportedName,
  );

  it.each(names)('gives the values and positions of ecCodes for %s', (name) => {
    const message = readFirstMessage(name);
    const values = decodeValues(message);
    const { firstLat, firstLon, latStep, lonStep, columnCount } = parseGrid(message);

    for (const { index, lat, lon, value } of rows.filter((row) => row.file === name)) {
      if (value === 'NaN') expect(values[index]).toBeNaN();
      else expect(Math.abs(values[index] - value)).toBeLessThanOrEqual(Math.abs(value) * 1e-7);
      expect(firstLat + Math.floor(index / columnCount) * latStep).toBeCloseTo(Number(lat), 3);
      const lonDifference = firstLon + (index % columnCount) * lonStep - lon;
      expect(((lonDifference + 540) % 360) - 180).toBeCloseTo(0, 3);
    }
  });

  it('rejects complex packing by its template number', () => {
    expect(() => decodeValues(readFirstMessage(unsupportedName))).toThrow('template 5.3 is not');
  });

  it('reads an interval that starts before the reference time', () => {
    const product = parseProduct(readFirstMessage('uvq-brittany-2026-11-18.grib2'));
    expect(product).toMatchObject({ startHour: -3, endHour: 21 });
  });
});
