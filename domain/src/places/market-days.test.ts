import { expect, it } from 'vitest';

import { isAvailableOnDate, isClosedOnDate } from './market-days';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function getStatus(market, date) {
  if (isAvailableOnDate(market, date)) return 'held';
  return isClosedOnDate(market, date) ? 'closed' : 'unknown';
}

it.each([
  ['Marché d’été de Soustons Plage', 'closed', 'unknown', 'held', 'closed'],
  ['Marché estival de Charolles', 'closed', 'unknown', 'held', 'closed'],
  ['Marché saisonnier de Gastes', 'closed', 'unknown', 'held', 'closed'],
  ['MARCHE DE NOEL', 'closed', 'closed', 'closed', 'held'],
  ['Marché hivernal', 'held', 'closed', 'closed', 'held'],
  ['Marché des producteurs (mai-octobre)', 'closed', 'held', 'held', 'closed'],
  ['Marché aux truffes, de novembre à mars', 'held', 'closed', 'closed', 'held'],
  ['Marché nocturne', 'unknown', 'unknown', 'held', 'unknown'],
  ['Marché mensuel de Brie', 'unknown', 'unknown', 'unknown', 'unknown'],
  ['Marché de Saint-Août', 'held', 'held', 'held', 'held'],
  ['Marché de la place du 11 Novembre', 'held', 'held', 'held', 'held'],
  ['Halles des Quatre Saisons', 'held', 'held', 'held', 'held'],
  ['Marché d’Estivaux', 'held', 'held', 'held', 'held'],
  ['Marché de la place Noël-Blache', 'held', 'held', 'held', 'held'],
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
  expect(getStatus({ name: 'Cirque d’hiver', category: 'monument' }, '2027-07-15')).toBe('held');
});
