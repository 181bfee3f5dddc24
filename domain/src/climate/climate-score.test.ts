import { expect, it } from 'vitest';

import { summarizeClimate } from './climate-score';
import { groupConsecutiveMonths } from './month-ranges';

function summarizeHighs(highsC, shares = { rainShare: 1, sunshineShare: 0 }) {
  return summarizeClimate(
    highsC.map((avgHighC, index) => ({
      month: index + 1,
      avgHighC,
      avgLowC: 0,
      rainMm: 50,
      ...shares,
    })),
  );
}

it('scores comfort fully from 20 to 26 °C, and not at all at 8 and 36 °C', () => {
  const { months } = summarizeHighs([0, 8, 14, 20, 26, 31, 36, 40]);
  expect(months.map(({ score }) => score)).toEqual([0, 0, 20, 40, 40, 20, 0, 0]);
});

it('weighs dry days by 35% and sunshine by 25%', () => {
  const { months } = summarizeHighs([22], { rainShare: 0.2, sunshineShare: 0.6 });
  expect(months).toMatchObject([{ score: 83, rainyDays: 6, sunnyDays: 19 }]);
});

it('avoids a month below 35 even when it is among the top three', () => {
  expect(summarizeHighs([5, 18.2, 18.5, 22])).toMatchObject({
    bestMonths: [3, 4],
    avoidMonths: [1, 2],
  });
});

it('raises the highs of a place whose warmest month is under 14 °C', () => {
  const { months } = summarizeHighs([-4, -1, 2]);
  expect(months.map(({ score }) => score)).toEqual([0, 10, 20]);
  expect(months.map(({ avgHighC }) => avgHighC)).toEqual([-4, -1, 2]);
});

it('lowers comfort to -0.5 at -6 °C, and no score below 0', () => {
  const listScores = (shares) =>
    summarizeHighs([0, -3, -6, -12, 14], shares).months.map(({ score }) => score);
  expect(listScores({ rainShare: 0, sunshineShare: 0 })).toEqual([35, 25, 15, 15, 55]);
  expect(listScores()).toEqual([0, 0, 0, 0, 20]);
});

it('groups consecutive months across the new year', () => {
  expect(groupConsecutiveMonths([1, 2, 7, 11, 12])).toEqual([[7], [11, 12, 1, 2]]);
});
