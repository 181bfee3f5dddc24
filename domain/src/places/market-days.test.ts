import { expect, it } from 'vitest';

import { isAvailableOnDate, isClosedOnDate } from './market-days';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function getStatus(market, date) {
  if (isAvailableOnDate(market, date)) return 'open';
  return isClosedOnDate(market, date) ? 'closed' : 'unknown';
}

it.each([
  ['Marché d’été de Soustons Plage', 'closed', 'unknown', 'open', 'closed'],
  ['Marché estival de Charolles', 'closed', 'unknown', 'open', 'closed'],
  ['Marché saisonnier de Gastes', 'closed', 'unknown', 'open', 'closed'],
  ['MARCHE DE NOEL', 'closed', 'closed', 'closed', 'open'],
  ['Marché hivernal', 'open', 'closed', 'closed', 'open'],
  ['Marché des producteurs (mai-octobre)', 'closed', 'open', 'open', 'closed'],
  ['Marché aux truffes, de novembre à mars', 'open', 'closed', 'closed', 'open'],
  ['Marché nocturne', 'unknown', 'unknown', 'open', 'unknown'],
  ['Marché mensuel de Brie', 'unknown', 'unknown', 'unknown', 'unknown'],
  ['Marché de Saint-Août', 'open', 'open', 'open', 'open'],
  ['Marché de la place du 11 Novembre', 'open', 'open', 'open', 'open'],
  ['Halles des Quatre Saisons', 'open', 'open', 'open', 'open'],
  ['Marché d’Estivaux', 'open', 'open', 'open', 'open'],
  ['Marché de la place Noël-Blache', 'open', 'open', 'open', 'open'],
])('reads the season of "%s" for January, June, July and December', (name, ...expected) => {
  const market = { name, category: 'market', marketWeekdays: EVERY_DAY };
  const dates = ['2027-01-09', '2027-06-05', '2027-07-15', '2027-12-11'];
  expect(dates.map((date) => getStatus(market, date))).toEqual(expected);
});

it('closes a market of unknown weekdays only outside its season', () => {
  const market = { name: 'Marché de Noël', category: 'market' };
  expect(getStatus(market, '2027-07-15')).toBe('closed');
  expect(getStatus(market, '2027-12-11')).toBe('unknown');
  expect(getStatus({ ...market, name: 'Marché' }, '2027-07-15')).toBe('unknown');
});

it('applies no season to another category', () => {
  expect(getStatus({ name: 'Cirque d’hiver', category: 'monument' }, '2027-07-15')).toBe('open');
});
