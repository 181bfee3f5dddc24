import { createTidePredictor, type Extreme, type TidePrediction } from '@neaps/tide-predictor';

import { clampValue } from '../math/clamp-value';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../units/durations';
import { addDays, getParisDayStart } from '../weather/paris-days';
import type { Constituents, TideExtreme, TideModel, TideReport } from './tide';

/** The semidiurnal amplitude at Brest that has a coefficient of 100. */
const REFERENCE_AMPLITUDE_M = 3.05;
const COEFFICIENT_RANGE = [20, 120] as const;
const M2_DEGREES_PER_HOUR = 28.984;
const CURVE_STEP_MIN = 20;

function createPredictor(constituents: Constituents, offset = 0): TidePrediction {
  return createTidePredictor(
    constituents.map(([name, amplitude, phase]) => ({ name, amplitude, phase })),
    { offset },
  );
}

function getM2PhaseDeg(constituents: Constituents): number {
  return constituents.find(([name]) => name === 'M2')?.[2] ?? 0;
}

function roundToCentimeter(heightM: number): number {
  return Math.round(heightM * 100) / 100;
}

/** A high water takes the coefficient of the same wave at Brest, up to eight hours earlier. */
function createCoefficientReader(
  { constituents, referenceConstituents }: TideModel,
  start: Date,
  end: Date,
): (time: Date) => number | undefined {
  const lagDeg = getM2PhaseDeg(constituents) - getM2PhaseDeg(referenceConstituents);
  const lagMs = (lagDeg / M2_DEGREES_PER_HOUR) * HOUR_MS;
  const referenceHighs = createPredictor(referenceConstituents)
    .getExtremesPrediction({ start: new Date(+start - DAY_MS), end: new Date(+end + DAY_MS) })
    .filter(({ high }) => high);
  return (time) => {
    const match = referenceHighs.find((high) => Math.abs(+time - lagMs - +high.time) < 6 * HOUR_MS);
    const coefficient = match && Math.round((100 * match.level) / REFERENCE_AMPLITUDE_M);
    return coefficient && clampValue(coefficient, ...COEFFICIENT_RANGE);
  };
}

/** Keeps one extreme of a double high or low water, as tide tables do. */
function mergeDoubleExtremes(extremes: readonly Extreme[]): Extreme[] {
  const merged: Extreme[] = [];
  for (const extreme of extremes) {
    const previous = merged.at(-2);
    if (!previous || +extreme.time - +previous.time > 6 * HOUR_MS) {
      merged.push(extreme);
      continue;
    }
    merged.pop();
    if (extreme.high === extreme.level > previous.level) merged[merged.length - 1] = extreme;
  }
  return merged;
}

/** Predicts the astronomical tide of `dayCount` calendar days in Europe/Paris. */
export function predictTides(model: TideModel, firstDate: string, dayCount: number): TideReport {
  const start = getParisDayStart(firstDate);
  const end = getParisDayStart(addDays(firstDate, dayCount));
  const predictor = createPredictor(model.constituents, model.meanLevelM);
  const readCoefficient = createCoefficientReader(model, start, end);
  // The margin makes an extreme near midnight independent of the requested range.
  const span = { start: new Date(+start - DAY_MS / 2), end: new Date(+end + DAY_MS / 2) };
  const extremes = mergeDoubleExtremes(predictor.getExtremesPrediction(span))
    .map((extreme) => ({
      ...extreme,
      time: new Date(Math.round(+extreme.time / MINUTE_MS) * MINUTE_MS),
    }))
    .filter(({ time }) => time >= start && time < end)
    .map(({ time, high, level }): TideExtreme => ({
      time: time.toISOString(),
      kind: high ? 'high' : 'low',
      heightM: roundToCentimeter(level),
      coefficient: high ? readCoefficient(time) : undefined,
    }));
  const timeline = predictor.getTimelinePrediction({
    start,
    end,
    timeFidelity: CURVE_STEP_MIN * 60,
  });
  return {
    extremes,
    curve: {
      startTime: start.toISOString(),
      stepMin: CURVE_STEP_MIN,
      heightsM: timeline.map(({ level }) => roundToCentimeter(level)),
    },
    station: model.station,
    hasTidalPassage: model.hasTidalPassage,
    isOnIslet: model.isOnIslet,
  };
}
