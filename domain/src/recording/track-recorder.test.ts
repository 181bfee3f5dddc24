import { describe, expect, it } from 'vitest';

import { addNoise, createFixes, recordEntries } from '../../../test/recorded-walk';
import { decodeLog, encodeLogEntry } from './recording-log';

const walkEast = (second) => [1.2 * second];

function expectWithin(value, expected, tolerance) {
  expect(Math.abs(value - expected), `${value} for ${expected}`).toBeLessThanOrEqual(tolerance);
}

describe('a recorded track', () => {
  it.each([1, 30])('measures a climb with noise correlated over %d s', (correlationS) => {
    const fixes = createFixes(0, 3000, (second) => [1.2 * second, 0, 1000 + second / 10]);
    const track = recordEntries(addNoise(fixes, { sigmaM: 3, correlationS }));
    expectWithin(track.distanceM, 3600, 180);
    expectWithin(track.movingTimeS, 3000, 60);
    expectWithin(track.gainM, 300, 20);
  });

  it('counts a slow climb as movement', () => {
    const track = recordEntries(createFixes(0, 2000, (second) => [second / 4, 0, second / 10]));
    expectWithin(track.distanceM, 500, 12);
    expectWithin(track.movingTimeS, 2000, 50);
    expectWithin(track.gainM, 200, 6);
  });

  it.each([
    [3, 5, 1],
    [3, 5, 60],
    [5, 8, 5],
    [10, 15, 60],
    [20, 35, 20],
  ])('stays empty for an hour at rest with %d m of noise', (sigmaM, accuracyM, correlationS) => {
    const fixes = createFixes(0, 3600, () => [0], accuracyM);
    const track = recordEntries(addNoise(fixes, { sigmaM, correlationS }));
    expect(track).toMatchObject({ distanceM: 0, movingTimeS: 0, gainM: null });
  });

  it('leaves a rest out of the moving time, and its altitude drift out of the climb', () => {
    const track = recordEntries([
      ...createFixes(0, 1000, walkEast),
      ...addNoise(
        createFixes(1000, 4600, (second) => [1200, 0, 1000 + (second - 1000) / 120]),
        { sigmaM: 3, correlationS: 30 },
      ),
      ...createFixes(4600, 5600, (second) => [1.2 * (second - 3600), 0, 1030]),
    ]);
    expectWithin(track.distanceM, 2400, 30);
    expectWithin(track.movingTimeS, 2000, 60);
    expect(track.gainM).toBe(0);
  });

  it.each([1, 20])('ignores %d fixes that jump 400 m aside and 80 m up', (fixCount) => {
    const isOff = (second) => second >= 500 && second < 500 + fixCount;
    const track = recordEntries(
      createFixes(0, 1000, (second) => [1.2 * second, ...(isOff(second) ? [400, 1080] : [])]),
    );
    expectWithin(track.distanceM, 1200, 35);
    expect(track.gainM).toBe(0);
  });

  it.each([
    ['a lost signal', []],
    ['a pause', ['break']],
  ])('does not join the two sides of %s', (_, entries) => {
    const track = recordEntries([
      ...createFixes(0, 500, walkEast),
      ...entries,
      ...createFixes(2000, 2500, (second) => [1.2 * second, 0, 1400]),
    ]);
    expect(track.segments).toHaveLength(2);
    expectWithin(track.distanceM, 1200, 30);
    expectWithin(track.movingTimeS, 1000, 25);
    expect(track.gainM).toBe(0);
  });

  it('follows a steady fast movement', () => {
    const track = recordEntries(createFixes(0, 21, (second) => [100 * second]));
    expect(track.segments).toHaveLength(1);
    expectWithin(track.distanceM, 2000, 5);
  });
});

describe('the log', () => {
  it('keeps the entries around a write that was cut short', () => {
    const [first, second, third] = createFixes(0, 3, walkEast);
    const text =
      encodeLogEntry(first) +
      encodeLogEntry(second).slice(0, -4) +
      encodeLogEntry('break') +
      encodeLogEntry({ ...third, lon: -1.5, altitudeM: null });
    expect(decodeLog(text)).toEqual([first, 'break', { ...third, lon: -1.5, altitudeM: null }]);
  });
});
