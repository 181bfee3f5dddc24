import { describe, expect, it } from 'vitest';

import { createWeatherDay } from '../weather/weather-day';
import { assessOuting, findBestDay, isBetterDay } from './assess-outing';
import { suggestItems } from './suggested-items';

/** A Saturday, on which Paris is at UTC+2. */
const DATE = '2027-07-17';
const site = { name: 'Belvédère', category: 'viewpoint', lon: 6.2, lat: 45.9, elevationM: 500 };
const createHike = (durationMin) => ({ ...site, category: 'trail', trail: { durationMin } });
const getTimeMs = (hour, date = DATE) => Date.parse(`${date}T00:00+02:00`) + hour * 3_600_000;
const formatTime = (hour) => new Date(getTimeMs(hour)).toISOString();

function createDay(values = {}, date = DATE, source = 'forecast') {
  const fine = { minTemperatureC: 4, maxTemperatureC: 20, windKmh: 10, precipitationMm: 0 };
  return createWeatherDay(site, { date, source }, { ...fine, cloudCover: 0.95, ...values });
}

/** Gives `values` to the hours from `startHour` to `endHour`. */
function createHours(startHour, endHour, values) {
  return Array.from({ length: 24 }, (_, hour) => ({
    time: formatTime(hour),
    ...{ temperatureC: 18, windKmh: 10, precipitationMm: 0, isSnow: false, stormRisk: 'none' },
    ...(hour >= startHour && hour < endHour && values),
  }));
}

function createReport(level, { kind = 'vigilance', startHour = 0, endHour = 24, ...rating } = {}) {
  const period = { startsAt: formatTime(startHour), endsAt: formatTime(endHour) };
  const zone = { kind, zoneName: 'Savoie', url: '' };
  const bulletin = { ...zone, ...period, ratings: [{ ...period, ...rating, level }] };
  return { bulletins: [bulletin], coverage: [zone] };
}

function createOuting(fields = {}) {
  const known = { day: createDay(), bulletinReport: createReport(1), dangers: [], tides: null };
  const date = fields.day?.date ?? DATE;
  return { place: site, isIndoor: false, date, nowMs: getTimeMs(-200), ...known, ...fields };
}

const assess = (fields) => assessOuting(createOuting(fields));
const summarize = ({ verdict, reasons }) => `${verdict} ${reasons[0].kind}`;

describe('assessOuting', () => {
  const stormyDay = createDay({ precipitationMm: 14, stormRisk: 'high' });
  const storm = { precipitationMm: 3, stormRisk: 'high' };

  it('is sure only of a fine forecast with nothing missing', () => {
    expect(assess()).toMatchObject({ verdict: 'go', isTentative: false });
    for (const field of ['bulletinReport', 'dangers', 'tides']) {
      expect(assess({ [field]: undefined }), field).toMatchObject({
        verdict: 'go',
        isTentative: true,
      });
    }
    for (const day of [undefined, createDay({}, DATE, 'climatology')]) {
      expect(assess({ day })).toMatchObject({ verdict: 'unknown', isTentative: true });
    }
  });

  it('keeps the morning before a storm, for a visit that fits in it', () => {
    const outing = { day: stormyDay, hours: createHours(14, 19, storm) };

    expect(assess({ ...outing, place: createHike(240) })).toMatchObject({
      verdict: 'caution',
      period: { endMs: getTimeMs(14) },
    });
    expect(assess(outing).reasons[0]).toMatchObject({
      kind: 'window',
      problem: { kind: 'storm' },
      startMs: null,
      endMs: getTimeMs(14),
    });
    expect(summarize(assess({ ...outing, place: createHike(480) }))).toBe('avoid weather');
    expect(summarize(assess({ day: stormyDay }))).toBe('avoid weather');
  });

  it.each([
    ['a gale at the summit', { day: { ...stormyDay, highestPoint: createDay({ windKmh: 51 }) } }],
    ['an orange bulletin', { bulletinReport: createReport(3) }],
  ])('offers no window on a day that %s rules out', (_, fields) => {
    const outing = { place: createHike(240), day: stormyDay, hours: createHours(14, 19, storm) };
    const { verdict, reasons } = assess({ ...outing, ...fields });

    expect(verdict).toBe('avoid');
    expect(reasons.map(({ kind }) => kind)).not.toContain('window');
  });

  it('counts a storm at the summit above night rain or a lower risk', () => {
    const hours = createHours(0, 4, { precipitationMm: 3 });
    for (const stormRisk of ['none', 'moderate']) {
      const day = { ...createDay({ precipitationMm: 12, stormRisk }), highestPoint: stormyDay };
      expect(summarize(assess({ day, hours })), stormRisk).toBe('avoid weather');
    }
  });

  it('calls for care on a hike that climbs to the snow on the ground', () => {
    const outing = { hours: createHours(0, 24, { snowDepthCm: 40 }), snowElevationM: 1800 };
    const assessHike = (maxElevationM) =>
      assess({ ...outing, place: { ...createHike(), trail: { durationMin: 240, maxElevationM } } });

    expect(summarize(assessHike(2350))).toBe('caution snow_cover');
    expect(assessHike(1100).verdict).toBe('go');
  });

  it('does not let a risk of storms hide a frost', () => {
    const day = createDay({ maxTemperatureC: -8, minTemperatureC: -15, stormRisk: 'moderate' });
    expect(assess({ day }).verdict).toBe('avoid');
  });

  it('offers no window that has passed', () => {
    const outing = { day: stormyDay, hours: createHours(14, 22, storm), nowMs: getTimeMs(13) };
    expect(summarize(assess(outing))).toBe('avoid weather');
  });

  it('ignores the rain of the night, but not the cold or the wind of the summit', () => {
    const hours = createHours(0, 4, { precipitationMm: 3 });
    const day = createDay({ precipitationMm: 12 });
    const windyDay = { ...day, highestPoint: createDay({ precipitationMm: 15, windKmh: 70 }) };

    expect(assess({ hours, day }).verdict).toBe('go');
    expect(assess({ hours, day: { ...day, maxTemperatureC: 5 } }).verdict).toBe('caution');
    expect(assess({ hours, day: windyDay }).reasons[0].problem).toMatchObject({ kind: 'wind' });
  });

  it('judges a market by its own hours', () => {
    const openingPeriods = [{ weekdays: [6], start: '01-01', end: '12-31', times: [[480, 780]] }];
    const place = { ...site, category: 'market', marketWeekdays: [6], openingPeriods };
    const outing = { place, day: stormyDay, hours: createHours(14, 19, storm) };

    expect(assess(outing).verdict).toBe('go');
    expect(summarize(assess({ ...outing, nowMs: getTimeMs(13.5) }))).toBe('avoid already_closed');
    expect(summarize(assess({ place, day: createDay({}, '2027-07-18') }))).toBe('avoid no_market');
  });

  it.each([
    [{ place: { ...site, access: 'closed' } }, 'avoid access'],
    [
      { place: { ...site, category: 'museum' }, isIndoor: true, day: stormyDay },
      'go hours_unknown',
    ],
    [
      { place: { ...site, category: 'beach' }, day: createDay({ maxTemperatureC: 33 }) },
      'go bulletin',
    ],
    [{ day: createDay({ maxTemperatureC: 33 }) }, 'avoid weather'],
    [{ bulletinReport: createReport(3), isIndoor: true }, 'avoid bulletin'],
    [{ bulletinReport: createReport(2) }, 'caution bulletin'],
    [{ bulletinReport: createReport(2, { endHour: 4 }) }, 'go bulletin'],
    [{ bulletinReport: createReport(2, { kind: 'fire' }) }, 'go bulletin'],
    [
      { bulletinReport: createReport(4, { endHour: 9 }), nowMs: getTimeMs(10) },
      'go bulletin_missing',
    ],
    [{ dangers: [{ type: 'rockfall', status: 'active', expiresAt: null }] }, 'caution danger'],
    [{ dangers: [{ type: 'other', status: 'active', expiresAt: formatTime(-9) }] }, 'go bulletin'],
    [{ place: createHike(240), nowMs: getTimeMs(18) }, 'avoid too_late'],
    [{ tides: { extremes: [], hasTidalPassage: false, isOnIslet: true } }, 'caution islet'],
    [{ place: createHike(3000) }, 'caution too_long'],
    [{ nowMs: getTimeMs(23) }, 'caution dark'],
  ])('assesses case %#', (fields, expectedSummary) => {
    expect(summarize(assess(fields))).toBe(expectedSummary);
  });

  it('advises no hours at a tidal passage, since they may be those of high water', () => {
    const tides = { extremes: [], hasTidalPassage: true };
    const { reasons } = assess({ tides, day: stormyDay, hours: createHours(14, 19, storm) });

    expect(reasons.slice(0, 2).map(({ kind }) => kind)).toEqual(['tidal_passage', 'weather']);
  });

  it('never says yes to a tidal passage, and gives the next low water', () => {
    const extremes = [3, 15.5, 28].map((hour) => ({ kind: 'low', time: formatTime(hour) }));
    const tides = { extremes, hasTidalPassage: true };

    expect(assess({ tides, nowMs: getTimeMs(9) })).toMatchObject({ verdict: 'caution' });
    expect(assess({ tides, nowMs: getTimeMs(9) }).reasons[0].extremes).toEqual([extremes[1]]);
    expect(assess({ tides, nowMs: getTimeMs(16) }).reasons[0].extremes).toEqual([extremes[2]]);
  });
});

describe('findBestDay', () => {
  const assessDay = (dayOfMonth, values, fields) =>
    assess({ day: createDay(values, `2027-07-${dayOfMonth}`), ...fields });
  const wetDay = assessDay(15, { precipitationMm: 9 });

  it('skips a day under an orange bulletin, and keeps the planned date in a tie', () => {
    const orangeDay = assessDay(17, {}, { bulletinReport: createReport(3) });
    const days = [wetDay, orangeDay, assessDay(18), assessDay(19)];

    expect(findBestDay(days, wetDay.date).date).toBe('2027-07-18');
    expect(findBestDay(days, '2027-07-19').date).toBe('2027-07-19');
  });

  it('offers a cold dry day instead of a wet one, but no heatwave and no climatology', () => {
    const coldDay = assessDay(16, { maxTemperatureC: 8 });
    const typicalDay = assess({ day: createDay({}, DATE, 'climatology') });
    const days = [wetDay, assessDay(18, { maxTemperatureC: 38 }), typicalDay];

    expect(findBestDay(days, null)).toBeUndefined();
    expect(findBestDay([...days, coldDay], null)).toBe(coldDay);
    expect(isBetterDay(coldDay, wetDay)).toBe(true);
    expect(isBetterDay(coldDay, assessDay(19, { maxTemperatureC: 7 }))).toBe(false);
  });
});

describe('suggestItems', () => {
  const wetDay = createDay({ precipitationMm: 6 });
  const summit = createDay({ maxTemperatureC: 6, windKmh: 40 });

  it.each([
    [{}, []],
    [{ day: wetDay }, ['rain_jacket']],
    [{ day: wetDay, hours: createHours(0, 3, { precipitationMm: 2 }) }, []],
    [{ day: wetDay, isIndoor: true }, []],
    [{ day: { ...wetDay, source: 'climatology' } }, []],
    [{ day: { ...createDay(), highestPoint: summit } }, ['windbreaker', 'gloves']],
    [{ bulletinReport: createReport(2, { phenomenon: 'heat' }) }, ['extra_water']],
    [{ place: createHike(330) }, ['extra_water']],
    [{ place: createHike(330), day: undefined, date: '2027-12-14' }, ['extra_water', 'headlamp']],
    [{ place: createHike(120), nowMs: getTimeMs(18.5) }, ['headlamp']],
  ])('follows the assessment of case %#', (fields, expectedKeys) => {
    const outing = createOuting(fields);
    expect(suggestItems(outing, assessOuting(outing))).toEqual(expectedKeys);
  });
});
