import { expect, it } from 'vitest';

import { WHOLE_YEAR } from './market-schedule';
import { getOpeningState } from './opening-periods';

const openingPeriods = [
  {
    ...WHOLE_YEAR,
    weekdays: [3],
    times: [
      [600, 720],
      [840, 1080],
    ],
  },
  { ...WHOLE_YEAR, weekdays: [5], times: [[1080, 1560]] },
  { ...WHOLE_YEAR, weekdays: [7], times: [] },
];

it.each([
  ['2027-07-13T22:30Z', { status: 'opens_later', minute: 600 }],
  ['2027-07-14T08:00Z', { status: 'open_now', minute: 720 }],
  ['2027-01-13T08:00Z', { status: 'opens_later', minute: 600 }],
  ['2027-07-14T10:00Z', { status: 'opens_later', minute: 840 }],
  ['2027-07-14T16:00Z', { status: 'closed_now' }],
  ['2027-07-15T10:00Z', { status: 'closed_today' }],
  ['2027-07-16T23:30Z', { status: 'open_now', minute: 1560 }],
  ['2027-07-17T00:00Z', { status: 'closed_today' }],
  ['2027-07-18T10:00Z', { status: 'open_today' }],
])('reads the clock in Paris at %s', (instant, expected) => {
  expect(getOpeningState({ openingPeriods }, new Date(instant))).toEqual(expected);
});

it('states nothing without periods', () => {
  expect(getOpeningState({}, new Date())).toEqual({ status: 'unknown' });
});
