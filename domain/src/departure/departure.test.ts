import { describe, expect, it } from 'vitest';

import { createHours } from '../../../test/factories/hour-factory';
import { findDaylight, listPassages, planDeparture } from './plan-departure';
import { createWalk } from './walk-weather';
import { selectWeatherPoints } from './weather-points';

const DATE = '2027-07-14';
const START = { lon: 6, lat: 45 };
const DAYLIGHT = findDaylight(START, DATE);
/** 5 km out and 5 km back, over 800 m: 2 h 20 min up and 1 h 40 min down. */
const PROFILE = [
  { ...START, distanceM: 0, elevationM: 1000 },
  { ...START, distanceM: 5000, elevationM: 1800 },
  { ...START, distanceM: 10_000, elevationM: 1000 },
];
const TRAIL = { profile: [PROFILE], distanceKm: 10, durationMin: 240 };

const getTimeMs = (time) => Date.parse(`${DATE}T${time}+02:00`);

function createTestWalk(getOverrides, trail = TRAIL) {
  const points = PROFILE.map((point) => ({
    ...point,
    hours: createHours(undefined, (hour) => getOverrides(hour, point)),
  }));
  return createWalk(trail, points);
}

function planTestWalk(getOverrides, { trail = TRAIL, now = '00:00', reasons } = {}) {
  const walk = createTestWalk(getOverrides, trail);
  return planDeparture(walk, { ...DAYLIGHT, date: DATE, nowMs: getTimeMs(now), reasons });
}

describe('planDeparture', () => {
  it('leaves time for breaks before an afternoon storm', () => {
    expect(planTestWalk((hour) => hour >= 14 && { stormRisk: 'high' })).toMatchObject({
      status: 'possible',
      latestMs: getTimeMs('09:00'),
      after: { hazard: 'storm', timeMs: getTimeMs('14:00') },
      before: undefined,
      unavoidable: undefined,
    });
  });

  it('waits for the morning rain to end, and finishes before the sunset', () => {
    expect(planTestWalk((hour) => hour < 11 && { precipitationMm: 1 })).toMatchObject({
      earliestMs: getTimeMs('11:00'),
      suggestedMs: getTimeMs('11:00'),
      latestMs: getTimeMs('16:00'),
      before: { hazard: 'rain', timeMs: getTimeMs('11:00') },
      after: undefined,
    });
  });

  it('counts a gale on the summit only for the time that the walker is up there', () => {
    const advice = planTestWalk(
      (hour, { elevationM }) => hour >= 12 && elevationM === 1800 && { gustKmh: 80 },
    );
    expect(advice).toMatchObject({ latestMs: getTimeMs('09:00'), after: { hazard: 'wind' } });
  });

  it("stays within the answer's weather window", () => {
    const [startMs, endMs] = ['08:00', '15:00'].map(getTimeMs);
    const reasons = [{ kind: 'window', problem: { kind: 'wind' }, startMs, endMs }];

    expect(planTestWalk(() => ({}), { reasons })).toMatchObject({
      earliestMs: startMs,
      latestMs: getTimeMs('10:00'),
      before: { hazard: 'wind', timeMs: startMs },
      after: { hazard: 'wind', timeMs: endMs },
    });
  });

  it('prefers a whole walk in the rain to any of it in a storm', () => {
    const advice = planTestWalk((hour) =>
      hour < 14 ? { precipitationMm: 3 } : hour % 3 === 2 && { stormRisk: 'moderate' },
    );
    expect(advice).toMatchObject({ unavoidable: 'rain', after: { hazard: 'storm' } });
  });

  it('says so when no start avoids a storm, or ends in daylight', () => {
    const getStorm = (hour) => hour >= 14 && { stormRisk: 'high' };
    expect(planTestWalk(getStorm, { now: '12:00' }).unavoidable).toBe('storm');
    expect(planTestWalk(() => ({}), { now: '18:00' }).status).toBe('too_late');
    expect(planTestWalk(() => ({}), { trail: { ...TRAIL, durationMin: 840 } }).status).toBe(
      'too_long',
    );
  });

  it('goes by daylight alone without hours', () => {
    const walk = createWalk(TRAIL, [{ ...PROFILE[0], hours: [] }]);
    expect(planDeparture(walk, { ...DAYLIGHT, date: DATE, nowMs: 0 })).toMatchObject({
      earliestMs: getTimeMs('06:00'),
      latestMs: getTimeMs('16:00'),
    });
  });
});

it.each([[[PROFILE]], [[]]])('takes the weather of each point when it is reached', (profile) => {
  const walk = createTestWalk(
    (hour, { elevationM }) => ({ temperatureC: hour - elevationM / 200 }),
    { ...TRAIL, profile },
  );
  const passages = listPassages(walk, getTimeMs('08:00'), DAYLIGHT);

  expect(passages.filter(({ distanceM }) => distanceM % 5000 === 0)).toMatchObject([
    { timeMs: getTimeMs('08:00'), weather: { temperatureC: 3 } },
    { timeMs: getTimeMs('10:20'), weather: { temperatureC: 1 } },
    { timeMs: getTimeMs('12:00'), weather: { temperatureC: 7 } },
  ]);
  expect(listPassages(walk, getTimeMs('21:00'), DAYLIGHT).at(-1)).toMatchObject({
    isDark: true,
    weather: null,
  });
});

describe('selectWeatherPoints without a profile', () => {
  const coordinates = [
    [6, 45],
    [6, 45.04],
    [6.01, 45.04],
    [6, 45],
  ];
  const loop = { track: { type: 'LineString', coordinates }, profile: [], isLoop: true };
  const terrain = {
    startElevationM: 1000,
    estimateElevationM: ({ lat }) => 1200 + (lat - 45) * 5000,
  };

  it("puts the publisher's highest point where the terrain is highest", () => {
    const points = selectWeatherPoints({ ...loop, gainM: 900, maxElevationM: 1850 }, terrain);
    expect(points.map(({ elevationM }) => elevationM)).toEqual([1000, 1850, 1000]);
    expect(points[1].lat).toBeCloseTo(45.04, 3);
  });

  it('climbs no more than the published ascent', () => {
    const points = selectWeatherPoints({ ...loop, gainM: 50, maxElevationM: null }, terrain);
    expect(points.map(({ elevationM }) => elevationM)).toEqual([1000, 1050, 1000]);
  });
});
