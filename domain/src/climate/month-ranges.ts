import { MONTHS } from './climate';

/** Wraps around the year. `monthCount` is at least -12. */
export function shiftMonthNumber(month: number, monthCount: number): number {
  return ((month - 1 + monthCount + MONTHS.length) % MONTHS.length) + 1;
}

/** Groups sorted `months` into consecutive ranges, which may continue past December. */
export function groupConsecutiveMonths(months: readonly number[]): number[][] {
  if (months.length === MONTHS.length) return [[...months]];
  return months
    .filter((month) => !months.includes(shiftMonthNumber(month, -1)))
    .map((firstMonth) => {
      const range = [];
      for (let month = firstMonth; months.includes(month); month = shiftMonthNumber(month, 1)) {
        range.push(month);
      }
      return range;
    });
}
