import { getDayOpening } from '@vadrouille/domain/places/opening-periods';
import { expect, it } from 'vitest';

import { deriveOpeningSchedule } from './opening-schedule';

function evaluateDay(openingHours, date) {
  const schedule = deriveOpeningSchedule({ practicalInfo: { openingHours } }, 2027);
  const opening = getDayOpening({ openingPeriods: schedule?.periods }, date);
  return (
    opening.times?.map((range) => range.map((minute) => minute / 60).join('-')) ?? opening.status
  );
}

const SEASONAL = 'Apr-Oct Tu-Su 10:00-12:30,14:00-18:00; Nov-Mar Sa,Su 14:00-17:00; PH off';

it.each([
  ['Tu-Su 10:00-18:00', '2027-07-13', ['10-18']],
  ['Tu-Su 10:00-18:00', '2027-07-12', 'closed'],
  [SEASONAL, '2027-07-13', ['10-12.5', '14-18']],
  [SEASONAL, '2027-07-14', 'closed'],
  [SEASONAL, '2027-05-06', 'closed'],
  [SEASONAL, '2028-05-25', 'closed'],
  [SEASONAL, '2027-01-09', ['14-17']],
  [SEASONAL, '2027-01-12', 'closed'],
  [SEASONAL, '2027-10-31', ['10-12.5', '14-18']],
  ['Mo-Fr 09:00-17:00; Dec 24 09:00-12:00', '2027-12-24', ['9-12']],
  ['Su[1] 14:00-18:00', '2027-08-01', ['14-18']],
  ['Su[1] 14:00-18:00', '2027-08-08', 'closed'],
  ['Fr 18:00-02:00', '2027-07-16', ['18-26']],
  ['Fr 18:00-02:00', '2027-07-17', 'closed'],
  ['24/7', '2027-07-17', ['0-24']],
  ['Apr-Oct', '2027-07-17', []],
  ['Apr-Oct', '2027-11-01', 'closed'],
  ['sunrise-sunset', '2027-07-17', []],
  ['Sa 10:00-12:00; SH 10:00-18:00', '2027-07-13', 'unknown'],
  ['2019 Jul-Aug 10:00-18:00', '2027-07-13', 'unknown'],
  ['"sur rendez-vous"', '2027-07-13', 'unknown'],
  ['Demander la clé en mairie', '2027-07-13', 'unknown'],
])('evaluates %j on %s', (openingHours, date, expected) => {
  expect(evaluateDay(openingHours, date)).toEqual(expected);
});
