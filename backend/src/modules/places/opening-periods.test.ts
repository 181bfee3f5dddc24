import { isAvailableOnDate } from '@vadrouille/domain/places/market-days';
import { WHOLE_YEAR } from '@vadrouille/domain/places/market-schedule';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import OpeningHours from 'opening_hours';
import { expect, it } from 'vitest';

import { listOpeningPeriods } from './opening-periods';

it.each([
  ['Tu-Th 08:00-13:00; Sa 08:00-12:00', [2, 3, 4, 6]],
  ['Sa-Mo 08:00-13:00', [1, 6, 7]],
  ['07:00-13:00; Mo off', [2, 3, 4, 5, 6, 7]],
  ['24/7', [1, 2, 3, 4, 5, 6, 7]],
  ['Th 18:00-01:00', [4]],
  ['Th 18:00+', [4]],
  ['Su,PH 08:00-13:00', [7]],
  ['We 08:00-13:00; SH Mo 08:00-13:00', [3]],
  ['Fr 16:00-19:00 "bio"', [5]],
  ['samedi 8h-13h', [6]],
])('reads opening_hours=%s as weekly', (openingHours, weekdays) => {
  expect(listOpeningPeriods(openingHours, 2027)).toEqual([{ weekdays, ...WHOLE_YEAR }]);
});

it.each([
  ['Jul-Aug Th 18:00-23:00', [{ weekdays: [4], start: '07-01', end: '08-31' }]],
  ['Jun 15-Sep 15 Tu,Fr 08:00-13:00', [{ weekdays: [2, 5], start: '06-15', end: '09-15' }]],
  ['Nov-Mar Sa 09:00-12:00', [{ weekdays: [6], start: '11-01', end: '03-31' }]],
  ['Fr 08:00-13:00; Jan Fr off', [{ weekdays: [5], start: '02-01', end: '12-31' }]],
  ['Su 08:00-13:00; Dec 25 off', [{ weekdays: [7], ...WHOLE_YEAR, closedDays: ['12-25'] }]],
  [
    'Sa 08:00-13:00; Jul-Aug We 08:00-13:00',
    [
      { weekdays: [3], start: '07-01', end: '08-31' },
      { weekdays: [6], ...WHOLE_YEAR },
    ],
  ],
  ['2019 Nov 22-2019 Dec 24 10:00-20:00', []],
  ['le matin', []],
  ['"sur rendez-vous"', []],
])('lists the periods of opening_hours=%s', (openingHours, expected) => {
  expect(listOpeningPeriods(openingHours, 2027)).toEqual(expected);
});

it.each([
  'Su[1] 08:00-13:00',
  'Sa[-1] 08:00-13:00',
  'Apr-Sep Fr[1,3] 08:00-13:00',
  'Mo 08:00-13:00; PH off',
  'week 02-52/2 We 08:00-13:00',
  'Nov 24-Jan 02 10:00-20:00; Dec 25 off',
])('agrees with the library on every date of a year for %s', (openingHours) => {
  const hours = new OpeningHours(openingHours, { address: { country_code: 'fr', state: '' } });
  const periods = listOpeningPeriods(openingHours, 2027);
  const market = { name: 'Marché', category: 'market', marketSchedule: { periods } };
  const dates = listDates('2027-01-01', 365);

  expect(dates.filter((date) => isAvailableOnDate(market, date))).toEqual(
    dates.filter((date) => hours.getState(new Date(`${date}T11:00`))),
  );
});
