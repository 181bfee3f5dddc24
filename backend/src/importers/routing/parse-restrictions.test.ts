import { describe, expect, it } from 'vitest';

import { computeDayAccess } from '../../modules/routing/closures/access-rules';
import { parseRestrictions } from './parse-restrictions';

function getAccess(tags, date, mode = 'car') {
  const schedule = parseRestrictions(tags)?.schedules[mode];
  return schedule ? computeDayAccess(schedule, date) : 'open';
}

describe('a dated closure', () => {
  it.each([
    ['no @ (Nov-May)', '2027-05-31', '2027-06-01'],
    ['no @ Nov-May', '2027-11-01', '2027-10-31'],
    ['no@(oct-jun)', '2027-01-15', '2027-07-15'],
    ['no @ (November-May)', '2027-01-15', '2027-07-15'],
    ['no @ (novembre-mai)', '2027-01-15', '2027-07-15'],
    ['no @ (Oct 15-May 15)', '2027-05-15', '2027-05-16'],
    ['no @ (15 Oct - 15 May)', '2027-10-15', '2027-10-14'],
    ['no @ (15/10-15/05)', '2027-10-15', '2027-10-14'],
    ['no @ (01.11.-31.05.)', '2027-11-01', '2027-10-31'],
    ['no @ winter', '2027-01-15', '2027-07-15'],
    ['no @ (hiver)', '2027-01-15', '2027-07-15'],
    ['no @ (2026 Dec 01-2027 Mar 15)', '2027-01-15', '2028-01-15'],
    ['no @ (2026 Nov-2027 Apr)', '2027-04-30', '2027-11-15'],
    ['no @ (2026-12-01 - 2027-03-15)', '2027-03-15', '2027-03-16'],
    ['no @ (Dec 1 2026-Mar 15 2027)', '2027-01-15', '2028-01-15'],
    ['no @ (Jan-Mar; Dec)', '2027-12-15', '2027-07-15'],
    ['no @ (Nov-May); yes @ (Dec 20-Jan 05)', '2027-01-15', '2027-01-02'],
    ['no @ (Su,PH)', '2027-07-14', '2027-07-15'],
    ['no @ (Jul-Aug 09:00-18:00)', '2027-07-15', '2027-09-15'],
    ['no @ (Jul-Aug AND Sa)', '2027-07-17', '2027-07-16'],
    ['private @ (Nov-May)', '2027-01-15', '2027-07-15'],
  ])('%s closes a road on %s, and not on %s', (value, closedDate, openDate) => {
    const tags = { 'access:conditional': value };
    expect([getAccess(tags, closedDate), getAccess(tags, openDate)]).toEqual(['closed', 'open']);
  });

  it.each([
    [{ 'motor_vehicle:conditional': 'no @ (Nov-May)' }, 'open'],
    [{ 'vehicle:conditional': 'no @ (Nov-May)' }, 'open'],
    [{ 'access:conditional': 'no @ (Nov-May)', foot: 'yes', motor_vehicle: 'yes' }, 'open'],
    [{ motor_vehicle: 'no', 'motor_vehicle:conditional': 'yes @ (Jun-Oct)' }, 'open'],
    [{ access: 'no', 'access:conditional': 'yes @ (Jun-Oct)' }, 'closed'],
    [{ seasonal: 'spring;summer;autumn' }, 'closed'],
    [{ route: 'ferry', opening_hours: 'Jul-Aug 09:30-12:30' }, 'closed'],
  ])('%o forbids cars in January only, and is %s on foot', (tags, walkAccess) => {
    expect(getAccess(tags, '2027-01-15')).toBe('closed');
    expect(getAccess(tags, '2027-07-15')).toBe('open');
    expect(getAccess(tags, '2027-01-15', 'walk')).toBe(walkAccess);
  });

  it.each([
    ['no @ (22:00-06:00)', 'restricted'],
    ['no @ snow', 'restricted'],
    ['no @ (weight>3.5)', 'open'],
    ['no @ (weight>3.5 AND Nov-May)', 'open'],
    ['yes @ permit_holder', 'open'],
    ['@', 'open'],
  ])('%s leaves a road %s', (value, expectedAccess) => {
    expect(getAccess({ 'access:conditional': value }, '2027-01-15')).toBe(expectedAccess);
  });
});

it.each([
  [{ tidal: 'yes' }, true],
  [{ ford: 'tidal' }, true],
  [{ 'access:conditional': 'no @ high_tide' }, true],
  [{ tidal: 'no' }, undefined],
  [{ ford: 'yes' }, undefined],
])('reads %o as tidal: %s', (tags, isTidal) => {
  expect(parseRestrictions(tags)?.isTidal).toBe(isTidal);
});
