import { MONTHS } from './climate';

function getNextMonth(month: number): number {
  return (month % MONTHS.length) + 1;
}

/** Groups sorted `months` into consecutive ranges, which may continue past December. */
export function groupConsecutiveMonths(months: readonly number[]): number[][] {
  if (months.length === MONTHS.length) return [[...months]];
  const successors = months.map(getNextMonth);
  return months
    .filter((month) => !successors.includes(month))
    .map((firstMonth) => {
      const range = [];
      for (let month = firstMonth; months.includes(month); month = getNextMonth(month)) {
        range.push(month);
      }
      return range;
    });
}
